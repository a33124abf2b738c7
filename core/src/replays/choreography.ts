import { COURT, servePoint, startingPoints, type CourtPoint } from '../analysis/court';
import { isStroke } from '../analysis/strokes';
import type { MatchType, Shot } from '../scoring/types';
import { pacingOf, type Pacing } from './pacing';
import type { ReplayRally } from './rallies';

/** The ball is met in front of the player, where it does not cover their name. */
const REACH = 30 / COURT.length;
/** Seen from above, a ball grows as it rises: its size at each quarter of a flight. */
const ARC = [1.45, 1.6, 1.45];
const RIPPLE_MS = 250;

export interface Keyframe extends CourtPoint {
  /** Milliseconds from the start of the rally. */
  at: number;
  scale: number;
}

/** Keyframes in time order, joined by straight lines. The first and last hold. */
export type Track = Keyframe[];

export interface Choreography {
  /** By player index. */
  players: Track[];
  ball: Track;
  /** A ring on the spot where the ball last came down. */
  bounceMark: Track;
}

export function choreograph(type: MatchType, rally: ReplayRally): Choreography {
  const pacing = pacingOf(rally.event);
  const shots = rally.event.shots ?? [];
  const players = startingPoints(type, rally.before).map((start, player) =>
    playerTrack(start, player, shots, pacing),
  );
  const ball = ballTrack(inFrontOf(servePoint(rally.before)), shots, pacing);
  if (!rally.next.ending) {
    startingPoints(type, rally.next).forEach((spot, player) =>
      travel(players[player]!, spot, pacing.walk, pacing.end),
    );
    travel(ball, inFrontOf(servePoint(rally.next)), pacing.walk, pacing.end);
  }
  return { players, ball, bounceMark: bounceTrack(shots, pacing) };
}

function keyframe(at: number, { x, y }: CourtPoint, scale = 1): Keyframe {
  return { at, x, y, scale };
}

function travel(track: Track, to: CourtPoint, departure: number, arrival: number): void {
  track.push({ ...track.at(-1)!, at: departure }, keyframe(arrival, to));
}

function inFrontOf({ x, y }: CourtPoint): CourtPoint {
  return { x, y: y - Math.sign(y - 0.5) * Math.min(REACH, Math.abs(y - 0.5)) };
}

/** A player sets off as the stroke before theirs is hit. */
function playerTrack(start: CourtPoint, player: number, shots: Shot[], pacing: Pacing): Track {
  const track = [keyframe(0, start)];
  let lastStroke = 0;
  shots.forEach((shot, index) => {
    if (!isStroke(shot)) return;
    if (shot.player === player) travel(track, shot, lastStroke, pacing.shots[index]!);
    lastStroke = pacing.shots[index]!;
  });
  return track;
}

function ballTrack(start: CourtPoint, shots: Shot[], pacing: Pacing): Track {
  const track = [keyframe(0, start)];
  shots.forEach((shot, index) => {
    const from = track.at(-1)!;
    const to = keyframe(pacing.shots[index]!, isStroke(shot) ? inFrontOf(shot) : shot);
    const arc = (index === 0 ? [] : ARC).map((scale, step): Keyframe => {
      const between = (key: keyof Keyframe): number =>
        from[key] + ((to[key] - from[key]) * (step + 1)) / (ARC.length + 1);
      return { at: between('at'), x: between('x'), y: between('y'), scale };
    });
    track.push(...arc, to);
  });
  return track;
}

function bounceTrack(shots: Shot[], pacing: Pacing): Track {
  const track = [keyframe(0, { x: 0.5, y: 0.5 }, 0)];
  const vanish = (at: number): void => {
    const last = track.at(-1)!;
    track.push({ ...last, at }, { ...last, at, scale: 0 });
  };
  shots.forEach((shot, index) => {
    if (isStroke(shot)) return;
    const at = pacing.shots[index]!;
    vanish(at);
    track.push(keyframe(at, shot, 0), keyframe(at + RIPPLE_MS, shot));
  });
  vanish(pacing.walk);
  return track;
}
