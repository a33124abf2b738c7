import { combineSlices } from '@reduxjs/toolkit';
import { accountSlice } from './accountSlice';
import { baseApi } from './baseApi';
import { onlineSlice } from './onlineSlice';
import { ownerSlice } from './ownerSlice';
import { preferencesSlice } from './preferencesSlice';

/** A feature's slice adds itself here and calls `injectInto`, so its code loads with its screens. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface LazySlices {}

export const rootReducer = combineSlices(
  accountSlice,
  ownerSlice,
  onlineSlice,
  preferencesSlice,
  baseApi,
).withLazyLoadedSlices<LazySlices>();
