import { SYNC_LIMITS, type Refusal, type Upload, type Version } from './schema';
import {
  contentBytes,
  hasKnownKind,
  isTooLarge,
  KINDS,
  nextVersionTime,
  openVersion,
  recordOf,
  toVersion,
} from './formats';
import type { KindName } from './recordKind';

/** How far ahead of the server a corrected clock may honestly be. */
const CLOCK_TOLERANCE_MS = 5000;

/** A device's last upload of a record and the highest stamp it ever sent, by which retries and stragglers are known. */
export type LastUpload = [deviceId: string, base: number, updatedAt: number, highest: number];

/** A record as the server holds it. */
export interface ServerRecord extends Version {
  kind: KindName;
  /** The device that made this version, or null for a conflict copy or a merge. */
  authorId: string | null;
  lastUploads: LastUpload[];
}

export interface Resolution {
  /** The record afterwards. Its `updatedAt` differs from before only if it is a new version. */
  record: ServerRecord;
  /** Whether the record now has the upload's content. */
  isTaken: boolean;
  /** The losing side of a conflict, to keep as a record of its own. */
  copy?: Version['content'];
}

type CheckedUpload = Upload & { kind: KindName };

/** In the current format and in its order, so that equal content is equal text. */
function normalContent(version: Version & { kind: KindName }): Version['content'] {
  const record = recordOf(openVersion(version));
  return record ? toVersion(version.kind, record).content : version.content;
}

export function checkUpload(upload: Upload): CheckedUpload | Refusal {
  const opened = openVersion(upload);
  if (opened.status === 'newer' || !hasKnownKind(upload)) return 'serverOutdated';
  if (opened.status === 'damaged') return 'invalid';
  const content = opened.status === 'ready' ? toVersion(upload.kind, opened.record).content : null;
  return isTooLarge(contentBytes(content)) ? 'tooLarge' : { ...upload, content };
}

/** `stored` may be of an earlier format. */
function hasSameContent(
  { content }: Pick<Version, 'content'>,
  stored: Version & { kind: KindName },
): boolean {
  const isSameFormat = content?.format === stored.content?.format;
  return JSON.stringify(content) === JSON.stringify(isSameFormat ? stored.content : normalContent(stored));
}

/** The content that a conflict ends on, and that of the side which needs a copy. */
function mergeOf(
  kind: KindName,
  ...sides: [winner: Version, loser: Version]
): { content: Version['content']; leftOver?: Version['content'] } {
  const { merge } = KINDS[kind];
  const [winner, loser] = merge ? sides.map((side) => recordOf(openVersion(side))) : [];
  if (!merge || !winner || !loser) return { content: sides[0].content, leftOver: sides[1].content };
  const { record, leftOver } = merge(winner, loser);
  return {
    content: record === winner ? sides[0].content : normalContent(toVersion(kind, record)),
    leftOver: leftOver && sides[leftOver === winner ? 0 : 1].content,
  };
}

/** Moves the stamps that a fast clock left inside a record back by as much as the record is ahead. */
function clampedContent(upload: Version & { kind: KindName }, now: number): Version['content'] {
  const { restamp } = KINDS[upload.kind];
  const record = restamp && recordOf(openVersion(upload));
  if (!restamp || !record) return upload.content;
  const correct = (time: number): number =>
    time > now + CLOCK_TOLERANCE_MS ? Math.max(time - (upload.updatedAt - now), 0) : time;
  return toVersion(upload.kind, restamp(record, correct)).content;
}

/** Last writer wins, and whatever the winner never saw is merged into it or else kept as a copy. */
export function resolveUpload(
  stored: ServerRecord | undefined,
  { base, ...sent }: CheckedUpload,
  deviceId: string,
  now: number,
): Resolution {
  const isAhead = sent.updatedAt > now + CLOCK_TOLERANCE_MS;
  const upload = isAhead ? { ...sent, content: clampedContent(sent, now) } : sent;
  const time = isAhead ? now : upload.updatedAt;
  const [, lastBase = -1, lastTime = -1, highest = -1] =
    stored?.lastUploads.find(([id]) => id === deviceId) ?? [];
  const lastUploads: LastUpload[] = [
    [deviceId, base, upload.updatedAt, Math.max(highest, upload.updatedAt)],
    ...(stored?.lastUploads ?? []).filter(([id]) => id !== deviceId).slice(0, SYNC_LIMITS.devicesPerAccount),
  ];
  const taken: ServerRecord = {
    ...upload,
    updatedAt: nextVersionTime(time, stored?.updatedAt ?? 0),
    authorId: deviceId,
    lastUploads,
  };
  if (!stored) return { record: taken, isTaken: true };

  const isSame = hasSameContent(upload, stored);
  // A straggler from before a fast clock was corrected has a later stamp than its successors.
  const isRepeat = base <= lastBase && upload.updatedAt <= (isAhead && base < lastBase ? highest : lastTime);
  // After a restore, devices offer versions that they have not changed. An old one is only old.
  const isOutdated = upload.updatedAt === base && base <= stored.updatedAt;
  if (isRepeat || isOutdated) return { record: stored, isTaken: isSame };

  const kept = { ...stored, lastUploads };
  if (isSame) return { record: kept, isTaken: true };
  // A device that made the stored version has built on it, even if the acknowledgement never arrived.
  if (base >= stored.updatedAt || stored.authorId === deviceId) return { record: taken, isTaken: true };

  const isTaken = time > stored.updatedAt;
  const sides = [{ ...upload, updatedAt: time }, stored] as const;
  const [winner, loser] = isTaken ? sides : ([sides[1], sides[0]] as const);
  const { content, leftOver } = mergeOf(upload.kind, winner, loser);
  const copy = leftOver && { ...leftOver, copyOf: upload.id };
  if (content === winner.content) return { record: isTaken ? taken : kept, isTaken, copy };
  return { record: { ...taken, content, authorId: null }, isTaken: false, copy };
}
