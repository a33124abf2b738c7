import type { MatchSetup, Points, Target } from './types';

export const TARGETS: readonly Target[] = [11, 15, 21];
export const TIMEOUT_SECONDS = 60;
export const BREAK_SECONDS = 120;
export const MAX_TYPED_POINTS = 99;

export function isTypableScore({ a, b }: Points): boolean {
  return [a, b].every((points) => Number.isInteger(points) && points >= 0 && points <= MAX_TYPED_POINTS);
}

export function winsGame(target: Target, own: number, opposing: number): boolean {
  return own >= target && own - opposing >= 2;
}

/** Whether a game can stop at this score: 11-5 and 13-11 can, 13-5 cannot. */
export function isFinalScore(target: Target, a: number, b: number): boolean {
  const high = Math.max(a, b);
  const low = Math.min(a, b);
  return winsGame(target, high, low) && !winsGame(target, high - 1, low);
}

export function midpoint(target: Target): number {
  return (target + 1) / 2;
}

export function gamesToWin({ bestOf }: MatchSetup): number {
  return (bestOf + 1) / 2;
}

export function timeoutsPerGame(target: Target): number {
  return target === 21 ? 3 : 2;
}

export function hasTwoServers({ type, scoring }: MatchSetup): boolean {
  return type === 'doubles' && scoring === 'sideout';
}
