import type { Photo } from '@loadcall/shared/models/photo';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { usePhotoUpdate, useReviewQueue } from '@/hooks/photos/usePhotoReview';
import { useFormat } from '@/hooks/ui/useFormat';
import { PhotoImage } from './PhotoImage';

function ReviewCard({ photo }: { photo: Photo }): ReactElement {
  const { formatDateTime } = useFormat();
  const { id: competitionId, zone } = useCompetition();
  return (
    <Card isPadded={false} className="grow" href={`/competitions/${competitionId}/photos/${photo.id}`}>
      <View className="min-h-56 grow bg-scrim">
        <PhotoImage photo={photo} />
      </View>
      <View className="gap-0.5 px-4 py-3">
        {photo.caption ? <Text weight="bold">{photo.caption}</Text> : null}
        <Text variant="caption" tone="muted">
          {formatDateTime(photo.createdAt, zone)}
        </Text>
      </View>
    </Card>
  );
}

export function ReviewScreen(): ReactElement {
  const { t } = useTranslation();
  const competition = useCompetition();
  const query = useReviewQueue(competition);
  const count = query.data?.pendingCount;
  const [decidedPhotos, setDecidedPhotos] = useState<Photo[]>([]);
  const updateMutation = usePhotoUpdate(competition.id, (photo) =>
    setDecidedPhotos((photos) =>
      photo.state === 'pending' ? photos.filter(({ id }) => id !== photo.id) : [...photos, photo],
    ),
  );
  const lastPhoto = decidedPhotos.at(-1);

  function renderReview(photo: Photo): ReactElement {
    const buttonProps = {
      size: 'large',
      disabled: updateMutation.isPending,
      className: 'min-w-[45%] grow',
    } as const;
    return (
      <>
        <ReviewCard key={photo.id} photo={photo} />
        <View className="flex-row flex-wrap gap-3">
          <Button
            {...buttonProps}
            variant="danger"
            icon="close"
            label={t('review.reject')}
            onPress={() => updateMutation.mutate({ id: photo.id, state: 'rejected' })}
          />
          <Button
            {...buttonProps}
            icon="checkmark"
            label={t('review.approve')}
            onPress={() => updateMutation.mutate({ id: photo.id, state: 'published' })}
          />
        </View>
      </>
    );
  }

  return (
    <Screen
      title={t('review.title')}
      subtitle={count ? t('review.waiting', { count }) : competition.name}
      backHref={`/competitions/${competition.id}/organise`}
      onRefresh={query.refetch}
    >
      {lastPhoto && (
        <Banner
          tone={lastPhoto.state === 'published' ? 'success' : 'muted'}
          message={lastPhoto.state === 'published' ? t('review.approved') : t('review.rejected')}
          detail={lastPhoto.caption}
          action={{
            label: t('common.undo'),
            onPress: () => updateMutation.mutate({ id: lastPhoto.id, state: 'pending' }),
          }}
        />
      )}
      <QueryView
        query={query}
        isEmpty={({ pendingCount }) => pendingCount === 0}
        empty={
          <EmptyState
            icon="checkmark-done"
            tone="success"
            title={t('review.emptyTitle')}
            message={t('review.emptyMessage')}
            action={{
              variant: 'secondary',
              label: t('sections.photos'),
              href: `/competitions/${competition.id}/photos`,
            }}
          />
        }
      >
        {({ photos: [photo] }) => (photo ? renderReview(photo) : <Skeleton cardCount={1} />)}
      </QueryView>
    </Screen>
  );
}
