import type { Clock } from '@pickleball/core/replica/device';
import {
  createSyncEngine,
  type SyncEngine,
  type SyncState,
  type SyncStatus,
  type Transport,
} from '@pickleball/core/replica/engine';
import type { RecordReference } from '@pickleball/core/replica/recordKind';
import type { Repository } from '@pickleball/core/replica/repository';
import { createSchedule, type Schedule } from '@pickleball/core/replica/schedule';
import { AppState } from 'react-native';
import { z } from 'zod';
import type { StoredValue, StoredValues } from '@/services/storedValues';

/** The server's time less this device's. It is stored, since edits made offline need it most. */
export const CLOCK_OFFSET: StoredValue<number> = {
  key: 'clock-offset',
  scope: 'device',
  schema: z.number(),
  fallback: 0,
};

export function createServerClock(values: StoredValues): Clock {
  const offset = (): number => values.peek(CLOCK_OFFSET)?.value ?? 0;
  return {
    now: () => Date.now() + offset(),
    adjust: (byMs) => void values.write(CLOCK_OFFSET, offset() + byMs).catch(() => undefined),
  };
}

/** Runs the engine for whoever is signed in. */
export interface SyncService {
  start(transport: Transport, onStatus: (status: SyncStatus) => void): void;
  stop(): void;
  /** Runs without waiting. Resolves, once that run has ended, to whether it succeeded. */
  now(): Promise<boolean>;
  stateOf(reference: RecordReference, updatedAt: number): Promise<SyncState | undefined>;
}

export function createSyncService(records: Repository): SyncService {
  let running: { engine: SyncEngine; schedule: Schedule; unsubscribe(): void } | undefined;

  function stop(): void {
    running?.engine.stop();
    running?.schedule.stop();
    running?.unsubscribe();
    running = undefined;
  }

  return {
    start(transport, onStatus) {
      stop();
      const engine = createSyncEngine(records, transport, onStatus);
      const schedule = createSchedule({
        run: engine.run,
        random: Math.random,
        isVisible: () => AppState.currentState !== 'background',
        setTimer(callback, delayMs) {
          const timer = setTimeout(callback, delayMs);
          return () => clearTimeout(timer);
        },
      });
      const unsubscribe = records.subscribe(({ type }) => {
        // The account may now have room for what it refused.
        if (type === 'removed') engine.reviewAll();
        if (type === 'removed' || type === 'edited') schedule.soon();
      });
      running = { engine, schedule, unsubscribe };
      schedule.soon();
      engine.readStatus().then(
        (status) => {
          if (running?.engine !== engine) return;
          onStatus(status);
          if (status.history !== 'complete') void schedule.now();
        },
        // The first run meets the same failure, and reports it.
        () => undefined,
      );
    },
    stop,
    now: async () => (await running?.schedule.now()) ?? false,
    stateOf: async (reference, updatedAt) => running?.engine.stateOf(reference, updatedAt),
  };
}
