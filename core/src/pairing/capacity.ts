import { activeEntrants, entrantsPerCourt } from './entrants';
import type { PairingInput } from './types';

export interface RoundCapacity {
  courtsUsed: number;
  /** Players, not pairs. Those who need a partner sit out too, and are counted. */
  restingCount: number;
  needingPartner: string[];
  /** True when the rest rule would split the roster into groups that never meet. */
  canMixGroups: boolean;
}

type Courts = Pick<PairingInput, 'courts' | 'closedCourts'>;

/** The numbers of the courts that can be played on. */
export function openCourts({ courts, closedCourts = [] }: Courts): number[] {
  return Array.from({ length: courts }, (_, index) => index + 1).filter(
    (court) => !closedCourts.includes(court),
  );
}

export function roundCapacity(input: Courts & Pick<PairingInput, 'format' | 'roster'>): RoundCapacity {
  const { format, roster } = input;
  const entrants = activeEntrants(format, roster);
  const courtsUsed = Math.min(
    openCourts(input).length,
    Math.floor(entrants.length / entrantsPerCourt(format)),
  );
  const places = courtsUsed * entrantsPerCourt(format);
  const entered = new Set(entrants.flat());
  const needingPartner = roster.filter(({ id, active }) => active && !entered.has(id)).map(({ id }) => id);
  return {
    courtsUsed,
    restingCount: (entrants.length - places) * (format === 'fixed' ? 2 : 1) + needingPartner.length,
    needingPartner,
    canMixGroups: places > 0 && entrants.length > places && entrants.length % places === 0,
  };
}
