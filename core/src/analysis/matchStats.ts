import { byTeam, leaderOf, other, teamOf } from '../scoring/teams';
import { isRallyStep, timeline, type Step } from '../scoring/timeline';
import type { ByTeam, MatchEvent, MatchSetup, Points, RallyEvent, Team } from '../scoring/types';
import { strokesOf, thirdShotDrop } from './strokes';

const SMALLEST_COMEBACK = 3;

export interface FlowPoint extends Points {
  /** Rallies played so far in the game. A correction moves the score without adding one. */
  rally: number;
}

export interface GameFlow {
  gameIndex: number;
  /** Starts at 0-0. */
  points: FlowPoint[];
}

export interface Comeback {
  gameIndex: number;
  team: Team;
  deficit: number;
}

export interface KeyPoint {
  kind: `${'game' | 'match'}Point${'Won' | 'Saved'}` | 'leadChange';
  gameIndex: number;
  team: Team;
  /** After the rally. */
  score: Points;
}

export interface Tally {
  won: number;
  played: number;
}

export interface MatchStats {
  flow: GameFlow[];
  longestRun: ByTeam<number>;
  comebacks: Comeback[];
  keyPoints: KeyPoint[];
  serve: ByTeam<Tally>;
  receive: ByTeam<Tally>;
  /** Made out of those made or netted. */
  thirdShotDrops: ByTeam<Tally>;
  /** From the first timed rally to the last, or null with fewer than two. */
  durationMs: number | null;
}

export function matchStats(setup: MatchSetup, log: readonly MatchEvent[]): MatchStats {
  const steps = timeline(setup, log);
  const rallies = steps.filter(isRallyStep);
  const scoring = steps.filter((step) => isRallyStep(step) || movesScore(step));
  // A game whose score was only typed in has no statistics.
  const games = [...new Set(rallies.map((step) => step.gameIndex))].map((gameIndex) =>
    scoring.filter((step) => step.gameIndex === gameIndex),
  );
  const drops = rallies.flatMap(({ event }) => thirdShotDrop(strokesOf(event)) ?? []);
  return {
    flow: games.map(flowOf),
    longestRun: byTeam((team) => Math.max(0, ...games.map((game) => longestRunOf(game, team)))),
    comebacks: games.flatMap(comebacksOf),
    keyPoints: games.flatMap(keyPointsOf),
    serve: byTeam((team) => tally(rallies, team, team)),
    receive: byTeam((team) => tally(rallies, team, other(team))),
    thirdShotDrops: byTeam((team) => {
      const own = drops.filter(({ shot }) => teamOf(setup.type, shot.player) === team);
      return { won: own.filter((drop) => drop.reachesKitchen).length, played: own.length };
    }),
    durationMs: durationOf(rallies),
  };
}

function movesScore({ before, score }: Step): boolean {
  return before.points[0] !== score.a || before.points[1] !== score.b;
}

function leadOf({ a, b }: Points, team: Team): number {
  return team === 0 ? a - b : b - a;
}

function flowOf(game: Step[]): GameFlow {
  const points: FlowPoint[] = [{ rally: 0, a: 0, b: 0 }];
  let rally = 0;
  for (const step of game) {
    if (isRallyStep(step)) rally += 1;
    points.push({ rally, a: step.score.a, b: step.score.b });
  }
  return { gameIndex: game[0]!.gameIndex, points };
}

/** A side-out scores nothing, so it ends no run. */
function longestRunOf(game: Step[], team: Team): number {
  let longest = 0;
  let run = 0;
  for (const step of game.filter(movesScore)) {
    run = isRallyStep(step) && step.event.winnerTeam === team ? run + 1 : 0;
    longest = Math.max(longest, run);
  }
  return longest;
}

/** A deficit counts only once rallies have closed it. */
function comebacksOf(game: Step[]): Comeback[] {
  const { after, score, gameIndex } = game.at(-1)!;
  if (after.lastOutcome !== 'game' && after.lastOutcome !== 'match') return [];
  const team = leaderOf(score);
  let open = 0;
  let deficit = 0;
  for (const step of game) {
    const behind = -leadOf(step.score, team);
    if (!isRallyStep(step)) open = 0;
    open = Math.max(open, behind);
    if (behind <= 0) deficit = Math.max(deficit, open);
  }
  return deficit >= SMALLEST_COMEBACK ? [{ gameIndex, team, deficit }] : [];
}

function keyPointsOf(game: Step[]): KeyPoint[] {
  const keyPoints: KeyPoint[] = [];
  let lastLeader: Team | null = null;
  for (const step of game) {
    const { a, b } = step.score;
    const leader = a === b ? null : leaderOf(step.score);
    if (!isRallyStep(step)) {
      lastLeader = leader;
      continue;
    }
    const team = step.event.winnerTeam;
    const { gamePointTeam, isMatchPoint } = step.before;
    const rally = { gameIndex: step.gameIndex, team, score: { a, b } };
    if (gamePointTeam !== null)
      keyPoints.push({
        ...rally,
        kind: `${isMatchPoint ? 'match' : 'game'}Point${gamePointTeam === team ? 'Won' : 'Saved'}`,
      });
    else if (leader === team && lastLeader === other(team)) keyPoints.push({ ...rally, kind: 'leadChange' });
    lastLeader = leader ?? lastLeader;
  }
  return keyPoints;
}

function tally(rallies: Step<RallyEvent>[], team: Team, servingTeam: Team): Tally {
  const played = rallies.filter(({ before }) => before.servingTeam === servingTeam);
  return { won: played.filter(({ event }) => event.winnerTeam === team).length, played: played.length };
}

function durationOf(steps: Step[]): number | null {
  const times = steps.flatMap(({ event }) => event.at ?? []);
  return times.length < 2 ? null : Math.max(0, times.at(-1)! - times[0]!);
}
