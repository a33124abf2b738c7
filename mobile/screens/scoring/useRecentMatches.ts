import type { MatchSummary } from '@pickleball/core/scoring/match';
import { useRecordList, type RecordList } from '@/hooks/useRecordList';
import { matches } from '@/slices/scoringSlice';

const LIVE_SHOWN = 8;
const RESULTS_SHOWN = 3;

export interface RecentMatches {
  list: RecordList<MatchSummary>;
  live: MatchSummary[];
  results: MatchSummary[];
  hasMore: boolean;
}

/** What the Score tab shows. It looks at one page of the history, so its cost does not grow. */
export function useRecentMatches(): RecentMatches {
  const list = useRecordList(matches);
  const live = list.summaries.filter(({ status }) => status === 'live').slice(0, LIVE_SHOWN);
  const results = list.summaries.filter(({ status }) => status !== 'live').slice(0, RESULTS_SHOWN);
  return { list, live, results, hasMore: list.summaries.length > live.length + results.length };
}
