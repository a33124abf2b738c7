import { stateOf, type Match } from '@pickleball/core/scoring/match';
import { Suspense, useState, type ReactElement } from 'react';
import { UnopenedRecord } from '@/components/replica/UnopenedRecord';
import { CourtsideMode } from './board/CourtsideMode';
import { followMatch } from './board/scoreFirst';
import { useRecord } from '@/hooks/useRecord';
import { AnalysisMatch } from '@/screens/analysis/lazyScreens';
import { matches } from '@/slices/scoringSlice';
import { MatchSummaryScreen } from './summary/MatchSummaryScreen';
import { useDropFalseStart } from './useDropFalseStart';
import { Scoreboard } from './board/Scoreboard';

/** One address shows a match in play and its summary, so Undo crosses between them at once. */
export function MatchScreen({ id }: { id: string }): ReactElement {
  const opened = useRecord(matches, id, followMatch);
  return opened?.status === 'ready' ? (
    <OpenMatch key={id} match={opened.record} />
  ) : (
    <UnopenedRecord status={opened?.status} />
  );
}

function OpenMatch({ match }: { match: Match }): ReactElement {
  const state = stateOf(match);
  // Only "Invite assistant" changes the mode, so a changed mode opens on the invitation.
  const [firstMode] = useState(match.mode);
  const [wasInPlay, setWasInPlay] = useState(!state.ending);
  if (!wasInPlay && !state.ending) setWasInPlay(true);
  useDropFalseStart(match.id);
  return (
    <CourtsideMode match={match} state={state}>
      {state.ending ? (
        <MatchSummaryScreen match={match} state={state} justEnded={wasInPlay} />
      ) : (
        match.mode === 'score' && <Scoreboard match={match} state={state} />
      )}
      {match.mode === 'analysis' && (
        <Suspense fallback={!state.ending && <UnopenedRecord status={undefined} />}>
          <AnalysisMatch match={match} state={state} firstSheet={firstMode === 'score' ? 'invite' : null} />
        </Suspense>
      )}
    </CourtsideMode>
  );
}
