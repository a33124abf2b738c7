import type { Team } from '@pickleball/core/scoring/types';
import { t } from 'i18next';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TapSurface } from '@/components/ui/TapSurface';
import { RADIUS } from '@/constants/theme';
import { useMatchState } from '@/hooks/useMatchState';
import { useTheme } from '@/hooks/useTheme';
import { teamId, teamNames } from '../matchText';
import { PANEL_BORDER, type BoardLayout } from './boardLayout';
import { Numerals } from './Numerals';
import { PanelHeader } from './PanelHeader';

export interface PanelProps {
  matchId: string;
  team: Team;
  layout: BoardLayout;
}

type TappableProps = PanelProps & { onRallyWon?(team: Team): void };

export function TeamPanel({ matchId, team, layout, onRallyWon }: TappableProps): ReactElement {
  return (
    <Surface matchId={matchId} team={team} layout={layout} onRallyWon={onRallyWon}>
      <PanelHeader matchId={matchId} team={team} layout={layout} />
      <Score matchId={matchId} team={team} layout={layout} />
    </Surface>
  );
}

/** The serving team's panel is inverted, so that it stands out from afar and without colour. */
function Surface({
  matchId,
  team,
  layout,
  onRallyWon,
  children,
}: TappableProps & { children: ReactNode }): ReactElement {
  const theme = useTheme();
  const isServing = useMatchState(matchId, ({ state }) => state.servingTeam === team);
  const names = useMatchState(matchId, ({ match }) => teamNames(match, team));
  const points = useMatchState(matchId, ({ state }) => state.points[team]);
  const games = useMatchState(matchId, ({ state }) => state.gamesWon[team]);
  const label = t('scoring.panelLabel', { names, points, games });
  const testID = `panel-${teamId(team)}`;
  const frame = {
    borderWidth: PANEL_BORDER,
    borderRadius: RADIUS.control * layout.scale,
    borderColor: theme.teams[team].band,
    backgroundColor: isServing ? theme.teams[team].servingFill : theme.surface,
  };
  return onRallyWon ? (
    <TapSurface testID={testID} label={label} onPress={() => onRallyWon(team)} frame={frame}>
      {children}
    </TapSurface>
  ) : (
    <View testID={testID} style={[styles.shown, frame]}>
      {children}
    </View>
  );
}

function Score({ matchId, team, layout }: PanelProps): ReactElement {
  const theme = useTheme();
  const points = useMatchState(matchId, ({ state }) => state.points[team]);
  const side = useMatchState(matchId, ({ state }) => (state.servingTeam === team ? state.serveSide : null));
  const { score, panel, landscape } = layout;
  const isWide = points > 9;
  // Upright, one digit leaves room for the serve marker on either side. Two step aside for it.
  const step = side && isWide && !landscape ? (panel.width - score.width) / 2 - PANEL_BORDER : 0;
  return (
    <Numerals
      text={String(points)}
      width={isWide ? score.width : score.width / 2}
      height={score.height}
      reserveDigits={1}
      color={side ? theme.onServing : theme.text}
      offCentre={side === 'R' ? -step : step}
      testID={`score-${teamId(team)}`}
    />
  );
}

const styles = StyleSheet.create({ shown: { flex: 1, minWidth: 0, overflow: 'hidden' } });
