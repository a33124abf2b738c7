import type { Team } from '@pickleball/core/scoring/types';
import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { TapSurface } from '@/components/ui/TapSurface';
import { RADIUS } from '@/constants/theme';
import { themedStyles, useTheme } from '@/hooks/useTheme';
import { teamId } from '@/lib/matchText';
import { PANEL_BORDER } from './boardLayout';
import { Numerals } from './Numerals';
import { PanelHeader, type PanelHeaderProps } from './PanelHeader';

export interface TeamPanelProps extends PanelHeaderProps {
  points: number;
  isServing: boolean;
  onRallyWon(team: Team): void;
}

export const TeamPanel = memo(function TeamPanel({
  points,
  isServing,
  onRallyWon,
  ...header
}: TeamPanelProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  const { team, names, gamesWon, layout } = header;
  const letter = teamId(team);
  const label = useMemo(
    () => t('score.panelLabel', { names, points, games: gamesWon }),
    [t, names, points, gamesWon],
  );
  const square = useMemo(() => ({ width: layout.nameLine, height: layout.nameLine }), [layout]);
  return (
    <TapSurface
      testID={`panel-${letter}`}
      label={label}
      onTap={() => onRallyWon(team)}
      style={[styles.panel, isServing && styles[`serving${team}`]]}
    >
      <PanelHeader {...header} />
      {/* A ball marks the servers, so that colour alone never does. */}
      <View style={[styles.ball, square, !isServing && styles.hidden]}>
        <Icon name="pickleball" size={22 * layout.scale} color={theme.teams[team].onColor} />
      </View>
      <Numerals
        text={String(points)}
        {...layout.numerals}
        reserveDigits={2}
        color={theme.text}
        centered
        testID={`score-${letter}`}
      />
    </TapSurface>
  );
});

const useStyles = themedStyles(({ teams, tints, surface }) => ({
  panel: {
    flex: 1,
    minWidth: 0,
    borderWidth: PANEL_BORDER,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
    borderColor: tints.neutral.border,
    backgroundColor: surface,
  },
  serving0: { borderColor: teams[0].color, backgroundColor: teams[0].servingFill },
  serving1: { borderColor: teams[1].color, backgroundColor: teams[1].servingFill },
  ball: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  hidden: { opacity: 0 },
}));
