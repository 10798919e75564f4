import { canOpenSection, type Viewer } from '@loadcall/shared/access/viewer';
import type { Section } from '@loadcall/shared/constants/competition';
import type { Activity } from '@loadcall/shared/models/activity';
import type { MultiSportEvent } from '@loadcall/shared/models/event';
import { buildTopic } from '@loadcall/shared/protocol/topics';
import { filterBySports } from '@loadcall/shared/schedule/sportFilter';
import type { ServerContext } from '../../context';
import { listEventActivities } from '../schedule/activities';
import { buildCalendarFile } from '../../services/calendarFile';

/** One viewer's request for a view of an event. `event` lacks the sports that are hidden from the viewer. */
export interface EventViewRequest {
  context: ServerContext;
  viewer: Viewer;
  event: MultiSportEvent;
}

/** The ids of the sports in which the viewer can open `section`. */
export function listOpenSportIds({ viewer, event }: EventViewRequest, section: Section): string[] {
  return event.sports.filter((sport) => canOpenSection(viewer, sport, section)).map(({ id }) => id);
}

/** Every activity that the viewer may see. Event-wide ones are hidden when each sport reserves its schedule. */
export async function listProgramme(request: EventViewRequest): Promise<Activity[]> {
  const sportIds = listOpenSportIds(request, 'schedule');
  if (sportIds.length === 0) return [];
  return filterBySports(await listEventActivities(request.context, request.event.id), sportIds);
}

export function getEventCalendar(request: EventViewRequest, sportIds: string[]): Promise<string> {
  const { context, event } = request;
  const key = JSON.stringify(['calendar', event.id, sportIds, listOpenSportIds(request, 'schedule')]);
  return context.cache.getOrLoad(key, [buildTopic('event', event.id)], async () =>
    buildCalendarFile({
      name: event.name,
      activities: filterBySports(await listProgramme(request), sportIds),
      sports: event.sports,
      exportedAt: context.clock.now(),
    }),
  );
}
