import Fastify, { LogController } from 'fastify';
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { LIMITS } from '@pickleball/core/common/limits';
import { appLinkRoutes } from './appLinks/routes';
import { relayRoutes } from './relay/routes';
import { authRoutes } from './account/auth/routes';
import { configRoutes } from './config/routes';
import type { Connection } from './db/database';
import { healthRoutes } from './health/routes';
import { sendError } from './http/errorHandler';
import { identifyMember } from './http/guards';
import { loggerOptions, logResponse } from './http/logging';
import { limitRates } from './http/rateLimit';
import { setSecurityHeaders } from './http/securityHeaders';
import type { App } from './http/types';
import { mediaRoutes } from './media/routes';
import { moderationRoutes } from './moderation/routes';
import { notificationRoutes } from './notifications/routes';
import { partnerRoutes } from './partners/routes';
import { planRoutes } from './plans/routes';
import { replayRoutes } from './replays/routes';
import type { Settings } from './settings';
import { syncRoutes } from './replica/routes';
import { userRoutes } from './account/routes';
import { venueRoutes } from './venues/routes';
import { refuseAddress, webRoutes } from './web/routes';

/** Time to receive a whole request, such as a photo over a weak signal. */
const REQUEST_TIMEOUT_MS = 300_000;

const FEATURES = [
  configRoutes,
  authRoutes,
  userRoutes,
  mediaRoutes,
  syncRoutes,
  partnerRoutes,
  moderationRoutes,
  planRoutes,
  notificationRoutes,
  venueRoutes,
  replayRoutes,
  relayRoutes,
];

export function buildApp(settings: Settings, { db, pool, disk }: Connection, webRoot: string): App {
  const app = Fastify({
    logger: loggerOptions(settings),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.TRUSTED_PROXIES.length > 0 && settings.TRUSTED_PROXIES,
    bodyLimit: LIMITS.bytesPerJsonRequest,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: refuseAddress,
  }).withTypeProvider<ZodTypeProvider>();

  app.decorate('db', db).decorate('pool', pool).decorate('disk', disk);
  app.decorate('settings', settings).decorate('webRoot', webRoot);
  app.decorateRequest('member', null);
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  app.addHook('onRequest', setSecurityHeaders);
  app.addHook('onResponse', logResponse);

  app.register(healthRoutes);
  app.register(appLinkRoutes);
  app.register(webRoutes);
  app.register(featureRoutes);
  return app;
}

/** A scope of its own, so that the app's files and the health check cost no look-up and meet no limit. */
async function featureRoutes(app: App): Promise<void> {
  app.addHook('onRequest', identifyMember);
  await limitRates(app);
  for (const routes of FEATURES) await app.register(routes);
}
