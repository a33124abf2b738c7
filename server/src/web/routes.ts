import fastifyStatic from '@fastify/static';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { sendError } from '../http/errorHandler';
import { notFound } from '../http/errors';
import type { App } from '../http/types';

const HASHED_FILE = /[.-][0-9a-f]{32}\./;
const SERVER_PATH = /^\/(api|auth|media)([/?]|$)/;

function wantsPage({ method, headers, url }: FastifyRequest): boolean {
  return method === 'GET' && Boolean(headers.accept?.includes('text/html')) && !SERVER_PATH.test(url);
}

/** For an address that the router or the file server cannot read. A browser gets the app's own not-found page. */
export function refuseAddress(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const isUnreadable = [400, 403, 414].includes(error.statusCode ?? 500) || error.code === 'ENAMETOOLONG';
  if (isUnreadable && wantsPage(request)) void reply.redirect('/not-found');
  else sendError(error, request, reply);
}

/** Serves the web build, with its one page answering for every address the app routes itself. */
export async function webRoutes(app: App): Promise<void> {
  app.setErrorHandler(refuseAddress);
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
    if (!wantsPage(request)) throw notFound('route');
    return reply.sendFile('index.html');
  });
}
