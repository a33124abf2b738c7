import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { BoardText } from './BoardText';

export const UndoButton = memo(function UndoButton({
  onPress,
  disabled,
  scale,
}: {
  onPress(): void;
  disabled: boolean;
  scale: number;
}): ReactElement {
  const { t } = useTranslation();
  const { fill, border, text } = useTheme().tints.warning;
  return (
    <Touchable
      testID="undo"
      action="undo"
      onPress={onPress}
      disabled={disabled}
      style={[
        styles.button,
        { minWidth: 68 * scale, height: 76 * scale, backgroundColor: fill, borderColor: border },
      ]}
    >
      <Icon name="arrow-undo" size={28 * scale} color={text} />
      <BoardText size={12 * scale} color={text}>
        {t('scoring.undo')}
      </BoardText>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderWidth: 1.5,
    borderRadius: RADIUS.control,
  },
});
