import { eq } from 'drizzle-orm';
import type { MemberAction } from '@pickleball/core/moderation/schema';
import { DEFAULT_NAME } from '../account/profile';
import { users, type Member } from '../account/tables';
import type { Database } from '../db/database';
import { ApiError, notFound } from '../http/errors';
import { attachMedia } from '../media/attachments';
import { closeReports } from './reports';

const CHANGES = {
  resetName: { displayName: DEFAULT_NAME },
  resetAvatar: { avatarKey: null },
  stopPosting: { postingStopped: true },
  allowPosting: { postingStopped: false },
} satisfies Record<MemberAction, Partial<Member>>;

/** A reset leaves the member's reports open, since the moderator may have more to do. */
export function actOnMember(db: Database, id: string, action: MemberAction): Promise<void> {
  return db.transaction(async (tx) => {
    const [member] = await tx.update(users).set(CHANGES[action]).where(eq(users.id, id)).returning();
    if (!member) throw notFound('member');
    if (action === 'resetAvatar') await attachMedia(tx, id, 'avatar', []);
    if (action !== 'stopPosting') return;
    if (member.isModerator)
      throw new ApiError(409, 'is_moderator', 'A moderator could lift the stop. Run remove-moderator first');
    await closeReports(tx, { kind: 'user', id });
  });
}
