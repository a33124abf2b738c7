import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { Notice } from '@/components/ui/Notice';
import { SPACE } from '@/constants/theme';
import { TopLayer } from './TopLayer';

const drawToast: (tone: 'success' | 'error' | 'info') => ToastConfig[string] = (tone) =>
  function ToastBody({ text1, text2, isVisible }) {
    if (!isVisible) return null;
    return (
      <View style={styles.toast}>
        <Notice tone={tone} text={[text1, text2].filter(Boolean).join('\n')} testID="toast" />
      </View>
    );
  };

const CONFIG: ToastConfig = {
  success: drawToast('success'),
  error: drawToast('error'),
  info: drawToast('info'),
};

/** Toasts take no touches, so they never swallow a tap on the scoreboard. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <TopLayer>
      <View pointerEvents="none" style={styles.host}>
        <Toast config={CONFIG} swipeable={false} topOffset={insets.top + 56} />
      </View>
    </TopLayer>
  );
}

const styles = StyleSheet.create({
  host: { ...StyleSheet.absoluteFill, zIndex: 10000 },
  toast: { width: '100%', maxWidth: 420, paddingHorizontal: SPACE.l, pointerEvents: 'none' },
});
