import type { Plan } from '@pickleball/core/plans/schema';
import { createSlice, type PayloadAction, type WithSlice } from '@reduxjs/toolkit';
import { eraseSeenPlans, readSeenPlans, writeSeenPlans } from '@/services/seenPlanStorage';
import type { AppThunk, RootState } from '@/store';
import { listen } from './listeners';
import { ownerChanged } from './ownerSlice';
import { rootReducer } from './rootReducer';

interface SeenPlans {
  /** Set once the device's copy has been read. */
  owner?: string;
  plans?: Plan[];
}

/** The server's latest word on each plan. Screens draw from it, so they read the same offline. */
const slice = createSlice({
  name: 'seenPlans',
  initialState: {} as SeenPlans,
  reducers: { replaced: (_state, action: PayloadAction<SeenPlans>) => action.payload },
  extraReducers: (builder) =>
    builder.addCase(ownerChanged, (state, { payload }) => (state.owner === payload ? state : {})),
});

declare module './rootReducer' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  interface LazySlices extends WithSlice<typeof slice> {}
}

const { selectSlice } = slice.injectInto(rootReducer);

/** Undefined until the device or the server has given any. */
export function selectSeenPlans(state: RootState): Plan[] | undefined {
  const { owner, plans } = selectSlice(state);
  return owner === state.owner ? plans : undefined;
}

export function restoreSeenPlans(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { owner } = getState();
    const isNeeded = (): boolean => getState().owner === owner && selectSlice(getState()).owner !== owner;
    if (!isNeeded()) return;
    const plans = await readSeenPlans(owner);
    if (isNeeded()) dispatch(slice.actions.replaced({ owner, plans }));
  };
}

export function changeSeenPlans(change: (plans: Plan[]) => Plan[]): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { owner } = getState();
    await dispatch(restoreSeenPlans());
    if (getState().owner !== owner) return;
    const plans = change(selectSeenPlans(getState()) ?? []);
    dispatch(slice.actions.replaced({ owner, plans }));
    // The server still has them, and a full device already says so when a match cannot be saved.
    await writeSeenPlans(owner, plans).catch(() => {});
  };
}

// They name other people and where they will be, so they leave the device with their user.
listen({
  predicate: (_action, state, previous) => previous.account !== null && state.owner !== previous.owner,
  effect: (_action, { getOriginalState }) => eraseSeenPlans(getOriginalState().owner).catch(() => {}),
});
