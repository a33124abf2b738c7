import { expect, test } from 'vitest';
import { migrate } from '../replica/formats';
import { sessionKind } from '../replica/sessionKind';
import { completePairs, groupByPair, pairPlayers } from './assignPairs';
import { draftRoster, planSession, rosterByHand } from './planSession';
import { displayNames } from './session';
import { board } from './testing/boards';

const roster = [...'abcde'].map((id) => ({ id, name: id, active: true }));
const pairsOf = (players: typeof roster) =>
  groupByPair(players).map((pair) => pair.map(({ id }) => id).join(''));

test('pairs players in order, then as chosen', () => {
  const paired = completePairs(roster);
  expect(pairsOf(paired)).toEqual(['ab', 'cd', 'e']);
  expect(pairsOf(pairPlayers(paired, 'a', 'c'))).toEqual(['ac', 'bd', 'e']);
  expect(pairsOf(pairPlayers(paired, 'a', 'e'))).toEqual(['ae', 'b', 'cd']);
  expect(pairsOf(completePairs(paired.slice(1)))).toEqual(['be', 'cd']);
});

test('tells players with one name apart', () => {
  const players = ['Ken', 'ken', 'Ken (2)'].map((name, id) => ({ id: String(id), name }));
  expect(Object.values(displayNames(players))).toEqual(['Ken', 'ken (2)', 'Ken (2) (2)']);
});

test.each(['rotating', 'fixed', 'singles'] as const)('a new %s session survives storage', (format) => {
  const session = {
    id: '3f0e8c52-6f0b-4d55-9c1e-0a4f6a7b8c9d',
    createdAt: 1,
    updatedAt: 1,
    ...planSession(
      { format, courts: 1, mixGroups: true, target: 11, scoring: 'rally', roster: completePairs(roster) },
      7,
    ),
  };
  expect(session.rounds.map(({ courts }) => courts.length)).toEqual([1]);
  expect(sessionKind.open(JSON.parse(JSON.stringify(sessionKind.pack(session))))).toEqual(session);
  expect(sessionKind.isSummary(sessionKind.summarize(session))).toBe(true);
  expect(() => sessionKind.open({ ...sessionKind.pack(session), courts: 9 })).toThrow();
});

test('a format 1 session opens with its nameless players told apart', () => {
  const session = board('singles', ['a-b']);
  const roster = session.roster.map((entry) => ({ ...entry, name: '\u2060' }));
  const opened = migrate(sessionKind, { ...session, roster, format: 1, sessionFormat: 'singles' }).record;
  expect(displayNames(opened.roster)).toEqual({ a: '?', b: '? (2)' });
});

test('a roster changed by hand goes on following the answers', () => {
  const attending = (ids: string) => [...ids].map((id) => ({ id, userId: id, name: id, active: true }));
  const [walkIn, pickedPartner] = [roster[4], { ...attending('d')[0], id: 'picked' }];
  const draft = rosterByHand([...attending('ab'), walkIn, pickedPartner], attending('abc'));
  const names = (answers?: string) =>
    draftRoster(draft, answers === undefined ? undefined : attending(answers))
      .map(({ name }) => name)
      .join('');
  expect([names('abc'), names('acdf'), names(''), names()]).toEqual(['abed', 'aedf', 'ed', 'abed']);
  expect(draftRoster(rosterByHand([walkIn], undefined), attending('a'))).toHaveLength(2);
});
