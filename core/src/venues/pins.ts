import type { Pin, Venue } from './schema';
import { areaAround, clamp, joinAreas, MAX_ZOOM, middleOf, radians, type Area, type Spot } from './geo';

/** A square of the Web Mercator map, 64 pixels wide at its zoom. Venues in one cell share a pin. */
interface Cell {
  x: number;
  y: number;
}

const CELLS_PER_TILE = 4;
/** This many zooms further in, a cell is the size of a pixel. */
const ZOOMS_TO_PIXELS = 6;
/** The side of a pin's touch target, which is centred on its spot. */
export const PIN_PIXELS = 44;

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

function pixelsBetween(a: Spot, b: Spot, zoom: number): number {
  const [one, another] = [cellOf(a, zoom + ZOOMS_TO_PIXELS), cellOf(b, zoom + ZOOMS_TO_PIXELS)];
  return Math.max(Math.abs(one.x - another.x), Math.abs(one.y - another.y));
}

/** Joins pins from either side of a cell's edge, which would lie over each other and take each other's taps. */
export function withoutOverlaps(pins: readonly Pin[], zoom: number): Pin[] {
  const kept = new Set<Pin>();
  function add(pin: Pin): void {
    for (const other of kept) {
      if (pixelsBetween(middleOf(pin.area), middleOf(other.area), zoom) >= PIN_PIXELS) continue;
      kept.delete(other);
      return add({ count: pin.count + other.count, area: joinAreas(pin.area, other.area), venue: null });
    }
    kept.add(pin);
  }
  pins.forEach(add);
  return [...kept];
}

/** Whether no zoom draws its venues apart. */
export function isOneSpot({ south, north, west, east }: Area): boolean {
  return pixelsBetween({ lat: south, lng: west }, { lat: north, lng: east }, MAX_ZOOM) < PIN_PIXELS;
}
