import { DAY_MS, HOUR_MS, MINUTE_MS } from '../constants/durations';
import type { TimeRange } from '../time/status';
import { addDaysToDate, getVenueDate, getVenueTime, parseVenueTime, type VenueZone } from '../time/venueTime';

const MORNING_TIME = '09:00';
const START_STEP_MS = 30 * MINUTE_MS;

function buildRange(startMs: number, durationMs: number): TimeRange {
  return { startsAt: new Date(startMs).toISOString(), endsAt: new Date(startMs + durationMs).toISOString() };
}

export function getDurationMs({ startsAt, endsAt }: TimeRange): number {
  return Date.parse(endsAt) - Date.parse(startsAt);
}

/** One hour for a new activity: in the morning of `date`, or from the next half hour if that is today. */
export function suggestRange(date: string, nowMs: number, zone: VenueZone): TimeRange {
  const morning = date === getVenueDate(nowMs, zone) ? null : parseVenueTime(date, MORNING_TIME, zone);
  return buildRange(
    morning ? Date.parse(morning) : Math.ceil(nowMs / START_STEP_MS) * START_STEP_MS,
    HOUR_MS,
  );
}

/** The same venue time on the next day, or 24 hours later where a clock change skips that time. */
export function repeatOnNextDay(range: TimeRange, zone: VenueZone): TimeRange {
  const nextDate = addDaysToDate(getVenueDate(range.startsAt, zone), 1);
  const startsAt = parseVenueTime(nextDate, getVenueTime(range.startsAt, zone), zone);
  return buildRange(
    startsAt ? Date.parse(startsAt) : Date.parse(range.startsAt) + DAY_MS,
    getDurationMs(range),
  );
}
