import { assistedRally, isOnSide } from '@pickleball/core/assistant/board';
import type { Board } from '@pickleball/core/assistant/schema';
import type { Link } from '@pickleball/core/relay/link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { BounceButton } from '@/screens/analysis/BounceButton';
import { RallyCaption } from '@/screens/analysis/RallyCaption';
import { RallyCourt } from '@/screens/analysis/RallyCourt';
import { ToolButton } from '@/screens/analysis/ToolButton';
import { useCourtTaps } from '@/screens/analysis/useCourtTaps';
import { BoardText } from '@/screens/scoring/board/BoardText';
import { Numerals } from '@/screens/scoring/board/Numerals';
import { Badge } from '@/components/ui/Badge';
import { grow, Row } from '@/components/ui/Row';
import { SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { newId } from '@/lib/ids';
import type { Linking } from '@/screens/relay/useLink';

export function AssistantRally({
  linking: { isRecorderHeard, send },
  link,
  board,
}: {
  linking: Linking<'assistant'>;
  link: Link<'assistant'>;
  board: Board;
}): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const { width, height } = useWindowDimensions();
  const { side, outbox } = link;
  const { serve, names } = board;
  const { play, isWhole, lastOwn } = assistedRally(board, outbox, side);
  const taps = useCourtTaps(board.since, send);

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
          {isRecorderHeard ? (
            <Badge tone="success" icon="link" label={t('relay.connected')} testID="link-up" />
          ) : (
            <Badge
              tone="warning"
              icon="cloud-offline"
              label={t('assistant.reconnecting')}
              testID="link-down"
            />
          )}
        </Row>
        <RallyCourt
          serve={serve}
          play={play}
          names={names}
          side={side}
          onTap={(point, touch) => isOnSide(point, side) && taps.onTap(point, touch)}
        />
      </View>
      <View style={width > height ? styles.toolColumn : styles.toolRow}>
        <BounceButton taps={taps} />
        <View style={[grow, styles.caption]}>
          {!isWhole ? (
            <BoardText size={13} numberOfLines={4} centered testID="rally-caption">
              {outbox.length > 0 ? t('relay.unsent', { total: outbox.length }) : t('assistant.phase_waiting')}
            </BoardText>
          ) : (
            <RallyCaption play={play} names={names} before={t('assistant.hint')} lines={4} />
          )}
        </View>
        <ToolButton
          icon="backspace"
          tone="warning"
          label={t('analysis.undoShot')}
          disabled={!lastOwn}
          onPress={() => lastOwn && send({ kind: 'takeBack', id: newId(), takesBack: lastOwn.id })}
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
