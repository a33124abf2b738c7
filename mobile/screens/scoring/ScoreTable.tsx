import { retiredTeam } from '@pickleball/core/scoring/result';
import { leaderOf, TEAMS } from '@pickleball/core/scoring/teams';
import type { Points, Team } from '@pickleball/core/scoring/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { grow, Row } from '@/components/ui/Row';
import { useTheme } from '@/hooks/useTheme';
import { teamId, teamNames, type Lineup } from './matchText';

interface ScoreTableProps {
  match: Lineup;
  games: Points[];
  winner: Team | null;
}

/** A row per team and a column per game. */
export function ScoreTable({ match, games, winner }: ScoreTableProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const retired = retiredTeam({ setup: match.setup, games, winner });
  return (
    <View style={styles.table}>
      {TEAMS.map((team) => (
        <Row key={team} testID={`result-${teamId(team)}`}>
          <View style={[styles.stripe, { backgroundColor: theme.teams[team].color }]} />
          <AppText variant={winner === team ? 'strong' : 'body'} userText numberOfLines={1} style={grow}>
            {teamNames(match, team)}
          </AppText>
          {winner === team && <Icon name="trophy" size={16} color={theme.tints.warning.text} />}
          {retired === team && <Badge label={t('scoring.retired')} testID="retired" />}
          {games.map((game, index) => (
            <AppText
              key={index}
              variant="heading"
              userText
              centered
              muted={game.a !== game.b && leaderOf(game) !== team}
              style={styles.points}
            >
              {team === 0 ? game.a : game.b}
            </AppText>
          ))}
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: 4 },
  stripe: { width: 4, alignSelf: 'stretch', marginVertical: 2, borderRadius: 2 },
  points: { minWidth: 28, fontVariant: ['tabular-nums'] },
});
