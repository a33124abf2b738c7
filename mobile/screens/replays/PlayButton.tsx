import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/hooks/useTheme';

export const PlayButton = memo(function PlayButton({
  isPlaying,
  onPress,
}: {
  isPlaying: boolean;
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { primary, onPrimary } = useTheme();
  const action = isPlaying ? 'pause' : 'play';
  return (
    <Touchable
      aria-label={t(`replays.${action}`)}
      onPress={onPress}
      style={[styles.button, { backgroundColor: primary }]}
      testID={`replay-${action}`}
    >
      <Icon name={action} size={26} color={onPrimary} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: { width: 56, height: 56, borderRadius: 28, alignItems: 'center', justifyContent: 'center' },
});
