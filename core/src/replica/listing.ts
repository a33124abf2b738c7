import { parseStored } from './device';
import { KINDS } from './formats';
import { keyOf, openText, parseKey, shelfOf, type Shelf } from './layout';
import type { KindName, RecordBase, Unreadable } from './recordKind';
import type { WriteBuffer } from './writeBuffer';

export interface Listing<Summary> {
  /** Newest first. */
  summaries: Summary[];
  hasMore: boolean;
  /** How many records are kept but skipped. */
  unreadable: Record<Unreadable, number>;
}

/** Reads `count` summaries and no more, however long the history is. Where two owners have a record, the first's shows. */
export async function readListing(
  disk: WriteBuffer,
  owners: string[],
  kind: KindName,
  count: number,
): Promise<Listing<RecordBase>> {
  const keysOn = async (shelf: Shelf, limit?: number): Promise<string[]> =>
    (await Promise.all(owners.map((owner) => disk.keys(shelfOf(owner, kind, shelf), limit)))).flat();
  const [listed, flagged] = await Promise.all([
    keysOn('-listed', Number.isFinite(count) ? count + 1 : undefined),
    keysOn('-unreadable'),
  ]);
  const byId = new Map(
    listed
      .reverse()
      .map((key) => ({ key, ...parseKey(key)! }))
      .map((row) => [row.id, row]),
  );
  const rows = [...byId.values()].sort((a, b) => a.rank - b.rank).slice(0, count);
  const texts = await disk.read(rows.map(({ key }) => key));

  const summaries = new Map<string, RecordBase>();
  const doubtful = new Map(flagged.map((key) => parseKey(key)!).map((place) => [place.id, place]));
  rows.forEach((row, index) => {
    const summary = parseStored(texts[index]);
    if (KINDS[kind].isSummary(summary)) summaries.set(row.id, summary);
    else doubtful.set(row.id, row);
  });

  // Each is tried again, since its summary may be all that is wrong, or the app may have been updated.
  const unreadable = { damaged: 0, newer: 0 };
  const places = [...doubtful.values()];
  (await disk.read(places.map((place) => keyOf(place)))).forEach((text, index) => {
    const opened = openText(kind, text);
    summaries.delete(places[index]!.id);
    if (opened.status === 'ready') summaries.set(opened.record.id, KINDS[kind].summarize(opened.record));
    else if (opened.status !== 'missing') unreadable[opened.status]++;
  });

  return {
    summaries: [...summaries.values()].sort(
      (a, b) => b.createdAt - a.createdAt || Number(!b.copyOf) - Number(!a.copyOf),
    ),
    hasMore: byId.size > count,
    unreadable,
  };
}
