import type { Activity } from '../models/activity';
import { toWallClock, type VenueZone } from '../time/venueTime';

/** A row of the programme's columns. An event-wide activity spans them, in a row of its own. */
export type HourRow = [Activity, ...Activity[]];

/** Groups neighbouring activities that start in the same venue hour and on the same side of `nowMs`. */
export function groupByHour(activities: Activity[], zone: VenueZone, nowMs: number): HourRow[] {
  function getRowKey({ id, sportId, startsAt }: Activity): string {
    const dateAndHour = toWallClock(startsAt, zone).toISOString().slice(0, 13);
    return sportId === null ? id : `${dateAndHour} ${Date.parse(startsAt) > nowMs}`;
  }

  const rows: HourRow[] = [];
  for (const activity of activities) {
    const lastRow = rows.at(-1);
    if (lastRow && getRowKey(lastRow[0]) === getRowKey(activity)) lastRow.push(activity);
    else rows.push([activity]);
  }
  return rows;
}
