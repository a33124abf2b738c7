import { lastDecisionIndex } from '@pickleball/core/scoring/log';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH, RADIUS } from '@/constants/theme';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTheme } from '@/hooks/useTheme';
import { matches } from '@/slices/scoringSlice';
import { preferencesChanged } from '@/slices/preferencesSlice';
import { BoardText } from './BoardText';
import { useLiveMatch } from './Live';

const TEXT_SIZE = 15;

/** What the last tap did, or the "ends switched" banner. It has a place of its own, so it covers nothing. */
export function StatusLine({ scale }: { scale: number }): ReactElement {
  const { match, state } = useLiveMatch();
  const { t } = useTranslation();
  const theme = useTheme();
  const dispatch = useAppDispatch();
  const dismissedAt = useAppSelector(({ preferences }) => preferences.dismissedBannerAt);
  const isUnsaved = useAppSelector((root) => matches.select(root).unsavedIds.includes(match.id));
  const decidedAt = match.log[lastDecisionIndex(match.log)]?.at ?? match.createdAt;

  if (state.justSwitchedEnds && dismissedAt !== decidedAt) {
    const { fill, border, text } = theme.tints.warning;
    return (
      <Touchable
        testID="ends-banner"
        onPress={() => dispatch(preferencesChanged({ dismissedBannerAt: decidedAt }))}
        style={[styles.line, styles.banner, { backgroundColor: fill, borderColor: border }]}
      >
        <Icon name="swap-horizontal" size={18 * scale} color={text} />
        <BoardText size={TEXT_SIZE * scale} color={text}>
          {t('scoring.endsSwitched')}
        </BoardText>
        <Icon name="close" size={16 * scale} color={text} />
      </Touchable>
    );
  }
  const outcome = state.lastOutcome;
  const isFirstRally = outcome === null || outcome === 'game';
  return (
    <View style={styles.line}>
      {isUnsaved && (
        <BoardText size={TEXT_SIZE * scale} color={theme.danger} testID="unsaved">
          {t('common.notSaved')}
        </BoardText>
      )}
      <BoardText size={(isFirstRally ? 13 : TEXT_SIZE) * scale} muted={isFirstRally} testID="last-outcome">
        {isFirstRally ? t('scoring.tapHint') : t(`scoring.outcome_${outcome}`)}
      </BoardText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: MIN_TOUCH - 2,
    maxWidth: '100%',
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  banner: { paddingHorizontal: 8, borderWidth: 2, borderRadius: RADIUS.control },
});
