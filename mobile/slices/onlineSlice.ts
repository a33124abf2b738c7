import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { onReachabilityChange } from '@/lib/reachability';
import type { RootState, Wiring } from '@/store';
import { refetchShownQueries } from './baseApi';

/** Whether our server answered its last check. A hint for banners and retries, never a reason not to try. */
export const onlineSlice = createSlice({
  name: 'online',
  initialState: true,
  reducers: { onlineChanged: (_online, action: PayloadAction<boolean>) => action.payload },
});

export const { onlineChanged } = onlineSlice.actions;

export function selectIsOnline(state: RootState): boolean {
  return state.online;
}

export function watchConnection({ dispatch, getState }: Wiring): void {
  onReachabilityChange((isOnline) => {
    if (isOnline === selectIsOnline(getState())) return;
    dispatch(onlineChanged(isOnline));
    if (isOnline) dispatch(refetchShownQueries());
  });
}
