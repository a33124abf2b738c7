import { COURT, seenFrom, type CourtPoint, type End } from '@pickleball/core/analysis/court';

/** The least ground shown around the court, in inches, so that out balls have somewhere to land. */
const MARGIN = { side: 36, back: 44 };

/** How the court lies in a box on the screen. */
export interface CourtView {
  width: number;
  height: number;
  /** Drawn at the bottom, or at the left when `sideways`. */
  nearEnd: End;
  sideways: boolean;
  /** Screen points per inch. */
  scale: number;
}

/** The largest true-scale court that fits the box, centred, and on its side when the box is wide. */
export function fitCourt(width: number, height: number, nearEnd: End = 0): CourtView {
  const sideways = width > height;
  const [across, along] = sideways ? [height, width] : [width, height];
  const scale = Math.min(across / (COURT.width + 2 * MARGIN.side), along / (COURT.length + 2 * MARGIN.back));
  return { width, height, nearEnd, sideways, scale };
}

/** Degrees clockwise from the court as it is stored to the court as it is shown. */
export function turnOf({ nearEnd, sideways }: CourtView): number {
  return nearEnd * 180 + (sideways ? 90 : 0);
}

export function toScreen(view: CourtView, point: CourtPoint): { x: number; y: number } {
  const { x, y } = seenFrom(view.nearEnd, point);
  const across = (x - 0.5) * COURT.width * view.scale;
  const along = (y - 0.5) * COURT.length * view.scale;
  return view.sideways
    ? { x: view.width / 2 - along, y: view.height / 2 + across }
    : { x: view.width / 2 + across, y: view.height / 2 + along };
}

export function toCourt(view: CourtView, screen: { x: number; y: number }): CourtPoint {
  const right = screen.x - view.width / 2;
  const down = screen.y - view.height / 2;
  const [across, along] = view.sideways ? [down, -right] : [right, down];
  return seenFrom(view.nearEnd, {
    x: 0.5 + across / view.scale / COURT.width,
    y: 0.5 + along / view.scale / COURT.length,
  });
}
