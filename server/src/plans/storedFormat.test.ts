import { randomUUID } from 'node:crypto';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/pglite';
import { expect, onTestFinished, test } from 'vitest';
import { blankInMemory } from '../../testing/blankDatabase';
import { MIGRATIONS } from '../../testing/testServer';
import { CASING } from '../db/database';
import { unseenNews } from '../notifications/inbox';
import { readPlan } from './readPlans';

test("the first release's plans, answers and waiting invitations come through the migrations", async () => {
  const [zoe, ana, bo, planId, inviteId] = Array.from({ length: 5 }, () => randomUUID());
  const [first, ...later] = readMigrationFiles({ migrationsFolder: MIGRATIONS }).map(({ sql }) =>
    sql.join(''),
  );
  const client = await blankInMemory();
  onTestFinished(() => client.close());
  await client.exec(`${first};
    insert into users (id, display_name, locale) values ('${zoe}', 'Zoe', 'en'), ('${ana}', 'Ana', 'en'), ('${bo}', 'Bo', 'en');
    insert into plans (id, owner_id, title, starts_at, ends_at, place_text, note, revision)
      values ('${planId}', '${zoe}', '練習', '2099-05-04T18:00:00.123Z', '2099-05-04T20:00Z', 'Park', 'Balls', 2);
    insert into plan_invites (id, plan_id, user_id, status, changed_since_answer) values
      (default, '${planId}', '${zoe}', 'invited', false),
      ('${inviteId}', '${planId}', '${ana}', 'invited', false),
      (default, '${planId}', '${bo}', 'attending', true);
    insert into notifications select id from plan_invites where user_id <> '${zoe}';`);
  for (const migration of later) await client.exec(migration);

  const db = drizzle(client, { casing: CASING });
  const facts = { title: '練習', startsAt: Date.parse('2099-05-04T18:00:00.123Z') };
  expect(await unseenNews(db, ana)).toMatchObject([
    { ...facts, id: inviteId, planId, kind: 'plan_invited', fromName: 'Zoe', announced: false },
  ]);
  expect(await unseenNews(db, bo)).toEqual([]);
  expect(await readPlan(db, bo, planId)).toMatchObject({
    ...facts,
    ownerId: zoe,
    changedSinceAnswer: true,
    movedRevision: 2,
  });
});
