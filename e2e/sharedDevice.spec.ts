import { createPlan } from '../server/src/plans/testing/plans';
import { askToDeleteAccount, chooseLanguage } from './support/account';
import { SPOTS, startAnalysis, tapCourt } from './support/analysis';
import { findVenue, importVenues, openMap } from './support/map';
import { completeSignIn, expect, signIn, test } from './support/members';
import { openPartners } from './support/partners';
import { openPlans } from './support/plans';
import { storedKeys } from './support/storage';

test('the next member finds nothing of the first in a tab that was left open', async ({ page, server }) => {
  await importVenues(server, ['Secret Court,35.68,139.76,Tokyo,false,2']);
  const first = await signIn(page, 'Mika');
  await first.put(`/api/favorites/${(await findVenue(server, 'Secret Court')).id}`);
  await openMap(page);
  await page.getByTestId('favorites-filter').click();
  await expect(page.getByTestId('venue-row')).toContainText('Secret Court');

  // By taps alone, since a page load would empty the screens' memory.
  await page.getByTestId('tab-me').click();
  await page.getByTestId('sign-out').click();
  await page.getByTestId('dialog-confirm').click();
  await page.getByTestId('open-sign-in').click();
  await completeSignIn(page, 'Noor');
  await page.route('**/api/favorites', (route) => route.abort());
  await page.route('**/api/venues?*', (route) => route.abort());
  await page.getByTestId('tab-map').click();
  await expect(page.getByTestId('query-error')).toBeVisible();
  await expect(page.getByText('Secret Court')).toHaveCount(0);
});

test('a deleted account leaves only the device’s own settings behind', async ({ page, server }) => {
  const [member, partner] = [await server.signIn('Mei'), await server.signIn('Ken')];
  await createPlan(partner, [member]);
  const expectStored = (part: string) =>
    expect.poll(async () => (await storedKeys(page)).join()).toContain(part);

  await signIn(page, member);
  await expectStored('news');
  await openPartners(page);
  await expectStored('partners');
  await openPlans(page);
  await expectStored('plans');
  await startAnalysis(page);
  await tapCourt(page, SPOTS.farBaseline);
  await expectStored('recording/');

  await page.route('**/api/me', (route) =>
    route.request().method() === 'PATCH' ? route.abort() : route.continue(),
  );
  await page.goto('/me');
  await chooseLanguage(page, 'en');
  await askToDeleteAccount(page);
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByTestId('toast')).toContainText('Your account was deleted');
  const deviceKeys = /^(preferences|clock-offset|relay\/recorder|guest\/)/;
  expect((await storedKeys(page)).filter((key) => !deviceKeys.test(key))).toEqual([]);
  await expect.poll(() => page.evaluate(() => localStorage.preferences)).not.toContain(member.id);
});
