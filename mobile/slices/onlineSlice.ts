import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from '@/store';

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
