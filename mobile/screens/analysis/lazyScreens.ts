import { lazy } from 'react';

export const AnalysisMatch = lazy(async () => ({ default: (await import('./courtScreens')).AnalysisMatch }));
export const AssistScreen = lazy(async () => ({ default: (await import('./courtScreens')).AssistScreen }));
