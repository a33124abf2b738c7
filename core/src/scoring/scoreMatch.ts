import { applyEvent } from './applyEvent';
import { describePosition } from './describePosition';
import { openingPosition } from './position';
import type { MatchEvent, MatchSetup, MatchState } from './types';

/** The state after every event. When a game ends and the match goes on, it is the next game's opening. */
export function scoreMatch(setup: MatchSetup, log: readonly MatchEvent[]): MatchState {
  const position = openingPosition(setup);
  for (const event of log) applyEvent(position, event);
  return describePosition(position);
}
