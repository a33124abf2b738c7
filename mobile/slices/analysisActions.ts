import { followLog, type Recorded } from '@pickleball/core/analysis/recording';
import { LIMITS } from '@pickleball/core/common/limits';
import { t } from 'i18next';
import { newId } from '@/lib/ids';
import { showError } from '@/lib/toast';
import { pruneRecorders, readRecorder, writeRecorder, type Recorder } from '@/services/recordingStorage';
import type { AppThunk } from '@/store';
import { recorderChanged, selectRecorder } from './analysisSlice';
import { matches } from './scoringSlice';

const LIMIT_MESSAGES: Record<NonNullable<Recorded['limit']>, () => string> = {
  shotsPerRally: () => t('analysis.shotLimit', { limit: LIMITS.shotsPerRally }),
  bytesPerMatch: () => t('analysis.sizeLimit', { megabytes: LIMITS.bytesPerMatch / 1e6 }),
  eventsPerMatch: () => t('scoring.eventLimit', { limit: LIMITS.eventsPerMatch }),
};

export function openRecorder(matchId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { values }) => {
    const stored = await readRecorder(values, matchId);
    const match = dispatch(matches.held(matchId));
    if (!match || selectRecorder(getState(), matchId)) return;
    const recording = followLog(stored?.recording, match.log, Date.now());
    dispatch(recorderChanged({ matchId, recorder: { seats: [], ...stored, recording } }));
  };
}

/** The match with its recording, brought in line with the log. Undefined until both have been read. */
export function readRecorded(matchId: string): AppThunk<Recorded | undefined> {
  return (dispatch, getState) => {
    const match = dispatch(matches.held(matchId));
    const held = selectRecorder(getState(), matchId);
    if (!match || !held) return undefined;
    const recording = followLog(held.recording, match.log, Date.now());
    if (recording !== held.recording) void dispatch(saveRecorder(matchId, { recording }));
    return { match, recording };
  };
}

/** Shows at once. Resolves to whether it is stored, which an assistant waits for. */
export function saveRecorded({ match, recording, limit }: Recorded): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { records }) => {
    if (limit) showError(LIMIT_MESSAGES[limit]());
    // The match goes first: if the app stops in between, the rally is scored, and its marks are dropped as stale.
    dispatch(matches.update(match.id, () => match));
    return (await dispatch(saveRecorder(match.id, { recording }))) && records.whenSaved('match', match.id);
  };
}

export function saveRecorder(matchId: string, fields: Partial<Recorder>): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { values }) => {
    const held = selectRecorder(getState(), matchId);
    if (!held) return false;
    const recorder = { ...held, ...fields };
    dispatch(recorderChanged({ matchId, recorder }));
    try {
      await writeRecorder(values, matchId, recorder);
      return true;
    } catch {
      showError(t('common.notSaved'), t('common.notSavedDetail'));
      return false;
    }
  };
}

export function openRoom(matchId: string): AppThunk {
  return (dispatch, getState) => {
    if (!selectRecorder(getState(), matchId)?.roomKey)
      void dispatch(saveRecorder(matchId, { roomKey: newId() }));
  };
}

/** Makes room for a match that is about to be recorded. Failing to only leaves a few kilobytes behind. */
export function forgetOldRecorders(matchId: string): AppThunk {
  return (_dispatch, _getState, { values }) => void pruneRecorders(values, matchId).catch(() => undefined);
}
