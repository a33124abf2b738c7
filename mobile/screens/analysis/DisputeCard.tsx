import { disputeOf, keepResult, mendResult } from '@pickleball/core/analysis/lateMarks';
import type { Match } from '@pickleball/core/scoring/match';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { grow, Row } from '@/components/ui/Row';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { teamNames } from '@/screens/scoring/matchText';
import type { OpenRecorder } from './useRecorder';

/** Leaves the call and both scores free to be read and tapped. */
const BELOW_SCORES = 108;

/** Offers to mend a result that late marks contradict. It floats, so the court does not move under a rally in play. */
export function DisputeCard({
  match,
  recorder: { recording, edit },
}: {
  match: Match;
  recorder: OpenRecorder;
}): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dispute = disputeOf({ match, recording });
  if (!dispute) return null;

  const { index, call, winners } = dispute;
  const names = winners.map((team) => teamNames(match, team)).join(' → ');
  return (
    <View style={[styles.lane, { top: insets.top + BELOW_SCORES }]}>
      <View key={index} style={styles.card} testID="dispute">
        <AppText variant="strong" role="alert" userText>
          {winners.length > 1
            ? t('analysis.disputeMissed', { names, call, total: winners.length })
            : t('analysis.disputeWinner', { names, call })}
        </AppText>
        <Row>
          <Button
            variant="outline"
            label={t('analysis.keep')}
            onPress={() => edit((recorded) => keepResult(recorded, dispute))}
            style={grow}
            testID="keep-result"
          />
          <Button
            label={t('analysis.mend')}
            onPress={() => edit((recorded) => mendResult(recorded, dispute))}
            style={grow}
            testID="mend-result"
          />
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
