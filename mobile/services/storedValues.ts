import { createQueue } from '@pickleball/core/common/queue';
import { GUEST, isRecordKey, keysAfter, parseStored } from '@pickleball/core/replica/device';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

/** Something small that the device keeps and could start afresh, so never a match or a session. */
export interface StoredValue<Value> {
  key: string;
  /** An owner's value is shown to nobody else. It is erased when a member leaves, and follows a guest who signs in. */
  scope: 'device' | 'owner';
  schema: z.ZodType<Value>;
  /** Stands in for a value that is missing or damaged. */
  fallback: Value;
  /** Kept as it is, not as JSON. */
  isPlainText?: true;
}

export interface StoredValues {
  /** Undefined until the value has been read or written. The same object until it changes. */
  peek<Value>(stored: StoredValue<Value>): { value: Value } | undefined;
  /** Never rejects. */
  read<Value>(stored: StoredValue<Value>): Promise<Value>;
  /** Shows at once, and undefined erases. If storage refuses, this rejects and the value lasts until the app closes. */
  write<Value>(stored: StoredValue<Value>, value: Value | undefined): Promise<void>;
  /** Builds on what is stored, which another browser tab may have changed. */
  update<Value>(stored: StoredValue<Value>, change: (value: Value) => Value): Promise<void>;
  /** What follows `prefix` in the keys of the device's values. */
  keysAfter(prefix: string): Promise<string[]>;
  subscribe(listener: () => void): () => void;
  /** Reads again what another tab changed. Null stands for every key. */
  refresh(key: string | null): void;
  /** Names whoever was signed in when the app last closed. */
  restoreOwner(owner: string): void;
  /** `spared` lists the members whose values wait, hidden, for `release`. */
  changeOwner(owner: string, spared: StoredValue<string[]>): Promise<void>;
  /** Erases a former member's values. Their drafts can first pass to the present owner. */
  release(member: string, drafts: 'keep' | 'erase'): Promise<void>;
}

interface Held {
  stored: StoredValue<unknown>;
  text: string | null;
  value: unknown;
  /** Storage may lack this value, so reading it again would go back in time. */
  isUnsaved?: boolean;
}

export const DRAFT_PREFIX = 'draft/';
const OWNED_KEY = new RegExp(`^(${GUEST}|[\\da-f-]{36})/(.+)`);

export function createStoredValues(): StoredValues {
  const held = new Map<string, Held>();
  const listeners = new Set<() => void>();
  const inTurn = createQueue();
  let owner = GUEST;

  const keyOf = ({ key, scope }: StoredValue<unknown>): string =>
    scope === 'owner' ? `${owner}/${key}` : key;
  const notify = (): void => listeners.forEach((listener) => listener());

  async function load<Value>(stored: StoredValue<Value>): Promise<Value> {
    const key = keyOf(stored);
    const before = held.get(key);
    if (before?.isUnsaved) return before.value as Value;
    const text = await AsyncStorage.getItem(key).catch(() => null);
    if (key !== keyOf(stored)) return stored.fallback;
    if (held.get(key) === before && before?.text !== text) {
      const parsed = stored.schema.safeParse(stored.isPlainText ? text : parseStored(text));
      held.set(key, { stored, text, value: parsed.data ?? stored.fallback });
      notify();
    }
    return (held.get(key)?.value ?? stored.fallback) as Value;
  }

  async function write<Value>(stored: StoredValue<Value>, value: Value | undefined): Promise<void> {
    const key = keyOf(stored);
    const text = value === undefined ? null : stored.isPlainText ? String(value) : JSON.stringify(value);
    const entry = { stored, text, value: value ?? stored.fallback, isUnsaved: true };
    held.set(key, entry);
    notify();
    await (text === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, text));
    entry.isUnsaved = false;
  }

  async function valueKeysAfter(prefix: string): Promise<string[]> {
    return keysAfter(prefix, await AsyncStorage.getAllKeys()).filter((rest) => !isRecordKey(prefix + rest));
  }

  /** Also erases what other members left, as one does whose app closed in the middle of signing out. */
  async function clearOut(leaving: string, next: string, spared: string[]): Promise<void> {
    for (const key of await valueKeysAfter('')) {
      const [, keeper, name] = OWNED_KEY.exec(key) ?? [];
      if (!keeper || [next, owner, ...spared].includes(keeper)) continue;
      const text = keeper === GUEST && leaving === GUEST && (await AsyncStorage.getItem(key));
      await AsyncStorage.removeItem(key);
      const shown = held.get(`${next}/${name}`);
      if (text && (!shown || shown.text === text)) await AsyncStorage.setItem(`${next}/${name}`, text);
    }
  }

  async function release(member: string, drafts: 'keep' | 'erase'): Promise<void> {
    for (const name of await valueKeysAfter(`${member}/`)) {
      const [from, to] = [`${member}/${name}`, `${owner}/${name}`];
      const text = drafts === 'keep' && name.startsWith(DRAFT_PREFIX) && (await AsyncStorage.getItem(from));
      if (text && !(await AsyncStorage.getItem(to))) await AsyncStorage.setItem(to, text);
      await AsyncStorage.removeItem(from);
      const shown = held.get(to);
      if (shown) await load(shown.stored);
    }
  }

  return {
    peek: <Value>(stored: StoredValue<Value>) => held.get(keyOf(stored)) as { value: Value } | undefined,
    read: (stored) => inTurn(() => load(stored)),
    write,
    update(stored, change) {
      const key = keyOf(stored);
      return inTurn(async () => {
        const value = await load(stored);
        if (key === keyOf(stored)) await write(stored, change(value));
      });
    },
    keysAfter: valueKeysAfter,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    refresh(changedKey) {
      for (const [key, { stored }] of held)
        if (changedKey === null || changedKey === key) void inTurn(() => load(stored));
    },
    restoreOwner(restored) {
      owner = restored;
    },
    release: (member, drafts) => inTurn(() => release(member, drafts)),
    async changeOwner(next, spared) {
      const leaving = owner;
      if (next === leaving) return;
      owner = next;
      for (const [key, entry] of [...held].filter(([, { stored }]) => stored.scope === 'owner')) {
        held.delete(key);
        if (leaving === GUEST && entry.text !== null) held.set(keyOf(entry.stored), entry);
      }
      const cleared = inTurn(async () => clearOut(leaving, next, await load(spared)));
      notify();
      await cleared;
    },
  };
}
