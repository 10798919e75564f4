import type { Competition } from '@loadcall/shared/models/competition';
import type { Discipline } from '@loadcall/shared/models/discipline';
import type { ScoreSheet } from '@loadcall/shared/models/results';
import type { UseQueryResult } from '@tanstack/react-query';
import { useServerEvent } from '@/hooks/api/useRealtime';
import { useSectionQuery } from '@/hooks/competition/useSectionQuery';
import { fetchScoreSheet, getDisciplinePath, storeScoresDelta } from '@/services/results/scoreSheetCache';

export function useDisciplines(competition: Competition): UseQueryResult<Discipline[]> {
  return useSectionQuery(competition, 'results', { subpath: 'disciplines' });
}

/** A discipline with its entrants and scores, kept current by deltas. */
export function useScoreSheet(competition: Competition, disciplineId: string): UseQueryResult<ScoreSheet> {
  useServerEvent('scores', storeScoresDelta);
  return useSectionQuery(competition, 'results', {
    subpath: `disciplines/${disciplineId}`,
    queryFn: () => fetchScoreSheet(getDisciplinePath({ competitionId: competition.id, id: disciplineId })),
  });
}
