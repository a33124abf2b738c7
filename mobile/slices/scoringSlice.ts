import { matchKind } from '@pickleball/core/replica/matchKind';
import { RECENT_MATCH_IDS } from '@/services/recentMatchIds';
import type { Wiring } from '@/store';
import { createRecords } from './createRecords';

export const matches = createRecords(matchKind);

// A match just started must be on the Score tab at once if the app is closed in the middle of it.
export function keepRecentMatches({ listen, services }: Wiring): void {
  listen({
    predicate: (action, _state, previous) =>
      matches.actions.changed.match(action) && !matches.selectRecord(previous, action.payload.record.id),
    effect: async (action) => {
      if (matches.actions.changed.match(action))
        await services.values
          .update(RECENT_MATCH_IDS, (ids) => ids && [action.payload.record.id, ...ids].slice(0, 30))
          .catch(() => undefined);
    },
  });
}
