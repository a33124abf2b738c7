import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ComponentProps, type ReactElement } from 'react';
import { useTheme } from '@/hooks/useTheme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

/** Decoration only: the control around it carries the label. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  color,
}: {
  name: IconName;
  size?: number;
  color?: string;
}): ReactElement {
  const theme = useTheme();
  return <Ionicons name={name} size={size} color={color ?? theme.text} aria-hidden />;
});
