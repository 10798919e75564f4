import { noticeReadInputSchema } from '@loadcall/shared/models/notice';
import { defineRoute, type Route } from '../http/route';
import {
  confirmNotice,
  listConfirmationSummaries,
  listUnconfirmedAthletes,
} from '../managers/notices/confirmations';
import { requireParticipant } from '../managers/channels/channelPolicies';
import { getNotice } from '../managers/notices/notices';
import { parseIdParam, requireOrganiser } from '../managers/policies';

export const confirmationRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/competitions/:competitionId/notices/:noticeId/read',
    policy: requireParticipant,
    async handle({ context, viewer, competition, participation, params, request }) {
      const notice = await getNotice(context.database, viewer, competition, parseIdParam(params, 'noticeId'));
      const { version } = noticeReadInputSchema.parse(request.body);
      return confirmNotice(context, notice, participation.participantId, version);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/competitions/:competitionId/confirmations',
    policy: requireOrganiser,
    handle: ({ context, viewer, competition }) => listConfirmationSummaries(context, viewer, competition),
  }),
  defineRoute({
    method: 'get',
    path: '/competitions/:competitionId/notices/:noticeId/unconfirmed',
    policy: requireOrganiser,
    async handle({ context, viewer, competition, params }) {
      const notice = await getNotice(context.database, viewer, competition, parseIdParam(params, 'noticeId'));
      return listUnconfirmedAthletes(context, viewer, competition, notice);
    },
  }),
];
