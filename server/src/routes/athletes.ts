import { entryImportOptionsSchema } from '@loadcall/shared/models/entryImport';
import { athleteChangesSchema, athleteEntrySchema, athleteInputSchema } from '@loadcall/shared/models/roster';
import { buildTopic } from '@loadcall/shared/protocol/topics';
import { parseSheetBody } from '../http/fileTransfer';
import { defineRoute, type Route } from '../http/route';
import { getCachedJson } from '../http/serializedJson';
import { importEntries } from '../managers/roster/import/importEntries';
import { parseIdParam, requireOrganiser, requireSection } from '../managers/policies';
import { anonymiseAthlete } from '../managers/roster/anonymisation';
import { getEventAthletes } from '../managers/roster/athleteControl';
import { createAthlete, enterAthlete, removeAthlete, updateAthlete } from '../managers/roster/athletes';
import { runRosterTransaction } from '../managers/roster/rosterChanges';
import { listAthletes } from '../managers/roster/rosterQueries';

export const athleteRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/competitions/:competitionId/athletes',
    policy: requireSection('teams'),
    handle: ({ context, competition: { id } }) =>
      getCachedJson(context, `athletes:${id}`, [buildTopic('teams', id)], () =>
        listAthletes(context.database, id),
      ),
  }),
  defineRoute({
    method: 'post',
    path: '/competitions/:competitionId/athletes',
    policy: requireOrganiser,
    status: 201,
    handle: ({ context, competition, viewer, request }) => {
      const { athleteId } = athleteEntrySchema.parse(request.body);
      return runRosterTransaction(context.database, competition, (transaction) =>
        athleteId
          ? enterAthlete(transaction, competition, viewer, athleteId)
          : createAthlete(transaction, competition, athleteInputSchema.parse(request.body)),
      );
    },
  }),
  defineRoute({
    method: 'patch',
    path: '/competitions/:competitionId/athletes/:athleteId',
    policy: requireOrganiser,
    handle: ({ context, competition, viewer, params, request }) =>
      runRosterTransaction(context.database, competition, (transaction) =>
        updateAthlete(
          transaction,
          competition,
          viewer,
          parseIdParam(params, 'athleteId'),
          athleteChangesSchema.parse(request.body),
        ),
      ),
  }),
  defineRoute({
    method: 'delete',
    path: '/competitions/:competitionId/athletes/:athleteId',
    policy: requireOrganiser,
    handle: ({ context, competition, params }) =>
      runRosterTransaction(context.database, competition, (transaction) =>
        removeAthlete(transaction, competition, parseIdParam(params, 'athleteId')),
      ),
  }),
  defineRoute({
    method: 'post',
    path: '/competitions/:competitionId/athletes/:athleteId/anonymise',
    policy: requireOrganiser,
    handle: ({ context, competition, viewer, params }) =>
      runRosterTransaction(context.database, competition, (transaction) =>
        anonymiseAthlete(transaction, competition, viewer, parseIdParam(params, 'athleteId')),
      ),
  }),
  defineRoute({
    method: 'get',
    path: '/competitions/:competitionId/event-athletes',
    policy: requireOrganiser,
    handle: ({ context, competition, viewer }) => getEventAthletes(context.database, competition, viewer),
  }),
  defineRoute({
    method: 'post',
    path: '/competitions/:competitionId/entries/import',
    policy: requireOrganiser,
    bodyParser: parseSheetBody,
    handle: ({ context, competition, viewer, request }) =>
      importEntries(
        context,
        viewer,
        competition,
        request.body,
        entryImportOptionsSchema.parse(request.query),
      ),
  }),
];
