import type { RecordBase, RecordKind } from '@pickleball/core/records/recordKind';
import { t } from 'i18next';
import { nextUpdateTime } from '@/lib/clock';
import { newId } from '@/lib/ids';
import { onStorageChange } from '@/lib/storageChanges';
import { showError } from '@/lib/toast';
import { recordStorage, type RecordStorage } from '@/services/recordStorage';
import type { AppThunk, RootState } from '@/store';
import { listen } from './listeners';
import {
  createRecordActions,
  createRecordsReducer,
  NO_RECORDS,
  type RecordActions,
  type RecordsState,
} from './recordsState';
import { rootReducer } from './rootReducer';

/** The matches or the sessions of the current owner. Every change is written as it happens. */
export interface Records<Value extends RecordBase, Summary extends RecordBase> {
  kind: RecordKind<Value, Summary>;
  actions: RecordActions<Value, Summary>;
  select(state: RootState): RecordsState<Value, Summary>;
  selectRecord(state: RootState, id: string): Value | undefined;
  list(): AppThunk<Promise<void>>;
  /** Reads a record from storage, unless it has a change that storage lacks. */
  read(id: string): AppThunk<Promise<void>>;
  /** Returns the new record's id. */
  create(fields: Omit<Value, 'id' | 'createdAt' | 'updatedAt'>): AppThunk<string>;
  /** Changes a record that has been read. Returning the same object changes nothing. */
  update(id: string, change: (record: Value) => Value): AppThunk;
  remove(id: string): AppThunk<Promise<void>>;
}

export function createRecords<Value extends RecordBase, Summary extends RecordBase>(
  kind: RecordKind<Value, Summary>,
): Records<Value, Summary> {
  const actions = createRecordActions<Value, Summary>(kind.name);
  rootReducer.inject({ reducerPath: kind.name, reducer: createRecordsReducer(actions) });

  const storage = (state: RootState): RecordStorage<Value, Summary> => recordStorage(kind, state.owner);
  const select = (state: RootState): RecordsState<Value, Summary> =>
    (state as Partial<Record<typeof kind.name, RecordsState<Value, Summary>>>)[kind.name] ?? NO_RECORDS;

  function selectRecord(state: RootState, id: string): Value | undefined {
    const opened = select(state).opened[id];
    return opened?.status === 'ready' ? opened.record : undefined;
  }

  const write =
    (record: Value): AppThunk<Promise<void>> =>
    async (dispatch, getState) => {
      const succeeded = await storage(getState())
        .write(record)
        .then(
          () => true,
          () => false,
        );
      if (!succeeded && !select(getState()).unsavedIds.includes(record.id))
        showError(t('common.notSaved'), t('common.notSavedDetail'));
      dispatch(actions.written({ id: record.id, succeeded }));
    };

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

  const catchUp =
    (changedKey: string | null): AppThunk =>
    (dispatch, getState) => {
      const prefix = storage(getState()).recordKey('');
      if (changedKey === null) {
        for (const id of Object.keys(select(getState()).opened)) void dispatch(records.read(id));
        void dispatch(records.list());
      } else if (changedKey.startsWith(prefix)) {
        void dispatch(records.read(changedKey.slice(prefix.length)));
      }
    };

  // Follows other tabs from the store's first action on, so the next tap here builds on their rallies.
  listen({
    predicate: () => true,
    effect: (_action, { dispatch, unsubscribe }) => {
      unsubscribe();
      onStorageChange((key) => dispatch(catchUp(key)));
    },
  });

  const records: Records<Value, Summary> = {
    kind,
    actions,
    select,
    selectRecord,
    list: () => async (dispatch, getState) => {
      const before = getState();
      const listing = await storage(before)
        .list()
        .catch(() => 'failed' as const);
      if (getState().owner === before.owner) dispatch(actions.listed(listing));
    },
    read: (id) => async (dispatch, getState) => {
      const before = getState();
      const opened = await storage(before).read(id);
      const after = getState();
      const isUntouched =
        after.owner === before.owner && selectRecord(after, id) === selectRecord(before, id);
      if (isUntouched && !select(after).unsavedIds.includes(id)) dispatch(actions.read({ id, opened }));
    },
    create: (fields) => (dispatch) => {
      const record = { ...fields, id: newId(), createdAt: Date.now(), updatedAt: nextUpdateTime(0) } as Value;
      dispatch(actions.changed({ record }));
      return record.id;
    },
    update: (id, change) => (dispatch, getState) => {
      const current = selectRecord(getState(), id);
      if (!current) return;
      const next = change(current);
      if (next !== current)
        dispatch(actions.changed({ record: { ...next, updatedAt: nextUpdateTime(current.updatedAt) } }));
    },
    remove: (id) => async (dispatch, getState) => {
      await storage(getState())
        .remove(id)
        .then(
          () => dispatch(actions.removed({ id })),
          () => showError(t('common.notDeleted')),
        );
    },
  };
  return records;
}
