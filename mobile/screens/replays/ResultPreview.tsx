import type { MatchResult } from '@pickleball/core/replays/snapshot';
import type { ReactElement } from 'react';
import { ScoreTable } from '@/screens/scoring/ScoreTable';
import { AppText } from '@/components/ui/AppText';
import { formatText } from '@/screens/scoring/matchText';

/** A result as the public sees it, with players as A1 to B2. */
export function ResultPreview({ result: { setup, games, winner } }: { result: MatchResult }): ReactElement {
  return (
    <>
      <ScoreTable match={{ setup, players: [] }} games={games} winner={winner} />
      <AppText variant="caption" muted>
        {formatText(setup)}
      </AppText>
    </>
  );
}
