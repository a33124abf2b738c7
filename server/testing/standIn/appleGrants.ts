import { randomUUID } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { exportPKCS8, generateKeyPair, jwtVerify } from 'jose';

export type Form = { Body: Record<string, string | undefined>; Querystring: Record<string, string> };
type Grant = { subject: string; clientId: string; redirectUri?: string };

const TEAM_ID = 'STANDINTM1';
const KEY_ID = 'STANDINKY1';

/** Apple's token and revocation endpoints, as its REST API describes them. */
export async function serveAppleGrants(app: FastifyInstance, mintFor: (grant: Grant) => Promise<string>) {
  const { publicKey, privateKey } = await generateKeyPair('ES256', { extractable: true });
  const codes = new Map<string, Grant>();
  const refreshTokens = new Map<string, Grant>();

  const apple = {
    settings: {
      APPLE_TEAM_ID: TEAM_ID,
      APPLE_KEY_ID: KEY_ID,
      APPLE_PRIVATE_KEY: await exportPKCS8(privateKey),
    },
    /** Subjects who have authorized the app and not been revoked. Apple names them no more. */
    authorized: new Set<string>(),
    isDown: false,
    issueCode(grant: Grant) {
      const code = randomUUID();
      codes.set(code, grant);
      apple.authorized.add(grant.subject);
      return code;
    },
  };

  await app.register(async (routes) => {
    routes.addHook<Form>('preHandler', async ({ body }, reply) => {
      if (apple.isDown) return reply.code(503).send();
      const expected = {
        issuer: TEAM_ID,
        subject: body.client_id ?? '',
        audience: `${app.listeningOrigin}/apple`,
        requiredClaims: ['iat', 'exp'],
      };
      const secret = await jwtVerify(body.client_secret ?? '', publicKey, expected).catch(() => null);
      if (secret?.protectedHeader.kid !== KEY_ID) return reply.code(400).send({ error: 'invalid_client' });
    });

    routes.post<Form>('/apple/token', async ({ body: { code = '', ...body } }, reply) => {
      const grant = codes.get(code);
      codes.delete(code);
      const isValid =
        grant &&
        body.grant_type === 'authorization_code' &&
        grant.clientId === body.client_id &&
        grant.redirectUri === body.redirect_uri;
      if (!isValid) return reply.code(400).send({ error: 'invalid_grant' });
      const refreshToken = randomUUID();
      refreshTokens.set(refreshToken, grant);
      return { refresh_token: refreshToken, id_token: await mintFor(grant) };
    });

    routes.post<Form>('/apple/revoke', async ({ body }, reply) => {
      const grant = refreshTokens.get(body.token ?? '');
      if (grant && grant.clientId === body.client_id) apple.authorized.delete(grant.subject);
      return reply.send();
    });
  });
  return apple;
}
