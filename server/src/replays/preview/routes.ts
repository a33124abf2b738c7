import { z } from 'zod';
import { scoreLine } from '@pickleball/core/replays/snapshot';
import { replayParamsSchema, replayPath } from '@pickleball/core/replays/schema';
import { notFound } from '../../http/errors';
import { publicUrlOf } from '../../http/publicUrl';
import type { App } from '../../http/types';
import { sendAppPage, type PageHead } from '../../web/appPage';
import { createDrawingQueue } from './drawingQueue';
import { APP_NAME, earlyEndOf, PREVIEW_SIZE } from './drawPreview';
import { drawAndStoreImage, findPreview, readStoredImage, type Preview } from './storedPreviews';

export async function previewRoutes(app: App): Promise<void> {
  const queue = createDrawingQueue();

  // A mangled or dead link still gets the app, which says so in the visitor's language.
  app.get('/replay/:slug', { schema: { params: z.object({ slug: z.string() }) } }, async (request, reply) => {
    const slug = replayParamsSchema.safeParse(request.params).data?.slug;
    const preview = slug && (await findPreview(app.db, slug));
    return preview ? sendAppPage(reply, headOf(preview, publicUrlOf(request))) : sendAppPage(reply.code(404));
  });

  app.get(
    '/api/replays/:slug/image.png',
    { schema: { params: replayParamsSchema } },
    async (request, reply) => {
      const preview = await findPreview(app.db, request.params.slug);
      if (!preview) throw notFound('replay');
      const etag = `"${preview.version}"`;
      if (request.headers['if-none-match'] === etag) return reply.code(304).header('ETag', etag).send();
      const png =
        (await readStoredImage(app.db, preview)) ??
        (await queue(preview.slug + preview.version, () => drawAndStoreImage(app.db, preview)));
      return reply.type('image/png').header('ETag', etag).send(png);
    },
  );
}

function headOf(preview: Preview, origin: string): PageHead {
  const { slug, version, title, ownerName, result } = preview;
  const score = [scoreLine(result.games), earlyEndOf(preview)].filter(Boolean).join(' · ');
  const description = `${score} · ${ownerName}`;
  // Link readers keep an image by its address, so a new picture gets a new one.
  const image = `${origin}/api/replays/${slug}/image.png?v=${version}`;
  return {
    title,
    meta: {
      description,
      'og:type': 'website',
      'og:site_name': APP_NAME,
      'og:url': origin + replayPath(slug),
      'og:title': title,
      'og:description': description,
      'og:image': image,
      'og:image:type': 'image/png',
      'og:image:width': String(PREVIEW_SIZE.width),
      'og:image:height': String(PREVIEW_SIZE.height),
      'og:image:alt': score,
      'twitter:card': 'summary_large_image',
      'twitter:title': title,
      'twitter:description': description,
      'twitter:image': image,
    },
  };
}
