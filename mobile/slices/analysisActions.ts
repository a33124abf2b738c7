import type { RallyMark } from '@pickleball/core/analysis/marks';
import { followLog, recordMark, swapHitter, type Recorded } from '@pickleball/core/analysis/recording';
import { LIMITS } from '@pickleball/core/common/limits';
import type { Match } from '@pickleball/core/scoring/match';
import { t } from 'i18next';
import { newId } from '@/lib/ids';
import { showError } from '@/lib/toast';
import { pruneRecorders, readRecorder, writeRecorder, type Recorder } from '@/services/recordingStorage';
import type { AppThunk } from '@/store';
import { recorderChanged, selectRecorder } from './analysisSlice';
import { matches } from './scoringSlice';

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
    void dispatch(recorder.roomKey ? save(matchId, recorder) : recorderChanged({ matchId, recorder }));
}

function save(matchId: string, recorder: Recorder): AppThunk<Promise<boolean>> {
  return (dispatch, _getState, { values }) => {
    dispatch(recorderChanged({ matchId, recorder }));
    return writeRecorder(values, matchId, recorder).then(
      () => true,
      () => {
        showError(t('common.notSaved'), t('common.notSavedDetail'));
        return false;
      },
    );
  };
}

export function openRecorder(matchId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { values }) => {
    const stored = await readRecorder(values, matchId);
    const match = matches.selectRecord(getState(), matchId);
    if (!match || selectRecorder(getState(), matchId)) return;
    dispatch(hold(matchId, { ...stored, recording: followLog(stored?.recording, match.log, newId()) }));
  };
}

/** Makes room for a match that is about to be recorded. Failing to only leaves a few kilobytes behind. */
export function forgetOldRecorders(matchId: string): AppThunk {
  return (_dispatch, _getState, { values }) => void pruneRecorders(values, matchId).catch(() => undefined);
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
