import type { Activity } from '@loadcall/shared/models/activity';
import type { SportOverview } from '@loadcall/shared/models/eventViews';
import { listUpNext } from '@loadcall/shared/schedule/upcoming';
import { listEventSummaries } from './eventResults';
import { listProgramme, type EventViewRequest } from './programme';

const UPCOMING_ACTIVITY_COUNT = 4;

export async function loadOverview(request: EventViewRequest): Promise<SportOverview[]> {
  const { context, event } = request;
  const [programme, summaries] = await Promise.all([listProgramme(request), listEventSummaries(request)]);
  const activitiesBySportId = new Map(event.sportIds.map((id): [string, Activity[]] => [id, []]));
  for (const activity of programme) {
    if (activity.sportId && !activity.cancelled) activitiesBySportId.get(activity.sportId)?.push(activity);
  }
  return [...activitiesBySportId].map(([sportId, activities]) => ({
    sportId,
    activities: listUpNext(activities, context.clock.now().getTime(), UPCOMING_ACTIVITY_COUNT),
    disciplines: summaries.filter(({ competitionId }) => competitionId === sportId),
  }));
}
