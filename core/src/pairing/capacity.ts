import { activeEntrants, entrantsPerCourt } from './entrants';
import type { PairingInput } from './types';

export interface RoundCapacity {
  courtsUsed: number;
  /** Players, not pairs. Those who need a partner are not counted. */
  restingCount: number;
  needingPartner: string[];
  /** True when the rest rule would split the roster into groups that never meet. */
  canMixGroups: boolean;
}

export function roundCapacity({
  format,
  courts,
  roster,
}: Pick<PairingInput, 'format' | 'courts' | 'roster'>): RoundCapacity {
  const entrants = activeEntrants(format, roster);
  const courtsUsed = Math.min(courts, Math.floor(entrants.length / entrantsPerCourt(format)));
  const places = courtsUsed * entrantsPerCourt(format);
  const entered = new Set(entrants.flat());
  return {
    courtsUsed,
    restingCount: (entrants.length - places) * (format === 'fixed' ? 2 : 1),
    needingPartner: roster.filter(({ id, active }) => active && !entered.has(id)).map(({ id }) => id),
    canMixGroups: places > 0 && entrants.length > places && entrants.length % places === 0,
  };
}
