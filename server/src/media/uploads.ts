import { randomBytes } from 'node:crypto';
import { and, desc, eq, inArray, isNull, lt } from 'drizzle-orm';
import type { Database } from '../db/database';
import { media } from './tables';

export const UNATTACHED_PER_MEMBER = 20;
export const UNATTACHED_LIFETIME_MS = 86_400_000;

/** Past the limit the oldest unattached upload goes, so abandoned drafts never lock a member out. */
export async function storeUpload(db: Database, uploaderId: string, jpeg: Buffer): Promise<string> {
  const key = randomBytes(16).toString('base64url');
  await db.insert(media).values({ key, uploaderId, jpeg });
  const isUnattached = and(eq(media.uploaderId, uploaderId), isNull(media.holder));
  const surplus = db
    .select({ key: media.key })
    .from(media)
    .where(isUnattached)
    .orderBy(desc(media.createdAt))
    .offset(UNATTACHED_PER_MEMBER);
  await db.delete(media).where(and(isUnattached, inArray(media.key, surplus)));
  return key;
}

export async function sweepUnattached(db: Database): Promise<void> {
  const cutOff = new Date(Date.now() - UNATTACHED_LIFETIME_MS);
  await db.delete(media).where(and(isNull(media.holder), lt(media.createdAt, cutOff)));
}
