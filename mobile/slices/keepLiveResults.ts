import type { MatchSummary } from '@pickleball/core/scoring/match';
import { withLiveResults } from '@pickleball/core/sessions/gameScores';
import type { AppThunk, Wiring } from '@/store';
import { matches } from './scoringSlice';
import { sessions } from './sessionsSlice';

function copyResult(sessionId: string, match: MatchSummary): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (!sessions.selectRecord(getState(), sessionId)) await dispatch(sessions.read(sessionId));
    dispatch(sessions.update(sessionId, (session) => withLiveResults(session, new Map([[match.id, match]]))));
  };
}

// A match can be deleted before its board is looked at again, so its result is copied over as it changes.
export function keepLiveResults({ listen }: Wiring): void {
  listen({
    actionCreator: matches.actions.changed,
    effect: async ({ payload: { record } }, { dispatch }) => {
      if (record.sessionId) await dispatch(copyResult(record.sessionId, matches.kind.summarize(record)));
    },
  });
}
