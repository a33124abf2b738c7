import { createQueue } from '../common/queue';
import { takeAnswer, waitingShelf } from './answers';
import { GUEST, inSlices, parseStored, type Entry } from './device';
import { FORMAT, KIND_NAMES } from './formats';
import { keyOf, parseMark, progressKey } from './layout';
import { createOutbox } from './outbox';
import { eraseOwner, hasRecords, idsOf, inheritRecords, moveRecords } from './owners';
import { hasWholeHistory, readProgress, type Progress } from './progress';
import type { RecordReference } from './recordKind';
import type { Repository } from './repository';
import {
  versionSchema,
  type FormerAccount,
  type Refusal,
  type SyncRequest,
  type SyncResponse,
} from './schema';

/** Calls the server as one member. Rejects when there is no answer. */
export interface Transport {
  exchange(request: SyncRequest): Promise<SyncResponse>;
  askAboutFormerAccount(userId: string): Promise<FormerAccount>;
}

export interface SyncStatus {
  /** Why a version from the server is not on the disk. */
  obstacle: 'storageFull' | 'appOutdated' | null;
  /** Whether this device has ever had the whole account. Until then an empty list proves nothing. */
  history: 'fetching' | 'failed' | 'complete';
  /** The same person's deleted accounts that still have records here. The user says what becomes of those. */
  deletedOwners: string[];
}

export const UNKNOWN_STATUS: SyncStatus = { obstacle: null, history: 'fetching', deletedOwners: [] };

export type SyncState = 'pending' | 'synced' | Refusal;

export interface SyncEngine {
  /** Looks up what earlier runs left, without the network. */
  readStatus(): Promise<SyncStatus>;
  /** Makes the next run try again whatever was refused, as after room was made. */
  reviewAll(): void;
  /** Uploads all that is pending and fetches all that is new. Rejects if the server stops answering. */
  run(): Promise<void>;
  stateOf(reference: RecordReference, updatedAt: number): Promise<SyncState>;
  /** An answer that is still on its way is then dropped, like a lost one. */
  stop(): void;
}

