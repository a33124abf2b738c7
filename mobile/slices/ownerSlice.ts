import { GUEST } from '@pickleball/core/replica/device';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Whose matches and sessions the device shows: a user's id, or the guest. */
export const ownerSlice = createSlice({
  name: 'owner',
  initialState: GUEST,
  reducers: { ownerChanged: (_owner, action: PayloadAction<string>) => action.payload },
});

export const { ownerChanged } = ownerSlice.actions;
