import { LIMITS } from '../common/limits';
import { lastDecisionIndex } from '../scoring/log';
import type { Match } from '../scoring/match';
import { scoreMatch } from '../scoring/scoreMatch';
import type { MatchEvent, RallyEvent, Team } from '../scoring/types';
import { isReasonInDoubt, isWinnerInDoubt, withDeparted, type Hearing } from './doubt';
import { judgeRally, serveOf, shotsUpTo, type Play, type Serve, type Verdict } from './judgeRally';
import { isSpot, splitAfter, standingMarks, withdrawn, type Mark } from './marks';
import { basisOf, withEnded, withShots, type EndedRally, type Recorded } from './recording';
import { endedOnlyBy, repeatsEnding, secondEndings } from './slowerPhone';

/** A result that late marks contradict. */
export interface Dispute {
  /** The rally's place in the log. */
  index: number;
  /** The call at which it was played. */
  call: string;
  /** Who won by the marks. There are several where they show rallies that the recorder missed. */
  winners: Team[];
}

interface Judged {
  serve: Serve;
  play: Play;
  verdict: Verdict;
  marks: Mark[];
  lastMark: Mark;
}

/** Gives a rally its late shots. Its winner stays as it is, and is marked as disputed if they contradict it. */
export function reviewRally(recorded: Recorded, rally: EndedRally, hearing: Hearing): Recorded {
  const { setup, log } = recorded.match;
  const { index, marks, lastMark } = rally;
  const event = log[index] as RallyEvent;
  const judged = judgeAgain(recorded, rally);
  const agreed = agreeing(judged, event);
  const heard = (marks: Mark[]): Hearing =>
    withDeparted(hearing, recorded.recording.departures, { since: rally.since, marks });
  // Two phones that saw the ball land differently disagree whichever hits are missing.
  const isOtherLanding = (ending: Mark): boolean =>
    Boolean(agreed && isSpot(agreed.lastMark) && isSpot(ending));
  const isDisputed = objectionTo(recorded, rally, judged).judged.some(
    ({ serve, play, marks, lastMark }) =>
      isOtherLanding(lastMark) || !isWinnerInDoubt(serve, play, marks, heard(marks)),
  );
  const isExplained =
    agreed && !isReasonInDoubt(agreed.serve, agreed.play, agreed.lastMark, heard(agreed.marks));

  const serve = serveOf(setup.type, scoreMatch(setup, log.slice(0, index)));
  const explained = replaceEvent(recorded, index, [
    { ...event, endReason: isExplained ? agreed.verdict.endReason : 'tap' },
  ]);
  return withShots(
    withEnded(explained, { ...rally, status: isDisputed ? 'disputed' : 'settled' }),
    index,
    agreed?.play.shots ?? shotsUpTo(serve, marks, lastMark),
  );
}

/** The oldest dispute that still matters. A correction says what is true, and so ends those before it. */
export function disputeOf(recorded: Recorded): Dispute | undefined {
  const { setup, log } = recorded.match;
  const corrected = log.findLastIndex(({ kind }) => kind === 'correction' || kind === 'result');
  const rally = recorded.recording.ended.find(
    ({ status, index }) => status === 'disputed' && index > corrected,
  );
  const winners = rally ? objectionTo(recorded, rally).judged.map(({ verdict }) => verdict.winnerTeam) : [];
  return rally && winners.length > 0
    ? { index: rally.index, call: scoreMatch(setup, log.slice(0, rally.index)).call, winners }
    : undefined;
}

export function keepResult(recorded: Recorded, { index }: Dispute): Recorded {
  const rally = disputedAt(recorded, index);
  return rally ? withEnded(recorded, { ...rally, status: 'settled' }) : recorded;
}

/** False where a game's end would move past a rally, and so put it in a game that it was not played in. */
export function canMend(recorded: Recorded, { index, winners }: Dispute): boolean {
  const mended = winners.map((winnerTeam): MatchEvent => ({ kind: 'rally', winnerTeam }));
  const { match } = replaceEvent(recorded, index, mended);
  const formerPlace = (place: number): number => Math.max(index, place - winners.length + 1);
  return match.log.every(
    ({ kind }, place) =>
      place <= index ||
      kind !== 'rally' ||
      gameAt(match, place) === gameAt(recorded.match, formerPlace(place)),
  );
}

