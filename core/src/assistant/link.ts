import { endOf, isOnNetTape, type CourtPoint, type End } from '../analysis/court';
import { isSpot, withMark, type Mark, type RallyMark } from '../analysis/marks';
import { MARKS_PER_REPORT, type Link, type Report, type Update } from './schema';

const CLOCK_SAMPLES = 5;

export function newLink(code: string, side: End): Link {
  return { code, side, boardSentAt: 0, clockSamples: [], outbox: [] };
}

/** The net belongs to both sides. */
export function isOnSide(point: CourtPoint, side: End): boolean {
  return endOf(point) === side || isOnNetTape(point);
}

/** The recorder's time at this phone's `now`, going by the quickest recent exchange, which has the least error. */
export function recorderTime({ clockSamples }: Link, now: number): number {
  const [quickest] = [...clockSamples].sort((first, second) => first.roundTrip - second.roundTrip);
  return now + (quickest?.offset ?? 0);
}

/** Always from the oldest mark on, so that no report can deliver a landing ahead of the hit before it. */
export function reportOf({ outbox }: Link, now: number): Report {
  return { sentAt: now, marks: outbox.slice(0, MARKS_PER_REPORT) };
}

export function withUpdate(link: Link, { sentAt, board, reply }: Update, now: number): Link {
  const isOwnReply = reply?.side === link.side;
  // Taps are timed by the recorder's clock, so there is no court to tap until that clock has been read.
  if (!isOwnReply && link.clockSamples.length === 0) return link;
  // Updates can overtake each other. A reply is believed anyway, in case the recorder's clock was set back.
  const isOvertaken = sentAt < link.boardSentAt && !(isOwnReply && link.boardSentAt - sentAt > 1000);
  const shown = isOvertaken ? link : { ...link, board, boardSentAt: sentAt };
  if (!isOwnReply) return shown;

  const outward = reply.heardAt - reply.reportSentAt;
  const back = now - sentAt;
  const sample = { offset: Math.round((outward - back) / 2), roundTrip: outward + back };
  return {
    ...shown,
    clockSamples: [...link.clockSamples, sample].slice(-CLOCK_SAMPLES),
    outbox: link.outbox.filter(({ mark }) => !reply.savedIds.includes(mark.id)),
  };
}

/** The open rally as the recorder has it, with this phone's marks that are still on their way. */
export function marksShown({ board, outbox }: Link): readonly Mark[] {
  return outbox
    .filter(({ rallyId }) => rallyId === board?.rallyId)
    .reduce((marks, { mark }) => withMark(marks, mark), board?.marks ?? []);
}

/** What the recorder takes from a report: marks on the sender's own side, made no later than they were heard. */
export function acceptedMarks({ marks }: Report, side: End, heardAt: number): RallyMark[] {
  return marks
    .filter(({ mark }) => !isSpot(mark) || isOnSide(mark, side))
    .map(({ rallyId, mark }) => ({ rallyId, mark: { ...mark, side, ts: Math.min(mark.ts, heardAt) } }));
}
