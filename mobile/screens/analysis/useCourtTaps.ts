import type { CourtPoint } from '@pickleball/core/analysis/court';
import type { Tap } from '@pickleball/core/analysis/markSchema';
import { isRepeat, type Touch } from '@pickleball/core/analysis/taps';
import { useRef, useState } from 'react';
import { playHaptic } from '@/lib/haptics';
import { newId } from '@/lib/ids';

export interface CourtTaps {
  /** Whether the next tap is a bounce. */
  isBounceNext: boolean;
  toggleBounce(): void;
  onTap(point: CourtPoint, touch: Touch): void;
}

/** Turns touches into hits, bounces and landings. `rally` names the one in play, which Bounce does not outlast. */
export function useCourtTaps(rally: number, send: (tap: Tap) => void): CourtTaps {
  const [bounceIn, setBounceIn] = useState<number>();
  const last = useRef<{ touch: Touch; landing?: Tap }>(undefined);
  const isBounceNext = bounceIn === rally;
  if (bounceIn !== undefined && !isBounceNext) setBounceIn(undefined);

  function onTap(point: CourtPoint, touch: Touch): void {
    const previous = last.current;
    if (previous && isRepeat(previous.touch, touch)) {
      // A third tap on the spot is a slip, not the start of the next rally.
      last.current = { touch };
      if (previous.landing) send(previous.landing);
      return;
    }
    const id = newId();
    last.current = { touch, landing: { id: newId(), kind: 'land', takesBack: id, ...point } };
    setBounceIn(undefined);
    playHaptic('selection');
    send({ id, kind: isBounceNext ? 'bounce' : 'hit', ...point });
  }

  return { isBounceNext, toggleBounce: () => setBounceIn(isBounceNext ? undefined : rally), onTap };
}
