import { eq } from 'drizzle-orm';
import { decodeJwt, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import { describe, expect, test } from 'vitest';
import { PROVIDERS } from '@pickleball/core/account/schema';
import { createClient } from '../../testing/client';
import { useTestServer } from '../../testing/useTestServer';
import { authTokens } from '../account/auth/tables';

const server = useTestServer();

describe.each(PROVIDERS)('an identity token for %s', (provider) => {
  const validClaims = async () => decodeJwt(await server.provider.mint(provider));

  test.each([
    ['another audience', () => server.provider.mint(provider, { aud: 'another-app' })],
    ['no audience', () => server.provider.mint(provider, { aud: undefined })],
    ['another issuer', () => server.provider.mint(provider, { iss: 'https://issuer.example' })],
    ['the other provider', () => server.provider.mint(provider === 'google' ? 'apple' : 'google')],
    ['a past expiry', () => server.provider.mint(provider, { exp: Date.now() / 1000 - 3600 })],
    ['no expiry', () => server.provider.mint(provider, { exp: undefined })],
    ['no subject', () => server.provider.mint(provider, { sub: undefined })],
    ['no signature', async () => new UnsecuredJWT(await validClaims()).encode()],
    [
      'another key',
      async () =>
        new SignJWT(await validClaims())
          .setProtectedHeader({ alg: 'RS256', kid: 'stand-in' })
          .sign((await generateKeyPair('RS256')).privateKey),
    ],
    ['no structure', async () => 'token'],
  ])('is refused with %s', async (_fault, mint) => {
    const { status, body } = await server.guest.post(`/auth/${provider}`, { idToken: await mint() });
    expect([status, body.code]).toEqual([401, 'identity_refused']);
  });
});

describe('our own token', () => {
  const statusOf = async (client) => (await client.get('/api/me')).status;
  const expireIn = (member, ms) =>
    server.db
      .update(authTokens)
      .set({ expiresAt: new Date(Date.now() + ms) })
      .where(eq(authTokens.userId, member.id));
  const rowOf = async (member) =>
    (await server.db.select().from(authTokens).where(eq(authTokens.userId, member.id)))[0];

  test('is stored only as a hash, which opens nothing', async () => {
    const member = await server.signIn();
    const row = await rowOf(member);
    expect(JSON.stringify(row)).not.toContain(member.token);
    expect(await statusOf(createClient(server.url, row.hash))).toBe(401);
  });

  test('is revoked by signing out, on that device only', async () => {
    const phone = await server.signIn();
    const computer = await server.signIn('Member', phone.subject);
    await phone.post('/auth/sign-out');
    expect([await statusOf(phone), await statusOf(computer)]).toEqual([401, 200]);
  });

  test('is renewed by use, and expires without it', async () => {
    const member = await server.signIn();
    await expireIn(member, 3_600_000);
    expect(await statusOf(member)).toBe(200);
    expect((await rowOf(member)).expiresAt.getTime()).toBeGreaterThan(Date.now() + 80 * 86_400_000);
    await expireIn(member, -1000);
    expect((await member.get('/api/me')).body.code).toBe('unauthorized');
  });

  test('names one account when first sign-ins race', async () => {
    const members = await Promise.all([1, 2, 3, 4].map(() => server.signIn('Member', 'racing')));
    expect(new Set(members.map(({ id }) => id)).size).toBe(1);
  });
});
