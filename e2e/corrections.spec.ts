import { expectAccessible } from './support/accessibility';
import { enterCorrection } from './support/corrections';
import { expect, test } from './support/fixtures';
import { chooseFromMenu, expectServe, firstPanel, play, startMatch } from './support/scoreboard';

async function correct(page, a, b, choices) {
  await enterCorrection(page, a, b, choices);
  await page.getByTestId('correct-apply').click();
}

test('joining at 7-5 keeps who was put on the right, and moves nobody', async ({ page }) => {
  await startMatch(page);
  await enterCorrection(page, '６', 6, ['correct-right-a1', 'correct-number-1']);
  await page.getByTestId('correct-a-plus').click();
  await page.getByTestId('correct-b-minus').click();
  await expect(page.getByTestId('correct-a')).toHaveValue('7');
  await expect(page.getByTestId('correct-right-a1')).toBeChecked();
  await expectAccessible(page);
  await page.getByTestId('correct-apply').click();
  await expectServe(page, '7-5-1', 'A1', 'R');
  await expect(page.getByTestId('ends-banner')).toHaveCount(0);
  expect(await firstPanel(page)).toBe('A');
});

test('the + button stays under the finger as the score becomes a final one', async ({ page }) => {
  await startMatch(page);
  await enterCorrection(page, 10, 7);
  const plus = page.getByTestId('correct-a-plus');
  await plus.hover();
  const place = await plus.boundingBox();
  await plus.click();
  await expect(page.getByTestId('correct-preview')).toHaveText('11–7 · Winner: A1 / A2');
  expect(await plus.boundingBox()).toEqual(place);
});

test('game 1 corrected in the break keeps the break, and a retirement there adds no game', async ({
  page,
}) => {
  await startMatch(page, ['games-3']);
  await correct(page, 10, 5);
  await play(page, 'A');
  await chooseFromMenu(page, 'open-correct');
  await page.getByTestId('correct-game-1-b').fill('7');
  await page.getByTestId('correct-apply').click();
  await expect(page.getByTestId('game-result')).toContainText('11-7');
  await expect(page.getByTestId('break-clock')).toBeVisible();

  await chooseFromMenu(page, 'open-end-early');
  await page.getByTestId('retire-a').click();
  await expect(page.getByTestId('match-summary').getByTestId('result-a')).toHaveText(/RetiredA1 \/ A211$/);
  await expect(page.getByTestId('flow-chart')).toContainText('11–7');
  await expect(page.getByTestId('key-points')).toContainText('11–7');
  await page.getByTestId('summary-log').click();
  await expect(page.getByTestId('log-row').first()).toContainText('11–7');
  await page.goto('/match');
  await expect(page.getByTestId('match-card').getByTestId('result-a').last()).toContainText('Retired');
});

test('joining game 2 asks who opened it, and the board takes its final score', async ({ page }) => {
  await startMatch(page, ['games-3']);
  await enterCorrection(page, 3, 4, ['correct-game-2']);
  await page.getByTestId('correct-game-1-a').fill('11');
  await expect(page.getByTestId('correct-problem')).toContainText('who served first in game 2');
  await page.getByTestId('correct-first-serve-a').click();
  await page.getByTestId('correct-apply').click();
  await correct(page, 7, 11);
  await page.getByTestId('next-game').click();
  await expectServe(page, '0-0-2', 'B1');
});

test('Undo keeps a time-out, and Redo outlives a rename and a reload', async ({ page }) => {
  await startMatch(page);
  await play(page, 'AA');
  await chooseFromMenu(page, 'timeout-b');
  await page.getByTestId('undo').click();
  await chooseFromMenu(page, 'open-rename');
  await page.getByTestId('player-a1').fill('Ken');
  await page.getByTestId('rename-save').click();
  await expectServe(page, '1-0-2', 'Ken');
  await page.reload();
  await page.getByTestId('redo').click();
  await expectServe(page, '2-0-2', 'Ken');
  await page.getByTestId('match-menu').click();
  await expect(page.getByTestId('timeout-b')).toContainText('1 left');
});

test('the toss winner can choose to receive or pick an end', async ({ page }) => {
  await startMatch(page, ['type-singles']);
  await chooseFromMenu(page, 'open-lineup');
  await page.getByTestId('coin-toss').click();
  const loser = (await page.getByTestId('toss-result').textContent()).includes('A1') ? 'B1' : 'A1';
  await page.getByTestId('toss-receive').click();
  await expectServe(page, '0-0', loser);
  await page.getByTestId('toss-end').click();
  await page.getByTestId('lineup-end-b').click();
  await page.getByTestId('lineup-done').click();
  expect(await firstPanel(page)).toBe('B');
});
