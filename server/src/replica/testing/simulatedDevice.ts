import { randomUUID } from 'node:crypto';
import { createQueue, GUEST, keysAfter, type Device, type Workspace } from '@pickleball/core/replica/device';
import { KINDS } from '@pickleball/core/replica/kinds';
import type { KindName } from '@pickleball/core/replica/recordKind';
import { recordStore } from '@pickleball/core/replica/recordStore';
import { syncResponseSchema, type SyncRequest, type SyncResponse } from '@pickleball/core/replica/schema';
import { rallies } from '@pickleball/core/scoring/testing/fixtures';
import { createSyncEngine, type SyncEngine } from '@pickleball/core/replica/engine';
import { nextVersionTime } from '@pickleball/core/replica/versions';
import { expectOk, type TestMember } from '../../../testing/client';
import { newMatch, newSession } from './records';

/** Counts characters of keys and values against its capacity, as a browser does. */
export function memoryStorage(capacity = Infinity) {
  const items = new Map<string, string>();
  const sizeOf = (key: string) => (items.has(key) ? key.length + items.get(key)!.length : 0);
  const storage = {
    items,
    capacity,
    used: 0,
    getItem: async (key: string) => items.get(key) ?? null,
    async setItem(key: string, value: string) {
      const growth = key.length + value.length - sizeOf(key);
      if (growth > 0 && storage.used + growth > storage.capacity) throw new Error('Storage is full');
      storage.used += growth;
      items.set(key, value);
    },
    async removeItem(key: string) {
      storage.used -= sizeOf(key);
      items.delete(key);
    },
    multiGet: async (keys: string[]) => keys.map((key) => [key, items.get(key) ?? null] as const),
    multiRemove: async (keys: string[]) => keys.forEach(storage.removeItem),
    getAllKeys: async () => [...items.keys()],
  };
  return storage;
}

export type SimulatedDevice = ReturnType<typeof simulateDevice>;
type Network = (send: () => Promise<SyncResponse>, request: SyncRequest) => Promise<SyncResponse>;

export const ONLINE: Network = (send) => send();
export const OFFLINE: Network = () => Promise.reject(new Error('No network'));
export const LOSES_ANSWERS: Network = (send) => send().then(() => Promise.reject(new Error('No answer')));

/** The app's own sync engine and record storage, with a user's hands in place of the screens. */
export function simulateDevice(member?: TestMember, { storage = memoryStorage(), clockError = 0 } = {}) {
  const device: Device = { storage, inTurn: createQueue(), pause: async () => {} };
  const storeOf = (kind: KindName) => recordStore(device, KINDS[kind], member?.id ?? GUEST);
  const clock = { now: () => Date.now() + clockError, adjust: (byMs: number) => void (clockError += byMs) };
  const held = new Map();
  const unsaved = { match: new Set<string>(), session: new Set<string>() };
  const workspaceOf = (kind: KindName): Workspace => ({
    held: (id) => held.get(id),
    unsavedIds: () => [...unsaved[kind]],
    swap(id, opened) {
      if (held.has(id)) held.set(id, opened.status === 'ready' ? opened.record : undefined);
    },
    refresh() {},
  });
  let engine: SyncEngine | undefined;

  async function save(kind: KindName, record) {
    held.set(record.id, record);
    engine?.noteChange({ kind, id: record.id });
    await storeOf(kind)
      .write(record)
      .then(
        () => unsaved[kind].delete(record.id),
        () => unsaved[kind].add(record.id),
      );
    return record.id as string;
  }

  async function open(kind: KindName, id: string) {
    if (!unsaved[kind].has(id))
      await device.inTurn(async () => {
        const opened = await storeOf(kind).read(id);
        held.set(id, opened.status === 'ready' ? opened.record : undefined);
      });
    return held.get(id);
  }

  async function changeOpen(kind: KindName, id: string, change) {
    const record = held.get(id);
    if (!record) return undefined;
    const next = { ...record, ...change(record), updatedAt: nextVersionTime(clock.now(), record.updatedAt) };
    await save(kind, next);
    return next;
  }

  const self = {
    storage,
    network: ONLINE,
    obstacle: null as string | null,
    /** Also what a restart does: all that was only in memory is gone. */
    signIn(next = member) {
      engine?.stop();
      [held, unsaved.match, unsaved.session].forEach((memory) => memory.clear());
      member = next;
      const post = async (path: string, body: unknown) => expectOk(await next!.post(path, body));
      engine =
        next &&
        createSyncEngine({
          owner: next.id,
          device,
          clock,
          newId: randomUUID,
          workspaces: { match: workspaceOf('match'), session: workspaceOf('session') },
          transport: {
            exchange: (request) =>
              self.network(async () => syncResponseSchema.parse(await post('/api/sync', request)), request),
            askAboutFormerAccount: (userId) => post('/api/sync/former-account', { userId }),
          },
          onProgress: (obstacle) => (self.obstacle = obstacle),
        });
    },
    restart: () => self.signIn(),
    signOut() {
      member = undefined;
      self.signIn();
    },
    /** Resolves to whether the run got to its end. */
    trySync: () =>
      engine!.run().then(
        () => true,
        () => false,
      ),
    sync: () => engine!.run(),
    reviewAll: () => engine!.reviewAll(),
    startMatch: (fields = {}) => save('match', newMatch({ updatedAt: clock.now(), ...fields })),
    startSession: (fields = {}) => save('session', newSession({ updatedAt: clock.now(), ...fields })),
    open,
    edit: (kind: KindName, id: string, change) => open(kind, id).then(() => changeOpen(kind, id, change)),
    /** Scores on a match that is already open, without waiting for its turn. */
    tap: (id: string, winners: string) =>
      changeOpen('match', id, ({ log }) => ({ log: [...log, ...rallies(winners)] })),
    play: (id: string, winners: string) => open('match', id).then(() => self.tap(id, winners)),
    undo: (id: string) => self.edit('match', id, ({ log }) => ({ log: log.slice(0, -1) })),
    async remove(kind: KindName, id: string) {
      const previous = (await open(kind, id))?.updatedAt ?? 0;
      await device.inTurn(async () => {
        await storeOf(kind).remove(id, member && nextVersionTime(clock.now(), previous));
        held.delete(id);
      });
      engine?.noteChange({ kind, id });
    },
    ids: (kind: KindName = 'match') =>
      keysAfter(storeOf(kind).recordKey(''), [...storage.items.keys()]).sort(),
    /** The stored records in full, for comparing devices. */
    contents: (kind: KindName = 'match') =>
      Promise.all(self.ids(kind).map(async (id) => (await storeOf(kind).read(id))['record'])),
    /** Each match's rallies, with a star before a conflict copy's, in alphabetical order. */
    scores: async () =>
      (await self.contents())
        .map(
          ({ log, copyOf }) => (copyOf ? '*' : '') + log.map(({ winnerTeam }) => 'AB'[winnerTeam]).join(''),
        )
        .sort(),
    stateOf: async (id: string, kind: KindName = 'match') =>
      engine!.stateOf({ kind, id }, (await open(kind, id)).updatedAt),
  };
  self.restart();
  return self;
}

/** Twice round, since a later device's upload is news to an earlier one. */
export async function syncAll(...devices: SimulatedDevice[]) {
  for (const device of devices) device.network = ONLINE;
  for (const device of [...devices, ...devices]) await device.sync();
}
