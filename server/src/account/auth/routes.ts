import { PROVIDERS, signInSchema, type SignedIn } from '@pickleball/core/account/schema';
import { bearerTokenOf } from '../../http/guards';
import { repeatWhileOpen } from '../../http/repeat';
import type { App } from '../../http/types';
import { toUser } from '../profile';
import { findOrCreateMember } from './accounts';
import { keepAppleGrant, revokeLeftOverGrants } from './appleGrants';
import { checkNonce, createVerifier } from './providers';
import { returnRoutes } from './returnRoutes';
import { issueToken, revokeToken } from './tokens';

const REVOKE_RETRY_MS = 3_600_000;

export async function authRoutes(app: App): Promise<void> {
  await app.register(returnRoutes);
  repeatWhileOpen(app, REVOKE_RETRY_MS, () => revokeLeftOverGrants(app));

  for (const provider of PROVIDERS) {
    const verify = createVerifier(provider, app.settings);
    app.post(`/auth/${provider}`, { schema: { body: signInSchema } }, async ({ body }): Promise<SignedIn> => {
      const claims = await verify(body.idToken);
      checkNonce(claims, body.nonce);
      const member = await findOrCreateMember(app.db, {
        provider,
        subject: claims.sub,
        name: body.name ?? (typeof claims.name === 'string' ? claims.name : ''),
        locale: body.locale,
      });
      const { code, redirectUri } = body;
      if (provider === 'apple' && code) await keepAppleGrant(app, member.id, claims, { code, redirectUri });
      return { token: await issueToken(app.db, member.id), user: toUser(member) };
    });
  }

  // Unguarded, so that a retry succeeds too.
  app.post('/auth/sign-out', async (request, reply) => {
    const token = bearerTokenOf(request);
    if (token) await revokeToken(app.db, token);
    return reply.code(204).send();
  });
}
