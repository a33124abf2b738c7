import fastifyRateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import { ApiError } from './errors';
import type { App } from './types';

const MINUTE_MS = 60_000;
/** A club's guests share one address, and so one allowance. */
const GUEST_ADDRESS_FACTOR = 10;

function refusal(seconds: number): ApiError {
  return new ApiError(429, 'rate_limited', `Too many requests. Try again in ${seconds} s`);
}

/** Counts a member by account and guests by address. A route adds a tighter limit with `config.rateLimit`. */
export async function limitRates(app: App): Promise<void> {
  await app.register(fastifyRateLimit, {
    global: false,
    keyGenerator: (request) => request.member?.id ?? normalizeIP(request.ip),
    errorResponseBuilder: (_request, { ttl }) => refusal(Math.ceil(ttl / 1000)),
  });
  const count = app.createRateLimit({
    timeWindow: MINUTE_MS,
    max: (request: FastifyRequest) =>
      app.settings.REQUESTS_PER_MINUTE * (request.member ? 1 : GUEST_ADDRESS_FACTOR),
  });
  app.addHook('onRequest', async (request, reply) => {
    const usage = await count(request);
    if (usage.isAllowed || !usage.isExceeded) return;
    void reply.header('Retry-After', usage.ttlInSeconds);
    throw refusal(usage.ttlInSeconds);
  });
}
