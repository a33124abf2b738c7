import type { Team } from '@pickleball/core/scoring/types';
import type { ReactElement } from 'react';
import { TapSurface } from '@/components/ui/TapSurface';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { panelLabel, teamId } from '../matchText';
import { PANEL_BORDER, type BoardLayout } from './boardLayout';
import { useLiveMatch } from './Live';
import { LiveNumerals } from './LiveNumerals';
import { PanelHeader } from './PanelHeader';

interface TeamPanelProps {
  team: Team;
  layout: BoardLayout;
  onRallyWon(team: Team): void;
}

export function TeamPanel({ team, layout, onRallyWon }: TeamPanelProps): ReactElement {
  const theme = useTheme();
  const { match, state } = useLiveMatch();
  const { color, servingFill } = theme.teams[team];
  const isServing = state.servingTeam === team;
  return (
    <TapSurface
      testID={`panel-${teamId(team)}`}
      label={panelLabel(match, state, team)}
      onPress={() => onRallyWon(team)}
      frame={{
        borderWidth: PANEL_BORDER,
        borderRadius: RADIUS.control,
        borderColor: isServing ? color : theme.tints.neutral.border,
        backgroundColor: isServing ? servingFill : theme.surface,
      }}
    >
      <PanelHeader team={team} layout={layout} />
      <LiveNumerals
        read={(live) => String(live.state.points[team])}
        {...layout.numerals}
        reserveDigits={2}
        color={theme.text}
        centered
        testID={`score-${teamId(team)}`}
      />
    </TapSurface>
  );
}
