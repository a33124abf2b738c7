import { expect, test } from 'vitest';
import { draftOf, readDraft } from './correctionDraft';
import { scoreMatch } from './scoreMatch';
import { BEST_OF_THREE, rallies, scores } from './testing/fixtures';

function read(log, line, changes) {
  const state = scoreMatch(BEST_OF_THREE, log);
  const draft = { ...draftOf(BEST_OF_THREE, state), scores: scores(line), ...changes };
  const reading = readDraft(BEST_OF_THREE, state, draft);
  return { ...reading, after: scoreMatch(BEST_OF_THREE, [...log, reading.event]) };
}

test('a player chosen as on the right stays there at any score, and an unchosen one follows the score', () => {
  const chosenRight = [1, undefined];
  expect(read([], '4-2', { chosenRight })).toMatchObject({
    rightPlayers: [1, 2],
    after: { rightPlayers: [1, 2] },
  });
  expect(read([], '7-5', { chosenRight })).toMatchObject({
    rightPlayers: [1, 3],
    after: { rightPlayers: [1, 3] },
  });
});

test.each([0, 1])(
  'joining game 2 asks who opened it, and after team %i the other opens game 3',
  (firstServingTeam) => {
    const joining = { gameIndex: 1, serverPlayer: 2 };
    expect(read([], '11-4 3-10', joining).problem).toBe('firstServeUnknown');
    const { event } = read([], '11-4 3-10', { ...joining, firstServingTeam });
    expect(scoreMatch(BEST_OF_THREE, [event, ...rallies('B')]).servingTeam).toBe(1 - firstServingTeam);
  },
);

test('a score that ends a game is a result, and one that ends the match needs no first serve', () => {
  expect(read([], '11-7').after).toMatchObject({ betweenGames: true, gamesWon: [1, 0] });
  expect(read([], '11-7 11-9', { gameIndex: 1 })).toMatchObject({ problem: null, after: { winner: 0 } });
  expect(read([], '14-7').problem).toBe('endedEarlier');
});

test('a new final score for game 1 keeps game 2', () => {
  const log = rallies('A'.repeat(11) + 'BBB');
  expect(read(log, '11-7 0-3', { gameIndex: 0 }).after.games).toMatchObject(scores('11-7 0-3'));
});
