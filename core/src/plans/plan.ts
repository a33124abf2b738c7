import type { RosterEntry } from '../pairing/types';
import type { Attendance, Plan, PlanFields } from './schema';

/** Those who answered "attending", and nobody else. */
export function attendingRoster({ people }: Pick<Plan, 'people'>): RosterEntry[] {
  return people
    .filter(({ status }) => status === 'attending')
    .map(({ id, displayName }) => ({ id, userId: id, name: displayName, active: true }));
}

export function attendanceOf({ people }: Pick<Plan, 'people'>, userId: string | undefined): Attendance {
  return people.find(({ id }) => id === userId)?.status ?? 'invited';
}

/** Whether an edit changes when or where people should turn up. */
export function movesPlan(plan: Plan, { startsAt, endsAt, venueId, placeText }: PlanFields): boolean {
  const isSamePlace = venueId?.toLowerCase() === plan.venue?.id && placeText === plan.placeText;
  return !isSamePlace || startsAt !== plan.startsAt || endsAt !== plan.endsAt;
}

export function inviteeIdsOf({ people, ownerId }: Pick<Plan, 'people' | 'ownerId'>): string[] {
  return people.map(({ id }) => id).filter((id) => id !== ownerId);
}

/** False for a save that repeats the last one. */
export function changesPlan(plan: Plan, fields: PlanFields): boolean {
  const wanted = new Set([plan.ownerId, ...fields.inviteeIds]);
  const hasSamePeople = wanted.size === plan.people.length && plan.people.every(({ id }) => wanted.has(id));
  return (
    !hasSamePeople || movesPlan(plan, fields) || fields.title !== plan.title || fields.note !== plan.note
  );
}

/** The server's answers can arrive out of order, so the copy that came last may be the older. */
export function newerCopy(held: Plan | undefined, arrived: Plan): Plan {
  if (!held) return arrived;
  const isOvertaken =
    held.revision > arrived.revision ||
    held.answerRevision > arrived.answerRevision ||
    (held.cancelled && !arrived.cancelled);
  return isOvertaken ? held : arrived;
}

/** A plan is upcoming until it ends. Each half starts with the plan nearest to now. */
export function splitByTime<Timed extends Pick<Plan, 'startsAt' | 'endsAt'>>(
  plans: readonly Timed[],
  now: number,
): { upcoming: Timed[]; past: Timed[] } {
  return {
    upcoming: plans.filter(({ endsAt }) => endsAt > now).sort((a, b) => a.startsAt - b.startsAt),
    past: plans.filter(({ endsAt }) => endsAt <= now).sort((a, b) => b.startsAt - a.startsAt),
  };
}
