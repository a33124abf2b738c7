import { expect, test } from 'vitest';
import { effectOf, keysOf, learnKey, roleOf, stepOneButton } from './remoteKeys';
import { DOUBLES, rallies } from './testing/fixtures';

test('a learned key replaces the standard ones of its role, and leaves any other role', () => {
  const learned = learnKey(learnKey({}, 'undo', 'PageDown'), 'teamA', 'PageDown');
  expect(keysOf(learned, 'teamA')).toEqual(['PageDown']);
  expect(keysOf(learned, 'teamB')).toEqual(['ArrowRight', 'ArrowDown']);
  expect(['PageDown', 'PageUp', 'Backspace'].map((key) => roleOf(learned, key))).toEqual([
    'teamA',
    undefined,
    'undo',
  ]);
});

test.each([
  ['down up waited', ['teamA']],
  ['down up down up waited', ['teamB']],
  ['down waited up waited', ['undo']],
  ['down up waited down up waited', ['teamA', 'teamA']],
  ['down up down waited up', ['teamB']],
  ['up waited', []],
])('one button: %s', (inputs, expected) => {
  let phase = 'idle';
  const commands = inputs.split(' ').flatMap((input) => {
    const step = stepOneButton(phase, input);
    phase = step?.phase ?? phase;
    return step?.command ?? [];
  });
  expect(commands).toEqual(expected);
});

test.each([
  [10, 0, {}, 'rally'],
  [11, 999, {}, null],
  [11, 1000, {}, 'nextGame'],
  [11, -60_000, {}, 'nextGame'],
  [23, 4999, {}, null],
  [23, 5000, {}, 'rematch'],
  [23, 5000, { sessionId: 'session' }, null],
])('after %i points and %i ms, with %o, a team key gives %s', (points, ms, fields, effect) => {
  const log = rallies('A'.repeat(points)).map((rally) => ({ ...rally, at: 100_000 }));
  const match = { setup: { ...DOUBLES, bestOf: 3 }, log, ...fields };
  expect(effectOf(match, 'teamB', 100_000 + ms)).toBe(effect);
  expect(effectOf(match, 'undo', 100_000 + ms)).toBe('undo');
});
