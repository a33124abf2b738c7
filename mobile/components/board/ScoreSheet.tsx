import {
  isScored,
  isUnlikelyScore,
  NO_SCORE,
  parsePoints,
  type Score,
} from '@pickleball/core/sessions/gameScores';
import type { SessionGame } from '@pickleball/core/sessions/session';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import type { Board } from './useBoard';

interface ScoreSheetProps {
  board: Board;
  game: SessionGame;
  onSave(score: Score): void;
  onClose(): void;
}

export function ScoreSheet({ board, game, onSave, onClose }: ScoreSheetProps): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState({ A: String(game.scoreA ?? ''), B: String(game.scoreB ?? '') });
  const [showsErrors, setShowsErrors] = useState(false);
  const [isAsking, setAsking] = useState(false);
  const score = { scoreA: parsePoints(typed.A), scoreB: parsePoints(typed.B) };
  const { target } = board.session;

  function save(value: Score): void {
    onSave(value);
    onClose();
  }

  function submit(): void {
    if (!isScored(score)) setShowsErrors(true);
    else if (isUnlikelyScore(target, score.scoreA, score.scoreB)) setAsking(true);
    else save(score);
  }

  return (
    <Sheet title={t('board.court', { number: game.court })} onClose={onClose} testID="score-sheet">
      {(['A', 'B'] as const).map((side) => (
        <TextField
          key={side}
          label={board.teamName(game[`team${side}`])}
          defaultValue={String(game[`score${side}`] ?? '')}
          onChangeText={(text) => setTyped((before) => ({ ...before, [side]: text }))}
          onSubmitEditing={submit}
          keyboardType="number-pad"
          selectTextOnFocus
          autoFocus={side === 'A'}
          error={showsErrors && score[`score${side}`] === undefined ? t('board.invalidScore') : undefined}
          testID={`points-${side.toLowerCase()}`}
        />
      ))}
      <Button label={t('common.save')} onPress={submit} large testID="save-score" />
      {isScored(game) && (
        <Button
          variant="text"
          label={t('board.clearScore')}
          onPress={() => save(NO_SCORE)}
          testID="clear-score"
        />
      )}
      {isAsking && (
        <ConfirmDialog
          title={t('board.unlikely', { score: `${score.scoreA}-${score.scoreB}` })}
          detail={t('board.unlikelyDetail', { target })}
          confirmLabel={t('common.save')}
          onConfirm={() => save(score)}
          onCancel={() => setAsking(false)}
        />
      )}
    </Sheet>
  );
}
