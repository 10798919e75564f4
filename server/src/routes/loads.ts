import {
  loadChangesSchema,
  loadInputSchema,
  loadOrderSchema,
  slotMoveSchema,
} from '@loadcall/shared/models/manifest';
import { defineRoute, type Route } from '../http/route';
import { createLoad, updateLoad } from '../managers/manifest/loads';
import { moveSlots, reorderLoads } from '../managers/manifest/rearrangement';
import { parseIdParam, requireOrganiserWhileOpen } from '../managers/policies';

export const loadRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/competitions/:competitionId/loads',
    policy: requireOrganiserWhileOpen('manifest'),
    status: 201,
    handle: ({ context, competition, request }) =>
      createLoad(context, competition, loadInputSchema.parse(request.body)),
  }),
  defineRoute({
    method: 'patch',
    path: '/competitions/:competitionId/loads/:loadId',
    policy: requireOrganiserWhileOpen('manifest'),
    handle: ({ context, competition, params, request }) =>
      updateLoad(context, competition, parseIdParam(params, 'loadId'), loadChangesSchema.parse(request.body)),
  }),
  defineRoute({
    method: 'post',
    path: '/competitions/:competitionId/loads/reorder',
    policy: requireOrganiserWhileOpen('manifest'),
    handle: ({ context, competition, request }) =>
      reorderLoads(context, competition, loadOrderSchema.parse(request.body).loads),
  }),
  defineRoute({
    method: 'post',
    path: '/competitions/:competitionId/loads/move-slots',
    policy: requireOrganiserWhileOpen('manifest'),
    handle: ({ context, competition, request }) =>
      moveSlots(context, competition, slotMoveSchema.parse(request.body)),
  }),
];
