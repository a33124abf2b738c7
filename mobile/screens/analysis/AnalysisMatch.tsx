import type { Match } from '@pickleball/core/scoring/match';
import type { MatchState } from '@pickleball/core/scoring/types';
import type { ReactElement } from 'react';
import { UnopenedRecord } from '@/components/replica/UnopenedRecord';
import type { MatchSheet } from '@/screens/scoring/menu/MatchSheets';
import { AnalysisCourt } from './AnalysisCourt';
import { DisputeCard } from './DisputeCard';
import { useRecorder } from './useRecorder';

/** Draws no court once the match is over, but stays with its assistants, for their late marks and for an undo. */
export function AnalysisMatch({
  match,
  state,
  sheet,
  onSheetChange,
}: {
  match: Match;
  state: MatchState;
  sheet: MatchSheet | null;
  onSheetChange(sheet: MatchSheet | null): void;
}): ReactElement | null {
  const recorder = useRecorder(match);

  if (!recorder) return state.ending ? null : <UnopenedRecord status={undefined} />;
  return (
    <>
      {!state.ending && (
        <AnalysisCourt
          match={match}
          state={state}
          recorder={recorder}
          sheet={sheet}
          onSheetChange={onSheetChange}
        />
      )}
      <DisputeCard match={match} recorder={recorder} onCorrect={() => onSheetChange('correct')} />
    </>
  );
}
