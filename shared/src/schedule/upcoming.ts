import type { Activity } from '../models/activity';
import { getStatus } from '../time/status';

/** The activities that are running or still to come, cancelled ones included. */
export function listUnfinished(activities: Activity[], nowMs: number): Activity[] {
  const now = new Date(nowMs).toISOString();
  return activities.filter(({ endsAt }) => endsAt > now);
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
