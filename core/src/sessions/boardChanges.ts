import { roundCapacity } from '../pairing/capacity';
import { nextRound } from '../pairing/nextRound';
import type { PairingInput, RosterEntry } from '../pairing/types';
import { unusedPairId } from './assignPairs';
import { isScored, type Score } from './gameScores';
import type { Session, SessionGame } from './session';

/** A game, by its round's number and its court. */
export interface GamePlace {
  round: number;
  court: number;
}

/** All that the next round depends on. Scores and matches are left out, so entering one needs no new draw. */
export function pairingInputOf({ format, courts, seed, mixGroups, roster, rounds }: Session): PairingInput {
  const drawn = rounds.map((round) => ({
    ...round,
    courts: round.courts.map(({ court, teamA, teamB }) => ({ court, teamA, teamB })),
  }));
  return { format, courts, seed, mixGroups, roster, rounds: drawn };
}

export function startNextRound(session: Session): Session {
  const round = nextRound(session);
  return round.courts.length === 0 ? session : { ...session, rounds: [...session.rounds, round] };
}

/** True while the current round is not the first and nothing would be lost with it. */
export function canTakeBackRound({ rounds }: Session): boolean {
  return (
    rounds.length > 1 && rounds.at(-1)!.courts.every((game) => game.matchId === undefined && !isScored(game))
  );
}

export function takeBackRound(session: Session): Session {
  return canTakeBackRound(session) ? { ...session, rounds: session.rounds.slice(0, -1) } : session;
}

function changeGame(session: Session, place: GamePlace, change: Partial<SessionGame>): Session {
  const rounds = session.rounds.map((round) =>
    round.number === place.round
      ? {
          ...round,
          courts: round.courts.map((game) => (game.court === place.court ? { ...game, ...change } : game)),
        }
      : round,
  );
  return { ...session, rounds };
}

/** A typed score takes over from the game's live match. */
export function setScore(session: Session, place: GamePlace, score: Score): Session {
  return changeGame(session, place, { ...score, matchId: undefined });
}

export function linkMatch(session: Session, place: GamePlace, matchId: string): Session {
  return changeGame(session, place, { matchId });
}

export function addPlayers(
  session: Session,
  players: readonly Pick<RosterEntry, 'id' | 'name' | 'userId'>[],
): Session {
  return {
    ...session,
    roster: [...session.roster, ...players.map((player) => ({ ...player, active: true }))],
  };
}

export function setActive(session: Session, id: string, active: boolean): Session {
  return {
    ...session,
    roster: session.roster.map((entry) => (entry.id === id ? { ...entry, active } : entry)),
  };
}

/** Those present in a fixed-pairs session whose partner is away or not yet chosen. */
export function withoutPartner(session: Session): RosterEntry[] {
  const { needingPartner } = roundCapacity(session);
  return session.roster.filter(({ id }) => needingPartner.includes(id));
}

/** Unlike in setup, nobody else is paired up as a result. */
export function formPair(session: Session, ids: readonly [string, string]): Session {
  const pairId = unusedPairId(session.roster);
  return {
    ...session,
    roster: session.roster.map((entry) => (ids.includes(entry.id) ? { ...entry, pairId } : entry)),
  };
}

/** Everyone present who is on no court this round, late arrivals included. */
export function substitutes({ roster, rounds }: Session): RosterEntry[] {
  const onCourt = new Set(rounds.at(-1)?.courts.flatMap((game) => [...game.teamA, ...game.teamB]));
  return roster.filter((entry) => entry.active && !onCourt.has(entry.id));
}

/** Puts a substitute in the current game of someone who has left. */
export function substitute(session: Session, leaver: string, replacement: string): Session {
  const round = session.rounds.at(-1);
  const game = round?.courts.find(({ teamA, teamB }) => [...teamA, ...teamB].includes(leaver));
  if (!round || !game || !substitutes(session).some(({ id }) => id === replacement)) return session;
  const swap = (id: string): string => (id === leaver ? replacement : id);
  const replaced = { court: game.court, teamA: game.teamA.map(swap), teamB: game.teamB.map(swap) };
  const current = {
    ...round,
    courts: round.courts.map((other) => (other === game ? replaced : other)),
    resting: round.resting.filter((id) => id !== replacement),
    substitutions: [...(round.substitutions ?? []), { out: leaver, in: replacement }],
  };
  return { ...session, rounds: [...session.rounds.slice(0, -1), current] };
}
