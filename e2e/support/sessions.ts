import { expect } from '@playwright/test';

/** Fills Session Setup from the Sessions tab. Choices are its test ids. */
export async function setUpSession(page, names, choices = []) {
  await page.goto('/');
  await page.getByTestId('tab-sessions').click();
  await page.getByTestId('new-session').click();
  await page.getByTestId('paste-toggle').click();
  await page.getByTestId('paste-list').fill(names.join('\n'));
  await page.getByTestId('add-pasted').click();
  for (const choice of choices) await page.getByTestId(choice).click();
}

export async function startSession(page, names, choices = []) {
  await setUpSession(page, names, choices);
  await page.getByTestId('start-session').click();
  await expect(page).toHaveURL(/\/session\/[\da-f-]{36}/);
}
