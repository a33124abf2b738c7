import { z } from 'zod';
import { idSchema } from '@pickleball/core/common/schema';
import {
  decisionSchema,
  hideableSchema,
  offsetQuerySchema,
  reportSchema,
  targetSchema,
  visibilitySchema,
} from '@pickleball/core/moderation/schema';
import { memberOf, requireMember, requireModerator } from '../http/guards';
import type { App } from '../http/types';
import { block, listBlocked, unblock } from './blocks';
import { otherAuthorOf } from './content';
import { listHidden, setHidden } from './hiding';
import { closeReports, fileReport, listReported } from './reports';
import { decideVenueRequest, listWaitingVenues } from './venueRequests';

const REPORTS_PER_HOUR = 60;
const idParams = z.object({ id: idSchema });

export async function moderationRoutes(app: App): Promise<void> {
  await app.register(memberRoutes);
  await app.register(moderatorRoutes);
}

async function memberRoutes(app: App): Promise<void> {
  const { db } = app;
  app.addHook('onRequest', requireMember);

  app.post(
    '/api/reports',
    {
      schema: { body: reportSchema },
      config: { rateLimit: { max: REPORTS_PER_HOUR, timeWindow: '1 hour' } },
    },
    async (request, reply) => {
      await fileReport(db, memberOf(request).id, request.body);
      return reply.code(204).send();
    },
  );

  app.get('/api/blocks', (request) => listBlocked(db, memberOf(request).id));

  // It takes a target rather than a user, since the feed does not give its authors' ids.
  app.post('/api/blocks', { schema: { body: targetSchema } }, async (request, reply) => {
    const { id } = memberOf(request);
    await block(db, id, await otherAuthorOf(db, id, request.body));
    return reply.code(204).send();
  });

  app.delete('/api/blocks/:id', { schema: { params: idParams } }, async (request, reply) => {
    await unblock(db, memberOf(request).id, request.params.id);
    return reply.code(204).send();
  });
}

async function moderatorRoutes(app: App): Promise<void> {
  const { db } = app;
  const paged = { schema: { querystring: offsetQuerySchema } };
  app.addHook('onRequest', requireModerator);

  app.get('/api/moderation/venue-requests', paged, ({ query }) => listWaitingVenues(db, query.offset));

  app.put(
    '/api/moderation/venue-requests/:id',
    { schema: { params: idParams, body: decisionSchema } },
    async ({ params, body }, reply) => {
      await decideVenueRequest(db, params.id, body.status);
      return reply.code(204).send();
    },
  );

  app.get('/api/moderation/reports', paged, ({ query }) => listReported(db, query.offset));

  app.delete(
    '/api/moderation/reports/:kind/:id',
    { schema: { params: targetSchema } },
    async ({ params }, reply) => {
      await closeReports(db, params);
      return reply.code(204).send();
    },
  );

  app.get('/api/moderation/hidden', paged, ({ query }) => listHidden(db, query.offset));

  app.put(
    '/api/moderation/content/:kind/:id',
    { schema: { params: hideableSchema, body: visibilitySchema } },
    async ({ params, body }, reply) => {
      await setHidden(db, params, body.hidden);
      return reply.code(204).send();
    },
  );
}
