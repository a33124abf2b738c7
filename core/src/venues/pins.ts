import type { Pin, Venue } from './schema';
import { areaAround, clamp, joinAreas, radians, type Spot } from './geo';

/** A square of the Web Mercator map, 64 pixels wide at its zoom. Venues in one cell share a pin. */
interface Cell {
  x: number;
  y: number;
}

const CELLS_PER_TILE = 4;

export function cellOf({ lat, lng }: Spot, zoom: number): Cell {
  const cells = CELLS_PER_TILE * 2 ** zoom;
  const index = (fraction: number): number => clamp(Math.floor(fraction * cells), 0, cells - 1);
  return {
    x: index(lng / 360 + 0.5),
    y: index(0.5 - Math.asinh(Math.tan(radians(lat))) / (2 * Math.PI)),
  };
}

export function pinsOf(venues: readonly Venue[], zoom: number): Pin[] {
  const pins = new Map<string, Pin>();
  for (const venue of venues) {
    const { x, y } = cellOf(venue, zoom);
    const key = `${x} ${y}`;
    const pin = pins.get(key);
    pins.set(
      key,
      pin
        ? { count: pin.count + 1, area: joinAreas(pin.area, areaAround(venue)), venue: null }
        : { count: 1, area: areaAround(venue), venue },
    );
  }
  return [...pins.values()];
}
