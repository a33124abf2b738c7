import { recordOf } from '@pickleball/core/replica/formats';
import { boardView, type BoardView } from '@pickleball/core/scoring/boardView';
import { lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { createContext, useContext, useSyncExternalStore } from 'react';
import { matches } from '@/slices/scoringSlice';
import { useAppSelector, useServices } from './useStore';

/** Gives the boards inside it a match that is scored on another device. */
export const ShownMatch = createContext<BoardView | null>(null);

const viewOf = weakMapMemoize(boardView);

/** One value of an open match. Select a primitive in a small component, and a tap redraws only what it changed. */
export function useMatchState<Value>(id: string, selector: (view: BoardView) => Value): Value {
  const shown = useContext(ShownMatch);
  const { records } = useServices();
  const dismissedAt = useAppSelector(({ preferences }) => preferences.dismissedBannerAt);
  const select = lruMemoize(selector);
  return useSyncExternalStore(records.subscribe, () =>
    select(shown ?? viewOf(recordOf(records.peek(matches.kind, id))!, dismissedAt)),
  );
}
