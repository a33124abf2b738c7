import { expectAccessible } from './support/accessibility';
import { enterResult } from './support/corrections';
import { expect, test } from './support/fixtures';
import { expectServe, play, startMatch } from './support/scoreboard';

const NAMES = { a1: 'Ana', a2: 'Bo', b1: 'Cy', b2: 'Di' };

test('the Score tab starts the last format with one tap, and keeps the match once it is played', async ({
  page,
}) => {
  await startMatch(page, ['type-singles', 'target-15']);
  await page.getByTestId('back').click();
  await expect(page.getByTestId('quick-start')).toContainText(/Pickleball Scoreboard.*Singles · To 15/);
  await expect(page.getByTestId('open-assist')).toContainText('Join a match');
  await expectAccessible(page);
  for (const [winners, cards] of [
    ['', 1],
    ['A', 2],
  ]) {
    await page.getByTestId('quick-start').click();
    await expectServe(page, '0-0', 'A1');
    await play(page, winners);
    await page.goBack();
    await expect(page.getByTestId('match-card')).toHaveCount(cards);
  }
});

test('New Match fits a phone with a notch, and an error scrolls into view', async ({ page }) => {
  await startMatch(page, [], NAMES);
  await page.setViewportSize({ width: 390, height: 844 - 47 - 34 });
  await page.goto('/match/new');
  await expect(page.getByTestId('suggested-name')).toHaveCount(4);
  await expectAccessible(page);
  for (const choice of await page.getByRole('radio').all()) await expect(choice).toBeInViewport({ ratio: 1 });

  await page.getByTestId('player-a1').fill('x'.repeat(31));
  await page.setViewportSize({ width: 568, height: 320 });
  await page.getByTestId('mode-analysis').click();
  await page.getByTestId('start-match').click();
  await expect(page.getByText('Use at most 30 characters')).toBeInViewport({ ratio: 1 });
});

test('a result nobody tapped has no statistics, can be renamed, and is not reopened unasked', async ({
  page,
}) => {
  await enterResult(page, ['games-3'], {}, '11-7 11-10');
  await expect(page.getByTestId('result-problem')).toContainText('lead of 2');
  await expectAccessible(page);
  await page.getByTestId('final-2-a-plus').click();
  await page.getByTestId('save-result').click();
  const summary = page.getByTestId('match-summary');
  await expect(summary.getByTestId('result-b').locator('text')).toHaveText(['7', '10']);
  await expect(
    summary.getByTestId(/^(flow-chart|longestRun-a|comebacks|key-points|open-replay)$/),
  ).toHaveCount(0);

  await page.getByTestId('open-rename').click();
  await page.getByTestId('player-a1').fill('Ken');
  await page.getByTestId('rename-save').click();
  await expect(page.getByTestId('winner')).toHaveText('Ken / A2');
  await page.reload();
  await page.getByTestId('undo').click();
  await page.getByTestId('dialog-cancel').click();
  await summary.getByTestId('undo').click();
  await page.getByTestId('dialog-confirm').click();
  await expectServe(page, '0-0-2', 'Ken');
});

test('new partners start with one tap and carry their wins, and a rematch backed out of is gone', async ({
  page,
}) => {
  await enterResult(page, [], NAMES, '11-7');
  await page.getByTestId('next-server').filter({ hasText: 'Cy' }).click();
  await page.getByTestId('new-partners').click();
  await expectServe(page, '0-0-2', 'Cy', 'R');
  await play(page, 'A'.repeat(11));
  await expect(page.getByTestId('winner')).toHaveText('Ana / Cy');
  await expect(page.getByTestId('run-wins')).toHaveText(['2', '1', '0', '1']);
  await page.getByTestId('rematch').click();
  await expectServe(page, '0-0-2', 'Cy');
  await page.getByTestId('back').click();
  await expect(page.getByTestId('match-card')).toHaveCount(2);
  await expect(page.getByTestId('live-matches')).toHaveCount(0);
});
