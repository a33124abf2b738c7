import type { CourtGame, RosterEntry, Round, SessionFormat } from '../pairing/types';
import type { RecordBase } from '../replica/recordKind';
import { comparable } from '../common/text';
import type { Scoring, Target } from '../scoring/types';

export type SessionGame = CourtGame & { scoreA?: number; scoreB?: number; matchId?: string };
export type SessionRound = Omit<Round, 'courts'> & { courts: SessionGame[] };

export interface Session extends RecordBase {
  /** The practice plan that its roster came from. */
  planId?: string;
  format: SessionFormat;
  courts: number;
  seed: number;
  mixGroups: boolean;
  target: Target;
  scoring: Scoring;
  roster: RosterEntry[];
  /** The last is the current round. The next is derived from the seed, never stored. */
  rounds: SessionRound[];
}

export interface SessionSummary extends RecordBase {
  format: SessionFormat;
  courts: number;
  roundCount: number;
  /** The players who are present. */
  names: string[];
}

export function summarizeSession(session: Session): SessionSummary {
  const { id, createdAt, updatedAt, copyOf, format, courts, rounds, roster } = session;
  const names = roster.filter(({ active }) => active).map(({ name }) => name);
  return { id, createdAt, updatedAt, copyOf, format, courts, roundCount: rounds.length, names };
}

/** A different label for every player: the second Ken is "Ken (2)". */
export function displayNames(roster: readonly Pick<RosterEntry, 'id' | 'name'>[]): Record<string, string> {
  const taken = new Set<string>();
  return Object.fromEntries(
    roster.map(({ id, name }) => {
      let label = name;
      for (let number = 2; taken.has(comparable(label)); number++) label = `${name} (${number})`;
      taken.add(comparable(label));
      return [id, label];
    }),
  );
}
