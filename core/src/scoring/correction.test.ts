import { expect, test } from 'vitest';
import { correctionProblem } from './correction';
import { scoreMatch } from './scoreMatch';
import { BEST_OF_THREE, DOUBLES, rallies } from './testing/fixtures';

const correction = (fields) => ({
  kind: 'correction',
  a: 3,
  b: 1,
  serverPlayer: 0,
  serverNumber: 1,
  ...fields,
});

test('3-1-1 is served from either side, depending on who serves', () => {
  expect(scoreMatch(DOUBLES, [correction()])).toMatchObject({ call: '3-1-1', serveSide: 'L' });
  expect(scoreMatch(DOUBLES, [correction({ serverPlayer: 1 })])).toMatchObject({
    call: '3-1-1',
    serveSide: 'R',
  });
});

test('joining game 2 carries the first game and the next first service, and moves nobody', () => {
  const joined = [correction({ a: 0, b: 10, serverPlayer: 2, earlierGames: [{ a: 11, b: 4 }] })];
  expect(scoreMatch(BEST_OF_THREE, joined)).toMatchObject({ gamesWon: [1, 0], firstEndTeam: 0 });
  expect(scoreMatch(BEST_OF_THREE, [...joined, ...rallies('B')])).toMatchObject({
    gamesWon: [1, 1],
    serverPlayer: 0,
  });
});

test('correcting the opening serve changes who opens the next game', () => {
  const log = [correction({ a: 0, b: 0, serverPlayer: 2, serverNumber: 2 }), ...rallies('B'.repeat(11))];
  expect(scoreMatch(BEST_OF_THREE, log)).toMatchObject({ call: '0-0-2', serverPlayer: 0 });
});

test('joining past the midpoint raises no banner and moves nobody, then or later', () => {
  for (const winners of ['', 'A', 'BBB'])
    expect(scoreMatch(DOUBLES, [correction({ a: 7, b: 5 }), ...rallies(winners)])).toMatchObject({
      justSwitchedEnds: false,
      firstEndTeam: 0,
      games: [{ endsSwitched: true }],
    });
});

test('a midpoint switch that was made stays made, and is not made again', () => {
  const log = [...rallies('AAAAAA'), correction({ a: 5, b: 0 })];
  for (const winners of ['', 'A'])
    expect(scoreMatch(DOUBLES, [...log, ...rallies(winners)])).toMatchObject({
      justSwitchedEnds: false,
      firstEndTeam: 1,
      games: [{ endsSwitched: true }],
    });
});

test('a mistyped score past the midpoint does not use up the switch', () => {
  const log = [correction({ a: 8 }), correction({ a: 5 }), ...rallies('A')];
  expect(scoreMatch(DOUBLES, log).justSwitchedEnds).toBe(true);
});

test('correcting game 1 keeps the break and its clock, and going back into it keeps its ends', () => {
  const game = rallies('A'.repeat(11)).map((rally, at) => ({ ...rally, at }));
  const opening = { a: 0, b: 0, serverPlayer: 2, serverNumber: 2, earlierGames: [{ a: 11, b: 7 }], at: 99 };
  expect(scoreMatch(BEST_OF_THREE, [...game, correction(opening)])).toMatchObject({
    betweenGames: true,
    breakStartedAt: 10,
  });
  const back = [{ kind: 'timeout', team: 0 }, ...game, correction({ earlierGames: [] })];
  expect(scoreMatch(BEST_OF_THREE, back)).toMatchObject({
    betweenGames: false,
    firstEndTeam: 0,
    timeoutsLeft: [1, 2],
  });
});

test.each([
  [{ a: -1 }, 'scoreOutOfRange'],
  [{ a: 11 }, 'gameAlreadyOver'],
  [{ earlierGames: [{ a: 13, b: 5 }] }, 'earlierGameUnfinished'],
  [
    {
      earlierGames: [
        { a: 11, b: 5 },
        { a: 12, b: 10 },
      ],
    },
    'matchAlreadyOver',
  ],
  [{ a: 0, serverPlayer: 1 }, 'firstServerOnRight'],
  [{ a: 0, serverNumber: 2 }, 'secondServerOnLeft'],
])('%j is refused as %s and changes nothing', (fields, problem) => {
  expect(correctionProblem(BEST_OF_THREE, [0, 0], correction(fields))).toBe(problem);
  expect(scoreMatch(BEST_OF_THREE, [correction(fields)])).toEqual(scoreMatch(BEST_OF_THREE, []));
});
