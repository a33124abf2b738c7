import { LIMITS } from '../common/limits';
import { other, playersOf, teamOf } from '../scoring/teams';
import type { EndReason, MatchState, MatchType, PlayerIndex, Shot, Team } from '../scoring/types';
import {
  endOf,
  endOfTeam,
  isInBounds,
  isInKitchen,
  isInServiceCourt,
  isOnNetTape,
  servePoint,
  startingPoints,
  teamAtEnd,
  type CourtPoint,
  type End,
  type ServeState,
} from './court';
import { isSpot, splitAfter, standingMarks, withdrawn, type Mark, type SpotMark } from './marks';
import { isStroke } from './strokes';

export interface Serve extends ServeState {
  type: MatchType;
}

export interface Verdict {
  winnerTeam: Team;
  endReason: EndReason;
}

/** A rally as far as its marks take it. */
export interface Play {
  shots: Shot[];
  /** Counting the serve, and those that nobody tapped. */
  strokes: number;
  hitter: PlayerIndex;
  /** The mark of the last stroke, where the hitter was a guess between two partners. */
  guessedMarkId?: string;
  /** Whether the last stroke has bounced in. */
  hasBounced: boolean;
  /** Where each player last was. */
  positions: CourtPoint[];
  ending?: Verdict & { mark: Mark };
}

export function serveOf(type: MatchType, state: MatchState): Serve {
  const { servingTeam, serverPlayer, receiverPlayer, serveSide, firstEndTeam } = state;
  return { type, servingTeam, serverPlayer, receiverPlayer, serveSide, firstEndTeam };
}

/** Follows the marks up to the first that ends the rally. */
export function judgeRally(serve: Serve, marks: readonly Mark[]): Play {
  const play = afterServe(serve);
  for (const mark of standingMarks(marks)) {
    const verdict = verdictOn(serve, play, mark);
    if (verdict) return { ...play, shots: withLanding(play, mark), ending: { ...verdict, mark } };
    if (isSpot(mark)) advance(serve, play, mark);
  }
  return play;
}

/** Follows every hit and bounce and judges none, for marks that may be only part of the rally. */
export function traceRally(serve: Serve, marks: readonly Mark[]): Play {
  const play = afterServe(serve);
  for (const mark of standingMarks(marks))
    if (isSpot(mark) && mark.kind !== 'land') advance(serve, play, mark);
  return play;
}

/** The shots of a rally that `lastMark` ended, whatever the marks before it say. */
export function shotsUpTo(serve: Serve, marks: readonly Mark[], lastMark: Mark): Shot[] {
  const earlier = splitAfter(marks, lastMark)[0].map((mark) =>
    mark.id === lastMark.id ? withdrawn(mark) : mark,
  );
  return withLanding(traceRally(serve, earlier), lastMark);
}

export function hasUntappedStrokes({ strokes, shots }: Play): boolean {
  return strokes > shots.filter(isStroke).length;
}

export function hittersEnd(serve: Serve, { hitter }: Play): End {
  return endOfTeam(serve, teamOf(serve.type, hitter));
}

/** What `mark` would mean if the other team had played one more stroke before it. */
export function verdictAfterReply(serve: Serve, play: Play, mark: Mark): Verdict | undefined {
  const replied = { ...play };
  playUntappedStroke(serve, replied);
  return verdictOn(serve, replied, mark);
}

/** The last place is kept for the landing. */
export function isFull({ shots }: Play): boolean {
  return shots.length >= LIMITS.shotsPerRally - 1;
}

function afterServe(serve: Serve): Play {
  return {
    shots: [{ player: serve.serverPlayer, kind: 'serve', ...servePoint(serve), source: 'recorder' }],
    strokes: 1,
    hitter: serve.serverPlayer,
    hasBounced: false,
    positions: startingPoints(serve.type, serve),
  };
}

