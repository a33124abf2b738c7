import { z } from 'zod';
import { inSlices, keysAfter, parseStored, type Device } from './device';
import type { KindName } from './recordKind';
import { idSchema } from '../common/schema';
import type { RecordReference } from './schema';

/** What the server has of one record. Both are 0 until it has anything. */
export interface Mark {
  /** The `updatedAt` that the record had on this device when the server last answered for it. */
  acknowledged: number;
  /** The server's version that the record is built on. */
  base: number;
}

const progressSchema = z.object({
  deviceId: idSchema,
  cursor: z.int().min(0),
  seen: z.int().min(0),
  identity: z.string().optional(),
});
export type Progress = z.infer<typeof progressSchema>;

/** One owner's sync bookkeeping. It goes on in memory when storage is full. */
export interface Ledger {
  readMark(reference: RecordReference): Promise<Mark>;
  writeMark(reference: RecordReference, mark: Mark): Promise<void>;
  /** For a version that storage lacks, which must not count as held after a restart. */
  rememberMark(reference: RecordReference, mark: Mark): void;
  /** Makes every record pending again, keeping what it was built on. */
  unacknowledgeAll(kind: KindName): Promise<void>;
  readProgress(): Promise<Progress | undefined>;
  writeProgress(progress: Progress): Promise<void>;
  /** Stops saving progress, because storage lacks a change that the cursor is about to pass. */
  fallBehind(): void;
  /** Goes back to the saved cursor, to fetch what was passed over. */
  catchUp(): Promise<void>;
}

export function progressKey(owner: string): string {
  return `${owner}/sync`;
}

export function createLedger(device: Device, owner: string): Ledger {
  const { storage } = device;
  const markKey = ({ kind, id }: RecordReference): string => `${owner}/${kind}-synced/${id}`;
  const unsavedMarks = new Map<string, Mark>();
  let unsavedProgress: Progress | undefined;
  let isBehind = false;

  async function readSavedProgress(): Promise<Progress | undefined> {
    return progressSchema.safeParse(parseStored(await storage.getItem(progressKey(owner)))).data;
  }

  const ledger: Ledger = {
    async readMark(reference) {
      const key = markKey(reference);
      const [acknowledged = 0, base = acknowledged] = ((await storage.getItem(key)) ?? '')
        .split(',')
        .map((time) => Number(time) || 0);
      const unsaved = unsavedMarks.get(key);
      return unsaved && unsaved.base >= base ? unsaved : { acknowledged, base };
    },
    writeMark: (reference, mark) =>
      storage.setItem(markKey(reference), [...new Set([mark.acknowledged, mark.base])].join()).then(
        () => void unsavedMarks.delete(markKey(reference)),
        () => ledger.rememberMark(reference, mark),
      ),
    rememberMark(reference, mark) {
      unsavedMarks.set(markKey(reference), mark);
      isBehind = true;
    },
    async unacknowledgeAll(kind) {
      const keys = [...(await storage.getAllKeys()), ...unsavedMarks.keys()];
      await inSlices(device, keysAfter(markKey({ kind, id: '' }), keys), (ids) =>
        device.inTurn(async () => {
          for (const reference of ids.map((id) => ({ kind, id }))) {
            const mark = { ...(await ledger.readMark(reference)), acknowledged: 0 };
            if (unsavedMarks.has(markKey(reference))) ledger.rememberMark(reference, mark);
            else await ledger.writeMark(reference, mark);
          }
        }),
      );
    },
    readProgress: async () => unsavedProgress ?? readSavedProgress(),
    async writeProgress(progress) {
      unsavedProgress = progress;
      if (isBehind && progress.cursor > 0) return;
      await storage.setItem(progressKey(owner), JSON.stringify(progress)).then(
        () => (unsavedProgress = undefined),
        () => undefined,
      );
    },
    fallBehind() {
      isBehind = true;
    },
    async catchUp() {
      if (unsavedProgress)
        unsavedProgress = { ...unsavedProgress, cursor: (await readSavedProgress())?.cursor ?? 0 };
      isBehind = unsavedMarks.size > 0;
    },
  };
  return ledger;
}
