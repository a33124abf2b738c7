import type { Team } from '@pickleball/core/scoring/types';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { grow } from '@/components/ui/Row';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { teamId } from '@/lib/matchText';
import type { BoardLayout } from './boardLayout';
import { BoardText } from './BoardText';
import { Countdown } from './Countdown';

export interface PanelHeaderProps {
  team: Team;
  names: string;
  gamesWon: number;
  gamesToWin: number;
  stake?: 'gamePoint' | 'matchPoint';
  timeoutEndsAt?: number;
  layout: BoardLayout;
}

/** The band in the team's colour. It leaves a square at its start for the serving ball. */
export const PanelHeader = memo(function PanelHeader({
  team,
  names,
  gamesWon,
  gamesToWin,
  stake,
  timeoutEndsAt,
  layout,
}: PanelHeaderProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const { color, onColor } = theme.teams[team];
  const { scale } = layout;
  const letter = teamId(team);
  const tag = [styles.tag, { backgroundColor: theme.text, paddingHorizontal: 8 * scale }];
  return (
    <View
      style={[
        styles.band,
        {
          height: layout.nameLine,
          backgroundColor: color,
          gap: 6 * scale,
          paddingLeft: layout.nameLine,
          paddingRight: 6 * scale,
        },
      ]}
    >
      <BoardText size={17 * scale} color={onColor} userText style={grow}>
        {names}
      </BoardText>
      {timeoutEndsAt !== undefined ? (
        <View style={tag}>
          <Countdown
            label={t('score.timeout')}
            endsAt={timeoutEndsAt}
            size={14 * scale}
            color={theme.page}
            testID="timeout-clock"
          />
        </View>
      ) : (
        stake && (
          <View style={tag}>
            <BoardText size={14 * scale} color={theme.page} testID={`stake-${letter}`}>
              {t(`score.${stake}`)}
            </BoardText>
          </View>
        )
      )}
      {gamesToWin > 1 && (
        <View style={styles.games} testID={`games-won-${letter}`}>
          <Icon name="trophy" size={16 * scale} color={onColor} />
          <BoardText size={19 * scale} color={onColor} userText>
            {gamesWon}
          </BoardText>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  band: { flexDirection: 'row', alignItems: 'center' },
  tag: { borderRadius: RADIUS.pill },
  games: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
