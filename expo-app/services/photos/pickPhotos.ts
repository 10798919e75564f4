import { MAX_PHOTO_MEGABYTES } from '@loadcall/shared/media/limits';
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';
import type { PhotoUpload } from '@/store/photoUploadStore';
import { generateId } from '@/utils/generateId';
import { findSizeError } from '../files/transfer';

/** Opens the system's photo picker, which needs no permission. A photo over the size limit has `failed`. */
export async function pickPhotos(competitionId: string): Promise<PhotoUpload[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: true,
    // The size limit applies to the original, not to a larger JPEG that iOS would transcode it to.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
  });
  return (assets ?? []).map(({ uri, fileName, fileSize = 0 }) => {
    const error = findSizeError(fileSize, MAX_PHOTO_MEGABYTES);
    const status = error ? 'failed' : 'draft';
    return {
      id: generateId(),
      competitionId,
      fileName: fileName ?? '',
      uri,
      caption: '',
      status,
      progress: 0,
      failureCount: 0,
      error,
    };
  });
}
