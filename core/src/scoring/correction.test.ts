import { expect, test } from 'vitest';
import { correctionProblem } from './correction';
import { scoreMatch } from './scoreMatch';
import { DOUBLES, rallies } from './testing/fixtures';

const BEST_OF_THREE = { ...DOUBLES, bestOf: 3 };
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

test('joining game 2 carries the first game, the ends and the next first service', () => {
  const joined = [correction({ a: 0, b: 10, serverPlayer: 2, earlierGames: [{ a: 11, b: 4 }] })];
  expect(scoreMatch(BEST_OF_THREE, joined)).toMatchObject({ gamesWon: [1, 0], firstEndTeam: 1 });
  expect(scoreMatch(BEST_OF_THREE, [...joined, ...rallies('B')])).toMatchObject({
    gamesWon: [1, 1],
    serverPlayer: 0,
  });
});

test('correcting the opening serve changes who opens the next game', () => {
  const log = [correction({ a: 0, b: 0, serverPlayer: 2, serverNumber: 2 }), ...rallies('B'.repeat(11))];
  expect(scoreMatch(BEST_OF_THREE, log)).toMatchObject({ call: '0-0-2', serverPlayer: 0 });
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
