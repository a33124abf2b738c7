import { applyCorrection, correctionProblem } from './correction';
import { timeoutsPerGame } from './format';
import { giveOpeningServe, timeoutsTaken, type Position } from './position';
import { playRally } from './rally';
import { applyResult, resultProblem } from './result';
import { other } from './teams';
import type { MatchEvent } from './types';

/** Returns whether the rules allow the event. One that they do not changes nothing, so every log has a state. */
export function applyEvent(position: Position, event: MatchEvent): boolean {
  if (position.ending || !isAllowed(position, event)) return false;
  switch (event.kind) {
    case 'rally':
      playRally(position, event);
      break;
    case 'correction':
      applyCorrection(position, event);
      break;
    case 'result':
      applyResult(position, event);
      break;
    case 'lineup':
      position.startingServers = event.startingServers ?? position.startingServers;
      position.firstServingTeam = event.firstServingTeam ?? position.firstServingTeam;
      position.firstEndTeam = event.firstEndTeam ?? position.firstEndTeam;
      giveOpeningServe(position);
      break;
    case 'timeout':
      position.timeouts = [
        ...position.timeouts,
        { gameIndex: position.finishedGames.length, team: event.team },
      ];
      break;
    case 'nextGame':
      position.betweenGames = false;
      break;
    case 'earlyEnd':
      position.betweenGames = false;
      position.ending = event.retiringTeam === null ? 'abandoned' : 'retired';
      position.winner = event.retiringTeam === null ? null : other(event.retiringTeam);
  }
  return true;
}

function isAllowed(position: Position, event: MatchEvent): boolean {
  switch (event.kind) {
    case 'correction':
      return !correctionProblem(position.setup, position.startingServers, event);
    case 'result':
      return !resultProblem(position.setup, event.games);
    case 'lineup':
      return !position.gameHasBegun;
    case 'timeout':
      return timeoutsTaken(position, event.team) < timeoutsPerGame(position.setup.target);
    default:
      return true;
  }
}
