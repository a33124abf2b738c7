import { createPlan } from '../server/src/plans/testing/plans';
import { findVenue, importVenues } from './support/map';
import { expect, signIn, test } from './support/members';

test('Back asks before dropping a draft on a form that was opened by its link', async ({ page, server }) => {
  const id = (name) => page.getByTestId(name);
  await importVenues(server, ['Draft Test Gym,40.7,-74,,true,4']);
  const venue = await findVenue(server, 'Draft Test Gym');
  const plan = await createPlan(await signIn(page));

  for (const [link, field, parent] of [
    ['/session/new', 'player-name', '/sessions'],
    ['/plan/new', 'plan-title', '/plans'],
    [`/plan/${plan.id}/edit`, 'plan-title', `/plan/${plan.id}`],
    [`/venue/${venue.id}/review`, 'review-text', '/map'],
    ['/venue/request', 'request-name', '/map'],
  ])
    await test.step(link, async () => {
      await page.goto(link);
      await id(field).fill('Aiko');
      await id('back').click();
      await id('dialog-cancel').click();
      await expect(id(field)).toHaveValue('Aiko');
      await id('back').click();
      await id('dialog-confirm').click();
      await expect(page).toHaveURL(({ pathname }) => pathname === parent);
    });
});

test("the browser's own Back and closing the tab ask too", async ({ page }) => {
  const id = (name) => page.getByTestId(name);
  await page.goto('/sessions');
  await id('new-session').click();
  await id('player-name').fill('Aiko');
  await page.goBack();
  await id('dialog-cancel').click();
  await expect(page).toHaveURL('/session/new');

  const asked = page.waitForEvent('dialog');
  await page.close({ runBeforeUnload: true });
  expect((await asked).type()).toBe('beforeunload');
  await (await asked).dismiss();
  await expect(id('player-name')).toHaveValue('Aiko');

  await page.goBack();
  await id('dialog-confirm').click();
  await expect(id('no-sessions')).toBeVisible();
  await expect(page).toHaveURL('/sessions');
});
