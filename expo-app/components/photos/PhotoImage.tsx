import type { Photo } from '@loadcall/shared/models/photo';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RemotePicture } from '@/components/media/RemotePicture';

/** Fills its parent. The thumbnail shows until the full image has arrived. */
export function PhotoImage({ photo }: { photo: Photo }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <RemotePicture url={photo.thumbUrl} fit="contain" />
      <RemotePicture url={photo.url} fit="contain" label={photo.caption || t('photos.photo')} />
    </>
  );
}

export function PhotoThumbnail({ photo }: { photo: Photo }): ReactElement {
  return (
    <View className="h-16 w-16 overflow-hidden rounded-[10px] bg-raised">
      <RemotePicture url={photo.thumbUrl} fit="cover" />
    </View>
  );
}
