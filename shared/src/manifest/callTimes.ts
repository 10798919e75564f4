import { MINUTE_MS } from '../constants/durations';
import type { Load } from '../models/manifest';
import type { TimeRange } from '../time/status';

export const DEFAULT_INTERVAL_MINUTES = 15;

/** The result is a whole minute, like every call time that the desk enters. */
export function addMinutes(epochMs: number, minuteCount: number): string {
  return new Date((Math.floor(epochMs / MINUTE_MS) + minuteCount) * MINUTE_MS).toISOString();
}

/** One interval after the last planned call, and never in the past or before the competition starts. */
export function suggestCallTime(loads: Load[], { startsAt }: TimeRange, nowMs: number): string {
  const plannedTimes = loads
    .filter(({ status }) => status === 'planned')
    .map(({ callTime }) => Date.parse(callTime));
  return addMinutes(Math.max(nowMs, Date.parse(startsAt), ...plannedTimes), DEFAULT_INTERVAL_MINUTES);
}
