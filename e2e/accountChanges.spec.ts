import { plainPicture } from '../server/testing/client';
import { askToDeleteAccount, chooseAvatar, chooseLanguage, openProfileSheet } from './support/account';
import { expect, expireToken, signIn, signOut, test } from './support/members';
import { setUpSession } from './support/sessions';
import { storedItems } from './support/storage';

/** Leaves the page on the match history, with the match synced. */
async function playAgainstRival(page) {
  await page.goto('/match/new');
  await page.getByTestId('player-a1').fill('Rival');
  await page.getByTestId('start-match').click();
  await page.getByTestId('panel-a').click();
  await page.goto('/match');
  await expect(page.getByTestId('sync-synced').last()).toBeVisible();
}

const rival = (page) => page.getByText(/Rival/).filter({ visible: true });

test('a device whose account was deleted elsewhere says so, and keeps or erases as it is told', async ({
  page,
  newDevice,
}) => {
  const member = await signIn(page);
  await playAgainstRival(page);
  const computer = await newDevice();
  await signIn(computer, member);
  await computer.goto('/match');
  await expect(rival(computer)).toBeVisible();
  await member.delete('/api/me');

  for (const [device, answer, matches] of [
    [page, 'dialog-cancel', 1],
    [computer, 'dialog-confirm', 0],
  ]) {
    for (let launch = 0; launch < 2; launch++) {
      await device.reload();
      await expect(device.getByRole('dialog')).toContainText('Your account was deleted');
    }
    await device.getByTestId(answer).click();
    await expect.poll(async () => JSON.stringify(await storedItems(device))).not.toContain(member.id);
    await expect(rival(device)).toHaveCount(matches);
    await expect(device.getByTestId('sync-synced')).toHaveCount(0);
  }
});

for (const [answer, names] of [
  ['Keep them', ['Ana', 'Bo']],
  ['Erase them', []],
])
  test(`an unfinished form of an account deleted elsewhere waits for "${answer}"`, async ({ page }) => {
    const member = await signIn(page);
    await setUpSession(page, ['Ana', 'Bo']);
    await member.delete('/api/me');
    for (let launch = 0; launch < 2; launch++) {
      await page.reload();
      await expect(page.getByRole('dialog')).toContainText('unfinished forms');
    }
    await page.getByRole('button', { name: answer }).click();
    await expect.poll(async () => JSON.stringify(await storedItems(page))).not.toContain(member.id);
    await expect(page.getByTestId('attendee')).toHaveText(names);
  });

test('a match under way goes on after its account is found deleted', async ({ page }) => {
  const member = await signIn(page);
  await page.goto('/match/new');
  await page.getByTestId('start-match').click();
  await page.getByTestId('panel-a').click();
  await member.delete('/api/me');
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await page.getByRole('button', { name: 'Keep them' }).click();
  await page.getByTestId('panel-a').click();
  await expect(page.getByTestId('call')).toHaveText('2-0-2');
});

test('a device that was signed out during the deletion asks at the next sign-in', async ({
  page,
  server,
}) => {
  const elsewhere = await server.signIn('Mei');
  await signIn(page, elsewhere);
  await playAgainstRival(page);
  await signOut(page);
  await elsewhere.delete('/api/me');
  await signIn(page, elsewhere);
  await page.getByRole('button', { name: 'Keep them' }).click();
  await page.getByTestId('open-history').click();
  await expect(rival(page)).toBeVisible();
});

test('a deletion whose answer is lost is still reported as done', async ({ page }) => {
  await signIn(page);
  await askToDeleteAccount(page);
  let deletions = 0;
  await page.route('**/api/me', (route) =>
    route.request().method() === 'DELETE' && deletions++ === 0
      ? route.fetch().then(() => route.abort())
      : route.continue(),
  );
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByTestId('toast')).toHaveText('Your account was deleted');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a token signed out offline is revoked on reconnecting', async ({ page, context }) => {
  const member = await signIn(page);
  const status = async () => (await member.get('/api/me')).status;
  await page.getByTestId('sign-out').click();
  await context.setOffline(true);
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByTestId('open-sign-in')).toBeVisible();
  expect(await status()).toBe(200);
  await context.setOffline(false);
  await expect.poll(status).toBe(401);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(member.token);
});

test("a new account takes the guest's language, never the previous member's", async ({ page }) => {
  await page.goto('/me');
  await chooseLanguage(page, 'id');
  let member = await signIn(page);
  for (const leave of [signOut, expireToken]) {
    await chooseLanguage(page, 'ja');
    await expect.poll(async () => (await member.get('/api/me')).body.locale).toBe('ja');
    await leave(page);
    await page.reload();
    await expect(page.getByTestId('open-sign-in')).toBeVisible();
    member = await signIn(page);
    expect(member.user.locale).toBe('id');
  }
});

test('a new photo keeps a rename made elsewhere, and each error goes with its cause', async ({
  page,
  context,
}) => {
  const id = (name) => page.getByTestId(name);
  const member = await signIn(page, 'Aki');
  await openProfileSheet(page);
  await id('profile-name').fill('\u2060');
  await id('save-profile').click();
  await expect(id('profile-sheet')).toContainText('Fill this in');
  await id('profile-name').fill('Aki');
  await expect(id('profile-sheet')).not.toContainText('Fill this in');

  await member.patch('/api/me', { displayName: 'Akiko' });
  await chooseAvatar(page, await plainPicture().jpeg().toBuffer());
  await context.setOffline(true);
  await id('save-profile').click();
  await expect(id('profile-error')).toContainText('No connection');
  await context.setOffline(false);
  await expect(id('profile-error')).toBeHidden();
  await id('save-profile').click();
  await expect(id('my-avatar').locator('img')).toBeVisible();
  await expect(id('my-name')).toHaveText('Akiko');

  await openProfileSheet(page);
  await member.patch('/api/me', { displayName: 'Akane' });
  await id('profile-name').fill('Aya');
  await id('save-profile').click();
  await expect(id('profile-error')).toContainText('changed on another device');
  await id('save-profile').click();
  await expect(id('my-name')).toHaveText('Aya');
});
