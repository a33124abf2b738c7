import { playerName } from '@pickleball/core/scoring/match';
import { other, playersOf, TEAMS } from '@pickleball/core/scoring/teams';
import type { PlayerIndex, Team } from '@pickleball/core/scoring/types';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';
import { useTheme } from '@/hooks/useTheme';
import { initials } from '@/lib/initials';
import { serveText } from '../matchText';
import { useLiveMatch } from './Live';

const LENGTH = 100;
const WIDTH = 68;

interface CourtDiagramProps {
  /** The team drawn at the top, or at the left when `sideways`. */
  firstTeam: Team;
  sideways: boolean;
  length: number;
}

/** Where everyone stands, with the serve drawn from the server to the receiver. */
export function CourtDiagram({ firstTeam, sideways, length }: CourtDiagramProps): ReactElement {
  const { match, state } = useLiveMatch();
  const theme = useTheme();
  const { type } = match.setup;

  function place(team: Team, player: PlayerIndex): { x: number; y: number } {
    const onRight = type === 'doubles' ? state.rightPlayers[team] === player : state.serveSide === 'R';
    const along = team === firstTeam ? 17 : LENGTH - 17;
    // Facing down the screen, a player's right is the screen's left. Sideways is a rotation of that, not a mirror.
    const across = onRight === (team === firstTeam) ? WIDTH / 4 : (3 * WIDTH) / 4;
    return sideways ? { x: along, y: WIDTH - across } : { x: across, y: along };
  }

  const from = place(state.servingTeam, state.serverPlayer);
  const to = place(other(state.servingTeam), state.receiverPlayer);
  const [width, height] = sideways ? [LENGTH, WIDTH] : [WIDTH, LENGTH];
  const lines = sideways
    ? `M50 0V${WIDTH}M36 0V${WIDTH}M64 0V${WIDTH}M0 34H36M64 34H100`
    : `M0 50H${WIDTH}M0 36H${WIDTH}M0 64H${WIDTH}M34 0V36M34 64V100`;
  return (
    <View accessible role="img" aria-label={serveText(match, state)} testID="court-diagram">
      <Svg
        width={(width * length) / LENGTH}
        height={(height * length) / LENGTH}
        viewBox={`0 0 ${width} ${height}`}
      >
        <Rect
          width={width}
          height={height}
          rx={6}
          fill={theme.tints.neutral.fill}
          stroke={theme.tints.neutral.border}
        />
        <Path d={lines} stroke={theme.muted} strokeOpacity={0.5} />
        <Path
          d={`M${from.x} ${from.y}L${to.x} ${to.y}`}
          stroke={theme.text}
          strokeWidth={2.5}
          strokeDasharray="4 3"
        />
        {TEAMS.flatMap((team) =>
          playersOf(type, team).map((player) => {
            const { x, y } = place(team, player);
            return (
              <G key={player}>
                <Circle
                  cx={x}
                  cy={y}
                  r={13}
                  fill={theme.teams[team].color}
                  stroke={theme.text}
                  strokeWidth={player === state.serverPlayer ? 4 : 0}
                />
                <Text
                  x={x}
                  y={y + 4.5}
                  fontSize={13}
                  fontWeight="700"
                  fontFamily="sans-serif"
                  textAnchor="middle"
                  fill={theme.teams[team].onColor}
                >
                  {initials(playerName(match, player))}
                </Text>
              </G>
            );
          }),
        )}
      </Svg>
    </View>
  );
}
