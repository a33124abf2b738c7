/** Runs `use` on the store of records in the page, and resolves to its result once the transaction is through. */
function inRecordStore(page, use: string, argument = null) {
  return page.evaluate(`new Promise((resolve, reject) => {
    const opening = indexedDB.open('pickleball');
    opening.onupgradeneeded = () => opening.result.createObjectStore('records');
    opening.onsuccess = () => {
      const transaction = opening.result.transaction('records', 'readwrite');
      const requests = (${use})(transaction.objectStore('records'), ${JSON.stringify(argument)});
      transaction.oncomplete = () => (opening.result.close(), resolve(requests?.map(({ result }) => result)));
      transaction.onabort = () => reject(transaction.error);
    };
  })`);
}

/** Everything that the app keeps in the browser, by key: IndexedDB, and localStorage over it. */
export async function storedItems(page): Promise<Record<string, string>> {
  const loose = await page.evaluate('({ ...localStorage })');
  const [keys, texts] = await inRecordStore(page, '(store) => [store.getAllKeys(), store.getAll()]');
  return { ...Object.fromEntries(keys.map((key, index) => [key, texts[index]])), ...loose };
}

export async function storedKeys(page, prefix = '') {
  return Object.keys(await storedItems(page))
    .filter((key) => key.startsWith(prefix))
    .sort();
}

export function putRecordEntries(page, entries: [key: string, text: string][]) {
  return inRecordStore(
    page,
    '(store, entries) => entries.forEach(([key, text]) => store.put(text, key))',
    entries,
  );
}

/** For `evaluate` or `addInitScript`. IndexedDB takes `room` more entries, and then refuses as a full one does. */
export function limitRecordWrites(room: number) {
  window.room = room;
  const { put } = IDBObjectStore.prototype;
  IDBObjectStore.prototype.put = function (...entry) {
    if (window.room-- <= 0) throw new DOMException('The quota is used up', 'QuotaExceededError');
    return put.apply(this, entry);
  };
}

/** Its function says whether the page has asked the browser to keep its storage. */
export async function watchPersistence(page): Promise<() => Promise<boolean>> {
  await page.addInitScript('navigator.storage.persist = async () => (window.hasAsked = true)');
  return () => page.evaluate('window.hasAsked === true');
}
