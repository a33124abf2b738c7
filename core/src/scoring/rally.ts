import { gamesToWin, hasTwoServers, winsGame } from './format';
import { currentGame, giveOpeningServe, isPastMidpoint, rightSlot, type Position } from './position';
import { countGamesWon, other } from './teams';
import type { RallyEvent, Team } from './types';

export function playRally(position: Position, { winnerTeam: winner, at }: RallyEvent): void {
  const { setup, points } = position;
  const serverWon = winner === position.servingTeam;
  const scores = serverWon || setup.scoring === 'rally';
  position.gameHasBegun = true;
  position.betweenGames = false;
  const hadSwitchedEnds = position.hasSwitchedEnds || isPastMidpoint(position);
  if (scores) points[winner] += 1;
  position.hasSwitchedEnds = hadSwitchedEnds || isPastMidpoint(position);
  position.justSwitchedEnds = position.hasSwitchedEnds && !hadSwitchedEnds;
  if (position.justSwitchedEnds) position.firstEndTeam = other(position.firstEndTeam);

  if (serverWon) {
    position.lastOutcome = 'point';
  } else if (position.serverNumber === 1 && hasTwoServers(setup)) {
    position.serverSlot = other(position.serverSlot);
    position.serverNumber = 2;
    position.lastOutcome = 'secondServer';
  } else {
    position.servingTeam = winner;
    position.serverSlot = rightSlot(position, winner);
    position.serverNumber = 1;
    position.lastOutcome = scores ? 'pointAndServe' : 'sideOut';
  }

  if (scores && winsGame(setup.target, points[winner], points[other(winner)]))
    finishGame(position, winner, at);
}

export function finishGame(position: Position, winner: Team, at: number | undefined): void {
  if (countGamesWon(position.finishedGames)[winner] + 1 === gamesToWin(position.setup)) {
    position.winner = winner;
    position.ending = 'played';
    position.lastOutcome = 'match';
    return;
  }
  position.finishedGames = [...position.finishedGames, currentGame(position)];
  position.points = [0, 0];
  position.gameHasBegun = false;
  position.betweenGames = true;
  position.lastOutcome = 'game';
  position.lastGameEndedAt = at ?? null;
  // First service alternates by game, whoever won, and the teams change ends.
  position.firstServingTeam = other(position.firstServingTeam);
  position.firstEndTeam = other(position.firstEndTeam);
  position.hasSwitchedEnds = false;
  giveOpeningServe(position);
}
