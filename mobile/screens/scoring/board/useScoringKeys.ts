import { other } from '@pickleball/core/scoring/teams';
import type { Team } from '@pickleball/core/scoring/types';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { listenForScoringKeys } from '@/lib/scoringKeys';
import { scoreRally, undoLast } from '@/slices/scoringSlice';
import { useAppDispatch } from '@/hooks/useStore';

export function useScoringKeys(matchId: string, firstTeam: Team): void {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    return listenForScoringKeys((action) => {
      if (action === 'undo') dispatch(undoLast(matchId));
      else
        dispatch(scoreRally(matchId, { winnerTeam: action === 'firstPanel' ? firstTeam : other(firstTeam) }));
    });
  }, [dispatch, isFocused, matchId, firstTeam]);
}
