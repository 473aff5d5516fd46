import { MAX_PHOTO_SIDE, MAX_UPLOAD_PIXELS } from '@kids-stem/domain';
import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';
import { ApiError } from '../http/api-error';

const SUPPORTED_MEDIA_TYPES = ['image/jpeg', 'image/png', 'image/apng', 'image/webp'];
const JPEG_QUALITY = 85;

function throwCorruptImageError(cause: unknown): never {
  throw new ApiError('image_corrupt', 'the image data is truncated or corrupt', { cause });
}

/** Returns an upright sRGB JPEG without metadata whose sides are at most MAX_PHOTO_SIDE pixels. */
export async function normalizePhoto(bytes: Buffer | undefined): Promise<Buffer> {
  if (!bytes?.length) throw new ApiError('image_empty', 'the image is empty: received 0 bytes');

  const fileType = await fileTypeFromBuffer(bytes).catch(throwCorruptImageError);
  if (!fileType || !SUPPORTED_MEDIA_TYPES.includes(fileType.mime)) {
    throw new ApiError(
      'image_format_unsupported',
      `the image format must be JPEG, PNG or WebP, received ${fileType?.mime ?? 'an unknown format'}`,
    );
  }

  // Some phone cameras write JPEG files that decode with a warning, which sharp rejects by default.
  const image = sharp(bytes, { failOn: 'error', autoOrient: true, limitInputPixels: false });
  const { width, height } = await image.metadata().catch(throwCorruptImageError);
  if (width * height > MAX_UPLOAD_PIXELS) {
    throw new ApiError(
      'image_too_large',
      `the image must have at most ${MAX_UPLOAD_PIXELS} pixels, received ${width}x${height}`,
    );
  }

  return image
    .resize(MAX_PHOTO_SIDE, MAX_PHOTO_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer()
    .catch(throwCorruptImageError);
}
