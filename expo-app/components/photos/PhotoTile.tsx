import type { Photo } from '@loadcall/shared/models/photo';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RemotePicture } from '@/components/media/RemotePicture';
import { Touchable } from '@/components/ui/Touchable';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useFormat } from '@/hooks/ui/useFormat';
import { joinDetails } from '@/utils/text/bidi';

export function PhotoTile({ photo }: { photo: Photo }): ReactElement {
  const { t } = useTranslation();
  const { id: competitionId, zone } = useCompetition();
  const { formatDateTime } = useFormat();
  return (
    <Touchable
      href={`/competitions/${competitionId}/photos/${photo.id}`}
      label={joinDetails(t('photos.photo'), photo.caption, formatDateTime(photo.createdAt, zone))}
      className="rounded-[14px] p-[3px] md:p-1"
    >
      <View className="aspect-square overflow-hidden rounded-xl bg-raised md:aspect-[4/3]">
        <RemotePicture url={photo.thumbUrl} fit="cover" />
      </View>
    </Touchable>
  );
}
