import { resultProblem, typedGames } from '@pickleball/core/scoring/result';
import type { Points } from '@pickleball/core/scoring/types';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import type { Lineup } from '../matchText';
import { ScoreFields } from '../ScoreFields';

interface ResultSheetProps {
  match: Lineup;
  onSave(games: Points[]): void;
  onClose(): void;
}

/** The final scores of games that nobody tapped. */
export function ResultSheet({ match, onSave, onClose }: ResultSheetProps): ReactElement {
  const { t } = useTranslation();
  const { bestOf, target } = match.setup;
  const [scores, setScores] = useState(() => Array.from({ length: bestOf }, () => ({ a: 0, b: 0 })));
  const [wasSubmitted, setSubmitted] = useState(false);
  const games = typedGames(scores);
  const problem = resultProblem(match.setup, games);
  return (
    <Sheet title={t('scoring.enterResult')} onClose={onClose} testID="result-sheet">
      <AppText muted>{t('scoring.enterResultDetail')}</AppText>
      <ScoreFields
        match={match}
        scores={scores}
        gamesShown={bestOf}
        onChange={setScores}
        testIdOf={(game) => `final-${game + 1}`}
      />
      {wasSubmitted && problem && (
        <Notice tone="error" text={t(`scoring.problem_${problem}`, { target })} testID="result-problem" />
      )}
      <Button
        label={t('common.save')}
        onPress={() => (problem ? setSubmitted(true) : onSave(games))}
        once
        testID="save-result"
      />
    </Sheet>
  );
}
