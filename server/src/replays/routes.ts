import type { App } from '../http/types';

export async function replayRoutes(_app: App): Promise<void> {}
