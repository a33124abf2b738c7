import { expect, test } from 'vitest';
import { choosePanelOrder, panelOrder } from './panelOrder';
import { other, TEAMS } from './teams';

const NONE = { pinnedMatchIds: [], swappedMatchIds: [] };

test('a chosen order shows at once, follows the ends unless pinned, and reaches no other match', () => {
  for (const end of TEAMS)
    for (const firstTeam of TEAMS)
      for (const isPinned of [false, true]) {
        const choices = choosePanelOrder(NONE, 'this', end, { firstTeam, isPinned });
        expect(panelOrder(choices, 'this', end)).toEqual({ firstTeam, isPinned });
        expect(panelOrder(choices, 'this', other(end)).firstTeam).toBe(
          isPinned ? firstTeam : other(firstTeam),
        );
        expect(panelOrder(choices, 'next', end)).toEqual({ firstTeam: end, isPinned: false });
      }
});
