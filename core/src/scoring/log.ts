import { LIMITS } from '../common/limits';
import { stateOf, type Match } from './match';
import { scoreMatch } from './scoreMatch';
import type { MatchEvent, TimeoutEvent } from './types';

/* Every change to a match's log. Each returns the same match when it changes nothing. */

export const MOST_REDOS = 200;
const SETTLED_AFTER_MS = 5 * 60_000;

export type Refusal = 'notInPlay' | 'eventLimit';

/** A rally after a game's last point is a stray tap, so it waits for the next game to be started. */
export function refusalOf(match: Match, { kind }: Pick<MatchEvent, 'kind'>): Refusal | null {
  const { betweenGames, ending } = stateOf(match);
  const isOutOfPlace = betweenGames ? kind === 'rally' || kind === 'timeout' : kind === 'nextGame';
  if (ending || isOutOfPlace) return 'notInPlay';
  return match.log.length < LIMITS.eventsPerMatch ? null : 'eventLimit';
}

export function withEvent(match: Match, event: MatchEvent): Match {
  return refusalOf(match, event) ? match : withLog(match, [...match.log, event]);
}

/** Any change but an undo or a redo ends the chance to redo. */
function withLog({ undone: _undone, ...match }: Match, log: MatchEvent[]): Match {
  return { ...match, log };
}

/** Where the log is cut by an undo: at the last event that decided something, or -1. */
export function lastDecisionIndex(log: readonly MatchEvent[]): number {
  return log.findLastIndex(({ kind }) => kind !== 'lineup' && kind !== 'timeout' && kind !== 'nextGame');
}

export function canUndo({ log }: Match): boolean {
  return lastDecisionIndex(log) >= 0;
}

/** By then an undo is more likely a slip than a second thought about the last rally. */
export function isLongOver({ log, createdAt }: Match, now: number): boolean {
  return now - (log.at(-1)?.at ?? createdAt) > SETTLED_AFTER_MS;
}

export function canRedo({ undone }: Match): boolean {
  return undone !== undefined;
}

/** Drops the last decision and what followed from it. A time-out since was really taken, and stays with its game. */
export function undo(match: Match): Match {
  const index = lastDecisionIndex(match.log);
  if (index < 0) return match;
  const [earlier, since] = [match.log.slice(0, index), match.log.slice(index)];
  const isSameGame = scoreMatch(match.setup, earlier).games.length === stateOf(match).games.length;
  const kept = since.filter(({ kind }) => isSameGame && kind === 'timeout');
  const events = since.filter((event) => !kept.includes(event));
  const undone = [...(match.undone ?? []), { index, events }].slice(-MOST_REDOS);
  return { ...match, log: [...earlier, ...kept], undone };
}

export function redo(match: Match): Match {
  const { log, undone = [] } = match;
  const last = undone.at(-1);
  if (!last) return match;
  const redone = withLog(match, [...log.slice(0, last.index), ...last.events, ...log.slice(last.index)]);
  return undone.length > 1 ? { ...redone, undone: undone.slice(0, -1) } : redone;
}

/** Whether the last undo left the game of a time-out, and so took that along. */
export function undidTimeout({ undone }: Match): boolean {
  return undone?.at(-1)?.events.some(({ kind }) => kind === 'timeout') ?? false;
}

/** The time-out taken since the last rally, if any. Correcting the score meanwhile does not end it. */
export function currentTimeout(log: readonly MatchEvent[]): TimeoutEvent | undefined {
  const last = log.findLast(({ kind }) => kind !== 'correction' && kind !== 'lineup');
  return last?.kind === 'timeout' ? last : undefined;
}

/** Gives the current time-out back to its team. */
export function cancelTimeout(match: Match): Match {
  const timeout = currentTimeout(match.log);
  if (!timeout) return match;
  const log = match.log.filter((event) => event !== timeout);
  return withLog(match, log);
}
