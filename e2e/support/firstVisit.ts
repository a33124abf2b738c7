import type { Page, Request } from '@playwright/test';

export const FIRST_VISIT_BYTES = 400_000;

/** Opens the app, and gives the time until New match is drawn and the size of everything asked for before then. */
export async function firstVisit(page: Page): Promise<{ ms: number; bytes: number }> {
  await page.addInitScript(`
    window.newMatch = new Promise((resolve) =>
      new MutationObserver((_, observer) => {
        if (!document.querySelector('[data-testid=new-match]')) return;
        observer.disconnect();
        const addedAt = performance.now();
        requestAnimationFrame(() => setTimeout(() => resolve({ addedAt, paintedAt: performance.now() })));
      }).observe(document, { childList: true, subtree: true }),
    );
    newMatch.then(() => console.debug('New match'));`);
  const requests: Request[] = [];
  page.on('request', (request) => requests.push(request));
  // A locator would run Playwright's own script in the page while it is timed.
  await Promise.all([
    page.waitForEvent('console', (message) => message.text() === 'New match'),
    page.goto('/'),
  ]);
  await page.getByTestId('new-match').waitFor();
  // A file has a size only once it has arrived.
  await Promise.all(
    requests
      .filter((request) => request.resourceType() !== 'fetch')
      .map(async (request) => (await request.response())?.finished()),
  );
  return page.evaluate(`newMatch.then(({ addedAt, paintedAt }) => ({
    ms: paintedAt,
    bytes: performance
      .getEntries()
      .filter(({ startTime }) => startTime < addedAt)
      .reduce((sum, { transferSize = 0 }) => sum + transferSize, 0),
  }))`);
}
