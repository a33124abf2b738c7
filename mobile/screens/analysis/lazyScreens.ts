import { lazy } from 'react';

export const AnalysisMatch = lazy(async () => ({ default: (await import('./AnalysisMatch')).AnalysisMatch }));
