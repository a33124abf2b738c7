import type { Entry } from './device';
import { contentBytes, isTooLarge, KIND_NAMES, recordOf, toVersion } from './formats';
import { FLAG, isUnreadable, parseKey, pendingKey, shelfOf, type Place, type Slot } from './layout';
import type { Repository } from './repository';
import { referenceKey, SYNC_LIMITS, type Refusal, type Upload } from './schema';

type Named = Pick<Upload, 'kind' | 'id' | 'updatedAt'>;

/** What one member's device has yet to upload. */
export interface Outbox {
  /** Queues every pending record, latest change first. */
  fill(): Promise<void>;
  takeBatch(): Promise<Upload[]>;
  isEmpty(): boolean;
  /** That version is not offered again until `forgetRefusals`. */
  refuse(version: Named, refusal: Refusal): void;
  refusalOf(version: Named): Refusal | undefined;
  forgetRefusals(): void;
}

/** Few, since a handful of analysed matches fills a batch. */
const READ_AHEAD = 25;

function uploadOf({ kind, id, opened, updatedAt, mark }: Slot): Upload | undefined {
  if (updatedAt === undefined || updatedAt === mark.acknowledged) return undefined;
  const record = recordOf(opened);
  return { ...(record ? toVersion(kind, record) : { kind, id, updatedAt, content: null }), base: mark.base };
}

export function createOutbox(records: Repository, owner: string): Outbox {
  const refusals = new Map<string, { updatedAt: number; refusal: Refusal }>();
  let queue: (Place & { flags: string[] })[] = [];

  /** Also clears the flags of versions that are answered for or gone. */
  async function readUploads(next: typeof queue): Promise<(Upload | undefined)[]> {
    let uploads: (Upload | undefined)[] = [];
    await records.revise(next, (slots) => {
      uploads = slots.map(uploadOf);
      const entries = slots.flatMap((slot, index): Entry[] => {
        const current = uploads[index] && pendingKey(slot, uploads[index].updatedAt);
        const stale = next[index]!.flags.filter((key) => key !== current).map((key): Entry => [key, null]);
        if (stale.length === 0 || isUnreadable(slot.opened)) return [];
        return current ? [[current, FLAG], ...stale] : stale;
      });
      return { decisions: [], entries };
    });
    return uploads;
  }

  const outbox: Outbox = {
    async fill() {
      const disk = await records.disk();
      const keys = (
        await Promise.all(KIND_NAMES.map((kind) => disk.keys(shelfOf(owner, kind, '-pending'))))
      ).flat();
      const pending = new Map<string, (typeof queue)[number]>();
      for (const { key, kind, id, rank } of keys
        .map((key) => ({ key, ...parseKey(key)! }))
        .sort((a, b) => b.rank - a.rank)) {
        if (outbox.refusalOf({ kind, id, updatedAt: rank })) continue;
        const flags = pending.get(referenceKey({ kind, id }))?.flags ?? [];
        pending.set(referenceKey({ kind, id }), { owner, kind, id, flags: [...flags, key] });
      }
      queue = [...pending.values()];
    },
    async takeBatch() {
      const batch: Upload[] = [];
      let batchBytes = 0;
      while (queue.length > 0)
        for (const upload of await readUploads(queue.slice(0, READ_AHEAD))) {
          const bytes = upload ? contentBytes(upload.content) : 0;
          if (batch.length > 0 && batchBytes + bytes > SYNC_LIMITS.bytesPerBatch) return batch;
          queue.shift();
          if (upload && isTooLarge(bytes)) outbox.refuse(upload, 'tooLarge');
          else if (upload) {
            batchBytes += bytes;
            if (batch.push(upload) === SYNC_LIMITS.recordsPerBatch) return batch;
          }
        }
      return batch;
    },
    isEmpty: () => queue.length === 0,
    refuse: (version, refusal) =>
      void refusals.set(referenceKey(version), { updatedAt: version.updatedAt, refusal }),
    refusalOf(version) {
      const refused = refusals.get(referenceKey(version));
      return refused?.updatedAt === version.updatedAt ? refused.refusal : undefined;
    },
    forgetRefusals: () => refusals.clear(),
  };
  return outbox;
}
