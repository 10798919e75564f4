import type { Discipline, DisciplineInput } from '@loadcall/shared/models/discipline';
import type { ImportSummary, ResultList } from '@loadcall/shared/models/results';
import type { ApiClient } from '../dev/apiClient';

/** Creates a discipline, accuracy by default, and imports `csv` into it. */
export async function createDiscipline(
  { organiser, path: competitionPath }: { organiser: ApiClient; path: string },
  csv?: string,
  fields: Partial<DisciplineInput> = {},
) {
  const { id } = await organiser.post<Discipline>(`${competitionPath}/disciplines`, {
    name: 'Accuracy',
    preset: 'accuracy',
    ...fields,
  });
  const path = `${competitionPath}/disciplines/${id}`;

  function importCsv(content: string | Uint8Array, query = '') {
    return organiser.send<ImportSummary>(
      'POST',
      `${path}/scores/import${query}`,
      new Blob([content], { type: 'text/csv' }),
    );
  }
  function getResults(client = organiser, query = '') {
    return client.get<ResultList>(`${competitionPath}/results?discipline=${id}${query}`);
  }
  /** The standings as `["1 Ana", "2 Ben"]`. */
  async function listRanks(client = organiser, query = '') {
    return (await getResults(client, query)).results.map(({ rank, entrantName }) => `${rank} ${entrantName}`);
  }

  const response = csv ? await importCsv(csv) : null;
  if (response && response.status !== 200)
    throw new Error(`The import failed: ${JSON.stringify(response.body)}`);
  const { results } = await getResults();
  const entrantIds = Object.fromEntries(
    results.map(({ entrantName, entrantId }) => [entrantName, entrantId]),
  );

  function sendScore(entrantName: string, score: object) {
    return organiser.send('PUT', `${path}/scores`, {
      scores: [{ entrantId: entrantIds[entrantName], ...score }],
    });
  }
  function sendState(state: string, reason?: string) {
    return organiser.send('PUT', `${path}/state`, { state, reason });
  }
  return { id, path, entrantIds, importCsv, getResults, listRanks, sendScore, sendState };
}
