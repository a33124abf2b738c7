import type { FastifyRequest } from 'fastify';

/** The origin for links that leave the app: PUBLIC_URL, or else the one this request came to. */
export function publicUrlOf(request: FastifyRequest): string {
  return request.server.settings.PUBLIC_URL ?? `${request.protocol}://${request.host}`;
}
