import { drizzle } from 'drizzle-orm/pglite';
import { migrate } from 'drizzle-orm/pglite/migrator';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { scoreMatch } from '@pickleball/core/scoring/scoreMatch';
import { blankInMemory } from '../../testing/blankDatabase';
import { openAsFirstRelease } from '../../testing/firstRelease';
import { MIGRATIONS } from '../../testing/testServer';
import { exchange } from './exchange';
// Never edit these: they are what the first release left on devices and servers.
import deviceItems from './testing/fixtures/device-format-1.json';
import serverRows from './testing/fixtures/server-format-1.json';
import { memoryStorage, simulateDevice } from './testing/simulatedDevice';

const ownerId = serverRows.users[0].id;
let connection;

/** The rows go into the first release's tables, and every later migration then runs over them. */
beforeAll(async () => {
  const embedded = await blankInMemory();
  connection = await openAsFirstRelease(embedded);

  for (const [table, rows] of Object.entries(serverRows)) {
    const columns = Object.keys(rows[0]).join();
    await embedded.query(
      `insert into ${table} (${columns}) select ${columns} from json_populate_recordset(null::${table}, $1)`,
      [JSON.stringify(rows)],
    );
  }
  await migrate(drizzle(embedded), { migrationsFolder: MIGRATIONS });
});
afterAll(() => connection?.close());

const member = {
  id: ownerId,
  post: async (_path, request) => ({ status: 200, body: await exchange(connection.db, ownerId, request) }),
};

/** Each match by its first player, with the call, or the winner once it is over. */
async function standings(device) {
  return (await device.contents())
    .map(({ players, setup, log, copyOf }) => {
      const { call, winner } = scoreMatch(setup, log);
      return `${players[0].name}${copyOf ? ' (copy)' : ''}: ${winner === null ? call : `team ${winner} won`}`;
    })
    .sort();
}

test('the server opens rows of format 1 and hands them to a new device', async () => {
  const laptop = simulateDevice(member);
  await laptop.sync();
  expect(await standings(laptop)).toEqual([
    'Finished A: team 0 won',
    'Player 1 (copy): 1-0-2',
    'Player 1: 2-0-2',
    '分析: 7-4-1',
  ]);
  const analysed = (await laptop.contents()).find(({ mode }) => mode === 'analysis');
  expect(analysed.log[1].shots[1]).toEqual({
    player: 2,
    kind: 'hit',
    x: 0.25,
    y: 0.125,
    source: 'assistant',
  });
  const [session] = await laptop.contents('session');
  expect(session.rounds[0].courts[0]).toMatchObject({ scoreA: 11, scoreB: 6 });
});

test('a device opens storage of format 1, and uploads only what was waiting', async () => {
  const storage = memoryStorage();
  for (const [key, value] of Object.entries(deviceItems)) storage.loose.set(key, value);
  expect(await standings(simulateDevice(undefined, { storage }))).toEqual(['Guest 1: 0-2-1']);

  const phone = simulateDevice(member, { storage });
  const uploads = [];
  phone.network = (send, request) => (uploads.push(...request.uploads), send());
  await phone.sync();
  expect(uploads).toHaveLength(2);
  expect(await standings(phone)).toEqual([
    'Finished A: team 0 won',
    'Guest 1: 0-2-1',
    'Player 1 (copy): 1-0-2',
    'Player 1: 3-0-2',
    '分析: 7-4-1',
  ]);
  expect(await phone.contents('session')).toMatchObject([{ format: 'singles', courts: 1 }]);
});
