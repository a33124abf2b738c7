import { z } from 'zod';
import { inSlices, parseStored, type Device } from './device';
import { FORMAT, KIND_NAMES, KINDS, migrate, nextVersionTime } from './formats';
import { keyOf, openText, type Slot } from './layout';
import { idsOf } from './owners';
import type { KindName, RecordBase, Unreadable } from './recordKind';
import type { Decision, Repository } from './repository';

const APP = 'pickleball-scoreboard';
/** Twice what an account may hold. */
export const ARCHIVE_BYTES = 100_000_000;

export type Archive = Record<KindName, RecordBase[]>;
export type ArchiveRefusal = 'foreign' | Unreadable;
export type ImportCounts = Record<'added' | 'updated' | 'known', number>;

const archiveSchema = z.strictObject({
  app: z.literal(APP),
  format: z.int().min(1),
  matches: z.array(z.unknown()),
  sessions: z.array(z.unknown()),
});

/** All that the present owner sees, oldest first. `leftOut` counts the records that cannot be read. */
export async function gatherArchive(records: Repository): Promise<{ archive: Archive; leftOut: number }> {
  const [owners, disk] = [records.shownOwners().reverse(), await records.disk()];
  const archive: Archive = { match: [], session: [] };
  let leftOut = 0;
  for (const kind of KIND_NAMES) {
    const found = new Map<string, RecordBase>();
    for (const owner of owners)
      await inSlices(records.device, await idsOf(records, owner, kind), async (ids) => {
        for (const text of await disk.read(ids.map((id) => keyOf({ owner, kind, id })))) {
          const opened = openText(kind, text);
          if (opened.status === 'ready') found.set(opened.record.id, opened.record);
          else if (opened.status !== 'missing') leftOut++;
        }
      });
    archive[kind] = [...found.values()].sort((a, b) => a.createdAt - b.createdAt);
  }
  return { archive, leftOut };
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

function decide(slot: Slot, record: RecordBase, now: number): Decision[] {
  const { opened, updatedAt: last } = slot;
  if (opened.status === 'newer' || (opened.status === 'ready' && opened.record.updatedAt >= record.updatedAt))
    return [];
  // A record that a member deleted must come back as a later change, or sync would delete it again.
  const updatedAt = opened.status === 'missing' && last ? nextVersionTime(now, last) : record.updatedAt;
  return [{ slot, next: { record: { ...record, updatedAt }, updatedAt } }];
}

/** Adds what is missing and updates what is older, so it can be repeated. Rejects if the disk fills up. */
export async function importArchive(records: Repository, archive: Archive): Promise<ImportCounts> {
  const owner = records.owner();
  const counts = { added: 0, updated: 0, known: 0 };
  await records.disk();
  for (const kind of KIND_NAMES)
    await inSlices(records.device, archive[kind], async (slice) => {
      let decisions: Decision[] = [];
      await records.revise(
        slice.map(({ id }) => ({ owner, kind, id })),
        (slots) => {
          decisions = slots.flatMap((slot, index) => decide(slot, slice[index]!, records.device.clock.now()));
          return { decisions };
        },
        { mustReachDisk: true },
      );
      for (const { slot } of decisions) counts[slot.text === null ? 'added' : 'updated']++;
      counts.known += slice.length - decisions.length;
    });
  return counts;
}
