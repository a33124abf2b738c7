import { memo, useCallback, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTheme } from '@/hooks/useTheme';
import { goBack } from '@/lib/navigation';
import { redoLast, selectCanRedo } from '@/slices/undoSlice';
import type { BoardLayout } from './boardLayout';
import type { MatchSheet } from './MatchSheets';
import { Numerals } from './Numerals';

interface CallBarProps {
  matchId: string;
  call: string;
  layout: Pick<BoardLayout, 'topBar' | 'call'>;
  onOpenSheet(sheet: MatchSheet): void;
  /** Shown on either side of the call, where a wide window has room. */
  before?: ReactNode;
  after?: ReactNode;
}

const leave = (): void => goBack();

export function CallBar({ matchId, call, layout, onOpenSheet, before, after }: CallBarProps): ReactElement {
  const theme = useTheme();
  return (
    <View style={[styles.row, { height: layout.topBar }]}>
      <BackFlank>{before}</BackFlank>
      <Numerals text={call} {...layout.call} reserveDigits={7} color={theme.text} heading testID="call" />
      <MenuFlank matchId={matchId} onOpenSheet={onOpenSheet}>
        {after}
      </MenuFlank>
    </View>
  );
}

const BackFlank = memo(function BackFlank({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[styles.row, styles.flank]}>
      <IconButton icon="chevron-back" label={t('common.back')} onPress={leave} testID="back" />
      <View style={styles.extra}>{children}</View>
    </View>
  );
});

const MenuFlank = memo(function MenuFlank({
  matchId,
  onOpenSheet,
  children,
}: PropsWithChildren<Pick<CallBarProps, 'matchId' | 'onOpenSheet'>>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const canRedo = useAppSelector((state) => selectCanRedo(state, matchId));
  const openMenu = useCallback(() => onOpenSheet('menu'), [onOpenSheet]);
  return (
    <View style={[styles.row, styles.flank, styles.end]}>
      <View style={styles.extra}>{children}</View>
      {canRedo && (
        <IconButton
          icon="arrow-redo"
          label={t('score.redo')}
          onPress={() => dispatch(redoLast(matchId))}
          testID="redo"
        />
      )}
      <IconButton icon="ellipsis-horizontal" label={t('score.menu')} onPress={openMenu} testID="match-menu" />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  flank: { flex: 1, minWidth: 0 },
  end: { justifyContent: 'flex-end' },
  extra: { flex: 1, minWidth: 0, alignItems: 'center' },
});
