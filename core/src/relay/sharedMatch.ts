import type { Match } from '../scoring/match';
import { packMatch, type StoredMatch } from '../scoring/schema';
import type { MatchEvent } from '../scoring/types';

const withoutShots = (event: MatchEvent): MatchEvent =>
  event.kind === 'rally' ? { kind: 'rally', winnerTeam: event.winnerTeam, at: event.at } : event;

/** All that another screen is told of a match: names and scores, and nothing of accounts, sessions or shots. */
export function shareMatch({ id, createdAt, updatedAt, setup, mode, players, log }: Match): StoredMatch {
  return packMatch({
    id,
    createdAt,
    updatedAt,
    setup,
    mode,
    players: players.map(({ name }) => ({ name })),
    log: log.map(withoutShots),
  });
}

/** A match from before devices were named can be scored anywhere. */
export function isScoredElsewhere(
  { recorderId }: Pick<Match, 'recorderId'>,
  deviceId: string | undefined,
): boolean {
  return recorderId !== undefined && recorderId !== deviceId;
}

/** The stored match, brought up to what was last seen of it live, which is ahead of sync. */
export function withSeen(stored: Match, seen: Match | undefined): Match {
  if (!seen || seen.updatedAt <= stored.updatedAt) return stored;
  const { undone: _undone, ...match } = stored;
  return {
    ...match,
    players: seen.players.map((player, index) => {
      const own = stored.players[index];
      return own?.name === player.name ? own : player;
    }),
    log: seen.log.map((event, index) => {
      const own = stored.log[index];
      const isSameRally =
        own?.kind === 'rally' &&
        event.kind === 'rally' &&
        own.at === event.at &&
        own.winnerTeam === event.winnerTeam;
      return isSameRally ? own : event;
    }),
  };
}

export function withRecorder(match: Match, recorderId: string): Match {
  return match.recorderId === recorderId ? match : { ...match, recorderId };
}
