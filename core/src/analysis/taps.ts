import { COURT, fromInches, toInches, type CourtPoint } from './court';

export const DOUBLE_TAP = { milliseconds: 300, screenPoints: 24 } as const;

/** A touch on the screen, timed by any steady clock. */
export interface Touch {
  x: number;
  y: number;
  time: number;
}

export function isRepeat(previous: Touch, touch: Touch): boolean {
  return (
    touch.time - previous.time <= DOUBLE_TAP.milliseconds &&
    Math.hypot(touch.x - previous.x, touch.y - previous.y) <= DOUBLE_TAP.screenPoints
  );
}

/** The nearest point that can be stored, so that a shot is judged where its replay will show it. */
export function storablePoint(point: CourtPoint): CourtPoint {
  const { x, y } = toInches(point);
  const clamp = (inches: number, size: number): number => Math.min(Math.max(inches, -size), 2 * size);
  return fromInches({ x: clamp(x, COURT.width), y: clamp(y, COURT.length) });
}
