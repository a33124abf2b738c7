import type { RallyMark } from '@pickleball/core/analysis/marks';
import { followLog, recordMark, swapHitter, type Recorded } from '@pickleball/core/analysis/recording';
import { LIMITS } from '@pickleball/core/common/limits';
import type { Match } from '@pickleball/core/scoring/match';
import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { t } from 'i18next';
import { newId } from '@/lib/ids';
import { showError } from '@/lib/toast';
import { pruneRecorders, readRecorder, writeRecorder, type Recorder } from '@/services/recordingStorage';
import type { AppThunk, RootState } from '@/store';
import { matches } from './scoringSlice';
import { rootReducer } from './rootReducer';

type Recorders = Record<string, Recorder | undefined>;

const changed = createAction<{ matchId: string; recorder: Recorder }>('recorders/changed');

declare module './rootReducer' {
  interface LazySlices {
    recorders: Recorders;
  }
}

// Written without Immer, which would walk every kept mark on every tap.
rootReducer.inject({
  reducerPath: 'recorders',
  reducer: (state: Recorders = {}, action: UnknownAction) =>
    changed.match(action) ? { ...state, [action.payload.matchId]: action.payload.recorder } : state,
});

export function selectRecorder(state: RootState, matchId: string): Recorder | undefined {
  return state.recorders?.[matchId];
}

/** The match and its recorder, brought in line with the log. Undefined until both have been read. */
export function currentRecorder(matchId: string): AppThunk<(Recorder & { match: Match }) | undefined> {
  return (dispatch, getState) => {
    const match = matches.selectRecord(getState(), matchId);
    const held = selectRecorder(getState(), matchId);
    if (!match || !held) return undefined;
    const recorder = { ...held, recording: followLog(held.recording, match.log, newId()) };
    if (recorder.recording !== held.recording) dispatch(hold(matchId, recorder));
    return { ...recorder, match };
  };
}

/** An empty rally is worth storing only once an assistant may know its id. */
function hold(matchId: string, recorder: Recorder): AppThunk {
  return (dispatch) =>
    void dispatch(recorder.roomKey ? save(matchId, recorder) : changed({ matchId, recorder }));
}

function save(matchId: string, recorder: Recorder): AppThunk<Promise<boolean>> {
  return (dispatch) => {
    dispatch(changed({ matchId, recorder }));
    return writeRecorder(matchId, recorder).then(
      () => true,
      () => {
        showError(t('common.notSaved'), t('common.notSavedDetail'));
        return false;
      },
    );
  };
}

export function openRecorder(matchId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const stored = await readRecorder(matchId);
    const match = matches.selectRecord(getState(), matchId);
    if (!match || selectRecorder(getState(), matchId)) return;
    dispatch(hold(matchId, { ...stored, recording: followLog(stored?.recording, match.log, newId()) }));
  };
}

/** Makes room for a match that is about to be recorded. Failing to only leaves a few kilobytes behind. */
export function forgetOldRecorders(matchId: string): void {
  pruneRecorders(matchId).catch(() => undefined);
}

const LIMIT_MESSAGES: Record<NonNullable<Recorded['limit']>, () => string> = {
  shotsPerRally: () => t('analysis.shotLimit', { limit: LIMITS.shotsPerRally }),
  bytesPerMatch: () => t('analysis.sizeLimit', { megabytes: LIMITS.bytesPerMatch / 1e6 }),
  eventsPerMatch: () => t('scoring.eventLimit', { limit: LIMITS.eventsPerMatch }),
};

/** The marks show at once. Resolves to whether they are stored, which an assistant waits for. */
export function addMarks(matchId: string, marks: RallyMark[]): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    const before = dispatch(currentRecorder(matchId));
    if (!before) return false;
    let after: Recorded = before;
    for (const mark of marks) {
      after = recordMark(after, mark, { rallyId: newId(), at: Date.now() });
      if (after.limit) showError(LIMIT_MESSAGES[after.limit]());
    }
    // The match goes first: if the app stops in between, the rally is scored, and its marks are dropped as stale.
    dispatch(matches.update(matchId, () => after.match));
    return dispatch(save(matchId, { roomKey: before.roomKey, recording: after.recording }));
  };
}

export function swapLastHitter(matchId: string): AppThunk {
  return (dispatch) => {
    const now = dispatch(currentRecorder(matchId));
    if (now)
      void dispatch(save(matchId, { roomKey: now.roomKey, recording: swapHitter(now.match, now.recording) }));
  };
}

export function openRoom(matchId: string): AppThunk {
  return (dispatch) => {
    const now = dispatch(currentRecorder(matchId));
    if (now && !now.roomKey) void dispatch(save(matchId, { roomKey: newId(), recording: now.recording }));
  };
}
