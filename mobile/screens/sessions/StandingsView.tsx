import { standings } from '@pickleball/core/sessions/standings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { grow, Row } from '@/components/ui/Row';
import { STANDING_COLUMNS, standingCell } from './standingColumns';
import type { Board } from './useBoard';

export function StandingsView({ board }: { board: Board }): ReactElement {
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
    <>
      <Card>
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
        {rows.map((row) => (
          <Row key={row.id} style={styles.row} testID="standing">
            <AppText variant="strong" muted style={styles.rank}>
              {row.rank}
            </AppText>
            <AppText variant="strong" userText style={grow}>
              {board.nameOf(row.id)}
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
        ))}
      </Card>
      <AppText variant="caption" muted>
        {t('sessions.order')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 32, gap: 2 },
  rank: { minWidth: 26 },
  cell: { width: 42, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
