import type { Activity } from '../models/activity';

/** For each activity id with a clash, the ids of the other sports that overlap it. */
export type Clashes = Map<string, Set<string>>;

type SportActivity = Activity & { sportId: string };

/**
 * Finds overlaps between different sports among `sportIds`. `activities` must be in order of start.
 * Cancelled and event-wide activities never clash, nor does one that starts as another ends.
 */
export function findClashes(activities: Activity[], sportIds: string[]): Clashes {
  const candidates = activities.filter(
    (activity): activity is SportActivity =>
      !activity.cancelled && activity.sportId !== null && sportIds.includes(activity.sportId),
  );
  const clashes: Clashes = new Map();
  function addClash({ id }: SportActivity, other: SportActivity): void {
    clashes.set(id, (clashes.get(id) ?? new Set<string>()).add(other.sportId));
  }

  let runningActivities: SportActivity[] = [];
  for (const activity of candidates) {
    runningActivities = runningActivities.filter(({ endsAt }) => endsAt > activity.startsAt);
    for (const other of runningActivities) {
      if (other.sportId === activity.sportId) continue;
      addClash(activity, other);
      addClash(other, activity);
    }
    runningActivities.push(activity);
  }
  return clashes;
}
