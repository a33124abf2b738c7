import { expect, test } from './support/fixtures';
import { chooseFromMenu, expectServe, play, startMatch } from './support/scoreboard';
import { setUpSession } from './support/sessions';
import { centreOf, doubleTap, touch } from './support/taps';

for (const gap of [120, 400]) {
  test(`double taps ${gap} ms apart play no rally around a match`, async ({ page }) => {
    const twice = (testId) => doubleTap(page.getByTestId(testId), gap);
    await page.goto('/');
    await page.getByTestId('new-match').click();
    await page.getByTestId('games-3').click();
    await twice('start-match');
    await expectServe(page, '0-0-2');

    await play(page, 'A');
    await twice('panel-a');
    await expectServe(page, '3-0-2');
    await page.getByTestId('match-menu').click();
    await twice('timeout-a');
    await expectServe(page, '3-0-2');
    await play(page, 'A');
    await page.goto('/');
    await twice('match-card');
    await expectServe(page, '4-0-2');
    await chooseFromMenu(page, 'open-correct');
    await twice('correct-apply');
    await expectServe(page, '4-0-2');

    await play(page, 'A'.repeat(7));
    await expect(page.getByTestId('game-result')).toBeVisible();
    await twice('next-game');
    await expectServe(page, '0-0-2');
    await play(page, 'A'.repeat(12));
    await expect(page.getByTestId('match-summary')).toBeVisible();
    await twice('undo');
    await expectServe(page, '10-0-1');
    await play(page, 'A');
    await twice('rematch');
    await expectServe(page, '0-0-2');
  });

  test(`double taps ${gap} ms apart do one thing in a session`, async ({ page }) => {
    const twice = (testId) => doubleTap(page.getByTestId(testId).first(), gap);
    const expectFirstRound = () => expect(page.getByText('Now: round 1')).toBeVisible();
    await setUpSession(
      page,
      [...'ABCDEFGHIJ'].map((letter) => `Player ${letter}`),
      ['courts-2'],
    );
    await twice('remove-attendee');
    await expect(page.getByTestId('attendee')).toHaveCount(9);
    await twice('start-session');
    await expectFirstRound();

    await twice('score-live');
    await expectServe(page, '0-0-2');
    await play(page, 'A'.repeat(5));
    await twice('panel-a');
    await expectServe(page, '6-0-2');
    await play(page, 'A'.repeat(5));
    await twice('back-to-session');
    await expectFirstRound();

    await page.getByTestId('enter-score').last().click();
    for (const key of ['1', '1', '5']) await page.getByTestId(`pad-${key}`).click();
    await twice('save-score');
    await expectFirstRound();
  });
}

test('every tap counts whatever other fingers do, and two fingers together count once', async ({ page }) => {
  await startMatch(page, ['scoring-rally', 'target-21']);
  const [a, b, bar] = await Promise.all(
    ['panel-a', 'panel-b', 'call'].map((testId) => centreOf(page.getByTestId(testId))),
  );
  async function expectScore(pointsA, pointsB) {
    await expect(page.getByTestId('score-a')).toHaveText(String(pointsA));
    await expect(page.getByTestId('score-b')).toHaveText(String(pointsB));
  }
  await touch(page, [bar, 0, 700], [a, 200, 250], [b, 400, 450]);
  await expectScore(1, 1);
  await touch(page, [a, 0, 60], [b, 45, 110]);
  await expectScore(2, 2);
  await touch(page, [a, 0, 100], [b, 20, 110]);
  await expectScore(3, 2);
  await touch(page, [b, 0, 700], [a, 200, 250]);
  await expectScore(4, 2);
  await touch(page, [a, 0, 900]);
  await expectScore(5, 2);
  await touch(page, [a, 0, 30], [a, 60, 90], [a, 120, 150]);
  await expectScore(8, 2);
});

test('a pressed panel is tinted, a smeared tap counts, and a finger that slides off does not', async ({
  page,
}) => {
  await startMatch(page);
  await play(page, 'A');
  const panel = page.getByTestId('panel-a');
  const [a, bar] = [await centreOf(panel), await centreOf(page.getByTestId('call'))];
  const screen = await page.context().newCDPSession(page);
  const send = (type, ...touchPoints) => screen.send('Input.dispatchTouchEvent', { type, touchPoints });
  for (const liftsAt of [{ ...a, x: a.x + 60 }, bar]) {
    await send('touchStart', a);
    await expect(panel).toHaveCSS('box-shadow', /inset/);
    await send('touchMove', liftsAt);
    await send('touchEnd');
    await expect(panel).toHaveCSS('box-shadow', 'none');
    await expectServe(page, '2-0-2');
  }
});
