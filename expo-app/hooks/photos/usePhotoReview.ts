import type { Competition } from '@loadcall/shared/models/competition';
import type { Photo, PhotoChanges, ReviewQueue } from '@loadcall/shared/models/photo';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useServerMutation } from '@/hooks/api/useServerMutation';
import { useOrganiserQuery } from '@/hooks/competition/useOrganiserQuery';
import { api } from '@/services/api/httpClient';
import { buildQueryKey, queryClient } from '@/services/api/queryClient';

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
