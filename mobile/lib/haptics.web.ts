import type { Haptic } from './haptics';

const PATTERNS: Record<Haptic, number[]> = {
  selection: [],
  point: [30],
  serveChange: [25, 70, 25],
  game: [60, 60, 60, 60, 160],
};

export function playHaptic(haptic: Haptic): void {
  if ('vibrate' in navigator) navigator.vibrate(PATTERNS[haptic]);
}
