import type { Team } from '@pickleball/core/scoring/types';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TapSurface } from '@/components/ui/TapSurface';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { teamId } from '@/lib/matchText';
import { PANEL_BORDER } from './boardLayout';
import { Numerals } from './Numerals';
import { PanelHeader, type PanelHeaderProps } from './PanelHeader';

interface TeamPanelProps extends PanelHeaderProps {
  points: number;
  onRallyWon(team: Team): void;
}

export const TeamPanel = memo(function TeamPanel({
  points,
  onRallyWon,
  ...header
}: TeamPanelProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const { team, names, isServing, gamesWon, layout } = header;
  const { color, servingFill } = theme.teams[team];
  const letter = teamId(team);
  return (
    <TapSurface
      testID={`panel-${letter}`}
      label={t('score.panelLabel', { names, points, games: gamesWon })}
      onTap={() => onRallyWon(team)}
      style={[
        styles.panel,
        isServing
          ? { borderColor: color, backgroundColor: servingFill }
          : { borderColor: theme.tints.neutral.border, backgroundColor: theme.surface },
      ]}
    >
      <PanelHeader {...header} />
      <Numerals
        text={String(points)}
        {...layout.numerals}
        reserveDigits={2}
        color={theme.text}
        style={styles.numerals}
        testID={`score-${letter}`}
      />
    </TapSurface>
  );
});

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    minWidth: 0,
    borderWidth: PANEL_BORDER,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
  numerals: { margin: 'auto' },
});
