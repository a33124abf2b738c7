import { expectAccessible } from './support/accessibility';
import {
  doubleTapCourt,
  expectCaption,
  SPOTS,
  startAnalysis,
  storedRallies,
  tapCourt,
  topOf,
  windowPoint,
} from './support/analysis';
import { expect, test } from './support/fixtures';
import { chooseFromMenu, expectServe, play } from './support/scoreboard';
import { screenshot } from './support/screenshots';
import { doubleTap } from './support/taps';

test('acceptance 09: a double tap outside the far baseline after a hit by team A gives B the rally', async ({
  page,
}) => {
  await startAnalysis(page, ['scoring-rally']);
  await tapCourt(page, SPOTS.farBaseline);
  await tapCourt(page, SPOTS.nearRight);
  await expectCaption(page, 'Shot 3: A1');
  await doubleTapCourt(page, SPOTS.beyondFarBaseline);

  await expect(page.getByTestId('score-b')).toHaveText('1');
  await expect(page.getByTestId('score-a')).toHaveText('0');
  await expectServe(page, '1-0', 'B2', 'R');
  await expectCaption(page, 'Last rally: out');
  await expect.poll(() => storedRallies(page)).toEqual(['B out: serve hit hit land']);
});

test('every kind of mark is recorded, undone and kept over a reload', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 740 });
  await startAnalysis(page, [], { a1: 'Mika', a2: 'Alexandria Featherstonehaugh' });
  await screenshot(page, 'analysis-serve');
  await page.getByTestId('mark-bounce').click();
  await tapCourt(page, SPOTS.farBox);
  await expectCaption(page, 'Shot 1: Mika, bounced in');
  // Two quick taps in different places are two hits.
  await tapCourt(page, SPOTS.farBaseline);
  await tapCourt(page, SPOTS.nearRight, { afterMs: 50 });
  await expectCaption(page, 'Shot 3: Mika');
  await page.getByTestId('swap-hitter').click();
  await tapCourt(page, SPOTS.farKitchen);
  await expectCaption(page, 'Shot 4: B2');
  await screenshot(page, 'analysis-rally');
  await expectAccessible(page);

  await page.reload();
  await page.getByTestId('undo-shot').click();
  await expectCaption(page, /^Shot 3: Alexandria/);
  await tapCourt(page, SPOTS.farKitchen);
  await page.getByTestId('kitchen-fault').click();
  await expectServe(page, '1-0-2');

  await tapCourt(page, SPOTS.farBaseline);
  await doubleTapCourt(page, SPOTS.tape);
  await expectServe(page, '2-0-2');
  await page.getByTestId('double-bounce').click();
  await play(page, 'A');
  await tapCourt(page, SPOTS.farKitchen, { taps: 3 });
  await expectServe(page, '0-4-1');
  await expectCaption(page, 'Last rally: service fault');
  await expect
    .poll(() => storedRallies(page))
    .toEqual([
      'A kitchenFault: serve bounce hit hit hit',
      'A net: serve hit land',
      'A doubleBounce: serve',
      'A tap:',
      'B serviceFault: serve land',
    ]);

  await tapCourt(page, SPOTS.nearRight);
  await doubleTap(page.getByTestId('undo'), 200);
  await expectCaption(page, 'Last rally: service fault');
  await page.getByTestId('undo').click();
  await expectServe(page, '4-0-2');
});

test('a double press scores one rally and turns Bounce off, and the ending can be taken back', async ({
  page,
}) => {
  await startAnalysis(page);
  await tapCourt(page, SPOTS.farBaseline);
  await tapCourt(page, SPOTS.nearRight);
  await page.getByTestId('mark-bounce').click();
  await doubleTap(page.getByTestId('double-bounce'), 200);
  await expectServe(page, '1-0-2');
  await expect(page.getByTestId('mark-bounce')).not.toBeChecked();

  await page.getByRole('button', { name: 'Undo ending' }).click();
  await expectServe(page, '0-0-2');
  await expectCaption(page, 'Shot 3: A1');
  await doubleTap(page.getByTestId('kitchen-fault'), 200);
  await tapCourt(page, { x: 0.75, y: 1.03 });
  await expectCaption(page, 'Shot 2: A1');
  await expect.poll(() => storedRallies(page)).toEqual(['B kitchenFault: serve hit hit']);
});

test('outcomes stay right after ends switch and on a turned phone, through to the summary', async ({
  page,
}) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await startAnalysis(page);
  await play(page, 'AAAAAA');
  await expect(page.getByTestId('ends-banner')).toBeVisible();
  await tapCourt(page, SPOTS.nearRight);
  await expectCaption(page, 'Shot 2: B1');
  await screenshot(page, 'analysis-switched');
  await doubleTapCourt(page, SPOTS.beyondFarBaseline);
  await expectServe(page, '7-0-2', 'A1', 'L');

  await page.setViewportSize({ width: 844, height: 390 });
  await expect
    .poll(async () => (await page.getByTestId('court-ground').boundingBox()).width)
    .toBeGreaterThan(500);
  const { x, y } = await windowPoint(page, { x: 0.25, y: 0.85 });
  await page.mouse.dblclick(x, y);
  await expectServe(page, '8-0-2');
  await screenshot(page, 'analysis-landscape');
  await play(page, 'AAA');
  await expect(page.getByTestId('match-summary')).toBeVisible();
  await page.getByTestId('undo').click();
  await expectServe(page, '10-0-2');
  await expect(page.getByTestId('court-ground')).toBeVisible();

  await page.goto('/match/new');
  await expect(page.getByTestId('mode-analysis')).toBeChecked();
});

test('"Near end" puts a team nearest the recorder, and the serve with it', async ({ page }) => {
  await startAnalysis(page);
  await chooseFromMenu(page, 'open-lineup');
  const nearEnd = page.getByRole('radiogroup', { name: 'Near end' });
  await expect(nearEnd.getByTestId('lineup-end-a')).toBeChecked();
  await nearEnd.getByTestId('lineup-end-b').click();
  await page.getByTestId('lineup-done').click();
  expect(await topOf(page, 2)).toBeGreaterThan(await topOf(page, 0));
  await tapCourt(page, SPOTS.nearRight);
  await expectCaption(page, 'Shot 2: B1');
});
