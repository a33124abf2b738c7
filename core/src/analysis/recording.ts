import { LIMITS } from '../common/limits';
import { MARKS_PER_RALLY } from './markSchema';
import { packMatch } from '../scoring/schema';
import type { Match } from '../scoring/match';
import { scoreMatch } from '../scoring/scoreMatch';
import { playersOf, teamOf } from '../scoring/teams';
import type { MatchEvent, MatchState, MatchType, RallyEvent, Shot } from '../scoring/types';
import { isFull, judgeRally, shotsOfEndedRally, type Serve } from './judgeRally';
import { isSpot, standingMarks, withMark, type Mark, type RallyMark } from './marks';

interface MarkedRally {
  id: string;
  marks: readonly Mark[];
}

interface EndedRally extends MarkedRally {
  lastMark: Mark;
  /** Where its event is in the log, and that event's time, which tells it from one that replaced it. */
  index: number;
  at: number;
}

/** What the recorder holds beside the match: the rally in play, and the last few for marks that arrive late. */
export interface Recording {
  open: MarkedRally & { basis: string };
  ended: EndedRally[];
}

export interface Recorded {
  match: Match;
  recording: Recording;
  /** The limit that refused the mark or its rally's shots. */
  limit?: 'shotsPerRally' | 'bytesPerMatch' | 'eventsPerMatch';
}

const ENDED_RALLIES_KEPT = 20;
/** No next rally ends this soon after the last. */
const ECHO_MS = 2500;
/** A rally without shots as stored, with room to spare. */
const BYTES_PER_BARE_RALLY = 32;
/** Names are measured in characters, which can take several bytes each. */
const BYTES_FOR_NAMES = 1000;

export function serveOf(type: MatchType, state: MatchState): Serve {
  const { servingTeam, serverPlayer, receiverPlayer, serveSide, firstEndTeam } = state;
  return { type, servingTeam, serverPlayer, receiverPlayer, serveSide, firstEndTeam };
}

function serveAfter({ setup }: Match, log: readonly MatchEvent[]): Serve {
  return serveOf(setup.type, scoreMatch(setup, log));
}

/** Names the point in the log that a rally starts from. Only a time-out leaves the rally as it is. */
function basisOf(log: readonly MatchEvent[]): string {
  const index = log.findLastIndex(({ kind }) => kind !== 'timeout');
  return `${index}@${log[index]?.at ?? 0}`;
}

/** Opens a rally under `newRallyId` if the log has moved, as it does on an undo or a correction. */
export function followLog(
  recording: Recording | undefined,
  log: readonly MatchEvent[],
  newRallyId: string,
): Recording {
  const basis = basisOf(log);
  if (recording?.open.basis === basis) return recording;
  return { open: { id: newRallyId, basis, marks: [] }, ended: recording?.ended ?? [] };
}

/** The first mark to end the open rally scores it. One for an ended rally can only add to its shots. */
export function recordMark(
  { match, recording }: Recorded,
  { rallyId, mark }: RallyMark,
  next: { rallyId: string; at: number },
): Recorded {
  const { open } = recording;
  if (rallyId !== open.id) return recordLateMark(match, recording, { rallyId, mark });

  const state = scoreMatch(match.setup, match.log);
  const marks = withMark(open.marks, mark);
  if (marks === open.marks || state.betweenGames || state.ending) return { match, recording };

  const serve = serveOf(match.setup.type, state);
  const { ending, shots } = judgeRally(serve, marks);
  if (!ending) {
    const isRefused =
      marks.length > MARKS_PER_RALLY || (isSpot(mark) && isFull(judgeRally(serve, open.marks)));
    return isRefused
      ? { match, recording, limit: 'shotsPerRally' }
      : { match, recording: { ...recording, open: { ...open, marks } } };
  }
  if (isEcho(match, recording, marks, mark)) {
    const { id, ts, source, side, takesBack } = mark;
    const withdrawal: Mark = { kind: 'takeBack', id, ts, source, side, takesBack };
    return { match, recording: { ...recording, open: { ...open, marks: [...open.marks, withdrawal] } } };
  }
  if (match.log.length >= LIMITS.eventsPerMatch) return { match, recording, limit: 'eventsPerMatch' };

  const { mark: lastMark, ...verdict } = ending;
  const index = match.log.length;
  const rally: RallyEvent = { kind: 'rally', ...verdict, at: next.at };
  const scored = withShots({ ...match, log: [...match.log, rally] }, index, shots);
  const ended = [...recording.ended, { id: open.id, marks, lastMark, index, at: next.at }];
  return {
    ...scored,
    recording: followLog({ open, ended: ended.slice(-ENDED_RALLIES_KEPT) }, scored.match.log, next.rallyId),
  };
}

function isInLog({ log }: Match, rally: EndedRally | undefined): rally is EndedRally {
  return rally !== undefined && log[rally.index]?.kind === 'rally' && log[rally.index]?.at === rally.at;
}

/** The slower of two phones that end one rally has been shown the next by then, and would end that too. */
function isEcho(match: Match, { ended }: Recording, marks: readonly Mark[], mark: Mark): boolean {
  const last = ended.at(-1);
  return (
    isInLog(match, last) &&
    last.lastMark.side !== mark.side &&
    Math.abs(mark.ts - last.lastMark.ts) < ECHO_MS &&
    standingMarks(marks).length === 1
  );
}

function recordLateMark(match: Match, recording: Recording, { rallyId, mark }: RallyMark): Recorded {
  const rally = recording.ended.find(({ id }) => id === rallyId);
  if (!isInLog(match, rally)) return { match, recording };
  const marks = withMark(rally.marks, mark);
  if (marks === rally.marks || marks.length > MARKS_PER_RALLY) return { match, recording };

  const serve = serveAfter(match, match.log.slice(0, rally.index));
  const ended = recording.ended.map((each) => (each === rally ? { ...rally, marks } : each));
  return {
    ...withShots(match, rally.index, shotsOfEndedRally(serve, marks, rally.lastMark)),
    recording: { ...recording, ended },
  };
}

/** Shots stop short of the size limit by as much as the events still allowed may need, so scoring goes on. */
function withShots(match: Match, index: number, shots: Shot[]): Omit<Recorded, 'recording'> {
  const rally = match.log[index] as RallyEvent;
  if (rally.endReason === 'tap' && shots.length === 1 && !rally.shots) return { match };
  const filled = { ...match, log: match.log.map((event) => (event === rally ? { ...rally, shots } : event)) };
  const reserve = (LIMITS.eventsPerMatch - match.log.length) * BYTES_PER_BARE_RALLY + BYTES_FOR_NAMES;
  return JSON.stringify(packMatch(filled)).length + reserve <= LIMITS.bytesPerMatch
    ? { match: filled }
    : { match, limit: 'bytesPerMatch' };
}

/** Gives the last stroke to the hitter's partner. */
export function swapHitter(match: Match, recording: Recording): Recording {
  const { type } = match.setup;
  const { open } = recording;
  const { hitter, guessedMarkId } = judgeRally(serveAfter(match, match.log), open.marks);
  const player = playersOf(type, teamOf(type, hitter)).find((each) => each !== hitter);
  const marks = open.marks.map((mark) => (mark.id === guessedMarkId ? { ...mark, player } : mark));
  return { ...recording, open: { ...open, marks } };
}
