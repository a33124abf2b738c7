import { and, eq, inArray, isNull, lt, lte, ne, not, notExists, or } from 'drizzle-orm';
import type { Database } from '../db/database';
import { neitherBlocks } from '../moderation/blocks';
import { cancelPlan } from './changePlans';
import { planInvites, plans } from './tables';

const KEPT_AFTER_END_MS = 7 * 86_400_000;

/** For an organiser about to be deleted. Only what others might turn up for stays: cancelled, and without its note. */
export async function leavePlans(tx: Database, ownerId: string): Promise<void> {
  const now = new Date();
  const isOwn = eq(plans.ownerId, ownerId);
  // The blocks go with the account, which would bring these invites back.
  const lapsed = tx
    .select({ id: planInvites.id })
    .from(planInvites)
    .innerJoin(plans, eq(plans.id, planInvites.planId))
    .where(and(isOwn, not(neitherBlocks(plans.ownerId, planInvites.userId))));
  await tx.delete(planInvites).where(inArray(planInvites.id, lapsed));

  const invitees = tx
    .select({ id: planInvites.id })
    .from(planInvites)
    .where(and(eq(planInvites.planId, plans.id), ne(planInvites.userId, ownerId)));
  await tx.delete(plans).where(and(isOwn, or(lte(plans.endsAt, now), notExists(invitees))));
  const left = await tx.update(plans).set({ note: '' }).where(isOwn).returning({ id: plans.id });
  for (const { id } of left) await cancelPlan(tx, ownerId, id);
}

export async function sweepLeftPlans(db: Database): Promise<void> {
  const longAgo = new Date(Date.now() - KEPT_AFTER_END_MS);
  await db.delete(plans).where(and(isNull(plans.ownerId), lt(plans.endsAt, longAgo)));
}
