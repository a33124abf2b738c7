import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

/** Starts the built server on a free loopback port. */
export async function startServer() {
  const child = spawn(process.execPath, [path.join(import.meta.dirname, '../../dist/server/main.js')], {
    env: { ...process.env, PORT: '0', HOST: '127.0.0.1' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  for await (const line of createInterface(child.stdout)) {
    const url = line.match(/is at (http\S+)/)?.[1];
    if (!url) continue;
    const stop = async () => {
      child.kill();
      await once(child, 'exit');
    };
    return { url, stop };
  }
  throw new Error('The server stopped before it printed its address');
}
