import { expect, test } from 'vitest';
import { NO_SCORE, setScore } from './gameScores';
import { linkMatch } from './liveGames';
import { mergeResults, stampResults } from './mergeResults';
import { renamePlayer } from './rosterChanges';
import { swapPlayers, takeBackRound } from './roundChanges';
import { advance, board, FIRST_GAME, NO_MATCHES, SECOND_GAME } from './testing/boards';

const start = board('singles', ['a-b', 'c-d'], 'e');
const at = (updatedAt, session, change) => stampResults(session, { ...change(session), updatedAt });
const score = (place, scoreB) => (session) => setScore(session, place, { scoreA: 11, scoreB });
const first = at(200, start, score(FIRST_GAME, 1));

function merged(winner, loser) {
  const { session, isComplete } = mergeResults(winner, loser);
  return [...session.rounds[0].courts.map(({ scoreB, matchId }) => scoreB ?? matchId), isComplete];
}

test('two courts scored on two devices both count, also once one has moved on a round', () => {
  const second = at(300, start, score(SECOND_GAME, 2));
  expect(merged(second, first)).toEqual([1, 2, true]);
  expect(merged(at(400, second, advance), first)).toEqual([1, 2, true]);
});

test('the later score of one game stands, whichever record wins', () => {
  const corrected = at(300, start, score(FIRST_GAME, 5));
  expect(mergeResults(corrected, first).session).toBe(corrected);
  expect(merged(at(400, first, score(SECOND_GAME, 2)), corrected)).toEqual([5, 2, true]);
});

test('a cleared score does not come back', () => {
  const cleared = at(300, first, (session) => setScore(session, FIRST_GAME, NO_SCORE));
  expect(merged(at(400, first, score(SECOND_GAME, 2)), cleared)).toEqual([undefined, 2, true]);
});

test('opening a match is kept, but erases no score from another device', () => {
  const opened = at(300, start, (session) => linkMatch(session, FIRST_GAME, 'm'));
  expect(merged(opened, first)).toEqual([1, undefined, true]);
  expect(merged(at(400, start, score(SECOND_GAME, 2)), opened)).toEqual(['m', 2, true]);
});

test('a score never lands on players who were swapped in', () => {
  const swapped = at(300, start, (session) => swapPlayers(session, 1, ['a', 'e'], NO_MATCHES));
  expect(merged(swapped, first)).toEqual([undefined, undefined, false]);
});

test('a score in a round that the winner took back needs a copy', () => {
  const scored = at(200, advance(start), score({ round: 2, court: 1 }, 3));
  const undone = at(300, advance(start), (session) => takeBackRound(session, NO_MATCHES));
  expect(mergeResults(undone, scored).isComplete).toBe(false);
});

test.each([
  ['a name', renamePlayer(start, 'a', 'Ana')],
  ['a round', advance(start)],
  ['an unstamped score', score(SECOND_GAME, 2)(start)],
])('a loser that alone holds %s needs a copy', (_what, loser) => {
  expect(merged(first, loser)).toEqual([1, undefined, false]);
});
