import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { useRole } from '@/hooks/access/useRole';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { usePhotoPages } from '@/hooks/photos/usePhotoPages';
import { useReviewQueue } from '@/hooks/photos/usePhotoReview';
import { PhotoGrid } from './PhotoGrid';

function ReviewButton(): ReactElement | null {
  const { t } = useTranslation();
  const competition = useCompetition();
  const count = useReviewQueue(competition).data?.pendingCount;
  if (!count) return null;
  return (
    <Button
      variant="secondary"
      icon="eye"
      label={t('review.waiting', { count })}
      href={`/competitions/${competition.id}/organise/review`}
      className="grow md:grow-0"
    />
  );
}

export function PhotosScreen(): ReactElement {
  const { t } = useTranslation();
  const competition = useCompetition();
  const { query, loadNextPage } = usePhotoPages(competition);
  const role = useRole(competition.id);
  const staffActions = role && (
    <>
      {role === 'organiser' && <ReviewButton />}
      <Button
        icon="cloud-upload"
        label={t('photos.upload')}
        href={`/competitions/${competition.id}/upload`}
        className="grow md:grow-0"
      />
    </>
  );
  return (
    <QueryView
      query={query}
      isEmpty={(photos) => photos.length === 0}
      empty={
        <EmptyState icon="images" title={t('photos.emptyTitle')} message={t('photos.emptyMessage')}>
          {staffActions}
        </EmptyState>
      }
    >
      {(photos) => (
        <PhotoGrid
          photos={photos}
          header={
            staffActions && (
              <View className="max-w-full flex-row flex-wrap gap-2 md:self-end">{staffActions}</View>
            )
          }
          onRefresh={query.refetch}
          onEndReached={loadNextPage}
        />
      )}
    </QueryView>
  );
}
