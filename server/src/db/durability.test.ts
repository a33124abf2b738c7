import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { blankDataDir } from '../../testing/blankDatabase';
import { startBuiltServer } from '../../testing/builtServer';
import { expectOk, photoForm } from '../../testing/client';
import { runBuiltCommand } from '../../testing/serverProcess';
import { temporaryFolder } from '../../testing/temporaryFolder';
import { MIGRATIONS } from '../../testing/testServer';
import { newMatch, syncRequest, uploadOf } from '../replica/testing/records';
import { withOpened } from './database';
import { databaseFolderIn, openFolder } from './embedded';

const works = (program, ...args) => spawnSync(program, args).status === 0;
const OWN_MOUNTS = ['unshare', '--map-root-user', '--mount'];
const MEGABYTE = 2 ** 20;

test.runIf(works('strace', '-o/dev/null', 'true'))(
  'a commit is flushed before it is acknowledged, and so are tables and folders at a checkpoint',
  async () => {
    const trace = path.join(temporaryFolder(), 'trace');
    const strace = ['strace', '-D', '-y', '-e', 'trace=fsync,pwrite64,write,writev', '-o', trace];
    const server = await startBuiltServer({}, undefined, strace);
    onTestFinished(server.stop);
    const member = await server.signIn();
    const start = fs.statSync(trace).size;
    for (let count = 0; count < 3; count++)
      expectOk(await member.post('/api/sync', syncRequest([uploadOf(newMatch())])));
    await server.halt();

    const calls = fs.readFileSync(trace, 'utf8').slice(start);
    const steps = {
      write: /^pwrite64\(.*pg_wal/,
      flush: /^fsync\(.*pg_wal\/\w+>\) += 0/,
      answer: /HTTP\/1.1 200/,
    };
    const order = calls
      .split('\n')
      .flatMap((call) => Object.keys(steps).filter((name) => steps[name].test(call)));
    expect(order.join(' ')).toMatch(/((write )+flush answer ){3}/);
    expect(calls).toMatch(/^fsync\(\d+<.*\/base\/\d+\/\d+>\) += 0/m);
    expect(calls).toMatch(/^fsync\(\d+<.*\/pg_xact>\) += 0/m);
  },
);

test.runIf(works(...OWN_MOUNTS, 'mount', '-t', 'tmpfs', 'none', os.tmpdir()))(
  'on a nearly full disk writes get a 503, reads and backups go on, and it recovers by itself',
  async () => {
    const mount = 'mount -t tmpfs -o size=160m none "$DATA_DIR" && exec "$@"';
    const server = await startBuiltServer({}, () => {}, [...OWN_MOUNTS, 'sh', '-c', mount, 'sh']);
    onTestFinished(server.stop);
    const member = await server.signIn();
    const upload = () => member.post('/api/sync', syncRequest([uploadOf(newMatch())]));
    expectOk(await upload());
    const volume = `/proc/${server.pid()}/root${server.settings.DATA_DIR}`;
    function leaveFree(megabytes) {
      const { bavail, bsize } = fs.statfsSync(volume);
      fs.appendFileSync(`${volume}/filler`, Buffer.alloc(bavail * bsize - megabytes * MEGABYTE));
    }

    leaveFree(14);
    for (const answer of [await upload(), await member.post('/media', await photoForm())])
      expect(answer).toMatchObject({ status: 503, body: { code: 'storage_full' } });
    expect(await server.guest.get('/health')).toMatchObject({
      status: 200,
      body: { status: 'storage_full' },
    });
    expect((await member.get('/api/me')).status).toBe(200);
    expect(expectOk(await member.post('/api/sync', syncRequest())).changes).toHaveLength(1);

    leaveFree(1);
    const backUp = (file) => runBuiltCommand({ DATA_DIR: volume }, 'backup', file);
    await expect(backUp(`${server.settings.DATA_DIR}/cut.tar.gz`)).rejects.toThrow('The disk is full');
    expect(fs.readdirSync(volume).filter((name) => name.startsWith('cut'))).toEqual([]);
    expect(await backUp(path.join(temporaryFolder(), 'whole.tar.gz'))).toContain('Wrote');

    fs.rmSync(`${volume}/filler`);
    expect((await upload()).status).toBe(200);
    expect((await server.guest.get('/health')).body).toEqual({ status: 'ok' });
  },
);

test('the log stays short while the database is open', async () => {
  const dataDir = await blankDataDir();
  onTestFinished(() => fs.rmSync(dataDir, { recursive: true }));
  await withOpened(openFolder(databaseFolderIn(dataDir), MIGRATIONS), async ({ disk }) => {
    for (let count = 0; count < 8; count++) {
      await disk.query(`select pg_logical_emit_message(true, '', repeat('x', ${10 * MEGABYTE}))`);
      await disk.shortenLog();
    }
    await disk.vacuum();
    expect(fs.readdirSync(`${disk.folder}/pg_wal`).filter((name) => /^\d/.test(name)).length).toBeLessThan(4);
  });
});
