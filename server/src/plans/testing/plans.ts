import { randomUUID } from 'node:crypto';
import type { Plan, PlanFields } from '@pickleball/core/plans/schema';
import { expectOk, type Client, type TestMember } from '../../../testing/client';
import { makePartners } from '../../partners/testing/partners';

const HOUR_MS = 3_600_000;

/** Two hours, starting tomorrow. */
export function planFields(fields: Partial<PlanFields> = {}) {
  const startsAt = fields.startsAt ?? Date.now() + 24 * HOUR_MS;
  return { title: 'Evening drills', startsAt, endsAt: startsAt + 2 * HOUR_MS, ...fields };
}

/** Makes the invitees the owner's partners first. All through the real routes. */
export async function createPlan(
  owner: Client,
  invitees: TestMember[] = [],
  fields: Partial<PlanFields> = {},
): Promise<Plan> {
  for (const invitee of invitees) await makePartners(owner, invitee);
  const inviteeIds = invitees.map(({ id }) => id);
  return expectOk(await owner.put(`/api/plans/${randomUUID()}`, planFields({ inviteeIds, ...fields })));
}
