import { TEAMS } from '@pickleball/core/scoring/teams';
import { isScored, isUnlikelyScore, NO_SCORE, type Score } from '@pickleball/core/sessions/gameScores';
import type { SessionGame } from '@pickleball/core/sessions/session';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { DiscardDialog } from '@/components/ui/DiscardGuard';
import { FieldError } from '@/components/ui/FieldError';
import { Sheet } from '@/components/ui/Sheet';
import { RADIUS } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { useLeaveWarning } from '@/lib/browserLeaving';
import { NumberPad } from './NumberPad';
import { TeamLine } from './TeamLine';
import type { Board } from './useBoard';
import { useScoreEntry } from './useScoreEntry';

interface ScoreSheetProps {
  board: Board;
  game: SessionGame;
  onSave(score: Score): void;
  onClose(): void;
}

export function ScoreSheet({ board, game, onSave, onClose }: ScoreSheetProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const entry = useScoreEntry(game);
  const [wasSubmitted, setSubmitted] = useState(false);
  const [question, setQuestion] = useState<'discard' | 'unlikely'>();
  const { score, isChanged } = entry;
  const { target } = board.session;
  const names = [board.teamName(game.teamA), board.teamName(game.teamB)] as const;
  const resume = (): void => setQuestion(undefined);
  useLeaveWarning(isChanged);

  function save(value: Score): void {
    onSave(value);
    onClose();
  }

  function submit(): void {
    setSubmitted(true);
    if (!isScored(score)) entry.activate(score.scoreA === undefined ? 0 : 1);
    else if (!isChanged) onClose();
    else if (isUnlikelyScore(target, score.scoreA, score.scoreB)) setQuestion('unlikely');
    else save(score);
  }

  // A phone's sheet has already slid away when it reports closing, so the question takes its place.
  if (question === 'discard') return <DiscardDialog onConfirm={onClose} onCancel={resume} />;
  return (
    <Sheet
      title={t('sessions.court', { number: game.court })}
      onClose={isChanged ? () => setQuestion('discard') : onClose}
      testID="score-sheet"
    >
      {TEAMS.map((team) => (
        <TeamLine key={team} team={team} name={names[team]}>
          {/* Real fields, for hardware keyboards and screen readers. The pad stands in for the phone's keyboard. */}
          <TextInput
            aria-label={names[team]}
            inputMode="none"
            value={entry.texts[team]}
            onChangeText={(text) => entry.write(team, text)}
            onFocus={() => entry.activate(team)}
            onPressIn={() => entry.activate(team)}
            onSubmitEditing={submit}
            autoFocus={team === entry.active}
            selectTextOnFocus
            style={[styles.points, team === entry.active && styles.active]}
            testID={team ? 'points-b' : 'points-a'}
          />
        </TeamLine>
      ))}
      <FieldError text={wasSubmitted && !isScored(score) ? t('sessions.invalidScore') : undefined} />
      <NumberPad onPress={entry.press} />
      <Button label={t('common.save')} onPress={submit} large testID="save-score" />
      {isScored(game) && (
        <Button
          variant="text"
          label={t('sessions.clearScore')}
          onPress={() => save(NO_SCORE)}
          testID="clear-score"
        />
      )}
      {question === 'unlikely' && (
        <ConfirmDialog
          title={t('sessions.unlikely', { score: `${score.scoreA}-${score.scoreB}` })}
          detail={t('sessions.unlikelyDetail', { target })}
          confirmLabel={t('common.save')}
          onConfirm={() => save(score)}
          onCancel={resume}
        />
      )}
    </Sheet>
  );
}

const useStyles = themedStyles((theme) => ({
  points: {
    width: 88,
    minHeight: 52,
    padding: 0,
    fontSize: 28,
    fontWeight: '800',
    textAlign: 'center',
    color: theme.text,
    borderRadius: RADIUS.control,
    borderWidth: 2,
    borderColor: theme.border,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  active: { borderColor: theme.primary, backgroundColor: theme.tints.info.fill },
}));
