import { gamesToWin, TIMEOUT_SECONDS } from '@pickleball/core/scoring/format';
import { currentTimeout } from '@pickleball/core/scoring/log';
import type { Match } from '@pickleball/core/scoring/match';
import type { MatchState, Team } from '@pickleball/core/scoring/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BoardText } from '@/components/scoreboard/BoardText';
import { Countdown } from '@/components/scoreboard/Countdown';
import { Numerals } from '@/components/scoreboard/Numerals';
import { Icon } from '@/components/ui/Icon';
import { grow, Row } from '@/components/ui/Row';
import { TapSurface } from '@/components/ui/TapSurface';
import { RADIUS, SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { teamId, teamNames } from '@/lib/matchText';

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
  const { t } = useTranslation();
  const { color, onColor } = useTheme().teams[team];
  const names = teamNames(match, team);
  const letter = teamId(team);
  const timeout = currentTimeout(match.log);
  return (
    <TapSurface
      label={t('score.panelLabel', { names, points: state.points[team], games: state.gamesWon[team] })}
      onTap={onPress}
      style={[styles.tile, { backgroundColor: color }]}
      testID={`panel-${letter}`}
    >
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
          {timeout?.team === team ? (
            <Countdown
              label={t('score.timeout')}
              endsAt={(timeout.at ?? 0) + TIMEOUT_SECONDS * 1000}
              size={11}
              color={onColor}
              testID="timeout-clock"
            />
          ) : (
            state.gamePointTeam === team && (
              <BoardText size={11} color={onColor} testID={`stake-${letter}`}>
                {t(state.isMatchPoint ? 'score.matchPoint' : 'score.gamePoint')}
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
    </TapSurface>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    minWidth: 0,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.s,
    paddingRight: SPACE.xs,
    borderRadius: RADIUS.control,
  },
  details: { minHeight: 18, gap: SPACE.xs },
  games: { flexShrink: 0 },
});
