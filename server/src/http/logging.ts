import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyReply, FastifyRequest, FastifyServerOptions } from 'fastify';
import type { Settings } from '../settings';

type LoggedError = { type: string; message: string; stack: string; code?: string; query?: string };

export function loggerOptions(settings: Settings): FastifyServerOptions['logger'] {
  return { level: settings.LOG_LEVEL, serializers: { err: describeError } };
}

/** Logs the route's pattern and never the address, which may hold an invite token or an assistant code. */
export async function logResponse(request: FastifyRequest, reply: FastifyReply): Promise<void> {
  request.log.info(
    {
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
      member: request.member?.id,
    },
    'request',
  );
}

/** Drizzle's message and the drivers' extra fields list the query's values, so neither is logged. */
function describeError(error: Error & { code?: string }): LoggedError {
  if (error instanceof DrizzleQueryError)
    return { ...describeError(error.cause ?? new Error('The query failed')), query: error.query };
  return { type: error.name, message: error.message, stack: error.stack ?? '', code: error.code };
}
