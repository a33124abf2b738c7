import { other } from './teams';
import type { Team } from './types';

const REMEMBERED_MATCHES = 20;

/** How one device shows its recent matches. Each choice names its match, so none carries into the next. */
export interface PanelChoices {
  pinnedMatchIds: string[];
  swappedMatchIds: string[];
}

export interface PanelOrder {
  /** The team on the top or left panel. */
  firstTeam: Team;
  isPinned: boolean;
}

/** Panels follow the teams' ends, unless pinned, and can be swapped for where the phone hangs. */
export function panelOrder(choices: PanelChoices, matchId: string, firstEndTeam: Team): PanelOrder {
  const isPinned = choices.pinnedMatchIds.includes(matchId);
  const unswapped = isPinned ? 0 : firstEndTeam;
  return { firstTeam: choices.swappedMatchIds.includes(matchId) ? other(unswapped) : unswapped, isPinned };
}

/** The choices that give a match the wanted order. */
export function choosePanelOrder(
  choices: PanelChoices,
  matchId: string,
  firstEndTeam: Team,
  { firstTeam, isPinned }: PanelOrder,
): PanelChoices {
  function listed(ids: string[], isListed: boolean): string[] {
    const others = ids.filter((id) => id !== matchId).slice(-REMEMBERED_MATCHES);
    return isListed ? [...others, matchId] : others;
  }
  return {
    pinnedMatchIds: listed(choices.pinnedMatchIds, isPinned),
    swappedMatchIds: listed(choices.swappedMatchIds, firstTeam !== (isPinned ? 0 : firstEndTeam)),
  };
}
