import type { Disk, Entry } from '../device';

/** A browser's storage. It counts characters of keys and texts against its capacity, and each `connect()` is a tab. */
export function memoryStorage(capacity = Infinity) {
  const items = new Map<string, string>();
  const sizeOf = ([key, text]: Entry) => (text === null ? 0 : key.length + text.length);
  const watchers = new Map<Disk, Parameters<Disk['watch']>[0]>();

  function connect(): Disk {
    const disk: Disk = {
      read: (keys) => storage.read(keys),
      keys: async (prefix, limit) =>
        [...items.keys()]
          .filter((key) => key.startsWith(prefix))
          .sort()
          .slice(0, limit),
      owners: async () => [...new Set([...items.keys()].map((key) => key.split('/')[0]!))],
      async write(entries, expected = []) {
        if (expected.some(([key, text]) => (items.get(key) ?? null) !== text)) return false;
        const growth = entries.reduce(
          (sum, entry) => sum + sizeOf(entry) - sizeOf([entry[0], items.get(entry[0]) ?? null]),
          0,
        );
        if (growth > 0 && storage.used + growth > storage.capacity) throw new Error('Storage is full');
        storage.used += growth;
        for (const [key, text] of entries)
          if (text === null) items.delete(key);
          else items.set(key, text);
        for (const [tab, listener] of watchers)
          if (tab !== disk)
            listener(
              entries.map(([key]) => key),
              [],
            );
        return true;
      },
      writeAtOnce: (entries) => disk.write(entries),
      async offerLoose(take) {
        for (const entry of [...storage.loose].sort())
          if (await take([entry])) storage.loose.delete(entry[0]);
      },
      watch: (listener) => void watchers.set(disk, listener),
    };
    return disk;
  }

  const storage = {
    items,
    /** As format 1 left them. */
    loose: new Map<string, string>(),
    capacity,
    used: 0,
    read: async (keys: string[]) => keys.map((key) => items.get(key) ?? null),
    connect,
    disconnect: (disk: Disk) => watchers.delete(disk),
  };
  return storage;
}
