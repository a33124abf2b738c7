import { expect, test } from './support/fixtures';
import { expectServe, play, startMatch } from './support/scoreboard';

const untilPrecached = (page) => page.waitForFunction(() => navigator.serviceWorker.controller !== null);

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('opens and scores with no network after one visit', async ({ page, context }) => {
    await page.goto('/');
    await untilPrecached(page);
    const devTools = await context.newCDPSession(page);
    await devTools.send('Network.clearBrowserCache');
    await context.setOffline(true);
    await expect(page.goto('/health')).rejects.toThrow('ERR_INTERNET_DISCONNECTED');

    const offline = await context.newPage();
    const failed = [];
    offline.on('requestfailed', (request) => {
      if (request.failure().errorText !== 'net::ERR_ABORTED') failed.push(request.url());
    });
    await startMatch(offline);
    await play(offline, 'AA');
    await offline.reload();
    await expectServe(offline, '2-0-2');
    await play(offline, 'B');
    await expectServe(offline, '0-2-1');

    const fonts = await offline.evaluate(async () =>
      [...(await document.fonts.ready)].map(({ status }) => status),
    );
    expect(fonts).toContain('loaded');
    expect(fonts).not.toContain('error');
    expect(failed).toEqual([]);
  });

  test('has a valid manifest whose icons are served', async ({ page, context, request }) => {
    await page.goto('/');
    const devTools = await context.newCDPSession(page);
    const { errors, data } = await devTools.send('Page.getAppManifest');
    expect(errors).toEqual([]);
    const { display, icons } = JSON.parse(data);
    expect(display).toBe('standalone');
    expect(icons.map(({ sizes }) => sizes)).toEqual(expect.arrayContaining(['192x192', '512x512']));
    for (const { src } of icons) expect((await request.get(src)).headers()['content-type']).toBe('image/png');
  });

  test('an update waits and leaves the live match alone', async ({ page }) => {
    await startMatch(page);
    await untilPrecached(page);
    await play(page, 'AA');
    const loadedAt = await page.evaluate(() => performance.timeOrigin);

    // The browser takes another script address as a new version of the same registration.
    const outcome = await page.evaluate(async () => {
      const { installing } = await navigator.serviceWorker.register('/sw.js?next');
      await new Promise((resolve) => installing.addEventListener('statechange', resolve));
      return installing.state;
    });
    expect(outcome).toBe('installed');

    await play(page, 'A');
    await expectServe(page, '3-0-2');
    expect(
      await page.evaluate(async () => ({
        loadedAt: performance.timeOrigin,
        running: new URL(navigator.serviceWorker.controller.scriptURL).search,
        waiting: new URL((await navigator.serviceWorker.ready).waiting.scriptURL).search,
      })),
    ).toEqual({ loadedAt, running: '', waiting: '?next' });
  });
});

test('two tabs keep each other’s matches, and an open list follows them', async ({ page, context }) => {
  await startMatch(page);
  await play(page, 'A');
  const other = await context.newPage();
  await other.goto('/');
  await expect(other.getByTestId('match-card')).toHaveCount(1);
  const firstMatch = page.url();

  await startMatch(page);
  await expect(other.getByTestId('match-card')).toHaveCount(2);
  await other.goto(firstMatch);
  await play(page, 'AA');
  await play(other, 'AAA');
  await play(page, 'B');

  for (const tab of [page, other]) await tab.reload();
  await expectServe(page, '0-2-1');
  await expectServe(other, '4-0-2');
});

test('two tabs on one match build on each other’s rallies', async ({ page, context }) => {
  await startMatch(page);
  const other = await context.newPage();
  await other.goto(page.url());
  await expectServe(other, '0-0-2');

  await play(page, 'AA');
  await expectServe(other, '2-0-2');
  await play(other, 'A');
  await expectServe(page, '3-0-2');
  await page.getByTestId('undo').click();
  await expectServe(other, '2-0-2');
  await other.reload();
  await expectServe(other, '2-0-2');
});
