import type { Duplex } from 'node:stream';
import { createAdapter } from '@socket.io/postgres-adapter';
import pg from 'pg';
import { Server, type Socket } from 'socket.io';
import { RELAY_PATH, type PhoneEvents, type RelayEvents } from '@pickleball/core/relay/schema';
import type { App } from '../http/types';
import type { Caller } from './identify';

/** What arrives is whatever the peer chose to send, until a schema has passed it. */
type UncheckedEvents = Record<keyof PhoneEvents, (...payload: unknown[]) => void>;
export type RelayServer = Server<UncheckedEvents, RelayEvents, never, { caller: Caller }>;
export type RelaySocket = Socket<UncheckedEvents, RelayEvents, never, { caller: Caller }>;

/** The longest rally or the longest match allowed, with room to spare. */
const BYTES_PER_MESSAGE = 256_000;

/** socket.io on the app's port, shared between instances through PostgreSQL, and closed with the app. */
export function startSocketServer(app: App): RelayServer {
  const io: RelayServer = new Server(app.server, {
    path: RELAY_PATH,
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: BYTES_PER_MESSAGE,
    connectTimeout: 15_000,
    pingInterval: 5000,
    pingTimeout: 10_000,
  });
  const listening = app.pool && listeningPool(app.pool);
  if (listening)
    io.adapter(
      createAdapter(listening.pool, {
        errorHandler: (err) => app.log.warn({ err }, 'relay between instances failed'),
      }),
    );

  // The HTTP server waits for upgraded connections, and a phone that has gone would never answer a goodbye.
  const upgraded = new Set<Duplex>();
  app.server.on('upgrade', (_request, connection) => {
    upgraded.add(connection);
    connection.once('close', () => upgraded.delete(connection));
  });
  app.addHook('preClose', async () => {
    await io.sockets.adapter.close();
    listening?.close();
    for (const connection of upgraded) connection.destroy();
  });
  return io;
}

/**
 * The adapter listens on a connection that it does not give back when the database restarts, which would drain the pool
 * and hang its closing. So it is lent the pool's queries, but connections of its own.
 */
function listeningPool(pool: pg.Pool): { pool: pg.Pool; close(): void } {
  let latest: pg.Client | undefined;
  let isClosed = false;
  async function connect(): Promise<unknown> {
    // The adapter retries after any answer but success.
    if (isClosed) return new Promise(() => {});
    const client = new pg.Client(pool.options).on('error', () => {});
    latest = client;
    await client.connect();
    return Object.assign(client, { release: () => {} });
  }
  return {
    pool: { query: pool.query.bind(pool), connect } as pg.Pool,
    close() {
      isClosed = true;
      void latest?.end();
    },
  };
}
