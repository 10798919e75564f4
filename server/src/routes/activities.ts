import {
  activityChangesSchema,
  activityDelaySchema,
  activityInputSchema,
} from '@loadcall/shared/models/activity';
import { buildTopic } from '@loadcall/shared/protocol/topics';
import { sendCalendar } from '../http/calendarResponse';
import { defineRoute, type Route } from '../http/route';
import { getCachedJson } from '../http/serializedJson';
import { getCompetitionCalendar, listCompetitionActivities } from '../managers/schedule/activities';
import {
  buildCompetitionScope,
  buildEventScope,
  createActivity,
  delayActivities,
  deleteActivity,
  updateActivity,
  type ActivityScope,
} from '../managers/schedule/activityEditing';
import {
  parseIdParam,
  requireEventOrganiser,
  requireOrganiser,
  requireSection,
  type Policy,
} from '../managers/policies';

/** A competition and a whole event have the same editing routes, under different policies. */
function defineEditingRoutes<Grant extends object>(
  path: string,
  policy: Policy<Grant>,
  getScope: (grant: Grant) => ActivityScope,
): Route[] {
  const scopePolicy: Policy<{ scope: ActivityScope }> = async (request) => ({
    scope: getScope(await policy(request)),
  });
  return [
    defineRoute({
      method: 'post',
      path,
      policy: scopePolicy,
      status: 201,
      handle: ({ context, scope, request }) =>
        createActivity(context, scope, activityInputSchema.parse(request.body)),
    }),
    defineRoute({
      method: 'patch',
      path: `${path}/:activityId`,
      policy: scopePolicy,
      handle: ({ context, scope, params, request }) =>
        updateActivity(
          context,
          scope,
          parseIdParam(params, 'activityId'),
          activityChangesSchema.parse(request.body),
        ),
    }),
    defineRoute({
      method: 'delete',
      path: `${path}/:activityId`,
      policy: scopePolicy,
      handle: ({ context, scope, params }) =>
        deleteActivity(context, scope, parseIdParam(params, 'activityId')),
    }),
    defineRoute({
      method: 'post',
      path: `${path}/:activityId/delay`,
      policy: scopePolicy,
      handle: ({ context, scope, params, request }) =>
        delayActivities(
          context,
          scope,
          parseIdParam(params, 'activityId'),
          activityDelaySchema.parse(request.body),
        ),
    }),
  ];
}

export const activityRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/competitions/:competitionId/activities',
    policy: requireSection('schedule'),
    handle({ context, competition }) {
      const topic = buildTopic('schedule', competition.id);
      return getCachedJson(context, topic, [topic], () => listCompetitionActivities(context, competition));
    },
  }),
  defineRoute({
    method: 'get',
    path: '/competitions/:competitionId/calendar',
    policy: requireSection('schedule'),
    async handle({ context, competition, response }) {
      sendCalendar(response, await getCompetitionCalendar(context, competition));
    },
  }),
  ...defineEditingRoutes('/competitions/:competitionId/activities', requireOrganiser, ({ competition }) =>
    buildCompetitionScope(competition),
  ),
  ...defineEditingRoutes('/events/:eventId/activities', requireEventOrganiser, ({ event }) =>
    buildEventScope(event),
  ),
];
