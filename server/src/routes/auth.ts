import { signInCodeRequestSchema, signInSchema } from '@loadcall/shared/models/account';
import { readCredentials } from '../http/credentials';
import { defineRoute, type Route } from '../http/route';
import { allowAnyone, requireAccount } from '../managers/policies';
import { deleteSession } from '../managers/accounts/sessions';
import { mailSignInCode, signIn } from '../managers/accounts/signIn';

export const authRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/auth/code',
    policy: allowAnyone,
    status: 202,
    handle: ({ context, request }) =>
      mailSignInCode(context, {
        ...signInCodeRequestSchema.parse(request.body),
        ipAddress: request.ip ?? '',
      }),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/login',
    policy: allowAnyone,
    handle({ context, request }) {
      const { email, code } = signInSchema.parse(request.body);
      return signIn(context, email, code);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/auth/logout',
    policy: requireAccount,
    handle: ({ context, request }) => deleteSession(context, readCredentials(request).token ?? ''),
  }),
];
