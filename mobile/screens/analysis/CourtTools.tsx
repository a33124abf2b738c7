import type { Play } from '@pickleball/core/analysis/judgeRally';
import type { Call } from '@pickleball/core/analysis/marks';
import { lastDecisionIndex } from '@pickleball/core/scoring/log';
import { playerName, type Match } from '@pickleball/core/scoring/match';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GUTTER } from '@/screens/scoring/board/boardLayout';
import { useAppDispatch } from '@/hooks/useStore';
import { swapLastHitter } from '@/slices/analysisActions';
import { undoLast } from '@/slices/scoringSlice';
import { BounceButton } from './BounceButton';
import { ToolButton } from './ToolButton';
import type { CourtTaps } from './useCourtTaps';

interface CourtToolsProps {
  match: Match;
  play: Play;
  taps: CourtTaps;
  /** The mark that "Undo shot" takes back. */
  lastMarkId: string | undefined;
  /** Two columns, for a window too low for one. */
  wide: boolean;
  onCall(call: Call, takesBack?: string): void;
}

export function CourtTools({ match, play, taps, lastMarkId, wide, onCall }: CourtToolsProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <View style={wide ? styles.twoColumns : styles.oneColumn}>
      <View style={styles.group}>
        <BounceButton taps={taps} />
        <ToolButton
          icon="pulse"
          label={t('analysis.doubleBounce')}
          onPress={() => onCall({ kind: 'doubleBounce' })}
          testID="double-bounce"
        />
        <ToolButton
          icon="footsteps"
          label={t('analysis.kitchenFault')}
          onPress={() => onCall({ kind: 'kitchenFault' })}
          testID="kitchen-fault"
        />
      </View>
      <View style={styles.group}>
        {match.setup.type === 'doubles' && (
          <ToolButton
            icon="swap-horizontal"
            label={t('analysis.notHitter', { name: playerName(match, play.hitter) })}
            userText
            disabled={!play.guessedMarkId}
            onPress={() => dispatch(swapLastHitter(match.id))}
            testID="swap-hitter"
          />
        )}
        <ToolButton
          icon="backspace"
          tone="warning"
          label={t('analysis.undoShot')}
          disabled={!lastMarkId}
          onPress={() => onCall({ kind: 'takeBack' }, lastMarkId)}
          testID="undo-shot"
        />
        <ToolButton
          icon="arrow-undo"
          tone="warning"
          label={t('analysis.undoRally')}
          disabled={lastDecisionIndex(match.log) < 0}
          onPress={() => dispatch(undoLast(match.id))}
          testID="undo"
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  oneColumn: { width: 88, gap: GUTTER },
  twoColumns: { width: 176, gap: GUTTER, flexDirection: 'row' },
  group: { flex: 1, gap: GUTTER },
});
