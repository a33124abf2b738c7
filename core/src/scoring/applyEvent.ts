import { applyCorrection } from './correction';
import { timeoutsPerGame } from './format';
import { giveOpeningServe, isPastMidpoint, type Position } from './position';
import { playRally } from './rally';
import { other } from './teams';
import type { LineupEvent, MatchEvent } from './types';

/** An event the rules do not allow changes nothing, so every log has a state. */
export function applyEvent(position: Position, event: MatchEvent): void {
  if (position.ending) return;
  switch (event.kind) {
    case 'rally':
    case 'correction': {
      const wasPastMidpoint = isPastMidpoint(position);
      if (event.kind === 'rally') playRally(position, event.winnerTeam);
      else applyCorrection(position, event);
      position.justSwitchedEnds = !wasPastMidpoint && isPastMidpoint(position);
      return;
    }
    case 'lineup':
      return applyLineup(position, event);
    case 'timeout':
      if (position.timeoutsTaken[event.team] < timeoutsPerGame(position.setup.target))
        position.timeoutsTaken[event.team] += 1;
      return;
    case 'nextGame':
      position.betweenGames = false;
      return;
    case 'earlyEnd':
      position.ending = event.retiringTeam === null ? 'abandoned' : 'retired';
      position.winner = event.retiringTeam === null ? null : other(event.retiringTeam);
  }
}

function applyLineup(position: Position, lineup: LineupEvent): void {
  if (position.gameHasBegun) return;
  position.startingServers = lineup.startingServers ?? position.startingServers;
  position.firstServingTeam = lineup.firstServingTeam ?? position.firstServingTeam;
  position.firstEndTeamAtStart = lineup.firstEndTeam ?? position.firstEndTeamAtStart;
  giveOpeningServe(position);
}
