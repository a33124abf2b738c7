import type { App } from '../http/types';

export async function assistantRoutes(_app: App): Promise<void> {}
