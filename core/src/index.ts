export { scoreMatch } from './scoring/scoreMatch';
export type { MatchEvent, MatchSetup, MatchState } from './scoring/types';
export { nextRound } from './pairing/nextRound';
export type { CourtGame, PairingInput, RosterEntry, Round, SessionFormat } from './pairing/types';
