import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { chooseFromMenu, play } from './support/scoreboard';
import { enterScore, playerCard, startSession, teamsOf } from './support/sessions';

const players = (count) => Array.from({ length: count }, (_, index) => `Player ${index + 10}`);

test('a new round shows from its top, with three courts and the next round in view', async ({ page }) => {
  const id = (name) => page.getByTestId(name);
  await startSession(page, players(14), ['courts-3']);
  await enterScore(page, id('current-round').getByTestId('game-2'), '11', '4');
  await expect(id('court-finished')).toHaveAccessibleName('Court 2, finished');
  await id('next-round').click();
  await id('earlier-rounds').click();
  await id('round-1').getByTestId('resting').scrollIntoViewIfNeeded();
  await expect(page.getByText('Now: round 2')).not.toBeInViewport();
  await id('next-round').click();
  await expect(id('current-round')).toContainText('round 3');
  for (const round of ['current-round', 'upcoming-round'])
    await expect(id(round)).toBeInViewport({ ratio: 1 });
});

test('a match left at 0-0 blocks neither Undo nor Replace, and a retirement names the winner', async ({
  page,
}) => {
  const id = (name) => page.getByTestId(name);
  await startSession(page, players(3), ['format-singles', 'courts-1']);
  await id('next-round').click();
  const [leaver] = await teamsOf(id('current-round'));
  await id('score-live').click();
  await expect(id('call')).toBeVisible();
  await page.goBack();
  await id('view-players').click();
  await playerCard(page, leaver).getByTestId('toggle-player').click();
  await id('view-rounds').click();
  await expect(id('replace')).toBeVisible();
  await id('take-back-round').click();
  await id('dialog-confirm').click();
  await expect(id('current-round')).toContainText('round 1');

  const [leader, trailer] = await teamsOf(id('current-round'));
  await id('score-live').click();
  await play(page, 'AAA');
  await chooseFromMenu(page, 'open-end-early');
  await id('retire-a').click();
  await id('back-to-session').click();
  await expect(id('points')).toHaveText(['3', '0']);
  await expect(id('retired')).toContainText(leader);
  await id('enter-score').click();
  await id('save-score').click();
  await expect(id('score-live')).toHaveAccessibleName(/^Open match/);
  await id('view-standings').click();
  await expect(id('standing')).toContainText([trailer, leader]);
  await expect(id('wins')).toHaveText(['1', '0']);

  await page.goto('/me');
  await id('open-history').click();
  await expect(id('delete-match')).toHaveCount(1);
});

test('the organiser swaps, renames, loses a court and brings a leaver back by name', async ({ page }) => {
  const id = (name) => page.getByTestId(name);
  await startSession(page, players(5), ['format-singles']);
  const current = id('current-round');
  const [playing] = await teamsOf(current);
  const resting = await current.getByTestId('resting').textContent();
  await current.getByTestId('swap-players').click();
  await expectAccessible(page);
  for (const name of [playing, resting]) await id('swap-sheet').getByText(name).click();
  await expect(current.getByTestId('resting')).toHaveText(playing);

  await id('view-players').click();
  await playerCard(page, resting).getByTestId('rename-player').click();
  await id('new-name').fill('\u3164');
  await id('save-name').click();
  await expect(id('rename-sheet')).toContainText('Fill this in');
  await id('new-name').fill('Zoe');
  await id('save-name').click();
  await playerCard(page, 'Zoe').getByTestId('toggle-player').click();
  await id('player-name').fill('zoe');
  await id('add-player').click();
  await id('bring-back').click();
  await expect(id('toggle-player')).toHaveText(Array(5).fill('Remove'));
  await id('court-open-1').click();

  await page.reload();
  await expect(current.getByTestId('game-1')).toContainText('Zoe');
  await expect(id('upcoming-round').getByTestId(/^game-/)).toHaveAttribute('data-testid', 'game-2');
});

test('fixed pairs can be changed, and the shared sheet has the odd person', async ({ page, context }) => {
  const id = (name) => page.getByTestId(name);
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await startSession(page, [...players(24), 'Zoe'], ['format-fixed', 'courts-6']);
  await expect(id('resting-now')).toHaveText(['Resting (1)', 'Resting (1)']);
  await id('view-players').click();
  await playerCard(page, 'Player 10').getByTestId('change-partner').click();
  await id('pick-paired-player').first().click();
  await expect(playerCard(page, 'Player 11')).toContainText('Partner: Player 13');
  await id('view-rounds').click();
  await expect(id('upcoming-round')).toContainText('Player 10 / Player 12');

  await id('share-board').click();
  for (const button of ['share-image', 'share-text']) await expect(id(button)).toBeInViewport({ ratio: 1 });
  await id('share-text').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toContain('Resting (1)\nZoe');
});
