import type {
  HostChannelListener,
  JoinChannelListener,
  JoinChannel,
  Cancel,
  Surroundings,
  Transport,
} from '../relay';
import type { Role } from '../roles';
import { CODE_LIFETIME_MS, HEARTBEAT_MS, type Seat, type SeatName } from '../schema';

interface LocalSeat extends Omit<Seat, 'expiresInMs'> {
  role: Role;
  room: string;
  expiresAt: number;
  key?: string;
}

interface Guest {
  room: string;
  seat?: LocalSeat;
  listener: JoinChannelListener;
}

/** The stand-in for the server: an event emitter between devices that share one process. */
export function localTransport({ now, after }: Pick<Surroundings, 'now' | 'after'>): Transport {
  const hosts = new Map<string, HostChannelListener>();
  const seats = new Set<LocalSeat>();
  const guests = new Set<Guest>();
  const emit = (deliver: () => void): void => void Promise.resolve().then(deliver);
  const seatsIn = (room: string): LocalSeat[] => [...seats].filter((seat) => seat.room === room);
  const list = (room: string): Seat[] =>
    seatsIn(room).map(({ side, code, device, pass, expiresAt }) => ({
      side,
      code,
      device,
      pass,
      expiresInMs: Math.max(0, expiresAt - now()),
    }));
  const tellSeats = (room: string): void => emit(() => hosts.get(room)?.seats(list(room)));

  function vacate(seat: LocalSeat): void {
    seats.delete(seat);
    for (const guest of guests) if (guest.seat === seat) emit(() => guest.listener.refused('removed'));
    tellSeats(seat.room);
  }

  function admit(guest: Guest, name: SeatName): JoinChannel {
    const { room, seat } = guest;
    const ownSeat = seat?.key ? seat : undefined;
    guests.add(guest);
    tellSeats(room);
    emit(() => guest.listener.seated(name));
    let asking: Cancel | undefined;
    function askForDisplay(): void {
      emit(() => hosts.get(room)?.report({ events: [] }, null));
      asking = after(HEARTBEAT_MS, askForDisplay);
    }
    if (seat?.pass) askForDisplay();
    return {
      report: (report) => emit(() => hosts.get(room)?.report(report, ownSeat ? name : null)),
      leave() {
        guests.delete(guest);
        if (ownSeat) vacate(ownSeat);
      },
      close() {
        guests.delete(guest);
        asking?.();
      },
    };
  }

  return {
    host(credentials, listener) {
      const { role } = credentials;
      const room = role === 'follower' ? credentials.matchId : `${role} ${credentials.key}`;
      hosts.set(room, listener);
      tellSeats(room);
      return {
        async askSeats(request) {
          if (request.action === 'list') return { seats: list(room) };
          const held = seatsIn(room).find(({ side }) => side === request.side);
          if (held && (request.action === 'remove' || !held.pass)) vacate(held);
          if (request.action === 'invite') {
            const { side, code } = request;
            const invitation = { code, expiresAt: now() + CODE_LIFETIME_MS };
            const pass = role === 'display' ? code.padEnd(22, '-') : null;
            if (held?.pass) Object.assign(held, invitation);
            else seats.add({ ...invitation, role, room, side, pass, device: null });
          }
          return { seats: list(room) };
        },
        update: (update) =>
          emit(() => guests.forEach((guest) => guest.room === room && guest.listener.update(update))),
        close: () => void (hosts.get(room) === listener && hosts.delete(room)),
      };
    },

    join(credentials, listener) {
      const { role, code } = credentials;
      if (role === 'follower') return admit({ room: code, listener }, { side: 0, code });
      const seat = [...seats].find((each) => each.code === code || each.pass === code);
      const isOpen = seat !== undefined && !seat.key && seat.expiresAt > now();
      if (
        seat?.role === role &&
        (isOpen || (role === 'display' ? seat.pass === code : seat.key === credentials.key))
      ) {
        if (role !== 'display') Object.assign(seat, { key: credentials.key, device: credentials.device });
        return admit({ room: seat.room, seat, listener }, { side: seat.side, code: seat.pass ?? code });
      }
      emit(() => {
        if (isOpen && seat.role !== 'follower') listener.refused(seat.role);
        else listener.refused(!seat ? 'codeUnknown' : seat.key ? 'codeTaken' : 'codeExpired');
      });
      return { report: () => undefined, leave: () => undefined, close: () => undefined };
    },
  };
}
