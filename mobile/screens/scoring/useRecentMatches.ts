import type { MatchSummary } from '@pickleball/core/scoring/match';
import { useEffect } from 'react';
import { RECENT_MATCH_IDS } from '@/services/recentMatchIds';
import { matches } from '@/slices/scoringSlice';
import { useListedRecords, type RecordList } from '@/hooks/useRecordList';
import { useAppDispatch, useAppSelector, useServices } from '@/hooks/useStore';

const LIVE_SHOWN = 8;
const RESULTS_SHOWN = 3;
/** The whole history is read once the first screen has settled. */
const FULL_LISTING_DELAY_MS = 1500;

export interface RecentMatches {
  list: RecordList<MatchSummary>;
  live: MatchSummary[];
  results: MatchSummary[];
  hasMore: boolean;
}

/** What the Score tab shows, at a cost that does not grow with the history. */
export function useRecentMatches(): RecentMatches {
  const dispatch = useAppDispatch();
  const { values } = useServices();
  const owner = useAppSelector((state) => state.owner);
  const { list, extent, listedOwner } = useListedRecords(matches);

  useEffect(() => {
    if (extent === 'none') void values.read(RECENT_MATCH_IDS).then((ids) => dispatch(matches.list(ids)));
    if (extent !== 'some') return;
    const timer = setTimeout(() => void dispatch(matches.list()), FULL_LISTING_DELAY_MS);
    return () => clearTimeout(timer);
  }, [dispatch, extent, owner, values]);

  const live = list.summaries.filter(({ status }) => status === 'live').slice(0, LIVE_SHOWN);
  const results = list.summaries.filter(({ status }) => status !== 'live').slice(0, RESULTS_SHOWN);
  const shown = [...live, ...results];
  const firstHidden = list.summaries.find((match) => !shown.includes(match));

  const neededIds = [...shown, ...(firstHidden ? [firstHidden] : [])].map(({ id }) => id).join();
  const isComplete = extent === 'all' && list.status === 'ready' && listedOwner === owner;
  useEffect(() => {
    if (isComplete)
      void values.write(RECENT_MATCH_IDS, neededIds ? neededIds.split(',') : []).catch(() => undefined);
  }, [isComplete, neededIds, owner, values]);

  return { list, live, results, hasMore: firstHidden !== undefined };
}
