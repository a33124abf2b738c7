import fastifyStatic from '@fastify/static';
import { notFound } from '../http/errors';
import type { App } from '../http/types';

const HASHED_FILE = /[.-][0-9a-f]{32}\./;
const SERVER_PATH = /^\/(api|auth|media)([/?]|$)/;

/** Serves the web build, with its one page answering for every address the app routes itself. */
export async function webRoutes(app: App): Promise<void> {
  await app.register(fastifyStatic, {
    root: app.webRoot,
    preCompressed: true,
    cacheControl: false,
    dotfiles: 'ignore',
    setHeaders(response, file) {
      response.setHeader(
        'Cache-Control',
        HASHED_FILE.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });
  app.setNotFoundHandler((request, reply) => {
    const wantsPage = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (!wantsPage || SERVER_PATH.test(request.url)) throw notFound('route');
    return reply.sendFile('index.html');
  });
}
