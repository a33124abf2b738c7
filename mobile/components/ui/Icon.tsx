import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ComponentProps, type ReactElement } from 'react';
import { useTheme } from '@/hooks/useTheme';
import { Path, Svg } from '@/lib/svgShapes';

export type IconName = ComponentProps<typeof Ionicons>['name'] | 'pickleball' | 'pickleball-outline';

const circle = (x: number, y: number, radius: number): string =>
  `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0z`;
const RING_OF_HOLES = [0, 1, 2, 3, 4, 5].map((hole) =>
  circle(12 + 6 * Math.sin((hole * Math.PI) / 3), 12 + 6 * Math.cos((hole * Math.PI) / 3), 1.6),
);
export const BALL = [circle(12, 12, 11), circle(12, 12, 1.7), ...RING_OF_HOLES].join('');
/** Ionicons has no pickleball. */
const BALLS = { pickleball: BALL, 'pickleball-outline': BALL + circle(12, 12, 9.4) };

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
  if (name === 'pickleball' || name === 'pickleball-outline') {
    return (
      <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
        <Path d={BALLS[name]} fillRule="evenodd" fill={color ?? theme.text} />
      </Svg>
    );
  }
  return <Ionicons name={name} size={size} color={color ?? theme.text} aria-hidden />;
});
