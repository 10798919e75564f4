import type { Activity } from '@loadcall/shared/models/activity';
import type { Competition } from '@loadcall/shared/models/competition';
import { ICalCalendar, ICalEventStatus } from 'ical-generator';

export interface CalendarContent {
  name: string;
  activities: Activity[];
  /** The titles of these sports' activities are prefixed with the sport's name. */
  sports: Competition[];
  exportedAt: Date;
}

function getCalendarStatus({ cancelled, provisional }: Activity): ICalEventStatus {
  if (cancelled) return ICalEventStatus.CANCELLED;
  return provisional ? ICalEventStatus.TENTATIVE : ICalEventStatus.CONFIRMED;
}

/** An iCalendar file in UTC. Stable ids and sequence numbers let a second import update the first. */
export function buildCalendarFile({ name, activities, sports, exportedAt }: CalendarContent): string {
  const sportNamesById = new Map<string | null, string>(sports.map((sport) => [sport.id, sport.name]));
  const events = activities.map((activity) => {
    const sportName = sportNamesById.get(activity.sportId);
    return {
      id: activity.id,
      sequence: activity.version,
      stamp: exportedAt,
      start: new Date(activity.startsAt),
      end: new Date(activity.endsAt),
      summary: sportName ? `${sportName}: ${activity.title}` : activity.title,
      location: activity.location || null,
      status: getCalendarStatus(activity),
    };
  });
  // ical-generator escapes line breaks in events, but not in the calendar's name.
  const singleLineName = name.replace(/\s+/g, ' ');
  return new ICalCalendar({ name: singleLineName, prodId: '//Loadcall//Schedule//EN', events }).toString();
}
