import { lastDecisionIndex } from './log';
import { stateOf, type Match } from './match';

/** Keys belong to teams, not to panels, so they stay the same when the teams change ends. */
export const KEY_ROLES = ['teamA', 'teamB', 'undo', 'oneButton'] as const;
export type KeyRole = (typeof KEY_ROLES)[number];
export type KeyCommand = Exclude<KeyRole, 'oneButton'>;
export type LearnedKeys = Partial<Record<KeyRole, string>>;

/** Presentation clickers send Page Up and Page Down, and camera shutters send Enter. */
const STANDARD_KEYS: Record<KeyRole, string[]> = {
  teamA: ['PageUp', 'ArrowLeft', 'ArrowUp'],
  teamB: ['PageDown', 'ArrowRight', 'ArrowDown'],
  undo: ['Backspace'],
  oneButton: ['Enter'],
};

export function keysOf(learned: LearnedKeys, role: KeyRole): string[] {
  const own = learned[role];
  return own ? [own] : STANDARD_KEYS[role].filter((key) => !Object.values(learned).includes(key));
}

export function roleOf(learned: LearnedKeys, key: string): KeyRole | undefined {
  return KEY_ROLES.find((role) => keysOf(learned, role).includes(key));
}

/** A key has one role, so it leaves the one that it had. */
export function learnKey(learned: LearnedKeys, role: KeyRole, key: string): LearnedKeys {
  return { ...Object.fromEntries(Object.entries(learned).filter(([, had]) => had !== key)), [role]: key };
}

const SECOND_PRESS_MS = 450;
const HOLD_MS = 700;

export type ButtonPhase = 'idle' | 'held' | 'released';
export type ButtonInput = 'down' | 'up' | 'waited';
export interface ButtonStep {
  phase: ButtonPhase;
  command?: KeyCommand;
  /** Unless another step comes first, `waited` follows after this long. */
  waitMs?: number;
}

const ONE_BUTTON: Record<ButtonPhase, Partial<Record<ButtonInput, ButtonStep>>> = {
  idle: { down: { phase: 'held', waitMs: HOLD_MS } },
  held: { up: { phase: 'released', waitMs: SECOND_PRESS_MS }, waited: { phase: 'idle', command: 'undo' } },
  released: { down: { phase: 'idle', command: 'teamB' }, waited: { phase: 'idle', command: 'teamA' } },
};

/** One press is team A, two are team B, and a hold is Undo. Undefined where the input changes nothing. */
export function stepOneButton(phase: ButtonPhase, input: ButtonInput): ButtonStep | undefined {
  return ONE_BUTTON[phase][input];
}

const STRAY_AFTER_GAME_MS = 1000;
const STRAY_AFTER_MATCH_MS = 5000;

export type KeyEffect = 'rally' | 'undo' | 'nextGame' | 'rematch';

/** On a result either team's key moves on, but not straight after the last point. A session picks its own next match. */
export function effectOf(match: Match, command: KeyCommand, pressedAt: number): KeyEffect | null {
  const { betweenGames, ending } = stateOf(match);
  if (command === 'undo') return 'undo';
  if (!betweenGames && !ending) return 'rally';
  // The last point may bear another device's time, or the clock may have been set back since.
  const sinceLastPoint = Math.abs(pressedAt - (match.log[lastDecisionIndex(match.log)]?.at ?? 0));
  if (ending) return sinceLastPoint < STRAY_AFTER_MATCH_MS || match.sessionId ? null : 'rematch';
  return sinceLastPoint < STRAY_AFTER_GAME_MS ? null : 'nextGame';
}
