import { expectAccessible } from './support/accessibility';
import {
  answerProvider,
  completeSignIn,
  expect,
  expireToken,
  openProvider,
  signIn,
  signOut,
  test,
} from './support/members';
import { startServer } from './support/server';

test('Google signs in, survives a reload offline, and other tabs follow', async ({ page, context }) => {
  const otherTab = await context.newPage();
  await otherTab.goto('/me');
  await page.goto('/me');
  await page.getByTestId('open-sign-in').click();
  await answerProvider(await openProvider(page), '#cancel');
  await expect(page.getByTestId('sign-in-error')).toHaveCount(0);
  await expectAccessible(page);

  const member = await completeSignIn(page, '<b>Aki</b> & "Ren"');
  await expect(page).toHaveURL('/me');
  await expect(page.getByTestId('my-name')).toHaveText('<b>Aki</b> & "Ren"');
  await expect(otherTab.getByTestId('my-name')).toHaveText('<b>Aki</b> & "Ren"');

  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await expect(page.getByTestId('my-name')).toBeVisible();

  await signOut(page);
  await expect(otherTab.getByTestId('open-sign-in')).toBeVisible();
  await expect.poll(async () => (await member.get('/api/me')).status).toBe(401);
});

test("Apple's name, given once, outlives a failed first sign-in", async ({ page }) => {
  await page.goto('/sign-in');
  await page.route('**/auth/apple', (route) => route.abort(), { times: 1 });
  const popup = await openProvider(page, 'apple');
  const subject = await popup.locator('input[name=subject]').inputValue();
  await popup.locator('#name').fill('Mei');
  await answerProvider(popup, '#continue');
  await expect(page.getByTestId('sign-in-error')).toContainText('No connection');

  await completeSignIn(page, { subject }, 'apple');
  await expect(page.getByTestId('my-name')).toHaveText('Mei');
});

test('an expired token opens sign-in and returns to the same draft', async ({ page }) => {
  const member = await signIn(page, 'Ken');
  await page.getByTestId('edit-profile').click();
  await page.getByTestId('profile-name').fill('Kenji');
  await expireToken(page);
  await page.getByTestId('save-profile').click();
  await expect(page.getByTestId('sign-in-screen')).toContainText('expired');

  const renewed = await completeSignIn(page, member);
  await expect(page.getByTestId('profile-name')).toHaveValue('Kenji');
  await page.getByTestId('save-profile').click();
  await expect(page.getByTestId('my-name')).toHaveText('Kenji');
  expect((await renewed.get('/api/me')).body.displayName).toBe('Kenji');

  // Met in the background, it interrupts nothing.
  await expireToken(page);
  await page.reload();
  await expect(page.getByTestId('sign-in-expired')).toBeVisible();
  await expect(page.getByTestId('my-name')).toHaveText('Kenji');
  await expect(page).toHaveURL('/me');
});

test('a provider with no client id is off, and a blocked window is explained', async ({ page }) => {
  const server = await startServer({ APPLE_SERVICES_ID: '' });
  try {
    await page.addInitScript(() => (window.open = () => null));
    await page.goto(`${server.url}/sign-in`);
    await expect(page.getByTestId('sign-in-apple-off')).toHaveText('Sign-in with Apple is not set up here.');
    await expect(page.getByTestId('sign-in-apple')).toBeDisabled();
    await page.getByTestId('sign-in-google').click();
    await expect(page.getByTestId('sign-in-error')).toContainText('Allow pop-ups');
  } finally {
    await server.stop();
  }
});
