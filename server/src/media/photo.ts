import sharp from 'sharp';
import { LIMITS } from '@pickleball/core/common/limits';
import { ApiError } from '../http/errors';

const LONGEST_SIDE = 1600;
/** JPEG, PNG and WebP. Checked first, so that no other decoder, such as SVG's, sees an upload. */
const PHOTO_SIGNATURE = /^(ffd8ff|89504e47|52494646.{8}57454250)/;

function refuse(): never {
  throw new ApiError(415, 'not_a_photo', 'The file is not a whole JPEG, PNG or WebP photo');
}

/** An upright JPEG with no metadata. */
export async function reencodePhoto(upload: Buffer): Promise<Buffer> {
  if (!PHOTO_SIGNATURE.test(upload.toString('hex', 0, 12))) refuse();
  // Phones write JPEGs with harmless warnings, which sharp refuses by default.
  const photo = sharp(upload, { limitInputPixels: false, failOn: 'error' });
  const { width, height } = await photo.metadata().catch(refuse);
  if (width * height > LIMITS.pixelsPerPhoto)
    throw new ApiError(413, 'photo_too_large', `A photo holds at most ${LIMITS.pixelsPerPhoto} pixels`);
  return photo
    .rotate()
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer()
    .catch(refuse);
}
