export interface Screen {
  /** The route's file in expo-app/app, without its extension. */
  route: string;
  /** A query string, in which `[name]` stands for a parameter of the demo meet. */
  query?: string;
  /** The parameter that replaces `[competitionId]`, for a state that Parachuting is not in. */
  competition?: string;
  isRedirect?: boolean;
  /** The translation key of a button that opens a dialog, which is then checked too. */
  dialogKey?: string;
}

export interface ScreenGroup {
  name: string;
  role: 'follower' | 'participant' | 'organiser';
  screens: Screen[];
}

const COMPETITION = 'competitions/[competitionId]';
const HUB = `${COMPETITION}/(hub)`;
const ORGANISE = `${COMPETITION}/organise`;
const DISCIPLINE = `${ORGANISE}/judging/[disciplineId]`;
const EVENT = 'events/[eventId]';

export const SCREEN_GROUPS: ScreenGroup[] = [
  {
    name: "a follower's screens",
    role: 'follower',
    screens: [
      { route: 'index' },
      { route: 'search' },
      { route: 'my-event' },
      { route: 'settings', dialogKey: 'settings.forget' },
      { route: 'scan', dialogKey: 'scanner.typeCode' },
      { route: 'sign-in' },
      { route: '+not-found' },
      { route: `${COMPETITION}/index`, isRedirect: true },
      { route: `${HUB}/results` },
      { route: `${HUB}/results`, query: 'discipline=[disciplineId]&round=2' },
      { route: `${HUB}/teams` },
      { route: `${HUB}/documents` },
      { route: `${HUB}/photos` },
      { route: `${HUB}/schedule` },
      { route: `${HUB}/weather` },
      { route: `${HUB}/channels` },
      { route: `${COMPETITION}/entrants/[entrantId]`, query: 'discipline=[disciplineId]' },
      { route: `${COMPETITION}/teams/[teamId]` },
      { route: `${COMPETITION}/photos/[photoId]` },
      { route: `${COMPETITION}/unlock` },
      { route: `${HUB}/results`, competition: 'orienteeringId' },
      { route: `${HUB}/manifest`, competition: 'heldCompetitionId' },
      { route: `${HUB}/manifest`, competition: 'upcomingCompetitionId' },
      { route: `${HUB}/manifest`, competition: 'endedCompetitionId' },
      { route: `${COMPETITION}/board` },
    ],
  },
  {
    name: "a participant's screens",
    role: 'participant',
    screens: [
      { route: 'index' },
      { route: `${HUB}/manifest` },
      { route: `${HUB}/documents` },
      { route: `${HUB}/notices` },
      { route: `${HUB}/channels` },
      { route: `${COMPETITION}/channels/[channelId]` },
      { route: `${COMPETITION}/documents/[documentId]` },
      { route: `${COMPETITION}/pass` },
      { route: `${EVENT}/index`, isRedirect: true },
      { route: `${EVENT}/(tabs)/schedule` },
      { route: `${EVENT}/(tabs)/notices` },
      { route: `${EVENT}/(tabs)/sports` },
      { route: `${EVENT}/(tabs)/medals` },
      { route: `${EVENT}/(tabs)/today` },
      { route: `${EVENT}/delegations/[delegation]` },
      { route: `${EVENT}/pass` },
      { route: 'pass' },
    ],
  },
  {
    name: 'the manifest and judging desks',
    role: 'organiser',
    screens: [
      { route: `${ORGANISE}/index` },
      { route: `${ORGANISE}/manifest/index` },
      { route: `${ORGANISE}/manifest/aircraft`, dialogKey: 'manifestDesk.addAircraft' },
      { route: `${ORGANISE}/manifest/load`, query: 'loadId=[loadId]', dialogKey: 'manifestDesk.addJumpers' },
      { route: `${ORGANISE}/manifest/plan` },
      { route: `${ORGANISE}/judging/index` },
      { route: `${ORGANISE}/judging/new` },
      { route: `${DISCIPLINE}/index` },
      { route: `${DISCIPLINE}/scores` },
      { route: `${DISCIPLINE}/entrants` },
      { route: `${DISCIPLINE}/import` },
      { route: `${DISCIPLINE}/settings` },
      { route: `${DISCIPLINE}/ties` },
      { route: `${ORGANISE}/roster/index` },
      { route: `${ORGANISE}/roster/athlete` },
      { route: `${ORGANISE}/roster/team`, dialogKey: 'roster.addMember' },
      { route: `${ORGANISE}/roster/import` },
      {
        route: `${ORGANISE}/manifest/index`,
        competition: 'heldCompetitionId',
        dialogKey: 'manifestDesk.resume',
      },
    ],
  },
  {
    name: "an organiser's other screens",
    role: 'organiser',
    screens: [
      { route: `${HUB}/notices` },
      { route: `${HUB}/schedule`, dialogKey: 'activity.delayDay' },
      { route: `${COMPETITION}/upload` },
      { route: `${ORGANISE}/notice` },
      { route: `${ORGANISE}/confirmations`, query: 'noticeId=[noticeId]' },
      { route: `${ORGANISE}/inbox` },
      { route: `${ORGANISE}/activity` },
      { route: `${ORGANISE}/document` },
      { route: `${ORGANISE}/review` },
      { route: `${ORGANISE}/weather` },
      { route: `${ORGANISE}/invitations` },
      { route: `${ORGANISE}/invitations`, query: 'tab=personal' },
      { route: `${ORGANISE}/pass-check` },
      { route: `${ORGANISE}/staff` },
      { route: `${ORGANISE}/details`, dialogKey: 'meetForm.extend' },
      { route: `${EVENT}/edit` },
      { route: 'admin/index' },
      { route: 'admin/new-competition' },
      { route: 'admin/new-event' },
      { route: 'admin/staff/[competitionId]' },
    ],
  },
];

export function buildScreenUrl(
  { route, query, competition = 'competitionId' }: Screen,
  params: Record<string, string>,
) {
  const path = `/${route.replace(/\(\w+\)\//, '').replace(/\/?index$/, '')}`;
  return (query ? `${path}?${query}` : path).replace(
    /\[(\w+)\]/g,
    (_match, name) => params[name === 'competitionId' ? competition : name],
  );
}
