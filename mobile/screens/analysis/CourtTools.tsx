import type { Play } from '@pickleball/core/analysis/judgeRally';
import type { Call } from '@pickleball/core/analysis/marks';
import { swapHitter } from '@pickleball/core/analysis/recording';
import { undoableIn, undoRally, undoShot } from '@pickleball/core/analysis/undo';
import { playerName, type Match } from '@pickleball/core/scoring/match';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GUTTER } from '@/screens/scoring/board/boardLayout';
import { BounceButton } from './BounceButton';
import { ToolButton } from './ToolButton';
import type { CourtTaps } from './useCourtTaps';
import type { OpenRecorder } from './useRecorder';

interface CourtToolsProps {
  match: Match;
  play: Play;
  taps: CourtTaps;
  recorder: OpenRecorder;
  /** Two columns, for a window too low for one. */
  wide: boolean;
  onCall(call: Call): void;
}

export function CourtTools({ match, play, taps, recorder, wide, onCall }: CourtToolsProps): ReactElement {
  const { t } = useTranslation();
  const { recording, edit } = recorder;
  const undoable = undoableIn({ match, recording });
  const hasEnded = play.ending !== undefined;
  return (
    <View style={wide ? styles.twoColumns : styles.oneColumn}>
      <View style={styles.group}>
        <BounceButton taps={taps} />
        <ToolButton
          icon="pulse"
          label={t('analysis.doubleBounce')}
          disabled={hasEnded}
          onPress={() => onCall({ kind: 'doubleBounce' })}
          testID="double-bounce"
        />
        <ToolButton
          icon="footsteps"
          label={t('analysis.kitchenFault')}
          disabled={hasEnded}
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
            onPress={() => edit(swapHitter)}
            testID="swap-hitter"
          />
        )}
        <ToolButton
          icon="backspace"
          label={t(undoable.shot === 'ending' ? 'analysis.undoEnding' : 'analysis.undoShot')}
          disabled={!undoable.shot}
          onPress={() => edit(undoShot)}
          testID="undo-shot"
        />
        <ToolButton
          icon="arrow-undo"
          label={t(undoable.rally === 'inPlay' ? 'analysis.clearRally' : 'analysis.undoRally')}
          action={undoable.rally === 'result' ? 'undo' : undefined}
          disabled={!undoable.rally}
          onPress={() => edit(undoRally)}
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
