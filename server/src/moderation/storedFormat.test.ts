import { randomUUID } from 'node:crypto';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/pglite';
import { expect, onTestFinished, test } from 'vitest';
import { blankInMemory } from '../../testing/blankDatabase';
import { MIGRATIONS } from '../../testing/testServer';
import { CASING } from '../db/database';
import { deleteReview, saveReview } from '../venues/reviews';
import { listReported } from './reports';

test('a report filed in the first release still waits, and outlasts a repost', async () => {
  const [author, reader, venueId, id] = Array.from({ length: 4 }, () => randomUUID());
  const [first, ...later] = readMigrationFiles({ migrationsFolder: MIGRATIONS });
  const client = await blankInMemory();
  onTestFinished(() => client.close());
  await client.exec(`${first.sql.join('')};
    insert into users (id, display_name, locale) values ('${author}', 'Zoe', 'en'), ('${reader}', 'Ana', 'en');
    insert into venues values ('${venueId}', 'Quay', 1, 2, '', false, null, '10000 20000 quay', 'quay', '{}');
    insert into reviews values ('${id}', '${venueId}', '${author}', 1, 'Rude', '{}');
    insert into reports values ('review', '${id}', '${reader}', 'abuse', now(), '${author}', '${id}');`);
  for (const { sql } of later) await client.exec(sql.join(''));

  const db = drizzle(client, { casing: CASING });
  expect((await listReported(db, 0)).items).toMatchObject([{ id, text: 'Rude' }]);
  await deleteReview(db, author, venueId);
  await saveReview(db, author, venueId, { rating: 1, text: 'Ruder', photoKeys: [] });
  expect((await listReported(db, 0)).items).toMatchObject([{ text: 'Ruder', reasons: ['abuse'] }]);
});
