import { other, playersOf, teamOf } from '../scoring/teams';
import type { MatchState, MatchType, PlayerIndex, Side, Team } from '../scoring/types';

/** In whole inches, on which every line falls exactly. The kitchen is measured from the net. */
export const COURT = { width: 240, length: 528, kitchen: 84 } as const;
const NET = COURT.length / 2;
const CENTRE_LINE = COURT.width / 2;

/** 0 to 1 between the sidelines and between the baselines, and beyond that outside the court. */
export interface CourtPoint {
  x: number;
  y: number;
}

/** A physical end, which stays put when the teams switch. End 0, where A starts by default, has y above 0.5. */
export type End = 0 | 1;
export const ENDS: readonly End[] = [0, 1];

/** Lines are judged in these integers, since floats would treat the two kitchen lines differently. */
export function toInches({ x, y }: CourtPoint): CourtPoint {
  return { x: Math.round(x * COURT.width), y: Math.round(y * COURT.length) };
}

export function fromInches({ x, y }: CourtPoint): CourtPoint {
  return { x: x / COURT.width, y: y / COURT.length };
}

/** A point as seen with `end` nearest: a half turn, not a mirror. It is its own inverse. */
export function seenFrom(end: End, { x, y }: CourtPoint): CourtPoint {
  return end === 0 ? { x, y } : { x: 1 - x, y: 1 - y };
}

export function endOf({ y }: CourtPoint): End {
  return y > 0.5 ? 0 : 1;
}

export function endOfTeam({ firstEndTeam }: Pick<MatchState, 'firstEndTeam'>, team: Team): End {
  return team === firstEndTeam ? 0 : 1;
}

export function teamAtEnd({ firstEndTeam }: Pick<MatchState, 'firstEndTeam'>, end: End): Team {
  return end === 0 ? firstEndTeam : other(firstEndTeam);
}

export function inchesFromNet(point: CourtPoint): number {
  return Math.abs(toInches(point).y - NET);
}

/** Lines are in. */
export function isInBounds(point: CourtPoint): boolean {
  const { x, y } = toInches(point);
  return x >= 0 && x <= COURT.width && y >= 0 && y <= COURT.length;
}

export function isBehindBaseline(point: CourtPoint, end: End): boolean {
  return endOf(point) === end && inchesFromNet(point) > NET;
}

export function inchesBetween(first: CourtPoint, second: CourtPoint): number {
  return Math.hypot((first.x - second.x) * COURT.width, (first.y - second.y) * COURT.length);
}

/** Either kitchen, with its lines. */
export function isInKitchen(point: CourtPoint): boolean {
  return isInBounds(point) && inchesFromNet(point) <= COURT.kitchen;
}

/** The tape is drawn and judged far wider than a real one, so that a finger can hit it. It runs from post to post. */
export const NET_TAPE = { halfWidth: 10, overhang: 12 } as const;

export function isOnNetTape(point: CourtPoint): boolean {
  return (
    inchesFromNet(point) <= NET_TAPE.halfWidth &&
    Math.abs(toInches(point).x - CENTRE_LINE) <= CENTRE_LINE + NET_TAPE.overhang
  );
}

/** The service court on `side` of `end`. Its centre line is in, and its kitchen line is not. */
export function isInServiceCourt(point: CourtPoint, end: End, side: Side): boolean {
  if (endOf(point) !== end || !isInBounds(point) || isInKitchen(point)) return false;
  const towardsRight = (toInches(point).x - CENTRE_LINE) * (end === 0 ? 1 : -1);
  return side === 'R' ? towardsRight >= 0 : towardsRight <= 0;
}

const BEHIND_BASELINE = NET + 14;
const AT_KITCHEN_LINE = COURT.kitchen + 18;

function standAt(end: End, side: Side, fromNet: number): CourtPoint {
  return seenFrom(end, { x: side === 'R' ? 0.75 : 0.25, y: (NET + fromNet) / COURT.length });
}

/** What the engine knows about a rally before it starts. */
export type ServeState = Pick<
  MatchState,
  'servingTeam' | 'serverPlayer' | 'receiverPlayer' | 'serveSide' | 'firstEndTeam'
>;

export function servePoint(state: ServeState): CourtPoint {
  return standAt(endOfTeam(state, state.servingTeam), state.serveSide, BEHIND_BASELINE);
}

/** Where everyone stands for the serve, by player index: all at the back but the receiver's partner. */
export function startingPoints(type: MatchType, state: ServeState): CourtPoint[] {
  return [...playersOf(type, 0), ...playersOf(type, 1)].map((player) => {
    const team = teamOf(type, player);
    const end = endOfTeam(state, team);
    if (isInServe(state, player)) return standAt(end, state.serveSide, BEHIND_BASELINE);
    const side = state.serveSide === 'R' ? 'L' : 'R';
    return standAt(end, side, team === state.servingTeam ? BEHIND_BASELINE : AT_KITCHEN_LINE);
  });
}

function isInServe({ serverPlayer, receiverPlayer }: ServeState, player: PlayerIndex): boolean {
  return player === serverPlayer || player === receiverPlayer;
}
