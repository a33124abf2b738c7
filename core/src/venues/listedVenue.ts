import { comparable } from '../common/text';
import type { Venue } from './schema';

/** A row of an imported list. What it leaves blank is unknown, and overwrites nothing. */
export type ListedVenue = Pick<Venue, 'name' | 'lat' | 'lng'> & Partial<Venue> & { city?: string };

export function joinedAddress(address: string, city: string): string {
  return comparable(address).includes(comparable(city))
    ? address
    : [address, city].filter(Boolean).join(', ');
}

/** A venue keeps its street and city as one text, which a row that has only one of them must not cut down. */
function addressOf({ address = '', city = '' }: ListedVenue, stored: string): string {
  if (!address) return stored || city;
  return !city && stored.startsWith(`${address}, `) ? stored : joinedAddress(address, city);
}

export function newVenueOf(row: ListedVenue): Omit<Venue, 'id'> {
  const { name, lat, lng, indoor = false, courtsCount = null } = row;
  return { name, lat, lng, address: addressOf(row, ''), indoor, courtsCount };
}

export function correctedBy(row: ListedVenue, venue: Venue): Venue {
  return { ...newVenueOf({ ...venue, ...row }), id: venue.id, address: addressOf(row, venue.address) };
}
