import { hasTwoServers, isFinalScore, isTypableScore, winsGame } from './format';
import { isPastMidpoint, moveToGame, type Position } from './position';
import { decidesMatch } from './result';
import { other, playerCount, slotOf, teamOf } from './teams';
import type { ByTeam, CorrectionEvent, MatchSetup, Slot, Target } from './types';

export type CorrectionProblem =
  | 'scoreOutOfRange'
  | 'gameAlreadyOver'
  | 'earlierGameUnfinished'
  | 'matchAlreadyOver'
  | 'noSuchServer'
  | 'serversWonLastRally'
  | 'firstServerOnRight'
  | 'secondServerOnLeft'
  | 'partnerMustServe';

/** Why no sequence of rallies leads to this state, or null when one does. */
export function correctionProblem(
  setup: MatchSetup,
  currentStarters: ByTeam<Slot>,
  correction: CorrectionEvent,
): CorrectionProblem | null {
  return (
    scoreProblem(setup, correction) ??
    serverProblem(setup, correction.startingServers ?? currentStarters, correction)
  );
}

function scoreProblem(
  setup: MatchSetup,
  { a, b, earlierGames = [] }: CorrectionEvent,
): CorrectionProblem | null {
  if (![{ a, b }, ...earlierGames].every(isTypableScore)) return 'scoreOutOfRange';
  if (earlierGames.some((game) => !isFinalScore(setup.target, game.a, game.b)))
    return 'earlierGameUnfinished';
  if (decidesMatch(setup, earlierGames)) return 'matchAlreadyOver';
  if (winsGame(setup.target, Math.max(a, b), Math.min(a, b))) return 'gameAlreadyOver';
  return null;
}

function serverProblem(
  setup: MatchSetup,
  starters: ByTeam<Slot>,
  { a, b, serverPlayer, serverNumber }: CorrectionEvent,
): CorrectionProblem | null {
  if (serverPlayer < 0 || serverPlayer >= playerCount(setup.type)) return 'noSuchServer';
  const team = teamOf(setup.type, serverPlayer);
  const [own, opposing] = team === 0 ? [a, b] : [b, a];
  const isStarter = slotOf(setup.type, serverPlayer) === starters[team];
  const onRight = isStarter === (own % 2 === 0);
  if (setup.scoring === 'rally') {
    if (!canHoldRallyServe(setup.target, own, opposing)) return 'serversWonLastRally';
    return setup.type === 'singles' || canServeRallyFrom(setup.target, own, opposing, onRight)
      ? null
      : 'partnerMustServe';
  }
  // Until the servers score, they stand as they did at the side-out.
  if (setup.type === 'singles' || couldHaveScoredLast(setup.target, own, opposing)) return null;
  if (serverNumber === 1) return onRight ? null : 'firstServerOnRight';
  return onRight && opposing > 0 ? 'secondServerOnLeft' : null;
}

/** Whether the game was still alive one of this team's points earlier. */
function couldHaveScoredLast(target: Target, own: number, opposing: number): boolean {
  return own > 0 && !winsGame(target, opposing, own - 1);
}

/** In rally scoring the servers won the last rally, unless none has been played. */
function canHoldRallyServe(target: Target, own: number, opposing: number): boolean {
  return own + opposing === 0 || couldHaveScoredLast(target, own, opposing);
}

/** A server either just took the serve on the right, or was serving from the other side a point ago. */
function canServeRallyFrom(target: Target, own: number, opposing: number, onRight: boolean): boolean {
  if (!canHoldRallyServe(target, own, opposing)) return false;
  if (own === 0) return onRight;
  return (
    (onRight && canHoldRallyServe(target, opposing, own - 1)) ||
    canServeRallyFrom(target, own - 1, opposing, !onRight)
  );
}

/** A correction says what is true on court now, so it moves nobody. */
export function applyCorrection(position: Position, correction: CorrectionEvent): void {
  const { setup } = position;
  const before = { ...position };
  if (correction.earlierGames) moveToGame(position, correction.earlierGames);
  position.firstServingTeam = correction.firstServingTeam ?? position.firstServingTeam;
  position.points = [correction.a, correction.b];
  position.startingServers = correction.startingServers ?? position.startingServers;
  position.servingTeam = teamOf(setup.type, correction.serverPlayer);
  position.serverSlot = slotOf(setup.type, correction.serverPlayer);
  position.serverNumber = hasTwoServers(setup) ? correction.serverNumber : 1;
  position.justSwitchedEnds = false;
  position.lastOutcome = 'correction';
  position.gameHasBegun = !isOpeningServe(position);
  // Correcting the opening serve also changes who serves first in the next game.
  if (!position.gameHasBegun) position.firstServingTeam = position.servingTeam;
  position.betweenGames &&=
    !position.gameHasBegun && position.finishedGames.length === before.finishedGames.length;
  if (correction.movesEnds) moveEndsWithScore(position, before);
}

function moveEndsWithScore(position: Position, before: Position): void {
  const changesOfEnds = (at: Position): number => at.finishedGames.length + Number(isPastMidpoint(at));
  const isSameEnd = (changesOfEnds(position) + changesOfEnds(before)) % 2 === 0;
  position.firstEndTeam = isSameEnd ? before.firstEndTeam : other(before.firstEndTeam);
  position.hasSwitchedEnds = false;
}

function isOpeningServe({
  setup,
  points,
  servingTeam,
  serverSlot,
  serverNumber,
  startingServers,
  firstServingTeam,
  gameHasBegun,
}: Position): boolean {
  if (points[0] + points[1] > 0) return false;
  if (hasTwoServers(setup)) return serverNumber === 2 && serverSlot === startingServers[servingTeam];
  // In side-out singles the receiver of the first serve can also be serving at 0-0.
  return setup.scoring === 'rally' || !gameHasBegun || servingTeam === firstServingTeam;
}
