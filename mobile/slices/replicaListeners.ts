import { GUEST } from '@pickleball/core/replica/device';
import { KINDS } from '@pickleball/core/replica/kinds';
import type { RecordBase } from '@pickleball/core/replica/recordKind';
import { recordStore } from '@pickleball/core/replica/recordStore';
import { createSyncEngine } from '@pickleball/core/replica/engine';
import { progressKey } from '@pickleball/core/replica/ledger';
import { createSchedule } from '@pickleball/core/replica/schedule';
import { AppState } from 'react-native';
import { newId } from '@/lib/ids';
import { onStorageChange } from '@/lib/storageChanges';
import { stopSync } from '@/services/replica/activeSync';
import { selectToken } from './accountSlice';
import type { Records } from './createRecords';
import { matches } from './scoringSlice';
import { selectIsOnline } from './onlineSlice';
import { sessions } from './sessionsSlice';
import { createTransport } from './replicaApi';
import { selectSync, syncProgressed } from './replicaSlice';
import type { Wiring } from '@/store';

function followOwner({ dispatch, getState, services: { activeSync, device, clock } }: Wiring): void {
  stopSync(activeSync);
  const { owner } = getState();
  if (owner === GUEST) return;
  const engine = createSyncEngine({
    owner,
    device,
    newId,
    clock,
    transport: dispatch(createTransport()),
    workspaces: { match: dispatch(matches.workspace()), session: dispatch(sessions.workspace()) },
    onProgress: (obstacle) => dispatch(syncProgressed(obstacle)),
  });
  const schedule = createSchedule({
    run: () => (selectToken(getState()) ? engine.run() : Promise.reject(new Error('Sign-in has expired'))),
    random: Math.random,
    isVisible: () => AppState.currentState !== 'background',
    setTimer(callback, delayMs) {
      const timer = setTimeout(callback, delayMs);
      return () => clearTimeout(timer);
    },
  });
  activeSync.current = { owner, engine, schedule };
  dispatch(syncProgressed(null));
  schedule.soon();
}

function followChanges<Value extends RecordBase, Summary extends RecordBase>(
  { kind, actions }: Records<Value, Summary>,
  { listen, services: { activeSync } }: Wiring,
): void {
  function noteChange(id: string): void {
    activeSync.current?.engine.noteChange({ kind: kind.name, id });
    activeSync.current?.schedule.soon();
  }
  listen({
    actionCreator: actions.changed,
    effect: ({ payload }) => noteChange(payload.record.id),
  });
  listen({
    actionCreator: actions.removed,
    effect: ({ payload }) => {
      noteChange(payload.id);
      // The device or the account may now have room for what it could not take.
      activeSync.current?.engine.reviewAll();
    },
  });
}

/** A tab that is closed before it uploads leaves that to the next poll here. */
function followOtherTabs({ dispatch, getState, services: { activeSync, device } }: Wiring): void {
  onStorageChange((key) => {
    const { owner, engine } = activeSync.current ?? {};
    if (!owner || !engine) return;
    if (key === null) return engine.reviewAll();
    if (key === progressKey(owner)) dispatch(syncProgressed(selectSync(getState()).obstacle));
    const id = key.slice(key.lastIndexOf('/') + 1);
    for (const kind of Object.values(KINDS))
      if (key === recordStore(device, kind, owner).recordKey(id)) engine.noteChange({ kind: kind.name, id });
  });
}

/** Keeps whoever is signed in in sync from now on. Call it once, after the first screen is drawn. */
export function startSync(wiring: Wiring): void {
  const {
    listen,
    services: { activeSync },
  } = wiring;
  const syncNow = (): void => void activeSync.current?.schedule.now();
  followOwner(wiring);
  followChanges(matches, wiring);
  followChanges(sessions, wiring);
  followOtherTabs(wiring);
  listen({
    predicate: (_action, state, previous) => state.owner !== previous.owner,
    effect: () => followOwner(wiring),
  });
  listen({
    predicate: (_action, state, previous) =>
      (selectToken(state) !== null && selectToken(state) !== selectToken(previous)) ||
      (selectIsOnline(state) && !selectIsOnline(previous)),
    effect: syncNow,
  });
  // Also on leaving, since the app may not be opened again for days.
  AppState.addEventListener('change', (state) => state !== 'inactive' && syncNow());
}
