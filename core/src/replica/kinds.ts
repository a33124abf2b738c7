import { matchKind } from './matchKind';
import type { KindName, RecordBase, RecordKind } from './recordKind';
import { sessionKind } from './sessionKind';

export type AnyKind = RecordKind<RecordBase, RecordBase>;

export const KINDS: Record<KindName, AnyKind> = { match: matchKind, session: sessionKind };
