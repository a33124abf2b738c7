import { credentialsSchema, type Refusal } from '@pickleball/core/assistant/schema';
import { repeatWhileOpen } from '../http/repeat';
import type { App } from '../http/types';
import { serveAssistant } from './assistant';
import { clientAddressReader } from './clientAddress';
import { serveRecorder } from './recorder';
import { hashKey, sweepSeats, takeSeat } from './seats';
import { startSocketServer, type Caller, type RelaySocket } from './socketServer';
import { sweepTries } from './tries';

const MINUTE_MS = 60_000;
const SWEEP_MS = 10 * MINUTE_MS;
/** A recorder answers two assistants besides sending its own taps. */
const MESSAGES_PER_REQUEST = 3;

/** The relay between a recorder and its assistants. It checks and forwards messages, and decides nothing about a match. */
export async function assistantRoutes(app: App): Promise<void> {
  const io = startSocketServer(app);
  const addressOf = clientAddressReader(app.settings.TRUSTED_PROXIES);

  async function identify(socket: RelaySocket): Promise<Caller | Refusal> {
    const credentials = credentialsSchema.safeParse(socket.handshake.auth).data;
    if (!credentials) return 'invalid';
    const address = addressOf(socket.request);
    if (credentials.role === 'recorder')
      return {
        role: 'recorder',
        room: hashKey(credentials.key),
        screen: `screen ${credentials.screen}`,
        address,
      };
    const place = await takeSeat(app.db, credentials, address);
    return typeof place === 'string' ? place : { role: 'assistant', ...place };
  }

  // Joining happens in the handshake, so that no message can arrive ahead of it.
  io.use(async (socket, next) => {
    const caller = await identify(socket).catch((err: unknown): Refusal => {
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
    const served =
      caller.role === 'recorder'
        ? serveRecorder(app, io, socket, caller)
        : serveAssistant(app, io, socket, caller);
    served.catch((err: unknown) => {
      app.log.error({ err }, 'connection failed');
      // Dropping the transport makes the phone try again.
      socket.conn.close();
    });
  });

  repeatWhileOpen(app, SWEEP_MS, () => Promise.all([sweepSeats(app.db), sweepTries(app.db)]));
}

function dropFloods(socket: RelaySocket, perMinute: number): void {
  let minute = { since: Date.now(), count: 0 };
  socket.use((_event, next) => {
    if (Date.now() - minute.since > MINUTE_MS) minute = { since: Date.now(), count: 0 };
    minute.count += 1;
    if (minute.count <= perMinute) next();
  });
}
