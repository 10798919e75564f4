import { passCheckSchema, passSyncSchema } from '@loadcall/shared/models/pass';
import { defineRoute, type Route } from '../http/route';
import { checkPass, syncPasses } from '../managers/access/passes';
import { allowAnyone, requireOrganiser } from '../managers/policies';

// Both only read. They use POST to keep pass payloads out of URLs.
export const passRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/passes/sync',
    policy: allowAnyone,
    handle: ({ context, viewer, request }) =>
      syncPasses(context.database, viewer, passSyncSchema.parse(request.body).qrPayloads),
  }),
  defineRoute({
    method: 'post',
    path: '/competitions/:competitionId/passes/check',
    policy: requireOrganiser,
    handle: ({ context, competition, request }) =>
      checkPass(context.database, competition, passCheckSchema.parse(request.body).qrPayload),
  }),
];
