import type {
  HostCredentials,
  JoinCredentials,
  Refusal,
  RelayEvents,
  Report,
  SeatAnswer,
  SeatRequest,
  Update,
} from './schema';

export interface HostChannel {
  /** Answers with the refusal `unavailable` when the relay cannot be reached. */
  askSeats(request: SeatRequest): Promise<SeatAnswer>;
  update(update: Update): void;
  close(): void;
}

export interface JoinChannel {
  report(report: Report): void;
  /** Gives up the seat, where closing keeps it. */
  leave(): void;
  close(): void;
}

export type HostChannelListener = Pick<RelayEvents, 'seats' | 'report' | 'vacant'>;
export interface JoinChannelListener extends Pick<RelayEvents, 'seated' | 'update'> {
  /** After `unavailable` the channel keeps trying. Any other refusal is final. */
  refused(refusal: Refusal): void;
}

/**
 * Carries messages between a recorder and its second devices. It reconnects by itself, and tells of the seats each time.
 * It may lose, delay or repeat a message, so the two ends acknowledge and repeat their own.
 */
export interface Transport {
  host(credentials: HostCredentials, listener: HostChannelListener): HostChannel;
  join(credentials: JoinCredentials, listener: JoinChannelListener): JoinChannel;
}

export type Cancel = () => void;

/** The device's time and chance, of which core has none. */
export interface Surroundings {
  now(): number;
  after(delayMs: number, act: () => void): Cancel;
  newId(): string;
  newCode(): string;
}

export type Relay = Transport & Surroundings;
