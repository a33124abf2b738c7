import { applyEvent } from './applyEvent';
import { describePosition } from './describePosition';
import { openingPosition } from './position';
import type { GameScore, MatchEvent, MatchSetup, MatchState, RallyEvent } from './types';

export interface Step<Event extends MatchEvent = MatchEvent> {
  event: Event;
  before: MatchState;
  after: MatchState;
  gameIndex: number;
  /** The score of the game the event belongs to, even when it ended that game. */
  score: GameScore;
}

/** Each event with the state on either side of it, for logs, statistics and replays. */
export function timeline(setup: MatchSetup, log: readonly MatchEvent[]): Step[] {
  const position = openingPosition(setup);
  const steps: Step[] = [];
  let before = describePosition(position);
  for (const event of log) {
    if (before.ending) break;
    applyEvent(position, event);
    const after = describePosition(position);
    const gameIndex = (event.kind === 'rally' ? before : after).games.length - 1;
    steps.push({ event, before, after, gameIndex, score: after.games[gameIndex]! });
    before = after;
  }
  return steps;
}

export function isRallyStep(step: Step): step is Step<RallyEvent> {
  return step.event.kind === 'rally';
}
