import { GUEST, inSlices, keysAfter, type Entry } from './device';
import { KIND_NAMES, recordOf } from './formats';
import { FLAG, isUnreadable, keyOf, listedKey, shelfOf, type Shelf, type Slot } from './layout';
import type { KindName, RecordReference } from './recordKind';
import type { Decision, Repository } from './repository';

export interface Move {
  from: string;
  to: string;
  /** For the same account under a new id: its deletions follow, and each record keeps what it was built on. */
  withHistory?: boolean;
  isCalledOff?(): boolean;
}

export async function idsOf(
  records: Repository,
  owner: string,
  kind: KindName,
  shelf: Shelf = '',
  limit?: number,
): Promise<string[]> {
  const prefix = shelfOf(owner, kind, shelf);
  return keysAfter(prefix, await (await records.disk()).keys(prefix, limit));
}

export async function hasRecords(records: Repository, owner: string): Promise<boolean> {
  return (await Promise.all(KIND_NAMES.map((kind) => idsOf(records, owner, kind, '', 1)))).flat().length > 0;
}

function moveOne(source: Slot, target: Slot, { withHistory }: Move, entries: Entry[]): Decision[] {
  const { updatedAt, text, mark } = source;
  const record = recordOf(source.opened);
  if (isUnreadable(target.opened)) return [];
  if (isUnreadable(source.opened)) {
    if (target.text === null) entries.push([keyOf(target), text], [keyOf(target, '-unreadable'), FLAG]);
    entries.push([keyOf(source, '-unreadable'), null]);
  }
  entries.push([keyOf(source), null]);
  if (record) entries.push([listedKey(source, record.createdAt), null]);
  if (updatedAt === undefined || updatedAt <= (target.updatedAt ?? -1)) return [];
  // The old bases keep two devices that hold different versions from seeing a conflict.
  const keepsBase = withHistory && target.mark.base === 0;
  return [
    { slot: target, next: { record, updatedAt }, mark: keepsBase ? { ...mark, acknowledged: 0 } : undefined },
  ];
}

/**
 * Hands every record to another owner, as not yet synced. Each is written before it is removed and never replaces
 * a later version, so a move that was cut short can be run again. False if some are moved only in memory.
 */
export async function moveRecords(records: Repository, move: Move): Promise<boolean> {
  const { from, to } = move;
  let isOnDisk = true;
  for (const kind of KIND_NAMES) {
    const deleted = move.withHistory ? await idsOf(records, from, kind, '-deleted') : [];
    await inSlices(
      records.device,
      [...new Set([...(await idsOf(records, from, kind)), ...deleted])],
      async (ids) => {
        if (move.isCalledOff?.()) return;
        const places = [from, to].flatMap((owner) => ids.map((id) => ({ owner, kind, id })));
        const isWritten = await records.revise(places, (slots) => {
          const entries: Entry[] = [];
          const decisions = ids.flatMap((_, index) =>
            moveOne(slots[index]!, slots[ids.length + index]!, move, entries),
          );
          return { decisions, entries };
        });
        isOnDisk &&= isWritten;
      },
    );
  }
  return isOnDisk;
}

/** Removes an owner's records and everything kept about them. */
export async function eraseOwner(records: Repository, owner: string): Promise<void> {
  const disk = await records.disk();
  // Lets a write that sync had begun go first.
  await records.revise([], () => ({ decisions: [] }));
  await disk.write((await disk.keys(`${owner}/`)).map((key) => [key, null]));
}

/** Takes over the records of an account that the server no longer has. False, with it still there, if some could not be. */
export async function inheritRecords(records: Repository, move: Move): Promise<boolean> {
  if (move.from === move.to || move.from === GUEST) return false;
  const isMoved =
    (await moveRecords(records, move)) && (await records.flush()) && !(await hasRecords(records, move.from));
  if (isMoved) await eraseOwner(records, move.from);
  return isMoved;
}

/** Whether any owner has the record. */
export async function isOnDevice(records: Repository, reference: RecordReference): Promise<boolean> {
  const disk = await records.disk();
  return (await disk.read((await disk.owners()).map((owner) => keyOf({ owner, ...reference })))).some(
    Boolean,
  );
}
