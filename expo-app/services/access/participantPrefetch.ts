import { MINUTE_MS } from '@loadcall/shared/constants/durations';
import type { Competition } from '@loadcall/shared/models/competition';
import { api } from '@/services/api/httpClient';
import { buildQueryKey, buildQueryOptions, queryClient } from '@/services/api/queryClient';
import { buildEventQuery } from '@/services/api/records';

const STALE_TIME_MS = 10 * MINUTE_MS;
const FEED_PARAMS = { recent: true };

/** Fills the query that `useEventFeed` reads. */
async function prefetchEventFeed(eventId: string, joinedIds: string[]): Promise<void> {
  const event = await queryClient.ensureQueryData(buildEventQuery(eventId)).catch(() => null);
  if (!event) return;
  const path = `/events/${eventId}/feed`;
  const sports = event.sportIds.filter((id) => joinedIds.includes(id)).join(',');
  await queryClient.prefetchQuery({
    queryKey: buildQueryKey(path, FEED_PARAMS),
    queryFn: () => api.get(path, { ...FEED_PARAMS, sports }),
    staleTime: STALE_TIME_MS,
  });
}

/** Caches the schedule, My Event's feed, and the channels, without which no message can be queued offline. */
export function prefetchParticipantData({ id, eventId }: Competition, joinedIds: string[]): void {
  for (const subpath of ['activities', 'channels']) {
    const options = buildQueryOptions(`/competitions/${id}/${subpath}`);
    void queryClient.prefetchQuery({ ...options, staleTime: STALE_TIME_MS });
  }
  if (eventId) void prefetchEventFeed(eventId, joinedIds);
}
