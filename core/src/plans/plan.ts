import type { RosterEntry } from '../pairing/types';
import type { Attendance, Plan, PlanFields } from './schema';

const HOUR_MS = 3_600_000;
export const USUAL_LENGTH_MS = 2 * HOUR_MS;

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
