import type { RecordBase } from '@pickleball/core/records/recordKind';
import { createAction, type ActionCreatorWithPayload, type Reducer } from '@reduxjs/toolkit';
import type { Listing, Opened } from '@/services/recordStorage';
import { ownerChanged } from './ownerSlice';

export interface RecordsState<Value, Summary> {
  /** Null until read. A change leaves it alone, so a tap costs the same however long the history is. */
  listing: Listing<Summary> | 'failed' | null;
  /** Records read or changed since, which override the listing. */
  opened: Record<string, Opened<Value>>;
  /** Records whose last change could not be written. */
  unsavedIds: string[];
}

export interface RecordActions<Value, Summary> {
  listed: ActionCreatorWithPayload<Listing<Summary> | 'failed'>;
  read: ActionCreatorWithPayload<{ id: string; opened: Opened<Value> }>;
  changed: ActionCreatorWithPayload<{ record: Value }>;
  written: ActionCreatorWithPayload<{ id: string; succeeded: boolean }>;
  removed: ActionCreatorWithPayload<{ id: string }>;
}

export function createRecordActions<Value, Summary>(name: string): RecordActions<Value, Summary> {
  return {
    listed: createAction<Listing<Summary> | 'failed'>(`${name}/listed`),
    read: createAction<{ id: string; opened: Opened<Value> }>(`${name}/read`),
    changed: createAction<{ record: Value }>(`${name}/changed`),
    written: createAction<{ id: string; succeeded: boolean }>(`${name}/written`),
    removed: createAction<{ id: string }>(`${name}/removed`),
  };
}

export const NO_RECORDS: RecordsState<never, never> = { listing: null, opened: {}, unsavedIds: [] };

/** Written without Immer, which would walk and freeze every log it is handed. */
export function createRecordsReducer<Value extends RecordBase, Summary>(
  actions: RecordActions<Value, Summary>,
): Reducer<RecordsState<Value, Summary>> {
  type State = RecordsState<Value, Summary>;
  const withOpened = (state: State, id: string, opened: Opened<Value>): State => ({
    ...state,
    opened: { ...state.opened, [id]: opened },
  });
  const withSaved = (state: State, id: string, saved: boolean): State =>
    saved !== state.unsavedIds.includes(id)
      ? state
      : {
          ...state,
          unsavedIds: saved ? state.unsavedIds.filter((other) => other !== id) : [...state.unsavedIds, id],
        };

  return (state = NO_RECORDS, action) => {
    if (ownerChanged.match(action)) return NO_RECORDS;
    if (actions.listed.match(action)) return { ...state, listing: action.payload };
    if (actions.read.match(action)) return withOpened(state, action.payload.id, action.payload.opened);
    if (actions.changed.match(action))
      return withOpened(state, action.payload.record.id, { status: 'ready', record: action.payload.record });
    if (actions.written.match(action)) return withSaved(state, action.payload.id, action.payload.succeeded);
    if (actions.removed.match(action))
      return withSaved(withOpened(state, action.payload.id, { status: 'missing' }), action.payload.id, true);
    return state;
  };
}
