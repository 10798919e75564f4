import type { Activity } from '../models/activity';

// Timestamps are normalized to UTC, so their order as strings is their order in time.
function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

function compareActivities(first: Activity, second: Activity): number {
  return (
    compareStrings(first.startsAt, second.startsAt) ||
    compareStrings(first.endsAt, second.endsAt) ||
    compareStrings(first.id, second.id)
  );
}

/** Merges schedules in order of start. An event-wide activity is in each of them, and is kept once. */
export function mergeActivities(schedules: Activity[][]): Activity[] {
  const activitiesById = new Map(schedules.flat().map((activity) => [activity.id, activity]));
  return [...activitiesById.values()].sort(compareActivities);
}

/** Keeps the activities of the given sports and those of the whole event. */
export function filterBySports(activities: Activity[], sportIds: string[]): Activity[] {
  const includedIds = new Set(sportIds);
  return activities.filter(({ sportId }) => sportId === null || includedIds.has(sportId));
}
