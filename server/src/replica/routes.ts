import {
  formerAccountRequestSchema,
  syncRequestSchema,
  type FormerAccount,
} from '@pickleball/core/replica/schema';
import { memberOf, requireMember } from '../http/guards';
import type { App } from '../http/types';
import { wasDeleted } from './accounts';
import { exchange } from './exchange';

export async function syncRoutes(app: App): Promise<void> {
  app.addHook('onRequest', requireMember);

  app.post('/api/sync', { schema: { body: syncRequestSchema } }, (request) =>
    exchange(app.db, memberOf(request).id, request.body),
  );

  app.post(
    '/api/sync/former-account',
    { schema: { body: formerAccountRequestSchema } },
    async ({ body }): Promise<FormerAccount> => ({ wasDeleted: await wasDeleted(app.db, body.userId) }),
  );
}
