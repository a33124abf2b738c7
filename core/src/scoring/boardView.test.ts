import { expect, test } from 'vitest';
import { boardView, secondsLeft } from './boardView';
import { undo, withEvent } from './log';
import { DOUBLES, rallies } from './testing/fixtures';

/** An event each second. */
const matchOf = (bestOf, points, ...events) => ({
  setup: { ...DOUBLES, bestOf },
  log: [...rallies('A'.repeat(points)), ...events].map((event, index) => ({
    ...event,
    at: (index + 1) * 1000,
  })),
});
const TIMEOUT = { kind: 'timeout', team: 1 };

test.each([
  ['in play', matchOf(1, 5), null],
  ['in a time-out', matchOf(1, 2, TIMEOUT), { kind: 'timeout', team: 1, endsAt: 63_000 }],
  ['after the next rally', matchOf(1, 2, TIMEOUT, ...rallies('A')), null],
  ['at the midpoint', matchOf(1, 6), { kind: 'midpoint', team: null, endsAt: 66_000 }],
  ['in a time-out at the midpoint', matchOf(1, 6, TIMEOUT), { kind: 'timeout', team: 1, endsAt: 67_000 }],
  ['at 6 in game 1 of three', matchOf(3, 6), null],
  ['between games', matchOf(3, 11), { kind: 'break', team: null, endsAt: 131_000 }],
  ['in the next game', matchOf(3, 11, { kind: 'nextGame' }), null],
  ['after a retirement', matchOf(1, 6, { kind: 'earlyEnd', retiringTeam: 0 }), null],
])('the clock %s', (_when, match, clock) => {
  expect(boardView(match).clock).toEqual(clock);
});

test('dismissing the ends switch stops its clock, and only that switch is dismissed', () => {
  expect(boardView(matchOf(1, 6), 6000)).toMatchObject({ showsEndsSwitch: false, clock: null });
  expect(boardView(matchOf(1, 6), 5000)).toMatchObject({ showsEndsSwitch: true, decidedAt: 6000 });
});

test.each([
  ['midpoint', matchOf(1, 6)],
  ['timeout', matchOf(1, 2, TIMEOUT)],
])('undoing a rally brings back a %s that it cut short, and not one that was over', (kind, paused) => {
  const undoneAt = (at) => boardView(undo(withEvent(paused, { kind: 'rally', winnerTeam: 0, at })));
  expect(undoneAt(10_000)).toMatchObject({ clock: { kind }, showsEndsSwitch: kind === 'midpoint' });
  expect(undoneAt(90_000)).toMatchObject({ clock: null, showsEndsSwitch: false });
});

test('a clock rounds up and stops at zero', () => {
  expect([0, 1, 59_001, 60_000, 99_000].map((now) => secondsLeft(60_000, now))).toEqual([60, 60, 1, 0, 0]);
});
