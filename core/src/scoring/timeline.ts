import { applyEvent } from './applyEvent';
import { describePosition } from './describePosition';
import { isFinalScore } from './format';
import { acrossIfOdd, currentGame, openingPosition, rightSlot, type Position } from './position';
import { finishGame } from './rally';
import { byTeam, leaderOf } from './teams';
import type {
  ByTeam,
  CorrectionEvent,
  GameScore,
  MatchEvent,
  MatchSetup,
  MatchState,
  Points,
  RallyEvent,
  ResultEvent,
  TimeoutEvent,
} from './types';

type Amendment = CorrectionEvent | ResultEvent;
type GameEvent = RallyEvent | TimeoutEvent | Amendment;

export interface Step<Event extends GameEvent = GameEvent> {
  event: Event;
  before: MatchState;
  after: MatchState;
  gameIndex: number;
  /** The score of the game the event belongs to, even when it ended that game. */
  score: GameScore;
}

/** An event in its game, which a later amendment may still overrule or re-score. */
interface Entry {
  event: GameEvent;
  from: Position;
  to: ByTeam<number>;
}

/**
 * The story that the log, the statistics and the replay all tell: each game's rallies, time-outs and typed scores,
 * leading from 0-0 to that game's score in the result. What a correction overruled is left out.
 */
export function timeline(setup: MatchSetup, log: readonly MatchEvent[]): Step[] {
  const position = openingPosition(setup);
  let games: Entry[][] = [];
  for (const event of log) {
    const from = withPoints(position, position.points);
    if (!applyEvent(position, event)) continue;
    if (isAmendment(event)) {
      games = amendMatch(games, event, from, position);
    } else if (event.kind === 'rally' || event.kind === 'timeout') {
      const gameIndex = from.finishedGames.length;
      const { a, b } = position.finishedGames[gameIndex] ?? currentGame(position);
      (games[gameIndex] ??= []).push({ event, from, to: [a, b] });
    }
  }
  return describePosition(position).games.flatMap((_, gameIndex) => {
    const earlierGames = position.finishedGames.slice(0, gameIndex);
    return (games[gameIndex] ?? []).map((entry) => stepOf(entry, earlierGames));
  });
}

export function isRallyStep(step: Step): step is Step<RallyEvent> {
  return step.event.kind === 'rally';
}

function isAmendment(event: MatchEvent): event is Amendment {
  return event.kind === 'correction' || event.kind === 'result';
}

function amendMatch(games: Entry[][], event: Amendment, from: Position, to: Position): Entry[][] {
  return [...to.finishedGames, currentGame(to)].map((score, gameIndex) => {
    const entries = games[gameIndex] ?? [];
    if (gameIndex < to.finishedGames.length || to.ending) return amendFinishedGame(entries, event, to, score);
    if (event.kind === 'result') return [];
    return isSameServe(from, to) ? entries : amendGameInPlay(entries, event, to);
  });
}

/** Going back to an earlier serve overrules every rally since, also those that scored nothing. */
function amendGameInPlay(entries: Entry[], event: Amendment, position: Position): Entry[] {
  const isThatServe = (entry: Entry): boolean =>
    entry.event.kind === 'rally' && isSameServe(entry.from, position);
  const since = position.gameHasBegun ? entries.findLastIndex(isThatServe) : 0;
  const kept = entries.filter((entry, index) => since < 0 || index < since || entry.event.kind === 'timeout');
  return leadTo(within(kept, position.points), event, position, position.points);
}

/** The rally that ended the game still ends it, if its winner still wins. Missed points came before it. */
function amendFinishedGame(entries: Entry[], event: Amendment, position: Position, score: Points): Entry[] {
  const last = entries.at(-1);
  const final: ByTeam<number> = [score.a, score.b];
  if (last && isSameScore(last.to, final)) return entries;

  const winner = leaderOf(score);
  const gamePoint = byTeam((team) => final[team] - (team === winner ? 1 : 0));
  const kept = within(entries, gamePoint);
  if (last?.event.kind !== 'rally' || !endsGame(last) || last.event.winnerTeam !== winner)
    return leadTo(kept, event, position, final);
  return [
    ...leadTo(kept, event, last.from, gamePoint),
    {
      event: last.event,
      from: { ...withPoints(last.from, gamePoint), lastOutcome: 'correction' },
      to: final,
    },
  ];
}

/** Each team loses its latest points above `most`, with the rallies that won them. The rest are re-scored. */
function within(entries: Entry[], most: ByTeam<number>): Entry[] {
  const capped = (points: ByTeam<number>): ByTeam<number> =>
    byTeam((team) => Math.min(points[team], most[team]));
  return entries.flatMap((entry) => {
    const [from, to] = [capped(entry.from.points), capped(entry.to)];
    const lostItsPoints = isSameScore(from, to) && !isSameScore(entry.from.points, entry.to);
    if (lostItsPoints || endsGame(entry)) return [];
    return isSameScore(to, entry.to) ? entry : { event: entry.event, from: withPoints(entry.from, from), to };
  });
}

/** Ends the entries with the amendment, in place of any that nothing has followed. */
function leadTo(entries: Entry[], event: Amendment, position: Position, to: ByTeam<number>): Entry[] {
  const kept = entries.slice(0, entries.findLastIndex((entry) => !isAmendment(entry.event)) + 1);
  return [...kept, { event, from: withPoints(position, kept.at(-1)?.to ?? [0, 0]), to: [...to] }];
}

/** A copy at another score, with everyone standing where they stood. */
function withPoints(position: Position, points: ByTeam<number>): Position {
  const startingServers = byTeam((team) => acrossIfOdd(rightSlot(position, team), points[team]));
  return { ...position, points: [...points], startingServers };
}

function stepOf(entry: Entry, finishedGames: GameScore[]): Step {
  const { event, from, to } = entry;
  let position: Position = { ...withPoints(from, from.points), finishedGames, ending: null, winner: null };
  const before = describePosition(position);
  if (isAmendment(event)) {
    position = { ...withPoints(position, to), lastOutcome: 'correction' };
    if (endsGame(entry)) {
      position.gameHasBegun = true;
      finishGame(position, leaderOf(currentGame(position)), event.at);
    }
  } else {
    applyEvent(position, event);
  }
  const after = describePosition(position);
  const gameIndex = finishedGames.length;
  return { event, before, after, gameIndex, score: after.games[gameIndex]! };
}

function endsGame({ from, to }: Entry): boolean {
  return isFinalScore(from.setup.target, ...to);
}

function isSameScore(one: ByTeam<number>, another: ByTeam<number>): boolean {
  return one[0] === another[0] && one[1] === another[1];
}

function isSameServe(one: Position, another: Position): boolean {
  return (
    one.finishedGames.length === another.finishedGames.length &&
    isSameScore(one.points, another.points) &&
    one.servingTeam === another.servingTeam &&
    one.serverNumber === another.serverNumber &&
    (one.setup.type === 'singles' || one.serverSlot === another.serverSlot)
  );
}
