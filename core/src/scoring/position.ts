import { hasTwoServers, midpoint } from './format';
import { other } from './teams';
import type {
  ByTeam,
  Ending,
  GameScore,
  MatchSetup,
  Outcome,
  Points,
  ServerNumber,
  Slot,
  Team,
} from './types';

/** The engine's working state. It and its points change in place, so that replaying a log allocates almost nothing. */
export interface Position {
  setup: MatchSetup;
  finishedGames: readonly GameScore[];
  points: ByTeam<number>;
  firstServingTeam: Team;
  firstEndTeam: Team;
  /** A rally has been played to the midpoint or beyond, so no correction brings the switch back. */
  hasSwitchedEnds: boolean;
  startingServers: ByTeam<Slot>;
  servingTeam: Team;
  serverSlot: Slot;
  serverNumber: ServerNumber;
  timeouts: readonly { gameIndex: number; team: Team }[];
  gameHasBegun: boolean;
  betweenGames: boolean;
  lastGameEndedAt: number | null;
  justSwitchedEnds: boolean;
  lastOutcome: Outcome | null;
  ending: Ending | null;
  winner: Team | null;
}

export function openingPosition(setup: MatchSetup): Position {
  const position: Position = {
    setup,
    finishedGames: [],
    points: [0, 0],
    firstServingTeam: setup.firstServingTeam,
    firstEndTeam: 0,
    hasSwitchedEnds: false,
    startingServers: [0, 0],
    servingTeam: setup.firstServingTeam,
    serverSlot: 0,
    serverNumber: 1,
    timeouts: [],
    gameHasBegun: false,
    betweenGames: false,
    lastGameEndedAt: null,
    justSwitchedEnds: false,
    lastOutcome: null,
    ending: null,
    winner: null,
  };
  giveOpeningServe(position);
  return position;
}

/** The first team to serve gets one server only, which is why a game opens 0-0-2. */
export function giveOpeningServe(position: Position): void {
  position.servingTeam = position.firstServingTeam;
  position.serverSlot = position.startingServers[position.firstServingTeam];
  position.serverNumber = hasTwoServers(position.setup) ? 2 : 1;
}

/** Makes the game after `earlierGames` the one in play. Nobody moves, and a break's change of ends is called off. */
export function moveToGame(position: Position, earlierGames: readonly Points[]): void {
  const gamesAhead = earlierGames.length - position.finishedGames.length;
  if (gamesAhead % 2 !== 0) position.firstServingTeam = other(position.firstServingTeam);
  if (gamesAhead < 0 && position.betweenGames) position.firstEndTeam = other(position.firstEndTeam);
  position.finishedGames = earlierGames.map(({ a, b }) => ({ a, b, endsSwitched: false }));
}

export function timeoutsTaken({ timeouts, finishedGames }: Position, team: Team): number {
  return timeouts.filter((timeout) => timeout.team === team && timeout.gameIndex === finishedGames.length)
    .length;
}

/**
 * The starting server stands on the right at an even score and on the left at an odd one.
 * So this turns the starting server into the player on the right, and back.
 */
export function acrossIfOdd(slot: Slot, points: number): Slot {
  return points % 2 === 1 ? other(slot) : slot;
}

export function rightSlot({ startingServers, points }: Position, team: Team): Slot {
  return acrossIfOdd(startingServers[team], points[team]);
}

function isFinalGame({ setup, finishedGames }: Position): boolean {
  return finishedGames.length === setup.bestOf - 1;
}

export function isPastMidpoint(position: Position): boolean {
  const { setup, points } = position;
  return isFinalGame(position) && Math.max(points[0], points[1]) >= midpoint(setup.target);
}

export function currentGame(position: Position): GameScore {
  const endsSwitched = isPastMidpoint(position) || (isFinalGame(position) && position.hasSwitchedEnds);
  return { a: position.points[0], b: position.points[1], endsSwitched };
}
