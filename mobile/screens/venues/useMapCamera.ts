import { areaAround, WORLD, type Area, type Spot } from '@pickleball/core/venues/geo';
import { areaSchema } from '@pickleball/core/venues/schema';
import { useCallback, useEffect, useState } from 'react';
import type { MapFocus, Viewport } from './leaflet/types';
import { useServices } from '@/hooks/useStore';
import type { StoredValue } from '@/services/storedValues';

/** Null when access is denied or the device has no fix. Without `mayAsk` it never prompts. */
async function findUser(mayAsk: boolean): Promise<Spot | null> {
  try {
    const location = await import('expo-location');
    const { granted } = await (mayAsk
      ? location.requestForegroundPermissionsAsync()
      : location.getForegroundPermissionsAsync());
    if (!granted) return null;
    const { coords } = await location.getCurrentPositionAsync({
      accuracy: location.Accuracy.Balanced,
      mayShowUserSettingsDialog: mayAsk,
    });
    return { lat: coords.latitude, lng: coords.longitude };
  } catch {
    return null;
  }
}

/** Where the last search that found something took the map. */
export const LAST_SEARCH: StoredValue<Area | null> = {
  key: 'map/lastSearch',
  scope: 'device',
  schema: areaSchema,
  fallback: null,
};

/** Close enough to read the streets around a venue. */
export const STREET_ZOOM = 15;
const TOWN_ZOOM = 13;

export const WHOLE_WORLD: Viewport = { view: { ...WORLD, zoom: 0 }, centre: { lat: 0, lng: 0 } };

/** Why the map opens where it does. A stronger reason that is learned later moves it again. */
const REASONS = ['allVenues', 'lastSearch', 'userLocation', 'asked'] as const;
type Reason = (typeof REASONS)[number];

export type MapStart = Spot & { zoom: number };

export interface MapCamera {
  focus: MapFocus | null;
  viewport: Viewport;
  setViewport(viewport: Viewport): void;
  moveTo(area: Area, maxZoom?: number, reason?: Reason): void;
  userSpot: Spot | null;
  locating: 'idle' | 'busy' | 'noLocation' | 'atLastSearch';
  locate(): Promise<void>;
}

/** Opens at `start`, else at the user if they have allowed that before, else at the last search. */
export function useMapCamera(start?: MapStart): MapCamera {
  const { values } = useServices();
  const [focus, setFocus] = useState<(MapFocus & { reason: Reason }) | null>(
    start ? { serial: 0, area: areaAround(start), maxZoom: start.zoom, reason: 'asked' } : null,
  );
  const [viewport, setViewport] = useState(WHOLE_WORLD);
  const [userSpot, setUserSpot] = useState<Spot | null>(null);
  const [locating, setLocating] = useState<MapCamera['locating']>('idle');

  const moveTo = useCallback((area: Area, maxZoom = STREET_ZOOM, reason: Reason = 'asked') => {
    if (reason === 'asked') setLocating('idle');
    setFocus((current) =>
      current && reason !== 'asked' && REASONS.indexOf(reason) <= REASONS.indexOf(current.reason)
        ? current
        : { serial: (current?.serial ?? 0) + 1, area, maxZoom, reason },
    );
  }, []);

  useEffect(() => {
    void values.read(LAST_SEARCH).then((area) => area && moveTo(area, STREET_ZOOM, 'lastSearch'));
    void findUser(false).then((spot) => {
      setUserSpot(spot);
      if (spot) moveTo(areaAround(spot), TOWN_ZOOM, 'userLocation');
    });
  }, [moveTo, values]);

  async function locate(): Promise<void> {
    setLocating('busy');
    const spot = await findUser(true);
    setUserSpot(spot);
    if (spot) return moveTo(areaAround(spot), Math.max(viewport.view.zoom, TOWN_ZOOM));
    const lastSearch = await values.read(LAST_SEARCH);
    if (lastSearch) moveTo(lastSearch);
    setLocating(lastSearch ? 'atLastSearch' : 'noLocation');
  }

  return { focus, viewport, setViewport, moveTo, userSpot, locating, locate };
}
