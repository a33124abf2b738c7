import { randomUUID } from 'node:crypto';
import type { VenueFields } from '@pickleball/core/venues/schema';
import type { Database } from '../../db/database';
import { createVenue } from '../changeVenues';

/** A made-up venue, with a name of its own unless given one. */
export function addTestVenue(db: Database, fields: Partial<VenueFields> = {}) {
  return createVenue(db, { name: `Court ${randomUUID()}`, lat: 35.68, lng: 139.76, ...fields });
}
