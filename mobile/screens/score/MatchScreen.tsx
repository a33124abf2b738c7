import type { Match } from '@pickleball/core/scoring/match';
import { scoreMatch } from '@pickleball/core/scoring/scoreMatch';
import { useMemo, type ReactElement } from 'react';
import { UnopenedRecord } from '@/components/records/UnopenedRecord';
import { CourtsideMode } from '@/components/scoreboard/CourtsideMode';
import { useRecord } from '@/hooks/useRecord';
import { matches } from '@/slices/matchesSlice';
import { MatchSummaryScreen } from './MatchSummaryScreen';
import { Scoreboard } from './Scoreboard';

/** One address shows a match in play and its summary, so Undo crosses between them at once. */
export function MatchScreen({ id }: { id: string }): ReactElement {
  const opened = useRecord(matches, id);
  return opened?.status === 'ready' ? (
    <OpenMatch key={id} match={opened.record} />
  ) : (
    <UnopenedRecord status={opened?.status} />
  );
}

function OpenMatch({ match }: { match: Match }): ReactElement {
  const state = useMemo(() => scoreMatch(match.setup, match.log), [match.setup, match.log]);
  return (
    <CourtsideMode match={match} state={state}>
      {state.ending ? (
        <MatchSummaryScreen match={match} state={state} />
      ) : (
        <Scoreboard match={match} state={state} />
      )}
    </CourtsideMode>
  );
}
