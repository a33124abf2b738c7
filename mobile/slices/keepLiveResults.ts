import { withLiveResults } from '@pickleball/core/sessions/gameScores';
import { listen } from './listeners';
import { matches } from './matchesSlice';
import { sessions } from './sessionsSlice';

// A match can be deleted before its board has been looked at, so its last result is copied over as it goes.
listen({
  actionCreator: matches.actions.removed,
  effect: async ({ payload: { id } }, { dispatch, getState, getOriginalState }) => {
    const before = getOriginalState();
    const record = matches.selectRecord(before, id);
    const { listing } = matches.select(before);
    const listed = listing && listing !== 'failed' ? listing.summaries : [];
    const match = record ? matches.kind.summarize(record) : listed.find((summary) => summary.id === id);
    if (!match?.sessionId) return;
    if (!sessions.selectRecord(getState(), match.sessionId)) await dispatch(sessions.read(match.sessionId));
    dispatch(sessions.update(match.sessionId, (session) => withLiveResults(session, new Map([[id, match]]))));
  },
});
