import { z } from 'zod';
import { timestampSchema, zeroOrOneSchema } from '../common/schema';
import type { Cancel, Relay } from './relay';
import type { EventOf, Role, ViewOf } from './roles';
import {
  deviceSchema,
  SILENCE_MS,
  type HostCredentials,
  type Report,
  type Seat,
  type SeatAnswer,
  type SeatName,
  type SeatRequest,
  type Sent,
  type Update,
} from './schema';

export const roomSeatSchema = z.object({
  side: zeroOrOneSchema,
  code: z.string(),
  device: deviceSchema.nullable(),
  pass: z.string().nullable(),
  /** By this phone's clock. */
  expiresAt: timestampSchema,
  isHeard: z.boolean(),
});
export type RoomSeat = z.infer<typeof roomSeatSchema>;
type Side = RoomSeat['side'];

export interface SeatRequests {
  /** Replaces whatever the side has. Displays keep their pass, and only the code is new. */
  invite(side: Side): Promise<SeatAnswer>;
  inviteIfEmpty(side: Side): Promise<SeatAnswer>;
  remove(side: Side): Promise<SeatAnswer>;
  /** Like any request, this takes the room back from another browser tab. */
  list(): Promise<SeatAnswer>;
}

export interface Hosting extends SeatRequests {
  /** Sends the view, which has changed, if anyone is there to see it. */
  show(): void;
  /** This phone's time before which none of that seat's events can be missing, or 0. It outlasts the seat. */
  completeUntil(seat: SeatName): number;
  /** True once all that the seated phones did before this call has been received, and false if that takes too long. */
  catchUp(patienceMs: number): Promise<boolean>;
  stop(): void;
}

export interface Host<R extends Role> {
  view(): ViewOf<R> | undefined;
  /** Gets events oldest first and at least once. It answers true when they are stored, which acknowledges them. */
  receive?(events: Sent<EventOf<R>>[], from: SeatName): Promise<boolean>;
  seatsChanged?(seats: RoomSeat[]): void;
}

const SEATLESS: SeatName = { side: 0, code: '' };

/** The recorder's end of a room. `seats` are those it knew of before a reload. */
export function hostRoom<R extends Role>(
  relay: Relay,
  room: HostCredentials & { role: R; seats?: RoomSeat[] },
  host: Host<R>,
): Hosting {
  const { seats: knownSeats = [], ...credentials }: HostCredentials & { seats?: RoomSeat[] } = room;
  let seats: Omit<RoomSeat, 'isHeard'>[] = knownSeats;
  let lastSentAt = 0;
  /** By code, for as long as its holder is being heard. */
  const silences = new Map<string, Cancel>();
  const completeTimes = new Map<string, number>();
  const catchUps = new Set<() => void>();

  function showSeats(): void {
    host.seatsChanged?.(
      seats.map((seat) => ({ ...seat, isHeard: silences.has(seat.pass ? SEATLESS.code : seat.code) })),
    );
  }

  function takeSeats(told: Seat[]): void {
    seats = told.map(({ expiresInMs, ...seat }) => ({ ...seat, expiresAt: relay.now() + expiresInMs }));
    showSeats();
  }

  async function ask(request: SeatRequest): Promise<SeatAnswer> {
    const answer = await channel.askSeats(request);
    if ('seats' in answer) takeSeats(answer.seats);
    return answer;
  }

  const list = (): Promise<SeatAnswer> => ask({ action: 'list' });
  const invite = (side: Side): Promise<SeatAnswer> => ask({ action: 'invite', side, code: relay.newCode() });

  function send(extra?: Pick<Update, 'reply' | 'wantsReport'>): void {
    const view = host.view();
    if (view === undefined) return;
    const now = relay.now();
    // The time orders updates, so two never share one. A clock that was set back is followed.
    lastSentAt = now > lastSentAt || lastSentAt - now > SILENCE_MS ? now : lastSentAt + 1;
    channel.update({ sentAt: lastSentAt, view, ...extra });
  }

  function noteHeard(code: string): void {
    const earlier = silences.get(code);
    earlier?.();
    const silence = relay.after(SILENCE_MS, () => {
      silences.delete(code);
      showSeats();
    });
    silences.set(code, silence);
    if (!earlier) showSeats();
  }

  async function hear({ stamp, completeUntil = 0, events }: Report, seat: SeatName | null): Promise<void> {
    const heardAt = relay.now();
    // The news of its joining or its removal may have been lost on the way.
    if (seat && !seats.some(({ code, device }) => code === seat.code && device)) return void list();
    const from = seat ?? SEATLESS;
    noteHeard(from.code);
    // The relay has checked them against this role's schema.
    const timed = events.map((sent) => ({ ...sent, at: Math.min(sent.at, heardAt) })) as Sent<EventOf<R>>[];
    const isSaved = timed.length === 0 || (await host.receive?.(timed, from));
    if (isSaved) {
      const known = completeTimes.get(from.code) ?? 0;
      completeTimes.set(from.code, Math.min(heardAt, Math.max(known, completeUntil)));
      catchUps.forEach((check) => check());
    }
    send({ reply: stamp && { ...stamp, heardAt, savedIds: isSaved ? events.map(({ id }) => id) : [] } });
  }

  function catchUp(patienceMs: number): Promise<boolean> {
    const askedAt = relay.now();
    return new Promise((resolve) => {
      const giveUp = relay.after(patienceMs, () => settle(false));
      function settle(isCaughtUp: boolean): void {
        giveUp();
        catchUps.delete(check);
        resolve(isCaughtUp);
      }
      function check(): void {
        if (seats.every(({ code, device }) => !device || (completeTimes.get(code) ?? 0) >= askedAt))
          settle(true);
      }
      catchUps.add(check);
      check();
      if (catchUps.has(check)) send({ wantsReport: true });
    });
  }

  const channel = relay.host(credentials, {
    seats: takeSeats,
    report: (report, from) => void hear(report, from),
    vacant: () => void list(),
  });

  return {
    list,
    invite,
    async inviteIfEmpty(side) {
      // Asked afresh, since inviting on an outdated list would put the side's phone out.
      const answer = await list();
      const isHeld = (seat: Seat): boolean =>
        seat.side === side && (seat.device !== null || seat.expiresInMs > 0);
      return 'seats' in answer && !answer.seats.some(isHeld) ? invite(side) : answer;
    },
    remove: (side) => ask({ action: 'remove', side }),
    show: () => void (silences.size > 0 && send()),
    completeUntil: ({ code }) => completeTimes.get(code) ?? 0,
    catchUp,
    stop() {
      silences.forEach((cancel) => cancel());
      channel.close();
    },
  };
}
