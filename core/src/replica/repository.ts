import { createQueue } from '../common/queue';
import { adoptLoose } from './adoptLoose';
import { GUEST, type Device, type Entry } from './device';
import { nextVersionTime, recordOf } from './formats';
import {
  FLAG,
  isUnreadable,
  keyOf,
  openText,
  readSlots,
  revisionEntries,
  shelfOf,
  slotEntries,
  type Mark,
  type Place,
  type Revision,
  type Slot,
} from './layout';
import { readListing, type Listing } from './listing';
import type { KindName, Opened, RecordBase, RecordKind, RecordReference } from './recordKind';
import { createWriteBuffer, type WriteBuffer } from './writeBuffer';

export type RecordEvent =
  /** The user changed a record here. It is told before the disk has it. */
  | { type: 'edited'; kind: KindName; record: RecordBase }
  /** The disk refused a record that was saved until now. */
  | { type: 'notSaved' }
  | { type: 'opened' }
  | { type: 'removed' }
  /** Sync, an import, another tab or a new owner may have changed anything. */
  | { type: 'refreshed' };

/** What background work does about one slot. */
export interface Decision {
  slot: Slot;
  next?: Revision;
  mark?: Mark;
}

type Kind<Value extends RecordBase> = RecordKind<Value, RecordBase>;

/** The device's matches and sessions, in memory and on disk. Screens see those of one owner at a time. */
export interface Repository {
  subscribe(listener: (event: RecordEvent) => void): () => void;
  owner(): string;
  /** The owner, and for a member also the guest, whose records are theirs even before they have been moved. */
  shownOwners(): string[];
  changeOwner(owner: string): void;

  /** Undefined until the record has been opened. The same object until it changes. */
  peek<Value extends RecordBase>(kind: Kind<Value>, id: string): Opened<Value> | undefined;
  /** Never rejects. */
  open(kind: KindName, id: string): Promise<void>;
  list<Summary extends RecordBase>(
    kind: RecordKind<RecordBase, Summary>,
    count: number,
  ): Promise<Listing<Summary>>;
  /** Returns the new record's id. */
  create<Value extends RecordBase>(kind: Kind<Value>, fields: Omit<Value, 'id' | 'updatedAt'>): string;
  /** Changes an open record at once. Returning the same object changes nothing. */
  update<Value extends RecordBase>(kind: Kind<Value>, id: string, change: (record: Value) => Value): void;
  remove(kind: KindName, id: string): Promise<void>;
  /** Whether the disk refused the record's last change, or with no id any record's. */
  isUnsaved(kind: KindName, id?: string): boolean;
  /** Waits for the writes under way, and says whether the disk has the record as it is shown. */
  whenSaved(kind: KindName, id: string): Promise<boolean>;

  // The rest is for sync, moves and imports.
  device: Device;
  /** Resolves once whatever lay loose has been taken in. */
  disk(): Promise<WriteBuffer>;
  /** Offers the disk what it refused. True once it has everything. */
  flush(): Promise<boolean>;
  /**
   * Reads slots and writes what `decide` makes of them, starting again if a tap or another tab came in between.
   * False if that is only in memory for now. With `mustReachDisk` it rejects instead.
   */
  revise(
    places: Place[],
    decide: (slots: Slot[]) => { decisions: Decision[]; entries?: Entry[] },
    options?: { mustReachDisk: boolean },
  ): Promise<boolean>;
}

