import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTheme } from '@/hooks/useTheme';
import { goBack } from '@/lib/navigation';
import { matches, redoLast } from '@/slices/scoringSlice';
import type { BoardLayout } from './boardLayout';
import { LiveNumerals } from './LiveNumerals';
import type { MatchSheet } from '../menu/MatchSheets';

interface CallBarProps {
  matchId: string;
  layout: Pick<BoardLayout, 'topBar' | 'call'>;
  onOpenSheet(sheet: MatchSheet): void;
  /** Shown on either side of the call, where a wide window has room. */
  before?: ReactNode;
  after?: ReactNode;
}

export function CallBar({ matchId, layout, onOpenSheet, before, after }: CallBarProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const dispatch = useAppDispatch();
  const canRedo = useAppSelector((state) => Boolean(matches.selectRecord(state, matchId)?.undone));
  const sessionId = useAppSelector((state) => {
    const opened = matches.select(state).opened[matchId];
    return opened?.status === 'ready' ? opened.record.sessionId : undefined;
  });
  return (
    <View style={[styles.row, { height: layout.topBar }]}>
      <View style={[styles.row, styles.flank]}>
        <IconButton
          icon="chevron-back"
          label={t('common.back')}
          onPress={() => goBack(sessionId ? `/session/${sessionId}` : '/')}
          testID="back"
        />
        <View style={styles.extra}>{before}</View>
      </View>
      <LiveNumerals
        read={({ state }) => state.call}
        {...layout.call}
        reserveDigits={7}
        color={theme.text}
        heading
        testID="call"
      />
      <View style={[styles.row, styles.flank, styles.end]}>
        <View style={styles.extra}>{after}</View>
        {canRedo && (
          <IconButton
            icon="arrow-redo"
            label={t('scoring.redo')}
            onPress={() => dispatch(redoLast(matchId))}
            testID="redo"
          />
        )}
        <IconButton
          icon="ellipsis-horizontal"
          label={t('scoring.menu')}
          onPress={() => onOpenSheet('menu')}
          testID="match-menu"
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  flank: { flex: 1, minWidth: 0 },
  end: { justifyContent: 'flex-end' },
  extra: { flex: 1, minWidth: 0, alignItems: 'center' },
});
