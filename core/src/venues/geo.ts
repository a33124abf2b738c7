export interface Spot {
  lat: number;
  lng: number;
}

/** Never crosses the 180th meridian, because the map does not wrap. */
export interface Area {
  south: number;
  north: number;
  west: number;
  east: number;
}

export interface MapView extends Area {
  zoom: number;
}

const EARTH_DIAMETER_KM = 12_742;
export const MAX_ZOOM = 19;
export const WORLD: Area = { south: -90, north: 90, west: -180, east: 180 };

export const clamp = (value: number, min: number, max: number): number => Math.min(max, Math.max(min, value));
export const radians = (degrees: number): number => (degrees * Math.PI) / 180;

export function areaAround({ lat, lng }: Spot, degrees = 0): Area {
  return { south: lat - degrees, north: lat + degrees, west: lng - degrees, east: lng + degrees };
}

export function joinAreas(a: Area, b: Area): Area {
  return {
    south: Math.min(a.south, b.south),
    north: Math.max(a.north, b.north),
    west: Math.min(a.west, b.west),
    east: Math.max(a.east, b.east),
  };
}

export function holds({ south, north, west, east }: Area, { lat, lng }: Spot): boolean {
  return lat >= south && lat <= north && lng >= west && lng <= east;
}

export function middleOf({ south, north, west, east }: Area): Spot {
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

/** The haversine of the angle between two spots, which grows with their distance. */
function separation(a: Spot, b: Spot): number {
  const haversine = (degrees: number): number => Math.sin(radians(degrees) / 2) ** 2;
  return (
    haversine(a.lat - b.lat) + Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * haversine(a.lng - b.lng)
  );
}

export function kilometresBetween(a: Spot, b: Spot): number {
  return EARTH_DIAMETER_KM * Math.asin(Math.sqrt(separation(a, b)));
}

export function nearestFirst<Place extends Spot>(places: readonly Place[], from: Spot): Place[] {
  return [...places].sort((a, b) => separation(from, a) - separation(from, b));
}
