import { staffInputSchema } from '@loadcall/shared/models/staff';
import { defineRoute, type Route } from '../http/route';
import { parseIdParam, requireOrganiserOrAdministrator } from '../managers/policies';
import { addStaffMember, listStaff, removeStaffMember } from '../managers/accounts/staff';

export const staffRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/competitions/:competitionId/staff',
    policy: requireOrganiserOrAdministrator,
    handle: ({ context, competition }) => listStaff(context.database, competition.id),
  }),
  defineRoute({
    method: 'post',
    path: '/competitions/:competitionId/staff',
    policy: requireOrganiserOrAdministrator,
    status: 201,
    handle: ({ context, competition, request }) =>
      addStaffMember(context.database, competition.id, staffInputSchema.parse(request.body)),
  }),
  defineRoute({
    method: 'delete',
    path: '/competitions/:competitionId/staff/:accountId',
    policy: requireOrganiserOrAdministrator,
    handle: ({ context, competition, params }) =>
      removeStaffMember(context.database, competition.id, parseIdParam(params, 'accountId')),
  }),
];
