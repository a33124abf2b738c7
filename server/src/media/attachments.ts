import { and, eq, inArray, isNull, notInArray, or } from 'drizzle-orm';
import type { Database } from '../db/database';
import { ApiError } from '../http/errors';
import { media } from './tables';

/**
 * Makes `keys` the photos of `holder`, such as `review:<venue id>`, and deletes those it had before.
 * Each must be this member's upload and belong to nothing else. Call it in the transaction that stores the keys.
 */
export async function attachMedia(
  tx: Database,
  uploaderId: string,
  holder: string,
  keys: string[],
): Promise<void> {
  const isUploaders = eq(media.uploaderId, uploaderId);
  const attached = await tx
    .update(media)
    .set({ holder })
    .where(and(isUploaders, inArray(media.key, keys), or(isNull(media.holder), eq(media.holder, holder))))
    .returning({ key: media.key });
  if (attached.length < new Set(keys).size)
    throw new ApiError(
      400,
      'media_unavailable',
      'A photo has expired, is used elsewhere or is not your upload',
    );
  await tx.delete(media).where(and(isUploaders, eq(media.holder, holder), notInArray(media.key, keys)));
}

/** A hidden photo is kept, but answers 404. */
export async function setMediaHidden(tx: Database, keys: string[], hidden: boolean): Promise<void> {
  await tx.update(media).set({ hidden }).where(inArray(media.key, keys));
}

/** Deletes the photos of something that is itself deleted. */
export async function releaseMedia(tx: Database, keys: string[]): Promise<void> {
  await tx.delete(media).where(inArray(media.key, keys));
}
