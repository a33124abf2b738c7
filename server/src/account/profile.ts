import { eq } from 'drizzle-orm';
import type { ProfileChange, User } from '@pickleball/core/account/schema';
import type { Database } from '../db/database';
import { notFound } from '../http/errors';
import { attachMedia } from '../media/attachments';
import { users, type Member } from './tables';

/** Selects a `PublicUser`. */
export const publicUserColumns = { id: users.id, displayName: users.displayName, avatarUrl: users.avatarUrl };

export function toUser({ id, displayName, avatarUrl, locale, isModerator, createdAt }: Member): User {
  return { id, displayName, avatarUrl, locale, isModerator, createdAt: createdAt.getTime() };
}

export async function changeProfile(db: Database, member: Member, change: ProfileChange): Promise<Member> {
  if (Object.keys(change).length === 0) return member;
  return db.transaction(async (tx) => {
    const [changed] = await tx.update(users).set(change).where(eq(users.id, member.id)).returning();
    if (!changed) throw notFound('account');
    if (change.avatarKey !== undefined)
      await attachMedia(tx, member.id, 'avatar', change.avatarKey === null ? [] : [change.avatarKey]);
    return changed;
  });
}
