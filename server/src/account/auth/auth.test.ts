import { createHash, randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createClient } from '../../../testing/client';
import { useTestServer } from '../../../testing/useTestServer';
import { readSettings } from '../../settings';
import { revokeLeftOverGrants } from './appleGrants';
import { appleGrants } from './tables';

const server = useTestServer();
const sha256 = (text: string) => createHash('sha256').update(text).digest('hex');

test.each([
  ['its secret', sha256('secret'), 'secret', 200],
  ['another secret', sha256('secret'), 'guess', 401],
  ['the hash that anyone can read in it', sha256('secret'), sha256('secret'), 401],
  ['no secret', sha256('secret'), undefined, 401],
  ['a secret it was not made for', undefined, 'secret', 401],
])('a token sent with %s', async (_case, claim, nonce, status) => {
  const idToken = await server.provider.mint('google', { nonce: claim });
  expect((await server.guest.post('/auth/google', { idToken, nonce })).status).toBe(status);
});

describe("a provider's answer", () => {
  const post = (fields: Record<string, string>) =>
    fetch(`${server.url}/auth/return`, {
      method: 'POST',
      body: new URLSearchParams(fields),
      redirect: 'manual',
    });
  const user = '"></body><script>山田\r\n</script>';

  test('reaches a browser as text, and signs nobody in', async () => {
    const response = await post({ state: 'web.1', user });
    const page = await response.text();
    expect(page.match(/<script>/g)).toHaveLength(1);
    expect(JSON.parse(decodeURIComponent(page.match(/data-answer="([^"]*)"/)![1]!))).toEqual({
      state: 'web.1',
      user,
    });
    expect(response.headers.get('cache-control')).toBe('no-store');
    expect(response.headers.get('set-cookie')).toBeNull();
  });

  test("reaches a phone only at the app's own address", async () => {
    const response = await post({ state: 'app.1', user, redirect_uri: 'https://elsewhere.example' });
    const [address, answer] = response.headers.get('location')!.split('#');
    expect([response.status, address]).toEqual([303, 'pickleball://sign-in-return']);
    expect(JSON.parse(decodeURIComponent(answer!))).toEqual({ state: 'app.1', user });
  });

  test('is refused without a state', async () => {
    const response = await post({ id_token: 'x' });
    expect([response.status, await response.text()]).toEqual([400, expect.stringContaining('state')]);
  });
});

describe('Apple', () => {
  async function signIn({
    subject = randomUUID() as string,
    ...fields
  }: { subject?: string; name?: string; code?: string; redirectUri?: string } = {}) {
    const clientId = server.provider.settings.APPLE_SERVICES_ID;
    const code =
      fields.code ?? server.provider.apple.issueCode({ subject, clientId, redirectUri: fields.redirectUri });
    const idToken = await server.provider.mint('apple', { sub: subject });
    const { status, body } = await server.guest.post('/auth/apple', { ...fields, idToken, code });
    expect(status).toBe(200);
    return { ...createClient(server.url, body.token), user: body.user, subject };
  }
  const isAuthorized = ({ subject }: { subject: string }) => server.provider.apple.authorized.has(subject);

  test('names the account once', async () => {
    const { user, subject } = await signIn({ name: 'Mei Tan' });
    expect(user.displayName).toBe('Mei Tan');
    expect((await signIn({ subject, name: 'Player' })).user).toEqual(user);
  });

  test.each([undefined, 'https://club.example/auth/return'])(
    'is revoked with the account (address: %s)',
    async (redirectUri) => {
      const [member, bystander] = [await signIn({ redirectUri }), await signIn()];
      expect((await member.delete('/api/me')).status).toBe(204);
      expect([isAuthorized(member), isAuthorized(bystander)]).toEqual([false, true]);
    },
  );

  test("keeps no grant for someone else's code", async () => {
    const other = { subject: randomUUID(), clientId: server.provider.settings.APPLE_SERVICES_ID };
    await (await signIn({ code: server.provider.apple.issueCode(other) })).delete('/api/me');
    expect(isAuthorized(other)).toBe(true);
  });

  test('being down stops neither sign-in nor deletion, and revoking is tried again', async () => {
    const member = await signIn();
    server.provider.apple.isDown = true;
    await signIn({ subject: member.subject });
    expect((await member.delete('/api/me')).status).toBe(204);
    expect(isAuthorized(member)).toBe(true);

    server.provider.apple.isDown = false;
    await revokeLeftOverGrants(server.app);
    expect(isAuthorized(member)).toBe(false);
    expect((await server.db.select().from(appleGrants)).filter(({ userId }) => !userId)).toEqual([]);
  });
});

test('half-made settings are refused by name', () => {
  expect(() => readSettings({ APPLE_BUNDLE_ID: 'org.club' })).toThrow('APPLE_PRIVATE_KEY');
  expect(() => readSettings({ GOOGLE_IOS_CLIENT_ID: 'id' })).toThrow('GOOGLE_WEB_CLIENT_ID');
  expect(() => readSettings({ ...server.provider.settings, APPLE_PRIVATE_KEY: 'AuthKey.p8' })).toThrow(
    '.p8 key',
  );
  const key = server.provider.settings.APPLE_PRIVATE_KEY;
  expect(readSettings({ APPLE_PRIVATE_KEY: key.replaceAll('\n', '\\n') }).APPLE_PRIVATE_KEY).toBe(key);
});
