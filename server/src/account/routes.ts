import { profileChangeSchema } from '@pickleball/core/account/schema';
import { deleteAccount } from './auth/accounts';
import { memberOf, requireMember } from '../http/guards';
import type { App } from '../http/types';
import { changeProfile, toUser } from './profile';

export async function userRoutes(app: App): Promise<void> {
  app.addHook('onRequest', requireMember);

  app.get('/api/me', async (request) => toUser(memberOf(request)));

  app.patch('/api/me', { schema: { body: profileChangeSchema } }, async (request) =>
    toUser(await changeProfile(app.db, memberOf(request), request.body)),
  );

  app.delete('/api/me', async (request, reply) => {
    await deleteAccount(app, memberOf(request).id);
    return reply.code(204).send();
  });
}
