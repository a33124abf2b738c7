import type { NewsKind } from '@pickleball/core/notifications/news';
import { inviteeIdsOf } from '@pickleball/core/plans/plan';
import type { Plan } from '@pickleball/core/plans/schema';
import type { Database } from '../db/database';
import { postNews, yetToHear } from '../notifications/inbox';

export function tellOfPlan(
  tx: Database,
  userIds: string[],
  kind: Extract<NewsKind, `plan_${string}`>,
  { id, ownerId, title, startsAt, endsAt }: Plan,
): Promise<void> {
  const facts = { planId: id, title, startsAt };
  return postNews(tx, userIds, { kind, facts, subjectId: id, fromId: ownerId, expiresAt: new Date(endsAt) });
}

export async function tellOfEdit(tx: Database, before: Plan, after: Plan): Promise<void> {
  const [earlier, invitees] = [inviteeIdsOf(before), inviteeIdsOf(after)];
  // To someone who never heard of the old time, the news is still the invitation.
  const unaware = await yetToHear(tx, 'plan_invited', after.id);
  const isAware = (id: string): boolean => earlier.includes(id) && !unaware.has(id);
  const newcomers = invitees.filter((id) => !isAware(id));
  const removed = earlier.filter((id) => !invitees.includes(id));
  await tellOfPlan(tx, newcomers, 'plan_invited', after);
  await tellOfPlan(tx, removed, 'plan_removed', before);
  if (after.movedRevision === before.movedRevision) return;
  // A plan brought forward stays news until its old time has passed too.
  const endsAt = Math.max(before.endsAt, after.endsAt);
  await tellOfPlan(tx, invitees.filter(isAware), 'plan_moved', { ...after, endsAt });
}
