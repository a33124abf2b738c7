import fc from 'fast-check';
import { expect, test } from 'vitest';
import { undo } from './log';
import { stateOf } from './match';
import { packMatch, storedMatchSchema, unpackMatch, upgradeMatchFrom1 } from './schema';
import { anyLog, DOUBLES } from './testing/fixtures';

const match = (fields) => ({
  id: '0b9c1c6e-5f0a-4c57-9d43-0f4d1f4e9a11',
  createdAt: 1_800_000_000_000,
  updatedAt: 1_800_000_000_000,
  setup: DOUBLES,
  mode: 'score',
  players: ['🏓'.repeat(30), 'น้ำ', '', ''].map((name) => ({ name })),
  log: [],
  ...fields,
});
const open = (stored) => unpackMatch(storedMatchSchema.parse(stored));
const reopen = (value) => open(JSON.parse(JSON.stringify(packMatch(value))));

test('a match comes back whole with what can be redone, even when the clock ran backwards', () => {
  fc.assert(
    fc.property(anyLog, (events) => {
      const original = match({
        log: events.map((event, index) => ({ ...event, at: 1_800_000_000_000 + ((index * 7919) % 5003) })),
      });
      expect(reopen(original)).toEqual(original);
      expect(reopen(undo(undo(original)))).toEqual(undo(undo(original)));
    }),
    { seed: 11, numRuns: 50 },
  );
});

test('a name of 31 characters, a missing player and an unknown format or field are refused', () => {
  expect(() => reopen(match({ players: ['x'.repeat(31), '', '', ''].map((name) => ({ name })) }))).toThrow(
    'at most 30 characters',
  );
  expect(() => reopen(match({ players: [] }))).toThrow('doubles has 4');
  expect(() => reopen(match({ format: 3 }))).toThrow('format');
  expect(() => reopen(match({ setup: { ...DOUBLES, cap: 15 } }))).toThrow('cap');
});

test('a format 1 match keeps its teams at the ends where its corrections put them', () => {
  const to = (a) => ({ kind: 'correction', a, b: 5, serverPlayer: 0, serverNumber: 1 });
  const log = [to(7), [0, 0], to(5), [0, 0]];
  const endAfter = (count) =>
    stateOf(open(upgradeMatchFrom1(match({ format: 1, rules: 1, log: log.slice(0, count) })))).firstEndTeam;
  expect([1, 2, 3, 4].map(endAfter)).toEqual([1, 1, 0, 1]);
});
