import { buildMedalTable, listMedals } from '@loadcall/shared/event/medals';
import type { MedalTable } from '@loadcall/shared/models/eventViews';
import type { Queryable } from '../../database/database';
import { buildResultKey, listEventSummaries, listSummaryTags } from './eventResults';
import { listOpenSportIds, type EventViewRequest } from './programme';

/** The most frequent spelling of a delegation comes first, and so names its row. */
async function queryDelegations(database: Queryable, sportIds: string[]): Promise<string[]> {
  const rows = await database.query<{ delegation: string }>(
    `SELECT delegation
     FROM (SELECT delegation FROM athletes
           WHERE id = ANY(ARRAY(SELECT athlete_id FROM entries WHERE competition_id = ANY($1)))
           UNION ALL
           SELECT delegation FROM teams WHERE competition_id = ANY($1)) entered
     WHERE delegation <> '' GROUP BY delegation ORDER BY count(*) DESC, delegation`,
    [sportIds],
  );
  return rows.map(({ delegation }) => delegation);
}

async function loadMedalTable(request: EventViewRequest): Promise<MedalTable> {
  const [summaries, delegations] = await Promise.all([
    listEventSummaries(request),
    queryDelegations(request.context.database, listOpenSportIds(request, 'results')),
  ]);
  return {
    rows: buildMedalTable(listMedals(summaries), delegations),
    officialDisciplineCount: summaries.filter(({ state }) => state === 'official').length,
    disciplineCount: summaries.length,
  };
}

export function getMedalTable(request: EventViewRequest): Promise<MedalTable> {
  return request.context.cache.getOrLoad(buildResultKey('medals', request), listSummaryTags(request), () =>
    loadMedalTable(request),
  );
}
