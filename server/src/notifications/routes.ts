import type { App } from '../http/types';

export async function notificationRoutes(_app: App): Promise<void> {}
