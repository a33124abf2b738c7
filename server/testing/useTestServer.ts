import { afterAll, beforeAll } from 'vitest';
import { startTestServer, type TestServer } from './testServer';

/** One server for the file's tests. Its fields are there once the first test starts. */
export function useTestServer(environment?: NodeJS.ProcessEnv): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(environment));
  });
  afterAll(() => server.close?.());
  return server;
}
