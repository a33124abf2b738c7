import {
  refusalSchema,
  RELAY_PATH,
  type Credentials,
  type PhoneEvents,
  type RelayEvents,
} from '@pickleball/core/assistant/schema';
import { io, type Socket } from 'socket.io-client';
import { newId } from '@/lib/ids';
import type { Relay } from './relay';

const PATIENCE_MS = 8000;
const RETRY_MS = 2000;

export function socketRelay(serverUrl: string): Relay {
  function connect(auth: Credentials): Socket<RelayEvents, PhoneEvents> {
    return io(serverUrl, {
      path: RELAY_PATH,
      transports: ['websocket'],
      auth,
      forceNew: true,
      timeout: PATIENCE_MS,
      reconnectionDelay: RETRY_MS / 4,
      reconnectionDelayMax: RETRY_MS,
    });
  }

  // Reports and updates are not sent while disconnected, since socket.io would buffer them and deliver them stale.
  return {
    host(key, listener) {
      const socket = connect({ role: 'recorder', key, screen: newId() });
      socket.on('seats', listener.seats).on('report', listener.report);
      return {
        askSeats: (request) =>
          // A tab that another took the room from takes it back by asking.
          (socket.active ? socket : socket.connect())
            .timeout(PATIENCE_MS)
            .emitWithAck('seats', request)
            .catch(() => ({ refusal: 'unavailable' })),
        update: (update) => void (socket.connected && socket.emit('update', update)),
        close: () => void socket.close(),
      };
    },

    join(credentials, listener) {
      const socket = connect({ role: 'assistant', ...credentials });
      let retry: ReturnType<typeof setTimeout> | undefined;
      function close(): void {
        clearTimeout(retry);
        socket.close();
      }
      socket.on('seated', listener.seated).on('update', listener.update);
      // Sent away by the server: asking to come back tells why.
      socket.on('disconnect', (reason) => void (reason === 'io server disconnect' && socket.connect()));
      socket.on('connect_error', ({ message }) => {
        const refusal = refusalSchema.catch('unavailable').parse(message);
        // socket.io retries a failed transport by itself, but not a server whose database is away.
        if (refusal === 'unavailable' && !socket.active) retry = setTimeout(() => socket.connect(), RETRY_MS);
        listener.refused(refusal);
      });
      return {
        report: (report) => void (socket.connected && socket.emit('report', report)),
        leave() {
          socket.emit('leave');
          close();
        },
        close,
      };
    },
  };
}
