import { comparable } from '@pickleball/core/schemas/text';
import type { PlayerRef } from '@pickleball/core/scoring/match';
import { useMemo } from 'react';
import { matches } from '@/slices/matchesSlice';
import { useRecordList } from './useRecordList';

const MATCHES_CONSULTED = 100;

/** Who the match and session pickers offer: the names of recent matches, latest first. */
export function usePlayerSuggestions(): PlayerRef[] {
  const { summaries } = useRecordList(matches);
  return useMemo(() => {
    const players = new Map<string, PlayerRef>();
    for (const { name } of summaries.slice(0, MATCHES_CONSULTED).flatMap((match) => match.players)) {
      if (name && !players.has(comparable(name))) players.set(comparable(name), { name });
    }
    return [...players.values()];
  }, [summaries]);
}
