import fs from 'node:fs';
import path from 'node:path';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { blankInMemory } from '../../testing/blankDatabase';
import { runBuiltCommand } from '../../testing/serverProcess';
import { temporaryFolder } from '../../testing/temporaryFolder';
import { MIGRATIONS } from '../../testing/testServer';
import { useTestServer } from '../../testing/useTestServer';
import { withOpened } from '../db/database';
import { openEmbedded } from '../db/embedded';
import { unpackArchive } from './archive';
import { copyFirstMigrations, loadRows, writeRowArchive } from './rowArchive';

const server = useTestServer();

async function firstRelease() {
  const [migrations, file] = [temporaryFolder(), path.join(temporaryFolder(), 'rows.tar.gz')];
  await copyFirstMigrations(MIGRATIONS, 1, migrations);
  return { migrations, file };
}

test("an earlier release's rows are migrated as they are restored, without another program's tables", async () => {
  const { migrations, file } = await firstRelease();
  await withOpened(openEmbedded(await blankInMemory(), migrations), async ({ db }) => {
    await db.execute(sql`insert into users (display_name, locale) values ('Mika', 'ja')`);
    await db.execute(sql`create table payroll as select 1 as wage`);
    await writeRowArchive(db, migrations, file);
  });
  const [unpacked, settings] = [temporaryFolder(), { DATA_DIR: temporaryFolder() }];
  await unpackArchive(file, unpacked);
  expect(['users', 'payroll'].filter((name) => fs.existsSync(path.join(unpacked, 'rows', name)))).toEqual([
    'users',
  ]);
  await runBuiltCommand(settings, 'restore', file);
  expect(await runBuiltCommand(settings, 'members')).toContain('Mika');
});

test("an earlier release neither backs up nor restores a later one's rows", async () => {
  const [{ migrations, file }, unpacked] = [await firstRelease(), temporaryFolder()];
  await expect(writeRowArchive(server.db, migrations, file)).rejects.toThrow('newer release');
  await writeRowArchive(server.db, MIGRATIONS, file);
  await unpackArchive(file, unpacked);
  await expect(loadRows(unpacked, migrations)).rejects.toThrow('newer release');
});

test.runIf(fs.existsSync('/dev/full'))('a full disk leaves no file, and no transaction open', async () => {
  const file = path.join(temporaryFolder(), 'rows.tar.gz');
  fs.symlinkSync('/dev/full', `${file}.partial`);
  await expect(writeRowArchive(server.db, MIGRATIONS, file)).rejects.toThrow('ENOSPC');
  expect(fs.readdirSync(path.dirname(file))).toEqual([]);
  expect((await server.guest.get('/health')).status).toBe(200);
});
