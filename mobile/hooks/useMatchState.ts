import { boardView, type BoardView } from '@pickleball/core/scoring/boardView';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { createContext, useContext } from 'react';
import { matches } from '@/slices/scoringSlice';
import type { RootState } from '@/store';
import { useAppSelector } from './useStore';

/** Gives the boards inside it a match that is scored on another device. */
export const ShownMatch = createContext<BoardView | null>(null);

const viewOf = weakMapMemoize(boardView);

function selectBoardView(root: RootState, id: string): BoardView | undefined {
  const match = matches.selectRecord(root, id);
  return match && viewOf(match, root.preferences.dismissedBannerAt);
}

/** One value of an open match. Select a primitive in a small component, and a tap redraws only what it changed. */
export function useMatchState<Value>(id: string, selector: (view: BoardView) => Value): Value {
  const shown = useContext(ShownMatch);
  return useAppSelector((root) => selector(shown ?? selectBoardView(root, id)!));
}
