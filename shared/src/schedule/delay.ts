import type { Activity } from '../models/activity';
import { getVenueDate, type VenueZone } from '../time/venueTime';
import { getDayRange } from './days';

/**
 * The activities that move when the day is delayed from `first`: those of the same sport that start with it
 * or later on its venue day. Cancelled ones stay, and one sport's delay never moves an event-wide activity.
 */
export function listDelayedActivities(activities: Activity[], first: Activity, zone: VenueZone): Activity[] {
  const day = getDayRange(getVenueDate(first.startsAt, zone), zone);
  return activities.filter(
    ({ sportId, cancelled, startsAt }) =>
      sportId === first.sportId && !cancelled && startsAt >= first.startsAt && startsAt < day.endsAt,
  );
}
