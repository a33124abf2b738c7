import { isScoredElsewhere } from '@pickleball/core/relay/sharedMatch';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useRecordSelector } from '@/hooks/useRecord';
import { useAppDispatch, useAppSelector, useServices } from '@/hooks/useStore';
import { useStoredValue } from '@/hooks/useStoredValue';
import { RECORDER_ID, SHOWN_MATCH_ID } from '@/services/relay/relayStorage';
import { matchLeft, matchOpened } from '@/slices/relaySlice';
import { matches } from '@/slices/scoringSlice';

/** Undefined while the match loads. A guest has no other device, so an imported match is theirs to score. */
export function useScoredOn(id: string): 'here' | 'elsewhere' | undefined {
  const isMember = useAppSelector((state) => state.account !== null);
  const deviceId = useStoredValue(RECORDER_ID).value;
  return useRecordSelector(matches, id, (opened) => {
    if (opened?.status !== 'ready') return undefined;
    return isMember && isScoredElsewhere(opened.record, deviceId) ? 'elsewhere' : 'here';
  });
}

/** For a match's screen. While it is being scored in front, remotes and displays turn to it. */
export function useSharing(id: string, isBeingScored: boolean): void {
  const dispatch = useAppDispatch();
  const { values } = useServices();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    dispatch(matchOpened(id));
    return () => void dispatch(matchLeft(id));
  }, [dispatch, id, isFocused]);
  useEffect(() => {
    if (isFocused && isBeingScored) values.write(SHOWN_MATCH_ID, id).catch(() => undefined);
  }, [values, id, isFocused, isBeingScored]);
}
