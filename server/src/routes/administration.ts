import { emailInputSchema } from '@loadcall/shared/models/staff';
import { defineRoute, type Route } from '../http/route';
import { getFullCatalog, issueStaffSignInCode } from '../managers/accounts/administration';
import { requireAdministrator } from '../managers/policies';

export const administrationRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/admin/catalog',
    policy: requireAdministrator,
    handle: ({ context }) => getFullCatalog(context),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/sign-in-codes',
    policy: requireAdministrator,
    status: 201,
    handle: ({ context, request }) =>
      issueStaffSignInCode(context, emailInputSchema.parse(request.body).email),
  }),
];
