import { PHOTO_PAGE_SIZE } from '@loadcall/shared/media/limits';
import type { Competition } from '@loadcall/shared/models/competition';
import type { Photo } from '@loadcall/shared/models/photo';
import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTopic } from '@/hooks/api/useRealtime';
import { useSectionAccess } from '@/hooks/competition/useSectionQuery';
import { api } from '@/services/api/httpClient';
import { buildQueryKey, queryClient, refreshQueries } from '@/services/api/queryClient';

interface PhotoPages {
  query: UseQueryResult<Photo[]>;
  loadNextPage: () => void;
}

function flattenPages({ pages }: InfiniteData<Photo[]>): Photo[] {
  return pages.flat();
}

/** A refetch requests every cached page, so a list that is off screen keeps only its first. */
function dropLaterPages(queryKey: QueryKey): void {
  const query = queryClient.getQueryCache().find<InfiniteData<Photo[]>>({ queryKey });
  if (!query?.state.data || query.getObserversCount() > 0) return;
  const { pages, pageParams } = query.state.data;
  query.setState({ data: { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) } });
}

/** The published photos, or with `photos/mine` the viewer's own uploads. */
export function usePhotoPages(
  competition: Competition,
  subpath: 'photos' | 'photos/mine' = 'photos',
): PhotoPages {
  const { isLocked, topic } = useSectionAccess(competition, 'photos');
  const path = `/competitions/${competition.id}/${subpath}`;
  const queryKey = buildQueryKey(path);
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => api.get<Photo[]>(path, { before: pageParam ?? undefined }),
    initialPageParam: null as string | null,
    getNextPageParam: (lastPage) => lastPage[PHOTO_PAGE_SIZE - 1]?.id,
    select: flattenPages,
    enabled: !isLocked,
  });
  useTopic(topic, () => void refreshQueries({ queryKey, exact: true }));
  useEffect(() => () => dropLaterPages(buildQueryKey(path)), [path]);

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }
  return { query, loadNextPage };
}
