import { COURT, NET_TAPE } from '@pickleball/core/analysis/court';
import { memo, type ReactElement, type ReactNode } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { turnOf, type CourtView } from './courtView';

const { width: WIDTH, length: LENGTH, kitchen: KITCHEN } = COURT;
const NET = LENGTH / 2;
const LINES = [
  `M0 0H${WIDTH}V${LENGTH}H0Z`,
  `M0 ${NET - KITCHEN}H${WIDTH}M0 ${NET + KITCHEN}H${WIDTH}`,
  `M${WIDTH / 2} 0V${NET - KITCHEN}M${WIDTH / 2} ${NET + KITCHEN}V${LENGTH}`,
].join('');

/**
 * A true-scale court on ground that fills the view (see `fitCourt`). Children are SVG in court inches (see `toInches`),
 * and turn with the court. Views laid over it are placed with `toScreen`.
 */
export function CourtSurface({ view, children }: { view: CourtView; children?: ReactNode }): ReactElement {
  const { court } = useTheme();
  const { width, height, scale } = view;
  const transform = `translate(${width / 2} ${height / 2}) rotate(${turnOf(view)}) scale(${scale}) translate(${-WIDTH / 2} ${-NET})`;
  return (
    <Svg width={width} height={height}>
      <Rect width={width} height={height} rx={RADIUS.card} fill={court.margin} />
      <G transform={transform}>
        <Markings />
        {children}
      </G>
    </Svg>
  );
}

const Markings = memo(function Markings(): ReactElement {
  const { court } = useTheme();
  const { halfWidth, overhang } = NET_TAPE;
  return (
    <>
      <Rect width={WIDTH} height={LENGTH} fill={court.surface} />
      <Rect y={NET - KITCHEN} width={WIDTH} height={2 * KITCHEN} fill={court.kitchen} />
      <Path d={LINES} fill="none" stroke={court.line} strokeWidth={2} />
      <Rect
        x={-overhang}
        y={NET - halfWidth}
        width={WIDTH + 2 * overhang}
        height={2 * halfWidth}
        rx={4}
        fill={court.net}
        fillOpacity={0.8}
      />
      <Path d={`M${-overhang} ${NET}H${WIDTH + overhang}`} stroke={court.line} strokeWidth={3} />
    </>
  );
});
