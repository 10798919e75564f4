import type { Photo } from '@loadcall/shared/models/photo';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UnavailableState } from '@/components/media/UnavailableState';
import { ErrorState } from '@/components/ui/ErrorState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useIsOrganiser } from '@/hooks/access/useRole';
import { useServerMutation } from '@/hooks/api/useServerMutation';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useSectionAccess, useSectionQuery } from '@/hooks/competition/useSectionQuery';
import { usePhotoPages } from '@/hooks/photos/usePhotoPages';
import { useFormat } from '@/hooks/ui/useFormat';
import { hasErrorCode } from '@/services/api/requestError';
import { sharePhoto } from '@/services/photos/sharePhoto';
import { PhotoEditDialog } from './PhotoEditDialog';
import { PhotoPager } from './PhotoPager';

const PREFETCH_DISTANCE = 5;

export function PhotoScreen(): ReactElement {
  const { t } = useTranslation();
  const { photoId } = useLocalSearchParams<{ photoId: string }>();
  const competition = useCompetition();
  const { formatDateTime } = useFormat();
  const { isLocked } = useSectionAccess(competition, 'photos');
  const isOrganiser = useIsOrganiser(competition.id);
  const [editedPhoto, setEditedPhoto] = useState<Photo | null>(null);
  const shareMutation = useServerMutation({ mutationFn: sharePhoto });

  const { query: listQuery, loadNextPage } = usePhotoPages(competition);
  const listedPhotos = listQuery.data ?? [];
  const listedPhoto = listedPhotos.find(({ id }) => id === photoId);
  // A link can name a photo beyond the loaded pages, which is then shown alone.
  const photoQuery = useSectionQuery<Photo>(competition, 'photos', {
    subpath: `photos/${photoId}`,
    enabled: !listedPhoto,
  });
  const photo = listedPhoto ?? photoQuery.data;

  function showPhoto(index: number): void {
    const id = listedPhotos[index]?.id;
    if (id && id !== photoId) router.setParams({ photoId: id });
    if (index >= listedPhotos.length - PREFETCH_DISTANCE) loadNextPage();
  }

  function renderBody(): ReactElement {
    if (isLocked) return <UnavailableState section="photos" />;
    if (listedPhoto)
      return (
        <PhotoPager
          photos={listedPhotos}
          index={listedPhotos.indexOf(listedPhoto)}
          onIndexChange={showPhoto}
        />
      );
    if (photo) return <PhotoPager key={photo.id} photos={[photo]} index={0} />;
    if (hasErrorCode(photoQuery.error, 'not_found')) return <UnavailableState section="photos" />;
    return photoQuery.error ? (
      <ErrorState error={photoQuery.error} onRetry={photoQuery.refetch} />
    ) : (
      <Skeleton cardCount={1} />
    );
  }

  return (
    <Screen
      title={competition.name}
      subtitle={photo && formatDateTime(photo.createdAt, competition.zone)}
      backHref={`/competitions/${competition.id}/photos`}
      isScrollable={false}
      actions={
        photo && (
          <>
            {isOrganiser && (
              <IconButton
                icon="create-outline"
                label={t('photos.edit')}
                onPress={() => setEditedPhoto(photo)}
              />
            )}
            <IconButton
              icon="share-outline"
              label={t('common.share')}
              disabled={shareMutation.isPending}
              onPress={() => shareMutation.mutate(photo)}
            />
          </>
        )
      }
    >
      {renderBody()}
      {editedPhoto && <PhotoEditDialog photo={editedPhoto} onClose={() => setEditedPhoto(null)} />}
    </Screen>
  );
}
