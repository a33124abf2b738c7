import { comparable } from '@pickleball/core/common/text';
import { useMemo } from 'react';
import { matches } from '@/slices/scoringSlice';
import { useMemberSuggestions, type PlayerSuggestion } from '@/hooks/useMemberSuggestions';
import { useRecordList } from '@/hooks/useRecordList';

const MATCHES_CONSULTED = 100;

/** Who the pickers offer: the member and their partners, then the other names of recent matches, latest first. */
export function usePlayerSuggestions(): PlayerSuggestion[] {
  const { summaries } = useRecordList(matches);
  const members = useMemberSuggestions();
  return useMemo(() => {
    const players = [...members];
    const offered = new Set(members.map(({ name }) => comparable(name)));
    for (const { name } of summaries.slice(0, MATCHES_CONSULTED).flatMap((match) => match.players)) {
      if (name && !offered.has(comparable(name))) players.push({ name, label: name });
      offered.add(comparable(name));
    }
    return players;
  }, [summaries, members]);
}
