import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { isUnlikelyScore, NO_SCORE, parsePoints, setScore, winnerOf, withLiveResults } from './gameScores';
import { linkMatch, matchFor, strandedMatchIds } from './liveGames';
import {
  addPlayers,
  findNamesProblem,
  formPair,
  partnerOf,
  renamePlayer,
  setActive,
  setCourtCount,
  setCourtOpen,
  sittingOut,
  sortArrivals,
  withoutPartner,
} from './rosterChanges';
import {
  drawInputOf,
  leaversToReplace,
  startRound,
  substitute,
  swapPlayers,
  takeBackRound,
  upcomingRound,
} from './roundChanges';
import { playersIn } from './session';
import { standings } from './standings';
import { advance, board, FIRST_GAME, NO_MATCHES } from './testing/boards';

const game = (a, b, scoreA, scoreB) => ({ court: 1, teamA: [a], teamB: [b], scoreA, scoreB });
const table = (...courts) => standings({ rounds: [{ number: 1, courts, resting: [] }] });
const singles = () => board('singles', ['a-b'], 'c');
const match = (status, a, b, winner = null) =>
  new Map([
    [
      'm',
      {
        setup: { target: 11, bestOf: 1 },
        status,
        winner,
        games: status === 'live' || a + b > 0 ? [{ a, b }] : [],
      },
    ],
  ]);
const firstGame = (session) => session.rounds[0].courts[0];
const lineUp = ({ courts, resting }) => [
  ...courts.map(({ teamA, teamB }) => `${teamA.join('')}-${teamB.join('')}`),
  resting.join(''),
];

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

describe('a game scored live', () => {
  const linked = linkMatch(singles(), FIRST_GAME, 'm');
  const finished = withLiveResults(linked, match('finished', 11, 4, 0));

  test('follows its match, outlasts it and gives way to a different typed score', () => {
    expect(firstGame(finished)).toEqual({ ...firstGame(linked), scoreA: 11, scoreB: 4 });
    expect(firstGame(withLiveResults(finished, match('live', 10, 4))).scoreA).toBeUndefined();
    expect(withLiveResults(finished, NO_MATCHES)).toBe(finished);
    expect(setScore(finished, FIRST_GAME, { scoreA: 11, scoreB: 4 })).toBe(finished);
    const typed = setScore(finished, FIRST_GAME, { scoreA: 9, scoreB: 11 });
    expect(firstGame(withLiveResults(typed, match('finished', 11, 4, 0))).scoreA).toBe(9);
  });

  test.each([
    [7, 3],
    [5, 5],
    [0, 0],
    [3, 7],
  ])('is won by B when A retires at %i-%i', (a, b) => {
    const retired = withLiveResults(linked, match('finished', a, b, 1));
    expect(standings(retired).map(({ id, wins, pointsFor }) => [id, wins, pointsFor])).toEqual([
      ['b', 1, b],
      ['a', 0, a],
    ]);
    const winnerAfter = (score) => winnerOf(firstGame(setScore(retired, FIRST_GAME, score)));
    expect([{ scoreA: 8, scoreB: 3 }, { scoreA: 11, scoreB: 3 }, NO_SCORE].map(winnerAfter)).toEqual([
      1,
      0,
      null,
    ]);
  });

  test('tells namesakes apart within the length that a match stores', () => {
    const name = 'x'.repeat(30);
    const session = renamePlayer(renamePlayer(singles(), 'a', name), 'b', name);
    expect(matchFor(session, firstGame(session))).toMatchObject({
      setup: { type: 'singles', target: 11, bestOf: 1 },
      players: [{ name }, { name: `${'x'.repeat(26)} (2)` }],
      sessionId: session.id,
    });
  });
});