/** Syncs the records of the repository's present owner. Several engines may share one disk, as browser tabs do. */
export function createSyncEngine(
  records: Repository,
  transport: Transport,
  onStatus: (status: SyncStatus) => void,
): SyncEngine {
  const owner = records.owner();
  const { clock } = records.device;
  const outbox = createOutbox(records, owner);
  const oneRunAtATime = createQueue();
  let deletedOwners: string[] | undefined;
  let needsReview = true;
  let hasFailed = false;
  let hasStopped = false;
  const isStopped = (): boolean => hasStopped;

  const progressEntry = (progress: Progress): Entry => [progressKey(owner), JSON.stringify(progress)];

  async function writeProgress(progress: Progress): Promise<void> {
    await records.revise([], () => ({ decisions: [], entries: hasStopped ? [] : [progressEntry(progress)] }));
  }

  async function readStatus(): Promise<SyncStatus> {
    const progress = await readProgress(records, owner);
    const isOutdated = (await (await records.disk()).keys(waitingShelf(owner), 1)).length > 0;
    const left = await Promise.all(
      (deletedOwners ?? []).map(async (id) => ((await hasRecords(records, id)) ? [id] : [])),
    );
    return {
      obstacle: !(await records.flush()) ? 'storageFull' : isOutdated ? 'appOutdated' : null,
      history: hasWholeHistory(progress) ? 'complete' : hasFailed ? 'failed' : 'fetching',
      deletedOwners: left.flat(),
    };
  }

  async function review(): Promise<void> {
    needsReview = false;
    outbox.forgetRefusals();
    const disk = await records.disk();
    const texts = await disk.read(await disk.keys(waitingShelf(owner)));
    const changes = texts.flatMap((text) => versionSchema.safeParse(parseStored(text)).data ?? []);
    await takeAnswer(records, owner, { receipts: [], changes }, [], isStopped);
  }

  async function exchange(request: SyncRequest): Promise<SyncResponse> {
    const sentAt = clock.now();
    const response = await transport.exchange(request);
    const roundTrip = clock.now() - sentAt;
    const error = response.serverTime - (sentAt + Math.round(roundTrip / 2));
    // A slow answer says little about the time.
    if (Math.abs(error) > Math.abs(roundTrip)) clock.adjust(error);
    return response;
  }

  /** Makes every record pending again, keeping what it was built on. */
  async function offerEverything(): Promise<void> {
    for (const kind of KIND_NAMES)
      await inSlices(records.device, await idsOf(records, owner, kind, '-synced'), (ids) =>
        records.revise(
          ids.map((id) => ({ owner, kind, id })),
          (slots) => ({
            decisions: hasStopped
              ? []
              : slots.map((slot) => ({ slot, mark: { ...slot.mark, acknowledged: 0 } })),
          }),
        ),
      );
  }

  /** A replaced database gives the same person a new user id. Returns those of their ids that they deleted. */
  async function settleFormerAccounts(identity: string): Promise<string[]> {
    const deleted: string[] = [];
    for (const former of await (await records.disk()).owners()) {
      if (former === owner || (await readProgress(records, former))?.identity !== identity) continue;
      const { wasDeleted } = await transport.askAboutFormerAccount(former);
      if (hasStopped) break;
      if (!wasDeleted)
        await inheritRecords(records, { from: former, to: owner, withHistory: true }).then(outbox.fill);
      else if (await hasRecords(records, former)) deleted.push(former);
      else await eraseOwner(records, former);
    }
    return deleted;
  }

  /** One request. True if there is more to send or to fetch. */
  async function step(): Promise<boolean> {
    const saved = await readProgress(records, owner);
    const { deviceId, cursor, seen } = saved ?? { deviceId: records.device.newId(), cursor: 0, seen: 0 };
    if (!saved) await writeProgress({ deviceId, cursor, seen });
    const uploads = await outbox.takeBatch();
    // A version counts as uploaded only once it is known whether the disk took it.
    await records.flush();
    const history = cursor === 0 ? 'newest' : saved?.history;
    const response = await exchange({ deviceId, cursor, seen, history, uploads });
    const { identity, latest } = response;
    if (hasStopped) return false;
    hasFailed = false;

    if (response.isRewound) {
      await offerEverything();
      await writeProgress({ deviceId, cursor: 0, seen: 0, identity });
      await outbox.fill();
      return true;
    }
    for (const { refusal, ...version } of response.receipts)
      // A server of format 1 calls everything that it does not know invalid.
      if (refusal)
        outbox.refuse(
          version,
          refusal === 'invalid' && response.format < FORMAT ? 'serverOutdated' : refusal,
        );
    deletedOwners ??= await settleFormerAccounts(identity);
    const next = progressEntry({
      deviceId,
      cursor: response.cursor,
      seen: latest,
      identity,
      history: response.history,
    });
    // Most requests are polls that find nothing, and those write nothing.
    await takeAnswer(records, owner, response, next[1] === JSON.stringify(saved) ? [] : [next], isStopped);
    return response.cursor < latest || response.history !== undefined || !outbox.isEmpty();
  }

  async function report(): Promise<void> {
    const status = await readStatus().catch((): SyncStatus => ({ ...UNKNOWN_STATUS, history: 'failed' }));
    if (!hasStopped) onStatus(status);
  }

  /** A change made meanwhile waits for the next run, by when a burst of them has settled. */
  async function runToTheEnd(): Promise<void> {
    try {
      await moveRecords(records, { from: GUEST, to: owner, isCalledOff: isStopped });
      if (needsReview) await review();
      await outbox.fill();
      while (!hasStopped && (await step())) await report();
    } catch (error) {
      hasFailed = true;
      throw error;
    } finally {
      await report();
    }
  }

  return {
    readStatus,
    reviewAll() {
      needsReview = true;
    },
    run: () => oneRunAtATime(runToTheEnd),
    async stateOf(reference, updatedAt) {
      const [mark] = await (await records.disk()).read([keyOf({ owner, ...reference }, '-synced')]);
      if (parseMark(mark).acknowledged === updatedAt) return 'synced';
      return outbox.refusalOf({ ...reference, updatedAt }) ?? 'pending';
    },
    stop() {
      hasStopped = true;
    },
  };
}
