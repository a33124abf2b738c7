import { expectAccessible } from './support/accessibility';
import { lastSpoken, watchDevice } from './support/device';
import { expect, test } from './support/fixtures';
import { chooseFromMenu, expectServe, firstPanel, play, playByKeys, startMatch } from './support/scoreboard';
import { centreOf, touch } from './support/taps';

/** From here time passes only by `page.clock.runFor`, so a slow machine stretches no press. */
async function stopTime(page) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);
}

test.beforeEach(async ({ page }) => {
  await page.clock.install();
  await watchDevice(page);
});

test('a best of three and its rematch are played by keys alone', async ({ page }) => {
  await startMatch(page, ['games-3', 'scoring-rally']);
  await stopTime(page);
  for (const winner of 'AB') {
    await playByKeys(page, winner.repeat(12));
    await page.clock.runFor(1500);
    await expect(page.getByTestId('game-result')).toContainText('11-0');
    expect(await lastSpoken(page)).toMatch(`to ${winner}1 / ${winner}2`);
    await playByKeys(page, 'AA');
    await page.clock.runFor(500);
    await expect(page.getByTestId('game-result')).toHaveCount(0);
    await expectServe(page, '0-0');
  }
  await playByKeys(page, 'A'.repeat(7));
  await expectServe(page, '7-0');
  expect(await firstPanel(page)).toBe('B');
  await playByKeys(page, 'AAAAA');
  await page.clock.runFor(6000);
  await expect(page.getByTestId('match-summary')).toBeVisible();
  expect(await lastSpoken(page)).toBe('Winner: A1 / A2');

  await playByKeys(page, 'U');
  await expectServe(page, '10-0');
  await playByKeys(page, 'A');
  await page.clock.runFor(6000);
  await playByKeys(page, 'B');
  await page.clock.resume();
  await expect(page.getByTestId('game-line')).toHaveText('Game 1 · To 11');
  await playByKeys(page, 'B');
  await expect(page.getByTestId('score-b')).toHaveText('1');
});

test('one button scores by one press, two and a hold, and each is spoken', async ({ page }) => {
  await startMatch(page);
  // This leaves the menu button focused, where Enter would press it.
  await chooseFromMenu(page, 'close-sheet');
  await stopTime(page);
  for (const [presses, call, spoken] of [
    [1, '1-0-2', '1, 0, 2'],
    [2, '0-1-1', 'Side out. 0, 1, 1'],
  ]) {
    for (let press = 0; press < presses; press++) await page.keyboard.press('Enter');
    await page.clock.runFor(1000);
    await expectServe(page, call);
    expect(await lastSpoken(page)).toBe(spoken);
  }
  for (let repeat = 0; repeat < 4; repeat++) {
    await page.keyboard.down('Enter');
    await page.clock.runFor(500);
  }
  await page.keyboard.up('Enter');
  await page.clock.runFor(1000);
  await expectServe(page, '1-0-2');
  expect(await lastSpoken(page)).toBe('Undo. 1, 0, 2');
  await expect(page.getByTestId('menu-sheet')).toHaveCount(0);

  await page.keyboard.press('Tab');
  await page.getByTestId('panel-b').press('Enter');
  await page.clock.runFor(1000);
  await expectServe(page, '0-1-1');
});

test("a remote's buttons are learned and kept, and touch can be locked meanwhile", async ({ page }) => {
  await startMatch(page);
  await chooseFromMenu(page, 'open-keys');
  for (const [role, key] of Object.entries({ teamA: 'PageDown', teamB: 'b', undo: 'Escape' })) {
    await page.getByTestId(`learn-${role}`).click();
    await page.keyboard.press(key);
  }
  await expect(page.getByTestId(/^keys-(team|undo)/)).toHaveText(['Page Down', 'B', 'Escape']);
  await expectServe(page, '0-0-2');
  await expectAccessible(page);
  await page.getByTestId('lock-touch').click();
  await page.reload();
  await expect(page.getByTestId('unlock-touch')).toBeVisible();

  for (const key of ['PageDown', 'PageUp', 'b', 'b', 'Escape']) await page.keyboard.press(key);
  for (const control of ['panel-b', 'undo']) {
    const { x, y } = await centreOf(page.getByTestId(control));
    await page.touchscreen.tap(x, y);
  }
  await expect(page.getByText('Touch is locked')).toBeVisible();
  await expectServe(page, '0-1-1');
  await page.getByTestId('unlock-touch').click({ delay: 1200 });
  await expect(page.getByTestId(/^(touch-lock|menu-sheet)$/)).toHaveCount(0);
  await play(page, 'B');
  await expectServe(page, '1-1-1');
});

test('the touch lock stays on over the summary', async ({ page }) => {
  await startMatch(page);
  await chooseFromMenu(page, 'open-keys');
  await page.getByTestId('lock-touch').click();
  await expect(page.getByTestId('lock-touch')).toHaveCount(0);
  await playByKeys(page, 'A'.repeat(11));
  for (const control of ['undo', 'rematch'])
    await touch(page, [await centreOf(page.getByTestId(control)), 0, 40]);
  await expect(page.getByText('Touch is locked')).toBeVisible();
  await expect(page.getByTestId('match-summary')).toBeVisible();
  await page.getByTestId('unlock-touch').click({ delay: 1200 });
  await page.getByTestId('undo').click();
  await expectServe(page, '10-0-2');
});
