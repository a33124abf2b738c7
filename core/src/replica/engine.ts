import { createQueue, GUEST, type Device, type Workspaces } from './device';
import { KINDS } from './kinds';
import { moveRecords } from './moveRecords';
import {
  referenceKey,
  SYNC_LIMITS,
  type FormerAccount,
  type RecordReference,
  type Refusal,
  type SyncRequest,
  type SyncResponse,
  type Upload,
} from './schema';
import { dropAcknowledgedRecords, findFormerOwners, inheritRecords } from './formerAccounts';
import { createLedger, type Progress } from './ledger';
import { createReplica, type Obstacle, type Outcome } from './replica';
import { contentBytes, isTooLarge } from './versions';

/** Calls the server as one member. Rejects when there is no answer. */
export interface Transport {
  exchange(request: SyncRequest): Promise<SyncResponse>;
  askAboutFormerAccount(userId: string): Promise<FormerAccount>;
}

/** The device's time, corrected to the server's. */
export interface Clock {
  now(): number;
  adjust(byMs: number): void;
}

export interface EngineParts {
  owner: string;
  device: Device;
  workspaces: Workspaces;
  transport: Transport;
  clock: Clock;
  newId(): string;
  /** Called when the state of any record, or the obstacle, may have changed. */
  onProgress(obstacle: Obstacle | null): void;
}

export type SyncState = 'pending' | 'synced' | Refusal;

export interface SyncEngine {
  /** Notes a change for the next run. It does no other work, since every tap calls it. */
  noteChange(reference: RecordReference): void;
  /** Makes the next run look at every record again, as after room was made. */
  reviewAll(): void;
  /** Uploads all that is pending and fetches all that is new. Rejects if the server stops answering. */
  run(): Promise<void>;
  stateOf(reference: RecordReference, updatedAt: number): Promise<SyncState>;
  /** An answer that is still on its way is then dropped, like a lost one. */
  stop(): void;
}

