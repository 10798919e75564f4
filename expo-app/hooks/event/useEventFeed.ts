import type { EventFeed } from '@loadcall/shared/models/eventViews';
import { filterBySports } from '@loadcall/shared/schedule/sportFilter';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback, useEffect, useRef } from 'react';
import type { ServerQueryOptions } from '@/hooks/api/useServerQuery';
import { api } from '@/services/api/httpClient';
import { refreshPath } from '@/services/api/queryClient';
import { useEvent } from './useEvent';
import { useEventView } from './useEventView';
import { useJoinedSports } from './useJoinedSports';

/**
 * The merged activities and notices of the joined sports, by default with the recent notices only.
 * The sports are not part of the cache key, so following or leaving one while offline keeps the cached feed.
 */
export function useEventFeed({
  params = { recent: true },
  ...options
}: ServerQueryOptions<EventFeed> = {}): UseQueryResult<EventFeed> {
  const path = `/events/${useEvent().id}/feed`;
  const { joinedIds } = useJoinedSports();
  const sports = joinedIds.join(',');
  const selectJoined = useCallback(
    ({ activities, notices }: EventFeed): EventFeed => ({
      activities: filterBySports(activities, joinedIds),
      notices: filterBySports(notices, joinedIds),
    }),
    [joinedIds],
  );
  const query = useEventView<EventFeed>('feed', {
    params,
    queryFn: () => api.get(path, { ...params, sports }),
    select: selectJoined,
    ...options,
  });

  const requestedSportsRef = useRef(sports);
  useEffect(() => {
    if (requestedSportsRef.current !== sports) void refreshPath(path);
    requestedSportsRef.current = sports;
  }, [path, sports]);
  return query;
}
