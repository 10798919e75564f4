import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ImageSource } from '@/hooks/media/useImageSource';

export interface PictureProps {
  source: ImageSource;
  fit: 'cover' | 'contain';
  /** Omit it when the parent has the label. */
  label?: string;
  onError?: () => void;
}

/** An image that fills its parent. */
export function Picture({ source, fit, label, onError }: PictureProps): ReactElement {
  return (
    <Image
      source={source}
      recyclingKey={source.uri}
      contentFit={fit}
      // A contained image can be zoomed, and needs all of its pixels.
      allowDownscaling={fit === 'cover'}
      cachePolicy={source.headers ? 'memory-disk' : 'none'}
      accessible={Boolean(label)}
      accessibilityLabel={label}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
