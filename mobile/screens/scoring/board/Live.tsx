import type { Match } from '@pickleball/core/scoring/match';
import type { MatchState } from '@pickleball/core/scoring/types';
import { createContext, useContext, type ReactNode } from 'react';

export interface LiveMatch {
  match: Match;
  state: MatchState;
}

export type ReadText = (live: LiveMatch) => string;

export const LiveContext = createContext<LiveMatch | null>(null);

export function useLiveMatch(): LiveMatch {
  return useContext(LiveContext)!;
}

/** A part that follows the score. Keep it small: a tap redraws these and nothing around them. */
export function Live({ children }: { children(live: LiveMatch): ReactNode }): ReactNode {
  return children(useLiveMatch());
}
