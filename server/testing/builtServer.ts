import fs from 'node:fs/promises';
import { blankDataDir } from './blankDatabase';
import { createClient } from './client';
import { startIdentityProvider } from './identityProvider';
import { runBuiltCommand, startServerProcess } from './serverProcess';
import { signIn } from './signIn';

export type BuiltServer = Awaited<ReturnType<typeof startBuiltServer>>;

/** The built server with the stand-in identity provider, on a throwaway DATA_DIR unless given a DATABASE_URL. */
export async function startBuiltServer(
  environment: NodeJS.ProcessEnv = {},
  onLog?: (line: string) => void,
  wrapper?: string[],
) {
  const [provider, dataDir] = await Promise.all([startIdentityProvider(), blankDataDir()]);
  const settings = { ...provider.settings, DATA_DIR: dataDir, ...environment };
  const cleanUp = () => Promise.all([provider.close(), fs.rm(dataDir, { recursive: true })]);
  let running = await startServerProcess(settings, onLog, wrapper).catch(async (error) => {
    await cleanUp();
    throw error;
  });
  const { url } = running;

  return {
    url,
    provider,
    pid: () => running.pid,
    settings,
    guest: createClient(url),
    signIn: (name?: string, subject?: string) => signIn(url, provider, name, subject),
    runCommand: (...argv: string[]) => runBuiltCommand(settings, ...argv),
    /** Ends the process and keeps its data. Resolves to the exit code. */
    halt: (signal?: NodeJS.Signals) => running.stop(signal),
    /** Starts it again at the same address. */
    async resume() {
      running = await startServerProcess({ ...settings, PORT: new URL(url).port }, onLog);
    },
    async stop() {
      await running.stop();
      await cleanUp();
    },
  };
}
