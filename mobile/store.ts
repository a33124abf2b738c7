import {
  configureStore,
  type EnhancedStore,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { baseApi } from '@/slices/baseApi';
import { followAccount } from '@/slices/followAccount';
import { listenerMiddleware } from '@/slices/listeners';
import { rootReducer } from '@/slices/rootReducer';

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, unknown, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, unknown, UnknownAction>;
export type AppStore = EnhancedStore<RootState> & { dispatch: AppDispatch };

export function createStore(): AppStore {
  return configureStore({
    reducer: rootReducer,
    // The development checks walk every stored log on every tap.
    middleware: (defaults) =>
      defaults({ immutableCheck: false, serializableCheck: false })
        .prepend(followAccount, listenerMiddleware.middleware)
        .concat(baseApi.middleware),
  });
}
