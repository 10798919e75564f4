import type { ImageSize } from '@loadcall/shared/media/photoSize';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import { useLayout } from '@/hooks/useLayout';
import { getImageFrame, type GalleryProps } from './gallery';
import { MAX_ZOOM } from './ZoomButtons';

/** Swipes between images, and zooms by pinch or double tap. */
export function ImageGallery({ images, index, onIndexChange }: GalleryProps): ReactElement {
  const { isRtl } = useLayout();
  const [size, setSize] = useState<ImageSize>({ width: 0, height: 0 });
  const galleryRef = useRef<GalleryRefType>(null);
  const shownIndexRef = useRef(index);

  useEffect(() => {
    if (shownIndexRef.current !== index) galleryRef.current?.setIndex(index);
  }, [index]);

  function handleIndexChange(shownIndex: number): void {
    shownIndexRef.current = shownIndex;
    onIndexChange?.(shownIndex);
  }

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
        onIndexChange={handleIndexChange}
        maxScale={MAX_ZOOM}
        rtl={isRtl}
        windowSize={3}
        gap={16}
      />
    </GestureHandlerRootView>
  );
}
