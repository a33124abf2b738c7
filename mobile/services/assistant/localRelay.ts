import { CODE_LIFETIME_MS, type Seat } from '@pickleball/core/assistant/schema';
import type { AssistantListener, RecorderListener, Relay } from './relay';

interface LocalSeat extends Omit<Seat, 'expiresInMs'> {
  room: string;
  expiresAt: number;
  key?: string;
  listener?: AssistantListener;
}

/** The stand-in for the server: an event emitter between phones that share one process, as in a test. */
export function localRelay(): Relay {
  const recorders = new Map<string, RecorderListener>();
  const seats = new Set<LocalSeat>();
  const emit = (deliver: () => void): void => void Promise.resolve().then(deliver);
  const inRoom = (room: string): LocalSeat[] => [...seats].filter((seat) => seat.room === room);
  const list = (room: string): Seat[] =>
    inRoom(room).map(({ side, code, device, expiresAt }) => ({
      side,
      code,
      device,
      expiresInMs: expiresAt - Date.now(),
    }));
  const tellSeats = (room: string): void => emit(() => recorders.get(room)?.seats(list(room)));

  function vacate(seat: LocalSeat): void {
    seats.delete(seat);
    emit(() => seat.listener?.refused('removed'));
    tellSeats(seat.room);
  }

  return {
    host(room, listener) {
      recorders.set(room, listener);
      tellSeats(room);
      return {
        async askSeats(request) {
          if (request.action !== 'list')
            inRoom(room)
              .filter(({ side }) => side === request.side)
              .forEach(vacate);
          if (request.action === 'invite') {
            const { side, code } = request;
            seats.add({ room, side, code, device: null, expiresAt: Date.now() + CODE_LIFETIME_MS });
          }
          return { seats: list(room) };
        },
        update: (update) => emit(() => inRoom(room).forEach((seat) => seat.listener?.update(update))),
        close: () => void recorders.delete(room),
      };
    },

    join({ key, code, device }, listener) {
      const found = [...seats].find((seat) => seat.code === code);
      const isOpen = found !== undefined && !found.key && found.expiresAt > Date.now();
      if (!found || !(isOpen || found.key === key)) {
        emit(() => listener.refused(!found ? 'codeUnknown' : found.key ? 'codeTaken' : 'codeExpired'));
        return { report: () => undefined, leave: () => undefined, close: () => undefined };
      }
      Object.assign(found, { key, device, listener });
      tellSeats(found.room);
      emit(() => listener.seated(found.side));
      const close = (): void => void delete found.listener;
      return {
        report: (report) => emit(() => recorders.get(found.room)?.report(report, found)),
        leave() {
          close();
          vacate(found);
        },
        close,
      };
    },
  };
}
