import { refusalOf, withEvent } from '../scoring/log';
import { stateOf } from '../scoring/match';
import { scoreMatch } from '../scoring/scoreMatch';
import type { RallyEvent, Team } from '../scoring/types';
import { hasHeardAll, isReasonInDoubt, isWinnerInDoubt, withDeparted, type Hearing } from './doubt';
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
import { lateLastHit, repeatsEnding, secondEndings, withMarksBack } from './slowerPhone';

/** A few are kept so that they can be reopened, and more for as long as an assistant may hold marks for them. */
const ENDED_KEPT = { always: 5, unheard: 200 } as const;

/**
 * Does what the marks now allow: scores the rallies that they end, or asks where that would be a guess, and holds
 * late ones against their rally's result. Call it whenever marks or the hearing change.
 */
export function settle(recorded: Recorded, hearing: Hearing): Recorded {
  const scored = scoreOpenRallies(returnLateEndings(returnLateHits(recorded, hearing), hearing), hearing);
  const reviewed = scored.recording.ended
    .filter((rally) => rally.status === 'changed' && canReview(rally, hearing))
    .reduce((before, rally) => reviewRally(before, rally, hearing), scored);
  return forgetOldRallies(reviewed, hearing);
}

/** A tap on a team's score says who won, whatever marks are still to come. */
function canReview(rally: EndedRally, hearing: Hearing): boolean {
  return hasHeardAll(hearing, rally.lastMark.ts) || secondEndings(rally).some(({ kind }) => kind === 'award');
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
  if (!play.ending) return ask(recorded, undefined);

  const { mark: last, ...verdict } = play.ending;
  const [marks] = splitAfter(recording.open.marks, last);
  const previous = justEnded(recorded);
  const isRepeat = previous ? repeatsEnding(previous, marks, last) : 'no';
  if (isRepeat === 'yes') return scoreOpenRallies(dropRepeat(recorded), hearing);
  if (state.betweenGames || state.ending) return ask(recorded, undefined);
  if (isRepeat === 'maybe') return ask(recorded, 'repeat');
  const heard = withDeparted(hearing, recording.departures, { since: recording.open.since, marks });
  if (isWinnerInDoubt(serve, play, marks, heard)) return ask(recorded, 'winner');

  const scored = isReasonInDoubt(serve, play, last, heard)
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
    ...recorded.recording,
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

/** A second ending that arrives once the next rally is over too is filed at the start of that one. */
function returnLateEndings(recorded: Recorded, hearing: Hearing): Recorded {
  const { setup, log } = recorded.match;
  return recorded.recording.ended.reduce((before, _, place) => {
    const [rally, next] = [before.recording.ended[place]!, before.recording.ended[place + 1]];
    if (next?.status !== 'changed' || next.since !== rally.lastMark.ts || !canReview(next, hearing))
      return before;
    const serve = serveOf(setup.type, scoreMatch(setup, log.slice(0, next.index)));
    const ending = judgeRally(serve, next.marks).ending?.mark;
    if (!ending || ending.ts >= next.lastMark.ts) return before;
    const [repeat, marks] = splitAfter(next.marks, ending);
    return repeatsEnding(rally, repeat, ending) === 'yes'
      ? withEnded(withEnded(before, withMarksBack(rally, repeat, ending)), { ...next, marks })
      : before;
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
