import type { KindName, RecordBase } from './recordKind';

/** The owner of the records made while nobody is signed in. */
export const GUEST = 'guest';

/** The part of AsyncStorage that records need. Calls take effect in the order they are made. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiRemove(keys: string[]): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export type Queue = <Result>(task: () => Promise<Result>) => Promise<Result>;

export interface Device {
  storage: KeyValueStore;
  /**
   * Opening, deleting, moving and syncing a record take turns here. Saving an open record does not,
   * so that a tap never waits.
   */
  inTurn: Queue;
  /** Lets the screen draw and take a tap in the middle of long work. */
  pause(): Promise<void>;
}

export type Opened<Value> =
  { status: 'ready'; record: Value } | { status: 'missing' } | { status: 'damaged' };

/** One owner's matches or sessions as the app holds them in memory. */
export interface Workspace {
  /** An open record. It is the same object until the record changes. */
  held(id: string): RecordBase | undefined;
  /** The records whose last change storage could not take. */
  unsavedIds(): readonly string[];
  /** Swaps a record at once if it is open, so that the next tap builds on the new version. */
  swap(id: string, opened: Opened<RecordBase>): void;
  /** Tells lists that these records changed in storage. */
  refresh(ids: string[]): void;
}

export type Workspaces = Record<KindName, Workspace>;

export function createQueue(): Queue {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}

const SLICE_SIZE = 100;

/** Works through a long list with pauses between its slices. */
export async function inSlices<Item>(
  device: Device,
  items: readonly Item[],
  work: (slice: Item[]) => Promise<void>,
): Promise<void> {
  for (let start = 0; start < items.length; start += SLICE_SIZE) {
    if (start > 0) await device.pause();
    await work(items.slice(start, start + SLICE_SIZE));
  }
}

/** What follows `prefix` in each key that has it. */
export function keysAfter(prefix: string, keys: readonly string[]): string[] {
  return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}

/** Undefined for a missing or garbled value, for the keys that can be rebuilt. */
export function parseStored(text: string | null | undefined): unknown {
  try {
    return JSON.parse(text ?? '');
  } catch {
    return undefined;
  }
}

/** Removes an owner's records and everything kept about them. */
export function eraseOwner({ storage, inTurn }: Device, owner: string): Promise<void> {
  return inTurn(async () => {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(`${owner}/`));
    if (keys.length > 0) await storage.multiRemove(keys);
  });
}

/** Whether a key holds a record or something kept about records, and not one of the app's other stored values. */
export function isRecordKey(key: string): boolean {
  return /^[^/]+\/(sync$|(match|session)(-\w+)?\/)/.test(key);
}
