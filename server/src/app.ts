import Fastify, { type FastifyInstance } from 'fastify';
import { healthRoutes } from './health/routes';
import { webRoutes } from './web/routes';

export async function buildApp(webRoot: string): Promise<FastifyInstance> {
  const app = Fastify();
  await app.register(healthRoutes);
  await app.register(webRoutes, { webRoot });
  return app;
}
