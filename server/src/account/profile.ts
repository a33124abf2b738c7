import { eq } from 'drizzle-orm';
import type { ProfileChange, User } from '@pickleball/core/account/schema';
import { onlyRow, type Database } from '../db/database';
import { ApiError, notFound } from '../http/errors';
import { refuseIfStopped } from '../http/guards';
import { attachMedia } from '../media/attachments';
import { users, type Member } from './tables';

export const DEFAULT_NAME = 'Player';

/** Selects a `PublicUser`. */
export const publicUserColumns = { id: users.id, displayName: users.displayName, avatarUrl: users.avatarUrl };

export function toUser({ id, displayName, avatarUrl, locale, isModerator, createdAt }: Member): User {
  return { id, displayName, avatarUrl, locale, isModerator, createdAt: createdAt.getTime() };
}

function overwritesUnseen(current: Member, { seen, displayName, avatarKey }: ProfileChange): boolean {
  if (!seen) return false;
  const renames = displayName !== undefined && displayName !== current.displayName;
  const replacesPhoto = avatarKey !== undefined && avatarKey !== current.avatarKey;
  return (
    (renames && seen.displayName !== current.displayName) ||
    (replacesPhoto && seen.avatarUrl !== current.avatarUrl)
  );
}

function postsAnything(
  current: Member,
  { displayName = current.displayName, avatarKey }: ProfileChange,
): boolean {
  return displayName !== current.displayName || (avatarKey ?? current.avatarKey) !== current.avatarKey;
}

export async function changeProfile(db: Database, member: Member, request: ProfileChange): Promise<Member> {
  const { seen: _seen, ...change } = request;
  if (Object.keys(change).length === 0) return member;
  return db.transaction(async (tx) => {
    const isMember = eq(users.id, member.id);
    const [current] = await tx.select().from(users).where(isMember).for('no key update');
    if (!current) throw notFound('account');
    if (postsAnything(current, request)) refuseIfStopped(current);
    if (overwritesUnseen(current, request))
      throw new ApiError(409, 'profile_changed', 'The profile was changed elsewhere');
    const changed = onlyRow(await tx.update(users).set(change).where(isMember).returning());
    if (change.avatarKey !== undefined)
      await attachMedia(tx, member.id, 'avatar', change.avatarKey === null ? [] : [change.avatarKey]);
    return changed;
  });
}
