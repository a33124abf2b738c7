import sharp, { type Metadata } from 'sharp';
import { LIMITS } from '@pickleball/core/common/limits';
import { createQueue } from '@pickleball/core/common/queue';
import { ApiError } from '../http/errors';

const LONGEST_SIDE = 1600;
/** JPEG, PNG and WebP. Checked first, so that no other decoder, such as SVG's, sees an upload. */
const PHOTO_SIGNATURE = /^(ffd8ff|89504e47|52494646.{8}57454250)/;
/** Enough for any colour JPEG within the limit on pixels. */
const DECODING_BYTES = LIMITS.pixelsPerPhoto * 6;
const PHOTOS_WAITING = 16;

// Its cache would keep each decoder's memory after the photo is done.
sharp.cache(false);

export function busy(): ApiError {
  return new ApiError(503, 'busy', 'The server is busy with other photos. Try again shortly');
}

function refuse(error?: Error): never {
  if (/memory/i.test(error?.message ?? '')) throw busy();
  throw new ApiError(415, 'not_a_photo', 'The file is not a whole JPEG, PNG or WebP photo');
}

function checkSize({ width, height, channels, isProgressive }: Metadata): void {
  // A progressive photo is held whole, at up to two bytes a sample. Others are decoded in strips.
  const limit = Math.min(LIMITS.pixelsPerPhoto, isProgressive ? DECODING_BYTES / channels / 2 : Infinity);
  if (width * height > limit)
    throw new ApiError(413, 'photo_too_large', `A photo holds at most ${limit} pixels`);
}

/** Its function makes an upright JPEG with no metadata. It decodes one photo at a time, which bounds memory. */
export function createPhotoEncoder(): (upload: Buffer) => Promise<Buffer> {
  const inTurn = createQueue();
  let waiting = 0;
  return async (upload) => {
    if (!PHOTO_SIGNATURE.test(upload.toString('hex', 0, 12))) refuse();
    // Phones write JPEGs with harmless warnings, which sharp refuses by default.
    const photo = sharp(upload, { limitInputPixels: false, failOn: 'error' });
    checkSize(await photo.metadata().catch(refuse));
    if (waiting >= PHOTOS_WAITING) throw busy();
    waiting++;
    return inTurn(() =>
      photo
        .rotate()
        .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
        .flatten({ background: 'white' })
        .jpeg()
        .toBuffer()
        .catch(refuse),
    ).finally(() => waiting--);
  };
}
