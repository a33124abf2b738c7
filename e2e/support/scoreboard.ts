import { expect } from '@playwright/test';

/** Starts a match from the Score tab. Choices are New Match test ids. */
export async function startMatch(page, choices = [], names = {}) {
  await page.goto('/');
  await page.getByTestId('new-match').click();
  for (const choice of choices) await page.getByTestId(choice).click();
  for (const [label, name] of Object.entries(names)) await page.getByTestId(`player-${label}`).fill(name);
  await page.getByTestId('start-match').click();
  await expect(page.getByTestId('call')).toBeVisible();
}

/** "AAB" taps panel A twice, then panel B. */
export async function play(page, winners) {
  for (const winner of winners) await page.getByTestId(`panel-${winner.toLowerCase()}`).click();
}

/** The same by a clicker's keys, with U for Undo. */
export async function playByKeys(page, winners) {
  for (const winner of winners)
    await page.keyboard.press({ A: 'PageUp', B: 'PageDown', U: 'Backspace' }[winner]);
}

export async function expectServe(page, call, server, side) {
  await expect(page.getByTestId('call')).toHaveText(call);
  if (server) await expect(page.getByTestId('server-name')).toHaveText(server);
  if (side) await expect(page.getByTestId('serve-side')).toHaveText(side);
}

export async function chooseFromMenu(page, testId) {
  await page.getByTestId('match-menu').click();
  await page.getByTestId(testId).click();
}

/** The letter of the team on the top or left panel. */
export function firstPanel(page) {
  return page
    .getByTestId(/^panel-/)
    .first()
    .getAttribute('data-testid')
    .then((id) => id.at(-1).toUpperCase());
}
