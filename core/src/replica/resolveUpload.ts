import { SYNC_LIMITS, type Refusal, type Upload, type Version } from './schema';
import { contentBytes, isTooLarge, nextVersionTime, openVersion, toVersion } from './versions';

/** How far ahead of the server a corrected clock may honestly be. */
const CLOCK_TOLERANCE_MS = 5000;

/** A device's last upload of a record and the highest stamp it ever sent, by which retries and stragglers are known. */
export type LastUpload = [deviceId: string, base: number, updatedAt: number, highest: number];

/** A record as the server holds it. */
export interface ServerRecord extends Version {
  /** The device that made this version, or null for a conflict copy. */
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

/** The upload with only what the stored format knows, in the format's order, so that equal content is equal text. */
export function checkUpload(upload: Upload): Upload | Refusal {
  if (upload.content === null) return upload;
  const record = openVersion(upload);
  if (!record) return 'invalid';
  const { content } = toVersion(upload.kind, record);
  return isTooLarge(contentBytes(content)) ? 'tooLarge' : { ...upload, content };
}

/** Last writer wins, and whatever the winner never saw is kept as a copy. */
export function resolveUpload(
  stored: ServerRecord | undefined,
  { base, ...upload }: Upload,
  deviceId: string,
  now: number,
): Resolution {
  const isAhead = upload.updatedAt > now + CLOCK_TOLERANCE_MS;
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

  const isSame = JSON.stringify(upload.content) === JSON.stringify(stored.content);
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
  const { content } = isTaken ? stored : upload;
  return { record: isTaken ? taken : kept, isTaken, copy: content && { ...content, copyOf: upload.id } };
}
