import { LIMITS } from '@pickleball/core/common/limits';
import type { Match } from '@pickleball/core/scoring/match';
import type { MatchEvent, RallyEvent } from '@pickleball/core/scoring/types';
import { t } from 'i18next';
import { stateOf } from '@/lib/matchState';
import { showError } from '@/lib/toast';
import type { AppThunk } from '@/store';
import { matches } from './scoringSlice';

export type NewMatch = Pick<Match, 'setup' | 'mode' | 'players' | 'sessionId'>;

/** Returns the new match's id. */
export function startMatch(fields: NewMatch): AppThunk<string> {
  return matches.create({ ...fields, log: [] });
}

function withEvent(match: Match, event: MatchEvent): Match {
  if (match.log.length < LIMITS.eventsPerMatch)
    return { ...match, log: [...match.log, { ...event, at: Date.now() }] };
  showError(t('scoring.eventLimit', { limit: LIMITS.eventsPerMatch }));
  return match;
}

export function appendEvent(id: string, event: MatchEvent): AppThunk {
  return matches.update(id, (match) => withEvent(match, event));
}

/** A tap that arrives after a game's last point is a stray one, and is dropped. */
export function scoreRally(id: string, rally: Omit<RallyEvent, 'kind'>): AppThunk {
  return matches.update(id, (match) => {
    const { betweenGames, ending } = stateOf(match);
    return betweenGames || ending ? match : withEvent(match, { kind: 'rally', ...rally });
  });
}

export function switchToAnalysis(id: string): AppThunk {
  return matches.update(id, (match) => ({ ...match, mode: 'analysis' }));
}
