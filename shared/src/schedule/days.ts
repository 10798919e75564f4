import type { TimeRange } from '../time/status';
import {
  addDaysToDate,
  getVenueDate,
  getVenueDayStart,
  listVenueDates,
  type VenueZone,
} from '../time/venueTime';

// A league that runs for a season would otherwise get hundreds of empty days.
const MAX_CONSECUTIVE_DAY_COUNT = 31;

export function getDayRange(date: string, zone: VenueZone): TimeRange {
  return { startsAt: getVenueDayStart(date, zone), endsAt: getVenueDayStart(addDaysToDate(date, 1), zone) };
}

/**
 * The dates of a day picker, in order: the days of `range` and every day on which an activity starts.
 * An activity that only runs past midnight adds no day.
 */
export function listScheduleDates(range: TimeRange, activities: TimeRange[], zone: VenueZone): string[] {
  const rangeDates = listVenueDates(range, zone);
  const startDates = activities.map(({ startsAt }) => getVenueDate(startsAt, zone));
  const dates = rangeDates.length > MAX_CONSECUTIVE_DAY_COUNT ? startDates : [...rangeDates, ...startDates];
  return [...new Set(dates)].sort();
}

/** `preferredDate` if it is among `dates`, otherwise the next date, otherwise the last one. */
export function chooseDate(dates: string[], preferredDate: string): string | undefined {
  return dates.find((date) => date >= preferredDate) ?? dates.at(-1);
}

/** Keeps the activities that take up any part of the venue day `date`. */
export function filterByDate<Item extends TimeRange>(
  activities: Item[],
  date: string,
  zone: VenueZone,
): Item[] {
  const day = getDayRange(date, zone);
  return activities.filter(({ startsAt, endsAt }) => startsAt < day.endsAt && endsAt > day.startsAt);
}

export interface DayProgress {
  /** Counted from 1. */
  dayNumber: number;
  dayCount: number;
}

/** Which day of `range` the venue date `today` is. Null outside the range. */
export function getDayProgress(range: TimeRange, today: string, zone: VenueZone): DayProgress | null {
  const dates = listVenueDates(range, zone);
  const dayIndex = dates.indexOf(today);
  return dayIndex === -1 ? null : { dayNumber: dayIndex + 1, dayCount: dates.length };
}
