import { z } from 'zod';
import type { Venue } from './schema';

const venueSchema = z.object({
  id: z.string(),
  name: z.string(),
  lat: z.number(),
  lng: z.number(),
  address: z.string(),
  indoor: z.boolean(),
  courtsCount: z.number().nullable(),
}) satisfies z.ZodType<Venue>;

/** A device's copy: the server's last list, and the hearts pressed since. */
export const heldFavoritesSchema = z.object({
  listed: venueSchema.array().optional(),
  unsent: z.object({ venue: venueSchema, isFavorite: z.boolean() }).array(),
});
export type HeldFavorites = z.infer<typeof heldFavoritesSchema>;
export type Heart = HeldFavorites['unsent'][number];

export function withHeart(held: HeldFavorites, heart: Heart): HeldFavorites {
  return { ...held, unsent: [...held.unsent.filter(({ venue }) => venue.id !== heart.venue.id), heart] };
}

/** Takes the server's list, and keeps any heart that was pressed while `sent` were on their way. */
export function withAnswer(held: HeldFavorites, sent: Heart[], listed: Venue[]): HeldFavorites {
  const wasSent = (heart: Heart): boolean =>
    sent.some(({ venue, isFavorite }) => venue.id === heart.venue.id && isFavorite === heart.isFavorite);
  return { listed, unsent: held.unsent.filter((heart) => !wasSent(heart)) };
}

/** Undefined while nothing is known. */
export function favoritesOf({ listed, unsent }: HeldFavorites): Venue[] | undefined {
  if (unsent.length === 0) return listed;
  return [
    ...(listed ?? []).filter(({ id }) => !unsent.some(({ venue }) => venue.id === id)),
    ...unsent.flatMap(({ venue, isFavorite }) => (isFavorite ? venue : [])),
  ];
}
