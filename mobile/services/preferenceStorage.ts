import { LANGUAGES } from '@pickleball/core/common/language';
import { KEY_ROLES } from '@pickleball/core/scoring/remoteKeys';
import { matchModeSchema, matchSetupSchema } from '@pickleball/core/scoring/schema';
import { z } from 'zod';
import type { StoredValue } from '@/services/storedValues';

/** Each field falls back by itself, so one bad value costs no other. */
const preferencesSchema = z.object({
  /** Null follows the device. */
  language: z.enum(LANGUAGES).nullable().catch(null),
  /** The user whose account has yet to hear of that choice. */
  languageUnsavedFor: z.string().nullable().catch(null),
  /** The choice made before a member signed in, which comes back when they leave. */
  guestLanguage: z.enum(LANGUAGES).nullable().catch(null),
  appearance: z.enum(['system', 'light', 'dark']).catch('system'),
  lastSetup: matchSetupSchema.catch({
    type: 'doubles',
    target: 11,
    bestOf: 1,
    scoring: 'sideout',
    firstServingTeam: 0,
  }),
  lastMode: matchModeSchema.catch('score'),
  sunlight: z.boolean().catch(false),
  speakCall: z.boolean().catch(false),
  speakServer: z.boolean().catch(false),
  learnedKeys: z.partialRecord(z.enum(KEY_ROLES), z.string()).catch({}),
  hasUsedKeys: z.boolean().catch(false),
  touchLocked: z.boolean().catch(false),
  pinnedMatchIds: z.array(z.string()).catch([]),
  swappedMatchIds: z.array(z.string()).catch([]),
  /** The time of the rally whose "ends switched" banner was dismissed. */
  dismissedBannerAt: z.number().catch(0),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const PREFERENCES: StoredValue<Preferences> = {
  key: 'preferences',
  scope: 'device',
  schema: preferencesSchema,
  fallback: preferencesSchema.parse({}),
};
