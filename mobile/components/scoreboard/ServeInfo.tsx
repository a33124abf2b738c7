import type { ServerNumber, Side } from '@pickleball/core/scoring/types';
import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { BoardText } from './BoardText';

interface ServeInfoProps {
  name: string;
  side: Side;
  serverNumber: ServerNumber | null;
  scale: number;
}

/** Who serves, from which side, and as which server. */
export const ServeInfo = memo(function ServeInfo({
  name,
  side,
  serverNumber,
  scale,
}: ServeInfoProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  // Made once, since a style written in place is translated again at every tap.
  const sized = useMemo(
    () =>
      StyleSheet.create({
        row: { gap: 8 * scale },
        side: {
          minWidth: 38 * scale,
          lineHeight: 38 * scale,
          borderRadius: 10 * scale,
          backgroundColor: theme.text,
          overflow: 'hidden',
          flexShrink: 0,
          paddingHorizontal: 5,
        },
      }),
    [scale, theme],
  );
  return (
    <View style={[styles.row, sized.row]}>
      <BoardText size={24 * scale} color={theme.page} centered style={sized.side} testID="serve-side">
        {t(`score.sideLetter_${side}`)}
      </BoardText>
      <View style={styles.names}>
        <BoardText size={17 * scale} userText testID="server-name">
          {name}
        </BoardText>
        <BoardText size={12 * scale} muted testID="server-number">
          {t(serverNumber ? `score.server${serverNumber}` : 'score.serving')}
        </BoardText>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%', flexShrink: 1 },
  names: { flexShrink: 1, minWidth: 0 },
});
