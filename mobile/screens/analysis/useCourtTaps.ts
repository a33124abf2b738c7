import type { CourtPoint } from '@pickleball/core/analysis/court';
import type { RallyMark, SpotMark } from '@pickleball/core/analysis/marks';
import { isRepeat, landingOf, type Touch } from '@pickleball/core/analysis/taps';
import { useRef, useState } from 'react';
import { playHaptic } from '@/lib/haptics';
import { newId } from '@/lib/ids';

export type Spot = Pick<SpotMark, 'id' | 'kind' | 'x' | 'y'>;

export interface CourtTaps {
  /** Whether the next tap is a bounce. */
  isBounceNext: boolean;
  toggleBounce(): void;
  onTap(point: CourtPoint, touch: Touch): void;
}

/** Turns taps into marks. `stamp` adds who made one and when, or declines it. */
export function useCourtTaps<Stamped extends SpotMark>(
  stamp: (spot: Spot) => RallyMark<Stamped> | undefined,
  onMark: (mark: RallyMark<Stamped>) => void,
): CourtTaps {
  const [isBounceNext, setBounceNext] = useState(false);
  const last = useRef<{ touch: Touch; single?: RallyMark<Stamped> }>(undefined);

  function onTap(point: CourtPoint, touch: Touch): void {
    const previous = last.current;
    if (previous && isRepeat(previous.touch, touch)) {
      // A third tap on the spot is a slip, not the start of the next rally.
      last.current = { touch };
      if (previous.single) onMark(landingOf(previous.single, newId()));
      return;
    }
    const single = stamp({ id: newId(), kind: isBounceNext ? 'bounce' : 'hit', ...point });
    last.current = { touch, single };
    if (!single) return;
    setBounceNext(false);
    playHaptic('selection');
    onMark(single);
  }

  return { isBounceNext, toggleBounce: () => setBounceNext(!isBounceNext), onTap };
}
