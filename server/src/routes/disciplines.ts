import {
  disciplineChangesSchema,
  disciplineInputSchema,
  disqualificationSchema,
  entrantListSchema,
  juryDecisionInputSchema,
  scoreListSchema,
  stateChangeSchema,
} from '@loadcall/shared/models/discipline';
import { z } from 'zod';
import { parseSheetBody } from '../http/fileTransfer';
import { defineRoute, type Route } from '../http/route';
import { parseIdParam, requireOrganiser } from '../managers/policies';
import { requireDisciplineOrganiser } from '../managers/results/disciplinePolicies';
import { createDiscipline, deleteDiscipline, updateDiscipline } from '../managers/results/disciplines';
import { setDisciplineState } from '../managers/results/disciplineState';
import { replaceEntrants, setDisqualification } from '../managers/results/entrants';
import { importScores } from '../managers/results/import/scoreImport';
import { addJuryDecision, deleteJuryDecision } from '../managers/results/juryDecisions';
import { saveScores } from '../managers/results/scores';

const DISCIPLINE_PATH = '/competitions/:competitionId/disciplines/:disciplineId';

const importQuerySchema = z.object({ preview: z.stringbool().default(false) });

export const disciplineRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/competitions/:competitionId/disciplines',
    policy: requireOrganiser,
    status: 201,
    handle: ({ request, ...grant }) => createDiscipline(grant, disciplineInputSchema.parse(request.body)),
  }),
  defineRoute({
    method: 'patch',
    path: DISCIPLINE_PATH,
    policy: requireDisciplineOrganiser,
    handle: ({ request, ...grant }) => updateDiscipline(grant, disciplineChangesSchema.parse(request.body)),
  }),
  defineRoute({
    method: 'delete',
    path: DISCIPLINE_PATH,
    policy: requireDisciplineOrganiser,
    handle: deleteDiscipline,
  }),
  defineRoute({
    method: 'put',
    path: `${DISCIPLINE_PATH}/state`,
    policy: requireDisciplineOrganiser,
    handle: ({ request, ...grant }) => setDisciplineState(grant, stateChangeSchema.parse(request.body)),
  }),
  defineRoute({
    method: 'put',
    path: `${DISCIPLINE_PATH}/entrants`,
    policy: requireDisciplineOrganiser,
    handle: ({ request, ...grant }) =>
      replaceEntrants(grant, entrantListSchema.parse(request.body).entrantIds),
  }),
  defineRoute({
    method: 'patch',
    path: `${DISCIPLINE_PATH}/entrants/:entrantId`,
    policy: requireDisciplineOrganiser,
    handle: ({ request, params, ...grant }) =>
      setDisqualification(
        grant,
        parseIdParam(params, 'entrantId'),
        disqualificationSchema.parse(request.body),
      ),
  }),
  defineRoute({
    method: 'put',
    path: `${DISCIPLINE_PATH}/scores`,
    policy: requireDisciplineOrganiser,
    handle: ({ request, ...grant }) => saveScores(grant, scoreListSchema.parse(request.body).scores),
  }),
  defineRoute({
    method: 'post',
    path: `${DISCIPLINE_PATH}/scores/import`,
    policy: requireDisciplineOrganiser,
    bodyParser: parseSheetBody,
    handle: ({ request, ...grant }) =>
      importScores(grant, request.body, importQuerySchema.parse(request.query).preview),
  }),
  defineRoute({
    method: 'post',
    path: `${DISCIPLINE_PATH}/jury-decisions`,
    policy: requireDisciplineOrganiser,
    status: 201,
    handle: ({ request, ...grant }) => addJuryDecision(grant, juryDecisionInputSchema.parse(request.body)),
  }),
  defineRoute({
    method: 'delete',
    path: `${DISCIPLINE_PATH}/jury-decisions/:decisionId`,
    policy: requireDisciplineOrganiser,
    handle: ({ params, ...grant }) => deleteJuryDecision(grant, parseIdParam(params, 'decisionId')),
  }),
];
