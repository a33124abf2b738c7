import type { End } from '@pickleball/core/analysis/court';
import { boardOf } from '@pickleball/core/assistant/board';
import { codeFromBytes, RANDOM_BYTES_PER_CODE } from '@pickleball/core/assistant/code';
import { acceptedMarks } from '@pickleball/core/assistant/link';
import type { Report, Seat, SeatAnswer, SeatRequest, Update } from '@pickleball/core/assistant/schema';
import { getRandomBytes } from 'expo-crypto';
import { addMarks, currentRecorder } from './analysisActions';
import type { AppThunk } from '@/store';
import { SILENCE_MS } from '@/services/assistant/heartbeat';
import type { Relay } from '@/services/assistant/relay';

export interface RoomSeat extends Omit<Seat, 'expiresInMs'> {
  /** By this phone's clock. */
  expiresAt: number;
  isHeard: boolean;
}

export interface SeatRequests {
  /** Replaces whatever the side has. */
  invite(side: End): Promise<SeatAnswer>;
  inviteIfEmpty(side: End): Promise<SeatAnswer>;
  remove(side: End): Promise<SeatAnswer>;
}

export interface Hosting extends SeatRequests {
  showBoard(): void;
  stop(): void;
}

/** The recorder's end of its links. It alone decides what a mark does. */
export function host(
  relay: Relay,
  roomKey: string,
  matchId: string,
  onSeats: (seats: RoomSeat[]) => void,
): AppThunk<Hosting> {
  return (dispatch) => {
    let seats: Omit<RoomSeat, 'isHeard'>[] = [];
    /** By code, for as long as its assistant is being heard. */
    const silences = new Map<string, ReturnType<typeof setTimeout>>();
    const showSeats = (): void =>
      onSeats(seats.map((seat) => ({ ...seat, isHeard: silences.has(seat.code) })));

    function takeSeats(told: Seat[]): void {
      seats = told.map(({ expiresInMs, ...seat }) => ({ ...seat, expiresAt: Date.now() + expiresInMs }));
      showSeats();
      showBoard();
    }

    async function ask(request: SeatRequest): Promise<SeatAnswer> {
      const answer = await channel.askSeats(request);
      if ('seats' in answer) takeSeats(answer.seats);
      return answer;
    }

    function invite(side: End): Promise<SeatAnswer> {
      return ask({
        action: 'invite',
        side,
        matchId,
        code: codeFromBytes(getRandomBytes(RANDOM_BYTES_PER_CODE)),
      });
    }

    function showBoard(reply?: Update['reply']): void {
      const now = seats.some(({ device }) => device) && dispatch(currentRecorder(matchId));
      if (now) channel.update({ sentAt: Date.now(), board: boardOf(now.match, now.recording), reply });
    }

    function noteHeard(code: string): void {
      const earlier = silences.get(code);
      clearTimeout(earlier);
      silences.set(
        code,
        setTimeout(() => {
          silences.delete(code);
          showSeats();
        }, SILENCE_MS),
      );
      if (!earlier) showSeats();
    }

    async function hear(report: Report, { side, code }: Pick<Seat, 'side' | 'code'>): Promise<void> {
      const heardAt = Date.now();
      // The news of its joining or its removal may have been lost on the way.
      if (!seats.some((seat) => seat.code === code && seat.device)) return void ask({ action: 'list' });
      noteHeard(code);
      const isSaved =
        report.marks.length > 0 && (await dispatch(addMarks(matchId, acceptedMarks(report, side, heardAt))));
      const savedIds = isSaved ? report.marks.map(({ mark }) => mark.id) : [];
      showBoard({ side, reportSentAt: report.sentAt, heardAt, savedIds });
    }

    const channel = relay.host(roomKey, {
      seats: takeSeats,
      report: (report, from) => void hear(report, from),
    });
    return {
      invite,
      async inviteIfEmpty(side) {
        // Asked afresh, since inviting on an outdated list would put the side's assistant out.
        const answer = await ask({ action: 'list' });
        return 'seats' in answer && !answer.seats.some((seat) => seat.side === side) ? invite(side) : answer;
      },
      remove: (side) => ask({ action: 'remove', side }),
      showBoard: () => showBoard(),
      stop() {
        silences.forEach((timer) => clearTimeout(timer));
        channel.close();
      },
    };
  };
}
