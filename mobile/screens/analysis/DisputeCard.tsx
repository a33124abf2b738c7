import { canMend, disputeOf, keepResult, mendResult } from '@pickleball/core/analysis/lateMarks';
import { stateOf, type Match } from '@pickleball/core/scoring/match';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { grow, Row } from '@/components/ui/Row';
import { RADIUS, SPACE } from '@/constants/theme';
import { useAppDispatch } from '@/hooks/useStore';
import { themedStyles } from '@/hooks/useTheme';
import { teamNames } from '@/screens/scoring/matchText';
import { undoLast } from '@/slices/scoringSlice';
import type { OpenRecorder } from './useRecorder';

/** Leaves the call and both scores free to be read and tapped. */
const BELOW_SCORES = 108;

/** Offers to mend a result that late marks contradict. It floats, so the court does not move under a rally in play. */
export function DisputeCard({
  match,
  recorder: { recording, edit },
  onCorrect,
}: {
  match: Match;
  recorder: OpenRecorder;
  onCorrect(): void;
}): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const dispute = disputeOf({ match, recording });
  if (!dispute) return null;

  const { index, call, winners } = dispute;
  const names = winners.map((team) => teamNames(match, team)).join(' → ');
  const isMendable = canMend({ match, recording }, dispute);
  // A finished match takes no correction.
  const correct = stateOf(match).ending
    ? { label: t('scoring.reopen'), onPress: () => dispatch(undoLast(match.id)), testID: 'reopen-result' }
    : { label: t('scoring.correct'), onPress: onCorrect, testID: 'correct-result' };
  const mend = {
    label: t('analysis.mend'),
    onPress: () => edit((recorded) => mendResult(recorded, dispute)),
    testID: 'mend-result',
  };
  return (
    <View style={[styles.lane, { top: insets.top + BELOW_SCORES }]}>
      <View key={index} style={styles.card} testID="dispute">
        <AppText variant="strong" role="alert" userText>
          {winners.length > 1
            ? t('analysis.disputeMissed', { names, call, total: winners.length })
            : t('analysis.disputeWinner', { names, call })}
        </AppText>
        {!isMendable && <AppText>{t('analysis.movesGameEnd')}</AppText>}
        <Row>
          <Button
            variant="outline"
            label={t('analysis.keep')}
            onPress={() => edit((recorded) => keepResult(recorded, dispute))}
            style={grow}
            testID="keep-result"
          />
          <Button {...(isMendable ? mend : correct)} style={grow} />
        </Row>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ tints }) => ({
  lane: {
    position: 'absolute',
    left: SPACE.s,
    right: SPACE.s,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  card: {
    width: '100%',
    maxWidth: 420,
    gap: SPACE.s,
    padding: SPACE.m,
    borderWidth: 1.5,
    borderRadius: RADIUS.card,
    borderColor: tints.warning.border,
    backgroundColor: tints.warning.fill,
  },
}));
