import { z } from 'zod';

export const mediaKeySchema = z.string().regex(/^[\w-]{22}$/, 'must be a key from POST /media');

/** The answer to `POST /media`, which takes one photo as a multipart file. */
export type UploadedMedia = { key: string };

/** Relative to the server's address. */
export function mediaPath(key: string): string {
  return `/media/${key}`;
}
