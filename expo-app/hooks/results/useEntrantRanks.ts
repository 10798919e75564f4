import type { Competition } from '@loadcall/shared/models/competition';
import { useDisciplineRanks } from './useResultsQuery';

export interface EntrantRank {
  disciplineId: string;
  disciplineName: string;
  rank: number;
}

/** Returns the function that lists a team's or an athlete's current ranks. */
export function useEntrantRanks(competition: Competition): (entrantId: string) => EntrantRank[] {
  const { data: disciplines = [] } = useDisciplineRanks(competition);
  return (entrantId) =>
    disciplines.flatMap(({ ranksByEntrantId, ...discipline }) => {
      const rank = ranksByEntrantId[entrantId];
      return rank ? [{ ...discipline, rank }] : [];
    });
}
