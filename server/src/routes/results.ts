import { idSchema } from '@loadcall/shared/models/fields';
import type { ScoreSheet } from '@loadcall/shared/models/results';
import { collectRanks, summarizeDiscipline } from '@loadcall/shared/scoring/summary';
import { z } from 'zod';
import { defineRoute, type Route, type RouteRequest } from '../http/route';
import { getCachedJson, type SerializedJson } from '../http/serializedJson';
import { parseIdParam } from '../managers/policies';
import { listCorrections } from '../managers/results/corrections';
import { requireResultsViewer, type ResultsGrant } from '../managers/results/disciplinePolicies';
import { buildResultList, getScoreSheets, listResultTags } from '../managers/results/resultReads';
import { exportStandings } from '../managers/results/scoreExport';
import { findSheet } from '../managers/results/scoreSheets';

const DISCIPLINE_PATH = '/competitions/:competitionId/disciplines/:disciplineId';

// Lower case, so that all spellings of a class share one cache entry.
const classSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(120)
  .optional()
  .transform((className) => className || null);
const exportQuerySchema = z.object({
  class: classSchema,
  decimal: z.enum(['point', 'comma']).default('point'),
});

/** Caches a body that `buildBody` derives from the score sheets, masked as the viewer requires. */
function getCachedView(
  { context, competition, isMasked }: RouteRequest & ResultsGrant,
  viewKey: string,
  buildBody: (sheets: ScoreSheet[]) => unknown,
): Promise<SerializedJson> {
  return getCachedJson(
    context,
    `results:${competition.id}:${isMasked}:${viewKey}`,
    listResultTags(competition.id),
    async () => buildBody(await getScoreSheets(context, competition.id, isMasked)),
  );
}

export const resultsRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/competitions/:competitionId/results',
    policy: requireResultsViewer,
    handle(routeRequest) {
      const { query } = routeRequest.request;
      const disciplineId = query.discipline === undefined ? null : parseIdParam(query, 'discipline');
      const className = classSchema.parse(query.class);
      return getCachedView(routeRequest, `list:${disciplineId}:${className ?? ''}`, (sheets) => {
        const sheet = disciplineId ? findSheet(sheets, disciplineId) : sheets[0];
        return sheet ? buildResultList(sheet, className) : { countedRounds: 0, results: [] };
      });
    },
  }),
  defineRoute({
    method: 'get',
    path: '/competitions/:competitionId/results/summary',
    policy: requireResultsViewer,
    handle: (routeRequest) =>
      getCachedView(routeRequest, 'summary', (sheets) => sheets.map((sheet) => summarizeDiscipline(sheet))),
  }),
  defineRoute({
    method: 'get',
    path: '/competitions/:competitionId/results/ranks',
    policy: requireResultsViewer,
    handle: (routeRequest) =>
      getCachedView(routeRequest, 'ranks', (sheets) => sheets.map((sheet) => collectRanks(sheet))),
  }),
  defineRoute({
    method: 'get',
    path: '/competitions/:competitionId/disciplines',
    policy: requireResultsViewer,
    handle: (routeRequest) =>
      getCachedView(routeRequest, 'disciplines', (sheets) => sheets.map(({ discipline }) => discipline)),
  }),
  defineRoute({
    method: 'get',
    path: DISCIPLINE_PATH,
    policy: requireResultsViewer,
    handle(routeRequest) {
      const disciplineId = parseIdParam(routeRequest.params, 'disciplineId');
      return getCachedView(routeRequest, `sheet:${disciplineId}`, (sheets) =>
        findSheet(sheets, disciplineId),
      );
    },
  }),
  defineRoute({
    method: 'get',
    path: `${DISCIPLINE_PATH}/corrections`,
    policy: requireResultsViewer,
    handle(routeRequest) {
      const { context, params, request, audience, isMasked } = routeRequest;
      const disciplineId = parseIdParam(params, 'disciplineId');
      const entrantId = idSchema.nullable().default(null).parse(request.query.entrant);
      const includesAuthors = audience === 'organiser';
      return getCachedView(
        routeRequest,
        `corrections:${disciplineId}:${entrantId}:${includesAuthors}`,
        (sheets) =>
          listCorrections(context.database, {
            disciplineId: findSheet(sheets, disciplineId).discipline.id,
            entrantId,
            includesAuthors,
            includesReasons: !isMasked,
          }),
      );
    },
  }),
  defineRoute({
    method: 'get',
    path: `${DISCIPLINE_PATH}/scores/export`,
    policy: requireResultsViewer,
    async handle({ context, competition, isMasked, params, request, response }) {
      const disciplineId = parseIdParam(params, 'disciplineId');
      const query = exportQuerySchema.parse(request.query);
      const cacheKey = `export:${competition.id}:${isMasked}:${disciplineId}:${query.decimal}:${query.class ?? ''}`;
      const csv = await context.cache.getOrLoad(cacheKey, listResultTags(competition.id), async () => {
        const sheet = findSheet(await getScoreSheets(context, competition.id, isMasked), disciplineId);
        return exportStandings(sheet, query.class, query.decimal === 'comma');
      });
      response.attachment('results.csv').send(csv);
    },
  }),
];
