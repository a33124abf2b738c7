import type { PlayerIndex, Shot, Team } from '../scoring/types';
import { endOf, inchesBetween, type CourtPoint, type End } from './court';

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

/** How far two people's taps on one shot can lie apart, when other shots were tapped in between. */
const SAME_SHOT = { milliseconds: 1000, inches: 48 } as const;
/** The same for where a ball came down, which the two may have seen from opposite ends. */
const SAME_LANDING_INCHES = 120;

export function isSpot(mark: Mark): mark is SpotMark {
  return 'x' in mark;
}

/** Whether the two can be about one ball. A button names no place, so it can be about any. */
export function canBeSameBall(first: Mark, second: Mark): boolean {
  return !isSpot(first) || !isSpot(second) || inchesBetween(first, second) <= SAME_LANDING_INCHES;
}

/** A mark that says nothing, and stays so that its repeat is known. */
export function withdrawn({ id, ts, source, side, takesBack }: Mark): Mark {
  return { kind: 'takeBack', id, ts, source, side, takesBack };
}

/** The marks that were not taken back, oldest first. An assistant can take back only its own. */
export function unwithdrawnMarks(marks: readonly Mark[]): Mark[] {
  const takers = marks.filter(({ takesBack }) => takesBack !== undefined);
  const isTakenBack = ({ id, side }: Mark): boolean =>
    takers.some((taker) => taker.takesBack === id && (taker.source === 'recorder' || taker.side === side));
  return marks
    .filter((mark) => mark.kind !== 'takeBack' && !isTakenBack(mark))
    .sort((first, second) => first.ts - second.ts);
}

/** The rally's events in order, each as the marks that the phones made of it. */
export function marksByEvent(marks: readonly Mark[]): [Mark, ...Mark[]][] {
  const events: [Mark, ...Mark[]][] = [];
  for (const mark of unwithdrawnMarks(marks)) {
    const same = events.findLast((event, index) => isMarkOf(event, mark, index === events.length - 1));
    if (same) same.push(mark);
    else events.push([mark]);
  }
  return events;
}

function isMarkOf(event: [Mark, ...Mark[]], mark: Mark, isLatest: boolean): boolean {
  const [first] = event;
  if (!isSpot(first) || !isSpot(mark) || first.kind !== mark.kind || endOf(first) !== endOf(mark))
    return false;
  if (event.some(({ side }) => side === mark.side)) return false;
  return (
    isLatest ||
    (mark.ts - first.ts <= SAME_SHOT.milliseconds && inchesBetween(first, mark) <= SAME_SHOT.inches)
  );
}

/** One mark for each event: the first that was made of it. */
export function standingMarks(marks: readonly Mark[]): Mark[] {
  return marksByEvent(marks).map(([first]) => first);
}

/** The marks made up to `last`, and those made after it. */
export function splitAfter(marks: readonly Mark[], last: Mark): [Mark[], Mark[]] {
  return [marks.filter(({ ts }) => ts <= last.ts), marks.filter(({ ts }) => ts > last.ts)];
}

/**
 * Adds the mark unless it is there already. One that takes another back gets that one's time, so that the two
 * halves of a double tap are one moment and always fall in one rally.
 */
export function withMark(marks: readonly Mark[], mark: Mark): readonly Mark[] {
  if (marks.some(({ id }) => id === mark.id)) return marks;
  return [...marks, { ...mark, ts: marks.find(({ id }) => id === mark.takesBack)?.ts ?? mark.ts }];
}
