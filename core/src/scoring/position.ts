import { hasTwoServers, midpoint } from './format';
import { other } from './teams';
import type { ByTeam, Ending, GameScore, MatchSetup, Outcome, ServerNumber, Slot, Team } from './types';

/** The engine's working state. It is changed in place, so that replaying a log allocates almost nothing. */
export interface Position {
  setup: MatchSetup;
  finishedGames: GameScore[];
  points: ByTeam<number>;
  firstServingTeam: Team;
  firstEndTeamAtStart: Team;
  startingServers: ByTeam<Slot>;
  servingTeam: Team;
  serverSlot: Slot;
  serverNumber: ServerNumber;
  timeoutsTaken: ByTeam<number>;
  gameHasBegun: boolean;
  betweenGames: boolean;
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
    firstEndTeamAtStart: 0,
    startingServers: [0, 0],
    servingTeam: setup.firstServingTeam,
    serverSlot: 0,
    serverNumber: 1,
    timeoutsTaken: [0, 0],
    gameHasBegun: false,
    betweenGames: false,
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

/** First service alternates by game, whoever won, and the teams change ends. */
export function alternateForNextGame(position: Position): void {
  position.firstServingTeam = other(position.firstServingTeam);
  position.firstEndTeamAtStart = other(position.firstEndTeamAtStart);
  position.timeoutsTaken = [0, 0];
}

/** The starting server stands on the right at an even score and on the left at an odd one. */
export function rightSlot(position: Position, team: Team): Slot {
  const starter = position.startingServers[team];
  return position.points[team] % 2 === 0 ? starter : other(starter);
}

export function isPastMidpoint({ setup, finishedGames, points }: Position): boolean {
  return (
    finishedGames.length === setup.bestOf - 1 && Math.max(points[0], points[1]) >= midpoint(setup.target)
  );
}

export function currentGame(position: Position): GameScore {
  return { a: position.points[0], b: position.points[1], endsSwitched: isPastMidpoint(position) };
}
