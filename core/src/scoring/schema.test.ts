import fc from 'fast-check';
import { expect, test } from 'vitest';
import { matchKind } from '../replica/matchKind';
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
const reopen = (value) => matchKind.open(JSON.parse(JSON.stringify(matchKind.pack(value))));

test('a match comes back whole, even when the clock ran backwards', () => {
  fc.assert(
    fc.property(anyLog, (events) => {
      const original = match({
        log: events.map((event, index) => ({ ...event, at: 1_800_000_000_000 + ((index * 7919) % 5003) })),
      });
      expect(reopen(original)).toEqual(original);
    }),
    { seed: 11, numRuns: 50 },
  );
});

test('a name of 31 characters, a missing player and an unknown format are refused', () => {
  expect(() => reopen(match({ players: ['x'.repeat(31), '', '', ''].map((name) => ({ name })) }))).toThrow(
    'at most 30 characters',
  );
  expect(() => reopen(match({ players: [] }))).toThrow('doubles has 4');
  expect(() => reopen(match({ format: 2 }))).toThrow('format');
});
