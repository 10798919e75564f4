import { DAY_MS, MINUTE_MS } from '../constants/durations';
import type { TimeRange } from './status';

export interface ZonePeriod {
  startsAtMs: number;
  offsetMinutes: number;
  /** The zone's abbreviation ("CEST"), or its offset ("UTC+3") when it has none. */
  label: string;
}

/**
 * A time zone's offsets in chronological order, computed by the server. Conversions use only these,
 * because phones differ in their zone data and some reject valid zone names.
 */
export type VenueZone = [ZonePeriod, ...ZonePeriod[]];

/** An ISO timestamp or epoch milliseconds. */
export type Instant = string | number;

function toEpochMs(instant: Instant): number {
  return typeof instant === 'number' ? instant : Date.parse(instant);
}

function findPeriod(instant: Instant, zone: VenueZone): ZonePeriod {
  const epochMs = toEpochMs(instant);
  return zone.findLast((period) => period.startsAtMs <= epochMs) ?? zone[0];
}

/** A Date whose UTC fields are the venue's wall clock. Format it with `timeZone: 'UTC'`. */
export function toWallClock(instant: Instant, zone: VenueZone): Date {
  return new Date(toEpochMs(instant) + findPeriod(instant, zone).offsetMinutes * MINUTE_MS);
}

export function getZoneLabel(instant: Instant, zone: VenueZone): string {
  return findPeriod(instant, zone).label;
}

/** `HH:MM` on the 24-hour clock. */
export function getVenueTime(instant: Instant, zone: VenueZone): string {
  return toWallClock(instant, zone).toISOString().slice(11, 16);
}

/** `YYYY-MM-DD` in the venue's calendar. */
export function getVenueDate(instant: Instant, zone: VenueZone): string {
  return toWallClock(instant, zone).toISOString().slice(0, 10);
}

/**
 * Converts a venue `YYYY-MM-DD` and `HH:MM` to an ISO timestamp. Returns null for a time that does not
 * exist, such as one skipped by a clock change. A repeated time resolves to its first occurrence.
 */
export function parseVenueTime(date: string, time: string, zone: VenueZone): string | null {
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  if (Number.isNaN(wallClockMs)) return null;
  const epochMs = zone
    .map((period) => wallClockMs - period.offsetMinutes * MINUTE_MS)
    .sort((first, second) => first - second)
    .find((candidate) => getVenueDate(candidate, zone) === date && getVenueTime(candidate, zone) === time);
  return epochMs === undefined ? null : new Date(epochMs).toISOString();
}

export function addDaysToDate(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** The first instant of a venue day, which is later than 00:00 where a clock change skips midnight. */
export function getVenueDayStart(date: string, zone: VenueZone): string {
  const candidates = zone
    .map((period) => Date.parse(date) - period.offsetMinutes * MINUTE_MS)
    .filter((candidate) => getVenueDate(candidate, zone) >= date);
  return new Date(Math.min(...candidates)).toISOString();
}

/** Every venue date that the range touches. `endsAt` is exclusive, so ending at midnight adds no day. */
export function listVenueDates({ startsAt, endsAt }: TimeRange, zone: VenueZone): string[] {
  const firstDate = getVenueDate(startsAt, zone);
  const lastDate = getVenueDate(Date.parse(endsAt) - 1, zone);
  const dayCount = Math.max(1, (Date.parse(lastDate) - Date.parse(firstDate)) / DAY_MS + 1);
  return Array.from({ length: dayCount }, (_, dayIndex) => addDaysToDate(firstDate, dayIndex));
}
