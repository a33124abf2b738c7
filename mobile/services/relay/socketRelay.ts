import type { Relay } from '@pickleball/core/relay/relay';
import {
  refusalSchema,
  RELAY_PATH,
  type Handshake,
  type PhoneEvents,
  type Refusal,
  type RelayEvents,
} from '@pickleball/core/relay/schema';
import { io, type Socket } from 'socket.io-client';
import { surroundings } from './surroundings';

const PATIENCE_MS = 8000;
const RETRY_MS = 2000;

interface Connection {
  socket: Socket<RelayEvents, PhoneEvents>;
  close(): void;
}

export function socketRelay(serverUrl: string): Relay {
  function connect(auth: Handshake, onRefusal?: (refusal: Refusal) => void): Connection {
    let retry: ReturnType<typeof setTimeout> | undefined;
    const socket: Connection['socket'] = io(serverUrl, {
      path: RELAY_PATH,
      transports: ['websocket'],
      auth,
      forceNew: true,
      timeout: PATIENCE_MS,
      reconnectionDelay: RETRY_MS / 4,
      reconnectionDelayMax: RETRY_MS,
    });
    // Sent away by the server: asking to come back tells why.
    socket.on('disconnect', (reason) => void (reason === 'io server disconnect' && socket.connect()));
    socket.on('connect_error', ({ message }) => {
      const refusal = refusalSchema.catch('unavailable').parse(message);
      // socket.io retries a failed transport by itself, but not a server whose database is away.
      if (refusal === 'unavailable' && !socket.active) retry = setTimeout(() => socket.connect(), RETRY_MS);
      onRefusal?.(refusal);
    });
    return {
      socket,
      close() {
        clearTimeout(retry);
        socket.close();
      },
    };
  }

  // Reports and updates are not sent while disconnected, since socket.io would buffer them and deliver them stale.
  return {
    ...surroundings,

    host(credentials, listener) {
      const { socket, close } = connect({ host: credentials });
      socket.on('seats', listener.seats).on('report', listener.report).on('vacant', listener.vacant);
      return {
        askSeats: (request) =>
          socket
            .timeout(PATIENCE_MS)
            .emitWithAck('seats', request)
            .catch(() => ({ refusal: 'unavailable' })),
        update: (update) => void (socket.connected && socket.emit('update', update)),
        close,
      };
    },

    join(credentials, listener) {
      const { socket, close } = connect({ join: credentials }, listener.refused);
      socket.on('update', listener.update).on('seated', (seat) => {
        socket.auth = { join: { ...credentials, code: seat.code } };
        listener.seated(seat);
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
