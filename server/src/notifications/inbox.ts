import { and, eq, gt, inArray } from 'drizzle-orm';
import type { Invitation } from '@pickleball/core/notifications/notifier';
import type { Database } from '../db/database';
import { isVisibleTo } from '../plans/readPlans';
import { planInvites, plans } from '../plans/tables';
import { users } from '../account/tables';
import { notifications } from './tables';

const MOST_AT_ONCE = 10;

export async function keepInvitations(tx: Database, invites: { inviteId: string }[]): Promise<void> {
  await tx.insert(notifications).values(invites);
}

/** Leaves out what is no longer news: plans that were answered, were cancelled or have ended. */
export async function waitingInvitations(db: Database, userId: string): Promise<Invitation[]> {
  const isNews = and(
    eq(planInvites.status, 'invited'),
    eq(plans.cancelled, false),
    gt(plans.endsAt, new Date()),
  );
  const rows = await db
    .select({
      id: planInvites.id,
      planId: plans.id,
      title: plans.title,
      startsAt: plans.startsAt,
      fromName: users.displayName,
    })
    .from(notifications)
    .innerJoin(planInvites, eq(planInvites.id, notifications.inviteId))
    .innerJoin(plans, eq(plans.id, planInvites.planId))
    .innerJoin(users, eq(users.id, plans.ownerId))
    .where(and(isVisibleTo(userId), isNews))
    .orderBy(plans.startsAt, plans.id)
    .limit(MOST_AT_ONCE);
  return rows.map((row) => ({ ...row, startsAt: row.startsAt.getTime() }));
}

export async function dismissInvitation(db: Database, userId: string, id: string): Promise<void> {
  const own = db
    .select({ id: planInvites.id })
    .from(planInvites)
    .where(and(eq(planInvites.id, id), eq(planInvites.userId, userId)));
  await db.delete(notifications).where(inArray(notifications.inviteId, own));
}