export function createRepository(device: Device): Repository {
  const buffer = createWriteBuffer(device.disk);
  const listeners = new Set<(event: RecordEvent) => void>();
  /** The only cache: the records that screens have opened. */
  const held: Record<KindName, Map<string, Opened<RecordBase>>> = { match: new Map(), session: new Map() };
  /** Everything takes turns but saving an open record, so that a tap never waits. */
  const inTurn = createQueue();
  let owner = GUEST;

  const tell = (event: RecordEvent): void => [...listeners].forEach((listener) => listener(event));
  const shownOwners = (): string[] => [...new Set([owner, GUEST])];
  const placesOf = (kind: KindName, id: string): Place[] =>
    shownOwners().map((each) => ({ owner: each, kind, id }));

  /** A version that is already held keeps its object, so that nothing is drawn again. */
  function hold({ kind, id }: RecordReference, opened: Opened<RecordBase>): void {
    const shown = held[kind].get(id);
    if (shown?.status !== opened.status || recordOf(shown)?.updatedAt !== recordOf(opened)?.updatedAt)
      held[kind].set(id, opened);
  }

  async function load(kind: KindName, id: string): Promise<void> {
    const [places, before] = [placesOf(kind, id), held[kind].get(id)];
    const texts = await buffer.read(places.map((place) => keyOf(place))).catch(() => undefined);
    if (places[0]!.owner !== owner) return load(kind, id);
    if (held[kind].get(id) !== before) return;
    if (!texts) return hold({ kind, id }, before ?? { status: 'damaged' });
    const found = texts.findIndex((text) => text !== null);
    const opened = openText(kind, texts[found]);
    hold({ kind, id }, opened);
    if (isUnreadable(opened)) await buffer.keep([[keyOf(places[found]!, '-unreadable'), FLAG]]);
  }

  async function reload(isChanged: (place: Place) => boolean): Promise<void> {
    for (const kind of ['session', 'match'] as const)
      for (const id of [...held[kind].keys()])
        if (placesOf(kind, id).some(isChanged)) await inTurn(() => load(kind, id));
    tell({ type: 'refreshed' });
  }

  function save(kind: KindName, before: RecordBase | undefined, record: RecordBase): void {
    const place = { owner, kind, id: record.id };
    const entries = revisionEntries(
      place,
      { record: before, updatedAt: before?.updatedAt },
      { record, updatedAt: record.updatedAt },
    );
    const wasUnsaved = buffer.hasRefusedSave(keyOf(place));
    held[kind].set(record.id, { status: 'ready', record });
    void buffer.save(entries, keyOf(place)).then(async (outcome) => {
      if (outcome === 'buffered' && !wasUnsaved) tell({ type: 'notSaved' });
      if (outcome === 'written' && wasUnsaved) await buffer.flush().then(() => tell({ type: 'refreshed' }));
    });
    tell({ type: 'edited', kind, record });
  }

  async function remove(kind: KindName, id: string, places: Place[]): Promise<void> {
    const slots = await readSlots(buffer, places);
    const updatedAt = nextVersionTime(
      device.clock.now(),
      Math.max(...slots.map((slot) => slot.updatedAt ?? 0)),
    );
    const entries = slots.flatMap((slot): Entry[] => [
      ...revisionEntries(slot, { ...slot, record: recordOf(slot.opened) }, { record: undefined, updatedAt }),
      // Where a damaged record is listed is not known, and this hides its row.
      [keyOf(slot, '-unreadable'), isUnreadable(slot.opened) ? FLAG : null],
    ]);
    await buffer.write(entries).catch(async () => {
      // A full disk has room for the tombstone only once the record is gone.
      await buffer.write(entries.filter(([, text]) => text === null));
      await buffer.write(entries).catch(() => buffer.keep(entries));
    });
    if (places[0]!.owner === owner) held[kind].set(id, { status: 'missing' });
    await buffer.flush();
    tell({ type: 'removed' });
  }

  const revise: Repository['revise'] = async (places, decide, options) => {
    if (options?.mustReachDisk && !(await buffer.flush())) throw new Error('The disk is full');
    const before = places.map(({ kind, id }) => held[kind].get(id));
    const slots = await readSlots(buffer, places);
    if (places.some(({ kind, id }, index) => held[kind].get(id) !== before[index]))
      return revise(places, decide, options);

    const { decisions, entries = [] } = decide(slots);
    const all = [...decisions.flatMap(({ slot, next, mark }) => slotEntries(slot, next, mark)), ...entries];
    if (all.length === 0) return true;
    // Swapped before the write, so that a tap from now on builds on the new version and is written after it.
    const swapped = decisions.filter(
      ({ slot, next }) => next && slot.owner === owner && held[slot.kind].has(slot.id),
    );
    for (const { slot, next } of swapped)
      held[slot.kind].set(
        slot.id,
        next?.record ? { status: 'ready', record: next.record } : { status: 'missing' },
      );
    const expected = slots.map((slot): Entry => [keyOf(slot), slot.text]);
    const writing = options?.mustReachDisk ? buffer.write(all, expected) : buffer.keep(all, expected);
    if (swapped.length > 0) tell({ type: 'opened' });
    if ((await writing.catch(() => 'overtaken')) === 'overtaken')
      for (const { slot } of swapped) await load(slot.kind, slot.id);
    if (places.length > 0) tell({ type: 'refreshed' });
    const outcome = await writing;
    return outcome === 'overtaken' ? revise(places, decide, options) : outcome === 'written';
  };

  const repository: Repository = {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    owner: () => owner,
    shownOwners,
    changeOwner(next) {
      if (next === owner) return;
      // A guest's open records stay open at sign-in, since they are about to be the member's.
      for (const opened of Object.values(held))
        for (const [id, { status }] of opened) if (owner !== GUEST || status !== 'ready') opened.delete(id);
      owner = next;
      tell({ type: 'refreshed' });
    },
    peek: <Value extends RecordBase>(kind: Kind<Value>, id: string) =>
      held[kind.name].get(id) as Opened<Value> | undefined,
    async open(kind, id) {
      await ready;
      await inTurn(() => load(kind, id));
      tell({ type: 'opened' });
    },
    list: async <Summary extends RecordBase>(kind: RecordKind<RecordBase, Summary>, count: number) =>
      (await readListing(await ready, shownOwners(), kind.name, count)) as Listing<Summary>,
    create(kind, fields) {
      const record = { ...fields, id: device.newId(), updatedAt: device.clock.now() };
      save(kind.name, undefined, record as RecordBase);
      return record.id;
    },
    update(kind, id, change) {
      const before = recordOf(repository.peek(kind, id));
      const changed = before && change(before);
      if (!before || !changed || changed === before) return;
      const after = { ...changed, updatedAt: nextVersionTime(device.clock.now(), before.updatedAt) };
      save(kind.name, before, kind.stamp?.(before, after) ?? after);
    },
    async remove(kind, id) {
      const places = placesOf(kind, id);
      await ready;
      await inTurn(() => remove(kind, id, places));
    },
    isUnsaved: (kind, id = '') =>
      shownOwners().some((each) => buffer.hasRefusedSave(shelfOf(each, kind, '') + id)),
    whenSaved: (kind, id) => repository.flush().then(() => !repository.isUnsaved(kind, id)),
    device,
    disk: () => ready,
    async flush() {
      const wasUnsaved = buffer.hasRefusedSave('');
      const hasAll = await buffer.flush();
      if (wasUnsaved) tell({ type: 'refreshed' });
      return hasAll;
    },
    revise: (places, decide, options) => inTurn(() => revise(places, decide, options)),
  };

  // What cannot be taken in stays where it lies, for the next start.
  const ready = device.disk
    .offerLoose((entries) => adoptLoose(repository, buffer, entries))
    .then(
      () => buffer,
      () => buffer,
    );
  device.disk.watch(async (keys, loose) => {
    await ready;
    if (loose.length > 0) await adoptLoose(repository, buffer, loose).catch(() => false);
    const changed = new Set(keys);
    await reload((place) => !keys || changed.has(keyOf(place)));
  });
  return repository;
}
