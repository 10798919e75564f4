import type { Photo, PhotoState } from '@loadcall/shared/models/photo';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/tones';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useFormat } from '@/hooks/ui/useFormat';
import { useLayout } from '@/hooks/ui/useLayout';
import { joinDetails } from '@/utils/text/bidi';
import { PhotoThumbnail } from './PhotoImage';

const STATE_STYLES: Record<PhotoState, { icon: IconName; tone: Tone }> = {
  pending: { icon: 'time', tone: 'warning' },
  published: { icon: 'checkmark-circle', tone: 'success' },
  rejected: { icon: 'eye-off', tone: 'muted' },
};

export function UploadedPhotoCard({ photo }: { photo: Photo }): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const time = useFormat().formatTimestamp(photo.createdAt, useCompetition().zone);
  const title = photo.caption || t('photos.photo');
  const stateLabel = t(`photos.states.${photo.state}`);
  return (
    <Card
      isPadded={false}
      href={`/competitions/${photo.competitionId}/photos/${photo.id}`}
      label={joinDetails(title, stateLabel, time)}
      className={`gap-3 p-3 ${isLargeText ? '' : 'flex-row items-center'}`}
    >
      <PhotoThumbnail photo={photo} />
      <View className="shrink grow gap-1.5">
        <Text weight="bold">{title}</Text>
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Chip label={stateLabel} {...STATE_STYLES[photo.state]} />
          <Text variant="caption" tone="muted">
            {time}
          </Text>
        </View>
      </View>
    </Card>
  );
}
