import { gamesToWin, hasTwoServers, winsGame } from './format';
import { alternateForNextGame, currentGame, giveOpeningServe, rightSlot, type Position } from './position';
import { countGamesWon, other } from './teams';
import type { Team } from './types';

export function playRally(position: Position, winner: Team): void {
  const { setup, points } = position;
  const serverWon = winner === position.servingTeam;
  const scores = serverWon || setup.scoring === 'rally';
  position.gameHasBegun = true;
  position.betweenGames = false;
  if (scores) points[winner] += 1;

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

  if (scores && winsGame(setup.target, points[winner], points[other(winner)])) finishGame(position, winner);
}

function finishGame(position: Position, winner: Team): void {
  if (countGamesWon(position.finishedGames)[winner] + 1 === gamesToWin(position.setup)) {
    position.winner = winner;
    position.ending = 'played';
    position.lastOutcome = 'match';
    return;
  }
  position.finishedGames.push(currentGame(position));
  position.points = [0, 0];
  position.gameHasBegun = false;
  position.betweenGames = true;
  position.lastOutcome = 'game';
  alternateForNextGame(position);
  giveOpeningServe(position);
}
