import { isRecordKey } from '@pickleball/core/replica/device';

/** AsyncStorage cannot list by prefix, so its keys are read once and kept by folder. */
export interface KeyIndex {
  first(prefix: string, limit?: number): string[];
  owners(): string[];
  set(key: string, isPresent: boolean): void;
}

/** It is sorted at its first use and kept so, since start-up needs few of the folders. */
interface Folder {
  keys: string[];
  isSorted: boolean;
}

function sortedKeys(folder: Folder): string[] {
  if (!folder.isSorted) folder.keys.sort();
  folder.isSorted = true;
  return folder.keys;
}

function positionOf(key: string, sorted: string[]): number {
  let [low, high] = [0, sorted.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (sorted[middle]! < key) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function createKeyIndex(allKeys: readonly string[]): KeyIndex {
  const folders = new Map<string, Folder>();
  function folderOf(key: string): Folder {
    const name = key.slice(0, key.lastIndexOf('/') + 1);
    return folders.get(name) ?? folders.set(name, { keys: [], isSorted: false }).get(name)!;
  }
  for (const key of allKeys) folderOf(key).keys.push(key);

  return {
    first: (prefix, limit) =>
      [...folders]
        .filter(([name]) => name.startsWith(prefix))
        // An owner's own folder also holds the app's other stored values.
        .flatMap(([name, folder]) =>
          isRecordKey(name) ? sortedKeys(folder).slice(0, limit) : folder.keys.filter(isRecordKey),
        )
        .sort()
        .slice(0, limit),
    owners: () => [
      ...new Set(
        [...folders].flatMap(([name, { keys }]) => (keys.some(isRecordKey) ? name.split('/', 1) : [])),
      ),
    ],
    set(key, isPresent) {
      const keys = sortedKeys(folderOf(key));
      const position = positionOf(key, keys);
      if (isPresent && keys[position] !== key) keys.splice(position, 0, key);
      if (!isPresent && keys[position] === key) keys.splice(position, 1);
    },
  };
}
