import { areaSchema } from '@pickleball/core/venues/schema';
import type { Area } from '@pickleball/core/venues/geo';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { readStored } from './readStored';

// Losing this only changes where the map opens, so failures pass in silence.
const KEY = 'map/lastSearch';

/** Where the last search that found something took the map. */
export async function loadLastSearch(): Promise<Area | null> {
  return (await readStored(KEY, areaSchema)) ?? null;
}

export function saveLastSearch(area: Area): void {
  AsyncStorage.setItem(KEY, JSON.stringify(area)).catch(() => undefined);
}
