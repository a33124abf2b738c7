import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const root = path.resolve(import.meta.dirname, '../..');

process.env.EXPO_OFFLINE = '1';
process.env.EXPO_NO_TELEMETRY = '1';
process.env.PATH = [path.join(root, 'node_modules/.bin'), process.env.PATH].join(path.delimiter);

function spawnOptions({ cwd = '.', env = {} } = {}) {
  return {
    cwd: path.join(root, cwd),
    env: { ...process.env, ...env },
    stdio: 'inherit',
    // npm and its tools are .cmd files on Windows.
    shell: process.platform === 'win32',
  };
}

/** Runs a command in the repository, and exits with its status when it fails. */
export function run(command, args, options) {
  const { status, error } = spawnSync(command, args, spawnOptions(options));
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
}

/** Runs commands side by side, and exits once they are done if any failed. */
export async function runTogether(...commands) {
  const endings = await Promise.all(
    commands.map(([command, ...args]) => once(spawn(command, args, spawnOptions()), 'exit')),
  );
  if (endings.some(([status]) => status !== 0)) process.exit(1);
}
