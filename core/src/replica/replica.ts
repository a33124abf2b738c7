import { inSlices, keysAfter, parseStored, type Device, type Workspaces } from './device';
import { KINDS } from './kinds';
import type { KindName, RecordBase } from './recordKind';
import { recordStore, type RecordStore } from './recordStore';
import type { Receipt, RecordReference, Upload, Version } from './schema';
import type { Ledger, Mark } from './ledger';
import { openVersion, toVersion } from './versions';

/** Why a version from the server is not on the device. */
export type Obstacle = 'storageFull' | 'appOutdated';
export type Outcome = 'taken' | 'skipped' | Obstacle;

/** One member's records on this device, as sync reads and changes them. All but `findPending` are called in turn. */
export interface Replica {
  /** The ids that may need an upload. */
  findPending(kind: KindName): Promise<string[]>;
  /** The record's upload, if it is pending. */
  prepare(reference: RecordReference): Promise<Upload | undefined>;
  /** Takes the server's answer to an upload. */
  settle(receipt: Receipt): Promise<Outcome>;
  /** Takes the server's version, unless the record is pending: then its upload settles which one wins. */
  receive(version: Version): Promise<Outcome>;
}

/** Another tab may get further while an answer is on its way. After a restore, older versions are news too. */
function isOvertaken(version: number, { acknowledged, base }: Mark): boolean {
  return acknowledged !== 0 && version < base;
}

export function createReplica(
  device: Device,
  owner: string,
  workspaces: Workspaces,
  ledger: Ledger,
): Replica {
  const storeOf = (kind: KindName): RecordStore<RecordBase, RecordBase> =>
    recordStore(device, KINDS[kind], owner);
  const isUnsaved = ({ kind, id }: RecordReference): boolean => workspaces[kind].unsavedIds().includes(id);

  async function readLocal({ kind, id }: RecordReference): Promise<Version | 'missing' | 'damaged'> {
    const unsaved = isUnsaved({ kind, id }) && workspaces[kind].held(id);
    if (unsaved) return toVersion(kind, unsaved);
    const opened = await storeOf(kind).read(id);
    if (opened.status === 'ready') return toVersion(kind, opened.record);
    if (opened.status === 'damaged') return 'damaged';
    const deletedAt = Number(await device.storage.getItem(storeOf(kind).tombstoneKey(id)));
    return deletedAt ? { kind, id, updatedAt: deletedAt, content: null } : 'missing';
  }

  async function receive(version: Version, answeredAt?: number): Promise<Outcome> {
    const { kind, id, updatedAt } = version;
    const workspace = workspaces[kind];
    const held = workspace.held(id);
    const local = await readLocal(version);
    const mark = await ledger.readMark(version);
    if (isUnsaved(version)) ledger.fallBehind();
    const wasJustChanged = workspace.held(id) !== held;
    if (local === 'damaged' || wasJustChanged || isOvertaken(updatedAt, mark)) return 'skipped';
    const isWanted =
      local === 'missing'
        ? version.content !== null
        : local.updatedAt === answeredAt ||
          (local.updatedAt === mark.acknowledged && updatedAt !== mark.base);
    if (!isWanted) return 'skipped';

    const record = version.content && openVersion(version);
    if (record === undefined) return 'appOutdated';
    workspace.swap(id, record ? { status: 'ready', record } : { status: 'missing' });
    try {
      await (record ? storeOf(kind).write(record) : storeOf(kind).remove(id, updatedAt));
    } catch {
      return 'storageFull';
    }
    await ledger.writeMark(version, { acknowledged: updatedAt, base: updatedAt });
    return 'taken';
  }

  return {
    async findPending(kind) {
      const store = storeOf(kind);
      const keys = await device.storage.getAllKeys();
      const pending = [...workspaces[kind].unsavedIds(), ...keysAfter(store.tombstoneKey(''), keys)];
      // Not from the summaries, which lag if the app was closed between the two writes.
      await inSlices(device, keysAfter(store.recordKey(''), keys), async (ids) => {
        const check = async (id: string): Promise<void> => {
          const text = await device.storage.getItem(store.recordKey(id)).catch(() => null);
          const stored = parseStored(text) as Partial<RecordBase> | undefined;
          if (stored?.updatedAt !== (await ledger.readMark({ kind, id })).acknowledged) pending.push(id);
        };
        await Promise.all(ids.map(check));
      });
      return pending;
    },

    async prepare(reference) {
      const local = await readLocal(reference);
      const { acknowledged, base } = await ledger.readMark(reference);
      return typeof local === 'object' && local.updatedAt !== acknowledged ? { ...local, base } : undefined;
    },

    async settle(receipt) {
      // The server's version comes first: were the upload acknowledged without it, nothing would fetch it again.
      const outcome = receipt.current ? await receive(receipt.current, receipt.updatedAt) : 'skipped';
      if (outcome !== 'skipped' || isOvertaken(receipt.base, await ledger.readMark(receipt))) return outcome;
      const mark = { acknowledged: receipt.updatedAt, base: receipt.base };
      if (isUnsaved(receipt)) ledger.rememberMark(receipt, mark);
      else await ledger.writeMark(receipt, mark);
      return outcome;
    },

    receive,
  };
}
