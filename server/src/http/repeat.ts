import type { App } from './types';

/** Runs a chore, such as deleting expired rows, until the app closes. Every instance runs it. */
export function repeatWhileOpen(app: App, everyMs: number, chore: () => Promise<unknown>): void {
  const timer = setInterval(
    () => chore().catch((err: unknown) => app.log.error({ err }, 'chore failed')),
    everyMs,
  );
  timer.unref();
  app.addHook('onClose', async () => clearInterval(timer));
}
