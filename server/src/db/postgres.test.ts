import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { startBuiltServer } from '../../testing/builtServer';
import { createClient } from '../../testing/client';
import { postgresBin, startPostgresCluster } from '../../testing/postgresCluster';
import { MIGRATIONS } from '../../testing/testServer';
import { createThrowawayDatabase } from '../../testing/throwawayDatabase';
import { openPostgres } from './postgres';

describe.runIf(process.env.TEST_DATABASE_URL && postgresBin())('on a PostgreSQL of its own', () => {
  let cluster: Awaited<ReturnType<typeof startPostgresCluster>>;
  beforeAll(async () => {
    cluster = await startPostgresCluster();
  });
  afterAll(() => cluster.remove());

  const newDatabase = async () => (await createThrowawayDatabase(cluster.url)).url;
  async function serve(DATABASE_URL: string, onLog?: (line: string) => void) {
    const server = await startBuiltServer({ DATABASE_URL }, onLog);
    onTestFinished(server.stop);
    return server;
  }

  test('instances that start together migrate once', async () => {
    const url = await newDatabase();
    const connections = await Promise.all([1, 2, 3, 4].map(() => openPostgres(url, 2, MIGRATIONS)));
    const { rows } = await connections[0].pool.query(
      'select count(*) - count(distinct hash) as repeats from drizzle.__drizzle_migrations',
    );
    await Promise.all(connections.map(({ close }) => close()));
    expect(rows).toEqual([{ repeats: '0' }]);
  });

  test('two instances share sign-ins, sign-outs and photos', async () => {
    const url = await newDatabase();
    const [first, second] = await Promise.all([serve(url), serve(url)]);
    const member = await first.signIn();
    const there = createClient(second.url, member.token);
    const { avatarUrl } = (await there.patch('/api/me', { avatarKey: await member.uploadPhoto() })).body;
    expect((await there.get(avatarUrl)).status).toBe(200);
    await member.post('/auth/sign-out');
    expect((await there.get('/api/me')).status).toBe(401);
  });

  test('the server answers 503 while PostgreSQL restarts under load, then recovers', async () => {
    const logs: string[] = [];
    const server = await serve(await newDatabase(), (line) => logs.push(line));
    const member = await server.signIn();
    const rename = async () => (await member.patch('/api/me', { displayName: 'Private name' })).status;
    const seen = new Set<number>();
    let isBusy = true;
    const load = Array.from({ length: 12 }, async () => {
      while (isBusy) seen.add(await rename());
    });

    for (const mode of ['fast', 'immediate'] as const) {
      await cluster.stop(mode);
      expect((await server.guest.get('/health')).body.code).toBe('unavailable');
      await cluster.start();
      await expect.poll(rename, { timeout: 30_000 }).toBe(200);
    }
    isBusy = false;
    await Promise.all(load);

    expect([...seen].sort()).toEqual([200, 503]);
    expect(logs.join()).not.toContain('Private name');
    // Closing the pool waits for every connection, so one that leaked would show here.
    expect(await server.halt()).toBe(0);
  });

  test('pg_dump of the running server restores into a new database', async () => {
    const [original, copy] = [await newDatabase(), await newDatabase()];
    const member = await (await serve(original)).signIn('Backed up');
    const key = await member.uploadPhoto();
    const dump = execFileSync(path.join(postgresBin(), 'pg_dump'), ['--format=custom', original]);
    execFileSync(
      path.join(postgresBin(), 'pg_restore'),
      ['--no-owner', '--single-transaction', `--dbname=${copy}`],
      {
        input: dump,
      },
    );

    const again = createClient((await serve(copy)).url, member.token);
    expect((await again.get('/api/me')).body.displayName).toBe('Backed up');
    expect((await again.get(`/media/${key}`)).bytes).toEqual((await member.get(`/media/${key}`)).bytes);
  });
});
