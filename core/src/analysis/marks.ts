import type { PlayerIndex, Shot, Team } from '../scoring/types';
import { endOf, isOnNetTape, type CourtPoint, type End } from './court';

interface MarkBase {
  id: string;
  /** Milliseconds since the epoch, by the recorder's clock. */
  ts: number;
  source: Shot['source'];
  /** The end of the assistant who made it, which tells one phone's marks from another's. */
  side?: End;
  /** The id of a mark that this one withdraws. */
  takesBack?: string;
}

export interface SpotMark extends MarkBase, CourtPoint {
  kind: 'hit' | 'bounce' | 'land';
  /** Set where the recorder overrode the hitter. */
  player?: PlayerIndex;
}

/** What a button says, as opposed to a tap on the court. */
export type Call = { kind: 'doubleBounce' | 'kitchenFault' | 'takeBack' } | { kind: 'award'; team: Team };

/** One thing that either phone said about a rally. Marks are only ever added, so they can arrive twice or out of order. */
export type Mark = SpotMark | (MarkBase & Call);

export interface RallyMark<Kind extends Mark = Mark> {
  rallyId: string;
  mark: Kind;
}

/** A double tap's length, plus the time its second tap may take to arrive. */
const SAME_LANDING_MS = 1000;

export function isSpot(mark: Mark): mark is SpotMark {
  return 'x' in mark;
}

function withdraws(taker: Mark, mark: Mark): boolean {
  if (taker.takesBack === mark.id) return taker.source === 'recorder' || taker.side === mark.side;
  // When both phones double-tap one landing, the other's first tap is in as a hit, and would pass for the last stroke.
  return (
    taker.kind === 'land' &&
    mark.kind === 'hit' &&
    taker.side !== mark.side &&
    Math.abs(taker.ts - mark.ts) <= SAME_LANDING_MS &&
    (isOnNetTape(taker) ? isOnNetTape(mark) : endOf(taker) === endOf(mark))
  );
}

/** The marks that were not taken back, in the order in which they were made. */
export function standingMarks(marks: readonly Mark[]): Mark[] {
  const takers = marks.filter((mark) => mark.takesBack !== undefined || mark.kind === 'land');
  return marks
    .filter((mark) => mark.kind !== 'takeBack' && !takers.some((taker) => withdraws(taker, mark)))
    .sort((first, second) => first.ts - second.ts);
}

/** Adds the mark unless it is there already. */
export function withMark(marks: readonly Mark[], mark: Mark): readonly Mark[] {
  return marks.some(({ id }) => id === mark.id) ? marks : [...marks, mark];
}
