import type { Entry } from './device';
import { FLAG, keyOf, openText, parseKey, type Slot } from './layout';
import type { Decision, Repository } from './repository';
import type { WriteBuffer } from './writeBuffer';

/**
 * Takes in entries that were written without an index: all that format 1 stored, and a change whose tab closed
 * before it was through. A later version is never replaced, so this can be cut short, repeated, or run by two tabs
 * at once. True once the disk has them.
 */
export async function adoptLoose(records: Repository, disk: WriteBuffer, loose: Entry[]): Promise<boolean> {
  const parsed = loose.flatMap(([key, text]) => (text === null ? [] : [{ key, text, place: parseKey(key) }]));
  const on = (...shelves: (string | undefined)[]): typeof parsed =>
    parsed.filter(({ place }) => shelves.includes(place?.shelf));

  // Marks go first, since they say which records are still to be uploaded.
  const bookkeeping = on('-synced', undefined);
  const present = await disk.read(bookkeeping.map(({ key }) => key));
  const entries = bookkeeping
    .filter((_, index) => present[index] === null)
    .map(({ key, text }): Entry => [key, text]);
  const outcomes = [await records.revise([], () => ({ decisions: [], entries }))];

  for (const [shelf, decide] of [
    ['', adoptRecord],
    ['-deleted', adoptTombstone],
  ] as const) {
    const items = on(shelf);
    const written = records.revise(
      items.map(({ place }) => place!),
      (slots) => {
        const raw: Entry[] = [];
        return {
          decisions: slots.flatMap((slot, index) => decide(slot, items[index]!.text, raw)),
          entries: raw,
        };
      },
    );
    outcomes.push(await written);
  }
  return outcomes.every(Boolean);
}

function adoptRecord(slot: Slot, text: string, raw: Entry[]): Decision[] {
  const opened = text === slot.text ? slot.opened : openText(slot.kind, text);
  if (opened.status === 'ready') {
    const { record } = opened;
    const isLatest = slot.opened.status !== 'newer' && record.updatedAt >= (slot.updatedAt ?? 0);
    return isLatest ? [{ slot, next: { record, updatedAt: record.updatedAt } }] : [];
  }
  if (slot.opened.status !== 'ready')
    raw.push([keyOf(slot), slot.text ?? text], [keyOf(slot, '-unreadable'), FLAG]);
  return [];
}

function adoptTombstone(slot: Slot, text: string): Decision[] {
  const updatedAt = Math.max(Number(text) || 0, slot.updatedAt ?? 0);
  return slot.text === null && updatedAt > 0 ? [{ slot, next: { record: undefined, updatedAt } }] : [];
}
