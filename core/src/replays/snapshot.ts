import { packLog, unpackLog, upgradeLogFrom1, type StoredLog } from '../scoring/logSchema';
import type { Match } from '../scoring/match';
import { MATCH_RULES } from '../scoring/schema';
import { scoreMatch } from '../scoring/scoreMatch';
import { isRallyStep, timeline } from '../scoring/timeline';
import type { MatchEvent, MatchSetup, Points, Team } from '../scoring/types';

/** All that a replay is made from. A match is one; so is an opened snapshot, whose players have no names. */
export type Replayable = Pick<Match, 'setup' | 'players' | 'log'>;

/** All that the public gets of a match. */
export interface Snapshot {
  /** Absent on one published under rules 1. */
  rules?: number;
  setup: MatchSetup;
  log: StoredLog;
}

/** What a feed card and a link preview show. */
export interface MatchResult {
  setup: MatchSetup;
  games: Points[];
  winner: Team | null;
}

export function isPublishable({ setup, log }: Replayable): boolean {
  return scoreMatch(setup, log).ending !== null && timeline(setup, log).some(isRallyStep);
}

/** Every field is copied by name, so one added to matches later stays private until it is listed here. */
export function snapshotOf({ setup, log }: Replayable): Snapshot {
  const { type, target, bestOf, scoring, firstServingTeam } = setup;
  return {
    rules: MATCH_RULES,
    setup: { type, target, bestOf, scoring, firstServingTeam },
    log: packLog(log.flatMap(publicEvent), 0),
  };
}

export function openSnapshot({ rules, setup, log }: Snapshot): Replayable {
  return { setup, players: [], log: unpackLog(rules ? log : upgradeLogFrom1(log), 0) };
}

export function resultOf({ setup, log }: Replayable): MatchResult {
  const { games, winner } = scoreMatch(setup, log);
  return { setup, games: games.map(pointsOf), winner };
}

/** The title offered for a replay, such as `11–7, 9–11, 11–4`. */
export function scoreLine(games: readonly Points[]): string {
  return games.map(({ a, b }) => `${a}–${b}`).join(', ');
}

function pointsOf({ a, b }: Points): Points {
  return { a, b };
}

function publicEvent(event: MatchEvent): MatchEvent | [] {
  const { kind } = event;
  switch (kind) {
    case 'rally': {
      const shots = event.shots?.map(
        ({ player, kind, x, y }) => ({ player, kind, x, y, source: 'recorder' }) as const,
      );
      return { kind, winnerTeam: event.winnerTeam, endReason: event.endReason, shots };
    }
    case 'correction': {
      const { a, b, serverPlayer, serverNumber, startingServers, firstServingTeam, movesEnds } = event;
      const earlierGames = event.earlierGames?.map(pointsOf);
      const serve = { serverPlayer, serverNumber, startingServers, firstServingTeam };
      return { kind, a, b, ...serve, earlierGames, movesEnds };
    }
    case 'result':
      return { kind, games: event.games.map(pointsOf), firstServingTeam: event.firstServingTeam };
    case 'lineup': {
      const { startingServers, firstServingTeam, firstEndTeam } = event;
      return { kind, startingServers, firstServingTeam, firstEndTeam };
    }
    case 'earlyEnd':
      return { kind, retiringTeam: event.retiringTeam };
    case 'nextGame':
      return { kind };
    case 'timeout':
      return [];
  }
}
