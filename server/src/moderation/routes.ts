import { z } from 'zod';
import { idSchema } from '@pickleball/core/common/schema';
import {
  decisionSchema,
  hideableSchema,
  memberActionSchema,
  mergeSchema,
  offsetQuerySchema,
  reportableSchema,
  reportSchema,
  targetSchema,
  visibilitySchema,
} from '@pickleball/core/moderation/schema';
import { venueFieldsSchema } from '@pickleball/core/venues/schema';
import { memberOf, requireMember, requireModerator } from '../http/guards';
import type { App } from '../http/types';
import { readVenue } from '../venues/readVenue';
import { block, listBlocked, unblock } from './blocks';
import { otherAuthorOf } from './content';
import { listHidden, setHidden } from './hiding';
import { actOnMember } from './members';
import { closeReports, fileReport, listReported } from './reports';
import { decideVenueRequest, listWaitingVenues } from './venueRequests';
import { editVenue, mergeVenue, removeVenue } from './venues';

const REPORTS_PER_HOUR = 60;
const idParams = z.object({ id: idSchema.toLowerCase() });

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
      await fileReport(db, memberOf(request), request.body);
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
    { schema: { params: reportableSchema } },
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

  app.post(
    '/api/moderation/members/:id',
    { schema: { params: idParams, body: memberActionSchema } },
    async ({ params, body }, reply) => {
      await actOnMember(db, params.id, body.action);
      return reply.code(204).send();
    },
  );

  app.get('/api/moderation/venues/:id', { schema: { params: idParams } }, ({ params }) =>
    readVenue(db, params.id),
  );

  app.put(
    '/api/moderation/venues/:id',
    { schema: { params: idParams, body: venueFieldsSchema } },
    async ({ params, body }, reply) => {
      await editVenue(db, { ...body, id: params.id });
      return reply.code(204).send();
    },
  );

  app.post(
    '/api/moderation/venues/:id/merge',
    { schema: { params: idParams, body: mergeSchema } },
    async ({ params, body }, reply) => {
      await mergeVenue(db, params.id, body.keptId);
      return reply.code(204).send();
    },
  );

  app.delete('/api/moderation/venues/:id', { schema: { params: idParams } }, async ({ params }, reply) => {
    await removeVenue(db, params.id);
    return reply.code(204).send();
  });
}
