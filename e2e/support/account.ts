import { expect } from '@playwright/test';

export async function openSignIn(page) {
  await page.goto('/me');
  await page.getByTestId('open-sign-in').click();
  await expect(page.getByTestId('sign-in-google')).toBeVisible();
}

/** From the Me tab, as are the steps below. */
export async function openProfileSheet(page) {
  await page.getByTestId('edit-profile').click();
  await expect(page.getByTestId('profile-name')).toBeVisible();
}

export async function offerAvatar(page, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByTestId('choose-avatar').click();
  await (await chooser).setFiles({ name: 'me.jpg', mimeType: 'image/jpeg', buffer });
}

export async function chooseAvatar(page, buffer) {
  await offerAvatar(page, buffer);
  await expect(page.getByTestId('remove-avatar')).toBeVisible();
}

export async function chooseLanguage(page, language) {
  await page.getByTestId('open-language').click();
  await page.getByTestId(`language-${language}`).click();
}

export async function askToDeleteAccount(page) {
  await page.getByTestId('delete-account').click();
  await expect(page.getByTestId('dialog-confirm')).toBeVisible();
}
