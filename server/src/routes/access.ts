import { codeInputSchema, redemptionSchema } from '@loadcall/shared/models/access';
import { readCredentials } from '../http/credentials';
import { defineRoute, type Route } from '../http/route';
import {
  issueMissingPersonalCodes,
  issuePersonalCode,
  issueSharedCode,
  revokeCode,
} from '../managers/access/invitationCodes';
import { readInvitations } from '../managers/access/invitations';
import { allowCompetitionViewer, parseIdParam, requireOrganiser } from '../managers/policies';
import { redeemCode } from '../managers/access/redemptions';

export const accessRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/competitions/:competitionId/access',
    policy: allowCompetitionViewer,
    handle: ({ context, competition, request }) =>
      redeemCode(context, {
        ...redemptionSchema.parse(request.body),
        competition,
        ipAddress: request.ip ?? '',
        accessTokens: readCredentials(request).accessTokens ?? [],
      }),
  }),
  defineRoute({
    method: 'get',
    path: '/competitions/:competitionId/invitations',
    policy: requireOrganiser,
    handle: ({ context, response, ...scope }) => {
      // Codes are credentials, so they must not outlive the session in a browser's HTTP cache.
      response.setHeader('Cache-Control', 'private, no-store');
      return readInvitations(context.database, scope);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/competitions/:competitionId/codes',
    policy: requireOrganiser,
    status: 201,
    handle({ context, request, ...scope }) {
      const { athleteId } = codeInputSchema.parse(request.body);
      return athleteId ? issuePersonalCode(context, scope, athleteId) : issueSharedCode(context, scope);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/competitions/:competitionId/codes/personal',
    policy: requireOrganiser,
    handle: ({ context, ...scope }) => issueMissingPersonalCodes(context, scope),
  }),
  defineRoute({
    method: 'delete',
    path: '/competitions/:competitionId/codes/:codeId',
    policy: requireOrganiser,
    handle: ({ context, params, ...scope }) => revokeCode(context, scope, parseIdParam(params, 'codeId')),
  }),
];
