import { leaderOf, TEAMS } from '@pickleball/core/scoring/teams';
import type { Points, Team } from '@pickleball/core/scoring/types';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { grow, Row } from '@/components/ui/Row';
import { useTheme } from '@/hooks/useTheme';
import { teamId, teamNames, type Lineup } from './matchText';

interface ScoreTableProps {
  match: Lineup;
  games: Points[];
  winner: Team | null;
  large?: boolean;
}

/** A row per team and a column per game. */
export function ScoreTable({ match, games, winner, large }: ScoreTableProps): ReactElement {
  const theme = useTheme();
  return (
    <View style={styles.table}>
      {TEAMS.map((team) => (
        <Row key={team} testID={`result-${teamId(team)}`}>
          <View style={[styles.stripe, { backgroundColor: theme.teams[team].color }]} />
          <AppText
            variant={winner === team ? 'strong' : 'body'}
            userText
            numberOfLines={large ? 2 : 1}
            style={grow}
          >
            {teamNames(match, team)}
          </AppText>
          {winner === team && <Icon name="trophy" size={16} color={theme.tints.warning.text} />}
          {games.map((game, index) => (
            <AppText
              key={index}
              variant={large ? 'largeTitle' : 'heading'}
              userText
              centered
              muted={game.a !== game.b && leaderOf(game) !== team}
              style={[styles.points, { minWidth: large ? 44 : 26 }]}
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
  points: { fontVariant: ['tabular-nums'] },
});
