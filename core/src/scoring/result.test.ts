import { expect, test } from 'vitest';
import { resultProblem } from './result';
import { scoreMatch } from './scoreMatch';
import { BEST_OF_THREE, DOUBLES, rallies, scores } from './testing/fixtures';

const result = (line, fields) => ({ kind: 'result', games: scores(line), ...fields });

test('a typed 11-7 ends a one-game match', () => {
  expect(scoreMatch(DOUBLES, [...rallies('BB'), result('11-7')])).toMatchObject({
    games: [{ a: 11, b: 7 }],
    winner: 0,
    ending: 'played',
    justSwitchedEnds: false,
  });
});

test('a typed game of three starts the break, as its last rally would', () => {
  expect(scoreMatch(BEST_OF_THREE, [result('11-0', { at: 9 })])).toEqual(
    scoreMatch(
      BEST_OF_THREE,
      rallies('A'.repeat(11)).map((rally) => ({ ...rally, at: 9 })),
    ),
  );
});

test('a whole match can be typed, and game 3 opens with the team that did not open game 2', () => {
  expect(scoreMatch(BEST_OF_THREE, [result('11-7 9-11 12-14')])).toMatchObject({
    gamesWon: [1, 2],
    winner: 1,
  });
  expect(scoreMatch(BEST_OF_THREE, [result('11-7 9-11', { firstServingTeam: 0 })]).servingTeam).toBe(1);
});

test.each([
  ['10-7', 'targetNotReached'],
  ['11-10', 'leadTooSmall'],
  ['11-11', 'leadTooSmall'],
  ['13-5', 'endedEarlier'],
  ['100-98', 'scoreOutOfRange'],
  ['11-x', 'scoreOutOfRange'],
  ['11-1 11-2 3-11', 'matchAlreadyOver'],
])('%s is refused as %s and changes nothing', (line, problem) => {
  expect(resultProblem(BEST_OF_THREE, scores(line))).toBe(problem);
  expect(scoreMatch(BEST_OF_THREE, [result(line)])).toEqual(scoreMatch(BEST_OF_THREE, []));
});

test('a game that never began is in no result', () => {
  const retire = { kind: 'earlyEnd', retiringTeam: 0 };
  for (const next of [[], [{ kind: 'nextGame' }]])
    expect(scoreMatch(BEST_OF_THREE, [result('11-7'), ...next, retire])).toMatchObject({
      games: [{ a: 11, b: 7 }],
      winner: 1,
    });
  expect(scoreMatch(DOUBLES, [retire]).games).toEqual([]);
  expect(scoreMatch(DOUBLES, [...rallies('B'), retire]).games).toHaveLength(1);
});
