import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { Recorder } from '@/services/recordingStorage';
import type { RootState } from '@/store';

// Every screen loads this file, so the rules of analysis are imported only by `analysisActions`.

type Recorders = Record<string, Recorder | undefined>;

export const recorderChanged = createAction<{ matchId: string; recorder: Recorder }>('recorders/changed');

/** Written without Immer, which would walk every kept mark on every tap. */
export function recordersReducer(state: Recorders = {}, action: UnknownAction): Recorders {
  return recorderChanged.match(action)
    ? { ...state, [action.payload.matchId]: action.payload.recorder }
    : state;
}

export function selectRecorder(state: RootState, matchId: string): Recorder | undefined {
  return state.recorders[matchId];
}
