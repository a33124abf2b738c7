import { randomUUID } from 'node:crypto';
import Fastify from 'fastify';
import { exportJWK, generateKeyPair, SignJWT, type JWTPayload } from 'jose';
import { PROVIDERS, type Provider } from '@pickleball/core/account/schema';
import { serveAppleGrants, type Form } from './standIn/appleGrants';
import { answerPage, choicePage } from './standIn/pages';

const KEY = { kid: 'stand-in', alg: 'RS256' };
const HTML = 'text/html; charset=utf-8';
const CLIENTS = {
  google: {
    name: 'Google',
    id: 'stand-in-google-client',
    responseType: 'id_token',
    cancelled: 'access_denied',
  },
  apple: {
    name: 'Apple',
    id: 'stand-in-apple-service',
    responseType: 'code id_token',
    cancelled: 'user_cancelled_authorize',
  },
};

export type IdentityProvider = Awaited<ReturnType<typeof startIdentityProvider>>;

function isValidRequest(provider: Provider, query: Form['Querystring']): boolean {
  const { id, responseType } = CLIENTS[provider];
  return (
    query.client_id === id &&
    query.response_type === responseType &&
    query.response_mode === 'form_post' &&
    Boolean(query.nonce) &&
    /^http:\/\/(127\.0\.0\.1|localhost)(:\d+)?\//.test(query.redirect_uri ?? '')
  );
}

/**
 * Stands in for Google and Apple on loopback. A server trusts it only when given its `settings`.
 * Its sign-in page offers everyone whom it has named in a token.
 */
export async function startIdentityProvider() {
  const { publicKey, privateKey } = await generateKeyPair(KEY.alg);
  const names = { google: new Map<string, string>(), apple: new Map<string, string>() };
  const app = Fastify({ forceCloseConnections: true });

  /** A valid identity token for a new person, unless `claims` say otherwise. */
  function mint(provider: Provider, claims: JWTPayload = {}): Promise<string> {
    if (claims.sub && typeof claims.name === 'string') names[provider].set(claims.sub, claims.name);
    return new SignJWT({
      iss: `${url}/${provider}`,
      aud: CLIENTS[provider].id,
      sub: randomUUID(),
      exp: Math.floor(Date.now() / 1000) + 3600,
      ...claims,
    })
      .setProtectedHeader(KEY)
      .setIssuedAt()
      .sign(privateKey);
  }

  async function grant(provider: Provider, subject: string, query: Form['Querystring']) {
    const name = names[provider].get(subject);
    const claims = { sub: subject, nonce: query.nonce };
    if (provider === 'google') return { id_token: await mint(provider, { ...claims, name }) };
    const user = apple.authorized.has(subject)
      ? undefined
      : JSON.stringify({ name: { firstName: name, lastName: '' } });
    const code = apple.issueCode({ subject, clientId: CLIENTS.apple.id, redirectUri: query.redirect_uri });
    return { id_token: await mint(provider, claims), code, user };
  }

  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, body, done) => done(null, Object.fromEntries(new URLSearchParams(body as string))),
  );
  app.get('/keys', async () => ({ keys: [{ ...(await exportJWK(publicKey)), ...KEY }] }));
  const apple = await serveAppleGrants(app, ({ subject, clientId }) =>
    mint('apple', { sub: subject, aud: clientId }),
  );

  for (const provider of PROVIDERS) {
    app.route<Form>({
      method: ['GET', 'POST'],
      url: `/${provider}/authorize`,
      async handler({ method, query, body }, reply) {
        if (!isValidRequest(provider, query)) return reply.code(400).send({ error: 'invalid_request' });
        if (method !== 'POST') {
          const people = [...names[provider]].map(([subject, name]) => ({ subject, name }));
          return reply.type(HTML).send(choicePage(CLIENTS[provider].name, people));
        }
        const { subject, name } = body ?? {};
        if (subject && name) names[provider].set(subject, name);
        const answer = subject
          ? await grant(provider, subject, query)
          : { error: CLIENTS[provider].cancelled };
        return reply.type(HTML).send(answerPage(query.redirect_uri!, { ...answer, state: query.state }));
      },
    });
  }
  const url: string = await app.listen({ host: '127.0.0.1', port: 0 });

  return {
    url,
    settings: {
      GOOGLE_WEB_CLIENT_ID: CLIENTS.google.id,
      GOOGLE_ISSUER: `${url}/google`,
      GOOGLE_KEYS_URL: `${url}/keys`,
      GOOGLE_AUTHORIZE_URL: `${url}/google/authorize`,
      APPLE_SERVICES_ID: CLIENTS.apple.id,
      APPLE_ISSUER: `${url}/apple`,
      APPLE_KEYS_URL: `${url}/keys`,
      APPLE_AUTHORIZE_URL: `${url}/apple/authorize`,
      APPLE_TOKEN_URL: `${url}/apple/token`,
      APPLE_REVOKE_URL: `${url}/apple/revoke`,
      ...apple.settings,
    },
    apple,
    mint,
    close: () => app.close(),
  };
}
