import { codeFromBytes, RANDOM_BYTES_PER_CODE } from '@pickleball/core/relay/code';
import type { Surroundings } from '@pickleball/core/relay/relay';
import { getRandomBytes } from 'expo-crypto';
import { newId } from '@/lib/ids';

export const surroundings: Surroundings = {
  now: () => Date.now(),
  after(delayMs, act) {
    const timer = setTimeout(act, delayMs);
    return () => clearTimeout(timer);
  },
  newId,
  newCode: () => codeFromBytes(getRandomBytes(RANDOM_BYTES_PER_CODE)),
};
