export interface RecordBase {
  id: string;
  createdAt: number;
  updatedAt: number;
  copyOf?: string;
}

export type KindName = 'match' | 'session';

/** Everything storage and sync need to know about matches or sessions. */
export interface RecordKind<Value extends RecordBase, Summary extends RecordBase> {
  name: KindName;
  pack(value: Value): RecordBase;
  /** Validates a stored record of any released format and brings it up to date. Throws when it is damaged. */
  open(stored: unknown): Value;
  summarize(value: Value): Summary;
  isSummary(stored: unknown): stored is Summary;
}
