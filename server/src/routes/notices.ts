import {
  noticeChangesSchema,
  noticeInputSchema,
  noticeListQuerySchema,
} from '@loadcall/shared/models/notice';
import { buildTopic } from '@loadcall/shared/protocol/topics';
import { defineRoute, type Route } from '../http/route';
import { getCachedJson } from '../http/serializedJson';
import {
  publishNotice,
  updateNotice,
  withdrawNotice,
  type NoticeOwner,
} from '../managers/notices/noticePublishing';
import { getCompetitionNoticeVisibility, getNotice, listNotices } from '../managers/notices/notices';
import {
  parseIdParam,
  requireEventOrganiser,
  requireOrganiser,
  requireSection,
  type AccountGrant,
  type Policy,
  type PolicyRequest,
} from '../managers/policies';

function definePublishingRoutes(kind: NoticeOwner['kind'], policy: Policy<AccountGrant>): Route[] {
  const path = `/${kind}s/:${kind}Id/notices`;
  function parseOwner(params: PolicyRequest['params']): NoticeOwner {
    return { kind, id: parseIdParam(params, `${kind}Id`) };
  }
  return [
    defineRoute({
      method: 'post',
      path,
      policy,
      status: 201,
      handle: ({ context, account, params, request }) =>
        publishNotice(context, parseOwner(params), account.id, noticeInputSchema.parse(request.body)),
    }),
    defineRoute({
      method: 'patch',
      path: `${path}/:noticeId`,
      policy,
      handle({ context, params, request }) {
        const noticeId = parseIdParam(params, 'noticeId');
        return updateNotice(context, parseOwner(params), noticeId, noticeChangesSchema.parse(request.body));
      },
    }),
    defineRoute({
      method: 'delete',
      path: `${path}/:noticeId`,
      policy,
      handle: ({ context, params }) =>
        withdrawNotice(context, parseOwner(params), parseIdParam(params, 'noticeId')),
    }),
  ];
}

export const noticeRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/competitions/:competitionId/notices',
    policy: requireSection('notices'),
    handle({ context, viewer, competition, audience, request }) {
      const query = noticeListQuerySchema.parse(request.query);
      const topic = buildTopic('notices', competition.id);
      return getCachedJson(context, `${topic}:${audience}:${query.recent}`, [topic], () =>
        listNotices(context.database, getCompetitionNoticeVisibility(viewer, competition), query),
      );
    },
  }),
  defineRoute({
    method: 'get',
    path: '/competitions/:competitionId/notices/:noticeId',
    policy: requireSection('notices'),
    handle: ({ context, viewer, competition, params }) =>
      getNotice(context.database, viewer, competition, parseIdParam(params, 'noticeId')),
  }),
  ...definePublishingRoutes('competition', requireOrganiser),
  ...definePublishingRoutes('event', requireEventOrganiser),
];
