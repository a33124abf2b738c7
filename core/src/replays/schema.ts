import { z } from 'zod';
import type { MatchResult, Snapshot } from './snapshot';
import { lineSchema, timestampSchema } from '../common/schema';
import { LIMITS } from '../common/limits';

export const FEED_PAGE_SIZE = 20;

export const replaySlugSchema = z.string().regex(/^[\w-]{1,64}$/, 'is not the name of a replay');

export const replayParamsSchema = z.object({ slug: replaySlugSchema });

export const publishSchema = z.object({ title: lineSchema(1, LIMITS.titleLength) });
export type PublishRequest = z.infer<typeof publishSchema>;

/** A page starts after the replay that this names, as `<publishedAt>.<slug>`. */
export const feedQuerySchema = z.object({
  after: z
    .string()
    .regex(/^\d+\.[^.]+$/, 'is not a cursor from the feed')
    .transform((cursor) => ({ publishedAt: Number(cursor.split('.')[0]), slug: cursor.split('.')[1]! }))
    .pipe(z.object({ publishedAt: timestampSchema, slug: replaySlugSchema }))
    .optional(),
});
export type FeedCursor = z.infer<typeof feedQuerySchema>['after'];

export interface Likes {
  likeCount: number;
  /** By whoever asked. */
  liked: boolean;
}

export interface FeedEntry extends Likes {
  slug: string;
  title: string;
  ownerName: string;
  /** Whether whoever asked published it. */
  isOwn: boolean;
  publishedAt: number;
  result: MatchResult;
}

export interface FeedPage {
  entries: FeedEntry[];
  /** The `after` of the next page, or null on the last. */
  next: string | null;
}

export interface PublicReplay extends FeedEntry {
  snapshot: Snapshot;
}

/** What the owner of a match knows of its replay. */
export type Publication =
  | { status: 'unpublished' }
  /** Until its owner unpublishes it, a moderator can make it public again. */
  | { status: 'hidden'; canUnpublish: boolean }
  | { status: 'published'; slug: string; title: string; url: string };

export function replayPath(slug: string): `/replay/${string}` {
  return `/replay/${slug}`;
}
