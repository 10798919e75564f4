import { listJoinedSports } from '@loadcall/shared/event/joinedSports';
import { feedQuerySchema } from '@loadcall/shared/models/eventViews';
import { buildTopic } from '@loadcall/shared/protocol/topics';
import { sendCalendar } from '../http/calendarResponse';
import { defineRoute, type Route, type RouteRequest } from '../http/route';
import { getCachedJson } from '../http/serializedJson';
import { buildProgrammeTag } from '../managers/schedule/activities';
import { loadDelegation } from '../managers/eventViews/delegation';
import { buildFeedKey, loadFeed, type FeedSelection } from '../managers/eventViews/feed';
import { getMedalTable } from '../managers/eventViews/medalTable';
import { loadOverview } from '../managers/eventViews/overview';
import { getEventCalendar, listOpenSportIds, listProgramme } from '../managers/eventViews/programme';
import { allowEventViewer, type EventGrant } from '../managers/policies';

function parseFeedSelection({ request, viewer, event }: RouteRequest & EventGrant): FeedSelection {
  const { sports: followedIds, recent } = feedQuerySchema.parse(request.query);
  return { sportIds: listJoinedSports(event.sports, viewer, followedIds).map(({ id }) => id), recent };
}

export const eventViewRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/events/:eventId/feed',
    policy: allowEventViewer,
    handle(request) {
      const selection = parseFeedSelection(request);
      const tags = [buildTopic('event', request.event.id)];
      return getCachedJson(request.context, buildFeedKey(request, selection), tags, () =>
        loadFeed(request, selection),
      );
    },
  }),
  defineRoute({
    method: 'get',
    path: '/events/:eventId/calendar',
    policy: allowEventViewer,
    async handle(request) {
      const { sportIds } = parseFeedSelection(request);
      sendCalendar(request.response, await getEventCalendar(request, sportIds));
    },
  }),
  defineRoute({
    method: 'get',
    path: '/events/:eventId/programme',
    policy: allowEventViewer,
    handle(request) {
      const tag = buildProgrammeTag(request.event.id);
      const key = JSON.stringify([tag, listOpenSportIds(request, 'schedule')]);
      return getCachedJson(request.context, key, [tag], () => listProgramme(request));
    },
  }),
  defineRoute({
    method: 'get',
    path: '/events/:eventId/overview',
    policy: allowEventViewer,
    handle: loadOverview,
  }),
  defineRoute({
    method: 'get',
    path: '/events/:eventId/medals',
    policy: allowEventViewer,
    handle: getMedalTable,
  }),
  defineRoute({
    method: 'get',
    path: '/events/:eventId/delegations/:delegation',
    policy: allowEventViewer,
    handle: (request) => loadDelegation(request, String(request.params.delegation)),
  }),
];
