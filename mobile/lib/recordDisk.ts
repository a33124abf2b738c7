import { createQueue } from '@pickleball/core/common/queue';
import { inSlices, isRecordKey, type Disk, type Entry } from '@pickleball/core/replica/device';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createKeyIndex, type KeyIndex } from './recordDiskIndex';

/** Present once the records of format 1 have their index. */
const INDEXED_KEY = 'records-indexed';

/** A phone runs one copy of the app, so nothing is `expected` in vain and there is nothing to watch. */
export function createRecordDisk(): Disk {
  const inOrder = createQueue();
  let known: KeyIndex | undefined;
  const readIndex = async (): Promise<KeyIndex> =>
    (known ??= createKeyIndex(await AsyncStorage.getAllKeys()));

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
      for (const [key, text] of entries) known?.set(key, text !== null);
      return true;
    });

  return {
    read,
    write,
    writeAtOnce: write,
    keys: (prefix, limit) => inOrder(async () => (await readIndex()).first(prefix, limit)),
    owners: () => inOrder(async () => (await readIndex()).owners()),
    async offerLoose(take) {
      if (await AsyncStorage.getItem(INDEXED_KEY)) return;
      const keys = (await AsyncStorage.getAllKeys()).filter(isRecordKey);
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
