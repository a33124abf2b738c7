import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

export interface TapSurfaceProps {
  label: string;
  onTap(): void;
  /** Styles that mean the same to React Native and to CSS. */
  frame: { backgroundColor: string; borderRadius: number; borderColor?: string; borderWidth?: number };
  children: ReactNode;
  testID?: string;
}

/** Counts every completed tap once, however quick or slow, and two fingers as one. */
export function TapSurface({ label, onTap, frame, ...props }: TapSurfaceProps): ReactElement {
  return (
    <Pressable
      {...props}
      role="button"
      aria-label={label}
      onPress={onTap}
      style={({ pressed }) => [styles.surface, frame, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, minWidth: 0, overflow: 'hidden' },
  pressed: { opacity: 0.8 },
});
