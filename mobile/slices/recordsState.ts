import { GUEST, type Opened } from '@pickleball/core/replica/device';
import type { RecordBase } from '@pickleball/core/replica/recordKind';
import type { Listing } from '@pickleball/core/replica/recordStore';
import { createAction, type ActionCreatorWithPayload, type Reducer } from '@reduxjs/toolkit';
import { ownerChanged } from './ownerSlice';

/** How much of the history has been listed. */
export type Extent = 'none' | 'some' | 'all';

export interface RecordsState<Value, Summary> {
  owner: string;
  extent: Extent;
  /** A change leaves it alone, so a tap costs the same however long the history is. */
  listing: Listing<Summary> | 'failed';
  /** What sync or another tab has changed since, with null for a record that is gone. It overrides the listing. */
  refreshed: Record<string, Summary | null>;
  /** Records read or changed since, which override both. */
  opened: Record<string, Opened<Value>>;
  /** Records whose last change could not be written. */
  unsavedIds: string[];
  /** The unsaved records of members who signed out, hidden until they are back. */
  setAside: Record<string, Record<string, Opened<Value>>>;
}

export interface RecordActions<Value, Summary> {
  listed: ActionCreatorWithPayload<{ listing: Listing<Summary> | 'failed'; extent: Extent }>;
  refreshed: ActionCreatorWithPayload<Record<string, Summary | null>>;
  read: ActionCreatorWithPayload<{ id: string; opened: Opened<Value> }>;
  changed: ActionCreatorWithPayload<{ record: Value }>;
  written: ActionCreatorWithPayload<{ id: string; succeeded: boolean }>;
  removed: ActionCreatorWithPayload<{ id: string }>;
}

export function createRecordActions<Value, Summary>(name: string): RecordActions<Value, Summary> {
  return {
    listed: createAction<{ listing: Listing<Summary> | 'failed'; extent: Extent }>(`${name}/listed`),
    refreshed: createAction<Record<string, Summary | null>>(`${name}/refreshed`),
    read: createAction<{ id: string; opened: Opened<Value> }>(`${name}/read`),
    changed: createAction<{ record: Value }>(`${name}/changed`),
    written: createAction<{ id: string; succeeded: boolean }>(`${name}/written`),
    removed: createAction<{ id: string }>(`${name}/removed`),
  };
}

export const NO_RECORDS: RecordsState<never, never> = {
  owner: GUEST,
  extent: 'none',
  listing: { summaries: [], damagedIds: [] },
  refreshed: {},
  opened: {},
  unsavedIds: [],
  setAside: {},
};

/** A guest's open records stay open at sign-in, since they are about to be the member's. */
function withOwner<Value, Summary>(
  state: RecordsState<Value, Summary>,
  owner: string,
): RecordsState<Value, Summary> {
  const openedWhere = (isKept: (id: string) => boolean): Record<string, Opened<Value>> =>
    Object.fromEntries(
      Object.entries(state.opened).filter(([id, { status }]) => status === 'ready' && isKept(id)),
    );
  const { [owner]: returning = {}, ...setAside } = state.setAside;
  const next = { ...NO_RECORDS, owner, opened: returning, unsavedIds: Object.keys(returning), setAside };
  if (state.owner !== GUEST) {
    const unsaved = openedWhere((id) => state.unsavedIds.includes(id));
    return { ...next, setAside: { ...setAside, [state.owner]: unsaved } };
  }
  return {
    ...next,
    opened: { ...openedWhere(() => true), ...returning },
    unsavedIds: [...state.unsavedIds, ...next.unsavedIds],
  };
}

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
    if (ownerChanged.match(action))
      return action.payload === state.owner ? state : withOwner(state, action.payload);
    if (actions.listed.match(action))
      return state.extent === 'all' && action.payload.extent === 'some'
        ? state
        : { ...state, ...action.payload };
    if (actions.refreshed.match(action))
      return { ...state, refreshed: { ...state.refreshed, ...action.payload } };
    if (actions.read.match(action)) return withOpened(state, action.payload.id, action.payload.opened);
    if (actions.changed.match(action))
      return withOpened(state, action.payload.record.id, { status: 'ready', record: action.payload.record });
    if (actions.written.match(action)) return withSaved(state, action.payload.id, action.payload.succeeded);
    if (actions.removed.match(action))
      return withSaved(withOpened(state, action.payload.id, { status: 'missing' }), action.payload.id, true);
    return state;
  };
}
