import { defineRoute, type Route } from '../http/route';
import { getOrganiseSummary } from '../managers/competitions/organiseSummary';
import { requireOrganiser } from '../managers/policies';

export const organiseRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/competitions/:competitionId/organise',
    policy: requireOrganiser,
    handle: ({ context, viewer, competition }) => getOrganiseSummary(context, viewer, competition),
  }),
];
