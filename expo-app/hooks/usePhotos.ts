import { PHOTO_PAGE_SIZE } from '@loadcall/shared/media/limits';
import type { Competition } from '@loadcall/shared/models/competition';
import type { Photo, PhotoChanges, ReviewQueue } from '@loadcall/shared/models/photo';
import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { api } from '@/services/api';
import { buildQueryKey, queryClient, refreshQueries } from '@/services/queryClient';
import { useOrganiserQuery } from './useOrganiserQuery';
import { useTopic } from './useRealtime';
import { useSectionAccess } from './useSectionQuery';
import { useServerMutation } from './useServerMutation';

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

export function useReviewQueue(competition: Competition): UseQueryResult<ReviewQueue> {
  return useOrganiserQuery(competition, 'photos/review-queue');
}

/** Shows the next photo without waiting for the queue to be fetched again. */
function removeFromReviewQueue(photo: Photo): void {
  if (photo.state === 'pending') return;
  const queryKey = buildQueryKey(`/competitions/${photo.competitionId}/photos/review-queue`);
  queryClient.setQueryData<ReviewQueue>(queryKey, (queue) => {
    if (!queue?.photos.some(({ id }) => id === photo.id)) return undefined;
    return { pendingCount: queue.pendingCount - 1, photos: queue.photos.filter(({ id }) => id !== photo.id) };
  });
}

type PhotoUpdate = PhotoChanges & { id: string };

export function usePhotoUpdate(
  competitionId: string,
  onSuccess?: (photo: Photo) => void,
): UseMutationResult<Photo, Error, PhotoUpdate> {
  const path = `/competitions/${competitionId}/photos`;
  return useServerMutation({
    mutationFn: ({ id, ...changes }: PhotoUpdate) => api.patch<Photo>(`${path}/${id}`, changes),
    onSuccess(photo) {
      removeFromReviewQueue(photo);
      onSuccess?.(photo);
    },
    changedPaths: [path],
  });
}

export function usePhotoDeletion(
  { id, competitionId }: Photo,
  onSuccess: () => void,
): UseMutationResult<unknown, Error, void> {
  const path = `/competitions/${competitionId}/photos`;
  return useServerMutation({
    mutationFn: () => api.delete(`${path}/${id}`),
    onSuccess,
    changedPaths: [path],
  });
}
