import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH, RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { showError } from '@/lib/toast';
import { useBoardLayout } from './boardLayout';

/** Takes every touch on the board, so that a ball, rain or a pocket scores nothing. Holding the lock opens it. */
export function TouchLock({ onUnlock }: { onUnlock(): void }): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const { padding, topBar } = useBoardLayout();
  const explain = (): void => showError(t('scoring.touchLocked'));
  return (
    <>
      <View
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderRelease={explain}
        testID="touch-lock"
      />
      <Touchable
        aria-label={t('scoring.touchLocked')}
        onPress={explain}
        onLongPress={onUnlock}
        delayLongPress={800}
        style={[
          styles.lock,
          {
            top: padding.paddingTop + (topBar - 3 - MIN_TOUCH) / 2,
            right: padding.paddingRight,
            backgroundColor: theme.text,
          },
        ]}
        testID="unlock-touch"
      >
        <Icon name="lock-closed" size={22} color={theme.page} />
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  lock: {
    position: 'absolute',
    width: MIN_TOUCH,
    height: MIN_TOUCH,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
