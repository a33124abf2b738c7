import type { App } from '../http/types';

export async function syncRoutes(_app: App): Promise<void> {}
