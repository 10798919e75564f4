import type { Photo } from '@loadcall/shared/models/photo';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { GalleryImage } from '@/components/media/gallery';
import { ImageGallery } from '@/components/media/ImageGallery';
import { IconButton } from '@/components/ui/IconButton';
import { SCROLL_REGION_TAB_INDEX } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { useLayout } from '@/hooks/ui/useLayout';
import { PhotoImage } from './PhotoImage';

interface PhotoPagerProps {
  photos: Photo[];
  index: number;
  onIndexChange?: (index: number) => void;
}

function toGalleryImage(photo: Photo): GalleryImage {
  return { id: photo.id, aspectRatio: photo.width / photo.height, content: <PhotoImage photo={photo} /> };
}

export function PhotoPager({ photos, index, onIndexChange }: PhotoPagerProps): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const images = useMemo(() => photos.map(toGalleryImage), [photos]);
  const caption = (
    <Text weight="medium" align="center">
      {photos[index]?.caption}
    </Text>
  );
  return (
    <>
      <View className="flex-1 overflow-hidden">
        <ImageGallery images={images} index={index} onIndexChange={onIndexChange} />
      </View>
      <View className="max-h-[45%] border-t border-border bg-surface p-2 md:px-4">
        {isLargeText && <ScrollView tabIndex={SCROLL_REGION_TAB_INDEX}>{caption}</ScrollView>}
        <View className="flex-row items-center gap-2">
          <IconButton
            icon="chevron-back"
            label={t('common.previous')}
            disabled={index === 0}
            onPress={() => onIndexChange?.(index - 1)}
          />
          <View className="flex-1">{!isLargeText && caption}</View>
          <IconButton
            icon="chevron-forward"
            label={t('common.next')}
            disabled={index === photos.length - 1}
            onPress={() => onIndexChange?.(index + 1)}
          />
        </View>
      </View>
    </>
  );
}
