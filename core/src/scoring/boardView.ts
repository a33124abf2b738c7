import { BREAK_SECONDS, TIMEOUT_SECONDS } from './format';
import { canUndo, currentTimeout, lastDecisionIndex } from './log';
import { stateOf, type Match } from './match';
import type { MatchState, Team } from './types';

const MIDPOINT_SECONDS = 60;
export const WARNING_SECONDS = 15;

export interface BoardClock {
  kind: 'timeout' | 'break' | 'midpoint';
  /** Whose time-out it is. */
  team: Team | null;
  /** A fixed time, so that a reload or a sleeping screen does not stretch the clock. */
  endsAt: number;
}

/** All that a board draws. It is plain data, so a board can show a match that is scored elsewhere. */
export interface BoardView {
  match: Pick<Match, 'setup' | 'players'>;
  state: MatchState;
  clock: BoardClock | null;
  showsEndsSwitch: boolean;
  /** The time of what an undo would take back, or null when there is nothing. */
  decidedAt: number | null;
}

/** `dismissedBannerAt` is the `decidedAt` of a midpoint switch that the players have waved away. */
export function boardView(match: Match, dismissedBannerAt?: number): BoardView {
  const { setup, players, log } = match;
  const state = stateOf(match);
  const decidedAt = canUndo(match) ? (log[lastDecisionIndex(log)]!.at ?? match.createdAt) : null;
  const after = (start: number | null | undefined, seconds: number): number =>
    (start ?? match.createdAt) + seconds * 1000;
  // An undo brings back a pause that the undone tap cut short, and not one that was over by then.
  const wasOver = (endsAt: number): boolean => endsAt <= (match.undone?.at(-1)?.events[0]?.at ?? 0);
  const midpointEndsAt = after(decidedAt, MIDPOINT_SECONDS);
  const showsEndsSwitch =
    state.justSwitchedEnds && !state.ending && decidedAt !== dismissedBannerAt && !wasOver(midpointEndsAt);

  function runningClock(): BoardClock | null {
    const timeout = currentTimeout(log);
    const endsAt = after(timeout?.at, TIMEOUT_SECONDS);
    if (state.ending) return null;
    if (state.betweenGames)
      return { kind: 'break', team: null, endsAt: after(state.breakStartedAt, BREAK_SECONDS) };
    if (timeout && !wasOver(endsAt)) return { kind: 'timeout', team: timeout.team, endsAt };
    return showsEndsSwitch ? { kind: 'midpoint', team: null, endsAt: midpointEndsAt } : null;
  }

  return { match: { setup, players }, state, clock: runningClock(), showsEndsSwitch, decidedAt };
}

export function secondsLeft(endsAt: number, now: number): number {
  return Math.max(0, Math.ceil((endsAt - now) / 1000));
}
