import { MODERATION_PAGE_SIZE, type ModerationPage } from '@pickleball/core/moderation/schema';

/** The extra row shows whether another page follows. */
export const ROWS_TO_READ = MODERATION_PAGE_SIZE + 1;

export function pageOf<Item>(rows: Item[], offset: number): ModerationPage<Item> {
  return {
    items: rows.slice(0, MODERATION_PAGE_SIZE),
    next: rows.length > MODERATION_PAGE_SIZE ? offset + MODERATION_PAGE_SIZE : null,
  };
}
