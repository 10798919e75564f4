import { MAX_PHOTO_SIDE } from './limits';

export interface ImageSize {
  width: number;
  height: number;
}

export const UPLOAD_JPEG_QUALITY = 0.85;

/** Scales a size down to `MAX_PHOTO_SIDE` on its long side. A smaller size is unchanged. */
export function getUploadSize({ width, height }: ImageSize): ImageSize {
  const scale = Math.min(1, MAX_PHOTO_SIDE / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
