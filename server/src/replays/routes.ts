import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { idSchema } from '@pickleball/core/common/schema';
import {
  feedQuerySchema,
  publishSchema,
  replayParamsSchema,
  type FeedPage,
  type Likes,
  type Publication,
  type PublicReplay,
} from '@pickleball/core/replays/schema';
import { notFound } from '../http/errors';
import { memberOf, requireMember, requirePoster } from '../http/guards';
import { publicUrlOf } from '../http/publicUrl';
import type { App } from '../http/types';
import { readFeed, readReplay } from './feed';
import { setLike } from './likes';
import { previewRoutes } from './preview/routes';
import { publish, readPublication, unpublish } from './publishing';

const PUBLISHES_PER_MINUTE = 20;
const matchParams = z.object({ id: idSchema });

export async function replayRoutes(app: App): Promise<void> {
  // Every view asks again, so what is taken down is gone at once.
  app.addHook(
    'onRequest',
    async (_request, reply) => void reply.header('Cache-Control', 'private, no-cache'),
  );
  await app.register(previewRoutes);

  const ofOwnMatch = { onRequest: requireMember, schema: { params: matchParams } };
  const publicationOf = (request: FastifyRequest, matchId: string): Promise<Publication> =>
    readPublication(app.db, memberOf(request).id, matchId, publicUrlOf(request));

  app.get('/api/matches/:id/replay', ofOwnMatch, (request) => publicationOf(request, request.params.id));

  app.put(
    '/api/matches/:id/replay',
    {
      onRequest: requirePoster,
      schema: { params: matchParams, body: publishSchema },
      config: { rateLimit: { max: PUBLISHES_PER_MINUTE, timeWindow: '1 minute' } },
    },
    async (request) => {
      await publish(app.db, memberOf(request).id, request.params.id, request.body.title);
      return publicationOf(request, request.params.id);
    },
  );

  app.delete('/api/matches/:id/replay', ofOwnMatch, async (request) => {
    await unpublish(app.db, memberOf(request).id, 'matchId', request.params.id);
    return publicationOf(request, request.params.id);
  });

  app.delete(
    '/api/replays/:slug',
    { onRequest: requireMember, schema: { params: replayParamsSchema } },
    async (request): Promise<Publication> => {
      const { id } = memberOf(request);
      if (!(await readReplay(app.db, id, request.params.slug))?.isOwn) throw notFound('replay');
      await unpublish(app.db, id, 'slug', request.params.slug);
      return { status: 'unpublished' };
    },
  );

  app.get('/api/feed', { schema: { querystring: feedQuerySchema } }, (request): Promise<FeedPage> =>
    readFeed(app.db, request.member?.id, request.query.after),
  );

  app.get(
    '/api/replays/:slug',
    { schema: { params: replayParamsSchema } },
    async (request): Promise<PublicReplay> => {
      const replay = await readReplay(app.db, request.member?.id, request.params.slug);
      if (!replay) throw notFound('replay');
      return replay;
    },
  );

  app.route({
    method: ['PUT', 'DELETE'],
    url: '/api/replays/:slug/like',
    onRequest: requireMember,
    schema: { params: replayParamsSchema },
    handler: (request): Promise<Likes> =>
      setLike(app.db, memberOf(request).id, request.params.slug, request.method === 'PUT'),
  });
}
