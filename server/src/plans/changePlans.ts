import { and, eq, gt, ne, notInArray } from 'drizzle-orm';
import { attendanceOf, changesPlan, inviteeIdsOf, movesPlan } from '@pickleball/core/plans/plan';
import { PLAN_LIMITS, type AnswerRequest, type Plan, type PlanFields } from '@pickleball/core/plans/schema';
import type { Database } from '../db/database';
import { ApiError, forbidden } from '../http/errors';
import { markSubjectSeen } from '../notifications/inbox';
import { partnerIdsOf } from '../partners/queries';
import { venues } from '../venues/tables';
import { tellOfEdit, tellOfPlan } from './planNews';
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
async function setInvitees(tx: Database, ownerId: string, plan: Plan, inviteeIds: string[]): Promise<void> {
  const current = new Set(plan.people.map(({ id }) => id));
  const added = [...new Set(inviteeIds)].filter((id) => !current.has(id));
  const partners = new Set(await partnerIdsOf(tx, ownerId));
  const stranger = added.find((id) => !partners.has(id));
  if (stranger)
    throw new ApiError(400, 'not_a_partner', `${stranger} is not a partner, so cannot be invited`);

  await tx
    .delete(planInvites)
    .where(and(eq(planInvites.planId, plan.id), notInArray(planInvites.userId, [ownerId, ...inviteeIds])));
  if (added.length > 0)
    await tx.insert(planInvites).values(added.map((userId) => ({ planId: plan.id, userId })));
}

/** An answer stands when its plan moves, but whoever gave it is asked to look again. */
async function flagAnswers(tx: Database, ownerId: string, id: string): Promise<void> {
  const hasAnswered = and(ne(planInvites.status, 'invited'), ne(planInvites.userId, ownerId));
  await tx
    .update(planInvites)
    .set({ changedSinceAnswer: true })
    .where(and(eq(planInvites.planId, id), hasAnswered));
}

/** Creates or edits. The device chooses the id, so a retry makes no second plan and no second invitation. */
export function savePlan(db: Database, userId: string, id: string, fields: PlanFields): Promise<Plan> {
  const { inviteeIds, seenRevision, startsAt, endsAt, ...details } = fields;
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
    if (!created && !changesPlan(plan, fields)) return plan;
    if (endsAt > Date.now()) await requireRoom(tx, userId, id);
    if (!created) {
      if ((seenRevision ?? plan.revision) !== plan.revision)
        throw new ApiError(409, 'plan_changed', `This plan was edited after revision ${seenRevision}`);
      const revision = plan.revision + 1;
      const isMoved = movesPlan(plan, fields);
      await tx
        .update(plans)
        .set({ ...columns, revision, movedRevision: isMoved ? revision : plan.movedRevision })
        .where(eq(plans.id, id));
      if (isMoved) await flagAnswers(tx, userId, id);
    }
    await setInvitees(tx, userId, plan, inviteeIds);
    const saved = await readPlan(tx, userId, id);
    await tellOfEdit(tx, plan, saved);
    return saved;
  });
}

/** The plan stays, so that its invitees learn what became of it. */
export function cancelPlan(db: Database, userId: string, id: string): Promise<Plan> {
  return db.transaction(async (tx) => {
    const plan = await lockPlan(tx, userId, id);
    requireOwner(plan, userId);
    if (plan.cancelled) return plan;
    await tx.update(plans).set({ cancelled: true }).where(eq(plans.id, id));
    await tellOfPlan(tx, inviteeIdsOf(plan), 'plan_cancelled', plan);
    return { ...plan, cancelled: true };
  });
}

/** An answer that a later one has overtaken changes nothing, and gets the plan as it stands. */
export function answerPlan(db: Database, userId: string, id: string, answer: AnswerRequest): Promise<Plan> {
  return db.transaction(async (tx) => {
    const plan = await lockPlan(tx, userId, id);
    const { status, seenRevision = plan.revision, answerRevision = plan.answerRevision + 1 } = answer;
    requireOpen(plan);
    if (seenRevision < plan.movedRevision)
      throw new ApiError(409, 'plan_moved', `The time or place changed after revision ${seenRevision}`);
    if (answerRevision <= plan.answerRevision && status !== attendanceOf(plan, userId)) return plan;
    await tx
      .update(planInvites)
      .set({
        status,
        changedSinceAnswer: false,
        answerRevision: Math.max(answerRevision, plan.answerRevision),
      })
      .where(and(eq(planInvites.planId, id), eq(planInvites.userId, userId)));
    await markSubjectSeen(tx, userId, id);
    return readPlan(tx, userId, id);
  });
}
