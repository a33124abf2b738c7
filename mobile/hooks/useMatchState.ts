import { recordOf } from '@pickleball/core/replica/formats';
import { boardView, type BoardView } from '@pickleball/core/scoring/boardView';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { createContext, useContext, useSyncExternalStore } from 'react';
import { matches } from '@/slices/scoringSlice';
import type { AppStore } from '@/store';
import { useAppStore } from './useStore';

/** Gives the boards inside it a match that is scored on another device. */
export const ShownMatch = createContext<BoardView | null>(null);

const viewOf = weakMapMemoize(boardView);

/** The records and the one preference that a view depends on, as one thing for some fifty leaves to follow. */
const viewsIn = weakMapMemoize((store: AppStore) => {
  const records = store.dispatch((_dispatch, _getState, services) => services.records);
  return {
    subscribe(onChange: () => void): () => void {
      const stops = [records.subscribe(onChange), store.subscribe(onChange)];
      return () => stops.forEach((stop) => stop());
    },
    read: (id: string): BoardView =>
      viewOf(recordOf(records.peek(matches.kind, id))!, store.getState().preferences.dismissedBannerAt),
  };
});

/** Selects once for each view, so that a selector may build an object. */
function selecting<Value>(read: () => BoardView, selector: (view: BoardView) => Value): () => Value {
  let last: { view: BoardView; value: Value } | undefined;
  return () => {
    const view = read();
    if (view !== last?.view) last = { view, value: selector(view) };
    return last.value;
  };
}

/** One value of an open match. Select a primitive in a small component, and a tap redraws only what it changed. */
export function useMatchState<Value>(id: string, selector: (view: BoardView) => Value): Value {
  const shown = useContext(ShownMatch);
  const store = useAppStore();
  const views = viewsIn(store);
  return useSyncExternalStore(
    views.subscribe,
    selecting(() => shown ?? views.read(id), selector),
  );
}
