import { performance } from 'node:perf_hooks';
import { setTimeout as sleep } from 'node:timers/promises';

const BUSY_SLICE_MS = 12;
const QUIET_SLICE_MS = 100;
const QUIET_AFTER_MS = 2000;
const LONGEST_REST_MS = 500;
/** More than a timer costs, and less than a request. */
const REQUEST_MS = 2;

export interface Pacer {
  /** Call between steps. It rests whenever a slice of time is used up. */
  giveWay(): Promise<void>;
  /** Gives `step` the number of rows that fits in a slice, until it answers that none are left. */
  inBatches(step: (size: number) => Promise<boolean>): Promise<void>;
}

/** Lets long work share the server's thread: it takes short turns, and only from time that requests leave idle. */
export function createPacer(): Pacer {
  let sliceStart = performance.now();
  let lastRequestAt = -Infinity;
  const isQuiet = (): boolean => performance.now() - lastRequestAt > QUIET_AFTER_MS;
  const sliceMs = (): number => (isQuiet() ? QUIET_SLICE_MS : BUSY_SLICE_MS);

  async function rest(): Promise<void> {
    const before = performance.eventLoopUtilization();
    for (;;) {
      await sleep(1);
      const { idle, active } = performance.eventLoopUtilization(before);
      if (active > REQUEST_MS) lastRequestAt = performance.now();
      if ((isQuiet() && idle > 0) || idle > BUSY_SLICE_MS / 3 || idle + active > LONGEST_REST_MS) break;
    }
    sliceStart = performance.now();
  }

  return {
    async giveWay() {
      if (performance.now() - sliceStart > sliceMs()) await rest();
    },
    async inBatches(step) {
      for (let size = 10, hasMore = true; hasMore;) {
        await rest();
        hasMore = await step(size);
        const fitting = (size * sliceMs()) / (performance.now() - sliceStart);
        size = Math.ceil(Math.max(10, Math.min(fitting, 2 * size)));
      }
    },
  };
}
