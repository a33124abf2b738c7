import { expect } from '@playwright/test';

export { makePartners, sendInvite } from '../../server/src/partners/testing/partners';

/** The steps below need a signed-in page. */
export async function openPartners(page) {
  await page.goto('/partners');
  await expect(page.getByTestId('partner').or(page.getByTestId('no-partners')).first()).toBeVisible();
}

/** Resolves to the link on show. */
export async function openInviteSheet(page): Promise<string> {
  await openPartners(page);
  await page.getByTestId('invite-partner').click();
  await expect(page.getByTestId('qr-code').locator('svg')).toBeVisible();
  return page.getByTestId('invite-link').innerText();
}

export async function openPartner(page, name: string) {
  await openPartners(page);
  await page.getByTestId('partner').filter({ hasText: name }).click();
  await expect(page.getByTestId('portrait-name')).toContainText(name);
}

/** For a guest too. Resolves once it shows the invitation, the new partner or why not. */
export async function openInvite(page, token: string) {
  await page.goto(`/invite/${token}`);
  await expect(
    page.getByTestId(/^(invite-(open|used|expired|unknown|own|blocked)|now-partners)$/),
  ).toBeVisible();
}
