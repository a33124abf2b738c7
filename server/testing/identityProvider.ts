import { randomUUID } from 'node:crypto';
import Fastify from 'fastify';
import { exportJWK, generateKeyPair, SignJWT, type JWTPayload } from 'jose';
import type { Provider } from '@pickleball/core/schemas/account';

const CLIENT_IDS = { google: 'stand-in-google-client', apple: 'stand-in-apple-service' };
const KEY = { kid: 'stand-in', alg: 'RS256' };

export type IdentityProvider = Awaited<ReturnType<typeof startIdentityProvider>>;

/** Stands in for Google and Apple on loopback. A server trusts it only when given its `settings`. */
export async function startIdentityProvider() {
  const { publicKey, privateKey } = await generateKeyPair(KEY.alg);
  const app = Fastify({ forceCloseConnections: true });
  app.get('/keys', async () => ({ keys: [{ ...(await exportJWK(publicKey)), ...KEY }] }));
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  return {
    url,
    settings: {
      GOOGLE_WEB_CLIENT_ID: CLIENT_IDS.google,
      GOOGLE_ISSUER: `${url}/google`,
      GOOGLE_KEYS_URL: `${url}/keys`,
      GOOGLE_AUTHORIZE_URL: `${url}/google/authorize`,
      APPLE_SERVICES_ID: CLIENT_IDS.apple,
      APPLE_ISSUER: `${url}/apple`,
      APPLE_KEYS_URL: `${url}/keys`,
      APPLE_AUTHORIZE_URL: `${url}/apple/authorize`,
      APPLE_TOKEN_URL: `${url}/apple/token`,
      APPLE_REVOKE_URL: `${url}/apple/revoke`,
    },
    /** A valid identity token for a new person, unless `claims` say otherwise. */
    mint: (provider: Provider, claims: JWTPayload = {}) =>
      new SignJWT({
        iss: `${url}/${provider}`,
        aud: CLIENT_IDS[provider],
        sub: randomUUID(),
        exp: Math.floor(Date.now() / 1000) + 3600,
        ...claims,
      })
        .setProtectedHeader(KEY)
        .setIssuedAt()
        .sign(privateKey),
    close: () => app.close(),
  };
}
