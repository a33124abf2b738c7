import { z } from 'zod';
import { MAX_ZOOM, type Area } from './geo';
import type { PublicUser } from '../account/schema';
import { idSchema, intBetween, lineSchema, linesSchema } from '../common/schema';
import { LIMITS } from '../common/limits';
import { mediaKeySchema } from '../media/schema';

export const VENUE_LIMITS = {
  nameLength: 120,
  addressLength: 200,
  noteLength: 500,
  searchLength: 120,
  courts: 200,
  venuesPerList: 30,
  reviewsPerPage: 10,
  photosPerSheet: 12,
  favoritesPerMember: 500,
  pendingRequestsPerMember: 20,
} as const;

export const RATINGS = [1, 2, 3, 4, 5] as const;

function degreesSchema(limit: number): z.ZodNumber {
  const error = `must be a number from -${limit} to ${limit}`;
  return z.number({ error }).min(-limit, error).max(limit, error);
}

const latSchema = degreesSchema(90);
const lngSchema = degreesSchema(180);
const courtsError = `must be a whole number from 1 to ${VENUE_LIMITS.courts}`;

export const venueFieldsSchema = z.object({
  name: lineSchema(1, VENUE_LIMITS.nameLength),
  lat: latSchema,
  lng: lngSchema,
  address: lineSchema(0, VENUE_LIMITS.addressLength).default(''),
  indoor: z.boolean('must be true or false').default(false),
  courtsCount: z
    .int(courtsError)
    .min(1, courtsError)
    .max(VENUE_LIMITS.courts, courtsError)
    .nullable()
    .default(null),
});
export type VenueFields = z.input<typeof venueFieldsSchema>;
export type Venue = z.output<typeof venueFieldsSchema> & { id: string };

export const areaSchema = z.object({ south: latSchema, north: latSchema, west: lngSchema, east: lngSchema });

/** One venue, or several that lie too close to draw apart. */
export type Pin = { count: number; area: Area; venue: Venue | null };

const inQuery = (schema: z.ZodNumber): z.ZodType<number, string> =>
  z.string().trim().min(1).transform(Number).pipe(schema);

const zoomInQuery = inQuery(intBetween(0, MAX_ZOOM));

/** Where a link opens a map. */
export const mapStartSchema = z.object({
  zoom: zoomInQuery,
  lat: inQuery(latSchema),
  lng: inQuery(lngSchema),
});

export const pinsQuerySchema = z.object({
  zoom: zoomInQuery,
  south: inQuery(latSchema),
  north: inQuery(latSchema),
  west: inQuery(lngSchema),
  east: inQuery(lngSchema),
});

export const venueListQuerySchema = z.object({
  q: lineSchema(0, VENUE_LIMITS.searchLength).default(''),
  lat: inQuery(latSchema).default(0),
  lng: inQuery(lngSchema).default(0),
});
export type VenueListQuery = z.output<typeof venueListQuerySchema>;
export type VenueList = { venues: Venue[]; hasMore: boolean };

export const reviewFieldsSchema = z.object({
  rating: z.literal(RATINGS),
  text: linesSchema(LIMITS.reviewLength).default(''),
  photoKeys: z
    .array(mediaKeySchema)
    .max(LIMITS.photosPerReview)
    .refine((keys) => new Set(keys).size === keys.length, 'must not repeat a photo')
    .default([]),
});
export type ReviewFields = z.output<typeof reviewFieldsSchema>;

/** `author` is null for a guest. */
export type Review = ReviewFields & { id: string; createdAt: number; author: PublicUser | null };
export type ReviewPage = { reviews: Review[]; next: string | null };

/** Counts only the reviews that this viewer may see. */
export type VenueDetail = Venue & {
  reviewCount: number;
  averageRating: number | null;
  photoKeys: string[];
  ownReview: ReviewFields | 'hidden' | null;
  /** Also for a review that cannot be edited: a hidden one, or the older one after a merge. */
  canDeleteReview: boolean;
};

export type VenueRequestStatus = 'pending' | 'approved' | 'rejected';
export type OwnVenueRequest = Pick<Venue, 'id' | 'name' | 'address'> & { status: VenueRequestStatus };

/** The device chooses the id, so that a retry makes no second request. */
export const venueRequestSchema = venueFieldsSchema
  .omit({ courtsCount: true })
  .extend({ id: idSchema, note: linesSchema(VENUE_LIMITS.noteLength).default('') });
export type VenueRequestFields = z.output<typeof venueRequestSchema>;
