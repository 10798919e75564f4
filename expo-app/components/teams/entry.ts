import type { Athlete, Team } from '@loadcall/shared/models/roster';
import { listCurrentMembers } from '@loadcall/shared/roster/teamMembers';
import type { TFunction } from 'i18next';
import { describeAthlete, getPersonName } from '@/utils/roster/athleteText';
import { joinDetails } from '@/utils/text/bidi';

/** A team, or an athlete who is in no team. */
export type Entry = Team | Athlete;

interface EntryText {
  name: string;
  details: string;
  memberNames: string;
}

export function isTeam(entry: Entry): entry is Team {
  return 'athletes' in entry;
}

export function describeTeam({ name, category, delegation }: Team): string {
  return joinDetails(category, delegation !== name && delegation);
}

export function describeEntry(t: TFunction, entry: Entry): EntryText {
  if (!isTeam(entry))
    return { name: getPersonName(t, entry.name), details: describeAthlete(t, entry), memberNames: '' };
  const memberNames = listCurrentMembers(entry).map((member) => getPersonName(t, member.name));
  return { name: entry.name, details: describeTeam(entry), memberNames: joinDetails(...memberNames) };
}
