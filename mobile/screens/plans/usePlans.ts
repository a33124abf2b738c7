import { newerCopy } from '@pickleball/core/plans/plan';
import type { Plan } from '@pickleball/core/plans/schema';
import { useIsFocused } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { errorCode } from '@/lib/apiErrors';
import { SEEN_PLANS, usePlanQuery, usePlansQuery } from '@/slices/plansApi';
import { useAccount } from '@/hooks/useAccount';
import { useStoredValue } from '@/hooks/useStoredValue';

/** Fits `QueryStatus`. `data` comes from the device until the server answers. */
export interface SeenQuery<Data> {
  data: Data | undefined;
  error?: unknown;
  isFetching: boolean;
  /** When the server was last asked, and when it last answered. */
  startedTimeStamp?: number;
  fulfilledTimeStamp?: number;
  refetch(): unknown;
}

/** Others answer while a plan is on screen. */
const KEPT_FRESH = { refetchOnMountOrArgChange: true, pollingInterval: 30_000 };

/** For members only. It reads again each time its screen comes back into view. */
export function usePlans(): SeenQuery<Plan[]> {
  const query = usePlansQuery(useIsFocused() ? undefined : skipToken, KEPT_FRESH);
  return { ...query, data: useStoredValue(SEEN_PLANS).value };
}

export function usePlan(id: string | undefined): SeenQuery<Plan> {
  const { isSignedIn } = useAccount();
  const query = usePlanQuery(id !== undefined && isSignedIn ? { id } : skipToken, KEPT_FRESH);
  const seen = useStoredValue(SEEN_PLANS).value?.find((plan) => plan.id === id);
  const fetched = query.currentData;
  // Those seen follow the server a moment later, and lack a plan too old for the list.
  const latest = seen ? newerCopy(fetched, seen) : fetched;
  const data = errorCode(query.error) === 'not_found' || !isSignedIn ? undefined : latest;
  return { ...query, data };
}
