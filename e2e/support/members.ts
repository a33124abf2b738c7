import { createClient } from '../../server/testing/client';
import { test as base, expect } from './fixtures';

/** Adds `newDevice(contextOptions?)`, which opens a page in a browser context of its own. */
export const test = base.extend({
  newDevice: async ({ browser }, use) => {
    const contexts = [];
    const errors = [];
    await use(async (options = {}) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      context.on('weberror', (error) => errors.push(error.error().message));
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors).toEqual([]);
  },
});

export { expect };

/** On the open sign-in screen, presses a provider's button. Resolves to the provider's window. */
export async function openProvider(page, provider = 'google') {
  const opened = page.waitForEvent('popup');
  await page.getByTestId(`sign-in-${provider}`).click();
  return opened;
}

/** Presses a button that ends in the window closing itself, which can happen before the click reports back. */
export async function answerProvider(popup, selector) {
  const button = popup.locator(selector);
  await button.waitFor();
  await Promise.all([popup.waitForEvent('close'), button.evaluate((element) => element.click())]);
}

function storedAccount(page) {
  return page.evaluate(() => ({
    user: JSON.parse(localStorage.getItem('account.user')),
    token: JSON.parse(localStorage.getItem('account.token'))?.token,
  }));
}

/**
 * Finishes on the sign-in screen that the app opened. `who` is a name for a new member, or a member from
 * `server.signIn` or from here. Resolves to that member, who can call the API: `member.get('/api/me')`.
 */
export async function completeSignIn(page, who = 'Member', provider = 'google') {
  const popup = await openProvider(page, provider);
  const isNew = typeof who === 'string';
  const subject = isNew ? await popup.locator('input[name=subject]').inputValue() : who.subject;
  if (isNew) await popup.locator('#name').fill(who);
  await answerProvider(popup, isNew ? '#continue' : `button[value=${JSON.stringify(subject)}]`);
  await expect(page.getByTestId('sign-in-screen')).toHaveCount(0);
  const { user, token } = await storedAccount(page);
  // The page's own token, so it ends when the page signs out.
  return { ...createClient(new URL(page.url()).origin, token), id: user.id, user, token, subject };
}

/** Signs a page in through the real flow, and leaves it on the Me tab. */
export async function signIn(page, who = 'Member', provider = 'google') {
  await page.goto('/sign-in');
  return completeSignIn(page, who, provider);
}

/** Revokes the page's token behind its back, so its next request meets a 401. */
export async function expireToken(page) {
  const { token } = await storedAccount(page);
  await createClient(new URL(page.url()).origin, token).post('/auth/sign-out');
}

export async function signOut(page) {
  await page.goto('/me');
  await page.getByTestId('sign-out').click();
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByTestId('open-sign-in')).toBeVisible();
}
