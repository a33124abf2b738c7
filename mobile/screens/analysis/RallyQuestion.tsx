import type { OpenRally } from '@pickleball/core/analysis/recording';
import { answerQuestion } from '@pickleball/core/analysis/settle';
import { undoShot } from '@pickleball/core/analysis/undo';
import type { Match } from '@pickleball/core/scoring/match';
import { TEAMS } from '@pickleball/core/scoring/teams';
import type { Team } from '@pickleball/core/scoring/types';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { teamId, teamNames } from '@/screens/scoring/matchText';
import type { OpenRecorder } from './useRecorder';

/** A working link settles the rally sooner than this, and the question is then never seen. */
const PATIENCE_MS = 800;

interface RallyQuestionProps {
  match: Match;
  question: NonNullable<OpenRally['question']>;
  recorder: OpenRecorder;
}

/** Covers the court while a rally has ended and scoring it would be a guess. */
export function RallyQuestion({
  match,
  question,
  recorder: { seats, edit },
}: RallyQuestionProps): ReactElement | null {
  const { t } = useTranslation();
  const { scrim, teams } = useTheme();
  const [hasWaited, setWaited] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setWaited(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!hasWaited && seats.some(({ isHeard }) => isHeard)) return null;

  const answer = (team: Team | null): void => edit((recorded, now) => answerQuestion(recorded, team, now));
  return (
    <ScrollView style={[styles.cover, { backgroundColor: scrim }]} contentContainerStyle={styles.content}>
      <Card testID="rally-question">
        <View role="alert">
          <AppText variant="heading">{t('analysis.whoWon')}</AppText>
          <AppText variant="caption" muted>
            {t(`analysis.question_${question}`)}
          </AppText>
        </View>
        <View style={styles.teams}>
          {TEAMS.map((team) => (
            <Touchable
              key={team}
              onPress={() => answer(team)}
              style={[styles.team, { backgroundColor: teams[team].color }]}
              testID={`rally-to-${teamId(team)}`}
            >
              <AppText variant="strong" color={teams[team].onColor} numberOfLines={2} centered userText>
                {teamNames(match, team)}
              </AppText>
            </Touchable>
          ))}
        </View>
        {question === 'repeat' ? (
          <Button
            variant="outline"
            label={t('analysis.alreadyCounted')}
            onPress={() => answer(null)}
            testID="already-counted"
          />
        ) : (
          <Button
            variant="outline"
            label={t('analysis.playOn')}
            onPress={() => edit(undoShot)}
            testID="play-on"
          />
        )}
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, borderRadius: RADIUS.card },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    padding: SPACE.s,
  },
  teams: { flexDirection: 'row', gap: SPACE.s },
  team: { flex: 1, minHeight: 56, justifyContent: 'center', padding: SPACE.xs, borderRadius: RADIUS.control },
});
