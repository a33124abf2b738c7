import { other } from '@pickleball/core/scoring/teams';
import type { Team } from '@pickleball/core/scoring/types';
import { preferencesChanged } from '@/slices/preferencesSlice';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';

const REMEMBERED_MATCHES = 20;

export interface PanelOrder {
  /** The team on the top or left panel. */
  firstTeam: Team;
  isPinned: boolean;
  swap(): void;
  togglePinned(): void;
}

/** Panels follow the teams' physical ends, unless pinned, and can be swapped for where the phone hangs. */
export function usePanelOrder(matchId: string, firstEndTeam: Team): PanelOrder {
  const dispatch = useAppDispatch();
  const isPinned = useAppSelector(({ preferences }) => preferences.pinPanels);
  const swappedIds = useAppSelector(({ preferences }) => preferences.swappedMatchIds);
  const unswapped = (pinned: boolean): Team => (pinned ? 0 : firstEndTeam);
  const firstTeam = swappedIds.includes(matchId) ? other(unswapped(isPinned)) : unswapped(isPinned);

  function show(team: Team, pinPanels: boolean): void {
    const others = swappedIds.filter((id) => id !== matchId).slice(-REMEMBERED_MATCHES);
    dispatch(
      preferencesChanged({
        pinPanels,
        swappedMatchIds: team === unswapped(pinPanels) ? others : [...others, matchId],
      }),
    );
  }

  return {
    firstTeam,
    isPinned,
    swap: () => show(other(firstTeam), isPinned),
    togglePinned: () => show(firstTeam, !isPinned),
  };
}
