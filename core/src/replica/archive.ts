import { z } from 'zod';
import { waitingShelf } from './answers';
import { GUEST, inSlices, keysAfter, parseStored, type Device } from './device';
import { FORMAT, KIND_NAMES, KINDS, migrate } from './formats';
import { keyOf, openText } from './layout';
import { idsOf } from './owners';
import { hasWholeHistory, readProgress } from './progress';
import type { KindName, RecordBase, Unreadable } from './recordKind';
import type { Repository } from './repository';

const APP = 'pickleball-scoreboard';
/** Twice what an account may hold. */
export const ARCHIVE_BYTES = 100_000_000;

export type Archive = Record<KindName, RecordBase[]>;
export type ArchiveRefusal = 'foreign' | Unreadable;

export interface Gathered {
  archive: Archive;
  /** How many records cannot be read, in their stored version or in one that waits for a newer app. */
  leftOut: number;
  /** Whether the account may hold records that this device has never fetched. */
  lacksHistory: boolean;
}

const archiveSchema = z.strictObject({
  app: z.literal(APP),
  format: z.int().min(1),
  matches: z.array(z.unknown()),
  sessions: z.array(z.unknown()),
});

/** All that the present owner sees, oldest first. */
export async function gatherArchive(records: Repository): Promise<Gathered> {
  const [owners, disk] = [records.shownOwners().reverse(), await records.disk()];
  const archive: Archive = { match: [], session: [] };
  const member = owners.at(-1)!;
  const lacksHistory = member !== GUEST && !hasWholeHistory(await readProgress(records, member));
  const leftOut = new Set(keysAfter(waitingShelf(member), await disk.keys(waitingShelf(member))));
  for (const kind of KIND_NAMES) {
    const found = new Map<string, RecordBase>();
    for (const owner of owners)
      await inSlices(records.device, await idsOf(records, owner, kind), async (ids) => {
        const texts = await disk.read(ids.map((id) => keyOf({ owner, kind, id })));
        for (const [index, text] of texts.entries()) {
          const opened = openText(kind, text);
          if (opened.status === 'ready') found.set(opened.record.id, opened.record);
          else if (opened.status !== 'missing') leftOut.add(`${kind}.${ids[index]}`);
        }
      });
    archive[kind] = [...found.values()].sort((a, b) => a.createdAt - b.createdAt);
  }
  return { archive, leftOut: leftOut.size, lacksHistory };
}

/** JSON with one record to a line, each in its stored form. */
export function writeArchive(archive: Archive): string {
  const lines = (kind: KindName): string =>
    archive[kind].map((record) => JSON.stringify(KINDS[kind].pack(record))).join(',\n');
  return `{"app":"${APP}","format":${FORMAT},"matches":[\n${lines('match')}\n],"sessions":[\n${lines('session')}\n]}\n`;
}

/** Checks every record, so that a file is taken whole or not at all. */
export async function readArchive(
  text: string,
  device: Pick<Device, 'pause'>,
): Promise<Archive | ArchiveRefusal> {
  const stored = parseStored(text.trim()) as { app?: unknown; format?: unknown } | undefined;
  if (stored?.app !== APP) return stored === undefined && text.includes(`"${APP}"`) ? 'damaged' : 'foreign';
  const { data, error } = archiveSchema.safeParse(stored);
  if (Number(stored.format) > FORMAT || error?.issues.every(({ code }) => code === 'unrecognized_keys'))
    return 'newer';
  if (!data) return 'damaged';

  const archive: Archive = { match: [], session: [] };
  let refusal: ArchiveRefusal | undefined;
  for (const [kind, list] of [
    ['match', data.matches],
    ['session', data.sessions],
  ] as const) {
    await inSlices(device, list, async (slice) => {
      for (const each of refusal ? [] : slice) {
        const opened = migrate(KINDS[kind], each);
        if (opened.status === 'ready') archive[kind].push(opened.record);
        else refusal = opened.status === 'newer' ? 'newer' : 'damaged';
      }
    });
    // Sync names records in lower case, and each once.
    const ids = new Set(archive[kind].map(({ id }) => id).filter((id) => id === id.toLowerCase()));
    if (ids.size < archive[kind].length) refusal ??= 'damaged';
  }
  return refusal ?? archive;
}
