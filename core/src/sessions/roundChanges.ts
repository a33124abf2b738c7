import { openCourts } from '../pairing/capacity';
import { activeEntrants, entrantKey, type Entrant } from '../pairing/entrants';
import { nextRound } from '../pairing/nextRound';
import type { CourtGame, PairingInput, RosterEntry, Round } from '../pairing/types';
import type { LiveMatches } from './gameScores';
import { progressOf } from './liveGames';
import { playersIn, type Session, type SessionRound } from './session';

function withoutResults(round: SessionRound): Round {
  return { ...round, courts: round.courts.map(({ court, teamA, teamB }) => ({ court, teamA, teamB })) };
}

export type DrawInput = PairingInput & Pick<Session, 'arrangedNext'>;

/** All that the next round depends on. Scores and names are left out, so changing one needs no new draw. */
export function drawInputOf(session: Session): DrawInput {
  const { format, courts, closedCourts, seed, mixGroups, arrangedNext } = session;
  const roster = session.roster.map((entry) => ({ ...entry, name: '' }));
  return {
    format,
    courts,
    closedCourts,
    seed,
    mixGroups,
    arrangedNext,
    roster,
    rounds: session.rounds.map(withoutResults),
  };
}

export function upcomingRound(input: DrawInput): Round {
  return input.arrangedNext ?? nextRound(input);
}

/** Starts the round that was shown as next. Asking for the same round twice starts it once. */
export function startRound(session: Session, round: Round): Session {
  if (round.courts.length === 0 || round.number !== session.rounds.at(-1)!.number + 1) return session;
  return { ...session, rounds: [...session.rounds, round], arrangedNext: undefined };
}

/** True while the current round is not the first and nothing would be lost with it. */
export function canTakeBackRound({ rounds }: Session, matches: LiveMatches): boolean {
  return rounds.length > 1 && rounds.at(-1)!.courts.every((game) => progressOf(game, matches) === 'unplayed');
}

/** Whether a round has the people, pairs and courts of a fresh draw, however they are placed. */
function canStandFor(round: Round, draw: Round, session: Session): boolean {
  const people = ({ courts, resting }: Round): string =>
    entrantKey([...courts.flatMap(playersIn), ...resting]);
  const pairs = activeEntrants(session.format, session.roster).map(entrantKey);
  const isTeam = (team: Entrant): boolean => session.format !== 'fixed' || pairs.includes(entrantKey(team));
  return (
    people(round) === people(draw) &&
    round.courts.length === draw.courts.length &&
    round.courts.every(
      ({ court, teamA, teamB }) => openCourts(session).includes(court) && isTeam(teamA) && isTeam(teamB),
    )
  );
}

/** The round is up next again, with its swaps, unless players or courts have changed since it was drawn. */
export function takeBackRound(session: Session, matches: LiveMatches): Session {
  if (!canTakeBackRound(session, matches)) return session;
  const round = withoutResults(session.rounds.at(-1)!);
  const rounds = session.rounds.slice(0, -1);
  const isKept = canStandFor(round, nextRound({ ...session, rounds }), session);
  return { ...session, rounds, arrangedNext: isKept ? round : undefined };
}

/** The next round follows from the current one, so it is drawn again. */
function withCurrentRound(session: Session, round: SessionRound): Session {
  return { ...session, rounds: [...session.rounds.slice(0, -1), round], arrangedNext: undefined };
}

/** A game that changes hands is a new game: it keeps no link to a match between the old players. */
function reseat({ courts }: SessionRound, incoming: ReadonlyMap<string, string>): CourtGame[] {
  const seat = (id: string): string => incoming.get(id) ?? id;
  return courts.map((game) =>
    playersIn(game).some((id) => incoming.has(id))
      ? { court: game.court, teamA: game.teamA.map(seat), teamB: game.teamB.map(seat) }
      : game,
  );
}

