import type { FlowPoint } from '@pickleball/core/analysis/matchStats';
import { TEAMS } from '@pickleball/core/scoring/teams';
import type { Team } from '@pickleball/core/scoring/types';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Line, Polyline, Text } from 'react-native-svg';
import { DRAWING_FONT } from '@/components/share/DrawnLines';
import type { Theme } from '@/constants/theme';

const HEIGHT = 150;
const PLOT = { left: 24, rightMargin: 12, top: 10, bottom: 128 } as const;

/** Team B's line is dashed, so the two differ by more than colour. */
export function TeamLine({
  team,
  points,
  theme,
}: {
  team: Team;
  points: string;
  theme: Theme;
}): ReactElement {
  return (
    <Polyline
      points={points}
      fill="none"
      stroke={theme.teams[team].color}
      strokeWidth={3}
      strokeLinejoin="round"
      strokeDasharray={team === 1 ? '6 4' : undefined}
    />
  );
}

function ticks(highest: number): number[] {
  return [...new Set([0, Math.round(highest / 2), highest])];
}

interface FlowChartProps {
  points: FlowPoint[];
  /** Stops the lines after this many rallies, and keeps the whole game's axes. */
  upTo?: number;
  theme: Theme;
}

/** One game's points against its rallies. It is drawn at its real width, so its labels keep their size. */
export function FlowChart({ points, upTo = Infinity, theme }: FlowChartProps): ReactElement {
  const [width, setWidth] = useState(300);
  const right = width - PLOT.rightMargin;
  const rallies = Math.max(1, points.at(-1)!.rally);
  const highest = Math.max(1, ...points.map(({ a, b }) => Math.max(a, b)));
  const x = (rally: number): number => PLOT.left + ((right - PLOT.left) * rally) / rallies;
  const y = (score: number): number => PLOT.bottom - ((PLOT.bottom - PLOT.top) * score) / highest;
  const drawn = points.filter(({ rally }) => rally <= upTo);
  const label = { fill: theme.muted, fontSize: 12, fontFamily: DRAWING_FONT };
  return (
    <View onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}>
      <Svg width="100%" height={HEIGHT}>
        {ticks(highest).map((score) => (
          <G key={score}>
            <Line x1={PLOT.left} x2={right} y1={y(score)} y2={y(score)} stroke={theme.border} />
            <Text {...label} x={PLOT.left - 6} y={y(score) + 4} textAnchor="end">
              {String(score)}
            </Text>
          </G>
        ))}
        {ticks(rallies).map((rally) => (
          <Text {...label} key={rally} x={x(rally)} y={PLOT.bottom + 18} textAnchor="middle">
            {String(rally)}
          </Text>
        ))}
        {TEAMS.map((team) => (
          <TeamLine
            key={team}
            team={team}
            theme={theme}
            points={drawn.map(({ rally, a, b }) => `${x(rally)},${y(team === 0 ? a : b)}`).join(' ')}
          />
        ))}
      </Svg>
    </View>
  );
}
