import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { undo, withEvent } from '../scoring/log';
import { stateOf } from '../scoring/match';
import { rallies } from '../scoring/testing/fixtures';
import {
  hearTaps,
  isJustScoredByRemote,
  nameOfScore,
  refusedTaps,
  SAME_RALLY_MS,
  withWaitingTaps,
} from './remote';
import { newMatch } from './testing/newMatch';

const NOW = 100_000;
const tapOn = (match, button, at = NOW) => ({
  id: randomUUID(),
  at,
  event: { answers: nameOfScore(match), button },
});
const onBoard = (match, winnerTeam, at = NOW) => withEvent(match, { kind: 'rally', winnerTeam, at });
const hear = (match, ...taps) => hearTaps({ match, heard: [] }, taps, NOW);
const callAfter = (match, ...taps) => stateOf(hear(match, ...taps).match).call;

test('a repeated tap counts once, even when an undo has brought its score back', () => {
  const match = newMatch();
  const tap = tapOn(match, 0);
  const once = hear(match, tap, tap);
  expect(stateOf(once.match).call).toBe('1-0-2');
  expect(hearTaps({ ...once, match: undo(once.match) }, [tap], NOW).match.log).toEqual([]);
});

test('quick taps each answer the score that the one before made', () => {
  const match = newMatch();
  const taps = [];
  for (const button of [0, 0, 'undo', 1, 1]) taps.push(tapOn(withWaitingTaps(match, taps), button));
  expect(callAfter(match, ...taps)).toBe('1-1-1');
});

test('one rally tapped on both phones counts once, whichever is first', () => {
  const start = newMatch();
  const scored = onBoard(start, 0);
  const crossed = tapOn(start, 0);
  expect(hear(scored, crossed).match).toBe(scored);
  expect(refusedTaps(hear(scored, crossed).heard)).toEqual({ duplicateId: crossed.id });
  expect(callAfter(scored, tapOn(scored, 0, NOW + 2500))).toBe('1-0-2');
  expect(callAfter(scored, tapOn(scored, 0, NOW + SAME_RALLY_MS - 1))).toBe('1-0-2');
  expect(callAfter(scored, tapOn(scored, 0, NOW + SAME_RALLY_MS))).toBe('2-0-2');
  expect(callAfter(undo(scored), crossed)).toBe('0-0-2');

  const { match, heard } = hear(start, crossed);
  expect(isJustScoredByRemote(match, heard, NOW + SAME_RALLY_MS - 1)).toBe(true);
  expect(isJustScoredByRemote(match, heard, NOW + SAME_RALLY_MS)).toBe(false);
  expect(isJustScoredByRemote(undo(match), heard, NOW + 1)).toBe(false);
});

test('a tap that arrives late is not scored again by a hand already on its way to the board', () => {
  const start = newMatch();
  const { match, heard } = hear(start, tapOn(start, 0, NOW - 5000));
  expect([300, 3000].map((ms) => isJustScoredByRemote(match, heard, NOW + ms))).toEqual([true, false]);
});

test('of two waiting taps, the second counts when the board had only the first', () => {
  const start = newMatch();
  const first = tapOn(start, 0, NOW - 3000);
  const second = tapOn(withWaitingTaps(start, [first]), 0);
  expect(callAfter(onBoard(start, 0), first, second)).toBe('2-0-2');
});

test('a time-out or a rename loses no tap, and a tap never reaches another match or the Analysis Court', () => {
  const match = newMatch();
  const tap = tapOn(match, 0);
  expect(callAfter(withEvent(match, { kind: 'timeout', team: 1 }), tap)).toBe('1-0-2');
  expect(callAfter({ ...match, updatedAt: NOW, players: match.players.toReversed() }, tap)).toBe('1-0-2');
  expect(callAfter(newMatch(), tap)).toBe('0-0-2');
  expect(callAfter({ ...match, mode: 'analysis' }, tap)).toBe('0-0-2');
});

test('between games only Next game and Undo do anything', () => {
  const match = newMatch({ log: rallies('A'.repeat(11)) });
  expect(hear(match, tapOn(match, 1)).match).toBe(match);
  expect(callAfter(match, tapOn(match, 'undo'))).toBe('10-0-2');
  expect(callAfter(match, tapOn(match, 'nextGame'), tapOn(match, 1))).toBe('1-0-2');
});

test("Undo takes back a match's last rally, but a remote left in a bag cannot reopen it later", () => {
  const won = (winners) => rallies(winners).map((rally) => ({ ...rally, at: NOW }));
  const match = newMatch({ log: [...won('A'.repeat(11)), { kind: 'nextGame' }, ...won('A'.repeat(12))] });
  expect(callAfter(match, tapOn(match, 'undo'))).toBe('10-0-1');
  expect(hearTaps({ match, heard: [] }, [tapOn(match, 'undo')], NOW + 3_600_000).match).toBe(match);
});

test('a late Undo leaves alone a newer rally that brought the same score back', () => {
  const first = onBoard(newMatch(), 0, NOW - 30_000);
  const late = tapOn(first, 'undo', NOW - 28_000);
  const { match, heard } = hear(onBoard(undo(first), 0, NOW - 5000), late);
  expect([stateOf(match).call, refusedTaps(heard)]).toEqual(['1-0-2', { lostId: late.id }]);
});

test('a late slip and its Undo cancel out, and never take a rally that the board has scored since', () => {
  const start = newMatch();
  const slip = tapOn(start, 0, NOW - 30_000);
  const taps = [slip, tapOn(withWaitingTaps(start, [slip]), 'undo', NOW - 29_000)];
  expect(callAfter(start, ...taps)).toBe('0-0-2');
  expect(callAfter(onBoard(start, 0, NOW - 5000), ...taps)).toBe('1-0-2');
});

test.each([
  ['a later rally for the other team', 1, NOW],
  ['a later rally for the same team', 0, NOW],
  ['that rally for the other team', 1, NOW - 19_000],
])('a tap is reported as lost when the board has scored %s', (_, team, at) => {
  const start = newMatch();
  const tap = tapOn(start, 0, NOW - 20_000);
  expect(refusedTaps(hear(onBoard(start, team, at), tap).heard)).toEqual({ lostId: tap.id });
});

test("the remote can put a board's slip right at once", () => {
  const slip = onBoard(newMatch(), 0, NOW - 2000);
  expect(callAfter(slip, tapOn(slip, 'undo'), tapOn(undo(slip), 1))).toBe('0-0-1');
});

test('Rematch is taken once, and only for a finished match that is in front and in no session', () => {
  const match = newMatch({
    log: [...rallies('A'.repeat(11)), { kind: 'nextGame' }, ...rallies('A'.repeat(12))],
  });
  const tap = tapOn(match, 'rematch');
  const ask = (fields) => hearTaps({ match, heard: [], rematch: 'offered', ...fields }, [tap], NOW);
  const { rematch, heard } = ask({});
  expect(rematch).toBe('accepted');
  for (const fields of [{ heard }, { match: undo(match) }, { match: { ...match, sessionId: randomUUID() } }])
    expect(ask(fields).rematch).toBe('offered');
  expect(refusedTaps(ask({ rematch: undefined }).heard)).toEqual({ lostId: tap.id });
});
