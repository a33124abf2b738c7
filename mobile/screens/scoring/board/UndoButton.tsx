import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { TapSurface } from '@/components/ui/TapSurface';
import { RADIUS } from '@/constants/theme';
import { useMatchState } from '@/hooks/useMatchState';
import { useTheme } from '@/hooks/useTheme';
import { GUTTER, type BoardLayout } from './boardLayout';
import { BoardText } from './BoardText';

export function UndoButton({
  matchId,
  layout: { undo, landscape, scale },
  onPress,
}: {
  matchId: string;
  layout: BoardLayout;
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { fill, border, text } = useTheme().tints.neutral;
  const disabled = useMatchState(matchId, ({ decidedAt }) => decidedAt === null);
  return (
    <View style={[undo, !landscape && { marginLeft: GUTTER * scale }, disabled && styles.disabled]}>
      <TapSurface
        testID="undo"
        action="undo"
        label={t('scoring.undo')}
        onPress={onPress}
        disabled={disabled}
        frame={{
          backgroundColor: fill,
          borderColor: border,
          borderWidth: 1.5,
          borderRadius: RADIUS.control * scale,
        }}
      >
        <View style={[styles.face, landscape && styles.wide]}>
          <Icon name="arrow-undo" size={26 * scale} color={text} />
          <BoardText size={(landscape ? 15 : 12) * scale} color={text}>
            {t('scoring.undo')}
          </BoardText>
        </View>
      </TapSurface>
    </View>
  );
}

const styles = StyleSheet.create({
  face: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  wide: { flexDirection: 'row', gap: 6 },
  disabled: { opacity: 0.5 },
});
