import type { RecordBase, RecordKind } from '@pickleball/core/records/recordKind';
import AsyncStorage from '@react-native-async-storage/async-storage';

export type Opened<Value> =
  { status: 'ready'; record: Value } | { status: 'missing' } | { status: 'damaged' };

export interface Listing<Summary> {
  summaries: Summary[];
  damagedIds: string[];
}

export interface RecordStorage<Value, Summary> {
  recordKey(id: string): string;
  read(id: string): Promise<Opened<Value>>;
  write(record: Value): Promise<void>;
  remove(id: string): Promise<void>;
  list(): Promise<Listing<Summary>>;
}

/** One key per record and one per summary. No key is shared, so no record or browser tab can harm another. */
export function recordStorage<Value extends RecordBase, Summary extends RecordBase>(
  kind: RecordKind<Value, Summary>,
  owner: string,
): RecordStorage<Value, Summary> {
  const recordKey = (id: string): string => `${owner}/${kind.name}/${id}`;
  const summaryKey = (id: string): string => `${owner}/${kind.name}-summary/${id}`;

  async function read(id: string): Promise<Opened<Value>> {
    try {
      const text = await AsyncStorage.getItem(recordKey(id));
      return text === null ? { status: 'missing' } : { status: 'ready', record: kind.open(JSON.parse(text)) };
    } catch {
      return { status: 'damaged' };
    }
  }

  /** A summary that cannot be written is dropped rather than left stale. The next listing rebuilds it. */
  async function writeSummary(record: Value): Promise<Summary> {
    const summary = kind.summarize(record);
    const key = summaryKey(record.id);
    await AsyncStorage.setItem(key, JSON.stringify(summary)).catch(() => AsyncStorage.removeItem(key));
    return summary;
  }

  function parseSummary(text: string | null): Summary | undefined {
    try {
      const stored: unknown = JSON.parse(text ?? 'null');
      return kind.isSummary(stored) ? stored : undefined;
    } catch {
      return undefined;
    }
  }

  async function list(): Promise<Listing<Summary>> {
    const prefix = recordKey('');
    const ids = (await AsyncStorage.getAllKeys())
      .filter((key) => key.startsWith(prefix))
      .map((key) => key.slice(prefix.length));
    const texts = new Map(await AsyncStorage.multiGet(ids.map(summaryKey)));
    const listing: Listing<Summary> = { summaries: [], damagedIds: [] };
    for (const id of ids) {
      const summary = parseSummary(texts.get(summaryKey(id)) ?? null);
      if (summary) {
        listing.summaries.push(summary);
        continue;
      }
      const opened = await read(id);
      if (opened.status === 'ready') listing.summaries.push(await writeSummary(opened.record));
      if (opened.status === 'damaged') listing.damagedIds.push(id);
    }
    return listing;
  }

  return {
    recordKey,
    read,
    list,
    async write(record) {
      await AsyncStorage.setItem(recordKey(record.id), JSON.stringify(kind.pack(record)));
      await writeSummary(record);
    },
    remove: (id) => AsyncStorage.multiRemove([recordKey(id), summaryKey(id)]),
  };
}
