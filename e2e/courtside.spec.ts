import { expectAccessible } from './support/accessibility';
import { enterCorrection } from './support/corrections';
import { lastSpoken, watchDevice } from './support/device';
import { expect, test } from './support/fixtures';
import { chooseFromMenu, expectServe, firstPanel, play, playByKeys, startMatch } from './support/scoreboard';
import { doubleTap } from './support/taps';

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
  await expect(page.getByTestId('correct-problem')).toContainText('would have ended sooner');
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

test('a time-out counts down, warns aloud, can be cancelled and never blocks scoring', async ({ page }) => {
  await page.clock.install();
  await watchDevice(page);
  await startMatch(page);
  await chooseFromMenu(page, 'speak-call');
  await page.getByTestId('timeout-b').click();
  await expect(page.getByTestId('timeout-clock')).toHaveText(/^Time-out[4-6]\d$/);
  await chooseFromMenu(page, 'cancel-timeout');
  await chooseFromMenu(page, 'timeout-b');
  await page.clock.runFor(45_000);
  expect(await lastSpoken(page)).toBe('15 seconds');
  await page.clock.runFor(15_000);
  expect(await lastSpoken(page)).toBe('Time in');
  await expect(page.getByTestId('timeout-clock')).toHaveText('Time in');
  await play(page, 'A');
  await expectServe(page, '1-0-2');
  await expect(page.getByTestId('timeout-clock')).toHaveCount(0);
  await page.getByTestId('match-menu').click();
  await expect(page.getByTestId('timeout-b')).toHaveText('Time-out (1 left)');
  await expectAccessible(page);
});

test('the board can be swapped, pinned, lit, spoken, felt and full screen', async ({ page }) => {
  await watchDevice(page);
  await page.emulateMedia({ colorScheme: 'dark' });
  await startMatch(page);
  await play(page, 'AAAAA');
  await chooseFromMenu(page, 'swap-panels');
  await chooseFromMenu(page, 'pin-panels');
  for (const choice of ['sunlight', 'speak-call', 'speak-server', 'full-screen'])
    await page.getByTestId(choice).click();
  await page.waitForFunction(() => document.fullscreenElement);
  await play(page, 'AB');
  expect(await firstPanel(page)).toBe('B');
  await expect(page.getByTestId('score-a').locator('text')).toHaveAttribute('fill', '#000000');
  expect(await page.evaluate(() => window.device)).toMatchObject({
    spoken: [
      'en-US Ends switched. 6, 0, 2. A1, from the right',
      'en-US Side out. 0, 6, 1. B1, from the right',
    ],
    vibrations: [1, 1, 1, 1, 1, 1, 3],
  });
});

test('"We stay" puts the panels back for this match and not for the next', async ({ page }) => {
  await startMatch(page);
  await play(page, 'AAAAAA');
  await page.getByTestId('we-stay').click();
  await expect(page.getByTestId(/^(ends-banner|midpoint-clock)$/)).toHaveCount(0);
  await page.reload();
  await expectServe(page, '6-0-2');
  expect(await firstPanel(page)).toBe('A');
  await play(page, 'AAAAA');
  await page.getByTestId('rematch').click();
  await play(page, 'AAAAAA');
  expect(await firstPanel(page)).toBe('B');
});

test('Undo keeps its place on a game result, and the next game shows the one before', async ({ page }) => {
  await startMatch(page, ['games-3']);
  await playByKeys(page, 'A'.repeat(9));
  for (const [width, height] of [
    [390, 844],
    [844, 390],
  ]) {
    await page.setViewportSize({ width, height });
    await play(page, 'AA');
    const undo = page.getByTestId('game-result').getByTestId('undo');
    const { x, y } = await undo.boundingBox();
    await doubleTap(undo);
    await expectServe(page, '9-0-2');
    expect(await page.getByTestId('undo').boundingBox()).toMatchObject({
      x: expect.closeTo(x, 0),
      y: expect.closeTo(y, 0),
    });
  }
  await play(page, 'AA');
  await page.getByTestId('next-game').click();
  await chooseFromMenu(page, 'timeout-a');
  await expect(page.getByTestId('game-line')).toHaveText('Game 2 · To 11');
  await expect(page.getByTestId('earlier-game').locator('[dir=auto]')).toHaveText(['0', '11']);
  await expect(page.getByTestId(/^timeouts-left-/)).toHaveText(['2', '1']);
});

test('the first frame after a rally is the whole board, with nothing left to follow', async ({ page }) => {
  await startMatch(page, ['scoring-rally']);
  await play(page, 'AAA');
  const [first, later] = await page.getByTestId('panel-b').evaluate(async (panel) => {
    panel.click();
    await new Promise(requestAnimationFrame);
    const drawn = document.body.innerHTML;
    await new Promise((resolve) => setTimeout(resolve, 300));
    return [drawn, document.body.innerHTML];
  });
  expect(first).toBe(later);
  await expectServe(page, '1-3', 'B2', 'R');
});

test('a wake lock that was refused after a reload, or dropped with the tab, is taken at the next tap', async ({
  page,
}) => {
  const locks = () => page.evaluate(() => window.device.locks);
  const tapUntilAwake = () => expect.poll(() => page.touchscreen.tap(195, 20).then(locks)).toBe(1);
  await watchDevice(page);
  await startMatch(page);
  await play(page, 'A');
  await page.reload();
  await expectServe(page, '1-0-2');
  await tapUntilAwake();
  await page.evaluate(() => {
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
  expect(await locks()).toBe(0);
  await tapUntilAwake();
  await page.getByTestId('back').click();
  await expect.poll(locks).toBe(0);
});

test('with no wake lock, as over plain HTTP, a playing video keeps the screen awake', async ({ page }) => {
  await page.addInitScript(() => delete Navigator.prototype.wakeLock);
  await startMatch(page);
  await play(page, 'A');
  await expect
    .poll(() => page.locator('video').evaluate((video) => !video.paused && video.played.length > 0))
    .toBe(true);
  await page.getByTestId('back').click();
  await expect(page.locator('video')).toHaveJSProperty('paused', true);
});
