import { sql, type SQL } from 'drizzle-orm';
import { radians, type Area, type Spot } from '@pickleball/core/venues/geo';
import { venues } from './tables';

// Both are written in the form that `venues_spot_index` serves.
const spot = sql`point(${venues.lng}, ${venues.lat})`;

export function liesIn({ south, north, west, east }: Area): SQL {
  return sql`${spot} <@ box(point(${west}, ${south}), point(${east}, ${north}))`;
}

export function degreesFrom({ lat, lng }: Spot): SQL {
  return sql`${spot} <-> point(${lng}, ${lat})`;
}

/** The cosine of the angle to a spot: 1 there, and less with true distance. No index serves it. */
export function closenessTo({ lat, lng }: Spot): SQL {
  return sql`sin(radians(${venues.lat})) * ${Math.sin(radians(lat))}
    + cos(radians(${venues.lat})) * ${Math.cos(radians(lat))} * cos(radians(${venues.lng} - ${lng}))`;
}