describe('undo, replace and swap', () => {
  const place = { round: 2, court: 1 };
  const second = advance(singles());
  const [[player], [rested]] = [second.rounds[1].courts[0].teamA, second.rounds[1].resting];
  const linked = linkMatch(second, place, 'm');
  const changes = (session, matches) => [
    takeBackRound(session, matches),
    substitute(session, player, rested, matches),
    swapPlayers(session, 2, [player, rested], matches),
  ];

  test.each([
    ['stands at 0-0', match('live', 0, 0), ['m']],
    ['was abandoned', match('abandoned', 4, 2), []],
    ['was deleted', NO_MATCHES, []],
  ])('work after a match that %s', (_state, matches, stranded) => {
    expect(leaversToReplace(setActive(linked, player, false), matches)).toHaveLength(1);
    for (const changed of changes(linked, matches)) {
      expect(JSON.stringify(changed)).not.toContain('matchId');
      expect(strandedMatchIds(linked, changed, matches)).toEqual(stranded);
    }
  });

  test.each([
    ['has a score', setScore(second, place, { scoreA: 0, scoreB: 0 }), NO_MATCHES],
    ['is under way', linked, match('live', 0, 1)],
  ])('never erase a game that %s', (_state, session, matches) => {
    expect(leaversToReplace(setActive(session, player, false), matches)).toEqual([]);
    for (const changed of changes(session, matches)) expect(changed).toBe(session);
  });

  test('a round starts once, and the first cannot be taken back', () => {
    expect(startRound(second, second.rounds[1])).toBe(second);
    expect(takeBackRound(singles(), NO_MATCHES)).toEqual(singles());
  });

  test('a round taken back keeps its swap, unless someone in it has left', () => {
    const swapped = swapPlayers(second, 2, [player, rested], NO_MATCHES);
    expect(upcomingRound(takeBackRound(swapped, NO_MATCHES))).toEqual(swapped.rounds[1]);
    const redrawn = upcomingRound(takeBackRound(setActive(swapped, rested, false), NO_MATCHES));
    expect(redrawn.courts.flatMap(playersIn)).not.toContain(rested);
  });
});

test('a leaver is replaced and never paired again', () => {
  const session = substitute(setActive(singles(), 'a', false), 'a', 'c', NO_MATCHES);
  expect(lineUp(session.rounds[0])).toEqual(['c-b', '']);
  expect(upcomingRound(session).courts.flatMap(playersIn).sort()).toEqual(['b', 'c']);
  expect(substitute(singles(), 'a', 'b', NO_MATCHES)).toEqual(singles());
});

test.each([
  ['rotating', 'ag', ['gb-cd', 'ef-ah', 'ij']],
  ['rotating', 'bc', ['ac-bd', 'ef-gh', 'ij']],
  ['rotating', 'ja', ['jb-cd', 'ef-gh', 'ai']],
  ['rotating', 'ij', ['ab-cd', 'ef-gh', 'ij']],
  ['fixed', 'aj', ['ij-cd', 'ef-gh', 'ab']],
  ['fixed', 'de', ['ab-ef', 'cd-gh', 'ij']],
])('%s: swaps %s', (format, ids, expected) => {
  const session = swapPlayers(board(format, ['ab-cd', 'ef-gh'], 'ij'), 1, [...ids], NO_MATCHES);
  expect(lineUp(session.rounds[0])).toEqual(expected);
  expect(upcomingRound(session).courts.flatMap(playersIn)).toEqual(expect.arrayContaining([...expected[2]]));
});

test('a swap in the next round holds through scores and renaming, and gives way to a late arrival', () => {
  const [rested] = upcomingRound(singles()).resting;
  const swapped = swapPlayers(singles(), 2, ['c', rested], NO_MATCHES);
  const later = renamePlayer(setScore(swapped, FIRST_GAME, { scoreA: 11, scoreB: 1 }), 'c', 'Cy');
  expect(advance(later).rounds[1].resting).toEqual(['c']);
  expect(lineUp(upcomingRound(addPlayers(later, [{ id: 'd', name: 'd' }]))).join()).toContain('d');
});

