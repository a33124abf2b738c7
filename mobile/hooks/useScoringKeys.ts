import { other } from '@pickleball/core/scoring/teams';
import type { MatchState } from '@pickleball/core/scoring/types';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { listenForScoringKeys } from '@/lib/scoringKeys';
import { scoreRally } from '@/slices/matchActions';
import { undoLast } from '@/slices/undoSlice';
import { usePanelOrder } from './usePanelOrder';
import { useAppDispatch } from './useStore';

export function useScoringKeys(matchId: string, state: MatchState): void {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const { firstTeam } = usePanelOrder(matchId, state.firstEndTeam);
  useEffect(() => {
    if (!isFocused) return;
    return listenForScoringKeys((action) => {
      if (action === 'undo') dispatch(undoLast(matchId));
      else
        dispatch(scoreRally(matchId, { winnerTeam: action === 'firstPanel' ? firstTeam : other(firstTeam) }));
    });
  }, [dispatch, isFocused, matchId, firstTeam]);
}
