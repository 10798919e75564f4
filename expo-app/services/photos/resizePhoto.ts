import { getUploadSize, UPLOAD_JPEG_QUALITY } from '@loadcall/shared/media/photoSize';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/** Returns the URI of an upright JPEG copy, also of a HEIC original, which the server cannot decode. */
export async function resizePhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // The decoded image has its upright size, whatever the file's orientation tag says.
  const original = await context.renderAsync();
  const resized = await context.resize(getUploadSize(original)).renderAsync();
  const result = await resized.saveAsync({ format: SaveFormat.JPEG, compress: UPLOAD_JPEG_QUALITY });
  for (const nativeObject of [context, original, resized]) nativeObject.release();
  return result.uri;
}
