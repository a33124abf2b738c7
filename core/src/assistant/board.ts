import { endOf, isOnNetTape, type CourtPoint, type End } from '../analysis/court';
import { hasUntappedStrokes, serveOf, traceRally, type Play } from '../analysis/judgeRally';
import type { Tap } from '../analysis/markSchema';
import { splitAfter, unwithdrawnMarks, withMark, type Mark } from '../analysis/marks';
import type { Recorded } from '../analysis/recording';
import type { Sent } from '../relay/schema';
import { playerName, stateOf } from '../scoring/match';
import type { Board } from './schema';

export function boardOf({ match, recording: { open } }: Recorded): Board {
  const state = stateOf(match);
  return {
    phase: state.ending ? 'over' : state.betweenGames ? 'break' : 'play',
    call: state.call,
    names: match.players.map((_, player) => playerName(match, player)),
    serve: serveOf(match.setup.type, state),
    since: open.since,
    marks: open.marks,
  };
}

/** The net belongs to both sides. */
export function isOnSide(point: CourtPoint, side: End): boolean {
  return endOf(point) === side || isOnNetTape(point);
}

/** An assistant's taps as marks, without any that lie on the other half. */
export function marksOf(taps: readonly Sent<Tap>[], side: End): Mark[] {
  return taps
    .filter(({ event }) => event.kind === 'takeBack' || isOnSide(event, side))
    .map(({ event, at }) => ({ ...event, ts: at, source: 'assistant', side }));
}

export interface AssistedRally {
  play: Play;
  /** False where this phone is ahead of what it has heard, so that the count and the hitter would be guesses. */
  isWhole: boolean;
  /** What "Undo shot" takes back. */
  lastOwn: Mark | undefined;
}

/**
 * The recorder's rally with this phone's taps that are still on their way. Nothing is judged: cut off, a phone
 * sees half of the shots, and must take taps for as many rallies as the cut lasts.
 */
export function assistedRally(board: Board, outbox: readonly Sent<Tap>[], side: End): AssistedRally {
  const unsent = marksOf(outbox, side).filter(({ ts }) => ts > board.since);
  const marks = unsent.reduce(withMark, board.marks);
  const own = unwithdrawnMarks(marks).filter((mark) => mark.side === side);
  const landing = own.findLast(({ kind }) => kind === 'land');
  const play = traceRally(board.serve, landing ? splitAfter(marks, landing)[1] : marks);
  return { play, isWhole: !landing && !(unsent.length > 0 && hasUntappedStrokes(play)), lastOwn: own.at(-1) };
}
