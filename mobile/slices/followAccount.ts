import { GUEST } from '@pickleball/core/replica/device';
import type { Middleware } from '@reduxjs/toolkit';
import { signedIn, signedOut } from './accountSlice';
import { baseApi, refetchShownQueries } from './baseApi';
import { ownerChanged } from './ownerSlice';

/** Swaps the records and empties the server cache before anything hears of another user. */
export const followAccount: Middleware<object, { owner: string }> =
  ({ dispatch, getState }) =>
  (next) =>
  (action) => {
    if (!signedIn.match(action) && !signedOut.match(action)) return next(action);
    const owner = action.payload?.user.id ?? GUEST;
    const isSameOwner = owner === getState().owner;
    if (!isSameOwner) {
      dispatch(ownerChanged(owner));
      dispatch(baseApi.util.resetApiState());
    }
    const result = next(action);
    // A renewed sign-in keeps the cache, so a form built on it keeps its draft.
    if (isSameOwner && action.payload?.token) dispatch(refetchShownQueries());
    return result;
  };
