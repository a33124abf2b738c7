import { playerName } from '@pickleball/core/scoring/match';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { BoardText } from './BoardText';
import { FirstText } from './scoreFirst';

/** Who serves, from which side, and as which server. */
export function ServeInfo({ scale }: { scale: number }): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const sideLetters = { R: t('scoring.sideLetter_R'), L: t('scoring.sideLetter_L') };
  const roles = [t('scoring.serving'), t('scoring.server1'), t('scoring.server2')] as const;
  const side = {
    minWidth: 38 * scale,
    lineHeight: 38 * scale,
    borderRadius: 10 * scale,
    backgroundColor: theme.text,
  };
  return (
    <View style={[styles.row, { gap: 8 * scale }]}>
      <BoardText
        size={24 * scale}
        color={theme.page}
        centered
        style={[styles.side, side]}
        testID="serve-side"
      >
        <FirstText>{({ state }) => sideLetters[state.serveSide]}</FirstText>
      </BoardText>
      <View style={styles.names}>
        <BoardText size={17 * scale} userText testID="server-name">
          <FirstText>{({ match, state }) => playerName(match, state.serverPlayer)}</FirstText>
        </BoardText>
        <BoardText size={12 * scale} muted testID="server-number">
          <FirstText>{({ state }) => roles[state.serverNumber ?? 0]}</FirstText>
        </BoardText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%', flexShrink: 1 },
  side: { overflow: 'hidden', flexShrink: 0, paddingHorizontal: 5 },
  names: { flexShrink: 1, minWidth: 0 },
});
