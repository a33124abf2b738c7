import { KINDS } from './kinds';
import type { KindName, RecordBase } from './recordKind';
import { LIMITS } from '../common/limits';
import type { Version } from './schema';

// Node, browsers and Hermes all have it, but it is no part of the language's own types.
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

/** A record's next `updatedAt`, which never goes backwards even if the clock does. */
export function nextVersionTime(now: number, previous: number): number {
  return Math.max(now, previous + 1);
}

export function toVersion(kind: KindName, record: RecordBase): Version {
  const { id, updatedAt, ...content } = KINDS[kind].pack(record);
  return { kind, id, updatedAt, content };
}

/** Undefined when the content is no record that this release can read. */
export function openVersion({ kind, id, updatedAt, content }: Version): RecordBase | undefined {
  try {
    return KINDS[kind].open({ ...content, id, updatedAt });
  } catch {
    return undefined;
  }
}

export function contentBytes(content: Version['content']): number {
  return new TextEncoder().encode(JSON.stringify(content)).length;
}

/** Sessions share the limit of a match. */
export function isTooLarge(bytes: number): boolean {
  return bytes > LIMITS.bytesPerMatch;
}
