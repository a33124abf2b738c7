import { PROVIDERS, signInSchema, type SignedIn } from '@pickleball/core/schemas/account';
import { bearerTokenOf } from '../http/guards';
import type { App } from '../http/types';
import { toUser } from '../users/profile';
import { findOrCreateMember } from './accounts';
import { createVerifier } from './providers';
import { issueToken, revokeToken } from './tokens';

export async function authRoutes(app: App): Promise<void> {
  for (const provider of PROVIDERS) {
    const verify = createVerifier(provider, app.settings);
    app.post(`/auth/${provider}`, { schema: { body: signInSchema } }, async ({ body }): Promise<SignedIn> => {
      const claims = await verify(body.idToken);
      const member = await findOrCreateMember(app.db, {
        provider,
        subject: claims.sub,
        name: body.name ?? (typeof claims.name === 'string' ? claims.name : ''),
        locale: body.locale,
      });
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
