export { scoreMatch } from './scoring/scoreMatch';
export type { MatchEvent, MatchSetup, MatchState } from './scoring/types';
