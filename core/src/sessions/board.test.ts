import { expect, test } from 'vitest';
import {
  addPlayers,
  linkMatch,
  formPair,
  pairingInputOf,
  setActive,
  setScore,
  startNextRound,
  substitute,
  takeBackRound,
  withoutPartner,
} from './boardChanges';
import { isUnlikelyScore, parsePoints, withLiveResults } from './gameScores';
import { standings } from './standings';

const FIRST_GAME = { round: 1, court: 1 };
const game = (a, b, scoreA, scoreB) => ({ court: 1, teamA: [a], teamB: [b], scoreA, scoreB });
const table = (...courts) => standings({ rounds: [{ number: 1, courts, resting: [] }] });
const singles = () => ({
  format: 'singles',
  courts: 1,
  seed: 1,
  mixGroups: false,
  target: 11,
  roster: [...'abc'].map((id) => ({ id, name: id, active: true })),
  rounds: [{ number: 1, courts: [game('a', 'b')], resting: ['c'] }],
});

test('with one win each, 11-2 ranks above 15-13', () => {
  expect(table(game('a', 'b', 15, 13), game('c', 'd', 11, 2)).map(({ id }) => id)).toEqual([...'cabd']);
});

test('a draw is no win, full ties share a rank and a blank is not 0', () => {
  expect(
    table(game('a', 'b', 7, 7), game('c', 'd'), game('e', 'f', 11, 0)).map(({ id, rank, wins }) => [
      id,
      rank,
      wins,
    ]),
  ).toEqual([
    ['e', 1, 1],
    ['a', 2, 0],
    ['b', 2, 0],
    ['f', 4, 0],
  ]);
});

test('typed scores', () => {
  expect(['１１', '๑๕', ' 0 ', '999'].map(parsePoints)).toEqual([11, 15, 0, 999]);
  for (const text of ['', '-1', '1.5', '1000']) expect(parsePoints(text)).toBeUndefined();
  expect(
    [
      [111, 7],
      [13, 5],
      [15, 13],
      [8, 6],
    ].map(([a, b]) => isUnlikelyScore(11, a, b)),
  ).toEqual([true, true, false, false]);
});

test('a live result follows its match, outlasts it and gives way to a typed score', () => {
  const follow = (session, status, winner) =>
    withLiveResults(session, new Map([['m', { status, winner, games: [{ a: 11, b: 4 }] }]]));
  const scoreOf = (session) => session.rounds[0].courts[0].scoreA;
  const finished = follow(linkMatch(singles(), FIRST_GAME, 'm'), 'finished', 0);
  expect(scoreOf(finished)).toBe(11);
  expect(scoreOf(follow(finished, 'live', null))).toBeUndefined();
  expect(scoreOf(follow(finished, 'finished', 1))).toBeUndefined();
  expect(withLiveResults(finished, new Map())).toBe(finished);
  expect(scoreOf(follow(setScore(finished, FIRST_GAME, { scoreA: 9, scoreB: 11 }), 'finished', 0))).toBe(9);
});

test('a leaver is replaced and never paired again', () => {
  const session = substitute(setActive(singles(), 'a', false), 'a', 'c');
  expect(session.rounds[0]).toMatchObject({ courts: [{ teamA: ['c'], teamB: ['b'] }], resting: [] });
  const [{ teamA, teamB }] = startNextRound(session).rounds[1].courts;
  expect([...teamA, ...teamB].sort()).toEqual(['b', 'c']);
  expect(substitute(singles(), 'a', 'b')).toEqual(singles());
});

test('in fixed pairs, a late arrival and a leaver’s partner need one', () => {
  const paired = formPair({ ...singles(), format: 'fixed' }, ['a', 'b']);
  const session = addPlayers(setActive(paired, 'a', false), [{ id: 'd', name: 'd' }]);
  expect(withoutPartner(session).map(({ id }) => id)).toEqual([...'bcd']);
});

test('a round is taken back only while it has no score or match', () => {
  const second = startNextRound(singles());
  expect(takeBackRound(second)).toEqual(singles());
  const place = { round: 2, court: 1 };
  for (const kept of [
    singles(),
    setScore(second, place, { scoreA: 0, scoreB: 0 }),
    linkMatch(second, place, 'm'),
  ])
    expect(takeBackRound(kept)).toBe(kept);
});

test('scores and matches leave the input of the next draw as it was', () => {
  const scored = linkMatch(setScore(singles(), FIRST_GAME, { scoreA: 11, scoreB: 3 }), FIRST_GAME, 'm');
  expect(pairingInputOf({ ...scored, updatedAt: 9 })).toEqual(pairingInputOf(singles()));
  const replaced = substitute(setActive(scored, 'a', false), 'a', 'c');
  expect(pairingInputOf(replaced).rounds[0].substitutions).toEqual([{ out: 'a', in: 'c' }]);
});
