import { z } from 'zod';
import { idSchema, timestampSchema } from '../common/schema';

export const SYNC_LIMITS = {
  recordsPerBatch: 100,
  /** A batch stops growing here. It always holds at least one record. */
  bytesPerBatch: 500_000,
  bytesPerAccount: 50_000_000,
  /** What a row costs an account beside its content, so that tombstones are bounded too. */
  bytesPerRow: 200,
  /** How many devices the server remembers for an account. A forgotten one compares everything again. */
  devicesPerAccount: 20,
} as const;

const sequenceSchema = z.int().min(0);

/** Any kind passes here, so that one from a later release holds up no other record. */
const referenceSchema = z.object({ kind: z.string().regex(/^[\w-]{1,40}$/), id: idSchema.toLowerCase() });

/** The `updatedAt` and sequence number of the oldest record fetched so far. */
export const historyMarkSchema = z.tuple([timestampSchema, sequenceSchema]);

/** One version of a match or session, named by `updatedAt`. */
export const versionSchema = referenceSchema.extend({
  updatedAt: timestampSchema,
  /** The stored form without `id` and `updatedAt`, or null for a deletion. It is checked record by record. */
  content: z.record(z.string(), z.unknown()).nullable(),
});
export type Version = z.infer<typeof versionSchema>;

const uploadSchema = versionSchema.extend({
  /** The server's version that this one was built on, or 0. */
  base: timestampSchema,
});
export type Upload = z.infer<typeof uploadSchema>;

export const syncRequestSchema = z.object({
  deviceId: idSchema,
  /** The device holds every change up to this number of the account's sequence. */
  cursor: sequenceSchema,
  /** The `latest` of the last answer. A server that does not remember giving it has lost data. */
  seen: sequenceSchema,
  /**
   * A new device asks for `newest`, which puts its cursor at the end of the sequence, and then sends back each
   * answer's mark to be given the older records.
   */
  history: z.union([z.literal('newest'), historyMarkSchema]).optional(),
  uploads: z
    .array(uploadSchema)
    .max(SYNC_LIMITS.recordsPerBatch, `a request holds at most ${SYNC_LIMITS.recordsPerBatch} records`)
    .refine(
      (uploads) => new Set(uploads.map(referenceKey)).size === uploads.length,
      'a request holds each record once',
    ),
});
export type SyncRequest = z.infer<typeof syncRequestSchema>;

const refusalSchema = z.enum(['invalid', 'tooLarge', 'accountFull', 'serverOutdated']).catch('invalid');
export type Refusal = z.infer<typeof refusalSchema>;

/** The answer to one upload, named by its id and `updatedAt`. */
const receiptSchema = referenceSchema.extend({
  updatedAt: timestampSchema,
  refusal: refusalSchema.optional(),
  /** What the device's next change of the record builds on. */
  base: timestampSchema,
  /** The server's version, where that is not the one uploaded. */
  current: versionSchema.optional(),
});
export type Receipt = z.infer<typeof receiptSchema>;

export const syncResponseSchema = z.object({
  serverTime: timestampSchema,
  /** The newest format of record that the server knows. */
  format: z.int().default(1),
  /** The same for one person's sign-in in any database, unlike the user's id. */
  identity: z.string(),
  /** The database was replaced or restored since this device's last answer, and nothing was done. */
  isRewound: z.boolean(),
  receipts: z.array(receiptSchema),
  changes: z.array(versionSchema),
  cursor: sequenceSchema,
  /** The end of the account's sequence. More changes wait while the cursor is short of it. */
  latest: sequenceSchema,
  /** Present while older records may wait. */
  history: historyMarkSchema.optional(),
});
export type SyncResponse = z.infer<typeof syncResponseSchema>;

export const formerAccountRequestSchema = z.object({ userId: idSchema.toLowerCase() });
export const formerAccountSchema = z.object({ wasDeleted: z.boolean() });
export type FormerAccount = z.infer<typeof formerAccountSchema>;

export function referenceKey({ kind, id }: { kind: string; id: string }): string {
  return `${kind}/${id}`;
}
