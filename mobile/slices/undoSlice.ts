import { lastDecisionIndex, undo } from '@pickleball/core/scoring/log';
import type { MatchEvent } from '@pickleball/core/scoring/types';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AppThunk, RootState } from '@/store';
import { matches } from './scoringSlice';

interface UndoState {
  /** The match as the last undo or redo left it. Any other change ends the chance to redo. */
  id?: string;
  updatedAt?: number;
  undoneLogs: MatchEvent[][];
}

export const undoSlice = createSlice({
  name: 'undo',
  initialState: { undoneLogs: [] } as UndoState,
  reducers: { moved: (_state, action: PayloadAction<UndoState>) => action.payload },
});

function selectUndoneLogs(state: RootState, id: string): MatchEvent[][] {
  const undone = state.undo;
  return undone.id === id && undone.updatedAt === matches.selectRecord(state, id)?.updatedAt
    ? undone.undoneLogs
    : [];
}

export function selectCanRedo(state: RootState, id: string): boolean {
  return selectUndoneLogs(state, id).length > 0;
}

function moveTo(id: string, log: MatchEvent[], undoneLogs: MatchEvent[][]): AppThunk {
  return (dispatch, getState) => {
    dispatch(matches.update(id, (match) => ({ ...match, log })));
    dispatch(
      undoSlice.actions.moved({ id, updatedAt: matches.selectRecord(getState(), id)?.updatedAt, undoneLogs }),
    );
  };
}

export function undoLast(id: string): AppThunk {
  return (dispatch, getState) => {
    const log = matches.selectRecord(getState(), id)?.log ?? [];
    if (lastDecisionIndex(log) >= 0)
      dispatch(moveTo(id, undo(log), [log, ...selectUndoneLogs(getState(), id)]));
  };
}

export function redoLast(id: string): AppThunk {
  return (dispatch, getState) => {
    const [log, ...rest] = selectUndoneLogs(getState(), id);
    if (log) dispatch(moveTo(id, log, rest));
  };
}
