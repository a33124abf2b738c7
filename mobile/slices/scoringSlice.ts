import { matchKind } from '@pickleball/core/replica/matchKind';
import { addRecentMatchId } from '@/services/recentMatchIds';
import { createRecords } from './createRecords';
import { listen } from './listeners';

export const matches = createRecords(matchKind);

// A match just started must be on the Score tab at once if the app is closed in the middle of it.
listen({
  predicate: (action, _state, previous) =>
    matches.actions.changed.match(action) && !matches.selectRecord(previous, action.payload.record.id),
  effect: async (action, { getState }) => {
    if (matches.actions.changed.match(action))
      await addRecentMatchId(getState().owner, action.payload.record.id);
  },
});
