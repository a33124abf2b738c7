import type { Obstacle } from '@pickleball/core/replica/replica';
import { createSlice, type PayloadAction, type WithSlice } from '@reduxjs/toolkit';
import { ownerChanged } from './ownerSlice';
import { rootReducer } from './rootReducer';

interface SyncProgress {
  /** Counts up whenever a record's state may have changed. Cards read their own state from storage. */
  revision: number;
  obstacle: Obstacle | null;
}

const slice = createSlice({
  name: 'sync',
  initialState: { revision: 0, obstacle: null } as SyncProgress,
  reducers: {
    syncProgressed: ({ revision }, action: PayloadAction<Obstacle | null>) => ({
      revision: revision + 1,
      obstacle: action.payload,
    }),
  },
  extraReducers: (builder) => builder.addCase(ownerChanged, (state) => ({ ...state, obstacle: null })),
});

declare module './rootReducer' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  interface LazySlices extends WithSlice<typeof slice> {}
}

export const { syncProgressed } = slice.actions;
export const { selectSlice: selectSync } = slice.injectInto(rootReducer);
