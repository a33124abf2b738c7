import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const HASHED_FILE = /[.-][0-9a-f]{32}\./;

/** Serves the web build, with its one page answering for every address the app routes itself. */
export async function webRoutes(app: FastifyInstance, { webRoot }: { webRoot: string }): Promise<void> {
  await app.register(fastifyStatic, {
    root: webRoot,
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, file) {
      response.setHeader(
        'Cache-Control',
        HASHED_FILE.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });
  app.setNotFoundHandler((request, reply) =>
    request.method === 'GET' && request.headers.accept?.includes('text/html')
      ? reply.sendFile('index.html')
      : reply.code(404).send({ message: 'No such route' }),
  );
}
