import { expect, test } from 'vitest';
import { undo } from './log';
import { playerName, stateOf } from './match';
import { isFalseStart, nextMatch, quickMatch, renamed, winsInRun } from './nextMatch';
import { packMatch, storedMatchSchema, unpackMatch } from './schema';
import { DOUBLES, rallies, scores } from './testing/fixtures';

const wonByA = (match) => ({ ...match, log: [{ kind: 'result', games: scores('11-7') }] });
const first = (names) => wonByA({ setup: DOUBLES, mode: 'score', players: names.map((name) => ({ name })) });
const namesOf = (match) => match.players.map((_, player) => playerName(match, player)).join(' ');

test('new partners step through all three pairings, and each player keeps their wins', () => {
  let match = first(['Ana', 'Bo', 'Cy', 'Di']);
  const run = [1, 2, 3].map(() => {
    match = wonByA(nextMatch(match, 'newPartners', 0));
    return `${namesOf(match)} ${winsInRun(match)}`;
  });
  expect(run).toEqual(['Ana Cy Di Bo 2,1,0,1', 'Ana Di Bo Cy 3,1,1,1', 'Ana Bo Cy Di 4,2,1,1']);
});

test('unnamed players can be told apart after they move', () => {
  expect(namesOf(nextMatch(first(['', '', '', '']), 'newPartners', 0))).toBe('A1 B1 B2 A2');
});

test.each(['rematch', 'newPartners'])('whoever is chosen opens a %s from the right', (rotation) => {
  const names = ['Ana', 'Bo', 'Cy', 'Di'];
  names.forEach((name, player) => {
    const next = nextMatch(first(names), rotation, player);
    const { call, serveSide, serverPlayer } = stateOf(next);
    expect([call, serveSide, playerName(next, serverPlayer)]).toEqual(['0-0-2', 'R', name]);
  });
});

test('only a one-tap match with nothing to undo or redo is a false start', () => {
  const quick = { ...quickMatch(DOUBLES), log: [] };
  const played = { ...quick, log: rallies('B') };
  const typed = { ...first(['Ana', '', '', '']), log: [] };
  expect([quick, nextMatch(wonByA(quick), 'rematch', 3)].map(isFalseStart)).toEqual([true, true]);
  expect([played, undo(played), typed].map(isFalseStart)).toEqual([false, false, false]);
});

test('names typed into a one-tap match keep it, also once it has been stored', () => {
  const quick = { ...quickMatch(DOUBLES), id: crypto.randomUUID(), createdAt: 1, updatedAt: 1, log: [] };
  const named = renamed(quick, first(['Ana', 'Bo', 'Cy', 'Di']).players);
  const reopened = unpackMatch(storedMatchSchema.parse(packMatch(named)));
  expect([namesOf(reopened), isFalseStart(reopened)]).toEqual(['Ana Bo Cy Di', false]);
  expect(isFalseStart(nextMatch(wonByA(reopened), 'rematch'))).toBe(true);
});