function withLanding({ shots, hitter }: Play, mark: Mark): Shot[] {
  return isSpot(mark)
    ? [...shots, { player: hitter, kind: 'land', x: mark.x, y: mark.y, source: mark.source }]
    : shots;
}

function advance(serve: Serve, play: Play, mark: SpotMark): void {
  if (isFull(play)) return;
  const { kind, x, y, source } = mark;
  if (endOf(mark) === hittersEnd(serve, play)) playUntappedStroke(serve, play);
  play.hasBounced = kind === 'bounce';
  if (kind === 'hit') {
    const team = teamAtEnd(serve, endOf(mark));
    const isReturn = play.strokes === 1;
    play.hitter = isReturn ? serve.receiverPlayer : (mark.player ?? nearerPlayer(serve, play, team, mark));
    play.guessedMarkId = isReturn || serve.type === 'singles' ? undefined : mark.id;
    play.positions[play.hitter] = { x, y };
    play.strokes += 1;
  }
  play.shots.push({ player: play.hitter, kind, x, y, source });
}

/** A ball that is back on its hitter's half was played by the other team. */
function playUntappedStroke(serve: Serve, play: Play): void {
  const team = other(teamOf(serve.type, play.hitter));
  play.hitter =
    play.strokes === 1 ? serve.receiverPlayer : nearerPlayer(serve, play, team, play.shots.at(-1)!);
  play.guessedMarkId = undefined;
  play.hasBounced = false;
  play.strokes += 1;
}

/** Measured across the court only, since partners move up and back together. */
function nearerPlayer({ type }: Serve, { positions }: Play, team: Team, { x }: CourtPoint): PlayerIndex {
  const distance = (player: PlayerIndex): number => Math.abs(positions[player]!.x - x);
  return playersOf(type, team).reduce((nearest, player) =>
    distance(player) < distance(nearest) ? player : nearest,
  );
}

function verdictOn(serve: Serve, play: Play, mark: Mark): Verdict | undefined {
  const hitters = teamOf(serve.type, play.hitter);
  const wins = (endReason: EndReason): Verdict => ({ winnerTeam: hitters, endReason });
  const loses = (endReason: EndReason): Verdict => ({ winnerTeam: other(hitters), endReason });
  switch (mark.kind) {
    case 'award':
      return { winnerTeam: mark.team, endReason: 'tap' };
    case 'doubleBounce':
      return wins('doubleBounce');
    case 'kitchenFault':
      return loses('kitchenFault');
    case 'hit': {
      const isServeInFlight = play.strokes === 1 && !play.hasBounced;
      const isInFarKitchen = isInKitchen(mark) && endOf(mark) !== hittersEnd(serve, play);
      return isServeInFlight && isInFarKitchen ? loses('serviceFault') : undefined;
    }
    case 'bounce':
    case 'land': {
      if (mark.kind === 'bounce' && isBounceOfReply(serve, play, mark)) return undefined;
      const fault = play.hasBounced ? undefined : landingFault(serve, play, mark);
      if (fault) return loses(fault);
      return mark.kind === 'land' ? wins('winner') : undefined;
    }
    case 'takeBack':
      return undefined;
  }
}

/** Nobody presses Bounce for a netted ball, so a bounce on the hitter's own half follows a hit that is not there. */
function isBounceOfReply(serve: Serve, play: Play, point: CourtPoint): boolean {
  return endOf(point) === hittersEnd(serve, play) && isInBounds(point) && !isOnNetTape(point);
}

function landingFault(serve: Serve, play: Play, point: CourtPoint): EndReason | undefined {
  const farEnd = other(hittersEnd(serve, play));
  if (play.strokes === 1)
    return isInServiceCourt(point, farEnd, serve.serveSide) ? undefined : 'serviceFault';
  if (isOnNetTape(point)) return 'net';
  if (!isInBounds(point)) return 'out';
  return endOf(point) === farEnd ? undefined : 'net';
}
