import { inSlices, keysAfter, parseStored, type Device, type Opened } from './device';
import type { RecordBase, RecordKind } from './recordKind';

export interface Listing<Summary> {
  summaries: Summary[];
  damagedIds: string[];
}

export interface RecordStore<Value, Summary> {
  recordKey(id: string): string;
  summaryKey(id: string): string;
  /** Holds the time at which a member deleted the record. */
  tombstoneKey(id: string): string;
  read(id: string): Promise<Opened<Value>>;
  write(record: Value): Promise<void>;
  /** With a time, leaves a tombstone for sync. */
  remove(id: string, deletedAt?: number): Promise<void>;
  /** The given records, or all of them. */
  list(ids?: readonly string[]): Promise<Listing<Summary>>;
}

/** One key per record and one per summary. No key is shared, so no record or browser tab can harm another. */
export function recordStore<Value extends RecordBase, Summary extends RecordBase>(
  device: Device,
  kind: RecordKind<Value, Summary>,
  owner: string,
): RecordStore<Value, Summary> {
  const { storage } = device;
  const recordKey = (id: string): string => `${owner}/${kind.name}/${id}`;
  const summaryKey = (id: string): string => `${owner}/${kind.name}-summary/${id}`;
  const tombstoneKey = (id: string): string => `${owner}/${kind.name}-deleted/${id}`;

  async function read(id: string): Promise<Opened<Value>> {
    try {
      const text = await storage.getItem(recordKey(id));
      return text === null ? { status: 'missing' } : { status: 'ready', record: kind.open(JSON.parse(text)) };
    } catch {
      return { status: 'damaged' };
    }
  }

  /** A summary that cannot be written is dropped rather than left stale. The next listing rebuilds it. */
  async function writeSummary(record: Value): Promise<Summary> {
    const summary = kind.summarize(record);
    const key = summaryKey(record.id);
    await storage.setItem(key, JSON.stringify(summary)).catch(() => storage.removeItem(key));
    return summary;
  }

  async function list(ids?: readonly string[]): Promise<Listing<Summary>> {
    const listing: Listing<Summary> = { summaries: [], damagedIds: [] };
    await inSlices(device, ids ?? keysAfter(recordKey(''), await storage.getAllKeys()), async (slice) => {
      const texts = new Map(await storage.multiGet(slice.map(summaryKey)));
      for (const id of slice) {
        const summary = parseStored(texts.get(summaryKey(id)));
        if (kind.isSummary(summary)) {
          listing.summaries.push(summary);
          continue;
        }
        const opened = await read(id);
        if (opened.status === 'ready') listing.summaries.push(await writeSummary(opened.record));
        if (opened.status === 'damaged') listing.damagedIds.push(id);
      }
    });
    return listing;
  }

  return {
    recordKey,
    summaryKey,
    tombstoneKey,
    read,
    list,
    async write(record) {
      await storage.setItem(recordKey(record.id), JSON.stringify(kind.pack(record)));
      await writeSummary(record);
    },
    async remove(id, deletedAt) {
      const removeRecord = (): Promise<void> => storage.multiRemove([recordKey(id), summaryKey(id)]);
      if (deletedAt === undefined) return removeRecord();
      const bury = (): Promise<void> => storage.setItem(tombstoneKey(id), String(deletedAt));
      // Full storage has room for the tombstone only once the record is gone.
      await bury().then(removeRecord, () => removeRecord().then(bury));
    },
  };
}
