import { inSlices, isRecordKey, type Disk, type Entry } from '@pickleball/core/replica/device';
import { parseKey } from '@pickleball/core/replica/layout';
import { createStore, promisifyRequest } from 'idb-keyval';

/*
 * Records live in IndexedDB, whose writes a closing tab can cut short. So a user's change is first put in
 * localStorage, which takes it at once, and stays there until IndexedDB has it. That is where format 1 kept
 * everything, so one step at start-up takes in both.
 */

const NAME = 'pickleball';
const AFTER_EVERY_KEY = '\uffff';

function readLoose(key: string): string | null {
  try {
    return localStorage.getItem(key);
  } catch {
    return null;
  }
}

/** Unless a later change has taken its place. */
function releaseLoose([key, text]: Entry): void {
  if (text !== null && readLoose(key) === text) localStorage.removeItem(key);
}

/** Requests finish in order, so only the last needs a listener. */
async function getAll(store: IDBObjectStore, keys: string[]): Promise<(string | null)[]> {
  const requests: IDBRequest<string | undefined>[] = keys.map((key) => store.get(key));
  if (requests.length > 0) await promisifyRequest(requests.at(-1)!);
  return requests.map(({ result }) => result ?? null);
}

function putAll(store: IDBObjectStore, entries: Entry[]): Promise<unknown> {
  try {
    for (const [key, text] of entries)
      if (text === null) store.delete(key);
      else store.put(text, key);
  } catch (error) {
    store.transaction.abort();
    throw error;
  }
  store.transaction.commit();
  return promisifyRequest(store.transaction);
}

export function createRecordDisk(): Disk {
  const inStore = createStore(NAME, 'records');
  const otherTabs = new BroadcastChannel(NAME);
  let hasAskedToPersist = false;

  async function write(entries: Entry[], expected: Entry[] = []): Promise<boolean> {
    const isWritten = await inStore('readwrite', async (store) => {
      const texts = await getAll(
        store,
        expected.map(([key]) => key),
      );
      if (expected.some(([, text], index) => texts[index] !== text)) return false;
      return putAll(store, entries).then(() => true);
    });
    if (!isWritten) return false;
    // A loose copy would bring back what was deleted.
    for (const [key, text] of entries) if (text === null) releaseLoose([key, readLoose(key)]);
    otherTabs.postMessage(entries.map(([key]) => key));
    // Asked only once there is something to lose, since Firefox asks the user. Plain HTTP has no `storage`.
    if (!hasAskedToPersist && entries.some(([key, text]) => text !== null && parseKey(key)?.shelf === '')) {
      hasAskedToPersist = true;
      navigator.storage?.persist?.().catch(() => false);
    }
    return true;
  }

  const keysIn = async (range: IDBKeyRange, limit?: number): Promise<string[]> =>
    (await inStore('readonly', (store) => promisifyRequest(store.getAllKeys(range, limit)))) as string[];

  return {
    write,
    read: (keys) => inStore('readonly', (store) => getAll(store, keys)),
    keys: (prefix, limit) => keysIn(IDBKeyRange.bound(prefix, prefix + AFTER_EVERY_KEY), limit),
    async owners() {
      const owners: string[] = [];
      for (let from = ''; ; from = `${owners.at(-1)}/${AFTER_EVERY_KEY}`) {
        const [key] = await keysIn(IDBKeyRange.lowerBound(from), 1);
        if (!key) return owners;
        owners.push(key.split('/')[0]!);
      }
    },
    async writeAtOnce(entries, recordKey) {
      const text = new Map(entries).get(recordKey)!;
      try {
        localStorage.setItem(recordKey, text);
      } catch {
        // It is full or blocked, and IndexedDB has the change a moment later.
      }
      await write(entries);
      releaseLoose([recordKey, text]);
    },
    async offerLoose(take) {
      // Marks sort before their records, whose "/" comes after their "-".
      const keys = Object.keys(localStorage).filter(isRecordKey).sort();
      await inSlices({ pause: async () => {} }, keys, async (slice) => {
        const entries = slice.map((key): Entry => [key, readLoose(key)]);
        if (await take(entries)) entries.forEach(releaseLoose);
      });
    },
    watch(listener) {
      otherTabs.onmessage = ({ data }: MessageEvent<string[]>) => listener(data, []);
      // A tab that closes straight after a tap may never announce it.
      window.addEventListener('storage', ({ key, newValue }) => {
        if (key && newValue && parseKey(key)?.shelf === '') listener([key], [[key, readLoose(key)]]);
      });
      // A page kept in the back-forward cache may have missed some.
      window.addEventListener('pageshow', ({ persisted }) => persisted && listener(null, []));
    },
  };
}
