import type { Activity } from '../models/activity';
import { getStatus } from '../time/status';

/**
 * Every running activity and the next `upcomingCount`, cancelled ones included.
 * `activities` must be in order of start.
 */
export function listUpNext(activities: Activity[], nowMs: number, upcomingCount: number): Activity[] {
  const now = new Date(nowMs).toISOString();
  const running = activities.filter(({ startsAt, endsAt }) => startsAt <= now && now < endsAt);
  const upcoming = activities.filter(({ startsAt }) => startsAt > now);
  return [...running, ...upcoming.slice(0, upcomingCount)];
}

export interface NowAndNext {
  current: Activity | undefined;
  next: Activity | undefined;
}

/** Of several running activities, `current` is the one that began last. `activities` must be in order of start. */
export function findNowAndNext(activities: Activity[], nowMs: number): NowAndNext {
  const scheduled = activities.filter(({ cancelled }) => !cancelled);
  return {
    current: scheduled.findLast((activity) => getStatus(activity, nowMs) === 'live'),
    next: scheduled.find((activity) => getStatus(activity, nowMs) === 'upcoming'),
  };
}
