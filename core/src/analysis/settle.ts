import { refusalOf, withEvent } from '../scoring/log';
import { stateOf } from '../scoring/match';
import type { RallyEvent, Team } from '../scoring/types';
import { hasHeardAll, isReasonInDoubt, isWinnerInDoubt, type Hearing } from './doubt';
import { judgeRally, serveOf, type Verdict } from './judgeRally';
import { reviewRally } from './lateMarks';
import type { Tap } from './markSchema';
import { splitAfter, type Call } from './marks';
import {
  basisOf,
  fileMark,
  justEnded,
  openPlay,
  withEnded,
  withOpen,
  withShots,
  type EndedRally,
  type OpenRally,
  type Recorded,
} from './recording';
import { lateLastHit, repeatsEnding, withMarksBack } from './slowerPhone';

/** A few are kept so that they can be reopened, and more for as long as an assistant may hold marks for them. */
const ENDED_KEPT = { always: 5, unheard: 200 } as const;

/**
 * Does what the marks now allow: scores the rallies that they end, or asks where that would be a guess, and holds
 * late ones against their rally's result. Call it whenever marks or the hearing change.
 */
export function settle(recorded: Recorded, hearing: Hearing): Recorded {
  const scored = scoreOpenRallies(returnLateHits(recorded, hearing), hearing);
  const reviewed = scored.recording.ended
    .filter(({ status, lastMark }) => status === 'changed' && hasHeardAll(hearing, lastMark.ts))
    .reduce((before, rally) => reviewRally(before, rally, hearing), scored);
  return forgetOldRallies(reviewed, hearing);
}

/** A tap or a button on the recorder's own phone. While a rally is in question, a team's score answers it. */
export function recordOwnMark(
  recorded: Recorded,
  made: Tap | (Call & { id: string }),
  now: number,
): Recorded {
  if (made.kind === 'award' && recorded.recording.open.question)
    return answerQuestion(recorded, made.team, now);
  return fileMark(recorded, { ...made, ts: now, source: 'recorder' });
}

/** The recorder's word on the rally in question. With no team, it was the last rally ended a second time. */
export function answerQuestion(recorded: Recorded, team: Team | null, now: number): Recorded {
  if (!recorded.recording.open.question) return recorded;
  if (team === null) return dropRepeat(recorded);
  // How it was won is known only once every mark is in.
  return scoreOpen(recorded, { winnerTeam: team, endReason: 'tap' }, 'changed', now);
}

function scoreOpenRallies(recorded: Recorded, hearing: Hearing): Recorded {
  const { match, recording } = recorded;
  const state = stateOf(match);
  const serve = serveOf(match.setup.type, state);
  const play = judgeRally(serve, recording.open.marks);
  if (!play.ending || state.betweenGames || state.ending) return ask(recorded, undefined);

  const { mark: last, ...verdict } = play.ending;
  const [marks] = splitAfter(recording.open.marks, last);
  const previous = justEnded(recorded);
  const isRepeat = previous ? repeatsEnding(previous, marks, last) : 'no';
  if (isRepeat === 'yes') return scoreOpenRallies(dropRepeat(recorded), hearing);
  if (isRepeat === 'maybe') return ask(recorded, 'repeat');
  if (isWinnerInDoubt(serve, play, marks, hearing)) return ask(recorded, 'winner');

  const scored = isReasonInDoubt(serve, play, last, hearing)
    ? scoreOpen(recorded, { ...verdict, endReason: 'tap' }, 'changed', hearing.now)
    : scoreOpen(recorded, verdict, 'settled', hearing.now);
  return scoreOpenRallies(scored, hearing);
}

function ask(recorded: Recorded, question: OpenRally['question']): Recorded {
  return recorded.recording.open.question === question ? recorded : withOpen(recorded, { question });
}

/** Marks made after the ending begin the next rally. */
function scoreOpen(recorded: Recorded, verdict: Verdict, status: EndedRally['status'], at: number): Recorded {
  const { open, ended } = recorded.recording;
  const { ending, shots } = openPlay(recorded);
  if (!ending) return recorded;
  const event: RallyEvent = { kind: 'rally', ...verdict, at };
  if (refusalOf(recorded.match, event))
    return { ...withOpen(recorded, { marks: [], question: undefined }), limit: 'eventsPerMatch' };

  const match = withEvent(recorded.match, event);
  const index = match.log.length - 1;
  const [marks, later] = splitAfter(open.marks, ending.mark);
  const recording = {
    open: { basis: basisOf(match.log), since: ending.mark.ts, marks: later },
    ended: [
      ...ended,
      { basis: open.basis, since: open.since, marks, lastMark: ending.mark, index, at, status },
    ],
  };
  return withShots({ ...recorded, match, recording }, index, shots);
}

function dropRepeat(recorded: Recorded): Recorded {
  const previous = justEnded(recorded);
  const { ending } = openPlay(recorded);
  if (!previous || !ending) return recorded;
  const [repeat, marks] = splitAfter(recorded.recording.open.marks, ending.mark);
  return withOpen(withEnded(recorded, withMarksBack(previous, repeat, ending.mark)), {
    marks,
    question: undefined,
  });
}

function returnLateHits(recorded: Recorded, hearing: Hearing): Recorded {
  return recorded.recording.ended.reduce((before, _, place) => {
    const { open, ended } = before.recording;
    const [rally, next] = [ended[place]!, ended[place + 1]];
    const hit = next?.status === 'settled' ? undefined : lateLastHit(rally, (next ?? open).marks, hearing);
    if (!hit) return before;
    const marks = (next ?? open).marks.filter((mark) => mark !== hit);
    const returned = withEnded(before, withMarksBack(rally, [hit]));
    return next ? withEnded(returned, { ...next, marks, status: 'changed' }) : withOpen(returned, { marks });
  }, recorded);
}

function forgetOldRallies(recorded: Recorded, hearing: Hearing): Recorded {
  const { recording } = recorded;
  const firstNeeded = recording.ended.findIndex(
    ({ status, lastMark }, place) =>
      place >= recording.ended.length - ENDED_KEPT.always ||
      status !== 'settled' ||
      !hasHeardAll(hearing, lastMark.ts),
  );
  // The one before it stays too, to know its ending by when another phone repeats that.
  const [oldest, ...rest] = recording.ended.slice(Math.max(firstNeeded - 1, 0)).slice(-ENDED_KEPT.unheard);
  if (!oldest || oldest === recording.ended[0]) return recorded;
  // It takes no more marks: those that it handed back to a forgotten rally would pass for new if they came again.
  return {
    ...recorded,
    recording: { ...recording, ended: [{ ...oldest, since: oldest.lastMark.ts }, ...rest] },
  };
}
