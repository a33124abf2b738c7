import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { play } from './support/scoreboard';
import { enterScore, playerCard, pressPad, startSession, teamsOf } from './support/sessions';

const NAMES = ['Ana', 'Ben', 'Cho', 'Dev', 'Eli', 'Fay', 'Gus', 'Hana', 'Ivo', 'Jun'];

async function addPlayer(page, name) {
  await page.getByTestId('view-players').click();
  await page.getByTestId('session-board').getByTestId('player-name').fill(name);
  await page.getByTestId('session-board').getByTestId('add-player').click();
  await page.getByTestId('view-rounds').click();
}

test('acceptance 07: with 10 players on 2 courts, 2 rest and games stay level', async ({ page }) => {
  await startSession(page, NAMES, ['courts-2']);
  const current = page.getByTestId('current-round');
  for (let round = 1; round <= 5; round++) {
    await expect(current).toContainText(`round ${round}`);
    await expect(current.getByTestId('resting')).toHaveText(/^\w+, \w+$/);
    if (round < 5) await page.getByTestId('next-round').click();
  }
  await page.getByTestId('view-players').click();
  await expect(page.getByTestId('games-played')).toHaveText(NAMES.map(() => 'Games: 4'));
  await expectAccessible(page);
});

test('acceptance 08: a late arrival leaves round 2 alone and joins round 3', async ({ page }) => {
  await startSession(page, NAMES, ['courts-2']);
  await page.getByTestId('next-round').click();
  const current = page.getByTestId('current-round');
  const upcoming = page.getByTestId('upcoming-round');
  await expect(current).toContainText('round 2');
  const before = await current.textContent();
  await addPlayer(page, 'Zoe');
  await expect(current).toHaveText(before);
  await expect(upcoming).toContainText('Zoe');
  const promised = await teamsOf(upcoming);
  await page.reload();
  await page.getByTestId('next-round').click();
  await expect(current.getByTestId('team')).toHaveText(promised);
});

test('a whole evening offline', async ({ page, context }) => {
  await startSession(page, NAMES, ['courts-2']);
  const current = page.getByTestId('current-round');
  const [first, second] = [current.getByTestId('game-1'), current.getByTestId('game-2')];
  await expect(first).toBeVisible();
  await context.setOffline(true);

  await enterScore(page, first, '111', '7');
  await page.getByTestId('dialog-confirm').click();
  await second.getByTestId('score-live').click();
  await play(page, 'A'.repeat(11));
  await page.getByTestId('back-to-session').click();
  await expect(second.getByTestId('points')).toHaveText(['11', '0']);
  await second.getByTestId('score-live').click();
  await page.getByTestId('undo').click();
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByTestId('call')).toBeVisible();
  await page.goBack();
  await expect(second.getByTestId('score-live')).toBeVisible();
  await expect(second.getByTestId('points')).toHaveCount(0);
  await enterScore(page, second, '11', '2');
  await expectAccessible(page);

  await addPlayer(page, 'Zoe');
  await page.getByTestId('next-round').click();
  await expect(current).toContainText('Zoe');
  const [leaver] = (await teamsOf(first))[0].split(' / ');
  await page.getByTestId('view-players').click();
  await playerCard(page, leaver).getByTestId('toggle-player').click();
  await page.getByTestId('view-rounds').click();
  await page.getByTestId('replace').click();
  await page.getByTestId('pick-player').first().click();
  await expect(current).not.toContainText(leaver);
  await expect(page.getByTestId('upcoming-round')).not.toContainText(leaver);

  await page.getByTestId('earlier-rounds').click();
  await enterScore(page, page.getByTestId('round-1').getByTestId('game-1'), '11', '7');
  const differences = ['+9', '+9', '+4', '+4', '-4', '-4', '-9', '-9'];
  await page.getByTestId('view-standings').click();
  await expect(page.getByTestId('difference')).toHaveText(differences);
  await expectAccessible(page);

  await context.setOffline(false);
  await page.reload();
  await page.getByTestId('view-standings').click();
  await expect(page.getByTestId('difference')).toHaveText(differences);
  await page.getByTestId('share-board').click();
  await expect(page.getByTestId('share-image')).toBeVisible();
});

