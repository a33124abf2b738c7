import { toInches, type CourtPoint } from '@pickleball/core/analysis/court';
import type { Play, Serve } from '@pickleball/core/analysis/judgeRally';
import { teamOf } from '@pickleball/core/scoring/teams';
import type { ReactElement } from 'react';
import { Circle, G, Polyline, Text } from 'react-native-svg';
import { turnOf, type CourtView } from '@/components/court/courtView';
import { useTheme } from '@/hooks/useTheme';
import { distinctInitials } from '@/lib/initials';

/** A long rally would hide the court under its own trail. */
const SHOTS_DRAWN = 8;

/** The players where they last hit, and the ball's way there. Drawn in court inches. */
export function RallyDrawing({
  view,
  serve,
  play,
  names,
}: {
  view: CourtView;
  serve: Serve;
  play: Play;
  names: string[];
}): ReactElement {
  const { court, teams } = useTheme();
  const initials = distinctInitials(names);
  const trail = play.shots.slice(-SHOTS_DRAWN);
  const firstDrawn = play.shots.length - trail.length;
  const uprightAt = (point: CourtPoint): string => {
    const { x, y } = toInches(point);
    return `translate(${x} ${y}) rotate(${-turnOf(view)})`;
  };
  return (
    <>
      <Polyline
        points={trail.map(toInches).flatMap(({ x, y }) => [x, y])}
        fill="none"
        stroke={court.ball}
        strokeWidth={2}
        strokeDasharray="6 5"
      />
      {trail.map((shot, index) => (
        <Circle
          key={firstDrawn + index}
          cx={toInches(shot).x}
          cy={toInches(shot).y}
          r={7}
          fill={
            shot.kind === 'bounce' || shot.kind === 'land'
              ? court.ball
              : teams[teamOf(serve.type, shot.player)].color
          }
          stroke={court.line}
          strokeWidth={1.5}
          testID={`shot-${shot.kind}-${shot.source}`}
        />
      ))}
      {play.positions.map((point, player) => {
        const { color, onColor } = teams[teamOf(serve.type, player)];
        const isHitter = player === play.hitter;
        return (
          <G key={player} transform={uprightAt(point)} testID={`court-player-${player}`}>
            <Circle
              r={18}
              fill={color}
              stroke={isHitter ? court.ball : court.line}
              strokeWidth={isHitter ? 6 : 2}
            />
            <Text
              y={5.5}
              fontSize={16}
              fontWeight="700"
              fontFamily="sans-serif"
              textAnchor="middle"
              fill={onColor}
            >
              {initials[player]}
            </Text>
          </G>
        );
      })}
    </>
  );
}
