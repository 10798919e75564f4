import { buildVenueZone } from '@loadcall/shared/time/buildVenueZone';
import type { TimeRange } from '@loadcall/shared/time/status';
import type { VenueZone } from '@loadcall/shared/time/venueTime';
import { LRUCache } from 'lru-cache';

const zonesByKey = new LRUCache<string, VenueZone>({ max: 10_000 });

/** Memoizes `buildVenueZone`, which takes about a millisecond for each record of a list. */
export function getVenueZone(record: TimeRange & { timeZone: string }): VenueZone {
  const key = `${record.timeZone} ${record.startsAt} ${record.endsAt}`;
  const zone = zonesByKey.get(key) ?? buildVenueZone(record.timeZone, record);
  zonesByKey.set(key, zone);
  return zone;
}
