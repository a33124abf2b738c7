import type { MatchEvent, TimeoutEvent } from './types';

/** Where the log is cut by an undo: at the last event that decided something, or -1. */
export function lastDecisionIndex(log: readonly MatchEvent[]): number {
  return log.findLastIndex(({ kind }) => kind === 'rally' || kind === 'correction' || kind === 'earlyEnd');
}

/** Drops the last rally, correction or early end, and everything after it. */
export function undo(log: readonly MatchEvent[]): MatchEvent[] {
  const cut = lastDecisionIndex(log);
  return cut < 0 ? [...log] : log.slice(0, cut);
}

/** The time-out taken since the last rally, if any. */
export function currentTimeout(log: readonly MatchEvent[]): TimeoutEvent | undefined {
  return log.slice(lastDecisionIndex(log) + 1).findLast((event) => event.kind === 'timeout');
}

/** Gives the current time-out back to its team. */
export function cancelTimeout(log: readonly MatchEvent[]): MatchEvent[] {
  const timeout = currentTimeout(log);
  return log.filter((event) => event !== timeout);
}
