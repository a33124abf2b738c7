import { expectAccessible } from './support/accessibility';
import { enterCorrection } from './support/corrections';
import { expect, test } from './support/fixtures';
import { chooseFromMenu, expectServe, firstPanel, play, startMatch } from './support/scoreboard';

test('keys score and undo, redo restores, and the log and status line tell what happened', async ({
  page,
}) => {
  await startMatch(page);
  for (const key of ['ArrowLeft', 'PageUp', 'PageDown']) await page.keyboard.press(key);
  await expect(page.getByTestId('last-outcome')).toHaveText('Side out');
  await page.keyboard.press('Backspace');
  await expectServe(page, '2-0-2');
  await page.getByTestId('redo').click();
  await play(page, 'A');
  await expect(page.getByTestId('last-outcome')).toHaveText('Second server');
  await expect(page.getByTestId('court-diagram')).toHaveAccessibleName('B2 serves from the left to A2');
  await expect(page.getByTestId('announcement')).toContainText('0, 2, 2');
  await expectAccessible(page);
  await chooseFromMenu(page, 'open-log');
  await expect(page.getByTestId('log-row')).toHaveCount(4);
  await page.keyboard.press('ArrowDown');
  await expectServe(page, '0-2-2');
});

test('a correction joins a game in progress, refuses the impossible and can be undone', async ({ page }) => {
  await startMatch(page);
  await enterCorrection(page, 13, 5, ['correct-server-a2', 'correct-number-1']);
  await expect(page.getByTestId('correct-problem')).toContainText('already be over');
  await expect(page.getByTestId('correct-apply')).toBeDisabled();
  await page.getByTestId('correct-a').fill('１０');
  await expectAccessible(page);
  await page.getByTestId('correct-apply').click();
  await expectServe(page, '10-5-1', 'A2', 'L');
  await expect(page.getByTestId('stake-a')).toHaveText('Match point');
  await play(page, 'BB');
  await expect(page.getByTestId('stake-a')).toHaveCount(0);
  for (let step = 0; step < 3; step++) await page.getByTestId('undo').click();
  await expectServe(page, '0-0-2', 'A1');
});

test('the toss, servers, ends and names can be chosen, and a match can end early', async ({ page }) => {
  await startMatch(page, ['games-3', 'scoring-rally']);
  await chooseFromMenu(page, 'open-lineup');
  await page.getByTestId('coin-toss').click();
  const [tossWinner] = (await page.getByTestId('toss-result').innerText()).match(/[AB]1/);
  await expectServe(page, '0-0', tossWinner);
  for (const choice of ['lineup-serve-b', 'lineup-end-b', 'starter-b2', 'lineup-done'])
    await page.getByTestId(choice).click();
  await expectServe(page, '0-0', 'B2', 'R');
  expect(await firstPanel(page)).toBe('B');
  await play(page, 'B'.repeat(11));
  for (const choice of ['choose-servers', 'starter-a2', 'lineup-done', 'next-game'])
    await page.getByTestId(choice).click();
  await chooseFromMenu(page, 'open-rename');
  await page.getByTestId('player-a2').fill('Ken');
  await page.getByTestId('rename-save').click();
  await expectServe(page, '0-0', 'Ken', 'R');

  await chooseFromMenu(page, 'open-end-early');
  await page.getByTestId('retire-b').click();
  await expect(page.getByTestId('winner')).toHaveText('A1 / Ken');
  await page.getByTestId('undo').click();
  await chooseFromMenu(page, 'open-end-early');
  await page.getByTestId('abandon').click();
  await expect(page.getByTestId('match-summary')).toContainText('Abandoned');
});

test('a time-out counts down, can be cancelled and never blocks scoring', async ({ page }) => {
  await page.clock.install();
  await startMatch(page);
  await chooseFromMenu(page, 'timeout-b');
  await expect(page.getByTestId('timeout-clock')).toContainText(/Time-out (1:00|0:\d\d)/);
  await chooseFromMenu(page, 'cancel-timeout');
  await chooseFromMenu(page, 'timeout-b');
  await page.clock.fastForward(61_000);
  await expect(page.getByTestId('timeout-clock')).toHaveText('Time in');
  await play(page, 'A');
  await expectServe(page, '1-0-2');
  await expect(page.getByTestId('timeout-clock')).toHaveCount(0);
  await page.getByTestId('match-menu').click();
  await expect(page.getByTestId('timeout-b')).toHaveText('Time-out (1 left)');
  await expectAccessible(page);
});

test('the display can be swapped, pinned, lit, spoken, felt, kept awake and full screen', async ({
  page,
}) => {
  await page.addInitScript(() => {
    window.device = { spoken: [], vibrations: [], locks: 0 };
    speechSynthesis.speak = ({ text, lang }) => window.device.spoken.push(`${lang} ${text}`);
    navigator.vibrate = (pattern) => window.device.vibrations.push(pattern.length);
    navigator.wakeLock.request = async () => ({ count: window.device.locks++, release() {} });
  });
  await page.emulateMedia({ colorScheme: 'dark' });
  await startMatch(page);
  await play(page, 'AAAAA');
  await chooseFromMenu(page, 'swap-panels');
  await chooseFromMenu(page, 'pin-panels');
  for (const choice of ['sunlight', 'speak-call', 'full-screen']) await page.getByTestId(choice).click();
  await page.waitForFunction(() => document.fullscreenElement);
  await play(page, 'AB');
  expect(await firstPanel(page)).toBe('B');
  await expect(page.getByTestId('score-a').locator('text')).toHaveAttribute('fill', '#000000');
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect
    .poll(() => page.evaluate(() => window.device))
    .toEqual({
      spoken: ['en-US Ends switched. 6, 0, 2', 'en-US Side out. 0, 6, 1'],
      vibrations: [1, 1, 1, 1, 1, 1, 3],
      locks: 2,
    });
});
