export type SessionFormat = 'rotating' | 'fixed' | 'singles';

export interface RosterEntry {
  id: string;
  name: string;
  /** Set for a member, who came from the partner list or a plan. */
  userId?: string;
  active: boolean;
  /** In fixed pairs, the two active players who share this number are a team. */
  pairId?: number;
}

export interface CourtGame {
  /** Counted from 1. */
  court: number;
  teamA: string[];
  teamB: string[];
}

export interface Round {
  /** Counted from 1. */
  number: number;
  courts: CourtGame[];
  /** Fixed pairs are listed side by side. Players who need a partner are not listed. */
  resting: string[];
  /** Manual changes, oldest first, already applied above. They are outside the fairness count. */
  substitutions?: { out: string; in: string }[];
}

export interface PairingInput {
  format: SessionFormat;
  courts: number;
  /** The numbers of courts that are out of use. The others keep theirs. */
  closedCourts?: readonly number[];
  seed: number;
  roster: readonly RosterEntry[];
  rounds: readonly Round[];
  /** Where `canMixGroups` holds, treats everyone as tied whenever their games are equal. */
  mixGroups?: boolean;
}
