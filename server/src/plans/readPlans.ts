import { and, asc, desc, eq, gt, inArray, lte, ne, type SQL } from 'drizzle-orm';
import { PLAN_LIMITS, type Plan } from '@pickleball/core/plans/schema';
import type { Database } from '../db/database';
import { notFound } from '../http/errors';
import { neitherBlocks, notBlocked } from '../moderation/blocks';
import { publicUserColumns } from '../account/profile';
import { users } from '../account/tables';
import { venues } from '../venues/tables';
import { planInvites, plans } from './tables';

async function selectPlans(
  db: Database,
  viewerId: string,
  { which, order = asc(plans.startsAt), limit }: { which: SQL; order?: SQL; limit: number },
): Promise<Plan[]> {
  const rows = await db
    .select({
      plan: plans,
      changedSinceAnswer: planInvites.changedSinceAnswer,
      answerRevision: planInvites.answerRevision,
      venue: { id: venues.id, name: venues.name, address: venues.address },
    })
    .from(plans)
    .innerJoin(planInvites, eq(planInvites.planId, plans.id))
    .leftJoin(venues, eq(venues.id, plans.venueId))
    .where(and(eq(planInvites.userId, viewerId), neitherBlocks(plans.ownerId, planInvites.userId), which))
    .orderBy(order, plans.id)
    .limit(limit);
  const people = new Map(rows.map(({ plan }): [string, Plan['people']] => [plan.id, []]));
  const invites = await db
    .select({
      planId: planInvites.planId,
      ...publicUserColumns,
      status: planInvites.status,
      changedSinceAnswer: planInvites.changedSinceAnswer,
    })
    .from(planInvites)
    .innerJoin(users, eq(users.id, planInvites.userId))
    .innerJoin(plans, eq(plans.id, planInvites.planId))
    // A plan says where its owner will be, so an invite lapses while the owner blocks its holder.
    .where(
      and(inArray(planInvites.planId, [...people.keys()]), notBlocked(plans.ownerId, planInvites.userId)),
    )
    .orderBy(ne(users.id, plans.ownerId), users.displayName, users.createdAt);
  for (const { planId, ...person } of invites) people.get(planId)!.push(person);
  return rows.map(({ plan: { venueId: _venueId, ...plan }, ...joined }) => ({
    ...plan,
    ...joined,
    startsAt: plan.startsAt.getTime(),
    endsAt: plan.endsAt.getTime(),
    people: people.get(plan.id)!,
  }));
}

/** The next plans, then the latest that have ended. */
export async function listPlans(db: Database, viewerId: string): Promise<Plan[]> {
  const now = new Date();
  const halves = await Promise.all([
    selectPlans(db, viewerId, { which: gt(plans.endsAt, now), limit: PLAN_LIMITS.upcomingListed }),
    selectPlans(db, viewerId, {
      which: lte(plans.endsAt, now),
      order: desc(plans.startsAt),
      limit: PLAN_LIMITS.pastListed,
    }),
  ]);
  return halves.flat();
}

/** To anyone who may not see it, a plan does not exist. */
export async function readPlan(db: Database, viewerId: string, id: string): Promise<Plan> {
  const [plan] = await selectPlans(db, viewerId, { which: eq(plans.id, id), limit: 1 });
  if (!plan) throw notFound('plan');
  return plan;
}
