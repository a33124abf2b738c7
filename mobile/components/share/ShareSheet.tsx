import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { Button } from '@/components/ui/Button';
import { grow, Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { RADIUS } from '@/constants/theme';
import { shareImage, shareText, type ShareOutcome } from '@/lib/share';
import { reportShare } from './reportShare';

interface ShareSheetProps {
  title: string;
  /** Without an extension. */
  fileName: string;
  text: string;
  /** The size of the drawing's view box. */
  width: number;
  height: number;
  onClose(): void;
  /** react-native-svg elements, with their own background. */
  children: ReactNode;
}

export function ShareSheet({
  title,
  fileName,
  text,
  width,
  height,
  onClose,
  children,
}: ShareSheetProps): ReactElement {
  const { t } = useTranslation();
  const drawing = useRef<Svg>(null);
  const [busy, setBusy] = useState(false);

  async function share(sharing: Promise<ShareOutcome>): Promise<void> {
    setBusy(true);
    await reportShare(sharing);
    setBusy(false);
  }

  return (
    <Sheet title={title} onClose={onClose} testID="share-sheet">
      <Row style={styles.actions}>
        <Button
          icon="image-outline"
          label={t('common.shareImage')}
          disabled={busy}
          once
          onPress={() => void share(shareImage(drawing.current!, fileName))}
          style={grow}
          testID="share-image"
        />
        <Button
          variant="outline"
          icon="text-outline"
          label={t('common.shareText')}
          disabled={busy}
          once
          onPress={() => void share(shareText({ text, fileName }))}
          style={grow}
          testID="share-text"
        />
      </Row>
      <View
        accessible
        role="img"
        aria-label={text}
        style={[styles.preview, { aspectRatio: width / height }]}
        testID="share-preview"
      >
        <Svg ref={drawing} width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
          {children}
        </Svg>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { alignItems: 'stretch' },
  preview: {
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
});
