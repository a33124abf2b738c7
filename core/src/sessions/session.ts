import { openCourts } from '../pairing/capacity';
import type { CourtGame, RosterEntry, Round, SessionFormat } from '../pairing/types';
import type { RecordBase } from '../replica/recordKind';
import { LIMITS } from '../common/limits';
import { cleanLine, comparable, truncated } from '../common/text';
import type { Scoring, Target, Team } from '../scoring/types';

export interface GameResult {
  scoreA?: number;
  scoreB?: number;
  /** This team lost, whatever the points say. */
  retiredTeam?: Team;
  /** The match that the score follows. */
  matchId?: string;
}

export interface SessionGame extends CourtGame, GameResult {
  /** When the result last changed, so that two devices' results merge game by game. */
  scoredAt?: number;
}

export type SessionRound = Omit<Round, 'courts'> & { courts: SessionGame[] };

export interface Session extends RecordBase {
  /** The practice plan that its roster came from. */
  planId?: string;
  format: SessionFormat;
  courts: number;
  closedCourts?: number[];
  seed: number;
  mixGroups: boolean;
  target: Target;
  scoring: Scoring;
  roster: RosterEntry[];
  /** The last is the current round. The next is derived from the seed. */
  rounds: SessionRound[];
  /** Stands in for the next draw: a round that the organiser swapped players in, or took back. */
  arrangedNext?: Round;
}

export interface SessionSummary extends RecordBase {
  format: SessionFormat;
  courts: number;
  roundCount: number;
  /** The players who are present. */
  names: string[];
}

export function summarizeSession(session: Session): SessionSummary {
  const { id, createdAt, updatedAt, copyOf, format, rounds, roster } = session;
  const courts = openCourts(session).length;
  const names = roster.filter(({ active }) => active).map(({ name }) => name);
  return { id, createdAt, updatedAt, copyOf, format, courts, roundCount: rounds.length, names };
}

/** Format 1 sessions, and profiles of their time, can hold a name with nothing to see. */
export function visibleName(name: string): string {
  return cleanLine(name) || '?';
}

export function playersIn({ teamA, teamB }: CourtGame): string[] {
  return [...teamA, ...teamB];
}

/** Changes any of a session's games. Whatever is unchanged stays the same object, the session included. */
export function mapGames(
  session: Session,
  change: (game: SessionGame, round: number) => SessionGame,
): Session {
  const rounds = session.rounds.map((round) => {
    const courts = round.courts.map((game) => change(game, round.number));
    return courts.every((game, index) => game === round.courts[index]) ? round : { ...round, courts };
  });
  return rounds.every((round, index) => round === session.rounds[index]) ? session : { ...session, rounds };
}

/** A different label for every player, no longer than a name: the second Ken is "Ken (2)". */
export function displayNames(roster: readonly Pick<RosterEntry, 'id' | 'name'>[]): Record<string, string> {
  const taken = new Set<string>();
  return Object.fromEntries(
    roster.map(({ id, name }) => {
      let label = name;
      for (let number = 2; taken.has(comparable(label)); number++) {
        const mark = ` (${number})`;
        label = truncated(name, LIMITS.nameLength - mark.length) + mark;
      }
      taken.add(comparable(label));
      return [id, label];
    }),
  );
}
