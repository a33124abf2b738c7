import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The second devices that follow the recorder from match to match. */
export type LastingRole = 'remote' | 'display';

interface RelayState {
  /** How often a match has come to the front. A browser tab that never showed one, such as a display, hosts nothing. */
  openings: number;
  matchInFront: string | null;
  sheet: LastingRole | null;
  isInUse: Record<LastingRole, boolean>;
}

export const relaySlice = createSlice({
  name: 'relay',
  initialState: {
    openings: 0,
    matchInFront: null,
    sheet: null,
    isInUse: { remote: false, display: false },
  } as RelayState,
  reducers: {
    matchOpened: (state, { payload }: PayloadAction<string>) => ({
      ...state,
      openings: state.openings + 1,
      matchInFront: payload,
    }),
    matchLeft: (state, { payload }: PayloadAction<string>) =>
      state.matchInFront === payload ? { ...state, matchInFront: null, sheet: null } : state,
    linkUseChanged: (state, { payload }: PayloadAction<{ role: LastingRole; isInUse: boolean }>) => ({
      ...state,
      isInUse: { ...state.isInUse, [payload.role]: payload.isInUse },
    }),
    linkSheetChanged: (state, { payload }: PayloadAction<LastingRole | null>) => ({
      ...state,
      sheet: payload,
    }),
  },
});

export const { matchOpened, matchLeft, linkUseChanged, linkSheetChanged } = relaySlice.actions;
