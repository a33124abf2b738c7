import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { onlyRow, withOpened, type Database } from '../db/database';
import { LOG_FOLDER } from '../db/diskDatabase';
import { openFolder } from '../db/embedded';
import { writeArchive } from './archive';
import { fillTables, layoutOf, tablesOf, withSnapshot, type Table } from './copyTables';

// PostgreSQL's files cannot be read, so its backup holds rows: `rows/<table>/<batch>.json`, and last a manifest.

const ROWS = 'rows';
const MANIFEST = `${ROWS}/manifest.json`;
const JOURNAL = 'meta/_journal.json';
const TOO_NEW = 'a newer release wrote it. Restore it with that release.';

const manifestSchema = z.strictObject({
  /** How many migrations the tables had been through. */
  migrated: z.int().positive(),
  batches: z.record(z.string(), z.int()),
  sequences: z.strictObject({ name: z.string(), value: z.string() }).array(),
});

type Journal = { entries: { tag: string }[] };

const batchName = (table: Table, number: number): string => `${ROWS}/${table.name}/${number}.json`;

async function readJson<Content>(folder: string, name: string): Promise<Content> {
  return JSON.parse(await fs.readFile(path.join(folder, name), 'utf8')) as Content;
}

/** A shared PostgreSQL may hold other programs' tables too, so ours are those that the last migration lists. */
async function ownTables(db: Database, migrations: string): Promise<{ migrated: number; tables: Table[] }> {
  const { entries } = await readJson<Journal>(migrations, JOURNAL);
  const { rows } = await db.execute<{ migrated: number }>(
    sql`select count(*)::int as migrated from drizzle.__drizzle_migrations`,
  );
  if (onlyRow(rows).migrated > entries.length)
    throw new Error('A newer release has changed this database. Back it up with that release.');
  const [number] = entries.at(-1)!.tag.split('_');
  const listed = await readJson<{ tables: object }>(migrations, `meta/${number}_snapshot.json`);
  const tables = (await tablesOf(db)).filter(({ name }) => `public.${name}` in listed.tables);
  if (tables.length < Object.keys(listed.tables).length)
    throw new Error('The database lacks some of its tables.');
  return { migrated: entries.length, tables };
}

export async function writeRowArchive(db: Database, migrations: string, file: string): Promise<void> {
  const { migrated, tables } = await ownTables(db, migrations);
  await writeArchive(file, (pack) =>
    withSnapshot(db, async (snapshot) => {
      function addFile(name: string, text: string): Promise<void> {
        const bytes = Buffer.from(text);
        return pipeline([bytes], pack.entry({ name, size: bytes.length, mode: 0o600 }));
      }
      const batches: Record<string, number> = {};
      for (const table of tables) {
        let count = 0;
        for await (const batch of snapshot.batchesOf(table)) await addFile(batchName(table, count++), batch);
        batches[table.name] = count;
      }
      await addFile(MANIFEST, JSON.stringify({ migrated, batches, sequences: await snapshot.sequences() }));
    }),
  );
}

export function holdsRows(folder: string): boolean {
  return existsSync(path.join(folder, MANIFEST));
}

export async function copyFirstMigrations(migrations: string, count: number, folder: string): Promise<void> {
  const { entries } = await readJson<Journal>(migrations, JOURNAL);
  if (count > entries.length) throw new Error(TOO_NEW);
  await fs.cp(migrations, folder, { recursive: true });
  await fs.writeFile(path.join(folder, JOURNAL), JSON.stringify({ entries: entries.slice(0, count) }));
}

/** Turns unpacked rows into an embedded database of the release that wrote them, which is then migrated like any other. */
export async function loadRows(folder: string, migrations: string): Promise<void> {
  const { data: manifest } = manifestSchema.safeParse(await readJson(folder, MANIFEST));
  if (!manifest) throw new Error(TOO_NEW);
  const [earlier, database] = [path.join(folder, ROWS, '.migrations'), path.join(folder, ROWS, '.database')];
  await copyFirstMigrations(migrations, manifest.migrated, earlier);

  const { batches, sequences } = manifest;
  async function* batchesOf(table: Table): AsyncGenerator<string> {
    const count = batches[table.name];
    if (count === undefined) throw new Error(`it lacks the table ${table.name}`);
    for (let number = 0; number < count; number++) {
      const file = path.join(folder, batchName(table, number));
      yield await fs.readFile(file, 'utf8');
      await fs.rm(file);
    }
  }
  const { spare } = await withOpened(openFolder(database, earlier), async ({ db, disk }) => {
    await fillTables(db, await layoutOf(db), { batchesOf, sequences: async () => sequences });
    await disk.shortenLog();
    return disk.logFiles();
  });
  // Loading leaves as much spare log as data. Closing may have written to the first file of it.
  for (const name of spare.slice(1)) await fs.rm(path.join(database, LOG_FOLDER, name));
  for (const name of await fs.readdir(database))
    await fs.rename(path.join(database, name), path.join(folder, name));
  await fs.rm(path.join(folder, ROWS), { recursive: true });
}
