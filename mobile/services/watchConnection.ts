import { onReachabilityChange } from '@/lib/reachability';
import { refetchShownQueries } from '@/slices/baseApi';
import { onlineChanged, selectIsOnline } from '@/slices/onlineSlice';
import type { AppStore } from '@/store';

export function watchConnection({ dispatch, getState }: AppStore): void {
  onReachabilityChange((isOnline) => {
    if (isOnline === selectIsOnline(getState())) return;
    dispatch(onlineChanged(isOnline));
    if (isOnline) dispatch(refetchShownQueries());
  });
}
