import type { ImageSize } from '@loadcall/shared/media/photoSize';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import { useLayout } from '@/hooks/ui/useLayout';
import { getImageFrame, type GalleryProps } from './gallery';
import { MAX_ZOOM } from './ZoomButtons';

/** Swipes between images, and zooms by pinch or double tap. */
export function ImageGallery({ images, index, onIndexChange }: GalleryProps): ReactElement {
  const { isRtl } = useLayout();
  const [size, setSize] = useState<ImageSize>({ width: 0, height: 0 });
  const galleryRef = useRef<GalleryRefType>(null);
  // Gallery keeps the first `onIndexChange` that it gets, so it gets a state setter, which never goes stale.
  const [shownIndex, setShownIndex] = useState(index);

  const reportShownIndex = useEffectEvent(() => {
    if (shownIndex !== index) onIndexChange?.(shownIndex);
  });
  const showRequestedIndex = useEffectEvent(() => {
    if (shownIndex !== index) galleryRef.current?.setIndex(index);
  });
  useEffect(() => reportShownIndex(), [shownIndex]);
  useEffect(() => showRequestedIndex(), [index]);

  return (
    <GestureHandlerRootView onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <Gallery
        ref={galleryRef}
        data={images}
        initialIndex={index}
        keyExtractor={({ id }) => id}
        renderItem={(image, imageIndex) => (
          <View aria-hidden={imageIndex !== index} style={getImageFrame(image, size)}>
            {image.content}
          </View>
        )}
        onIndexChange={setShownIndex}
        maxScale={MAX_ZOOM}
        rtl={isRtl}
        windowSize={3}
        gap={16}
      />
    </GestureHandlerRootView>
  );
}
