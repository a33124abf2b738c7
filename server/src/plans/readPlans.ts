import { and, asc, desc, eq, gt, inArray, lte, sql, type SQL } from 'drizzle-orm';
import { PLAN_LIMITS, type Plan } from '@pickleball/core/plans/schema';
import type { Database } from '../db/database';
import { notFound } from '../http/errors';
import { neitherBlocks, notBlocked } from '../moderation/blocks';
import { publicUserColumns } from '../account/profile';
import { users } from '../account/tables';
import { venues } from '../venues/tables';
import { planInvites, plans } from './tables';

type Person = Plan['people'][number];
type Reply = [userId: string, status: Person['status'], changedSinceAnswer: boolean];

/** A club's plans repeat the same people, so each is read once, and a plan's answers come as one row. */
async function peopleByPlan(db: Database, planIds: string[]): Promise<Map<string, Person[]>> {
  const { userId, status, changedSinceAnswer } = planInvites;
  const rows = await db
    .select({
      id: plans.id,
      ownerId: plans.ownerId,
      replies: sql<Reply[]>`json_agg(json_build_array(${userId}, ${status}, ${changedSinceAnswer}))`,
    })
    .from(planInvites)
    .innerJoin(plans, eq(plans.id, planInvites.planId))
    // A plan says where its owner will be, so an invite lapses while the owner blocks its holder.
    .where(and(inArray(plans.id, planIds), notBlocked(plans.ownerId, userId)))
    .groupBy(plans.id);
  const memberIds = new Set(rows.flatMap(({ replies }) => replies.map(([id]) => id)));
  const members = await db
    .select(publicUserColumns)
    .from(users)
    .where(sql`${users.id} = any(${sql.param([...memberIds])})`)
    .orderBy(users.displayName, users.createdAt);

  function peopleOf({ ownerId, replies }: (typeof rows)[number]): Person[] {
    const replyOf = new Map(replies.map((reply) => [reply[0], reply]));
    return members
      .filter(({ id }) => replyOf.has(id))
      .sort((a, b) => Number(b.id === ownerId) - Number(a.id === ownerId))
      .map(({ id, displayName, avatarUrl }) => {
        const [, status, changedSinceAnswer] = replyOf.get(id)!;
        return { id, displayName, avatarUrl, status, changedSinceAnswer };
      });
  }
  return new Map(rows.map((row) => [row.id, peopleOf(row)]));
}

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
  const people = await peopleByPlan(
    db,
    rows.map(({ plan }) => plan.id),
  );
  return rows.map(({ plan: { venueId: _venueId, ...plan }, ...joined }) => ({
    ...plan,
    ...joined,
    startsAt: plan.startsAt.getTime(),
    endsAt: plan.endsAt.getTime(),
    people: people.get(plan.id) ?? [],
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
