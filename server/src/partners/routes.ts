import type { App } from '../http/types';

export async function partnerRoutes(_app: App): Promise<void> {}
