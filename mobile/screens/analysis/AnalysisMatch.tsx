import type { Match } from '@pickleball/core/scoring/match';
import type { MatchState } from '@pickleball/core/scoring/types';
import { useState, type ReactElement } from 'react';
import { switchedHere } from '@/screens/assistant/switchedHere';
import { UnopenedRecord } from '@/components/replica/UnopenedRecord';
import type { MatchSheet } from '@/screens/scoring/menu/MatchSheets';
import { AnalysisCourt } from './AnalysisCourt';
import { DisputeCard } from './DisputeCard';
import { useRecorder } from './useRecorder';

/** Draws no court once the match is over, but stays with its assistants, for their late marks and for an undo. */
export function AnalysisMatch({
  match,
  state,
  firstSheet,
}: {
  match: Match;
  state: MatchState;
  firstSheet: MatchSheet | null;
}): ReactElement | null {
  const recorder = useRecorder(match);
  const [sheet, setSheet] = useState(switchedHere.has(match.id) ? firstSheet : null);
  if (state.ending && sheet) setSheet(null);

  if (!recorder) return state.ending ? null : <UnopenedRecord status={undefined} />;
  return (
    <>
      {!state.ending && (
        <AnalysisCourt
          match={match}
          state={state}
          recorder={recorder}
          sheet={sheet}
          onSheetChange={setSheet}
        />
      )}
      <DisputeCard match={match} recorder={recorder} />
    </>
  );
}
