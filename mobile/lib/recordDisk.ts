import { createQueue, inSlices, isRecordKey, type Disk, type Entry } from '@pickleball/core/replica/device';
import AsyncStorage from '@react-native-async-storage/async-storage';

/** Present once the records of format 1 have their index. */
const INDEXED_KEY = 'records-indexed';

/** AsyncStorage cannot list by prefix, so its keys are read once and kept by folder. */
type Folders = Map<string, Set<string>>;

function file(folders: Folders, key: string, isPresent: boolean): void {
  const folder = key.slice(0, key.lastIndexOf('/') + 1);
  const keys = folders.get(folder) ?? new Set();
  if (isPresent) folders.set(folder, keys.add(key));
  else keys.delete(key);
}

/** A phone runs one copy of the app, so nothing is `expected` in vain and there is nothing to watch. */
export function createRecordDisk(): Disk {
  const inOrder = createQueue();
  const recordKeys = async (): Promise<string[]> => (await AsyncStorage.getAllKeys()).filter(isRecordKey);
  let known: Folders | undefined;

  async function readFolders(): Promise<[string, Set<string>][]> {
    if (!known) {
      const folders: Folders = new Map();
      for (const key of await recordKeys()) file(folders, key, true);
      known = folders;
    }
    return [...known];
  }

  async function read(keys: string[]): Promise<(string | null)[]> {
    const texts = new Map(await inOrder(() => AsyncStorage.multiGet(keys)));
    return keys.map((key) => texts.get(key) ?? null);
  }

  const write = (entries: Entry[]): Promise<boolean> =>
    inOrder(async () => {
      const added = entries.filter((entry): entry is [string, string] => entry[1] !== null);
      const removed = entries.flatMap(([key, text]) => (text === null ? [key] : []));
      if (added.length > 0) await AsyncStorage.multiSet(added);
      if (removed.length > 0) await AsyncStorage.multiRemove(removed);
      if (known) for (const [key, text] of entries) file(known, key, text !== null);
      return true;
    });

  return {
    read,
    write,
    writeAtOnce: write,
    keys: async (prefix, limit) =>
      (await inOrder(readFolders))
        .flatMap(([folder, keys]) => (folder.startsWith(prefix) ? [...keys] : []))
        .sort()
        .slice(0, limit),
    owners: async () => [...new Set((await inOrder(readFolders)).map(([folder]) => folder.split('/')[0]!))],
    async offerLoose(take) {
      if (await AsyncStorage.getItem(INDEXED_KEY)) return;
      const keys = await recordKeys();
      // The old summaries go first, which makes room for the new.
      await write(keys.filter((key) => key.includes('-summary/')).map((key) => [key, null]));
      let isOnDisk = true;
      await inSlices(
        { pause: async () => {} },
        keys.filter((key) => /\/(match|session)(-deleted)?\//.test(key)),
        async (slice) => {
          const isTaken = await take((await read(slice)).map((text, index) => [slice[index]!, text]));
          isOnDisk &&= isTaken;
        },
      );
      if (isOnDisk) await AsyncStorage.setItem(INDEXED_KEY, '1');
    },
    watch() {},
  };
}
