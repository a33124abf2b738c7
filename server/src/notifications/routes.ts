import { z } from 'zod';
import { idSchema } from '@pickleball/core/common/schema';
import { memberOf, requireMember } from '../http/guards';
import type { App } from '../http/types';
import { dismissInvitation, waitingInvitations } from './inbox';

export async function notificationRoutes(app: App): Promise<void> {
  app.addHook('onRequest', requireMember);

  app.get('/api/notifications', (request) => waitingInvitations(app.db, memberOf(request).id));

  app.delete(
    '/api/notifications/:id',
    { schema: { params: z.object({ id: idSchema }) } },
    async (request, reply) => {
      await dismissInvitation(app.db, memberOf(request).id, request.params.id);
      return reply.code(204).send();
    },
  );
}
