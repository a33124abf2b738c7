import {
  MATCH_FORMAT,
  MATCH_RULES,
  packMatch,
  storedMatchSchema,
  unpackMatch,
  upgradeMatchFrom1,
} from '../scoring/schema';
import { canRedo, redo } from '../scoring/log';
import { summarizeMatch, type Match, type MatchSummary } from '../scoring/match';
import type { RecordKind } from './recordKind';

/** By hand rather than with zod, which is too slow for a page of matches at each start-up. */
function isSummary(stored: unknown): stored is MatchSummary {
  const { id, createdAt, status, setup, players, games } = (stored ?? {}) as Partial<MatchSummary>;
  return (
    typeof id === 'string' &&
    typeof createdAt === 'number' &&
    typeof status === 'string' &&
    typeof setup?.type === 'string' &&
    Array.isArray(players) &&
    players.every((player) => typeof player?.name === 'string') &&
    Array.isArray(games) &&
    games.every((game) => typeof game?.a === 'number' && typeof game.b === 'number')
  );
}

/** What Redo can put back is held too. */
function continues(later: Match, earlier: Match): boolean {
  const opening = ({ setup, players, log }: Match): string =>
    JSON.stringify([
      setup,
      players.filter((_, player) => earlier.players[player]?.name),
      log.slice(0, earlier.log.length),
    ]);
  return opening(later) === opening(earlier) || (canRedo(later) && continues(redo(later), earlier));
}

export const matchKind: RecordKind<Match, MatchSummary> = {
  name: 'match',
  versions: { format: MATCH_FORMAT, rules: MATCH_RULES },
  upgrades: { 1: upgradeMatchFrom1 },
  pack: packMatch,
  open: (stored) => unpackMatch(storedMatchSchema.parse(stored)),
  summarize: summarizeMatch,
  isSummary,
  continues,
};
