import type { Route } from '@playwright/test';
import { firstVisit, FIRST_VISIT_BYTES } from './support/firstVisit';
import { expect, test } from './support/fixtures';
import { play } from './support/scoreboard';
import { startSession } from './support/sessions';

const ME_TAB = '**/MeTab-*.js';

for (const locale of ['en-US', 'ja-JP', 'th-TH'])
  test.describe(locale, () => {
    test.use({ locale });

    test('a first visit shows New match within its budget of bytes', async ({ page }) => {
      const { bytes } = await firstVisit(page);
      expect(bytes).toBeGreaterThan(100_000);
      expect(bytes).toBeLessThanOrEqual(FIRST_VISIT_BYTES);
    });
  });

test('the smaller parts of the entry run before the last has arrived', async ({ page }) => {
  const held = new Promise<Route>((resolve) => void page.route('**/entry3-*.js', resolve));
  await page.goto('/', { waitUntil: 'commit' });
  await expect(page.locator('#react-native-stylesheet')).toBeAttached();
  await (await held).continue();
  await expect(page.getByTestId('new-match')).toBeVisible();
  const [first, second, last] = await page.evaluate<number[]>(`[1, 2, 3].map((part) => performance
    .getEntriesByType('resource').find(({ name }) => name.includes('/entry' + part)).encodedBodySize)`);
  expect(first * 1.25).toBeLessThan(second);
  expect(second * 1.25).toBeLessThan(last);
});

test('a screen that vanished in a deploy is shown after one reload', async ({ page }) => {
  await page.goto('/');
  let reloads = 0;
  page.on('request', (request) => (reloads += Number(request.isNavigationRequest())));
  await page.route(ME_TAB, (route) => (reloads === 0 ? route.fulfill({ status: 404 }) : route.continue()));
  await page.getByTestId('tab-me').click();
  await expect(page.getByText('Match history')).toBeVisible();
  await expect(page).toHaveURL('/me');
  expect(reloads).toBe(1);
});

test('a screen that the new build lacks too does not reload for ever', async ({ page }) => {
  let loads = 0;
  page.on('request', (request) => (loads += Number(request.isNavigationRequest())));
  await page.route(ME_TAB, (route) => route.fulfill({ status: 404 }));
  await page.goto('/me');
  await expect(page.getByTestId('screen-not-loaded')).toBeVisible();
  expect(loads).toBe(2);
});

test('with no stored app, sessions open offline, and another tab opens when the connection returns', async ({
  page,
  context,
}) => {
  const fetchedAhead = ['HistoryScreen', 'SessionsTab', 'SessionSetupScreen', 'SessionBoardScreen'].map(
    async (name) => (await page.waitForResponse(`**/${name}-*.js`)).finished(),
  );
  await Promise.all([page.goto('/'), ...fetchedAhead]);
  await context.setOffline(true);
  await page.getByTestId('tab-sessions').click();
  await expect(page.getByTestId('no-sessions')).toBeVisible();
  await page.getByTestId('tab-me').click();
  await expect(page.getByTestId('screen-not-loaded')).toContainText("You're offline");
  await context.setOffline(false);
  await expect(page.getByText('Match history')).toBeVisible();
});

test('an unknown address says so and leads to the Score tab', async ({ page }) => {
  await page.goto('/no/such/page');
  await expect(page.getByText('There is no such page')).toBeVisible();
  await expect(page).toHaveURL('/no/such/page');
  await page.getByText('Go to Score').click();
  await expect(page.getByTestId('new-match')).toBeVisible();
  await expect(page).toHaveURL('/');
});

test("after a reload in a session's live match, either Back returns to its board", async ({ page }) => {
  await startSession(page, ['Ana', 'Bo', 'Cy', 'Dee']);
  const board = page.url();
  for (const goBack of [() => page.goBack(), () => page.getByTestId('back').click()]) {
    await page.getByTestId('score-live').click();
    await play(page, 'A');
    await page.reload();
    await expect(page.getByTestId('call')).toBeVisible();
    await goBack();
    await expect(page.getByTestId('current-round')).toBeVisible();
    await expect(page).toHaveURL(board);
  }
});
