import { sql } from 'drizzle-orm';
import type { App } from '../http/types';

export async function healthRoutes(app: App): Promise<void> {
  app.get('/health', { logLevel: 'warn' }, async () => {
    await app.db.execute(sql`select 1`);
    // Still 200, since apps and load balancers should go on reading.
    return { status: app.disk?.isShortOfSpace ? 'storage_full' : 'ok' };
  });
}
