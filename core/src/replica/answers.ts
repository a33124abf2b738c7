import type { Entry } from './device';
import { hasKnownKind, openVersion, recordOf } from './formats';
import { isUnreadable, type Mark, type Slot } from './layout';
import type { Opened, RecordBase } from './recordKind';
import type { Decision, Repository } from './repository';
import type { Receipt, SyncResponse, Version } from './schema';

/** Versions that this release cannot read wait here for one that can, so that the cursor may pass them. */
export const waitingShelf = (owner: string): string => `${owner}/sync-waiting/`;

/** Another tab may get further while an answer is on its way. After a restore, older versions are news too. */
function isOvertaken(version: number, { acknowledged, base }: Mark): boolean {
  return acknowledged !== 0 && version < base;
}

/** Takes the server's version, unless the record is pending: then its upload settles which one wins. */
function receive(
  slot: Slot,
  { updatedAt }: Version,
  opened: Opened<RecordBase>,
  answeredAt?: number,
): Decision | undefined {
  const { mark } = slot;
  if (isUnreadable(slot.opened) || isUnreadable(opened) || isOvertaken(updatedAt, mark)) return undefined;
  const isWanted =
    slot.updatedAt === undefined ||
    slot.updatedAt === answeredAt ||
    (slot.updatedAt === mark.acknowledged && updatedAt !== mark.base);
  if (!isWanted) return undefined;
  return {
    slot,
    next: { record: recordOf(opened), updatedAt },
    mark: { acknowledged: updatedAt, base: updatedAt },
  };
}

function acknowledge(slot: Slot, { updatedAt, base }: Receipt): Decision | undefined {
  return isOvertaken(base, slot.mark) ? undefined : { slot, mark: { acknowledged: updatedAt, base } };
}

/** Stores the server's answer in one write with `progress`, so that the cursor never passes what the disk lacks. */
export async function takeAnswer(
  records: Repository,
  owner: string,
  { receipts, changes }: Pick<SyncResponse, 'receipts' | 'changes'>,
  progress: Entry[],
  isStopped: () => boolean,
): Promise<void> {
  const waiting = new Set(await (await records.disk()).keys(waitingShelf(owner)));
  const news = [
    ...receipts
      .filter(({ refusal }) => !refusal)
      .map((receipt) => ({ ...receipt, receipt, version: receipt.current })),
    ...changes.map((version) => ({ ...version, receipt: undefined, version })),
  ].map(({ kind, id, receipt, version }) => ({
    owner,
    kind,
    id,
    receipt,
    version,
    opened: version && openVersion(version),
  }));

  const parked = news.flatMap(({ kind, id, version, opened }): Entry[] => {
    const key = `${waitingShelf(owner)}${kind}.${id}`;
    if (opened && isUnreadable(opened) && version?.content) return [[key, JSON.stringify(version)]];
    return waiting.has(key) ? [[key, null]] : [];
  });
  const known = news.filter(hasKnownKind);
  await records.revise(known, (slots) => {
    if (isStopped()) return { decisions: [] };
    const decisions = known.flatMap(({ receipt, version, opened }, index) => {
      const slot = slots[index]!;
      return (
        (version && receive(slot, version, opened!, receipt?.updatedAt)) ??
        (receipt && acknowledge(slot, receipt)) ??
        []
      );
    });
    return { decisions, entries: [...parked, ...progress] };
  });
}
