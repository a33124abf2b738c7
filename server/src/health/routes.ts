import { sql } from 'drizzle-orm';
import type { App } from '../http/types';

export async function healthRoutes(app: App): Promise<void> {
  app.get('/health', { logLevel: 'warn' }, async () => {
    await app.db.execute(sql`select 1`);
    return { status: 'ok' };
  });
}
