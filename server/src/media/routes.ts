import fastifyMultipart from '@fastify/multipart';
import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import { LIMITS } from '@pickleball/core/common/limits';
import { mediaKeySchema, type UploadedMedia } from '@pickleball/core/media/schema';
import { notFound } from '../http/errors';
import { memberOf, requirePoster } from '../http/guards';
import { repeatWhileOpen } from '../http/repeat';
import type { App } from '../http/types';
import { createPhotoReceiver } from './receiving';
import { media } from './tables';
import { storeUpload, sweepUnattached } from './uploads';

const SWEEP_MS = 3_600_000;
const UPLOADS_PER_MINUTE = 60;

export async function mediaRoutes(app: App): Promise<void> {
  await app.register(fastifyMultipart, { limits: { fileSize: LIMITS.bytesPerPhoto, parts: 5 } });
  repeatWhileOpen(app, SWEEP_MS, () => sweepUnattached(app.db));
  const receivePhoto = createPhotoReceiver();

  app.post(
    '/media',
    { onRequest: requirePoster, config: { rateLimit: { max: UPLOADS_PER_MINUTE, timeWindow: '1 minute' } } },
    async (request, reply): Promise<UploadedMedia> => {
      const jpeg = await receivePhoto(request);
      const key = await storeUpload(app.db, memberOf(request).id, jpeg);
      void reply.code(201);
      return { key };
    },
  );

  // Open to whoever holds the key, since an image tag sends no token.
  app.get(
    '/media/:key',
    { schema: { params: z.object({ key: mediaKeySchema }) } },
    async (request, reply) => {
      const { key } = request.params;
      const etag = `"${key}"`;
      const isCached = request.headers['if-none-match'] === etag;
      const [photo] = await app.db
        .select({ key: media.key, ...(!isCached && { jpeg: media.jpeg }) })
        .from(media)
        .where(and(eq(media.key, key), eq(media.hidden, false)));
      if (!photo) throw notFound('photo');
      // Every view asks again, so a hidden or deleted photo is gone at once.
      void reply.header('Cache-Control', 'private, no-cache').header('ETag', etag);
      return isCached ? reply.code(304).send() : reply.type('image/jpeg').send(photo.jpeg);
    },
  );
}
