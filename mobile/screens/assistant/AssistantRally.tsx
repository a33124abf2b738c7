import { judgeRally } from '@pickleball/core/analysis/judgeRally';
import { standingMarks } from '@pickleball/core/analysis/marks';
import { isOnSide, marksShown, recorderTime } from '@pickleball/core/assistant/link';
import type { AssistantMark, Board, Link } from '@pickleball/core/assistant/schema';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { BounceButton } from '@/screens/analysis/BounceButton';
import { RallyCaption } from '@/screens/analysis/RallyCaption';
import { RallyCourt } from '@/screens/analysis/RallyCourt';
import { ToolButton } from '@/screens/analysis/ToolButton';
import { useCourtTaps, type Spot } from '@/screens/analysis/useCourtTaps';
import { BoardText } from '@/screens/scoring/board/BoardText';
import { Numerals } from '@/screens/scoring/board/Numerals';
import { Badge } from '@/components/ui/Badge';
import { grow, Row } from '@/components/ui/Row';
import { SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { newId } from '@/lib/ids';
import type { Assistant } from './useAssisting';

type Stamp = Pick<AssistantMark['mark'], 'ts' | 'source' | 'side'>;

export function AssistantRally({
  assistant,
  link,
  board,
}: {
  assistant: Assistant;
  link: Link;
  board: Board;
}): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const { width, height } = useWindowDimensions();
  const { side } = link;
  const { serve, names, rallyId } = board;
  const marks = marksShown(link);
  const play = judgeRally(serve, marks);
  const lastOwn = standingMarks(marks).findLast((mark) => mark.side === side);

  const stamp = (): Stamp => ({ ts: recorderTime(link, Date.now()), source: 'assistant', side });
  const taps = useCourtTaps<Spot & Stamp>(
    (spot) => (isOnSide(spot, side) && !play.ending ? { rallyId, mark: { ...spot, ...stamp() } } : undefined),
    assistant.add,
  );

  return (
    <View style={[styles.page, width > height && styles.sideBySide]}>
      <View style={styles.court}>
        <Row style={styles.status}>
          <Numerals
            text={board.call}
            width={112}
            height={36}
            reserveDigits={7}
            color={theme.text}
            heading
            testID="call"
          />
          {assistant.isRecorderHeard ? (
            <Badge tone="success" icon="link" label={t('assistant.connected')} testID="link-up" />
          ) : (
            <Badge
              tone="warning"
              icon="cloud-offline"
              label={t('assistant.reconnecting')}
              testID="link-down"
            />
          )}
        </Row>
        <RallyCourt serve={serve} play={play} names={names} side={side} onTap={taps.onTap} />
      </View>
      <View style={width > height ? styles.toolColumn : styles.toolRow}>
        <BounceButton taps={taps} />
        <View style={[grow, styles.caption]}>
          {play.ending ? (
            <BoardText size={13} numberOfLines={4} centered testID="rally-caption">
              {t('assistant.phase_waiting')}
            </BoardText>
          ) : (
            <RallyCaption play={play} names={names} before={t('assistant.hint')} lines={4} />
          )}
        </View>
        <ToolButton
          icon="backspace"
          tone="warning"
          label={t('analysis.undoShot')}
          disabled={!lastOwn || play.ending !== undefined}
          onPress={() =>
            assistant.add({
              rallyId,
              mark: { kind: 'takeBack', id: newId(), takesBack: lastOwn?.id, ...stamp() },
            })
          }
          testID="undo-shot"
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, gap: SPACE.s, padding: SPACE.s },
  sideBySide: { flexDirection: 'row' },
  court: { flex: 1, minWidth: 0, gap: SPACE.xs },
  status: { justifyContent: 'space-between' },
  toolRow: { height: 76, flexDirection: 'row', gap: SPACE.s },
  toolColumn: { width: 150, gap: SPACE.s },
  caption: { flexGrow: 1.6, justifyContent: 'center' },
});
