import { createHash } from 'node:crypto';
import { and, desc, eq, gt, isNull, lt, ne, type SQL } from 'drizzle-orm';
import {
  INVITE_LIMITS,
  type InviteStatus,
  type OpenInvite,
  type Partner,
} from '@pickleball/core/partners/schema';
import type { Database } from '../db/database';
import { ApiError, notFound } from '../http/errors';
import { hasBlocked } from '../moderation/blocks';
import { findPartner, lockPair, startPartnership } from './queries';
import { invites } from './tables';

type Invite = typeof invites.$inferSelect;

const DAY_MS = 86_400_000;
const LIFETIME_MS = INVITE_LIMITS.lifetimeDays * DAY_MS;
/** For this long a late visitor is told that the link expired, rather than that it is unknown. */
const KEPT_AFTER_EXPIRY_MS = 30 * DAY_MS;

function hashOf(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

export async function readInvite(db: Database, token: string): Promise<Invite> {
  const [invite] = await db
    .select()
    .from(invites)
    .where(eq(invites.tokenHash, hashOf(token)));
  if (!invite) throw notFound('invite');
  return invite;
}

export function statusOf({ usedAt, expiresAt }: Invite): InviteStatus {
  if (usedAt) return 'used';
  return expiresAt.getTime() > Date.now() ? 'open' : 'expired';
}

function isOpen(): SQL | undefined {
  return and(isNull(invites.usedAt), gt(invites.expiresAt, new Date()));
}

function toOpenInvite({ tokenHash, expiresAt }: Invite): OpenInvite {
  return { id: tokenHash, createdAt: expiresAt.getTime() - LIFETIME_MS, expiresAt: expiresAt.getTime() };
}

/** The newest first. */
export async function listOpenInvites(db: Database, fromUser: string): Promise<OpenInvite[]> {
  const rows = await db
    .select()
    .from(invites)
    .where(and(eq(invites.fromUser, fromUser), isOpen()))
    .orderBy(desc(invites.expiresAt));
  return rows.map(toOpenInvite);
}

/** Safe to repeat. Its sender is told if someone got there first. */
export async function withdrawInvite(db: Database, fromUser: string, id: string): Promise<void> {
  const isOwn = and(eq(invites.fromUser, fromUser), eq(invites.tokenHash, id));
  await db.delete(invites).where(and(isOwn, isNull(invites.usedAt)));
  if ((await db.$count(invites, isOwn)) > 0) throw alreadyUsed();
}

function alreadyUsed(): ApiError {
  return new ApiError(410, 'invite_used', 'This invite has been used');
}

/** Sending the same token again changes nothing. */
export async function createInvite(db: Database, fromUser: string, token: string): Promise<OpenInvite> {
  const { openPerMember } = INVITE_LIMITS;
  const tokenHash = hashOf(token);
  const otherOpenInvites = and(eq(invites.fromUser, fromUser), isOpen(), ne(invites.tokenHash, tokenHash));
  if ((await db.$count(invites, otherOpenInvites)) >= openPerMember)
    throw new ApiError(409, 'too_many_invites', `A member has at most ${openPerMember} unused invites`);
  await db
    .insert(invites)
    .values({ tokenHash, fromUser, expiresAt: new Date(Date.now() + LIFETIME_MS) })
    .onConflictDoNothing();
  const invite = await readInvite(db, token);
  if (invite.fromUser !== fromUser) throw new ApiError(409, 'conflict', 'That token is taken');
  return toOpenInvite(invite);
}

/** Resolves to the sender. Whoever used the invite gets the same answer again while they are partners. */
export function acceptInvite(db: Database, userId: string, token: string): Promise<Partner> {
  return db.transaction(async (tx) => {
    const { fromUser, tokenHash } = await readInvite(tx, token);
    if (fromUser === userId) throw new ApiError(409, 'invite_own', 'An invite cannot be used by its sender');
    await lockPair(tx, userId, fromUser);
    if (await hasBlocked(tx, userId, fromUser))
      throw new ApiError(409, 'invite_blocked', 'You have blocked the sender of this invite');
    // The blocked member is not told of the block.
    if (await hasBlocked(tx, fromUser, userId)) throw notFound('invite');

    const claimed = await tx
      .update(invites)
      .set({ usedAt: new Date(), usedBy: userId })
      .where(and(eq(invites.tokenHash, tokenHash), isOpen()))
      .returning({ tokenHash: invites.tokenHash });
    if (claimed.length > 0) await startPartnership(tx, userId, fromUser);

    const { usedAt, usedBy } = await readInvite(tx, token);
    const partner = usedBy === userId && (await findPartner(tx, userId, fromUser));
    if (partner) return partner;
    throw usedAt ? alreadyUsed() : new ApiError(410, 'invite_expired', 'This invite has expired');
  });
}

export async function sweepInvites(db: Database): Promise<void> {
  await db.delete(invites).where(lt(invites.expiresAt, new Date(Date.now() - KEPT_AFTER_EXPIRY_MS)));
}
