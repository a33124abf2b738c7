export interface RecordBase {
  id: string;
  createdAt: number;
  updatedAt: number;
  copyOf?: string;
}

export type KindName = 'match' | 'session';

export interface RecordReference {
  kind: KindName;
  id: string;
}

/** A record is `newer` when a later release wrote something in it that this one does not know. */
export type Unreadable = 'damaged' | 'newer';
export type Opened<Value> = { status: 'ready'; record: Value } | { status: 'missing' | Unreadable };

/** Everything storage and sync need to know about matches or sessions. */
export interface RecordKind<Value extends RecordBase, Summary extends RecordBase> {
  name: KindName;
  /** The fields that number a stored record's versions, with the latest of each that this release knows. */
  versions: Record<string, number>;
  /** By format, the step that takes a stored record of that format to the next. */
  upgrades: Record<number, (stored: object) => object>;
  pack(value: Value): RecordBase;
  /** Validates a stored record of the current format. Throws a `ZodError`. */
  open(stored: unknown): Value;
  summarize(value: Value): Summary;
  isSummary(stored: unknown): stored is Summary;
  /** Stamps the parts of a change that sync merges one by one. */
  stamp?(before: Value, after: Value): Value;
  /** Corrects those stamps, for a clock that ran fast. */
  restamp?(value: Value, correct: (time: number) => number): Value;
  /** Joins two versions. `leftOver` is the one that holds something which the result lacks, and so needs a copy. */
  merge?(later: Value, earlier: Value): Merged<Value>;
  /** Whether a version holds all that was typed or played in an earlier one. A file does not name its base. */
  continues(later: Value, earlier: Value): boolean;
}

export interface Merged<Value> {
  record: Value;
  leftOver?: Value;
}
