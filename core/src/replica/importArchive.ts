import type { Archive } from './archive';
import { inSlices } from './device';
import { KIND_NAMES, KINDS, nextVersionTime } from './formats';
import type { Slot } from './layout';
import type { KindName, Merged, RecordBase } from './recordKind';
import type { Decision, Repository } from './repository';

export type ImportCounts = Record<'added' | 'updated' | 'known' | 'copies', number>;

/** The hexadecimal digits that end a UUID. */
const ID_TAIL = 12;

/** Its id follows from the version that it keeps, so every import on every device makes the same copy. */
function conflictCopy(record: RecordBase): RecordBase {
  const { id, updatedAt } = record;
  const tail = (Number.parseInt(id.slice(-ID_TAIL), 16) + updatedAt + 1) % 16 ** ID_TAIL;
  return { ...record, id: id.slice(0, -ID_TAIL) + tail.toString(16).padStart(ID_TAIL, '0'), copyOf: id };
}

const contentOf = (record: RecordBase): string => JSON.stringify({ ...record, updatedAt: 0 });

/** What a file's record makes of its slot, if anything, and the copy that keeps what would be lost. */
function settle({ kind, opened }: Slot, incoming: RecordBase): { record?: RecordBase; copy?: RecordBase } {
  if (opened.status !== 'ready') return opened.status === 'newer' ? {} : { record: incoming };
  const own = opened.record;
  if (contentOf(own) === contentOf(incoming)) return {};
  const [later, earlier] = incoming.updatedAt > own.updatedAt ? [incoming, own] : [own, incoming];
  const { merge, continues } = KINDS[kind];
  const { record, leftOver }: Merged<RecordBase> = continues(later, earlier)
    ? { record: later }
    : (merge?.(later, earlier) ?? { record: later, leftOver: earlier });
  const updatedAt = record === later ? later.updatedAt : later.updatedAt + 1;
  return {
    record: record === own ? undefined : { ...record, updatedAt },
    copy: leftOver && conflictCopy(leftOver),
  };
}

function store(slot: Slot, record: RecordBase, now: number): Decision {
  const { opened, updatedAt: last } = slot;
  // A record that a member deleted must come back as a later change, or sync would delete it again.
  const updatedAt = opened.status === 'missing' && last ? nextVersionTime(now, last) : record.updatedAt;
  return { slot, next: { record: { ...record, updatedAt }, updatedAt } };
}

interface Plan {
  decisions: Decision[];
  outcomes: (keyof ImportCounts)[];
  /** Copies whose slots must be read before anything is written. */
  unreadIds: string[];
}

function planSlice(slice: RecordBase[], slots: Slot[], idsInFile: Set<string>, now: number): Plan {
  const plan: Plan = { decisions: [], outcomes: [], unreadIds: [] };
  slice.forEach((incoming, index) => {
    const slot = slots[index]!;
    const { record, copy } = settle(slot, incoming);
    const before = plan.decisions.length;
    if (copy && !idsInFile.has(copy.id)) {
      const copySlot = slots.find(({ id }) => id === copy.id);
      if (!copySlot) plan.unreadIds.push(copy.id);
      else if (copySlot.text === null) {
        plan.decisions.push(store(copySlot, copy, now));
        plan.outcomes.push('copies');
      }
    }
    if (record) {
      plan.decisions.push(store(slot, record, now));
      plan.outcomes.push(slot.text === null ? 'added' : 'updated');
    }
    if (plan.decisions.length === before) plan.outcomes.push('known');
  });
  return plan;
}

/** Adds what is missing and merges the rest, and can be repeated. Rejects if the disk fills up. */
export async function importArchive(records: Repository, archive: Archive): Promise<ImportCounts> {
  const owner = records.owner();
  const counts = { added: 0, updated: 0, known: 0, copies: 0 };
  const idsInFile = new Set(KIND_NAMES.flatMap((kind) => archive[kind].map(({ id }) => id)));

  async function take(kind: KindName, slice: RecordBase[], copyIds: string[] = []): Promise<void> {
    let plan!: Plan;
    await records.revise(
      [...slice.map(({ id }) => id), ...copyIds].map((id) => ({ owner, kind, id })),
      (slots) => {
        plan = planSlice(slice, slots, idsInFile, records.device.clock.now());
        return { decisions: plan.unreadIds.length > 0 ? [] : plan.decisions };
      },
      { mustReachDisk: true },
    );
    if (plan.unreadIds.length > 0) return take(kind, slice, [...copyIds, ...plan.unreadIds]);
    for (const outcome of plan.outcomes) counts[outcome]++;
  }

  await records.disk();
  for (const kind of KIND_NAMES) await inSlices(records.device, archive[kind], (slice) => take(kind, slice));
  return counts;
}
