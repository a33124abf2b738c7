import { inSlices, keysAfter, type Device, type Workspace } from './device';
import type { AnyKind } from './kinds';
import { recordStore } from './recordStore';

export interface Move {
  device: Device;
  kind: AnyKind;
  from: string;
  to: string;
  /** The records of `to`. */
  workspace: Workspace;
}

/**
 * Hands one record to another owner. It is written before it is removed, so a move that was cut short can be
 * run again. A damaged record stays where it is. Call it in turn. Rejects when storage has no room.
 */
export async function moveRecord({ device, kind, from, to, workspace }: Move, id: string): Promise<void> {
  const source = recordStore(device, kind, from);
  const target = recordStore(device, kind, to);
  const moving = await source.read(id);
  if (moving.status !== 'ready') return;
  const present = await target.read(id);
  if (present.status === 'damaged') return;
  if (present.status === 'missing' || present.record.updatedAt < moving.record.updatedAt) {
    const write = (): Promise<void> => {
      const held = workspace.held(id);
      if (held && held.updatedAt >= moving.record.updatedAt) return target.write(held);
      workspace.swap(id, moving);
      return target.write(moving.record);
    };
    await write().catch(async () => {
      // Summaries can be rebuilt, so they give up their room.
      const prefixes = [source.summaryKey(''), target.summaryKey('')];
      const keys = await device.storage.getAllKeys();
      await device.storage.multiRemove(
        keys.filter((key) => prefixes.some((prefix) => key.startsWith(prefix))),
      );
      await write();
    });
  }
  await source.remove(id);
}

/** Moves every record, one at a time so that storage never holds more than one twice. False if some did not fit. */
export async function moveRecords(move: Move): Promise<boolean> {
  const { device, kind, from, workspace } = move;
  const ids = keysAfter(recordStore(device, kind, from).recordKey(''), await device.storage.getAllKeys());
  let didAllFit = true;
  await inSlices(device, ids, async (slice) => {
    for (const id of slice) await device.inTurn(() => moveRecord(move, id)).catch(() => (didAllFit = false));
    workspace.refresh(slice);
  });
  return didAllFit;
}