/** Syncs one member's records. Several engines may share one storage, as browser tabs do. */
export function createSyncEngine(parts: EngineParts): SyncEngine {
  const { owner, device, workspaces, transport, clock } = parts;
  const ledger = createLedger(device, owner);
  const replica = createReplica(device, owner, workspaces, ledger);
  const oneRunAtATime = createQueue();
  const changed = new Map<string, RecordReference>();
  const refusals = new Map<string, { updatedAt: number; refusal: Refusal }>();
  let obstacle: Obstacle | null = null;
  let reviewsAsked = 1;
  let reviewsDone = 0;
  let hasLookedForFormerAccounts = false;
  let isStopped = false;

  function noteChange({ kind, id }: RecordReference): void {
    changed.set(referenceKey({ kind, id }), { kind, id });
  }

  /** Nothing is written once the engine has stopped, when its owner's records may be being erased. */
  function inTurn<Result>(task: () => Promise<Result>): Promise<Result | undefined> {
    return device.inTurn(async () => (isStopped ? undefined : task()));
  }

  async function review(): Promise<void> {
    const asked = reviewsAsked;
    obstacle = null;
    await ledger.catchUp();
    for (const kind of Object.values(KINDS)) {
      if (isStopped) return;
      if (!(await moveRecords({ device, kind, from: GUEST, to: owner, workspace: workspaces[kind.name] })))
        obstacle = 'storageFull';
      for (const id of await replica.findPending(kind.name)) noteChange({ kind: kind.name, id });
    }
    reviewsDone = asked;
  }

  async function takeBatch(): Promise<Upload[]> {
    const batch: Upload[] = [];
    let batchBytes = 0;
    for (const [key, reference] of changed) {
      changed.delete(key);
      const upload = await inTurn(() => replica.prepare(reference));
      if (!upload) continue;
      const bytes = contentBytes(upload.content);
      if (isTooLarge(bytes)) {
        refusals.set(key, { updatedAt: upload.updatedAt, refusal: 'tooLarge' });
        continue;
      }
      const isInBatch = batch.some((other) => referenceKey(other) === key);
      if (isInBatch || (batch.length > 0 && batchBytes + bytes > SYNC_LIMITS.bytesPerBatch)) {
        noteChange(reference);
        break;
      }
      batchBytes += bytes;
      if (batch.push(upload) === SYNC_LIMITS.recordsPerBatch) break;
    }
    return batch;
  }

  async function exchange({ deviceId, cursor, seen }: Progress, uploads: Upload[]): Promise<SyncResponse> {
    const sentAt = clock.now();
    const response = await transport.exchange({ deviceId, cursor, seen, uploads });
    const roundTrip = clock.now() - sentAt;
    const error = response.serverTime - (sentAt + Math.round(roundTrip / 2));
    // A slow answer says little about the time.
    if (Math.abs(error) > Math.abs(roundTrip)) clock.adjust(error);
    return response;
  }

  /** A replaced database gives the same person a new user id. True if they had another on this device. */
  async function settleFormerAccounts(identity: string): Promise<boolean> {
    const formerOwners = await findFormerOwners(device, owner, identity);
    for (const former of formerOwners) {
      const { wasDeleted } = await transport.askAboutFormerAccount(former);
      if (isStopped) break;
      if (wasDeleted) await dropAcknowledgedRecords(device, former);
      await inheritRecords(device, former, owner, workspaces);
    }
    hasLookedForFormerAccounts = true;
    return formerOwners.length > 0;
  }

  async function takeIn({ receipts, changes }: SyncResponse): Promise<void> {
    // An open board copies match results into its session, and must do so into the new version.
    for (const kind of ['session', 'match'] as const) {
      const takenIds: string[] = [];
      const take = async (id: string, task: () => Promise<Outcome>): Promise<void> => {
        const outcome = await inTurn(task);
        if (outcome === 'taken') takenIds.push(id);
        if (outcome !== 'storageFull' && outcome !== 'appOutdated') return;
        obstacle = outcome;
        ledger.fallBehind();
      };
      for (const receipt of receipts.filter((answer) => answer.kind === kind)) {
        const { id, refusal, updatedAt } = receipt;
        if (refusal) refusals.set(referenceKey(receipt), { updatedAt, refusal });
        else await take(id, () => replica.settle(receipt));
      }
      for (const version of changes.filter((change) => change.kind === kind))
        await take(version.id, () => replica.receive(version));
      if (takenIds.length > 0) workspaces[kind].refresh(takenIds);
    }
  }

  /** One request. True if the server has more to say. */
  async function step(uploads: Upload[]): Promise<boolean> {
    const saved = await ledger.readProgress();
    const progress = saved ?? { deviceId: parts.newId(), cursor: 0, seen: 0 };
    if (!saved) await inTurn(() => ledger.writeProgress(progress));
    const { deviceId } = progress;
    const response = await exchange(progress, uploads);
    const { identity, cursor, latest } = response;
    if (isStopped) return false;

    if (response.isRewound) {
      for (const kind of Object.values(KINDS)) await ledger.unacknowledgeAll(kind.name);
      await inTurn(() => ledger.writeProgress({ deviceId, identity, cursor: 0, seen: 0 }));
    }
    if (response.isRewound || (!hasLookedForFormerAccounts && (await settleFormerAccounts(identity)))) {
      reviewsAsked++;
      return true;
    }
    await takeIn(response);
    await inTurn(() => ledger.writeProgress({ deviceId, identity, cursor, seen: latest }));
    return cursor < latest;
  }

  /** A change made during the last request waits for the next run, by when a burst of them has settled. */
  async function runToTheEnd(): Promise<void> {
    for (let hasMore = true; hasMore && !isStopped;) {
      let uploads: Upload[] = [];
      try {
        if (reviewsDone < reviewsAsked) await review();
        uploads = await takeBatch();
        const isBatchPartial = changed.size > 0;
        hasMore = !isStopped && ((await step(uploads)) || isBatchPartial);
      } catch (error) {
        uploads.forEach(noteChange);
        throw error;
      } finally {
        if (!isStopped) parts.onProgress(obstacle);
      }
    }
  }

  return {
    noteChange,
    reviewAll() {
      reviewsAsked++;
    },
    run: () => oneRunAtATime(runToTheEnd),
    async stateOf(reference, updatedAt) {
      if ((await ledger.readMark(reference)).acknowledged === updatedAt) return 'synced';
      const refused = refusals.get(referenceKey(reference));
      return refused?.updatedAt === updatedAt ? refused.refusal : 'pending';
    },
    stop() {
      isStopped = true;
    },
  };
}
