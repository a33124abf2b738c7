import { z } from 'zod';
import { LIMITS } from '../common/limits';
import { matchKind } from './matchKind';
import type { KindName, Opened, RecordBase, RecordKind } from './recordKind';
import type { Version } from './schema';
import { sessionKind } from './sessionKind';

// Node, browsers and Hermes all have it, but it is no part of the language's own types.
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

/** The format of this release's records. */
export const FORMAT = 2;

export const KINDS: Record<KindName, RecordKind<RecordBase, RecordBase>> = {
  match: matchKind,
  session: sessionKind,
};
export const KIND_NAMES = Object.keys(KINDS) as KindName[];

export function hasKnownKind<Item extends { kind: string }>(item: Item): item is Item & { kind: KindName } {
  return KIND_NAMES.some((name) => name === item.kind);
}

/** A field or a kind of event that is unknown here. */
function isUnfamiliar(issue: z.core.$ZodIssue): boolean {
  if (issue.code !== 'invalid_union') return issue.code === 'unrecognized_keys';
  return issue.errors.length === 0 || issue.errors.some((issues) => issues.some(isUnfamiliar));
}

/** The one way in for a stored record of any released format, from a disk, a file or the other side of sync. */
export function migrate<Value extends RecordBase>(
  kind: RecordKind<Value, RecordBase>,
  stored: unknown,
): Opened<Value> {
  const fields = (stored ?? {}) as Record<string, unknown>;
  if (Object.entries(kind.versions).some(([field, known]) => Number(fields[field]) > known))
    return { status: 'newer' };
  if (typeof fields.format !== 'number') return { status: 'damaged' };
  try {
    let current: object = fields;
    for (let format = fields.format; kind.upgrades[format]; format++)
      current = kind.upgrades[format]!(current);
    return { status: 'ready', record: kind.open(current) };
  } catch (error) {
    return { status: error instanceof z.ZodError && error.issues.some(isUnfamiliar) ? 'newer' : 'damaged' };
  }
}

export function recordOf<Value>(opened: Opened<Value> | undefined): Value | undefined {
  return opened?.status === 'ready' ? opened.record : undefined;
}

/** A record's next `updatedAt`, which never goes backwards even if the clock does. */
export function nextVersionTime(now: number, previous: number): number {
  return Math.max(now, previous + 1);
}

export function toVersion(kind: KindName, record: RecordBase): Version & { kind: KindName } {
  const { id, updatedAt, ...content } = KINDS[kind].pack(record);
  return { kind, id, updatedAt, content };
}

/** A deletion opens as `missing`. */
export function openVersion(version: Version): Opened<RecordBase> {
  if (!hasKnownKind(version)) return { status: 'newer' };
  const { kind, id, updatedAt, content } = version;
  return content ? migrate(KINDS[kind], { ...content, id, updatedAt }) : { status: 'missing' };
}

export function contentBytes(content: Version['content']): number {
  return new TextEncoder().encode(JSON.stringify(content)).length;
}

/** Sessions share the limit of a match. */
export function isTooLarge(bytes: number): boolean {
  return bytes > LIMITS.bytesPerMatch;
}
