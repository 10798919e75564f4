import { MAX_PHOTO_SIDE } from '@loadcall/shared/media/limits';
import { fileTypeFromBuffer } from 'file-type';
import pLimit from 'p-limit';
import sharp, { type Sharp } from 'sharp';
import { ApiError } from '../errors';

const IMAGE_MIME_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
const MAX_MEGAPIXELS = 65;
const MAX_THUMBNAIL_SIDE = 480;
const MAX_DOCUMENT_IMAGE_SIDE = 4096;

// sharp shares Node's four pool threads with gzip and file reads, which must not queue behind uploads.
const limitConcurrency = pLimit(2);

interface ProcessedPhoto {
  image: Buffer;
  thumbnail: Buffer;
  width: number;
  height: number;
}

/** The output is upright, and has no metadata because sharp copies none unless asked. */
function fitImage(bytes: Buffer, maxSide: number): Sharp {
  return sharp(bytes, { autoOrient: true, failOn: 'error' }).resize(maxSide, maxSide, {
    fit: 'inside',
    withoutEnlargement: true,
  });
}

/** Runs `convert` once `bytes` has passed the checks that need no decoding. */
async function convertImage<Result>(bytes: Buffer, convert: () => Promise<Result>): Promise<Result> {
  try {
    const fileType = await fileTypeFromBuffer(bytes);
    if (!IMAGE_MIME_TYPES.includes(fileType?.mime ?? '')) {
      throw new ApiError('unsupported_photo', 'The file is not a JPEG, PNG or WebP image');
    }
    const { width, height } = await sharp(bytes, { limitInputPixels: false }).metadata();
    if (width * height > MAX_MEGAPIXELS * 1e6) {
      throw new ApiError('too_many_pixels', `${width}×${height} exceeds ${MAX_MEGAPIXELS} megapixels`, {
        maxMegapixels: MAX_MEGAPIXELS,
      });
    }
    return await limitConcurrency(convert);
  } catch (error) {
    throw error instanceof ApiError
      ? error
      : new ApiError('unsupported_photo', 'The image cannot be decoded');
  }
}

export function processPhoto(bytes: Buffer): Promise<ProcessedPhoto> {
  return convertImage(bytes, async () => {
    const { data: image, info } = await fitImage(bytes, MAX_PHOTO_SIDE)
      .flatten({ background: 'white' })
      .jpeg({ quality: 82 })
      .toBuffer({ resolveWithObject: true });
    const thumbnail = await fitImage(image, MAX_THUMBNAIL_SIDE).jpeg({ quality: 75 }).toBuffer();
    return { image, thumbnail, width: info.width, height: info.height };
  });
}

/** Keeps the format, so that a map or a diagram in PNG stays sharp. */
export function processDocumentImage(bytes: Buffer): Promise<Buffer> {
  return convertImage(bytes, () =>
    fitImage(bytes, MAX_DOCUMENT_IMAGE_SIDE).flatten({ background: 'white' }).toBuffer(),
  );
}
