import type { TimeRange } from './status';
import {
  addDaysToDate,
  getVenueDate,
  getVenueDayStart,
  getVenueTime,
  parseVenueTime,
  type VenueZone,
} from './venueTime';

/** The dates of an event or a competition as an organiser enters them, on the venue's clock. */
export interface MeetDates {
  firstDate: string;
  lastDate: string;
  /** When true, `startTime` and `endTime` are ignored. */
  isWholeDays: boolean;
  startTime: string;
  endTime: string;
}

export interface MeetDatesError {
  field: 'startTime' | 'endTime' | 'lastDate';
  reason: 'skipped_time' | 'end_before_start';
}

export const DEFAULT_MEET_TIMES = { isWholeDays: true, startTime: '08:00', endTime: '20:00' };

/** The exclusive end of a venue day. */
export function getVenueDayEnd(date: string, zone: VenueZone): string {
  return getVenueDayStart(addDaysToDate(date, 1), zone);
}

export function convertToMeetDates({ startsAt, endsAt }: TimeRange, zone: VenueZone): MeetDates {
  const firstDate = getVenueDate(startsAt, zone);
  const lastDate = getVenueDate(Date.parse(endsAt) - 1, zone);
  if (startsAt === getVenueDayStart(firstDate, zone) && endsAt === getVenueDayEnd(lastDate, zone)) {
    return { firstDate, lastDate, ...DEFAULT_MEET_TIMES };
  }
  return {
    firstDate,
    lastDate: getVenueDate(endsAt, zone),
    isWholeDays: false,
    startTime: getVenueTime(startsAt, zone),
    endTime: getVenueTime(endsAt, zone),
  };
}

export function convertToTimeRange(dates: MeetDates, zone: VenueZone): TimeRange | MeetDatesError {
  const { firstDate, lastDate, isWholeDays, startTime, endTime } = dates;
  const startsAt = isWholeDays
    ? getVenueDayStart(firstDate, zone)
    : parseVenueTime(firstDate, startTime, zone);
  const endsAt = isWholeDays ? getVenueDayEnd(lastDate, zone) : parseVenueTime(lastDate, endTime, zone);
  if (!startsAt) return { field: 'startTime', reason: 'skipped_time' };
  if (!endsAt) return { field: 'endTime', reason: 'skipped_time' };
  if (endsAt <= startsAt) return { field: isWholeDays ? 'lastDate' : 'endTime', reason: 'end_before_start' };
  return { startsAt, endsAt };
}
