import { createQueue } from '../common/queue';
import { type Disk, type Entry } from './device';

export type WriteOutcome = 'written' | 'buffered' | 'overtaken';

/** The disk as it would be had every write succeeded. So on a full device scoring and sync go on, from memory. */
export interface WriteBuffer extends Pick<Disk, 'read' | 'keys' | 'owners'> {
  /** A user's change. It waits for nothing, and stays here if the disk refuses it. */
  save(entries: Entry[], recordKey: string): Promise<WriteOutcome>;
  /** Background work. It stays behind any refused write, so the disk never claims a record that it lacks. */
  keep(entries: Entry[], expected?: Entry[]): Promise<WriteOutcome>;
  /** Rejects, and keeps nothing, if the disk refuses. */
  write(entries: Entry[], expected?: Entry[]): Promise<WriteOutcome>;
  /** Offers the disk what it refused, users' changes first. True once it has everything. */
  flush(): Promise<boolean>;
  /** Whether the disk refused a user's change to a record whose key starts so. */
  hasRefusedSave(prefix: string): boolean;
}

interface Batch {
  entries: Map<string, string | null>;
  expected?: Entry[];
  recordKey?: string;
  isRefused?: boolean;
  attempt?: Promise<WriteOutcome>;
}

export function createWriteBuffer(disk: Disk): WriteBuffer {
  /** On their way to the disk or refused by it, oldest first. */
  let batches: Batch[] = [];
  const oneFlushAtATime = createQueue();
  const refused = (): Batch[] => batches.filter(({ isRefused }) => isRefused);
  const unwritten = (): Map<string, string | null> => new Map(batches.flatMap(({ entries }) => [...entries]));

  function forgetKeys(earlier: Batch[], keys: string[]): void {
    for (const { entries } of earlier) for (const key of keys) entries.delete(key);
    batches = batches.filter(({ entries, recordKey }) =>
      recordKey ? entries.has(recordKey) : entries.size > 0,
    );
  }

  async function attempt(batch: Batch): Promise<WriteOutcome> {
    const entries = [...batch.entries];
    try {
      if (batch.recordKey) await disk.writeAtOnce(entries, batch.recordKey);
      else if (!(await disk.write(entries, batch.expected))) {
        // Whatever waits behind it was built on it. Sync fetches that again.
        batches = batches.filter(({ recordKey }) => recordKey);
        return 'overtaken';
      }
    } catch {
      batch.isRefused = true;
      return 'buffered';
    }
    forgetKeys(
      batches.slice(0, batches.indexOf(batch) + 1),
      entries.map(([key]) => key),
    );
    return 'written';
  }

  function add(batch: Batch): Promise<WriteOutcome> {
    batches.push(batch);
    return batch.isRefused ? Promise.resolve('buffered') : (batch.attempt = attempt(batch));
  }

  return {
    owners: disk.owners,
    async read(keys) {
      const texts = keys.length > 0 ? await disk.read(keys) : [];
      const later = unwritten();
      return keys.map((key, index) => (later.has(key) ? later.get(key) : texts[index]) ?? null);
    },
    async keys(prefix, limit) {
      const keys = new Set(await disk.keys(prefix, limit && limit + unwritten().size));
      for (const [key, text] of unwritten())
        if (text === null) keys.delete(key);
        else if (key.startsWith(prefix)) keys.add(key);
      return [...keys].sort().slice(0, limit);
    },
    save: (entries, recordKey) => add({ entries: new Map(entries), recordKey }),
    keep: (entries, expected) =>
      add({ entries: new Map(entries), expected, isRefused: refused().length > 0 }),
    async write(entries, expected) {
      const earlier = [...batches];
      if (!(await disk.write(entries, expected))) return 'overtaken';
      forgetKeys(
        earlier,
        entries.map(([key]) => key),
      );
      return 'written';
    },
    flush: () =>
      oneFlushAtATime(async () => {
        await Promise.all(batches.map((batch) => batch.attempt));
        for (const batch of refused()) {
          // An earlier version must never land after a later one.
          const isLatest = batches.findLast(({ recordKey }) => recordKey === batch.recordKey) === batch;
          if (batch.recordKey && isLatest) await attempt(batch);
        }
        while (batches[0]?.isRefused && !batches[0].recordKey && batches.every(({ isRefused }) => isRefused))
          if ((await attempt(batches[0])) !== 'written') break;
        return refused().length === 0;
      }),
    hasRefusedSave: (prefix) =>
      batches.some(({ isRefused, recordKey }) => isRefused && recordKey?.startsWith(prefix)),
  };
}
