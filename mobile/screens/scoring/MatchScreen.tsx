import { stateOf, type Match } from '@pickleball/core/scoring/match';
import type { MatchState } from '@pickleball/core/scoring/types';
import { lazy, Suspense, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { UnopenedRecord } from '@/components/replica/UnopenedRecord';
import { useMatchState } from '@/hooks/useMatchState';
import { useRecord, useRecordSelector } from '@/hooks/useRecord';
import { useAppDispatch } from '@/hooks/useStore';
import { useScoredOn, useSharing } from '@/screens/relay/useSharing';
import { dropFalseStart, matches } from '@/slices/scoringSlice';
import { CourtsideMode } from './board/CourtsideMode';
import { Scoreboard } from './board/Scoreboard';
import { MatchSheets, type MatchSheet } from './menu/MatchSheets';
import { MatchSummaryScreen } from './summary/MatchSummaryScreen';

const AnalysisMatch = lazy(async () => ({
  default: (await import('@/screens/analysis/AnalysisMatch')).AnalysisMatch,
}));
const FollowedMatch = lazy(async () => ({
  default: (await import('@/screens/relay/FollowedMatch')).FollowedMatch,
}));

/** One address shows a match in play and its summary, so Undo crosses between them at once. */
export function MatchScreen({ id }: { id: string }): ReactElement {
  const status = useRecordSelector(matches, id, (opened) => opened?.status);
  return status === 'ready' ? <OpenMatch key={id} id={id} /> : <UnopenedRecord status={status} />;
}

function OpenMatch({ id }: { id: string }): ReactElement {
  const isOver = useMatchState(id, ({ state }) => state.ending !== null);
  const isScoredHere = useScoredOn(id) === 'here';
  useSharing(id, isScoredHere && !isOver);
  if (isScoredHere || isOver) return <OwnMatch id={id} isOver={isOver} />;
  return (
    <Suspense fallback={<UnopenedRecord status={undefined} />}>
      <Whole id={id}>{({ match }) => <FollowedMatch match={match} />}</Whole>
    </Suspense>
  );
}

function OwnMatch({ id, isOver }: { id: string; isOver: boolean }): ReactElement {
  const mode = useRecordSelector(matches, id, (opened) => opened?.status === 'ready' && opened.record.mode);
  // Kept here, so that "Invite assistant" stays open as the match changes to analysis mode.
  const [sheet, setSheet] = useState<MatchSheet | null>(null);
  const [wasInPlay, setWasInPlay] = useState(!isOver);
  if (!wasInPlay && !isOver) setWasInPlay(true);
  if (isOver && sheet) setSheet(null);
  const dispatch = useAppDispatch();
  // Leaving a rematch or a quick start before any play takes it back.
  useEffect(() => () => void dispatch(dropFalseStart(id)), [dispatch, id]);
  return (
    <CourtsideMode matchId={id}>
      {isOver && <Whole id={id}>{(whole) => <MatchSummaryScreen {...whole} justEnded={wasInPlay} />}</Whole>}
      {mode === 'score' ? (
        <>
          <Scoreboard matchId={id} isCovered={sheet !== null} wasInPlay={wasInPlay} onOpenSheet={setSheet} />
          {sheet && (
            <Whole id={id}>{(whole) => <MatchSheets {...whole} sheet={sheet} onChange={setSheet} />}</Whole>
          )}
        </>
      ) : (
        <Suspense fallback={!isOver && <UnopenedRecord status={undefined} />}>
          <Whole id={id}>
            {(whole) => <AnalysisMatch {...whole} sheet={sheet} onSheetChange={setSheet} />}
          </Whole>
        </Suspense>
      )}
    </CourtsideMode>
  );
}

/** For the parts that need the whole match, and so are redrawn at each change. The scoreboard is not one. */
function Whole({
  id,
  children,
}: {
  id: string;
  children(whole: { match: Match; state: MatchState }): ReactNode;
}): ReactNode {
  const opened = useRecord(matches, id);
  return opened?.status === 'ready' && children({ match: opened.record, state: stateOf(opened.record) });
}
