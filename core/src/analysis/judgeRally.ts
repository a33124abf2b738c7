import { LIMITS } from '../common/limits';
import { other, playersOf, teamOf } from '../scoring/teams';
import type { EndReason, MatchType, PlayerIndex, Shot, Team } from '../scoring/types';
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
  type ServeState,
} from './court';
import { isSpot, standingMarks, type Mark, type SpotMark } from './marks';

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
  /** Counting the serve. */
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

export function judgeRally(serve: Serve, marks: readonly Mark[]): Play {
  const play = afterServe(serve);
  for (const mark of standingMarks(marks)) {
    const verdict = verdictOn(serve, play, mark);
    if (verdict) return { ...play, shots: withLanding(play, mark), ending: { ...verdict, mark } };
    if (isSpot(mark)) advance(serve, play, mark);
  }
  return play;
}

/** The shots of a rally that `lastMark` ended. Nothing is judged, so marks that came late cannot change who won. */
export function shotsOfEndedRally(serve: Serve, marks: readonly Mark[], lastMark: Mark): Shot[] {
  const play = afterServe(serve);
  for (const mark of standingMarks(marks))
    if (isSpot(mark) && mark.kind !== 'land' && mark.id !== lastMark.id && mark.ts <= lastMark.ts)
      advance(serve, play, mark);
  return withLanding(play, lastMark);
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
  play.hasBounced = kind === 'bounce';
  if (kind === 'hit') {
    const team = teamAtEnd(serve, endOf(mark));
    const isReturn = play.strokes === 1 && team !== serve.servingTeam;
    play.hitter = isReturn ? serve.receiverPlayer : (mark.player ?? nearerPlayer(serve, play, team, mark));
    play.guessedMarkId = isReturn || serve.type === 'singles' ? undefined : mark.id;
    play.positions[play.hitter] = { x, y };
    play.strokes += 1;
  }
  play.shots.push({ player: play.hitter, kind, x, y, source });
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
      const isInFarKitchen = isInKitchen(mark) && endOf(mark) !== endOfTeam(serve, hitters);
      return isServeInFlight && isInFarKitchen ? loses('serviceFault') : undefined;
    }
    case 'bounce':
    case 'land': {
      const fault = play.hasBounced ? undefined : landingFault(serve, play, mark);
      if (fault) return loses(fault);
      return mark.kind === 'land' ? wins('winner') : undefined;
    }
    case 'takeBack':
      return undefined;
  }
}

function landingFault(serve: Serve, play: Play, point: CourtPoint): EndReason | undefined {
  const farEnd = other(endOfTeam(serve, teamOf(serve.type, play.hitter)));
  if (play.strokes === 1)
    return isInServiceCourt(point, farEnd, serve.serveSide) ? undefined : 'serviceFault';
  if (isOnNetTape(point)) return 'net';
  if (!isInBounds(point)) return 'out';
  return endOf(point) === farEnd ? undefined : 'net';
}
