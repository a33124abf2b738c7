import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { undo } from '../scoring/log';
import { DOUBLES, rallies } from '../scoring/testing/fixtures';
import { NO_SCORE, setScore } from '../sessions/gameScores';
import { renamePlayer } from '../sessions/rosterChanges';
import { advance, board, FIRST_GAME, SECOND_GAME } from '../sessions/testing/boards';
import { gatherArchive, readArchive, writeArchive } from './archive';
import { importArchive } from './importArchive';
import { matchKind } from './matchKind';
import { createRepository } from './repository';
import { writeResultsCsv } from './resultsCsv';
import { sessionKind } from './sessionKind';
import { memoryStorage } from './testing/memoryDisk';

let time = 1000;

function newPhone(storage = memoryStorage()) {
  const records = createRepository({
    disk: storage.connect(),
    clock: { now: () => (time += 1000) },
    newId: randomUUID,
    pause: async () => {},
  });
  const archive = async () => (await gatherArchive(records)).archive;
  return {
    records,
    archive,
    file: async () => writeArchive(await archive()),
    take: async (text) => importArchive(records, await readArchive(text, records.device)),
    play: (winners, names = ['Ana', '', 'Bo', ''], fields = {}) =>
      records.create(matchKind, {
        createdAt: 1,
        setup: DOUBLES,
        mode: 'score',
        players: names.map((name) => ({ name })),
        log: rallies(winners),
        ...fields,
      }),
  };
}

const WON = 'A'.repeat(11);

function addSession({ records }, games) {
  return records.create(sessionKind, {
    ...{
      createdAt: 2,
      format: 'singles',
      courts: 1,
      seed: 1,
      mixGroups: false,
      target: 11,
      scoring: 'sideout',
    },
    roster: ['1', '2'].map((id) => ({ id, name: 'Ken', active: true })),
    rounds: games.map((game, index) => ({
      number: index + 1,
      courts: [{ court: 1, teamA: ['1'], teamB: ['2'], ...game }],
      resting: [],
    })),
  });
}

test('an import adds what is missing, updates what is older, and can be repeated', async () => {
  const [old, next] = [newPhone(), newPhone()];
  const id = old.play('AB');
  addSession(old, [{}]);
  const first = await old.file();
  expect(await next.take(`\uFEFF${first.replaceAll('\n', '\r\n')}`)).toEqual({
    added: 2,
    updated: 0,
    known: 0,
    copies: 0,
  });
  old.records.update(matchKind, id, (match) => ({ ...match, log: rallies('ABB') }));
  expect(await next.take(await old.file())).toEqual({ added: 0, updated: 1, known: 1, copies: 0 });
  expect(await next.take(first)).toEqual({ added: 0, updated: 0, known: 2, copies: 0 });
  expect(await next.file()).toBe(await old.file());
});

/** One record on two phones. Each then makes its change, in the order given, and `here` imports the file of `away`. */
async function importAfter(kind, changes) {
  const phones = { here: newPhone(), away: newPhone() };
  const { here, away } = phones;
  const id =
    kind === matchKind ? away.play('AB') : away.records.create(sessionKind, board('singles', ['a-b', 'c-d']));
  await here.take(await away.file());
  await here.records.open(kind.name, id);
  for (const [name, change] of Object.entries(changes)) phones[name].records.update(kind, id, change);
  const [own, file] = [await here.file(), await away.file()];
  const counts = await here.take(file);

  const once = await here.file();
  expect(await here.take(file)).toEqual({ added: 0, updated: 0, known: 1, copies: 0 });
  expect(await here.file()).toBe(once);
  // The other phone settles it in the same way, so files can go to and fro.
  await away.take(own);
  expect(await here.take(await away.file())).toMatchObject({ added: 0, updated: 0, copies: 0 });

  const all = (await here.archive())[kind.name];
  const copies = all.filter(({ copyOf }) => copyOf === id);
  expect([counts.copies, all.length]).toEqual([copies.length, copies.length + 1]);
  return [all.find((record) => record.id === id), ...copies];
}

const score = (place, scoreB) => (session) => setScore(session, place, { scoreA: 11, scoreB });
const scoresOf = ({ rounds }) =>
  rounds.map(({ courts }) => courts.map(({ scoreB }) => scoreB ?? '-').join(''));
const playTo = (winners) => (match) => ({ ...match, log: rallies(winners) });
const winnersOf = ({ log }) => log.map(({ winnerTeam }) => 'AB'[winnerTeam]).join('');

test('a session scored on both phones keeps every score and round, with no copy', async () => {
  const here = (session) => advance(score(FIRST_GAME, 1)(session));
  const away = score(SECOND_GAME, 2);
  for (const changes of [
    { here, away },
    { away, here },
  ])
    expect((await importAfter(sessionKind, changes)).map(scoresOf)).toEqual([['12', '--']]);
});

test.each(['here', 'away'])('a leaver marked only %s makes no copy', async (phone) => {
  const leave = (session) => ({
    ...session,
    roster: session.roster.with(0, { ...session.roster[0], active: false }),
  });
  const sessions = await importAfter(sessionKind, { [phone]: leave });
  expect(sessions.map(({ roster }) => roster[0].active)).toEqual([false]);
});

test('an old file does not bring back a round that was taken back', async () => {
  const phone = newPhone();
  const id = phone.records.create(sessionKind, advance(board('singles', ['a-b', 'c-d'])));
  const old = await phone.file();
  phone.records.update(sessionKind, id, (session) => ({ ...session, rounds: session.rounds.slice(0, 1) }));
  const now = await phone.file();
  await phone.take(old);
  expect(await phone.file()).toBe(now);
});

