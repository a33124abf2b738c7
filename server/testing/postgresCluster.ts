import { execFile, execFileSync } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import net, { type AddressInfo } from 'node:net';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** The folder with `initdb`: POSTGRES_BIN, or the newest that Debian's packages installed. */
export function postgresBin(): string | undefined {
  if (process.env.POSTGRES_BIN) return process.env.POSTGRES_BIN;
  return (fs.existsSync(DEBIAN_VERSIONS) ? fs.readdirSync(DEBIAN_VERSIONS) : [])
    .sort((a, b) => Number(b) - Number(a))
    .map((version) => path.join(DEBIAN_VERSIONS, version, 'bin'))
    .find((bin) => fs.existsSync(path.join(bin, 'initdb')));
}

async function freePort(): Promise<number> {
  const probe = net.createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser() {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string) => Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
  return { uid: id('-u'), gid: id('-g') };
}

/** A PostgreSQL of its own on loopback, which a test may stop and start. `remove` ends it and deletes it. */
export async function startPostgresCluster() {
  const bin = postgresBin();
  if (!bin) throw new Error('PostgreSQL is not installed. Install it, or set POSTGRES_BIN.');
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'pickleball-postgres-'));
  const user = unprivilegedUser();
  if (user) fs.chownSync(folder, user.uid, user.gid);
  const env = { ...process.env, PGDATA: path.join(folder, 'data') };
  const run = (program: string, ...args: string[]) =>
    promisify(execFile)(path.join(bin, program), args, { ...user, cwd: folder, env });

  const port = await freePort();
  const options = `-p ${port} -h 127.0.0.1 -k ${folder} -N 200`;
  const start = () => run('pg_ctl', 'start', '--wait', '--log', 'log', '--options', options);
  /** `immediate` is a crash: the next start recovers from the write-ahead log. */
  const stop = (mode: 'fast' | 'immediate' = 'fast') => run('pg_ctl', 'stop', '--wait', '--mode', mode);
  await run(
    'initdb',
    '--username=postgres',
    '--auth=trust',
    '--encoding=UTF8',
    '--locale=C.UTF-8',
    '--no-sync',
  );
  await start();

  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    async restart(mode?: 'fast' | 'immediate') {
      await stop(mode);
      await start();
    },
    async remove() {
      if (fs.existsSync(path.join(env.PGDATA, 'postmaster.pid'))) await stop('immediate');
      fs.rmSync(folder, { recursive: true });
    },
  };
}
