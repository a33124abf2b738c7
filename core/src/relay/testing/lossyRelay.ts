import { seededRandom } from '../../pairing/random';
import { codeFromBytes, RANDOM_BYTES_PER_CODE } from '../code';
import type { Cancel, Relay } from '../relay';
import { localTransport } from './localTransport';

export interface Faults {
  seed: number;
  /** The share of reports and updates that are lost, from 0 to 1. */
  loss?: number;
  /** The share that arrive twice. */
  repeat?: number;
  /** Each takes up to this long, so they overtake each other. */
  maxDelayMs?: number;
}

export interface LossyDevice extends Relay {
  /** Nothing reaches or leaves the device until it is mended, and nobody is told. */
  cut(): void;
  mend(): void;
}

/** Enough turns for any chain of promises in these tests to run out. */
const PROMISE_TURNS = 20;

/** Devices joined by a network that loses, delays and repeats messages, in a time that only `run` moves. */
export function lossyRelay({ seed, ...given }: Faults) {
  const random = seededRandom(seed, 77);
  const happens = (share: number) => random(1000) < share * 1000;
  let faults = { loss: 0, repeat: 0, maxDelayMs: 0, ...given };
  let time = Date.UTC(2026, 0);
  let idCount = 0;
  const timers = new Set<{ at: number; act(): void }>();

  function after(delayMs: number, act: () => void): Cancel {
    const timer = { at: time + delayMs, act };
    timers.add(timer);
    return () => void timers.delete(timer);
  }

  function carry<Message>(message: Message, deliver: (message: Message) => void): void {
    if (happens(faults.loss)) return;
    const text = JSON.stringify(message);
    for (let copies = happens(faults.repeat) ? 2 : 1; copies > 0; copies--)
      after(random(faults.maxDelayMs + 1), () => deliver(JSON.parse(text)));
  }

  const server = localTransport({ now: () => time, after });

  function device({ clockSkewMs = 0 } = {}): LossyDevice {
    let isCut = false;
    return {
      cut: () => void (isCut = true),
      mend: () => void (isCut = false),
      now: () => time + clockSkewMs,
      after,
      newId: () => `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`,
      newCode: () => codeFromBytes(Uint8Array.from({ length: RANDOM_BYTES_PER_CODE }, () => random(256))),
      host(credentials, listener) {
        const channel = server.host(credentials, {
          ...listener,
          seats: (seats) => void (isCut || listener.seats(seats)),
          report: (report, from) => void (isCut || listener.report(report, from)),
        });
        return {
          ...channel,
          askSeats: async (request) => (isCut ? { refusal: 'unavailable' } : channel.askSeats(request)),
          update: (update) => void (isCut || carry(update, channel.update)),
        };
      },
      join(credentials, listener) {
        const channel = server.join(credentials, {
          ...listener,
          update: (update) => void (isCut || listener.update(update)),
        });
        return { ...channel, report: (report) => void (isCut || carry(report, channel.report)) };
      },
    };
  }

  return {
    device,
    now: () => time,
    /** Messages already on their way still arrive late. */
    calm: () => void (faults = { loss: 0, repeat: 0, maxDelayMs: 0 }),
    async run(forMs: number): Promise<void> {
      const end = time + forMs;
      for (;;) {
        for (let turn = 0; turn < PROMISE_TURNS; turn++) await undefined;
        const [next] = [...timers].sort((first, second) => first.at - second.at);
        if (!next || next.at > end) break;
        timers.delete(next);
        time = next.at;
        next.act();
      }
      time = end;
    },
  };
}
