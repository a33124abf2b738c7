import type { Clock } from '@pickleball/core/replica/engine';
import { nextVersionTime } from '@pickleball/core/replica/versions';
import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'clock-offset';

/** The server's time less this device's. It is stored, since edits made offline need it most. */
let offset = 0;

export const serverClock: Clock = {
  now: () => Date.now() + offset,
  adjust(byMs) {
    offset += byMs;
    AsyncStorage.setItem(KEY, String(offset)).catch(() => undefined);
  },
};

export async function loadClockOffset(): Promise<void> {
  offset = Number(await AsyncStorage.getItem(KEY).catch(() => null)) || 0;
}

export function nextUpdateTime(previous: number): number {
  return nextVersionTime(serverClock.now(), previous);
}
