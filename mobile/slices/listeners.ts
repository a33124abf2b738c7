import { createListenerMiddleware } from '@reduxjs/toolkit';
import type { AppDispatch, RootState } from '@/store';

export const listenerMiddleware = createListenerMiddleware();
export const listen = listenerMiddleware.startListening.withTypes<RootState, AppDispatch>();
