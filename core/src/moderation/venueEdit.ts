import type { z } from 'zod';
import { comparable } from '../common/text';
import { kilometresBetween, type Spot } from '../venues/geo';
import { venueFieldsSchema, type Venue } from '../venues/schema';

/** A map rounds its centre to a pixel, which is no reason to move a venue. */
const MAP_ROUNDING_KM = 0.005;

export type VenueDraft = Pick<Venue, 'name' | 'address' | 'indoor'> & { courtsCount: string };

export function draftOf({ name, address, indoor, courtsCount }: Venue): VenueDraft {
  return { name, address, indoor, courtsCount: String(courtsCount ?? '') };
}

export function movesVenue(venue: Spot, pin: Spot): boolean {
  return kilometresBetween(venue, pin) > MAP_ROUNDING_KM;
}

export function parseDraft(draft: VenueDraft, { lat, lng }: Spot): z.ZodSafeParseResult<Omit<Venue, 'id'>> {
  const typed = comparable(draft.courtsCount);
  const courtsCount = /^\d+$/.test(typed) ? Number(typed) : typed || null;
  return venueFieldsSchema.safeParse({ ...draft, lat, lng, courtsCount });
}