/** Scores the rally as its marks say. Later ones keep their winners, and are reviewed for their new servers. */
export function mendResult(recorded: Recorded, dispute: Dispute): Recorded {
  const { index } = dispute;
  const disputed = disputedAt(recorded, index);
  if (!disputed || !canMend(recorded, dispute)) return recorded;
  const { rally, judged } = objectionTo(recorded, disputed);
  const { match: mended } = replaceEvent(
    recorded,
    index,
    judged.map(({ verdict }) => ({ kind: 'rally', ...verdict, at: rally.at })),
  );
  // What was begun since the last rally belongs to the game that was then in play.
  const isSameGame = gameAt(mended) === gameAt(recorded.match);
  const match = isSameGame
    ? mended
    : { ...mended, log: mended.log.slice(0, lastDecisionIndex(mended.log) + 1) };
  if (match.log.length > LIMITS.eventsPerMatch) return { ...recorded, limit: 'eventsPerMatch' };

  const parts = judged.map(({ lastMark }, part): EndedRally => {
    const since = judged[part - 1]?.lastMark.ts;
    const isOwn = ({ ts }: Mark): boolean =>
      ts > (since ?? -1) && (ts <= lastMark.ts || part === judged.length - 1);
    const marks = rally.marks.filter(isOwn);
    return endedOnlyBy({ ...rally, since: since ?? rally.since, marks, index: index + part }, lastMark);
  });
  const { open, ended } = recorded.recording;
  const later = ended
    .filter((each) => each.index > index)
    .map((each) => ({ ...each, index: each.index + parts.length - 1 }));
  const moved = [...parts, ...later].map((each): EndedRally => ({
    ...each,
    basis: basisOf(match.log.slice(0, each.index)),
    status: 'changed',
  }));
  const earlier = ended.filter((each) => each.index < index);
  const basis = basisOf(match.log);
  return {
    // What was undone cannot be redone on another score.
    match: { ...match, undone: undefined },
    recording: {
      ...recorded.recording,
      open: isSameGame ? { ...open, basis } : { basis, since: open.since, marks: open.marks.map(withdrawn) },
      ended: [...earlier, ...moved],
    },
  };
}

/** The number of the game in play before the event at `place`, or null once the match is over. */
function gameAt({ setup, log }: Match, place = log.length): number | null {
  const { games, ending } = scoreMatch(setup, log.slice(0, place));
  return ending ? null : games.length;
}

function agreeing(judged: Judged[], { winnerTeam }: RallyEvent): Judged | undefined {
  return judged.length === 1 && judged[0]!.verdict.winnerTeam === winnerTeam ? judged[0] : undefined;
}

/** The reading of a rally that goes against its result: its marks as they stand, or with another phone's ending. */
function objectionTo(
  recorded: Recorded,
  rally: EndedRally,
  judged = judgeAgain(recorded, rally),
): { rally: EndedRally; judged: Judged[] } {
  const event = recorded.match.log[rally.index] as RallyEvent;
  const agreed = agreeing(judged, event);
  if (!agreed) return { rally, judged };
  const readings = secondEndings({ ...rally, lastMark: agreed.lastMark })
    .map((ending) => endedOnlyBy(rally, ending, agreed.lastMark))
    .map((reading) => ({ rally: reading, judged: judgeAgain(recorded, reading) }));
  return readings.find((reading) => !agreeing(reading.judged, event)) ?? { rally, judged: [] };
}

function disputedAt({ recording }: Recorded, index: number): EndedRally | undefined {
  return recording.ended.find((rally) => rally.index === index && rally.status === 'disputed');
}

function replaceEvent(recorded: Recorded, index: number, events: MatchEvent[]): Recorded {
  const { match } = recorded;
  return {
    ...recorded,
    match: { ...match, log: match.log.flatMap((event, at) => (at === index ? events : event)) },
  };
}

/** The rallies in one ended rally's marks: usually one, and none where the phones' accounts cannot be joined. */
function judgeAgain({ match: { setup, log }, recording }: Recorded, rally: EndedRally): Judged[] {
  const judged: Judged[] = [];
  const played = log.slice(0, rally.index);
  let previous = recording.ended.find(
    ({ index, lastMark }) => index < rally.index && lastMark.ts === rally.since,
  );
  // The tap that ended it was meant as its end, whatever a late mark would make of it.
  let [rest] = splitAfter(
    rally.marks.map((mark) =>
      mark.id === rally.lastMark.id && isSpot(mark) ? { ...mark, kind: 'land' } : mark,
    ),
    rally.lastMark,
  );
  while (rest.length > 0) {
    const serve = serveOf(setup.type, scoreMatch(setup, played));
    const play = judgeRally(serve, rest);
    if (!play.ending) break;
    const { mark: lastMark, ...verdict } = play.ending;
    const [marks, later] = splitAfter(rest, lastMark);
    rest = later;

    const isLast = rest.length === 0;
    const isOnly = isLast && judged.length === 0;
    const isRepeat = previous && !isOnly ? repeatsEnding(previous, marks, lastMark) : 'no';
    // The recorder still had this rally on its screen, so an ending that may be about it is.
    if (previous && (isRepeat === 'yes' || (isRepeat === 'maybe' && isLast))) {
      if (standingMarks(marks).length > 1) return [];
      previous = { ...previous, marks: [...previous.marks, ...marks] };
    } else {
      judged.push({ serve, play, verdict, marks, lastMark });
      played.push({ kind: 'rally', ...verdict });
      previous = { ...rally, marks, lastMark };
    }
  }
  return judged;
}
