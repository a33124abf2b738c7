import { GUEST, type Opened, type Workspace } from '@pickleball/core/replica/device';
import { moveRecord, moveRecords, type Move } from '@pickleball/core/replica/moveRecords';
import type { RecordBase, RecordKind } from '@pickleball/core/replica/recordKind';
import { recordStore } from '@pickleball/core/replica/recordStore';
import { nextVersionTime } from '@pickleball/core/replica/versions';
import type { Reducer } from '@reduxjs/toolkit';
import { t } from 'i18next';
import { newId } from '@/lib/ids';
import { showError } from '@/lib/toast';
import type { AppThunk, RootState, Wiring } from '@/store';
import { followOtherTabs } from './followOtherTabs';
import {
  createRecordActions,
  createRecordsReducer,
  NO_RECORDS,
  type RecordActions,
  type RecordsState,
} from './recordsState';

/** The matches or the sessions of the current owner. Every change is written as it happens. */
export interface Records<Value extends RecordBase, Summary extends RecordBase> {
  kind: RecordKind<Value, Summary>;
  actions: RecordActions<Value, Summary>;
  select(state: RootState): RecordsState<Value, Summary>;
  selectRecord(state: RootState, id: string): Value | undefined;
  reducer: Reducer<RecordsState<Value, Summary>>;
  follow(wiring: Wiring): void;
  /** A record that has been read. */
  held(id: string): AppThunk<Value | undefined>;
  /** Lists the given records, or all of them. */
  list(ids?: string[]): AppThunk<Promise<void>>;
  /** Brings lists up to date with records that were changed in storage. */
  refresh(ids: string[]): AppThunk<Promise<void>>;
  /** Reads a record from storage, unless it has a change that storage lacks. */
  read(id: string): AppThunk<Promise<void>>;
  /** Returns the new record's id. */
  create(fields: Omit<Value, 'id' | 'createdAt' | 'updatedAt'>): AppThunk<string>;
  /** Changes a record that has been read. Returning the same object changes nothing. */
  update(id: string, change: (record: Value) => Value): AppThunk;
  remove(id: string): AppThunk<Promise<void>>;
  /** The current owner's records for sync to work on. It is empty and inert while anyone else is the owner. */
  workspace(): AppThunk<Workspace>;
}

