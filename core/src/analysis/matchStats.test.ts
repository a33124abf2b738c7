import { expect, test } from 'vitest';
import type { MatchEvent, MatchSetup } from '../scoring/types';
import { matchStats } from './matchStats';

const singles: MatchSetup = {
  type: 'singles',
  target: 11,
  bestOf: 1,
  scoring: 'sideout',
  firstServingTeam: 0,
};
const won = (winners) =>
  [...winners].map((letter): MatchEvent => ({ kind: 'rally', winnerTeam: letter === 'A' ? 0 : 1 }));
const correct = (a, b, serverPlayer): MatchEvent => ({
  kind: 'correction',
  a,
  b,
  serverPlayer,
  serverNumber: 1,
});
const kinds = (stats) => stats.keyPoints.map(({ kind, team }) => `${kind} ${team}`);

test('a win from four points down', () => {
  const stats = matchStats(singles, won('AAAA' + 'B'.repeat(12)));
  expect(stats.longestRun).toEqual([4, 11]);
  expect(stats.comebacks).toEqual([{ gameIndex: 0, team: 1, deficit: 4 }]);
  expect(kinds(stats)).toEqual(['leadChange 1', 'matchPointWon 1']);
  expect(stats.serve).toEqual([
    { won: 4, played: 5 },
    { won: 11, played: 11 },
  ]);
  expect(stats.receive).toEqual([
    { won: 0, played: 11 },
    { won: 1, played: 5 },
  ]);
  expect(stats.flow[0]?.points.at(-1)).toEqual({ rally: 16, a: 4, b: 11 });
});

test('two points down, or an unfinished game, is no comeback', () => {
  expect(matchStats(singles, won('AA' + 'B'.repeat(12))).comebacks).toEqual([]);
  expect(matchStats(singles, won('AAAA' + 'B'.repeat(8))).comebacks).toEqual([]);
});

test('a run survives a side-out and ends with its game', () => {
  const stats = matchStats({ ...singles, bestOf: 3 }, won('A'.repeat(10) + 'BAA' + 'A'.repeat(12)));
  expect(stats.longestRun).toEqual([11, 0]);
  expect(kinds(stats)).toEqual(['gamePointSaved 1', 'gamePointWon 0', 'matchPointWon 0']);
});

test('a correction is no point, run, lead change or comeback', () => {
  const stats = matchStats(singles, [...won('AAAAA'), correct(0, 9, 1), ...won('BB')]);
  expect(stats.longestRun).toEqual([0, 2]);
  expect(stats.comebacks).toEqual([]);
  expect(kinds(stats)).toEqual(['matchPointWon 1']);
  expect(stats.flow[0]?.points.at(-1)).toEqual({ rally: 2, a: 0, b: 11 });
});

test('correcting only the server keeps a run', () => {
  expect(matchStats(singles, [...won('AAB'), correct(2, 0, 0), ...won('A')]).longestRun).toEqual([3, 0]);
});

test('duration needs two timed events', () => {
  const timed = won('AAA').map((event, index) => ({ ...event, at: 5000 + index * 1000 }));
  expect(matchStats(singles, timed).durationMs).toBe(2000);
  expect(matchStats(singles, [])).toMatchObject({ durationMs: null, flow: [], longestRun: [0, 0] });
});
