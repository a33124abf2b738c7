import { expect, test } from './support/fixtures';
import { expectServe, play, startMatch } from './support/scoreboard';

test('acceptance 01: a side-out game opens 0-0-2 on the right', async ({ page }) => {
  await startMatch(page);
  await expectServe(page, '0-0-2', 'A1', 'R');
});

test('acceptance 02: a serving point moves the server to the left', async ({ page }) => {
  await startMatch(page);
  await play(page, 'A');
  await expectServe(page, '1-0-2', 'A1', 'L');
});

test('acceptance 03: the serve passes to the second server, then sides out', async ({ page }) => {
  await startMatch(page);
  await play(page, 'AAABBAA');
  await expectServe(page, '3-1-1', 'A2', 'R');
  await play(page, 'B');
  await expectServe(page, '3-1-2', 'A1', 'L');
  await play(page, 'B');
  await expectServe(page, '1-3-1', 'B2', 'R');
});

test('acceptance 04: a game is won by two', async ({ page }) => {
  await startMatch(page, ['games-3']);
  await play(page, 'A'.repeat(10) + 'B'.repeat(11) + 'AA');
  await expectServe(page, '10-10-1');
  await play(page, 'A');
  await expectServe(page, '11-10-1');
  await expect(page.getByTestId('game-result')).toHaveCount(0);
  await play(page, 'A');
  await expect(page.getByTestId('game-result')).toContainText('12-10');
});

test('acceptance 05: ends switch once, at the midpoint of the final game', async ({ page }) => {
  await startMatch(page, ['games-3', 'scoring-rally']);
  for (const winner of 'AB') {
    await play(page, winner.repeat(6));
    await expect(page.getByTestId('ends-banner')).toHaveCount(0);
    await play(page, winner.repeat(5));
    await page.getByTestId('next-game').click();
  }
  await play(page, 'BBBBAAAAA');
  await expectServe(page, '5-4');
  await expect(page.getByTestId('ends-banner')).toHaveCount(0);
  await play(page, 'A');
  await expect(page.getByTestId('ends-banner')).toBeVisible();
  await play(page, 'BB');
  await expectServe(page, '6-6');
  await expect(page.getByTestId('ends-banner')).toHaveCount(0);
});

test('acceptance 06: in rally scoring the receivers score and take the serve', async ({ page }) => {
  await startMatch(page, ['scoring-rally']);
  await play(page, 'B');
  await expect(page.getByTestId('score-b')).toHaveText('1');
  await expectServe(page, '1-0', 'B2', 'R');
});
