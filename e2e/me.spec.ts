import { plainPicture } from '../server/testing/client';
import { expectAccessible } from './support/accessibility';
import {
  askToDeleteAccount,
  chooseAvatar,
  chooseLanguage,
  offerAvatar,
  openProfileSheet,
} from './support/account';
import { expect, signIn, test } from './support/members';
import { storedItems } from './support/storage';

test('the name and avatar are checked, saved and removed, and a failure loses nothing', async ({ page }) => {
  const member = await signIn(page, 'Aki');
  await expectAccessible(page);
  await openProfileSheet(page);
  const sheet = page.getByTestId('profile-sheet');
  const save = () => page.getByTestId('save-profile').click();
  for (const [name, problem] of [
    ['  ', 'Fill this in'],
    ['あ'.repeat(31), 'at most 30'],
  ]) {
    await page.getByTestId('profile-name').fill(name);
    await save();
    await expect(sheet).toContainText(problem);
  }

  await page.getByTestId('profile-name').fill(' Aki　Sato ');
  await offerAvatar(page, Buffer.from('not a photo'));
  await expect(page.getByTestId('toast')).toContainText('me.jpg could not be read as a photo');
  await chooseAvatar(page, await plainPicture().jpeg().toBuffer());
  await page.route('**/media', (route) => route.abort(), { times: 1 });
  await save();
  await expect(page.getByTestId('profile-error')).toContainText('No connection');
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await page.getByTestId('dialog-cancel').click();

  await save();
  await expect(page.getByTestId('my-name')).toHaveText('Aki Sato');
  const { avatarUrl } = (await member.get('/api/me')).body;
  await expect(page.getByTestId('my-avatar').locator('img')).toHaveAttribute('src', new RegExp(avatarUrl));

  await openProfileSheet(page);
  await page.getByTestId('remove-avatar').click();
  await save();
  await expect(page.getByTestId('my-avatar').locator('img')).toHaveCount(0);
  expect((await member.get(avatarUrl)).status).toBe(404);
});

test('the language follows the account, also when chosen with no connection', async ({ page, newDevice }) => {
  const member = await signIn(page);
  const savedLanguage = async () => (await member.get('/api/me')).body.locale;
  await chooseLanguage(page, 'ja');
  await expect.poll(savedLanguage).toBe('ja');

  const computer = await newDevice();
  await signIn(computer, member);
  await expect(computer.getByTestId('sign-out')).toContainText('ログアウト');

  await page.context().setOffline(true);
  await chooseLanguage(page, 'en');
  await openProfileSheet(page);
  await expect(page.getByTestId('offline-banner')).toHaveText("You're offline");
  await page.context().setOffline(false);
  await expect(page.getByTestId('offline-banner')).toHaveCount(0);
  await expect.poll(savedLanguage).toBe('en');
  await computer.reload();
  await expect(computer.getByTestId('sign-out')).toContainText('Sign out');
});

test('only a moderator is offered moderation', async ({ page, server }) => {
  const member = await signIn(page);
  await expect(page.getByTestId('open-partners')).toBeVisible();
  await expect(page.getByTestId('open-blocked')).toBeVisible();
  await expect(page.getByTestId('open-moderation')).toHaveCount(0);
  await server.runCommand('add-moderator', member.id);
  await page.reload();
  await expect(page.getByTestId('open-moderation')).toBeVisible();
});

test("deleting the account erases it from the server and the device, and revokes Apple's grant", async ({
  page,
  server,
}) => {
  const member = await signIn(page, 'Mei', 'apple');
  await page.goto('/match/new');
  await page.getByTestId('player-a1').fill('Rival');
  await page.getByTestId('start-match').click();
  await page.getByTestId('panel-a').click();
  const stored = async () => JSON.stringify(await storedItems(page));
  await expect.poll(stored).toContain('Rival');

  await page.goto('/me');
  await page.route('**/api/me', (route) => route.abort());
  await askToDeleteAccount(page);
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByTestId('toast')).toContainText('may or may not be deleted');
  expect(await stored()).toContain('Rival');

  await page.unroute('**/api/me');
  await askToDeleteAccount(page);
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByTestId('open-sign-in')).toBeVisible();
  await expect.poll(stored).not.toMatch(new RegExp(`Rival|Mei|${member.id}`));
  expect((await member.get('/api/me')).status).toBe(401);
  expect(server.provider.apple.authorized.has(member.subject)).toBe(false);
});
