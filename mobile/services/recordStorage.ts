import { createQueue, type Device } from '@pickleball/core/replica/device';
import AsyncStorage from '@react-native-async-storage/async-storage';

/** Where matches, sessions and their sync bookkeeping are kept. */
export const device: Device = {
  storage: AsyncStorage,
  inTurn: createQueue(),
  pause: () => new Promise((resolve) => setTimeout(resolve)),
};
