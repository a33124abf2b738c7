import { GUEST } from '@pickleball/core/replica/device';
import { t } from 'i18next';
import { AppState } from 'react-native';
import { showError } from '@/lib/toast';
import type { Wiring } from '@/store';
import { selectToken } from './accountSlice';
import { selectIsOnline } from './onlineSlice';
import { ownerChanged } from './ownerSlice';
import { createTransport } from './replicaApi';
import { syncProgressed } from './replicaSlice';

export function followRecords({ listen, services: { records } }: Wiring): void {
  listen({ actionCreator: ownerChanged, effect: ({ payload }) => records.changeOwner(payload) });
  records.subscribe(
    ({ type }) => type === 'notSaved' && showError(t('common.notSaved'), t('common.notSavedDetail')),
  );
}

/** Keeps whoever is signed in in sync from now on. */
export function startSync({ dispatch, getState, listen, services: { sync } }: Wiring): void {
  function followOwner(): void {
    if (getState().owner === GUEST) sync.stop();
    else sync.start(dispatch(createTransport()), (status) => dispatch(syncProgressed(status)));
  }
  followOwner();
  listen({ actionCreator: ownerChanged, effect: followOwner });
  listen({
    predicate: (_action, state, previous) =>
      (selectToken(state) !== null && selectToken(state) !== selectToken(previous)) ||
      (selectIsOnline(state) && !selectIsOnline(previous)),
    effect: () => void sync.now(),
  });
  // Also on leaving, since the app may not be opened again for days.
  AppState.addEventListener('change', (state) => state !== 'inactive' && void sync.now());
}
