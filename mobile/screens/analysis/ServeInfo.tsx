import { playerName, type Match } from '@pickleball/core/scoring/match';
import type { MatchState } from '@pickleball/core/scoring/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { BoardText } from '@/screens/scoring/board/BoardText';

/** Who serves, from which side, and as which server. */
export function ServeInfo({ match, state }: { match: Match; state: MatchState }): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  return (
    <View style={styles.row}>
      <BoardText
        size={24}
        color={theme.page}
        centered
        style={[styles.side, { backgroundColor: theme.text }]}
        testID="serve-side"
      >
        {t(`scoring.sideLetter_${state.serveSide}`)}
      </BoardText>
      <View style={styles.names}>
        <BoardText size={17} userText testID="server-name">
          {playerName(match, state.serverPlayer)}
        </BoardText>
        <BoardText size={12} muted testID="server-number">
          {t(state.serverNumber ? `scoring.server${state.serverNumber}` : 'scoring.serving')}
        </BoardText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, maxWidth: '100%', flexShrink: 1 },
  side: {
    minWidth: 38,
    lineHeight: 38,
    borderRadius: 10,
    overflow: 'hidden',
    flexShrink: 0,
    paddingInline: 5,
  },
  names: { flexShrink: 1, minWidth: 0 },
});
