import { aircraftInputSchema } from '@loadcall/shared/models/manifest';
import { defineRoute, type Route } from '../http/route';
import { createAircraft, deleteAircraft, listAircraft, updateAircraft } from '../managers/manifest/aircraft';
import { parseIdParam, requireOrganiser, requireOrganiserWhileOpen } from '../managers/policies';

export const aircraftRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/competitions/:competitionId/aircraft',
    policy: requireOrganiser,
    handle: ({ context, competition }) => listAircraft(context.database, competition.id),
  }),
  defineRoute({
    method: 'post',
    path: '/competitions/:competitionId/aircraft',
    policy: requireOrganiserWhileOpen('manifest'),
    status: 201,
    handle: ({ context, competition, request }) =>
      createAircraft(context, competition, aircraftInputSchema.parse(request.body)),
  }),
  defineRoute({
    method: 'put',
    path: '/competitions/:competitionId/aircraft/:aircraftId',
    policy: requireOrganiserWhileOpen('manifest'),
    handle: ({ context, competition, params, request }) =>
      updateAircraft(
        context,
        competition,
        parseIdParam(params, 'aircraftId'),
        aircraftInputSchema.parse(request.body),
      ),
  }),
  defineRoute({
    method: 'delete',
    path: '/competitions/:competitionId/aircraft/:aircraftId',
    policy: requireOrganiserWhileOpen('manifest'),
    handle: ({ context, competition, params }) =>
      deleteAircraft(context, competition, parseIdParam(params, 'aircraftId')),
  }),
];
