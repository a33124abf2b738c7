import type { App } from '../http/types';

export async function planRoutes(_app: App): Promise<void> {}
