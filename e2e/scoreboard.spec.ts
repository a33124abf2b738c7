import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { expectServe, firstPanel, play, startMatch } from './support/scoreboard';

test('panels follow the ends, and undoing the midpoint puts them back', async ({ page }) => {
  await startMatch(page);
  await play(page, 'AAAAAA');
  expect(await firstPanel(page)).toBe('B');
  await page.getByTestId('undo').click();
  await expectServe(page, '5-0-2', 'A1', 'L');
  await expect(page.getByTestId('ends-banner')).toHaveCount(0);
  expect(await firstPanel(page)).toBe('A');
  await play(page, 'A');
  await page.getByTestId('ends-banner').click();
  await expect(page.getByTestId('ends-banner')).toHaveCount(0);
  await play(page, 'B');
  await expectServe(page, '0-6-1', 'B1');
});

test('a game result survives a reload, and Undo crosses game and match ends', async ({ page }) => {
  await startMatch(page, ['games-3', 'scoring-rally']);
  await play(page, 'A'.repeat(11));
  await page.reload();
  await expect(page.getByTestId('game-result')).toContainText('11-0');
  await expect(page.getByTestId('break-clock')).toContainText(/Break[12]:/);
  await expectAccessible(page);
  await page.getByTestId('undo').click();
  await expectServe(page, '10-0');
  await play(page, 'A');
  await page.getByTestId('next-game').click();
  await expectServe(page, '0-0', 'B1');
  await play(page, 'A'.repeat(11));
  await page.getByTestId('match-summary').getByTestId('undo').click();
  await expectServe(page, '10-0');
  await play(page, 'A');
  await page.getByTestId('rematch').click();
  await expectServe(page, '0-0', 'A1');
});

test('a match resumes from the Score tab, its names and format are offered again, and it can be deleted', async ({
  page,
}) => {
  await startMatch(page, ['type-singles', 'target-15'], { a1: 'Mika' });
  await play(page, 'A');
  await page.getByTestId('back').click();
  await expectAccessible(page);
  await page.getByTestId('match-card').click();
  await expectServe(page, '1-0', 'Mika', 'L');

  await page.goto('/match/new');
  await expect(page.getByTestId('target-15')).toBeChecked();
  await page.getByTestId('suggested-name').click();
  await expect(page.getByTestId('player-a1')).toHaveValue('Mika');
  await page.getByTestId('player-b1').fill('x'.repeat(31));
  await page.getByTestId('start-match').click();
  await expect(page.getByText('Use at most 30 characters')).toBeVisible();
  await expectAccessible(page);

  await page.goto('/me');
  await page.getByTestId('open-history').click();
  await page.getByTestId('delete-match').click();
  await page.getByTestId('dialog-confirm').click();
  await page.reload();
  await expect(page.getByText('No matches yet')).toBeVisible();
});

test.describe('on a device set to Taiwan', () => {
  test.use({ locale: 'zh-TW' });

  test('the language follows the device until another is chosen', async ({ page }) => {
    await page.goto('/me');
    await expect(page.getByTestId('tab-score')).toContainText('計分');
    await page.getByTestId('appearance-dark').click();
    await page.getByTestId('open-language').click();
    await page.getByTestId('language-th').click();
    await expect(page.getByTestId('tab-score')).toContainText('คะแนน');
    await page.reload();
    await expect(page.locator('html')).toHaveAttribute('lang', 'th');
    await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');
    await expectAccessible(page);
  });
});

test('going back from New Match asks before dropping typed names', async ({ page }) => {
  await page.goto('/match/new');
  await page.getByTestId('player-a1').fill('Mika');
  await page.getByTestId('back').click();
  await page.getByTestId('dialog-cancel').click();
  await page.getByTestId('start-match').click();
  await expectServe(page, '0-0-2', 'Mika');
});
