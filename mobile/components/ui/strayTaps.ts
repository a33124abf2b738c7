import { useLayoutEffect, useRef } from 'react';
import { Platform, type GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_MS = 500;
const SAME_SPOT = 44;
const TOGETHER_MS = 80;

interface Point {
  x: number;
  y: number;
}

/** Where in the window a finger was, and when it landed and lifted. */
export interface Tap extends Point {
  landedAt: number;
  liftedAt: number;
}

export interface TapRules {
  /** Controls with the same action are one control to a finger, as Undo is on the board and on a result. */
  action?: string;
  /** A double tap counts once, although the control stays as it is. */
  once?: boolean;
}

type Box = Pick<DOMRect, 'left' | 'right' | 'top' | 'bottom'>;
type CountedTap = Tap & { control: object | string };

/** One hand serves every screen, so the last tap outlives the control that took it. */
let lastTap: CountedTap | undefined;

/** A busy browser hands over a tap late, to whatever has appeared by then, so the tap's own time decides. */
export function timeOf(event: GestureResponderEvent): number {
  return Platform.OS === 'web' ? event.timeStamp : performance.now();
}

export function covers({ left, right, top, bottom }: Box, { x, y }: Point): boolean {
  return x >= left && x <= right && y >= top && y <= bottom;
}

function isDoubleTap(first: Tap, second: Tap): boolean {
  return (
    Math.abs(second.landedAt - first.liftedAt) < DOUBLE_TAP_MS &&
    Math.hypot(second.x - first.x, second.y - first.y) < SAME_SPOT
  );
}

/** A finger that rested through the whole of a counted tap, or came down together with it. */
function isExtraFinger(counted: Tap, finger: Tap): boolean {
  const lag = finger.landedAt - counted.landedAt;
  const overlap = counted.liftedAt - finger.landedAt;
  return finger.liftedAt >= counted.liftedAt && lag < TOGETHER_MS && overlap > Math.max(lag, 0);
}

/**
 * Returns the test that a control puts each tap to. The second half of a double tap fails it when the control
 * has come under the finger since the first: by appearing, moving, being uncovered or changing its `meaning`.
 * `measure` tells a neighbour that stood beside the first tap all along, whose tap counts.
 */
export function useTapCounts(
  meaning: string | undefined,
  { action, once }: TapRules = {},
): (tap: Tap, measure?: () => Box) => boolean {
  const shown = useRef<{ after?: CountedTap }>({});
  useLayoutEffect(() => {
    shown.current = { after: lastTap };
  }, [meaning]);

  return (tap, measure) => {
    const control = action ?? shown.current;
    if (lastTap && isExtraFinger(lastTap, tap)) return false;
    if (lastTap && isDoubleTap(lastTap, tap)) {
      const isStray =
        control === lastTap.control
          ? once
          : shown.current.after === lastTap || !measure || covers(measure(), lastTap);
      if (isStray) return false;
    }
    remember({ ...tap, control });
    return true;
  };
}

function remember(tap: CountedTap): void {
  lastTap = tap;
}
