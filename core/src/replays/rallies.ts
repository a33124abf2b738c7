import { scoreMatch } from '../scoring/scoreMatch';
import { isRallyStep, timeline, type Step } from '../scoring/timeline';
import type { MatchEvent, MatchSetup, MatchState, RallyEvent } from '../scoring/types';

export interface ReplayRally extends Step<RallyEvent> {
  /** Counted from 1. */
  numberInGame: number;
  /** Whether the teams stand at other ends than in the rally before, for whatever reason. */
  followsEndsSwitch: boolean;
  /** The state at the next serve, after any correction or line-up, or the match's last state. */
  next: MatchState;
}

export function replayRallies(setup: MatchSetup, log: readonly MatchEvent[]): ReplayRally[] {
  const rallies = timeline(setup, log).filter(isRallyStep);
  const playedInGame: number[] = [];
  return rallies.map((rally, index) => ({
    ...rally,
    numberInGame: (playedInGame[rally.gameIndex] = (playedInGame[rally.gameIndex] ?? 0) + 1),
    followsEndsSwitch: index > 0 && rallies[index - 1]!.before.firstEndTeam !== rally.before.firstEndTeam,
    next: rallies[index + 1]?.before ?? scoreMatch(setup, log),
  }));
}
