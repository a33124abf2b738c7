import type {
  Device,
  Refusal,
  RelayEvents,
  Report,
  SeatAnswer,
  SeatRequest,
  Update,
} from '@pickleball/core/assistant/schema';

export interface RecorderChannel {
  /** Answers with the refusal `unavailable` when the relay cannot be reached. */
  askSeats(request: SeatRequest): Promise<SeatAnswer>;
  update(update: Update): void;
  close(): void;
}

export interface AssistantChannel {
  report(report: Report): void;
  /** Gives up the seat, where closing keeps it. */
  leave(): void;
  close(): void;
}

export type RecorderListener = Pick<RelayEvents, 'seats' | 'report'>;
export interface AssistantListener extends Pick<RelayEvents, 'seated' | 'update'> {
  /** After `unavailable` the channel keeps trying. Any other refusal is final. */
  refused(refusal: Refusal): void;
}

/**
 * Carries messages between a recorder and its assistants. It reconnects by itself, and tells of the seats each time.
 * It may lose a message, so the phones acknowledge and repeat their own.
 */
export interface Relay {
  host(key: string, listener: RecorderListener): RecorderChannel;
  join(
    credentials: { key: string; code: string; device: Device },
    listener: AssistantListener,
  ): AssistantChannel;
}
