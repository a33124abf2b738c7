import { retiredTeam, wonGame, type Result } from '@pickleball/core/scoring/result';
import { TEAMS } from '@pickleball/core/scoring/teams';
import type { MatchState, Team } from '@pickleball/core/scoring/types';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles, useTheme } from '@/hooks/useTheme';
import { Numerals } from '../board/Numerals';
import { teamId, teamNames, type Lineup } from '../matchText';

/** The side of each score's square, by the number of games. */
const SCORE_SIZES = [0, 96, 60, 44];

/** "Winner" or "Retired", for the team that is either. */
export function standingText(result: Result, team: Team): string | null {
  if (team === result.winner) return t('scoring.winner');
  return team === retiredTeam(result) ? t('scoring.retired') : null;
}

/** The result in the board's numerals, with the winners' panel filled in their colour. */
export function ResultBoard({
  match,
  state: { games, winner },
}: {
  match: Lineup;
  state: MatchState;
}): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const size = SCORE_SIZES[games.length]!;
  return (
    <View style={styles.board}>
      {TEAMS.map((team) => {
        const { color, onColor } = theme.teams[team];
        const hasWon = team === winner;
        const ink = hasWon ? onColor : theme.text;
        const standing = standingText({ setup: match.setup, games, winner }, team);
        return (
          <Row
            key={team}
            wrap
            style={[styles.panel, { borderColor: color }, hasWon && { backgroundColor: color }]}
            testID={`result-${teamId(team)}`}
          >
            <View style={styles.names}>
              {standing && (
                <Row style={styles.standing}>
                  <Icon name={hasWon ? 'trophy' : 'exit'} size={16} color={ink} />
                  <AppText variant="label" color={ink}>
                    {standing}
                  </AppText>
                </Row>
              )}
              <AppText
                variant={games.length > 1 ? 'heading' : 'title'}
                userText
                color={ink}
                testID={hasWon ? 'winner' : undefined}
              >
                {teamNames(match, team)}
              </AppText>
            </View>
            <Row style={styles.games}>
              {games.map((game, index) => (
                <View
                  key={index}
                  style={[
                    styles.game,
                    games.length > 1 && wonGame(match.setup, game, team) && { borderBottomColor: ink },
                  ]}
                >
                  <Numerals
                    text={String(team === 0 ? game.a : game.b)}
                    width={size}
                    height={size}
                    reserveDigits={2}
                    color={ink}
                  />
                </View>
              ))}
            </Row>
          </Row>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  board: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADIUS.card,
    borderColor: theme.border,
    backgroundColor: theme.card,
  },
  panel: {
    minHeight: 88,
    justifyContent: 'flex-end',
    alignContent: 'center',
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    borderLeftWidth: 6,
  },
  // On a narrow phone the scores go under the names.
  names: { flexGrow: 1, flexBasis: 110 },
  games: { gap: SPACE.l },
  standing: { gap: SPACE.xs },
  game: {
    borderTopWidth: 3,
    borderBottomWidth: 3,
    borderTopColor: 'transparent',
    borderBottomColor: 'transparent',
  },
}));