export function createRecords<Value extends RecordBase, Summary extends RecordBase>(
  kind: RecordKind<Value, Summary>,
): Records<Value, Summary> {
  const actions = createRecordActions<Value, Summary>(kind.name);

  const select = (state: RootState): RecordsState<Value, Summary> =>
    state[kind.name] as unknown as RecordsState<Value, Summary>;

  function selectRecord(state: RootState, id: string): Value | undefined {
    const opened = select(state).opened[id];
    return opened?.status === 'ready' ? opened.record : undefined;
  }

  const write =
    (record: Value): AppThunk<Promise<void>> =>
    async (dispatch, getState, { device }) => {
      const { owner } = getState();
      const succeeded = await recordStore(device, kind, owner)
        .write(record)
        .then(
          () => true,
          () => false,
        );
      if (!succeeded && !select(getState()).unsavedIds.includes(record.id))
        showError(t('common.notSaved'), t('common.notSavedDetail'));
      if (selectRecord(getState(), record.id)) dispatch(actions.written({ id: record.id, succeeded }));
    };

  function follow(wiring: Wiring): void {
    const { listen } = wiring;
    followOtherTabs(records, wiring);
    listen({
      actionCreator: actions.changed,
      effect: ({ payload }, { dispatch }) => dispatch(write(payload.record)),
    });
    // Deleting any record makes room for the ones that did not fit.
    listen({
      predicate: (action) => action.type.endsWith('/removed'),
      effect: async (_action, { dispatch, getState }) => {
        for (const id of select(getState()).unsavedIds) {
          const record = selectRecord(getState(), id);
          if (record) await dispatch(write(record));
        }
      },
    });
  }

  /** A member's records are looked for among the guest's first, so none is out of reach while sync moves them. */
  const fromGuest =
    (): AppThunk<Move | undefined> =>
    (dispatch, getState, { device }) => {
      const to = getState().owner;
      if (to !== GUEST) return { device, kind, from: GUEST, to, workspace: dispatch(records.workspace()) };
    };

  const records: Records<Value, Summary> = {
    kind,
    actions,
    select,
    selectRecord,
    reducer: createRecordsReducer(actions),
    follow,
    held: (id) => (_dispatch, getState) => selectRecord(getState(), id),
    list:
      (ids) =>
      async (dispatch, getState, { device }) => {
        const { owner } = getState();
        const move = ids ? undefined : dispatch(fromGuest());
        const listing = await Promise.resolve(move && moveRecords(move))
          .then(() => recordStore(device, kind, owner).list(ids))
          .catch(() => 'failed' as const);
        if (getState().owner === owner) dispatch(actions.listed({ listing, extent: ids ? 'some' : 'all' }));
      },
    refresh:
      (ids) =>
      async (dispatch, getState, { device }) => {
        const { owner } = getState();
        const listing = await recordStore(device, kind, owner)
          .list(ids)
          .catch(() => undefined);
        if (!listing || getState().owner !== owner) return;
        const summaries = new Map(listing.summaries.map((summary) => [summary.id, summary]));
        const readable = ids.filter((id) => !listing.damagedIds.includes(id));
        dispatch(
          actions.refreshed(Object.fromEntries(readable.map((id) => [id, summaries.get(id) ?? null]))),
        );
      },
    read:
      (id) =>
      (dispatch, getState, { device }) =>
        device.inTurn(async () => {
          const move = dispatch(fromGuest());
          if (move) await moveRecord(move, id).catch(() => undefined);
          const before = getState();
          const opened = await recordStore(device, kind, before.owner).read(id);
          const after = getState();
          const isUntouched =
            after.owner === before.owner && selectRecord(after, id) === selectRecord(before, id);
          if (isUntouched && !select(after).unsavedIds.includes(id)) dispatch(actions.read({ id, opened }));
        }),
    create:
      (fields) =>
      (dispatch, _getState, { clock }) => {
        const record = {
          ...fields,
          id: newId(),
          createdAt: Date.now(),
          updatedAt: nextVersionTime(clock.now(), 0),
        } as Value;
        dispatch(actions.changed({ record }));
        return record.id;
      },
    update:
      (id, change) =>
      (dispatch, getState, { clock }) => {
        const current = selectRecord(getState(), id);
        if (!current) return;
        const next = change(current);
        if (next !== current)
          dispatch(
            actions.changed({
              record: { ...next, updatedAt: nextVersionTime(clock.now(), current.updatedAt) },
            }),
          );
      },
    remove:
      (id) =>
      async (dispatch, getState, { device, clock }) => {
        const { owner } = getState();
        const remove = async (): Promise<void> => {
          await recordStore(device, kind, GUEST).remove(id);
          if (owner !== GUEST) {
            const stored = await recordStore(device, kind, owner).read(id);
            const last =
              selectRecord(getState(), id) ?? (stored.status === 'ready' ? stored.record : undefined);
            await recordStore(device, kind, owner).remove(
              id,
              nextVersionTime(clock.now(), last?.updatedAt ?? 0),
            );
          }
          if (getState().owner === owner) dispatch(actions.removed({ id }));
        };
        await device.inTurn(remove).catch(() => showError(t('common.notDeleted')));
      },
    workspace: () => (dispatch, getState) => {
      const { owner } = getState();
      const current = (): RecordsState<Value, Summary> =>
        getState().owner === owner ? select(getState()) : NO_RECORDS;
      return {
        held: (id) => (current().opened[id] ? selectRecord(getState(), id) : undefined),
        unsavedIds: () => current().unsavedIds,
        swap(id, next) {
          if (!current().opened[id]) return;
          const opened = next as Opened<Value>;
          dispatch(actions.read({ id, opened }));
          if (!current().unsavedIds.includes(id)) return;
          if (opened.status === 'ready') void dispatch(write(opened.record));
          else dispatch(actions.written({ id, succeeded: true }));
        },
        refresh(ids) {
          if (getState().owner === owner) void dispatch(records.refresh(ids));
        },
      };
    },
  };
  return records;
}