function playersYetToPlay({ courts }: SessionRound, matches: LiveMatches): string[] {
  return courts.filter((game) => progressOf(game, matches) === 'unplayed').flatMap(playersIn);
}

/** Those who have left, and whose game in the current round is unplayed. */
export function leaversToReplace({ roster, rounds }: Session, matches: LiveMatches): RosterEntry[] {
  const waiting = playersYetToPlay(rounds.at(-1)!, matches);
  return roster.filter(({ id, active }) => !active && waiting.includes(id));
}

/** Everyone present who is on no court this round, late arrivals included. */
export function substitutes({ roster, rounds }: Session): RosterEntry[] {
  const onCourt = rounds.at(-1)!.courts.flatMap(playersIn);
  return roster.filter(({ id, active }) => active && !onCourt.includes(id));
}

/** Puts a substitute in a leaver's current game, unless that game has been played or is under way. */
export function substitute(
  session: Session,
  leaver: string,
  replacement: string,
  matches: LiveMatches,
): Session {
  const round = session.rounds.at(-1)!;
  const isFree = substitutes(session).some(({ id }) => id === replacement);
  if (!isFree || !playersYetToPlay(round, matches).includes(leaver)) return session;
  return withCurrentRound(session, {
    ...round,
    courts: reseat(round, new Map([[leaver, replacement]])),
    resting: round.resting.filter((id) => id !== replacement),
    substitutions: [...(round.substitutions ?? []), { out: leaver, in: replacement }],
  });
}

/** A player, or a fixed pair, who can change places in a round. */
export interface Swappable {
  ids: Entrant;
  /** Undefined while resting. */
  court?: number;
}

/** Those present who rest or whose game is unplayed, court by court. */
export function swappables(
  { format, roster }: Session,
  round: SessionRound,
  matches: LiveMatches,
): Swappable[] {
  const entrants = activeEntrants(format, roster);
  const onCourt = round.courts.flatMap(playersIn);
  const playing = round.courts
    .filter((game) => progressOf(game, matches) === 'unplayed')
    .flatMap(({ court, teamA, teamB }) =>
      [teamA, teamB].flatMap((team) =>
        entrants.filter((ids) => ids.every((id) => team.includes(id))).map((ids) => ({ ids, court })),
      ),
    );
  const resting = entrants.filter((ids) => !ids.some((id) => onCourt.includes(id))).map((ids) => ({ ids }));
  return playing.length > 0 ? [...playing, ...resting] : [];
}

/**
 * Two players, or their fixed pairs, change places in the current round or the next.
 * Unlike a substitution this changes the draw itself, so whoever now rests is owed a game.
 */
export function swapPlayers(
  session: Session,
  roundNumber: number,
  players: readonly [string, string],
  matches: LiveMatches,
): Session {
  const current = session.rounds.at(-1)!;
  const round = roundNumber === current.number ? current : upcomingRound(session);
  const candidates = round.number === roundNumber ? swappables(session, round, matches) : [];
  const [first, second] = players.map((id) => candidates.find(({ ids }) => ids.includes(id)));
  if (!first || !second || first === second || !(first.court ?? second.court)) return session;

  const moved = [...first.ids, ...second.ids];
  const incoming = [...second.ids, ...first.ids];
  const swapped = {
    ...round,
    courts: reseat(round, new Map(moved.map((id, seat) => [id, incoming[seat]!]))),
  };
  if (!first.court || !second.court) {
    const onCourt = swapped.courts.flatMap(playersIn);
    swapped.resting = activeEntrants(session.format, session.roster)
      .flat()
      .filter((id) => !onCourt.includes(id) && (round.resting.includes(id) || moved.includes(id)));
    swapped.substitutions = round.substitutions?.filter(
      (change) => !moved.includes(change.in) && !moved.includes(change.out),
    );
  }
  return round === current ? withCurrentRound(session, swapped) : { ...session, arrangedNext: swapped };
}
