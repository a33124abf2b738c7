import { gamesToWin, hasTwoServers, timeoutsPerGame, winsGame } from './format';
import { currentGame, rightSlot, timeoutsTaken, type Position } from './position';
import { byTeam, countGamesWon, other, playerAt, TEAMS } from './teams';
import type { MatchState, Side, Team } from './types';

/** A snapshot that shares nothing changeable with the position. */
export function describePosition(position: Position): MatchState {
  const { setup, points, servingTeam, finishedGames, ending } = position;
  const receivingTeam = other(servingTeam);
  const serveSide = sideOfServer(position);
  const rightReceiver = rightSlot(position, receivingTeam);
  const serverNumber = hasTwoServers(setup) ? position.serverNumber : null;
  const games = [...finishedGames, ...(ending && !position.gameHasBegun ? [] : [currentGame(position)])];
  const gamesWon = countGamesWon(ending === 'played' ? games : finishedGames);
  const gamePointTeam = ending ? null : teamAtGamePoint(position);
  return {
    call: `${points[servingTeam]}-${points[receivingTeam]}${serverNumber ? `-${serverNumber}` : ''}`,
    servingTeam,
    serverPlayer: playerAt(setup.type, servingTeam, position.serverSlot),
    receiverPlayer: playerAt(
      setup.type,
      receivingTeam,
      serveSide === 'R' ? rightReceiver : other(rightReceiver),
    ),
    serveSide,
    serverNumber,
    startingServers: position.startingServers,
    rightPlayers: byTeam((team) => playerAt(setup.type, team, rightSlot(position, team))),
    firstEndTeam: position.firstEndTeam,
    points: [points[0], points[1]],
    games,
    gamesWon,
    gamePointTeam,
    isMatchPoint: gamePointTeam !== null && gamesWon[gamePointTeam] + 1 === gamesToWin(setup),
    timeoutsLeft: byTeam((team) => timeoutsPerGame(setup.target) - timeoutsTaken(position, team)),
    gameHasBegun: position.gameHasBegun,
    betweenGames: position.betweenGames,
    breakStartedAt: position.betweenGames ? position.lastGameEndedAt : null,
    justSwitchedEnds: position.justSwitchedEnds,
    lastOutcome: position.lastOutcome,
    ending,
    winner: position.winner,
  };
}

/** A doubles server serves from where they stand, which the team's score alone does not tell. */
function sideOfServer(position: Position): Side {
  const { setup, points, servingTeam, serverSlot } = position;
  const onRight =
    setup.type === 'doubles'
      ? serverSlot === rightSlot(position, servingTeam)
      : points[servingTeam] % 2 === 0;
  return onRight ? 'R' : 'L';
}

function teamAtGamePoint({ setup, points, servingTeam }: Position): Team | null {
  const canScore = setup.scoring === 'rally' ? TEAMS : [servingTeam];
  return canScore.find((team) => winsGame(setup.target, points[team] + 1, points[other(team)])) ?? null;
}
