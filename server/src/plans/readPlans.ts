import { and, asc, desc, eq, gt, inArray, lte, sql, type SQL } from 'drizzle-orm';
import { PLAN_LIMITS, type Plan } from '@pickleball/core/plans/schema';
import type { Database } from '../db/database';
import { notFound } from '../http/errors';
import { neitherBlocks } from '../moderation/blocks';
import { blocks } from '../moderation/tables';
import { publicUserColumns } from '../account/profile';
import { users } from '../account/tables';
import { venues } from '../venues/tables';
import { planInvites, plans } from './tables';

type Person = Plan['people'][number];

/** The members whom each of these owners blocks. */
async function blocksBy(db: Database, ownerIds: string[]): Promise<Map<string, Set<string>>> {
  const rows = await db
    .select({ ownerId: blocks.blockerId, ids: sql<string[]>`json_agg(${blocks.blockedId})` })
    .from(blocks)
    .where(inArray(blocks.blockerId, [...new Set(ownerIds)]))
    .groupBy(blocks.blockerId);
  return new Map(rows.map(({ ownerId, ids }) => [ownerId, new Set(ids)]));
}

/** A club's plans repeat the same people, so each is read once, and all who answered alike come as one row. */
async function peopleByPlan(
  db: Database,
  listed: Pick<Plan, 'id' | 'ownerId'>[],
): Promise<Map<string, Person[]>> {
  if (listed.length === 0) return new Map();
  const { planId, userId, status, changedSinceAnswer } = planInvites;
  const rows = await db
    .select({ planId, status, changedSinceAnswer, userIds: sql<string>`string_agg(${userId}::text, ' ')` })
    .from(planInvites)
    .where(sql`${planId} = any(${sql.param(listed.map(({ id }) => id))})`)
    .groupBy(planId, status, changedSinceAnswer);
  const repliesOf = new Map<string, typeof rows>();
  for (const row of rows)
    for (const id of row.userIds.split(' ')) {
      const replies = repliesOf.get(id);
      if (replies) replies.push(row);
      else repliesOf.set(id, [row]);
    }
  const members = await db
    .select(publicUserColumns)
    .from(users)
    .where(sql`${users.id} = any(${sql.param([...repliesOf.keys()])})`)
    .orderBy(users.displayName, users.createdAt);
  const blocked = await blocksBy(
    db,
    listed.flatMap(({ ownerId }) => ownerId ?? []),
  );

  const ownerOf = new Map(listed.map(({ id, ownerId }) => [id, ownerId]));
  const people = new Map(listed.map(({ id }): [string, Person[]] => [id, []]));
  for (const { id, displayName, avatarUrl } of members)
    for (const { planId, status, changedSinceAnswer } of repliesOf.get(id)!) {
      const ownerId = ownerOf.get(planId);
      // A plan says where its owner will be, so an invite lapses while the owner blocks its holder.
      if (ownerId && blocked.get(ownerId)?.has(id)) continue;
      const person = { id, displayName, avatarUrl, status, changedSinceAnswer };
      if (id === ownerId) people.get(planId)!.unshift(person);
      else people.get(planId)!.push(person);
    }
  return people;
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
    rows.map(({ plan }) => plan),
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
