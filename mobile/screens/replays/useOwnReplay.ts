import type { PublicReplay } from '@pickleball/core/replays/schema';
import { useAccount } from '@/hooks/useAccount';
import { usePublicationQuery } from '@/slices/replaysApi';

/** The match's public copy, for screens that also work offline and for guests, and then say nothing of it. */
export function useOwnReplay(matchId: string): PublicReplay | undefined {
  const { isSignedIn, isExpired } = useAccount();
  return usePublicationQuery(matchId, { skip: !isSignedIn || isExpired }).currentData?.replay;
}
