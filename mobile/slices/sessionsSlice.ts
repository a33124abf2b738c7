import { sessionKind } from '@pickleball/core/replica/sessionKind';
import type { MatchSummary } from '@pickleball/core/scoring/match';
import { withLiveResults } from '@pickleball/core/sessions/gameScores';
import type { AppThunk, Wiring } from '@/store';
import { createRecords } from './replicaSlice';
import { matches } from './scoringSlice';

export const sessions = createRecords(sessionKind);

function copyResult(sessionId: string, match: MatchSummary): AppThunk<Promise<void>> {
  return async (dispatch) => {
    if (!dispatch(sessions.held(sessionId))) await dispatch(sessions.read(sessionId));
    dispatch(sessions.update(sessionId, (session) => withLiveResults(session, new Map([[match.id, match]]))));
  };
}

// A match can be deleted before its board is looked at again, so its result is copied over as it changes.
export function keepLiveResults({ dispatch, services }: Wiring): void {
  services.records.subscribe((event) => {
    const match =
      event.type === 'edited' && event.kind === 'match' && dispatch(matches.held(event.record.id));
    if (match && match.sessionId) void dispatch(copyResult(match.sessionId, matches.kind.summarize(match)));
  });
}
