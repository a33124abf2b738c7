import type { Obstacle } from '@pickleball/core/replica/replica';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { ownerChanged } from './ownerSlice';

interface SyncProgress {
  /** Counts up whenever a record's state may have changed. Cards read their own state from storage. */
  revision: number;
  obstacle: Obstacle | null;
}

export const replicaSlice = createSlice({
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

export const { syncProgressed } = replicaSlice.actions;
export const { selectSlice: selectSync } = replicaSlice;
