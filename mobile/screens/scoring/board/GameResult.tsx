import { BREAK_SECONDS } from '@pickleball/core/scoring/format';
import { lastDecisionIndex } from '@pickleball/core/scoring/log';
import { playerName, type Match } from '@pickleball/core/scoring/match';
import { leaderOf } from '@pickleball/core/scoring/teams';
import type { MatchState } from '@pickleball/core/scoring/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { UndoResultButton } from '../UndoResultButton';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { grow, Row } from '@/components/ui/Row';
import { CONTENT_WIDTH, SPACE } from '@/constants/theme';
import { useAppDispatch } from '@/hooks/useStore';
import { useTheme } from '@/hooks/useTheme';
import { teamNames } from '../matchText';
import { appendEvent } from '@/slices/scoringSlice';
import { Countdown } from './Countdown';
import { Numerals } from './Numerals';

/** Covers its parent from the last point of a game until "Next game". */
export function GameResult({
  match,
  state,
  onChooseServers,
}: {
  match: Match;
  state: MatchState;
  onChooseServers(): void;
}): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const dispatch = useAppDispatch();
  const window = useWindowDimensions();
  const number = state.games.length - 1;
  const game = state.games[number - 1]!;
  const endedAt = match.log[lastDecisionIndex(match.log)]?.at ?? match.updatedAt;
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: theme.page }]} testID="game-result">
      <ScrollView contentContainerStyle={styles.result} tabIndex={0}>
        <AppText variant="title" role="heading" centered numberOfLines={2}>
          {t('scoring.gameWonBy', { number, names: teamNames(match, leaderOf(game)) })}
        </AppText>
        <Numerals
          text={`${Math.max(game.a, game.b)}-${Math.min(game.a, game.b)}`}
          width={Math.min(window.width - 32, CONTENT_WIDTH)}
          height={window.height * 0.24}
          reserveDigits={4}
          color={theme.text}
        />
        <AppText centered>{t('scoring.changeEnds', { name: playerName(match, state.serverPlayer) })}</AppText>
        <Countdown
          label={t('scoring.break')}
          endsAt={endedAt + BREAK_SECONDS * 1000}
          size={20}
          testID="break-clock"
        />
      </ScrollView>
      <Row wrap style={styles.actions}>
        <UndoResultButton matchId={match.id} style={styles.action} />
        <Button
          variant="outline"
          label={t('scoring.lineup')}
          onPress={onChooseServers}
          large
          style={styles.action}
          testID="choose-servers"
        />
        <Button
          label={t('scoring.nextGame')}
          onPress={() => dispatch(appendEvent(match.id, { kind: 'nextGame' }))}
          large
          style={[grow, styles.next]}
          testID="next-game"
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  result: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.m,
  },
  actions: { width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center', padding: SPACE.m },
  action: { flexGrow: 1 },
  next: { minWidth: 200 },
});
