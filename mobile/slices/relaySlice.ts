import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The second devices that follow the recorder from match to match. */
export type LastingRole = 'remote' | 'display';

interface RelayState {
  /** How often a match has come to the front. A browser tab that never showed one, such as a display, hosts nothing. */
  openings: number;
  sheet: LastingRole | null;
}

export const relaySlice = createSlice({
  name: 'relay',
  initialState: { openings: 0, sheet: null } as RelayState,
  reducers: {
    matchOpened: (state) => ({ ...state, openings: state.openings + 1 }),
    linkSheetChanged: (state, { payload }: PayloadAction<LastingRole | null>) => ({
      ...state,
      sheet: payload,
    }),
  },
});

export const { matchOpened, linkSheetChanged } = relaySlice.actions;
