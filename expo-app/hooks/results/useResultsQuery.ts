import type { Competition } from '@loadcall/shared/models/competition';
import type { Correction, DisciplineRanks, DisciplineSummary } from '@loadcall/shared/models/results';
import type { ScoresDelta } from '@loadcall/shared/protocol/resultsEvents';
import type { UseQueryResult } from '@tanstack/react-query';
import { useServerEvent } from '@/hooks/api/useRealtime';
import { useSectionQuery } from '@/hooks/competition/useSectionQuery';
import type { QueryParams } from '@/services/api/httpClient';
import { buildQueryKey, refreshQueries } from '@/services/api/queryClient';

/** Reads a view that the server derives from the scores, and again after each delta that `isAffectedBy`. */
function useResultsQuery<Data>(
  competition: Competition,
  subpath: string,
  isAffectedBy: (delta: ScoresDelta) => boolean,
  params?: QueryParams,
): UseQueryResult<Data> {
  useServerEvent('scores', (delta) => {
    if (delta.competitionId !== competition.id || !isAffectedBy(delta)) return;
    void refreshQueries({
      queryKey: buildQueryKey(`/competitions/${competition.id}/${subpath}`, params),
      exact: true,
    });
  });
  return useSectionQuery(competition, 'results', { subpath, params });
}

export function useDisciplineSummaries(competition: Competition): UseQueryResult<DisciplineSummary[]> {
  return useResultsQuery(competition, 'results/summary', (delta) => delta.affectsRanks);
}

export function useDisciplineRanks(competition: Competition): UseQueryResult<DisciplineRanks[]> {
  return useResultsQuery(competition, 'results/ranks', (delta) => delta.affectsRanks);
}

export function useCorrections(
  competition: Competition,
  disciplineId: string,
  entrantId?: string,
): UseQueryResult<Correction[]> {
  const isAffectedBy = (delta: ScoresDelta): boolean =>
    delta.disciplineId === disciplineId &&
    delta.changes.some((change) => !entrantId || change.entrantId === entrantId);
  return useResultsQuery(competition, `disciplines/${disciplineId}/corrections`, isAffectedBy, {
    entrant: entrantId,
  });
}
