import { z } from 'zod';
import { idSchema } from '@pickleball/core/common/schema';
import { NEWS_LIMITS } from '@pickleball/core/notifications/news';
import { memberOf, requireMember } from '../http/guards';
import { repeatWhileOpen } from '../http/repeat';
import type { App } from '../http/types';
import { markAnnounced, markSeen, sweepNews, unseenNews, waitingInvitations } from './inbox';

const SWEEP_MS = 3_600_000;

export async function notificationRoutes(app: App): Promise<void> {
  const { db } = app;
  app.addHook('onRequest', requireMember);
  repeatWhileOpen(app, SWEEP_MS, () => sweepNews(db));

  // Other kinds must be asked for, or a caller that reads no `kind` would word a cancellation as an invitation.
  app.get(
    '/api/notifications',
    { schema: { querystring: z.object({ show: z.enum(['invitations', 'unseen']).default('invitations') }) } },
    (request) =>
      (request.query.show === 'unseen' ? unseenNews : waitingInvitations)(db, memberOf(request).id),
  );

  app.delete(
    '/api/notifications/:id',
    { schema: { params: z.object({ id: idSchema }) } },
    async (request, reply) => {
      await markAnnounced(db, memberOf(request).id, request.params.id);
      return reply.code(204).send();
    },
  );

  app.post(
    '/api/notifications/seen',
    { schema: { body: z.object({ ids: z.array(idSchema).max(NEWS_LIMITS.unseenListed) }) } },
    async (request, reply) => {
      await markSeen(db, memberOf(request).id, request.body.ids);
      return reply.code(204).send();
    },
  );
}
