import { gamesToWin } from '@pickleball/core/scoring/format';
import type { Match } from '@pickleball/core/scoring/match';
import type { MatchState, Team } from '@pickleball/core/scoring/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BoardText } from '@/screens/scoring/board/BoardText';
import { Numerals } from '@/screens/scoring/board/Numerals';
import { Countdown } from '@/screens/scoring/board/Countdown';
import { Icon } from '@/components/ui/Icon';
import { grow, Row } from '@/components/ui/Row';
import { TapSurface } from '@/components/ui/TapSurface';
import { RADIUS, SPACE } from '@/constants/theme';
import { useMatchState } from '@/hooks/useMatchState';
import { useTheme } from '@/hooks/useTheme';
import { teamId, teamNames } from '@/screens/scoring/matchText';

/** A team's score. Like its panel on the scoreboard, a tap on it gives the team the rally. */
export function TeamTile({
  match,
  state,
  team,
  onPress,
}: {
  match: Match;
  state: MatchState;
  team: Team;
  onPress(): void;
}): ReactElement {
  const { color, onColor } = useTheme().teams[team];
  const { t } = useTranslation();
  const timeoutEndsAt = useMatchState(match.id, ({ clock }) => clock?.team === team && clock.endsAt);
  const names = teamNames(match, team);
  const letter = teamId(team);
  return (
    <TapSurface
      label={t('scoring.panelLabel', { names, points: state.points[team], games: state.gamesWon[team] })}
      onPress={onPress}
      frame={{ backgroundColor: color, borderRadius: RADIUS.control }}
      testID={`panel-${letter}`}
    >
      <View style={styles.tile}>
        <View style={grow}>
          <BoardText size={14} color={onColor} userText>
            {names}
          </BoardText>
          <Row style={styles.details}>
            {state.servingTeam === team && <Icon name="pickleball" size={14} color={onColor} />}
            {gamesToWin(match.setup) > 1 && (
              <>
                <Icon name="trophy" size={12} color={onColor} />
                <BoardText size={12} color={onColor} style={styles.games} testID={`games-won-${letter}`}>
                  {state.gamesWon[team]}
                </BoardText>
              </>
            )}
            {timeoutEndsAt ? (
              <Countdown
                label={t('scoring.timeout')}
                endsAt={timeoutEndsAt}
                size={11}
                color={onColor}
                testID="timeout-clock"
              />
            ) : (
              state.gamePointTeam === team && (
                <BoardText size={11} color={onColor} testID={`stake-${letter}`}>
                  {t(state.isMatchPoint ? 'scoring.matchPoint' : 'scoring.gamePoint')}
                </BoardText>
              )
            )}
          </Row>
        </View>
        <Numerals
          text={String(state.points[team])}
          width={42}
          height={42}
          reserveDigits={2}
          color={onColor}
          testID={`score-${letter}`}
        />
      </View>
    </TapSurface>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.s,
    paddingRight: SPACE.xs,
  },
  details: { minHeight: 18, gap: SPACE.xs },
  games: { flexShrink: 0 },
});
