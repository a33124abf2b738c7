/** The owner of the records made while nobody is signed in. */
export const GUEST = 'guest';

/** A key and its text. Null stands for no text, so writing it removes the key. */
export type Entry = readonly [key: string, text: string | null];

/** Where a device keeps its records. Calls take effect in the order they are made. */
export interface Disk {
  read(keys: string[]): Promise<(string | null)[]>;
  /** The first keys under a prefix that ends in a slash, in order. */
  keys(prefix: string, limit?: number): Promise<string[]>;
  /** The first part of every key, once each. */
  owners(): Promise<string[]>;
  /**
   * Writes all or nothing where it can, and otherwise in order with removals last. False, with nothing written,
   * if another browser tab has made a key differ from `expected`.
   */
  write(entries: Entry[], expected?: Entry[]): Promise<boolean>;
  /** Writes a user's change to the record under `recordKey`, which must outlive the app closing this instant. */
  writeAtOnce(entries: Entry[], recordKey: string): Promise<unknown>;
  /** Hands over whatever lies unindexed, such as all that format 1 left, and lets go of it once `take` says true. */
  offerLoose(take: (entries: Entry[]) => Promise<boolean>): Promise<void>;
  /** Reports the keys that another tab wrote, or null when any may have changed, and what it left loose. */
  watch(listener: (keys: string[] | null, loose: Entry[]) => void): void;
}

/** The device's time, corrected to the server's. */
export interface Clock {
  now(): number;
  adjust(byMs: number): void;
}

export interface Device {
  disk: Disk;
  clock: Clock;
  newId(): string;
  /** Lets the screen draw and take a tap in the middle of long work. */
  pause(): Promise<void>;
}

const SLICE_SIZE = 100;

/** Works through a long list with pauses between its slices. */
export async function inSlices<Item>(
  { pause }: Pick<Device, 'pause'>,
  items: readonly Item[],
  work: (slice: Item[]) => Promise<unknown>,
): Promise<void> {
  for (let start = 0; start < items.length; start += SLICE_SIZE) {
    if (start > 0) await pause();
    await work(items.slice(start, start + SLICE_SIZE));
  }
}

/** What follows `prefix` in each key that has it. */
export function keysAfter(prefix: string, keys: readonly string[]): string[] {
  return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}

/** Undefined for a missing or garbled text. */
export function parseStored(text: string | null | undefined): unknown {
  try {
    return text ? JSON.parse(text) : undefined;
  } catch {
    return undefined;
  }
}

/** Whether a key holds a record or something kept about records, and not one of the app's other stored values. */
export function isRecordKey(key: string): boolean {
  return /^[^/]+\/(sync$|(match|session|sync)(-\w+)?\/)/.test(key);
}
