import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { prepareDecoder } from './qrDecoder';

interface QrScannerProps {
  onScan(text: string): void;
  /** The camera was denied, or there is none. */
  onUnavailable(): void;
}

export default function QrScanner({ onScan, onUnavailable }: QrScannerProps): ReactElement {
  const theme = useTheme();
  const [, requestPermission] = useCameraPermissions({ get: false });
  const [isReady, setReady] = useState(false);
  useEffect(() => {
    Promise.all([requestPermission(), prepareDecoder()]).then(
      ([{ granted }]) => (granted ? setReady(true) : onUnavailable()),
      onUnavailable,
    );
  }, [requestPermission, onUnavailable]);
  return (
    <View style={[styles.frame, { backgroundColor: theme.skeleton }]} testID="qr-scanner">
      {isReady && (
        <CameraView
          style={StyleSheet.absoluteFill}
          facing="back"
          barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
          onBarcodeScanned={({ data }) => onScan(data)}
          onMountError={onUnavailable}
          testID="camera"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { height: 280, borderRadius: RADIUS.card, overflow: 'hidden' } });