test('deleting a match keeps the result that the board has not shown yet', async ({ page }) => {
  await startSession(page, NAMES.slice(0, 4));
  const board = page.url();
  await page.getByTestId('score-live').click();
  await play(page, 'A'.repeat(11));
  await expect(page.getByTestId('match-summary')).toBeVisible();
  await page.goto('/me');
  await page.getByTestId('open-history').click();
  await page.getByTestId('delete-match').click();
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByTestId('delete-match')).toHaveCount(0);
  await page.goto(board);
  await expect(page.getByTestId('points')).toHaveText(['11', '0']);
});

test.describe('in Japanese and dark mode', () => {
  test.use({ locale: 'ja-JP', colorScheme: 'dark' });

  test('late arrivals become a fixed pair, and the pairing sheet shares', async ({ page }) => {
    await startSession(page, NAMES.slice(0, 4), ['format-fixed']);
    await addPlayer(page, 'Yui');
    await addPlayer(page, 'Zoe');
    await page.getByTestId('view-players').click();
    await page.getByTestId('choose-partner').first().click();
    await page.getByTestId('pick-player').click();
    await page.getByTestId('view-rounds').click();
    await expect(page.getByTestId('upcoming-round')).toContainText(/Yui \/ Zoe|Zoe \/ Yui/);
    await expectAccessible(page);
    await page.getByTestId('share-board').click();
    const download = page.waitForEvent('download');
    await page.getByTestId('share-image').click();
    expect((await download).suggestedFilename()).toBe('pairings.png');
  });
});

test('a singles evening mixes groups, opens a court, takes a player back and shares as text', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.clock.install();
  await startSession(page, NAMES.slice(0, 4), ['format-singles', 'courts-1']);
  const current = page.getByTestId('current-round');
  const upcoming = page.getByTestId('upcoming-round');
  await current.getByTestId('enter-score').click();
  await expect(page.getByTestId('points-a')).toBeFocused();
  await page.keyboard.type('１１');
  await page.keyboard.press('Tab');
  await page.keyboard.type('๔');
  await page.keyboard.press('Enter');
  await expect(current.getByTestId('points')).toHaveText(['11', '4']);
  await current.getByTestId('enter-score').click();
  await page.getByTestId('clear-score').click();
  await expect(current.getByTestId('points')).toHaveCount(0);

  await page.getByTestId('view-players').click();
  await page.getByTestId('mix-groups').click();
  await expect(page.getByTestId('mix-groups')).toBeChecked();
  await page.getByTestId('courts-2').click();
  for (const teams of [2, 4]) {
    await page.getByTestId('view-players').click();
    await page.getByTestId('toggle-player').first().click();
    await page.getByTestId('view-rounds').click();
    await expect(upcoming.getByTestId('team')).toHaveCount(teams);
    await expect(current.getByTestId('team')).toHaveCount(2);
  }

  await page.getByTestId('share-board').click();
  await page.getByTestId('share-text').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toContain('Ana');
  // Hit testing skips whatever takes no touches, so the toast is given them for a moment.
  await page.addStyleTag({ content: '[data-testid=toast] { pointer-events: auto !important }' });
  await page.getByTestId('toast').hover();

  await page.reload();
  await expect(current).toContainText('round 1');
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.getByTestId('next-round').dblclick();
  await expect(current).toContainText('round 2');
});

test('slips cost nothing: a closed score sheet, a round started early, a name not yet added', async ({
  page,
}) => {
  const id = (name) => page.getByTestId(name);
  await startSession(page, NAMES.slice(0, 5), ['courts-1']);
  const promised = await teamsOf(id('upcoming-round'));
  await expect(id('take-back-round')).toBeHidden();
  await id('next-round').click();
  await id('take-back-round').click();
  await id('dialog-confirm').click();
  await expect(id('current-round')).toContainText('round 1');
  await expect(id('upcoming-round').getByTestId('team')).toHaveText(promised);
  await id('next-round').click();

  await id('enter-score').click();
  await pressPad(page, [...'01179', 'erase']);
  await id('close-sheet').click();
  await id('dialog-cancel').click();
  await expect(id('points-a')).toHaveValue('11');
  await id('save-score').click();
  await expect(id('score-sheet')).toContainText('Enter both scores');
  await expectAccessible(page);
  await pressPad(page, ['7']);
  await id('save-score').click();
  await expect(id('points')).toHaveText(['11', '7']);
  await expect(id('take-back-round')).toBeHidden();

  await id('view-players').click();
  await id('player-name').fill('Zoe');
  await id('view-rounds').click();
  await id('back').click();
  await id('dialog-cancel').click();
  await id('view-players').click();
  await expect(id('player-name')).toHaveValue('Zoe');
});
