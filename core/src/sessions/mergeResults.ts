import type { Merged } from '../replica/recordKind';
import { hasSameResult, isScored, resultOf } from './gameScores';
import { mapGames, type Session, type SessionGame } from './session';

/** By its players and not its court, so that after a swap no score lands on people who did not play it. */
function gameKey({ teamA, teamB }: SessionGame, round: number): string {
  return JSON.stringify([round, [...teamA].sort(), [...teamB].sort()]);
}

function gamesByKey({ rounds }: Session): Map<string, SessionGame> {
  return new Map(rounds.flatMap(({ number, courts }) => courts.map((game) => [gameKey(game, number), game])));
}

/** Stamps each result that a change made with the time of that change. */
export function stampResults(before: Session, after: Session): Session {
  const earlier = gamesByKey(before);
  return mapGames(after, (game, round) => {
    const was = earlier.get(gameKey(game, round)) ?? {};
    if (hasSameResult(game, was)) return game;
    // Opening "Score live" follows what this device has seen, but must not beat a score that it has not.
    const isOnlyLink = !isScored(game) && !isScored(was);
    return { ...game, scoredAt: isOnlyLink ? (game.scoredAt ?? 0) + 1 : after.updatedAt };
  });
}

export function restampResults(session: Session, correct: (time: number) => number): Session {
  return mapGames(session, (game) =>
    game.scoredAt === undefined ? game : { ...game, scoredAt: correct(game.scoredAt) },
  );
}

/** All that an organiser chose, apart from results, for as many players and rounds as `extent` has. */
function arrangement(session: Session, extent: Session): string {
  const { courts, closedCourts = [], mixGroups, roster, rounds, arrangedNext } = session;
  return JSON.stringify([
    [courts, closedCourts, mixGroups],
    roster.slice(0, extent.roster.length).map(({ id, name, active, pairId }) => [id, name, active, pairId]),
    [...rounds, ...(arrangedNext ? [arrangedNext] : [])]
      .slice(0, extent.rounds.length + (extent.arrangedNext ? 1 : 0))
      .map((round) => round.courts.map((game) => gameKey(game, round.number))),
  ]);
}

export interface MergedSession {
  /** The winner itself, if none of the loser's results is later. */
  session: Session;
  /** Whether it holds all that the loser did, so that the loser needs no copy. */
  isComplete: boolean;
}

/** The winner of a sync conflict, with the later result of each game that both sides have. */
export function mergeResults(winner: Session, loser: Session): MergedSession {
  const theirs = gamesByKey(loser);
  // The server clamps a record's time, which so bounds the stamps of a clock that runs fast.
  const timeOf = ({ scoredAt = 0 }: SessionGame, { updatedAt }: Session): number =>
    Math.min(scoredAt, updatedAt);
  const ours = gamesByKey(winner);
  let dropsScore = [...theirs].some(([key, game]) => isScored(game) && !ours.has(key));
  const session = mapGames(winner, (game, round) => {
    const other = theirs.get(gameKey(game, round));
    if (!other || hasSameResult(game, other)) return game;
    const [ownTime, scoredAt] = [timeOf(game, winner), timeOf(other, loser)];
    if (scoredAt > ownTime) return { ...game, ...resultOf(other), scoredAt };
    // Format 1 has no stamps, so nothing says that the winner's result is the later one.
    dropsScore ||= scoredAt === ownTime && isScored(other);
    return game;
  });
  return {
    session,
    isComplete: !dropsScore && arrangement(winner, loser) === arrangement(loser, loser),
  };
}

/** Builds on the side that holds all of the other, or else has more rounds, so that a late score undoes no round. */
export function mergeSessions(later: Session, earlier: Session): Merged<Session> {
  const [first, second] = earlier.rounds.length > later.rounds.length ? [earlier, later] : [later, earlier];
  const merged = mergeResults(first, second);
  const complete = [merged, mergeResults(second, first)].find(({ isComplete }) => isComplete);
  return complete ? { record: complete.session } : { record: merged.session, leftOver: second };
}

/** Whether `later` could have been made from `earlier`: it has every name and result, and lacks no round by being behind. */
export function continuesSession(later: Session, earlier: Session): boolean {
  const games = gamesByKey(later);
  const hasNames = earlier.roster.every(({ id, name }) =>
    later.roster.some((player) => player.id === id && player.name === name),
  );
  const hasResults = [...gamesByKey(earlier)].every(([key, was]) => {
    const game = games.get(key);
    return game ? hasSameResult(game, was) || (game.scoredAt ?? 0) > (was.scoredAt ?? 0) : !isScored(was);
  });
  const isBehind =
    later.rounds.length < earlier.rounds.length && mergeResults(earlier, later).session !== earlier;
  return hasNames && hasResults && !isBehind;
}
