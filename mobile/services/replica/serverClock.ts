import type { Clock } from '@pickleball/core/replica/device';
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
