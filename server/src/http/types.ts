import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Pool } from 'pg';
import type { Connection, Database } from '../db/database';
import type { Settings } from '../settings';
import type { Member } from '../account/tables';

declare module 'fastify' {
  interface FastifyInstance {
    db: Database;
    /** Null on the embedded database, which only ever serves one instance. */
    pool: Pool | null;
    disk: Connection['disk'];
    settings: Settings;
    webRoot: string;
  }
  interface FastifyRequest {
    /** Set on every route. Null for a guest, and for a token that is unknown or expired. */
    member: Member | null;
  }
}

export type App = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;
