import { z } from 'zod';
import type { StoredValue } from '@/services/storedValues';

/*
 * The matches that the Score tab needs at start-up, so that it need not read the whole history first.
 * This is only a hint, which the full listing corrects: losing it, as two tabs can, loses no match.
 */

export const RECENT_MATCH_IDS: StoredValue<string[] | undefined> = {
  key: 'recent-matches',
  scope: 'owner',
  schema: z.array(z.string()),
  fallback: undefined,
};
