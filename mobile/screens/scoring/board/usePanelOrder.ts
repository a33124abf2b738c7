import { choosePanelOrder, panelOrder, type PanelOrder } from '@pickleball/core/scoring/panelOrder';
import { other } from '@pickleball/core/scoring/teams';
import type { Team } from '@pickleball/core/scoring/types';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { preferencesChanged } from '@/slices/preferencesSlice';

interface Panels extends PanelOrder {
  swap(): void;
  togglePinned(): void;
  /** Takes back the change of ends that the panels just followed, and pins them. */
  stay(): void;
}

export function usePanelOrder(matchId: string, firstEndTeam: Team): Panels {
  const dispatch = useAppDispatch();
  const choices = useAppSelector(({ preferences }) => preferences);
  const { firstTeam, isPinned } = panelOrder(choices, matchId, firstEndTeam);
  const choose = (order: PanelOrder): void =>
    void dispatch(preferencesChanged(choosePanelOrder(choices, matchId, firstEndTeam, order)));
  return {
    firstTeam,
    isPinned,
    swap: () => choose({ firstTeam: other(firstTeam), isPinned }),
    togglePinned: () => choose({ firstTeam, isPinned: !isPinned }),
    stay: () => choose({ firstTeam: isPinned ? firstTeam : other(firstTeam), isPinned: true }),
  };
}
