import proxyAddress from '@fastify/proxy-addr';
import { normalizeIP } from '@fastify/rate-limit';
import type { Refusal } from '@pickleball/core/relay/schema';
import { repeatWhileOpen } from '../http/repeat';
import type { App } from '../http/types';
import { askForDisplays, serveGuest } from './guest';
import { identify, type Caller } from './identify';
import { serveRecorder } from './recorder';
import { sendAway } from './rooms';
import { sweepSeats } from './seats';
import { startSocketServer, type RelaySocket } from './socketServer';
import { sweepTries } from './tries';

const MINUTE_MS = 60_000;
const SWEEP_MS = 10 * MINUTE_MS;
/** A recorder answers two assistants besides sending its own taps. */
const MESSAGES_PER_REQUEST = 3;

/** The relay between a recorder and its second devices. It checks and forwards messages, and decides nothing about a match. */
export async function relayRoutes(app: App): Promise<void> {
  const io = startSocketServer(app);
  const isTrusted = proxyAddress.compile(app.settings.TRUSTED_PROXIES);
  askForDisplays(io);

  /** An upgrade request never passes through Fastify, so TRUSTED_PROXIES is applied to it here. */
  async function identifySocket({ handshake, request }: RelaySocket): Promise<Caller | Refusal> {
    return identify(app.db, handshake.auth, normalizeIP(proxyAddress(request, isTrusted)));
  }

  // Joining happens in the handshake, so that no message can arrive ahead of it.
  io.use(async (socket, next) => {
    const caller = await identifySocket(socket).catch((err: unknown): Refusal => {
      app.log.error({ err }, 'handshake failed');
      return 'unavailable';
    });
    if (typeof caller === 'string') return next(new Error(caller));
    socket.data.caller = caller;
    next();
  });

  io.on('connection', (socket) => {
    const { caller } = socket.data;
    dropFloods(socket, app.settings.REQUESTS_PER_MINUTE * MESSAGES_PER_REQUEST);
    const served = caller.isRecorder
      ? serveRecorder(app, io, socket, caller)
      : serveGuest(app, io, socket, caller);
    served.catch((err: unknown) => {
      app.log.error({ err }, 'connection failed');
      // Dropping the transport makes the phone try again.
      socket.conn.close();
    });
  });

  repeatWhileOpen(app, SWEEP_MS, async () => {
    sendAway(io, await sweepSeats(app.db));
    await sweepTries(app.db);
  });
}

function dropFloods(socket: RelaySocket, perMinute: number): void {
  let minute = { since: Date.now(), count: 0 };
  socket.use((_event, next) => {
    if (Date.now() - minute.since > MINUTE_MS) minute = { since: Date.now(), count: 0 };
    minute.count += 1;
    if (minute.count <= perMinute) next();
  });
}
