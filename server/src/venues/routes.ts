import type { App } from '../http/types';

export async function venueRoutes(_app: App): Promise<void> {}
