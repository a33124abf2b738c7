import * as Haptics from 'expo-haptics';

const PATTERNS = {
  selection: () => Haptics.selectionAsync(),
  point: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  serveChange: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  game: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};
export type Haptic = keyof typeof PATTERNS;

export function playHaptic(haptic: Haptic): void {
  // A device without a motor has nothing to report to the user.
  PATTERNS[haptic]().catch(() => undefined);
}
