import type { Discipline } from '@loadcall/shared/models/discipline';
import type { Entrant, Identity } from '@loadcall/shared/models/results';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useAthletes, useTeams } from '@/hooks/roster/useRoster';

export type EntryCandidate = Identity & Pick<Entrant, 'classes'>;

/** The athletes or teams that can be entered in `discipline`. */
export function useEntryCandidates({ entrantKind }: Discipline): EntryCandidate[] {
  const competition = useCompetition();
  const { data: athletes = [] } = useAthletes(competition);
  const { data: teams = [] } = useTeams(competition);
  const candidates =
    entrantKind === 'athlete'
      ? athletes
      : teams.map((team) => ({ ...team, bib: null, classes: team.category ? [team.category] : [] }));
  return candidates.filter(({ withdrawn }) => !withdrawn);
}
