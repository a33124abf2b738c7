import { hasHeardAll, SECOND_TAP_MS, type Hearing } from '../analysis/doubt';
import { fileMark, withDepartures, type Recorded } from '../analysis/recording';
import { settle } from '../analysis/settle';
import { hostRoom, type RoomSeat, type SeatRequests } from '../relay/hostRoom';
import type { Relay } from '../relay/relay';
import { SILENCE_MS } from '../relay/schema';
import { boardOf, marksOf } from './board';

export type Edit = (recorded: Recorded, now: number) => Recorded;

/** Where the recorder keeps the match and its recording. */
export interface RecorderStore {
  read(): Recorded | undefined;
  /** Shows at once, and resolves to whether it is stored. */
  write(recorded: Recorded): Promise<boolean>;
  seatsChanged(seats: RoomSeat[]): void;
}

export interface AssistedRecorder extends SeatRequests {
  /** Makes one of the recorder's own changes. */
  edit(change: Edit): void;
  /** Tells the assistants of a change made elsewhere, such as a correction. */
  show(): void;
  stop(): void;
}

/** Hearing that there are no more marks can settle a rally too, so it is looked at this often. */
const LOOK_EVERY_MS = 250;

/** Records a match with assistants. It alone decides what their marks do. */
export function hostAssistants(
  relay: Relay,
  room: { key: string; matchId: string; seats: RoomSeat[] },
  store: RecorderStore,
): AssistedRecorder {
  let { seats } = room;
  let isStopped = false;
  let isAsking = false;
  let stopLooking = relay.after(LOOK_EVERY_MS, keepLooking);

  function hearing(from = seats): Hearing {
    const taken = from.filter(({ device }) => device);
    return {
      now: relay.now(),
      assistants: taken.map((seat) => ({ side: seat.side, completeUntil: hosting.completeUntil(seat) })),
    };
  }

  async function edit(change: Edit): Promise<boolean> {
    const before = store.read();
    if (!before) return false;
    const { recording, ...rest } = settle(change(before, relay.now()), hearing());
    const written = store.write({ recording, ...rest });
    hosting.show();
    if (recording.open.question || recording.ended.some(({ status }) => status === 'changed')) askForMarks();
    return written;
  }

  function askForMarks(): void {
    if (isAsking) return;
    isAsking = true;
    void hosting.catchUp(SILENCE_MS).then(() => {
      isAsking = false;
      look();
    });
  }

  /** Once all that was tapped around the ending is in, only the recorder can answer. */
  function canMarksAnswer(): boolean {
    const open = store.read()?.recording.open;
    if (!open?.question || !seats.some(({ isHeard }) => isHeard)) return false;
    return !hasHeardAll(hearing(), Math.max(...open.marks.map(({ ts }) => ts)) + SECOND_TAP_MS);
  }

  function takeSeats(told: RoomSeat[]): void {
    const gone = hearing(seats.filter(({ code }) => !told.some((seat) => seat.code === code && seat.device)));
    const departures = gone.assistants.map((assistant) => ({ ...assistant, leftAt: gone.now }));
    seats = told;
    if (departures.length > 0) void edit((recorded) => withDepartures(recorded, departures));
    store.seatsChanged(told);
  }

  function look(): void {
    const before = isStopped ? undefined : store.read();
    const after = before && settle(before, hearing());
    if (!after || after === before) return;
    void store.write(after);
    hosting.show();
  }

  function keepLooking(): void {
    stopLooking = relay.after(LOOK_EVERY_MS, keepLooking);
    look();
    if (canMarksAnswer()) askForMarks();
  }

  const hosting = hostRoom(
    relay,
    { role: 'assistant', ...room },
    {
      view() {
        const recorded = store.read();
        return recorded && boardOf(recorded);
      },
      receive: (taps, { side }) => edit((recorded) => marksOf(taps, side).reduce(fileMark, recorded)),
      seatsChanged: takeSeats,
    },
  );

  return {
    ...hosting,
    edit: (change) => void edit(change),
    stop() {
      isStopped = true;
      stopLooking();
      hosting.stop();
    },
  };
}
