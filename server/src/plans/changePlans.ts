import { and, eq, gt, ne, notInArray } from 'drizzle-orm';
import { movesPlan } from '@pickleball/core/plans/plan';
import { PLAN_LIMITS, type Answer, type Plan, type PlanFields } from '@pickleball/core/plans/schema';
import type { Database } from '../db/database';
import { ApiError, forbidden } from '../http/errors';
import { keepInvitations } from '../notifications/inbox';
import { partnerIdsOf } from '../partners/queries';
import { venues } from '../venues/tables';
import { readPlan } from './readPlans';
import { planInvites, plans } from './tables';

/** Makes changes to one plan take turns. */
async function lockPlan(tx: Database, userId: string, id: string): Promise<Plan> {
  await tx.select({ id: plans.id }).from(plans).where(eq(plans.id, id)).for('no key update');
  return readPlan(tx, userId, id);
}

function requireOwner(plan: Plan, userId: string): void {
  if (plan.ownerId !== userId) throw forbidden('Only its owner can change a plan');
}

function requireOpen(plan: Plan): void {
  if (plan.cancelled) throw new ApiError(409, 'plan_cancelled', 'This plan was cancelled');
}

async function requireRoom(tx: Database, ownerId: string, id: string): Promise<void> {
  const limit = PLAN_LIMITS.upcomingPerOwner;
  const isUpcoming = and(eq(plans.cancelled, false), gt(plans.endsAt, new Date()));
  if ((await tx.$count(plans, and(eq(plans.ownerId, ownerId), ne(plans.id, id), isUpcoming))) >= limit)
    throw new ApiError(409, 'too_many_plans', `A member has at most ${limit} upcoming plans`);
}

/** Those who stay keep their answer, even if they are no longer the owner's partners. */
async function setInvitees(tx: Database, plan: Plan, inviteeIds: string[]): Promise<void> {
  const current = new Set(plan.people.map(({ id }) => id));
  const added = [...new Set(inviteeIds)].filter((id) => !current.has(id));
  const partners = new Set(await partnerIdsOf(tx, plan.ownerId));
  const stranger = added.find((id) => !partners.has(id));
  if (stranger)
    throw new ApiError(400, 'not_a_partner', `${stranger} is not a partner, so cannot be invited`);

  await tx
    .delete(planInvites)
    .where(
      and(eq(planInvites.planId, plan.id), notInArray(planInvites.userId, [plan.ownerId, ...inviteeIds])),
    );
  if (added.length === 0) return;
  const invites = await tx
    .insert(planInvites)
    .values(added.map((userId) => ({ planId: plan.id, userId })))
    .returning({ inviteId: planInvites.id });
  await keepInvitations(tx, invites);
}

/** An answer stands when its plan moves, but whoever gave it is asked to look again. */
async function flagAnswers(tx: Database, { id, ownerId }: Plan): Promise<void> {
  const hasAnswered = and(ne(planInvites.status, 'invited'), ne(planInvites.userId, ownerId));
  await tx
    .update(planInvites)
    .set({ changedSinceAnswer: true })
    .where(and(eq(planInvites.planId, id), hasAnswered));
}

/** Creates or edits. The device chooses the id, so a retry makes no second plan and no second invitation. */
export function savePlan(db: Database, userId: string, id: string, fields: PlanFields): Promise<Plan> {
  const { inviteeIds, startsAt, endsAt, ...details } = fields;
  const columns = { ...details, startsAt: new Date(startsAt), endsAt: new Date(endsAt) };
  return db.transaction(async (tx) => {
    if (details.venueId !== null && (await tx.$count(venues, eq(venues.id, details.venueId))) === 0)
      throw new ApiError(400, 'no_such_venue', 'No venue has this id');
    const [created] = await tx
      .insert(plans)
      .values({ ...columns, id, ownerId: userId })
      .onConflictDoNothing()
      .returning({ id: plans.id });
    if (created) await tx.insert(planInvites).values({ planId: id, userId });

    const plan = await lockPlan(tx, userId, id);
    requireOwner(plan, userId);
    requireOpen(plan);
    if (endsAt > Date.now()) await requireRoom(tx, userId, id);
    if (!created)
      await tx
        .update(plans)
        .set({ ...columns, revision: plan.revision + 1 })
        .where(eq(plans.id, id));
    if (movesPlan(plan, fields)) await flagAnswers(tx, plan);
    await setInvitees(tx, plan, inviteeIds);
    return readPlan(tx, userId, id);
  });
}

/** The plan stays, so that its invitees learn what became of it. */
export async function cancelPlan(db: Database, userId: string, id: string): Promise<Plan> {
  const plan = await readPlan(db, userId, id);
  requireOwner(plan, userId);
  await db.update(plans).set({ cancelled: true }).where(eq(plans.id, id));
  return { ...plan, cancelled: true };
}

export function answerPlan(db: Database, userId: string, id: string, status: Answer): Promise<Plan> {
  return db.transaction(async (tx) => {
    requireOpen(await lockPlan(tx, userId, id));
    await tx
      .update(planInvites)
      .set({ status, changedSinceAnswer: false })
      .where(and(eq(planInvites.planId, id), eq(planInvites.userId, userId)));
    return readPlan(tx, userId, id);
  });
}
