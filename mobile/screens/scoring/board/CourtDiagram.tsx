import type { BoardView } from '@pickleball/core/scoring/boardView';
import { playerName } from '@pickleball/core/scoring/match';
import { other, playersOf, TEAMS } from '@pickleball/core/scoring/teams';
import type { PlayerIndex, Side, Team } from '@pickleball/core/scoring/types';
import type { ReactElement, ReactNode } from 'react';
import Svg, { Rect } from 'react-native-svg';
import { Circle, Path, Text } from '@/lib/svgShapes';
import { useMatchState } from '@/hooks/useMatchState';
import { useTheme } from '@/hooks/useTheme';
import { distinctInitials } from '@/lib/initials';
import { serveText } from '../matchText';
import { Box } from './Box';

const LENGTH = 100;
const WIDTH = 68;
const RADIUS = 13;
const SIDES: readonly Side[] = ['R', 'L'];

interface Court {
  matchId: string;
  /** The team drawn at the top, or at the left when `sideways`. */
  firstTeam: Team;
  sideways: boolean;
}

function placeOf({ firstTeam, sideways }: Court, team: Team, side: Side): { x: number; y: number } {
  const along = team === firstTeam ? 17 : LENGTH - 17;
  // Facing down the screen, a player's right is the screen's left. Sideways is a rotation of that, not a mirror.
  const across = (side === 'R') === (team === firstTeam) ? WIDTH / 4 : (3 * WIDTH) / 4;
  return sideways ? { x: along, y: WIDTH - across } : { x: across, y: along };
}

function playerOn({ match, state }: BoardView, team: Team, side: Side): PlayerIndex | undefined {
  const players = playersOf(match.setup.type, team);
  if (players.length === 1) return side === state.serveSide ? players[0] : undefined;
  return players.find((player) => (player === state.rightPlayers[team]) === (side === 'R'));
}

/** Where everyone stands, with the serve drawn from the server to the receiver. */
export function CourtDiagram({ length, ...court }: Court & { length: number }): ReactElement {
  const theme = useTheme();
  const setup = useMatchState(court.matchId, ({ match }) => match.setup);
  const players = useMatchState(court.matchId, ({ match }) => match.players);
  const initials = distinctInitials(players.map((_, player) => playerName({ setup, players }, player)));
  const [width, height] = court.sideways ? [LENGTH, WIDTH] : [WIDTH, LENGTH];
  const lines = court.sideways
    ? `M50 0V${WIDTH}M36 0V${WIDTH}M64 0V${WIDTH}M0 34H36M64 34H100`
    : `M0 50H${WIDTH}M0 36H${WIDTH}M0 64H${WIDTH}M34 0V36M34 64V100`;
  return (
    <Described matchId={court.matchId}>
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
        <Serve {...court} />
        {TEAMS.flatMap((team) =>
          SIDES.map((side) => (
            <Place key={team + side} court={court} team={team} side={side} initials={initials} />
          )),
        )}
      </Svg>
    </Described>
  );
}

function Described({ matchId, children }: { matchId: string; children: ReactNode }): ReactElement {
  const label = useMatchState(matchId, ({ match, state }) => serveText(match, state));
  return (
    <Box label={label} testID="court-diagram">
      {children}
    </Box>
  );
}

/** A ring round the server, and a line to the receiver. */
function Serve(court: Court): ReactElement {
  const theme = useTheme();
  const team = useMatchState(court.matchId, ({ state }) => state.servingTeam);
  const side = useMatchState(court.matchId, ({ state }) => state.serveSide);
  const [from, to] = [placeOf(court, team, side), placeOf(court, other(team), side)];
  const ring = RADIUS + 1.5;
  const arc = `a${ring} ${ring} 0 1 0`;
  return (
    <Path
      d={`M${to.x} ${to.y}L${from.x} ${from.y}m${-ring} 0${arc} ${2 * ring} 0${arc} ${-2 * ring} 0`}
      fill="none"
      stroke={theme.text}
      strokeWidth={3}
    />
  );
}

function Place({
  court,
  team,
  side,
  initials,
}: {
  court: Court;
  team: Team;
  side: Side;
  initials: string[];
}): ReactNode {
  const { band, onBand } = useTheme().teams[team];
  const player = useMatchState(court.matchId, (view) => playerOn(view, team, side));
  const { x, y } = placeOf(court, team, side);
  return (
    player !== undefined && (
      <>
        <Circle cx={x} cy={y} r={RADIUS} fill={band} />
        <Text
          x={x}
          y={y + 4.5}
          fontSize={13}
          fontWeight="700"
          fontFamily="sans-serif"
          textAnchor="middle"
          fill={onBand}
        >
          {initials[player]}
        </Text>
      </>
    )
  );
}
