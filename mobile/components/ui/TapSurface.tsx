import type { ReactElement, ReactNode } from 'react';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';

export interface TapSurfaceProps {
  label: string;
  onTap(): void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
  testID?: string;
}

/** Counts every completed tap once, however quick or slow, and two fingers as one. */
export function TapSurface({ label, onTap, style, ...props }: TapSurfaceProps): ReactElement {
  return (
    <Pressable
      {...props}
      role="button"
      aria-label={label}
      onPress={onTap}
      style={({ pressed }) => [style, pressed && { opacity: 0.8 }]}
    />
  );
}
