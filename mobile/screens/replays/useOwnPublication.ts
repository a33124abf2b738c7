import { useAccount } from '@/hooks/useAccount';
import { usePublicationQuery, type OwnPublication } from '@/slices/replaysApi';

/** Whether the match is published, for screens that also work offline and for guests, and then say nothing of it. */
export function useOwnPublication(matchId: string): OwnPublication | undefined {
  const { isSignedIn, isExpired } = useAccount();
  return usePublicationQuery(matchId, { skip: !isSignedIn || isExpired }).currentData;
}
