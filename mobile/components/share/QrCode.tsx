import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type QrSvg from 'react-native-qrcode-svg';
import { RADIUS } from '@/constants/theme';

interface QrCodeProps {
  value: string;
  /** What a screen reader says. */
  label: string;
  size?: number;
  testID?: string;
}

/** Black on white in every theme, as scanners need. If its code fails to load, the rest of the screen still works. */
export function QrCode({ value, label, size = 220, testID = 'qr-code' }: QrCodeProps): ReactElement {
  const [library, setLibrary] = useState<{ default: typeof QrSvg }>();
  useEffect(() => void import('react-native-qrcode-svg').then(setLibrary, () => {}), []);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      testID={testID}
      style={[styles.frame, { width: size, height: size }]}
    >
      {library && <library.default value={value} size={size} quietZone={size / 8} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', borderRadius: RADIUS.control, overflow: 'hidden' },
});
