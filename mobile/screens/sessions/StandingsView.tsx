import { standings, type Standing } from '@pickleball/core/sessions/standings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { grow, Row } from '@/components/ui/Row';
import { pageContent } from '@/components/ui/Screen';
import { SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { STANDING_COLUMNS, standingCell } from './standingColumns';
import type { Board } from './useBoard';

const ROWS_ON_A_PHONE = 18;

function StandingRow({ row, name }: { row: Standing; name: string }): ReactElement {
  const styles = useStyles();
  return (
    <Row style={styles.row} testID="standing">
      <AppText variant="strong" muted style={styles.rank}>
        {row.rank}
      </AppText>
      <AppText variant="strong" userText style={grow}>
        {name}
      </AppText>
      {STANDING_COLUMNS.map((column) => (
        <AppText
          key={column}
          variant={column === 'wins' ? 'strong' : 'body'}
          style={styles.cell}
          testID={column}
        >
          {standingCell(row, column)}
        </AppText>
      ))}
    </Row>
  );
}

export function StandingsView({ board }: { board: Board }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const rows = standings(board.session);
  if (rows.length === 0)
    return (
      <EmptyState
        icon="trophy-outline"
        title={t('sessions.noScores')}
        detail={t('sessions.noScoresDetail')}
        testID="no-standings"
      />
    );
  return (
    <FlatList
      data={rows}
      initialNumToRender={ROWS_ON_A_PHONE}
      windowSize={5}
      tabIndex={0}
      contentContainerStyle={[pageContent, { gap: 0, paddingTop: 0 }]}
      ListHeaderComponent={
        <Row style={styles.row}>
          <AppText variant="tiny" muted style={grow}>
            {t('sessions.players')}
          </AppText>
          {STANDING_COLUMNS.map((column) => (
            <AppText key={column} variant="tiny" muted style={styles.cell}>
              {t(`sessions.${column}`)}
            </AppText>
          ))}
        </Row>
      }
      renderItem={({ item }) => <StandingRow row={item} name={board.nameOf(item.id)} />}
      ListFooterComponent={
        <AppText variant="caption" muted style={styles.order}>
          {t('sessions.order')}
        </AppText>
      }
    />
  );
}

const useStyles = themedStyles((theme) => ({
  row: { minHeight: 40, gap: 2, paddingVertical: SPACE.xs, borderBottomWidth: 1, borderColor: theme.border },
  rank: { minWidth: 32 },
  cell: { width: 44, textAlign: 'right', fontVariant: ['tabular-nums'] },
  order: { paddingTop: SPACE.l },
}));
