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
  await expect(page.getByTestId('current-round')).toBeVisible();
}

export const teamsOf = (round) => round.getByTestId('team').allTextContents();

export const playerCard = (page, name) =>
  page.getByTestId('board-player').filter({ has: page.getByText(name, { exact: true }) });

export async function pressPad(page, keys) {
  for (const key of keys) await page.getByTestId(`pad-${key}`).click();
}

export async function enterScore(page, game, a, b) {
  await game.getByTestId('enter-score').click();
  await pressPad(page, [...a, 'otherTeam', ...b]);
  await page.getByTestId('save-score').click();
}
