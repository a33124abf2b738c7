import type { Clock } from '@pickleball/core/replica/device';
import { createRepository, type Repository } from '@pickleball/core/replica/repository';
import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  type EnhancedStore,
  type ThunkAction,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { loadNumeralFont } from '@/lib/fonts';
import { newId } from '@/lib/ids';
import { createRecordDisk } from '@/lib/recordDisk';
import { onStorageChange } from '@/lib/storageChanges';
import { createSignInPrompt, type SignInPrompt } from '@/services/account/signInPrompt';
import { PREFERENCES } from '@/services/preferenceStorage';
import { RECORDER_ID } from '@/services/relay/relayStorage';
import {
  CLOCK_OFFSET,
  createServerClock,
  createSyncService,
  type SyncService,
} from '@/services/replica/syncService';
import { createStoredValues, type StoredValues } from '@/services/storedValues';
import { followAccount, followOwner, followProfile, restoreAccount } from '@/slices/accountListeners';
import { accountSlice } from '@/slices/accountSlice';
import { recordersReducer } from '@/slices/analysisSlice';
import { baseApi } from '@/slices/baseApi';
import { startNotifier } from '@/slices/notificationsListeners';
import { onlineSlice, watchConnection } from '@/slices/onlineSlice';
import { ownerSlice } from '@/slices/ownerSlice';
import {
  applyLanguage,
  followPreferences,
  preferencesLoaded,
  preferencesSlice,
} from '@/slices/preferencesSlice';
import { relaySlice } from '@/slices/relaySlice';
import { followRecords, startSync } from '@/slices/replicaListeners';
import { replicaSlice } from '@/slices/replicaSlice';
import { keepLiveResults } from '@/slices/sessionsSlice';

const reducer = combineSlices(
  accountSlice,
  ownerSlice,
  onlineSlice,
  preferencesSlice,
  replicaSlice,
  relaySlice,
  baseApi,
  {
    recorders: recordersReducer,
  },
);

/** These listen from the first action on. */
const LISTENERS = [followOwner, followPreferences, followRecords, keepLiveResults];
/** These start once the first screen is drawn. */
const BACKGROUND_WORK = [watchConnection, followProfile, startSync, startNotifier];

const MAX_WAIT_FOR_FILES_MS = 1500;

/** A thunk's third argument. Screens get them from `useServices`. */
export interface Services {
  values: StoredValues;
  clock: Clock;
  records: Repository;
  sync: SyncService;
  signInPrompt: SignInPrompt;
}

export type RootState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;
export type AppStore = EnhancedStore<RootState> & { dispatch: AppDispatch };

/** What a feature's listeners and background work are given. */
export interface Wiring {
  dispatch: AppDispatch;
  getState(): RootState;
  listen: TypedStartListening<RootState, AppDispatch>;
  services: Services;
}

export interface WiredApp {
  store: AppStore;
  wiring: Wiring;
  /** Loads what the first screen needs. A slow or missing font or language never keeps the app from opening. */
  startUp(): Promise<void>;
  startBackgroundWork(): void;
}

/** Wires every reducer, listener and service. Importing a module registers nothing, so two apps share only storage. */
export function createApp(): WiredApp {
  const values = createStoredValues();
  const clock = createServerClock(values);
  const pause = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));
  const records = createRepository({ disk: createRecordDisk(), clock, newId, pause });
  const services: Services = {
    values,
    clock,
    records,
    sync: createSyncService(records),
    signInPrompt: createSignInPrompt(),
  };
  const listeners = createListenerMiddleware<RootState, AppDispatch>();
  const store: AppStore = configureStore({
    reducer,
    // The development checks walk every kept log and mark on every tap.
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: services }, immutableCheck: false, serializableCheck: false })
        .prepend(followAccount, listeners.middleware)
        .concat(baseApi.middleware),
  });
  const { dispatch, getState } = store;
  const wiring: Wiring = { dispatch, getState, listen: listeners.startListening, services };
  for (const follow of LISTENERS) follow(wiring);

  return {
    store,
    wiring,
    async startUp() {
      onStorageChange(values.refresh);
      const numerals = loadNumeralFont();
      const preferences = values.read(PREFERENCES);
      const restored = Promise.all([
        restoreAccount(wiring),
        values.read(CLOCK_OFFSET),
        values.read(RECORDER_ID),
      ]);
      dispatch(preferencesLoaded(await preferences));
      await Promise.race([
        Promise.allSettled([numerals, applyLanguage(getState())]),
        new Promise((resolve) => setTimeout(resolve, MAX_WAIT_FOR_FILES_MS)),
      ]);
      await restored;
    },
    startBackgroundWork() {
      for (const start of BACKGROUND_WORK) start(wiring);
    },
  };
}
