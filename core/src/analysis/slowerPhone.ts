import { SAME_RALLY_MS } from '../relay/remote';
import { isInBounds } from './court';
import { hasHeardAll, SLOW_HAND_MS, type Hearing } from './doubt';
import { canBeSameBall, isSpot, standingMarks, unwithdrawnMarks, withdrawn, type Mark } from './marks';
import type { EndedRally } from './recording';

// What one phone taps after another has ended the rally falls, by its time, in the next one.

type Ended = Pick<EndedRally, 'marks' | 'lastMark' | 'at'>;

const DOUBLE_PRESS_MS = 1000;
/** Someone may go on ending a rally for this long after it was scored. */
const LONGEST_ECHO_MS = 8000;

/** Whether `marks`, which `last` ends, are no new rally but `previous` ended a second time. */
export function repeatsEnding(previous: Ended, marks: readonly Mark[], last: Mark): 'yes' | 'no' | 'maybe' {
  const { lastMark } = previous;
  const standing = standingMarks(marks);
  const isBare = standing.length === 1;
  const pause = Math.abs(last.ts - lastMark.ts);
  if (standing.some(({ side }) => side !== last.side)) return 'no';

  const ownEnding = unwithdrawnMarks(previous.marks).findLast(
    ({ side, ts }) => side === last.side && ts >= lastMark.ts,
  );
  if (ownEnding) return isBare && isSecondPress(ownEnding, last) ? 'yes' : 'no';
  if (isBare && pause <= SAME_RALLY_MS) return 'yes';
  const isSoon = isBare
    ? last.ts - previous.at <= LONGEST_ECHO_MS
    : isSpot(lastMark) && pause <= SAME_RALLY_MS;
  return isSoon && canBeSameBall(lastMark, last) ? 'maybe' : 'no';
}

/** Taps on a team's score all count, as they do on the scoreboard. */
function isSecondPress(first: Mark, second: Mark): boolean {
  const isFaultButton = second.kind === 'doubleBounce' || second.kind === 'kitchenFault';
  return isFaultButton && first.kind === second.kind && Math.abs(second.ts - first.ts) <= DOUBLE_PRESS_MS;
}

/** The last hit of `previous`, if another phone tapped it just after the end and then the usual pause followed. */
export function lateLastHit({ lastMark }: Ended, marks: readonly Mark[], hearing: Hearing): Mark | undefined {
  const pauseEnd = lastMark.ts + SAME_RALLY_MS;
  if (lastMark.kind === 'award' || !hasHeardAll(hearing, pauseEnd)) return undefined;
  const [first, second] = standingMarks(marks);
  const isLate =
    first?.kind === 'hit' && first.side !== lastMark.side && first.ts - lastMark.ts <= SLOW_HAND_MS;
  return isLate && (!second || second.ts > pauseEnd) ? first : undefined;
}

/** Hands marks back to the rally that they were about. Hits and bounces go in ahead of its ending. */
export function withMarksBack(rally: EndedRally, marks: readonly Mark[], ending?: Mark): EndedRally {
  const shots = standingMarks(marks).filter((mark) => mark !== ending);
  const ts = rally.lastMark.ts - 1;
  return {
    ...rally,
    marks: [...rally.marks, ...marks.map((mark) => (shots.includes(mark) ? { ...mark, ts } : mark))],
    status: 'changed',
  };
}

/** How other phones ended the rally, after the ending that counted. */
export function secondEndings({ marks, lastMark }: Ended): Mark[] {
  const isEnding = (mark: Mark): boolean =>
    mark.kind === 'bounce' ? !isInBounds(mark) : mark.kind !== 'hit';
  return unwithdrawnMarks(marks).filter(
    (mark) => mark.ts >= lastMark.ts && mark.side !== lastMark.side && isEnding(mark),
  );
}

/** The rally with `ending` in the place of `first`, and with no other ending left to contradict it. */
export function endedOnlyBy(rally: EndedRally, ending: Mark, first = ending): EndedRally {
  const lastMark = { ...ending, ts: first.ts };
  const isOverruled = ({ id, ts, kind }: Mark): boolean =>
    id === first.id || ts > first.ts || (ts === first.ts && kind !== 'hit');
  const marks = rally.marks.map((mark) =>
    mark.id === ending.id ? lastMark : isOverruled(mark) ? withdrawn(mark) : mark,
  );
  return { ...rally, marks, lastMark };
}
