import { randomUUID } from 'node:crypto';
import { GUEST, keysAfter } from '@pickleball/core/replica/device';
import { createSyncEngine, UNKNOWN_STATUS, type SyncEngine } from '@pickleball/core/replica/engine';
import { KINDS, recordOf } from '@pickleball/core/replica/formats';
import { keyOf, openText, shelfOf } from '@pickleball/core/replica/layout';
import type { KindName } from '@pickleball/core/replica/recordKind';
import { createRepository, type Repository } from '@pickleball/core/replica/repository';
import { syncResponseSchema, type SyncRequest, type SyncResponse } from '@pickleball/core/replica/schema';
import { memoryStorage } from '@pickleball/core/replica/testing/memoryDisk';
import { rallies } from '@pickleball/core/scoring/testing/fixtures';
import { expectOk, type TestMember } from '../../../testing/client';
import { newMatch, newSession } from './records';

export { memoryStorage };

export type SimulatedDevice = ReturnType<typeof simulateDevice>;
type Network = (send: () => Promise<SyncResponse>, request: SyncRequest) => Promise<SyncResponse>;

export const ONLINE: Network = (send) => send();
export const OFFLINE: Network = () => Promise.reject(new Error('No network'));
export const LOSES_ANSWERS: Network = (send) => send().then(() => Promise.reject(new Error('No answer')));

/** The app's own repository and sync engine, with a user's hands in place of the screens. */
export function simulateDevice(member?: TestMember, { storage = memoryStorage(), clockError = 0 } = {}) {
  const clock = { now: () => Date.now() + clockError, adjust: (byMs: number) => void (clockError += byMs) };
  const owner = () => member?.id ?? GUEST;
  let engine: SyncEngine | undefined;

  const held = (kind: KindName, id: string) => recordOf(self.records.peek(KINDS[kind], id));
  const open = (kind: KindName, id: string) => self.records.open(kind, id).then(() => held(kind, id));

  async function create(kind: KindName, fields) {
    const id = self.records.create(KINDS[kind], fields);
    await self.records.whenSaved(kind, id);
    return id;
  }

  async function changeOpen(kind: KindName, id: string, change) {
    self.records.update(KINDS[kind], id, (record) => ({ ...record, ...change(record) }));
    const changed = held(kind, id);
    await self.records.whenSaved(kind, id);
    return changed;
  }

  const self = {
    storage,
    records: undefined as Repository,
    network: ONLINE,
    status: UNKNOWN_STATUS,
    signIn(next = member) {
      engine?.stop();
      member = next;
      self.records.changeOwner(owner());
      const post = async (path: string, body: unknown) => expectOk(await next!.post(path, body));
      const transport = {
        exchange: (request) =>
          self.network(async () => syncResponseSchema.parse(await post('/api/sync', request)), request),
        askAboutFormerAccount: (userId) => post('/api/sync/former-account', { userId }),
      };
      engine = next && createSyncEngine(self.records, transport, (status) => (self.status = status));
    },
    /** All that was only in memory is gone. */
    restart() {
      storage.disconnect(self.records?.device.disk);
      self.records = createRepository({
        disk: storage.connect(),
        clock,
        newId: randomUUID,
        pause: async () => {},
      });
      self.signIn();
    },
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
    startMatch: (fields = {}) => create('match', newMatch(fields)),
    startSession: (fields = {}) => create('session', newSession(fields)),
    open,
    edit: (kind: KindName, id: string, change) => open(kind, id).then(() => changeOpen(kind, id, change)),
    /** Scores on a match that is already open, without waiting for its turn. */
    tap: (id: string, winners: string) =>
      changeOpen('match', id, ({ log }) => ({ log: [...log, ...rallies(winners)] })),
    play: (id: string, winners: string) => open('match', id).then(() => self.tap(id, winners)),
    undo: (id: string) => self.edit('match', id, ({ log }) => ({ log: log.slice(0, -1) })),
    remove: (kind: KindName, id: string) => self.records.remove(kind, id),
    ids: (kind: KindName = 'match') =>
      keysAfter(shelfOf(owner(), kind, ''), [...storage.items.keys()]).sort(),
    /** The records on the disk in full, for comparing devices. */
    async contents(kind: KindName = 'match') {
      await self.records.disk();
      return self
        .ids(kind)
        .map((id) => recordOf(openText(kind, storage.items.get(keyOf({ owner: owner(), kind, id })))));
    },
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
