import fs from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { blankInMemory } from '../../testing/blankDatabase';
import { startBuiltServer } from '../../testing/builtServer';
import { expectOk } from '../../testing/client';
import { addSamples } from '../../testing/demo/samples';
import { openAsFirstRelease } from '../../testing/firstRelease';
import { runBuiltCommand } from '../../testing/serverProcess';
import { temporaryFolder } from '../../testing/temporaryFolder';
import { MIGRATIONS } from '../../testing/testServer';
import { createThrowawayDatabase } from '../../testing/throwawayDatabase';
import { connect } from '../db/connect';
import { withOpened } from '../db/database';
import { newMatch, syncRequest, uploadOf } from '../replica/testing/records';
import { readSettings } from '../settings';

const newFile = () => path.join(temporaryFolder(), 'backup.tar.gz');
const newDataDir = () => ({ DATA_DIR: temporaryFolder() });

/** The kind of database that this run of the tests is for. */
async function newDatabase() {
  if (!process.env.TEST_DATABASE_URL) return newDataDir();
  const { url, drop } = await createThrowawayDatabase(process.env.TEST_DATABASE_URL);
  onTestFinished(drop);
  return { DATABASE_URL: url };
}

function everyRow(settings) {
  return withOpened(connect(readSettings(settings), MIGRATIONS), ({ db }) =>
    db.transaction(async (tx) => {
      const run = async (statement) => (await tx.execute(sql.raw(statement))).rows;
      await run(`set local time zone 'UTC'`);
      const tables = {};
      for (const { tablename } of await run(`select tablename from pg_tables where schemaname = 'public'`)) {
        const rows = await run(
          `select to_jsonb(each) as row from ${tablename} each order by each::text collate "C"`,
        );
        tables[tablename] = rows.map(({ row }) => row);
      }
      return tables;
    }),
  );
}

let server;
beforeAll(async () => {
  server = await startBuiltServer();
  await addSamples(server);
});
afterAll(() => server.stop());

test('a backup taken while members sync holds one moment, with all that was acknowledged before it', async () => {
  const member = await server.signIn();
  const upload = async () => expectOk(await member.post('/api/sync', syncRequest([uploadOf(newMatch())])));
  await upload();
  const file = newFile();
  let isDone = false;
  const backup = server.runCommand('backup', file).finally(() => (isDone = true));
  while (!isDone) await upload().then(() => sleep(50));
  await backup;

  const settings = await newDatabase();
  await runBuiltCommand(settings, 'restore', file);
  const tables = await everyRow(settings);
  const isTheirs = (row) => row.owner_id === member.id;
  const { latest } = tables.sync_accounts.find(isTheirs);
  expect(latest).toBeGreaterThan(1);
  expect(tables.synced_records.filter(isTheirs)).toHaveLength(latest);
});

test('every row comes back, also through a second backup, and nothing is overwritten', async () => {
  const [file, second, settings, embedded] = [newFile(), newFile(), await newDatabase(), newDataDir()];
  await server.halt();
  await server.runCommand('backup', file);
  await expect(server.runCommand('backup', file)).rejects.toThrow('already exists');
  const original = await everyRow(server.settings);
  expect(original.media).toHaveLength(1);

  expect(await runBuiltCommand(settings, 'restore', file)).toContain(`Members: ${original.users.length}`);
  await expect(runBuiltCommand(settings, 'restore', file)).rejects.toThrow(
    /Move it away|Choose an empty one/,
  );
  expect(await everyRow(settings)).toEqual(original);
  await runBuiltCommand(settings, 'backup', second);
  await runBuiltCommand(embedded, 'restore', second);
  expect(await everyRow(embedded)).toEqual(original);
});

test('a backup of release 1.0 restores, and a cut or wrong file leaves nothing', async () => {
  const released = await blankInMemory();
  const backup = await withOpened(openAsFirstRelease(released), async () => {
    await released.exec(`insert into users (display_name, locale) values ('Mika', 'ja')`);
    await released.exec('checkpoint');
    return Buffer.from(await (await released.dumpDataDir('gzip')).arrayBuffer());
  });

  const [file, settings] = [newFile(), await newDatabase()];
  await expect(runBuiltCommand(settings, 'restore', file)).rejects.toThrow('There is no file or folder at');
  for (const bytes of [backup.subarray(0, -20), 'notes']) {
    fs.writeFileSync(file, bytes);
    await expect(runBuiltCommand(settings, 'restore', file)).rejects.toThrow('could not be restored');
  }
  fs.writeFileSync(file, backup);
  await runBuiltCommand(settings, 'restore', file);
  expect(await runBuiltCommand(settings, 'members')).toContain('Mika');
});

test('a backup from the wrong folder is refused', async () => {
  await expect(runBuiltCommand(newDataDir(), 'backup', newFile())).rejects.toThrow('There is no database');
});
