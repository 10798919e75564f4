import { getUploadSize, UPLOAD_JPEG_QUALITY } from '@loadcall/shared/media/photoSize';

/** expo-image-manipulator resamples in JavaScript on the web, which blocks the page during a batch. */
export async function resizePhoto(uri: string): Promise<string> {
  const response = await fetch(uri);
  const original = await createImageBitmap(await response.blob());
  const { width, height } = getUploadSize(original);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error(`Cannot allocate a ${width}×${height} canvas`);
  context.imageSmoothingQuality = 'high';
  // JPEG has no transparency, and would show it as black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(original, 0, 0, width, height);
  original.close();
  return URL.createObjectURL(
    await canvas.convertToBlob({ type: 'image/jpeg', quality: UPLOAD_JPEG_QUALITY }),
  );
}
