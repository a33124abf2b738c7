import type { Match } from '@pickleball/core/scoring/match';
import type { MatchState } from '@pickleball/core/scoring/types';
import { useEffect, useLayoutEffect, useState, type ReactElement } from 'react';
import { switchedHere } from '@/screens/assistant/switchedHere';
import { useRoom } from '@/screens/assistant/useRoom';
import { UnopenedRecord } from '@/components/replica/UnopenedRecord';
import type { MatchSheet } from '@/screens/scoring/menu/MatchSheets';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { currentRecorder, openRecorder } from '@/slices/analysisActions';
import { selectRecorder } from '@/slices/analysisSlice';
import { AnalysisCourt } from './AnalysisCourt';

/** Draws nothing once the match is over, but stays with its assistants, for their late marks and for an undo. */
export function AnalysisMatch({
  match,
  state,
  firstSheet,
}: {
  match: Match;
  state: MatchState;
  firstSheet: MatchSheet | null;
}): ReactElement | null {
  const dispatch = useAppDispatch();
  const recorder = useAppSelector((root) => selectRecorder(root, match.id));
  const room = useRoom(match, recorder);
  const [sheet, setSheet] = useState(switchedHere.has(match.id) ? firstSheet : null);
  useEffect(() => void dispatch(openRecorder(match.id)), [dispatch, match.id]);
  // Before the paint, so that an undone rally's marks never show under the new call.
  useLayoutEffect(() => void dispatch(currentRecorder(match.id)), [dispatch, match.id, match.log]);
  if (state.ending && sheet) setSheet(null);

  if (state.ending) return null;
  if (!recorder) return <UnopenedRecord status={undefined} />;
  return (
    <AnalysisCourt
      match={match}
      state={state}
      rally={recorder.recording.open}
      room={room}
      sheet={sheet}
      onSheetChange={setSheet}
    />
  );
}
