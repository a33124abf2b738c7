import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

const MAIN = path.join(import.meta.dirname, '../../dist/server/main.js');

export const QUIET_SETTINGS = { LOG_LEVEL: 'error', TILE_URL: 'none', REQUESTS_PER_MINUTE: '1000000' };

/** Nothing is inherited, so a developer's own DATABASE_URL is never used by a test. */
function environmentWith(settings: NodeJS.ProcessEnv): NodeJS.ProcessEnv {
  return { PATH: process.env.PATH, ...QUIET_SETTINGS, PORT: '0', HOST: '127.0.0.1', ...settings };
}

/** Runs the built command. Resolves to what it printed, or rejects with its error. */
export async function runBuiltCommand(settings: NodeJS.ProcessEnv, ...argv: string[]): Promise<string> {
  return (await promisify(execFile)(process.execPath, [MAIN, ...argv], { env: environmentWith(settings) }))
    .stdout;
}

/** Starts the built server on loopback. `settings` must name a DATA_DIR or a DATABASE_URL. `wrapper` execs it. */
export async function startServerProcess(
  settings: NodeJS.ProcessEnv,
  onLog: (line: string) => void = console.error,
  wrapper: string[] = [],
) {
  const [program, ...args] = [...wrapper, process.execPath, MAIN];
  const child = spawn(program, args, {
    env: environmentWith(settings),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const closed = once(child, 'close');
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const address = line.match(/^Pickleball Scoreboard is at (\S+)/)?.[1];
      if (address) resolve(address);
      else onLog(line);
    });
    closed.then(() => reject(new Error('The server stopped before it printed its address')), reject);
  });
  return {
    url,
    pid: child.pid!,
    /** Resolves to the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
      child.kill(signal);
      return (await closed)[0];
    },
  };
}
