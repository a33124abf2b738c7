import type { App } from '../http/types';

export async function moderationRoutes(_app: App): Promise<void> {}
