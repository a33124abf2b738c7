import { eraseOwner, keysAfter, type Device, type Workspaces } from './device';
import { KINDS } from './kinds';
import { moveRecords } from './moveRecords';
import { recordStore } from './recordStore';
import { createLedger } from './ledger';

/** The other user ids under which the same person has records on this device. */
export async function findFormerOwners(device: Device, owner: string, identity: string): Promise<string[]> {
  const others = new Set((await device.storage.getAllKeys()).map((key) => key.split('/')[0]!));
  others.delete(owner);
  const formerOwners: string[] = [];
  for (const other of others)
    if ((await createLedger(device, other).readProgress())?.identity === identity) formerOwners.push(other);
  return formerOwners;
}

/**
 * A deletion covers what the server held. A device that had not heard of it may have gone on scoring, so
 * this leaves only the records with changes that the server never acknowledged.
 */
export async function dropAcknowledgedRecords(device: Device, owner: string): Promise<void> {
  const ledger = createLedger(device, owner);
  const keys = await device.storage.getAllKeys();
  for (const kind of Object.values(KINDS)) {
    const store = recordStore(device, kind, owner);
    for (const id of keysAfter(store.recordKey(''), keys)) {
      const opened = await store.read(id);
      const { acknowledged } = await ledger.readMark({ kind: kind.name, id });
      if (opened.status !== 'ready' || opened.record.updatedAt === acknowledged) await store.remove(id);
    }
    for (const id of keysAfter(store.tombstoneKey(''), keys))
      await device.storage.removeItem(store.tombstoneKey(id));
  }
}

/** Takes over the records of an account that the server no longer has, as pending. Those that do not fit stay. */
export async function inheritRecords(
  device: Device,
  from: string,
  to: string,
  workspaces: Workspaces,
): Promise<void> {
  const [oldLedger, newLedger] = [createLedger(device, from), createLedger(device, to)];
  const keys = await device.storage.getAllKeys();
  for (const kind of Object.values(KINDS)) {
    const [source, target] = [recordStore(device, kind, from), recordStore(device, kind, to)];
    const deletedIds = keysAfter(source.tombstoneKey(''), keys);
    for (const id of deletedIds) {
      const deletedAt = await device.storage.getItem(source.tombstoneKey(id));
      if (deletedAt) await device.storage.setItem(target.tombstoneKey(id), deletedAt);
    }
    // The old bases keep two devices that hold different versions from seeing a conflict.
    for (const id of [...keysAfter(source.recordKey(''), keys), ...deletedIds]) {
      const reference = { kind: kind.name, id };
      if ((await newLedger.readMark(reference)).base === 0)
        await newLedger.writeMark(reference, { ...(await oldLedger.readMark(reference)), acknowledged: 0 });
    }
    await moveRecords({ device, kind, from, to, workspace: workspaces[kind.name] });
  }
  const remaining = await device.storage.getAllKeys();
  const isEmpty = Object.values(KINDS).every(
    (kind) => keysAfter(recordStore(device, kind, from).recordKey(''), remaining).length === 0,
  );
  if (isEmpty) await eraseOwner(device, from);
}