test('what cannot be merged into a session is kept as one copy', async () => {
  const sessions = await importAfter(sessionKind, {
    here: (session) => renamePlayer(score(FIRST_GAME, 1)(session), 'a', 'Ana'),
    away: score(SECOND_GAME, 2),
  });
  expect(sessions.map((session) => [session.roster[0].name, ...scoresOf(session)])).toEqual([
    ['a', '12'],
    ['Ana', '1-'],
  ]);
});

test.each([
  ['played on both, last there', { here: playTo('ABA'), away: playTo('ABB') }, ['ABB', 'ABA']],
  ['played on both, last here', { away: playTo('ABB'), here: playTo('ABA') }, ['ABA', 'ABB']],
  ['played only there', { away: playTo('ABB') }, ['ABB']],
  ['played only here', { here: playTo('ABA') }, ['ABA']],
  [
    'named there',
    { away: (match) => ({ ...match, players: match.players.with(1, { name: 'Cy' }) }) },
    ['AB'],
  ],
  ['undone there', { away: undo }, ['A']],
])('an import loses no rally of a match %s', async (_how, changes, logs) => {
  expect((await importAfter(matchKind, changes)).map(winnersOf)).toEqual(logs);
});

test('a match that a member deleted comes back as a change after its deletion', async () => {
  const storage = memoryStorage();
  const phone = newPhone(storage);
  phone.records.changeOwner('member');
  const id = phone.play('A');
  const file = await phone.file();
  await phone.records.remove('match', id);
  await phone.take(file);
  expect((await phone.archive()).match[0].updatedAt).toBeGreaterThan(
    Number(storage.items.get(`member/match-deleted/${id}`)),
  );
});

test('an import onto a full disk fails instead of seeming to work', async () => {
  const [old, full] = [newPhone(), newPhone(memoryStorage(10))];
  old.play('A');
  await expect(full.take(await old.file())).rejects.toThrow('full');
  expect((await full.archive()).match).toEqual([]);
});

test.each([
  ['foreign', () => ''],
  ['foreign', () => 'null'],
  ['foreign', () => '{"matches":[]}'],
  ['damaged', (file) => file.slice(0, 200)],
  ['damaged', (file) => file.replace('"players":[', '"players":[3,')],
  ['damaged', (file) => file.replace(/^\{"format.*/m, '$&,$&')],
  ['newer', (file) => file.replace('"format":2', '"format":3')],
  ['newer', (file) => file.replace('"matches"', '"leagues":[],"matches"')],
  ['newer', (file) => file.replace('"target"', '"winBy":1,"target"')],
])('file %# is refused as %s', async (refusal, spoil) => {
  const phone = newPhone();
  phone.play('A');
  expect(await readArchive(spoil(await phone.file()), phone.records.device)).toBe(refusal);
});

const rowsOf = async (phone) =>
  writeResultsCsv(await phone.archive(), String)
    .split('\r\n')
    .slice(1, -1);

test('the results hold each finished match and each scored game once', async () => {
  const phone = newPhone();
  const [alone, live] = [phone.play(WON), phone.play(WON)];
  phone.play('AB');
  phone.play(WON, undefined, { copyOf: alone });
  const session = addSession(phone, [
    { scoreA: 11, scoreB: 0, matchId: live },
    { scoreA: 5, scoreB: 11 },
    {},
  ]);
  expect(await rowsOf(phone)).toEqual([
    `1,"Ana","A2","Bo","B2",A,11,0,,,,,,,,${alone}`,
    `2,"Ken",,"Ken (2)",,A,11,0,,,,,1,1,${session},${live}`,
    `2,"Ken",,"Ken (2)",,B,5,11,,,,,2,1,${session},`,
  ]);
});

test('a live game that was changed on the board counts as the board has it', async () => {
  const phone = newPhone();
  const matchId = phone.play(WON);
  const sessionId = addSession(phone, [{ matchId }]);
  phone.records.update(matchKind, matchId, (match) => ({ ...match, sessionId }));
  expect(await rowsOf(phone)).toEqual([`2,"Ken",,"Ken (2)",,A,11,0,,,,,1,1,${sessionId},${matchId}`]);
  phone.records.update(sessionKind, sessionId, score(FIRST_GAME, 3));
  expect(await rowsOf(phone)).toEqual([`2,"Ken",,"Ken (2)",,A,11,3,,,,,1,1,${sessionId},`]);
  phone.records.update(sessionKind, sessionId, (session) => setScore(session, FIRST_GAME, NO_SCORE));
  expect(await rowsOf(phone)).toEqual([]);
  await phone.records.remove('session', sessionId);
  expect(await rowsOf(phone)).toEqual([`1,"Ana","A2","Bo","B2",A,11,0,,,,,,,${sessionId},${matchId}`]);
});

test.each([
  ...['=A1', '+81', '-x', '@me', '＝A1', '007', '3/4', '1e5', 'TRUE', 'May 5'].map((name) => [
    name,
    `"'${name}"`,
  ]),
  ['May', '"May"'],
  ['Ken "Ace", Jr', '"Ken ""Ace"", Jr"'],
  ['x;=A1', `"x;'=A1"`],
])('the name %s stays text in a spreadsheet', async (name, cell) => {
  const phone = newPhone();
  phone.play(WON, [name, '', '', '']);
  expect((await rowsOf(phone))[0]).toContain(`1,${cell},"A2"`);
});
