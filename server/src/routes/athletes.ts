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
import { listAthletes } from '../managers/roster/rosterQueries';
import { defineRosterWrite } from './rosterRoute';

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
  defineRosterWrite({
    method: 'post',
    path: '/competitions/:competitionId/athletes',
    status: 201,
    handle(transaction, { competition, viewer, request }) {
      const { athleteId } = athleteEntrySchema.parse(request.body);
      return athleteId
        ? enterAthlete(transaction, competition, viewer, athleteId)
        : createAthlete(transaction, competition, athleteInputSchema.parse(request.body));
    },
  }),
  defineRosterWrite({
    method: 'patch',
    path: '/competitions/:competitionId/athletes/:athleteId',
    handle: (transaction, { competition, viewer, params, request }) =>
      updateAthlete(
        transaction,
        competition,
        viewer,
        parseIdParam(params, 'athleteId'),
        athleteChangesSchema.parse(request.body),
      ),
  }),
  defineRosterWrite({
    method: 'delete',
    path: '/competitions/:competitionId/athletes/:athleteId',
    handle: (transaction, { competition, params }) =>
      removeAthlete(transaction, competition, parseIdParam(params, 'athleteId')),
  }),
  defineRosterWrite({
    method: 'post',
    path: '/competitions/:competitionId/athletes/:athleteId/anonymise',
    handle: (transaction, { competition, viewer, params }) =>
      anonymiseAthlete(transaction, competition, viewer, parseIdParam(params, 'athleteId')),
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
