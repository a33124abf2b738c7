import { LIMITS } from '../common/limits';
import { SAME_RALLY_MS } from '../relay/remote';
import { stateOf, type Match } from '../scoring/match';
import { packMatch } from '../scoring/schema';
import { playersOf, teamOf } from '../scoring/teams';
import type { MatchEvent, RallyEvent, Shot } from '../scoring/types';
import type { Departure } from './doubt';
import { isFull, judgeRally, serveOf, type Play } from './judgeRally';
import { MARKS_PER_RALLY } from './markSchema';
import { isSpot, withdrawn, withMark, type Mark } from './marks';

interface MarkedRally {
  /** Names the point in the log that the rally starts from. */
  basis: string;
  /** An assistant's marks belong to it from this time on. */
  since: number;
  marks: readonly Mark[];
}

export interface OpenRally extends MarkedRally {
  /** Why its marks end it and yet it is not scored: who won is in doubt, or it may be the last rally again. */
  question?: 'winner' | 'repeat';
}

export interface EndedRally extends MarkedRally {
  lastMark: Mark;
  /** Where its event is in the log, and that event's time, which tells it from one that replaced it. */
  index: number;
  at: number;
  /** `changed` until late marks have been held against its result, and `disputed` if they contradict it. */
  status: 'settled' | 'changed' | 'disputed';
}

/** What the recorder holds beside the match: the rally in play, and those for which marks may still arrive. */
export interface Recording {
  open: OpenRally;
  ended: EndedRally[];
  departures?: Departure[];
}

export interface Recorded {
  match: Match;
  recording: Recording;
  /** The limit that refused a mark or its rally's shots. */
  limit?: 'shotsPerRally' | 'bytesPerMatch' | 'eventsPerMatch';
}

/** A rally without shots as stored, with room to spare. */
const BYTES_PER_BARE_RALLY = 32;
/** Names are measured in characters, which can take several bytes each. */
const BYTES_FOR_NAMES = 1000;

/** Only a time-out leaves the rally as it is. */
export function basisOf(log: readonly MatchEvent[]): string {
  const index = log.findLastIndex(({ kind }) => kind !== 'timeout');
  return `${index}@${log[index]?.at ?? 0}`;
}

export function openPlay({ match, recording }: Recorded, marks = recording.open.marks): Play {
  return judgeRally(serveOf(match.setup.type, stateOf(match)), marks);
}

/** Opens a rally if the log has moved. An undone rally comes back into play with all but its ending. */
export function followLog(
  recording: Recording | undefined,
  log: readonly MatchEvent[],
  now: number,
): Recording {
  const basis = basisOf(log);
  if (recording?.open.basis === basis) return recording;
  const isInLog = ({ index, at }: EndedRally): boolean =>
    log[index]?.kind === 'rally' && log[index].at === at;
  const known = recording?.ended ?? [];
  const undone = known.find((rally) => rally.basis === basis && !isInLog(rally));
  return {
    ...recording,
    open: undone ? reopened(undone) : { basis, since: now, marks: [] },
    ended: known.filter(isInLog),
  };
}

function reopened({ basis, since, marks, lastMark }: EndedRally): OpenRally {
  const isEnding = ({ id, kind, ts }: Mark): boolean =>
    id === lastMark.id || kind === 'land' || ts > lastMark.ts;
  return { basis, since, marks: marks.map((mark) => (isEnding(mark) ? withdrawn(mark) : mark)) };
}

/** The rally that ended last, unless a correction or a new game has come since. */
export function justEnded({ match, recording }: Recorded): EndedRally | undefined {
  const last = recording.ended.at(-1);
  return last && basisOf(match.log) === `${last.index}@${last.at}` ? last : undefined;
}

export function withOpen(recorded: Recorded, fields: Partial<OpenRally>): Recorded {
  const { recording } = recorded;
  return { ...recorded, recording: { ...recording, open: { ...recording.open, ...fields } } };
}

export function withEnded(recorded: Recorded, rally: EndedRally): Recorded {
  const { recording } = recorded;
  const ended = recording.ended.map((each) => (each.index === rally.index ? rally : each));
  return { ...recorded, recording: { ...recording, ended } };
}

export function withDepartures(recorded: Recorded, added: Departure[]): Recorded {
  const { recording } = recorded;
  return {
    ...recorded,
    recording: { ...recording, departures: [...(recording.departures ?? []), ...added] },
  };
}

/** Files a mark under the rally that was in play at its time. It scores nothing: `settle` does. */
export function fileMark(recorded: Recorded, mark: Mark): Recorded {
  const { open, ended } = recorded.recording;
  const holdsIt = ({ marks }: MarkedRally): boolean =>
    marks.some(({ id }) => id === mark.id || id === mark.takesBack);
  const wasInPlay = ({ since, lastMark }: EndedRally): boolean => since <= mark.ts && mark.ts <= lastMark.ts;
  const hadJustEnded = ({ lastMark }: EndedRally): boolean =>
    lastMark.ts < mark.ts && mark.ts <= lastMark.ts + SAME_RALLY_MS;
  const isForOpen = holdsIt(open) || mark.source === 'recorder' || mark.ts > open.since;
  const rally =
    ended.find(holdsIt) ?? (isForOpen ? undefined : (ended.find(wasInPlay) ?? ended.findLast(hadJustEnded)));
  if (rally) {
    const marks = withMark(rally.marks, mark);
    if (marks.length > MARKS_PER_RALLY) return { ...recorded, limit: 'shotsPerRally' };
    return marks === rally.marks ? recorded : withEnded(recorded, { ...rally, marks, status: 'changed' });
  }
  // What is left was tapped in a rally that the recorder has thrown away, or between games.
  return isForOpen ? fileInOpen(recorded, mark) : recorded;
}

function fileInOpen(recorded: Recorded, mark: Mark): Recorded {
  const { open } = recorded.recording;
  const marks = withMark(open.marks, mark);
  if (marks === open.marks) return recorded;
  const isOverLimit = marks.length > MARKS_PER_RALLY || (isSpot(mark) && isFull(openPlay(recorded)));
  const endsIt = (): boolean => openPlay(recorded, marks).ending?.mark.id === mark.id;
  return isOverLimit && !endsIt() ? { ...recorded, limit: 'shotsPerRally' } : withOpen(recorded, { marks });
}

/** Gives the last stroke to the hitter's partner. */
export function swapHitter(recorded: Recorded): Recorded {
  const { type } = recorded.match.setup;
  const { hitter, guessedMarkId } = openPlay(recorded);
  const player = playersOf(type, teamOf(type, hitter)).find((each) => each !== hitter);
  const { marks } = recorded.recording.open;
  return withOpen(recorded, {
    marks: marks.map((mark) => (mark.id === guessedMarkId ? { ...mark, player } : mark)),
  });
}

/** Shots stop short of the size limit by as much as the events still allowed may need, so scoring goes on. */
export function withShots(recorded: Recorded, index: number, shots: Shot[]): Recorded {
  const { match } = recorded;
  const rally = match.log[index] as RallyEvent;
  if (rally.endReason === 'tap' && shots.length === 1 && !rally.shots?.length) return recorded;
  const filled = { ...match, log: match.log.map((event) => (event === rally ? { ...rally, shots } : event)) };
  const reserve = (LIMITS.eventsPerMatch - match.log.length) * BYTES_PER_BARE_RALLY + BYTES_FOR_NAMES;
  return JSON.stringify(packMatch(filled)).length + reserve <= LIMITS.bytesPerMatch
    ? { ...recorded, match: filled }
    : { ...recorded, limit: 'bytesPerMatch' };
}
