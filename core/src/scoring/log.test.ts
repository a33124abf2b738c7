import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LIMITS } from '../common/limits';
import {
  cancelTimeout,
  canRedo,
  canUndo,
  currentTimeout,
  isLongOver,
  redo,
  refusalOf,
  undidTimeout,
  undo,
  withEvent,
} from './log';
import { stateOf } from './match';
import { anyAmendedMatch, BEST_OF_THREE, correction, DOUBLES, rallies } from './testing/fixtures';

const [POINT] = rallies('A');
const GAME = rallies('A'.repeat(11));
const timeout = () => ({ kind: 'timeout', team: 1 });
const matchOf = (log, setup = DOUBLES) => ({ setup, log });

test('no rally counts between games or after the match', () => {
  for (const match of [matchOf(GAME), matchOf(GAME, BEST_OF_THREE)]) {
    expect(refusalOf(match, POINT)).toBe('notInPlay');
    expect(withEvent(match, POINT)).toBe(match);
  }
  const started = withEvent(matchOf(GAME, BEST_OF_THREE), { kind: 'nextGame' });
  expect(withEvent(started, { kind: 'nextGame' })).toBe(started);
  expect(stateOf(withEvent(started, POINT)).call).toBe('0-0-1');
});

test('a full log takes no more events', () => {
  const full = matchOf(rallies('BA'.repeat(LIMITS.eventsPerMatch / 2)), { ...DOUBLES, type: 'singles' });
  expect(refusalOf(full, POINT)).toBe('eventLimit');
  expect(refusalOf(undo(full), POINT)).toBeNull();
});

test('undoing the midpoint rally restores the ends', () => {
  const match = matchOf(rallies('AAAAAA'));
  expect(stateOf(match)).toMatchObject({ justSwitchedEnds: true, firstEndTeam: 1 });
  expect(stateOf(undo(match))).toMatchObject({
    call: '5-0-2',
    serveSide: 'L',
    firstEndTeam: 0,
    justSwitchedEnds: false,
  });
});

test('undo keeps a time-out, which only its own cancel gives back', () => {
  const undone = undo(matchOf([...rallies('AA'), timeout()]));
  expect(stateOf(undone)).toMatchObject({ call: '1-0-2', timeoutsLeft: [2, 1] });
  expect(undidTimeout(undone)).toBe(false);
  expect(stateOf(cancelTimeout(undone)).timeoutsLeft).toEqual([2, 2]);
});

test('undoing into game 1 does not charge it a time-out of game 2', () => {
  const undone = undo(matchOf([...GAME, { kind: 'nextGame' }, timeout()], BEST_OF_THREE));
  expect(stateOf(undone)).toMatchObject({ call: '10-0-2', timeoutsLeft: [2, 2] });
  expect(undidTimeout(undone)).toBe(true);
});

test('a time-out runs on through a correction, until a rally', () => {
  const log = [timeout(), correction(3, 1, 0, 1)];
  expect([currentTimeout(log), currentTimeout([...log, POINT])]).toEqual([timeout(), undefined]);
});

test('an undo is a second thought only for five minutes after the last point', () => {
  const match = matchOf(GAME.map((rally) => ({ ...rally, at: 0 })));
  expect([4, 6].map((minutes) => isLongOver(match, minutes * 60_000))).toEqual([false, true]);
});

test('a new event ends the chance to redo', () => {
  const undone = undo(matchOf(rallies('AA')));
  expect([canRedo(undone), canRedo(withEvent(undone, POINT))]).toEqual([true, false]);
});

test('undo is the inverse of any decision, and redo of any undos', () => {
  fc.assert(
    fc.property(anyAmendedMatch, fc.nat(20), ({ setup, log }, depth) => {
      let match = matchOf([], setup);
      for (const event of log) {
        const next = withEvent(match, event);
        if (next !== match && !['lineup', 'timeout', 'nextGame'].includes(event.kind))
          expect(undo(next).log).toEqual(match.log);
        match = next;
      }
      let moved = match;
      for (let step = 0; step < depth && canUndo(moved); step++) moved = undo(moved);
      while (canRedo(moved)) moved = redo(moved);
      expect([stateOf(moved), moved.log.length]).toEqual([stateOf(match), match.log.length]);
    }),
    { seed: 2027, numRuns: 60 },
  );
});
