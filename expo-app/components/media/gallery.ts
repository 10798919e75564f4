import type { ImageSize } from '@loadcall/shared/media/photoSize';
import type { ReactNode } from 'react';

export interface GalleryImage {
  id: string;
  /** Width divided by height, when it is known. It keeps panning within the image. */
  aspectRatio?: number;
  /** Fills its parent. */
  content: ReactNode;
}

export interface GalleryProps {
  images: GalleryImage[];
  index: number;
  onIndexChange?: (index: number) => void;
}

export function getImageFrame({ aspectRatio }: GalleryImage, { width, height }: ImageSize): ImageSize {
  if (!aspectRatio) return { width, height };
  return { width: Math.min(width, height * aspectRatio), height: Math.min(height, width / aspectRatio) };
}
