import { once } from 'node:events';
import http from 'node:http';
import { json } from 'node:stream/consumers';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startBuiltServer, type BuiltServer } from '../testing/builtServer';
import { runBuiltCommand } from '../testing/serverProcess';

const logs: string[] = [];
let server: BuiltServer;

beforeAll(async () => {
  server = await startBuiltServer({ LOG_LEVEL: 'debug' }, (line) => logs.push(line));
});
afterAll(async () => {
  await server.stop();
});

test('a bad setting or command stops it with the reason', async () => {
  await expect(runBuiltCommand({ PORT: 'eighty' })).rejects.toThrow('PORT');
  await expect(server.runCommand('dance')).rejects.toThrow('no command named dance');
});

test('a second server on the same DATA_DIR refuses to start, and the first goes on', async () => {
  await expect(runBuiltCommand(server.settings)).rejects.toThrow('is in use by another process');
  expect((await server.guest.get('/health')).status).toBe(200);
});

test('logs are JSON, and hold no token from a header, body, path or query', async () => {
  const member = await server.signIn();
  const secret = 'SecretInviteToken12345';
  await server.guest.post('/auth/google', { idToken: secret });
  for (const address of [`/invite/${secret}`, `/assist?code=${secret}`, `/media/${secret}`, `/${secret}%E0`])
    await member.request('GET', address, undefined, { accept: 'text/html', referer: address });
  await member.get('/api/me');

  await expect
    .poll(() => logs.map((line) => JSON.parse(line)), { timeout: 30_000 })
    .toContainEqual(expect.objectContaining({ route: '/api/me', status: 200, member: member.id }));
  for (const token of [secret, member.token]) expect(logs.join()).not.toContain(token);
});

test('a signal lets the request in hand finish, and commands work while it is stopped', async () => {
  const member = await server.signIn();
  const request = http.request(`${server.url}/api/me`, {
    method: 'PATCH',
    headers: {
      authorization: `Bearer ${member.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(request, 'continue');
  const exitCode = server.halt('SIGTERM');
  await expect.poll(() => logs.join(), { timeout: 30_000 }).toContain('shutting down');
  const [response] = await once(request.end('{"displayName":"Last word"}'), 'response');
  expect(await json(response)).toMatchObject({ displayName: 'Last word' });
  expect(await exitCode).toBe(0);

  expect(await server.runCommand('members', 'Last word')).toContain(member.id);
  await server.resume();
});

test('a killed server starts again at once, with what it acknowledged', async () => {
  const member = await server.signIn();
  await server.halt('SIGKILL');
  await server.resume();
  expect((await member.get('/api/me')).status).toBe(200);
});
