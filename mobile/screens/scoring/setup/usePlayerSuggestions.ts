import { comparable } from '@pickleball/core/common/text';
import { playerLabel } from '@pickleball/core/scoring/teams';
import { useMemo } from 'react';
import { matches } from '@/slices/scoringSlice';
import { useMemberSuggestions, type PlayerSuggestion } from '@/hooks/useMemberSuggestions';
import { useRecordList } from '@/hooks/useRecordList';

const MATCHES_CONSULTED = 30;
/** "New partners" gives unnamed players these names. */
const UNNAMED = [0, 1, 2, 3].map((player) => playerLabel('doubles', player));

/** Who the pickers offer: the member and their partners, then the other names of recent matches, latest first. */
export function usePlayerSuggestions(): PlayerSuggestion[] {
  const { summaries } = useRecordList(matches, MATCHES_CONSULTED);
  const members = useMemberSuggestions();
  return useMemo(() => {
    const players = [...members];
    const offered = new Set([...UNNAMED, ...members.map(({ name }) => name)].map(comparable));
    for (const name of new Set(summaries.flatMap((match) => match.players.map((player) => player.name)))) {
      if (name && !offered.has(comparable(name))) players.push({ name, label: name });
      offered.add(comparable(name));
    }
    return players;
  }, [summaries, members]);
}
