import { eraseOwner, keysAfter, type Device, type Workspaces } from '../records/device';
import { KINDS } from '../records/kinds';
import { moveRecords } from '../records/moveRecords';
import { recordStore } from '../records/recordStore';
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

/** Takes over the records of an account that the server lost, as pending. False if some did not fit. */
export async function inheritRecords(
  device: Device,
  from: string,
  to: string,
  workspaces: Workspaces,
): Promise<boolean> {
  const [oldLedger, newLedger] = [createLedger(device, from), createLedger(device, to)];
  const keys = await device.storage.getAllKeys();
  let didAllFit = true;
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
    didAllFit =
      (await moveRecords({ device, kind, from, to, workspace: workspaces[kind.name] })) && didAllFit;
  }
  const remaining = await device.storage.getAllKeys();
  const isEmpty = Object.values(KINDS).every(
    (kind) => keysAfter(recordStore(device, kind, from).recordKey(''), remaining).length === 0,
  );
  if (isEmpty) await eraseOwner(device, from);
  return didAllFit;
}
