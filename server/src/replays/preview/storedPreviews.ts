import { createHash } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { users } from '../../account/tables';
import { holdPublicReplay, isPublicAs } from '../queries';
import { replayImages, replays } from '../tables';
import { DRAWING_VERSION, drawPreview, type PreviewContent } from './drawPreview';

export interface Preview extends PreviewContent {
  slug: string;
  /** Changes with anything that the picture shows, such as its owner's name. */
  version: string;
}

export async function findPreview(db: Database, slug: string): Promise<Preview | undefined> {
  const [content] = await db
    .select({
      title: replays.title,
      ownerName: users.displayName,
      ownerLanguage: users.locale,
      result: replays.result,
    })
    .from(replays)
    .innerJoin(users, eq(users.id, replays.ownerId))
    .where(isPublicAs(slug));
  if (!content) return undefined;
  const version = createHash('sha256')
    .update(JSON.stringify([DRAWING_VERSION, content]))
    .digest('hex')
    .slice(0, 16);
  return { ...content, slug, version };
}

export async function readStoredImage(db: Database, { slug, version }: Preview): Promise<Buffer | undefined> {
  const [stored] = await db
    .select({ png: replayImages.png })
    .from(replayImages)
    .where(and(eq(replayImages.slug, slug), eq(replayImages.version, version)));
  return stored?.png;
}

export async function drawAndStoreImage(db: Database, preview: Preview): Promise<Buffer> {
  const { slug, version } = preview;
  const png = await drawPreview(preview);
  await db.transaction(async (tx) => {
    if (await holdPublicReplay(tx, slug))
      await tx
        .insert(replayImages)
        .values({ slug, version, png })
        .onConflictDoUpdate({ target: replayImages.slug, set: { version, png } });
  });
  return png;
}
