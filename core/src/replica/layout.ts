import { GUEST, parseStored, type Disk, type Entry } from './device';
import { KINDS, migrate, recordOf } from './formats';
import type { KindName, Opened, RecordBase, RecordReference } from './recordKind';

/*
 * Every key is `<owner>/<kind><shelf>/<name>`. None is shared, so no record or browser tab can harm another.
 *
 *   (none)       <id>           the record
 *   -listed      <age>.<id>     its summary, in the order of lists, so that a list reads only its own rows
 *   -pending     <version>.<id> a version to upload. It is named, so that an answer for it clears no later one.
 *   -synced      <id>           its `Mark`
 *   -deleted     <id>           when a member deleted it. A record that is back hides this.
 *   -unreadable  <id>           it could not be read, and lists say so
 */
export type Shelf = '' | '-listed' | '-pending' | '-synced' | '-deleted' | '-unreadable';

export interface Place extends RecordReference {
  owner: string;
}

/** What the server has of one record. Both are 0 until it has anything. */
export interface Mark {
  /** The `updatedAt` that the record had on this device when the server last answered for it. */
  acknowledged: number;
  /** The server's version that the record is built on. */
  base: number;
}

/** All that the device has of one record. */
export interface Slot extends Place {
  text: string | null;
  opened: Opened<RecordBase>;
  /** The time of the record or of its deletion. */
  updatedAt: number | undefined;
  mark: Mark;
}

/** A record, or with none its deletion. */
export interface Revision {
  record: RecordBase | undefined;
  updatedAt: number;
}

export const FLAG = '1';
const END_OF_TIME = 1e15 - 1;
const sortable = (time: number): string => String(time).padStart(15, '0');

export const shelfOf = (owner: string, kind: KindName, shelf: Shelf): string => `${owner}/${kind}${shelf}/`;
export const keyOf = ({ owner, kind, id }: Place, shelf: Shelf = ''): string =>
  shelfOf(owner, kind, shelf) + id;
export const progressKey = (owner: string): string => `${owner}/sync`;

export function listedKey({ owner, kind, id }: Place, createdAt: number): string {
  return `${shelfOf(owner, kind, '-listed')}${sortable(END_OF_TIME - createdAt)}.${id}`;
}

export function pendingKey({ owner, kind, id }: Place, updatedAt: number): string {
  return `${shelfOf(owner, kind, '-pending')}${sortable(updatedAt)}.${id}`;
}

/** `rank` is the age of a listed key and the version of a pending one. */
export function parseKey(key: string): (Place & { shelf: string; rank: number }) | undefined {
  const [, owner, kind, shelf = '', rank, id] =
    /^([^/]+)\/(match|session)(-\w+)?\/(?:(\d+)\.)?(.+)$/.exec(key) ?? [];
  return owner && id ? { owner, kind: kind as KindName, id, shelf, rank: Number(rank) } : undefined;
}

export function openText(kind: KindName, text: string | null | undefined): Opened<RecordBase> {
  return typeof text === 'string' ? migrate(KINDS[kind], parseStored(text)) : { status: 'missing' };
}

export function isUnreadable({ status }: Opened<unknown>): boolean {
  return status === 'damaged' || status === 'newer';
}

export function parseMark(text: string | null | undefined): Mark {
  const [acknowledged = 0, base = acknowledged] = (text ?? '').split(',').map((time) => Number(time) || 0);
  return { acknowledged, base };
}

export async function readSlots(disk: Pick<Disk, 'read'>, places: Place[]): Promise<Slot[]> {
  const texts = await disk.read(
    places.flatMap((place) => [keyOf(place), keyOf(place, '-deleted'), keyOf(place, '-synced')]),
  );
  return places.map(({ owner, kind, id }, index) => {
    const [text = null, deletedAt, mark] = texts.slice(3 * index, 3 * index + 3);
    const opened = openText(kind, text);
    const updatedAt = text === null ? Number(deletedAt) || undefined : recordOf(opened)?.updatedAt;
    return { owner, kind, id, text, opened, updatedAt, mark: parseMark(mark) };
  });
}

/** What to write for a new revision. The flag goes first, so that no change is ever stored without it. */
export function revisionEntries(
  place: Place,
  before: Partial<Revision>,
  { record, updatedAt }: Revision,
  acknowledged = 0,
): Entry[] {
  const kind = KINDS[place.kind];
  const entries: Entry[] = [];
  if (place.owner !== GUEST) {
    if (before.updatedAt !== undefined) entries.push([pendingKey(place, before.updatedAt), null]);
    if (updatedAt !== acknowledged) entries.push([pendingKey(place, updatedAt), FLAG]);
    if (!record) entries.push([keyOf(place, '-deleted'), String(updatedAt)]);
  }
  entries.push([keyOf(place), record ? JSON.stringify(kind.pack(record)) : null]);
  if (before.record) entries.push([listedKey(place, before.record.createdAt), null]);
  if (record) entries.push([listedKey(place, record.createdAt), JSON.stringify(kind.summarize(record))]);
  return [...new Map(entries)];
}

/** What to write for a slot to take a new revision, a new mark or both. */
export function slotEntries(slot: Slot, next: Revision | undefined, mark: Mark | undefined): Entry[] {
  const { acknowledged, base } = mark ?? slot.mark;
  const { updatedAt } = slot;
  const entries = next
    ? revisionEntries(slot, { record: recordOf(slot.opened), updatedAt }, next, acknowledged)
    : [];
  if (mark && !next && updatedAt !== undefined)
    entries.push([pendingKey(slot, updatedAt), updatedAt === acknowledged ? null : FLAG]);
  if (mark) entries.push([keyOf(slot, '-synced'), [...new Set([acknowledged, base])].join()]);
  return entries;
}
