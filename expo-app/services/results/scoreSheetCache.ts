import type { Discipline } from '@loadcall/shared/models/discipline';
import type { ScoreSheet } from '@loadcall/shared/models/results';
import type { ScoresDelta } from '@loadcall/shared/protocol/resultsEvents';
import { applyDelta } from '@loadcall/shared/scoring/applyChanges';
import { api } from '@/services/api/httpClient';
import { queryClient, refreshQueries } from '@/services/api/queryClient';

/** The deltas that arrived during each request in flight, whose answer may be older than they are. */
const deltaBuffers = new Set<ScoresDelta[]>();

export function getDisciplinePath({ competitionId, id }: Pick<Discipline, 'competitionId' | 'id'>): string {
  return `/competitions/${competitionId}/disciplines/${id}`;
}

export async function fetchScoreSheet(path: string): Promise<ScoreSheet> {
  const deltas: ScoresDelta[] = [];
  deltaBuffers.add(deltas);
  try {
    const fetchedSheet = await api.get<ScoreSheet>(path);
    return deltas
      .sort((first, second) => first.revision - second.revision)
      .reduce((sheet, delta) => applyDelta(sheet, delta) ?? sheet, fetchedSheet);
  } finally {
    deltaBuffers.delete(deltas);
  }
}

/** Updates every cached sheet that `delta` reaches, and fetches again those that have missed a revision. */
export function storeScoresDelta(delta: ScoresDelta): void {
  for (const deltas of deltaBuffers) deltas.push(delta);
  const cachedSheets = queryClient.getQueriesData<ScoreSheet>({
    queryKey: ['competitions', delta.competitionId, 'disciplines'],
    // The other queries below this path hold lists.
    predicate: ({ state }) => !Array.isArray(state.data),
  });
  for (const [queryKey, sheet] of cachedSheets) {
    const newSheet = sheet && applyDelta(sheet, delta);
    if (newSheet === null) void refreshQueries({ queryKey, exact: true });
    else if (newSheet !== sheet) queryClient.setQueryData(queryKey, newSheet);
  }
}
