import type { ServerNumber, Side } from '@pickleball/core/scoring/types';
import { memo, type ReactElement } from 'react';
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
  return (
    <View style={[styles.row, { gap: 8 * scale }]}>
      <View
        style={[
          styles.side,
          { minWidth: 38 * scale, height: 38 * scale, borderRadius: 10 * scale, backgroundColor: theme.text },
        ]}
      >
        <BoardText size={24 * scale} color={theme.page} testID="serve-side">
          {t(`score.sideLetter_${side}`)}
        </BoardText>
      </View>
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
  side: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: 5 },
  names: { flexShrink: 1, minWidth: 0 },
});
