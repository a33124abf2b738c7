import { other } from '../scoring/teams';
import { COURT, endOf, inchesFromNet, isBehindBaseline, isInBounds, isOnNetTape, type End } from './court';
import { hasUntappedStrokes, hittersEnd, verdictAfterReply, type Play, type Serve } from './judgeRally';
import { canBeSameBall, isSpot, standingMarks, type Mark, type SpotMark } from './marks';
import { isStroke } from './strokes';
import { DOUBLE_TAP } from './taps';

/** How much the recorder has heard. Times are by its clock. */
export interface Hearing {
  now: number;
  /** For each end that has an assistant, the time up to which none of its marks is missing. */
  assistants: readonly { side: End; completeUntil: number }[];
}

/** An assistant that lost its seat. Whatever it tapped between the two times will never come. */
export interface Departure {
  side: End;
  completeUntil: number;
  leftAt: number;
}

/** Until this long after a tap, a second may still make it a landing. */
export const SECOND_TAP_MS = DOUBLE_TAP.milliseconds + 100;
/** One person can tap this much later than another. */
export const SLOW_HAND_MS = 1000;

export function hasHeardAll({ now, assistants }: Hearing, until: number): boolean {
  return now >= until && assistants.every(({ completeUntil }) => completeUntil >= until);
}

/** The hearing for a rally that began at `since`. An assistant that left after its last hit may have had a later one. */
export function withDeparted(
  hearing: Hearing,
  departures: readonly Departure[] = [],
  { since, marks }: { since: number; marks: readonly Mark[] },
): Hearing {
  const lastHitAt = standingMarks(marks).findLast(({ kind }) => kind === 'hit')?.ts ?? since;
  const departed = departures.filter(({ leftAt }) => leftAt >= lastHitAt);
  return { ...hearing, assistants: [...departed, ...hearing.assistants] };
}

/** Whether the ended rally's winner hangs on a mark that may be missing, mistaken or out of order. */
export function isWinnerInDoubt(serve: Serve, play: Play, marks: readonly Mark[], hearing: Hearing): boolean {
  const { ending } = play;
  if (!ending || verdictAfterReply(serve, play, ending.mark)?.winnerTeam === ending.winnerTeam) return false;
  const hits = standingMarks(marks).filter(
    (mark): mark is SpotMark => mark.kind === 'hit' && mark !== ending.mark,
  );
  return (
    mayBeHalfOfLanding(hits.at(-1), ending.mark, hearing) ||
    mayBeOutOfOrder(hits) ||
    mayLackReply(serve, play, ending.mark, hearing)
  );
}

/** A ball on its hitter's own half is lost either way, but it may be the other team's winner and no fault. */
export function isReasonInDoubt(serve: Serve, play: Play, last: Mark, hearing: Hearing): boolean {
  const isInOwnCourt =
    isSpot(last) && isInBounds(last) && !isOnNetTape(last) && endOf(last) === hittersEnd(serve, play);
  return isInOwnCourt && mayLackReply(serve, play, last, hearing);
}

function isUnheard(end: End, last: Mark, { assistants }: Hearing): boolean {
  // A phone's marks arrive in order, so the one that ended the rally has none outstanding.
  return (
    last.side !== end && assistants.some(({ side, completeUntil }) => side === end && completeUntil < last.ts)
  );
}

function mayLackReply(serve: Serve, play: Play, last: Mark, hearing: Hearing): boolean {
  const end = hittersEnd(serve, play);
  // Nobody hits a ball out over their own baseline.
  if (isSpot(last) && isBehindBaseline(last, other(end))) return false;
  return hasComeBack(play, last, end) || isMissingHits(play, hearing) || isUnheard(other(end), last, hearing);
}

/** A recorder alone who has gone back to tapping both halves has caught up. */
function isMissingHits(play: Play, { assistants }: Hearing): boolean {
  if (assistants.length > 0) return hasUntappedStrokes(play);
  const ends = play.shots.filter(isStroke).slice(-3).map(endOf);
  return ends.some((end, stroke) => end === ends[stroke + 1]);
}

/** Whether the ball lies further back at its hitter's end than a miss would leave it. A netted serve drops by the net. */
function hasComeBack({ strokes }: Play, last: Mark, end: End): boolean {
  if (!isSpot(last) || endOf(last) !== end) return false;
  return strokes === 1 ? inchesFromNet(last) > COURT.kitchen : isBehindBaseline(last, end);
}

/** When both phones double-tap one landing, the first tap of one passes for the last hit until its second comes. */
function mayBeHalfOfLanding(hit: Mark | undefined, last: Mark, { now, assistants }: Hearing): boolean {
  if (!hit || hit.side === last.side || !canBeSameBall(hit, last)) return false;
  const heardUntil = assistants.find(({ side }) => side === hit.side)?.completeUntil ?? now;
  return heardUntil < hit.ts + SECOND_TAP_MS;
}

/** Two hits on one half and at once another phone's on the other: that one may belong between them. */
function mayBeOutOfOrder(hits: readonly SpotMark[]): boolean {
  const [first, second, third] = hits.slice(-3);
  if (!first || !second || !third) return false;
  return endOf(first) === endOf(second) && third.side !== second.side && third.ts - second.ts <= SLOW_HAND_MS;
}
