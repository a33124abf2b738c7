import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import type { PGlite } from '@electric-sql/pglite';
import { openEmbedded } from '../src/db/embedded';
import { MIGRATIONS } from './testServer';

/** Opens a blank database with the tables of release 1.0, which had only the first migration. */
export async function openAsFirstRelease(blank: PGlite): ReturnType<typeof openEmbedded> {
  const firstOnly = await fs.mkdtemp(path.join(os.tmpdir(), 'pickleball-migrations-'));
  await fs.cp(MIGRATIONS, firstOnly, { recursive: true });
  const journalFile = path.join(firstOnly, 'meta/_journal.json');
  const journal = JSON.parse(await fs.readFile(journalFile, 'utf8'));
  await fs.writeFile(journalFile, JSON.stringify({ ...journal, entries: journal.entries.slice(0, 1) }));
  return openEmbedded(blank, firstOnly).finally(() => fs.rm(firstOnly, { recursive: true }));
}
