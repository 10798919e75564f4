import type { Role, Section } from '../constants/competition';
import type { Account } from '../models/account';
import type { Competition } from '../models/competition';
import type { Status } from '../time/status';

/** What one access token opens. `athleteId` is set when it came from a personal code. */
export interface Participation {
  participantId: string;
  competitionIds: string[];
  eventId: string | null;
  athleteId: string | null;
}

/** The rights behind a request or a socket. A follower has no account and no participations. */
export interface Viewer {
  account: Account | null;
  participations: Participation[];
}

/** Viewers of one audience get the same response bodies and socket events. */
export const AUDIENCES = ['follower', 'participant', 'organiser'] as const;
export type Audience = (typeof AUDIENCES)[number];

type ReservableCompetition = Pick<Competition, 'id' | 'reservedSections'>;

export function findRole(viewer: Viewer, competitionId: string): Role | null {
  return viewer.account?.roles.find((assignment) => assignment.competitionId === competitionId)?.role ?? null;
}

/** Prefers a personal code's participation, because it identifies the athlete. */
export function findParticipation(viewer: Viewer, competitionId: string): Participation | null {
  const matches = viewer.participations.filter(({ competitionIds }) =>
    competitionIds.includes(competitionId),
  );
  return matches.find(({ athleteId }) => athleteId !== null) ?? matches[0] ?? null;
}

export function getAudience(viewer: Viewer, competitionId: string): Audience {
  if (findRole(viewer, competitionId) === 'organiser') return 'organiser';
  return findParticipation(viewer, competitionId) ? 'participant' : 'follower';
}

export function canOpenSection(
  viewer: Viewer,
  competition: ReservableCompetition,
  section: Section,
): boolean {
  if (!competition.reservedSections.includes(section)) return true;
  if (getAudience(viewer, competition.id) !== 'follower') return true;
  return section === 'photos' && findRole(viewer, competition.id) === 'volunteer';
}

export function isSectionClosed(section: Section, status: Status): boolean {
  return status === 'ended' && (section === 'manifest' || section === 'weather');
}

/** Reserving Teams also hides people's names from followers in every other section. */
export function areNamesMasked(competition: ReservableCompetition, audience: Audience): boolean {
  return audience === 'follower' && competition.reservedSections.includes('teams');
}

export function isEventOrganiser(viewer: Viewer, sportIds: string[]): boolean {
  return sportIds.length > 0 && sportIds.every((sportId) => findRole(viewer, sportId) === 'organiser');
}
