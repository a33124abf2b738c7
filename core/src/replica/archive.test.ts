import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { DOUBLES, rallies } from '../scoring/testing/fixtures';
import { gatherArchive, importArchive, readArchive, writeArchive } from './archive';
import { matchKind } from './matchKind';
import { createRepository } from './repository';
import { writeResultsCsv } from './resultsCsv';
import { sessionKind } from './sessionKind';
import { memoryStorage } from './testing/memoryDisk';

function newPhone(storage = memoryStorage()) {
  const records = createRepository({
    disk: storage.connect(),
    clock: Date,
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
  });
  old.records.update(matchKind, id, (match) => ({ ...match, log: rallies('ABB') }));
  expect(await next.take(await old.file())).toEqual({ added: 0, updated: 1, known: 1 });
  expect(await next.take(first)).toEqual({ added: 0, updated: 0, known: 2 });
  expect(await next.file()).toBe(await old.file());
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
