import type { Activity } from '@loadcall/shared/models/activity';
import type { Competition } from '@loadcall/shared/models/competition';
import { foldLines, ICalCalendar, ICalEventStatus } from 'ical-generator';
import { mapInSlices } from './mapInSlices';

interface CalendarContent {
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
export async function buildCalendarFile({
  name,
  activities,
  sports,
  exportedAt,
}: CalendarContent): Promise<string> {
  const sportNamesById = new Map<string | null, string>(sports.map((sport) => [sport.id, sport.name]));
  // ical-generator escapes line breaks in events, but not in the calendar's name.
  const calendar = new ICalCalendar({ name: name.replace(/\s+/g, ' '), prodId: '//Loadcall//Schedule//EN' });
  const emptyFile = calendar.toString();

  // Events are serialized one by one, because `calendar.toString()` blocks for about 100 ms per 1,000.
  const eventTexts = await mapInSlices(activities, (activity) => {
    const sportName = sportNamesById.get(activity.sportId);
    const event = calendar.createEvent({
      id: activity.id,
      sequence: activity.version,
      stamp: exportedAt,
      start: new Date(activity.startsAt),
      end: new Date(activity.endsAt),
      summary: sportName ? `${sportName}: ${activity.title}` : activity.title,
      location: activity.location || null,
      status: getCalendarStatus(activity),
    });
    return foldLines(event.toString());
  });
  return emptyFile.replace(/END:VCALENDAR\s*$/, (footer) => eventTexts.join('') + footer);
}