test.each(['rotating', 'fixed', 'singles'])('%s: no run of changes puts anyone in two places', (format) => {
  const id = fc.constantFrom(...'abcdefghij');
  const steps = [
    (session, a, b) => swapPlayers(session, session.rounds.length, [a, b], NO_MATCHES),
    (session, a, b) => swapPlayers(session, session.rounds.length + 1, [a, b], NO_MATCHES),
    (session, a, b) => substitute(setActive(session, a, false), a, b, NO_MATCHES),
    (session, a) => setActive(session, a, true),
    (session, a, b) => formPair(session, [a, b]),
    (session) => takeBackRound(session, NO_MATCHES),
    advance,
  ];
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.constantFrom(...steps), id, id), { minLength: 16 }), (run) => {
      const start =
        format === 'singles'
          ? board(format, ['a-b', 'c-d'], 'efghij')
          : board(format, ['ab-cd', 'ef-gh'], 'ij');
      const session = run.reduce((current, [step, a, b]) => step(current, a, b), start);
      const everyone = ({ courts, resting }) => [...courts.flatMap(playersIn), ...resting].sort();
      for (const ids of session.rounds.map(everyone)) expect(ids).toEqual([...new Set(ids)]);
      const accounted = [
        ...everyone(upcomingRound(session)),
        ...withoutPartner(session).map((entry) => entry.id),
      ];
      expect(accounted.sort()).toEqual(
        session.roster.filter(({ active }) => active).map((entry) => entry.id),
      );
    }),
    { seed: 1, numRuns: 50 },
  );
});

test('a lost court is left out from the next round, and the others keep their numbers', () => {
  const courtsNext = (session) => upcomingRound(session).courts.map(({ court }) => court);
  const three = board('singles', ['a-b', 'c-d', 'e-f']);
  const lost = setCourtOpen(three, 1, false);
  expect(lost.rounds).toBe(three.rounds);
  expect(courtsNext(lost)).toEqual([2, 3]);
  expect(courtsNext(setCourtOpen(setCourtOpen(lost, 3, false), 2, false))).toEqual([2]);
  expect(courtsNext(setCourtCount(lost, 1))).toEqual([1]);
  expect(courtsNext(setCourtOpen(lost, 1, true))).toEqual([1, 2, 3]);
});

test('fixed pairs can be changed, and a late arrival and a leaver’s partner need one', () => {
  const changed = formPair(board('fixed', ['ab-cd']), ['a', 'c']);
  expect([...'abcd'].map((id) => partnerOf(changed, id).id)).toEqual([...'cdab']);
  const session = addPlayers(setActive(changed, 'a', false), [{ id: 'e', name: 'e' }]);
  expect(withoutPartner(session).map(({ id }) => id)).toEqual([...'ce']);
});

test('the odd person in fixed pairs sits out, unless standing in for someone', () => {
  const session = board('fixed', ['ab-cd'], 'efg');
  expect(sittingOut(session, upcomingRound(session))).toHaveLength(3);
  const replaced = substitute(session, 'a', 'g', NO_MATCHES);
  expect(sittingOut(replaced, replaced.rounds[0])).toEqual(['e', 'f']);
});

test('a leaver is known by name, however it is typed', () => {
  const kens = renamePlayer(renamePlayer(singles(), 'a', 'Ken'), 'b', 'Ken');
  const { roster } = setActive(kens, 'b', false);
  expect(sortArrivals(roster, ['ＫＥＮ', 'Ken', 'c'])).toEqual({
    leavers: [roster[1]],
    newNames: ['Ken', 'c'],
  });
  expect(sortArrivals(roster, ['ken (2)']).leavers).toEqual([roster[1]]);
});

test('a name has 1 to 30 visible characters, and a roster at most 200 players', () => {
  const long = 'a'.repeat(31);
  expect(findNamesProblem(['🏓'.repeat(30)], 199)).toBeNull();
  expect(findNamesProblem(['Ana', long], 0)).toEqual({ reason: 'tooLong', name: long });
  expect(findNamesProblem(['Ana', 'Bo'], 199)).toEqual({ reason: 'tooMany' });
  for (const names of [[], ['\u3164']]) expect(findNamesProblem(names, 0)).toEqual({ reason: 'empty' });
  for (const name of [long, '\u2060']) expect(renamePlayer(singles(), 'a', name)).toEqual(singles());
});

test('scores, matches and names leave the input of the next draw as it was', () => {
  const scored = withLiveResults(linkMatch(singles(), FIRST_GAME, 'm'), match('finished', 11, 3, 0));
  expect(drawInputOf(renamePlayer(scored, 'a', 'Ana'))).toEqual(drawInputOf(singles()));
  expect(drawInputOf(substitute(singles(), 'a', 'c', NO_MATCHES)).rounds[0].substitutions).toEqual([
    { out: 'a', in: 'c' },
  ]);
});
