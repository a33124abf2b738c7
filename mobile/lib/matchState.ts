import type { Match } from '@pickleball/core/scoring/match';
import { scoreMatch } from '@pickleball/core/scoring/scoreMatch';
import type { MatchState } from '@pickleball/core/scoring/types';
import { weakMapMemoize } from '@reduxjs/toolkit';

const derive = weakMapMemoize(scoreMatch);

/** Derived once for each log, however many parts of the app ask. */
export function stateOf({ setup, log }: Match): MatchState {
  return derive(setup, log);
}
