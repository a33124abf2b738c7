import { scriptOf } from '@pickleball/core/replays/script';
import { recordedMatch } from '@pickleball/core/replays/testing/recordedMatches';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { openReplay, openStoredMatch, seekRally } from './support/replays';
import { play, startMatch } from './support/scoreboard';
import { screenshot } from './support/screenshots';

test.use({ viewport: { width: 360, height: 740 } });

/** A marker's centre in court coordinates. The court stands upright, with at least 36 inches beside it and 44 behind. */
async function spotOf(page, testId) {
  const [court, marker] = await Promise.all(
    ['replay-court', testId].map((id) => page.getByTestId(id).boundingBox()),
  );
  const inch = Math.min(court.width / (240 + 72), court.height / (528 + 88));
  const offset = (axis, size) => (marker[axis] + marker[size] / 2 - court[axis] - court[size] / 2) / inch;
  return { x: 0.5 + offset('x', 'width') / 240, y: 0.5 + offset('y', 'height') / 528 };
}

const expectAt = (page, testId, { x, y }) =>
  expect.poll(() => spotOf(page, testId)).toEqual({ x: expect.closeTo(x, 1), y: expect.closeTo(y, 1) });

test('players move to their hits and the ball to its bounces, under commentary', async ({ page }) => {
  const match = recordedMatch('A'.repeat(11));
  const [{ scoredAt, rally }] = scriptOf(match.setup, match.log).scenes;
  const { shots } = rally.event;
  // With reduced motion it waits for Play, and the page's clock is then driven from here.
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.clock.install();
  await openStoredMatch(page, match);
  await expect(page.getByTestId('thirdShotDrops-a')).toHaveText('11/11');
  await expect(page.getByTestId('thirdShotDrops-b')).toHaveText('–');
  await screenshot(page, 'summary-analysis');
  await openReplay(page);
  const commentary = page.getByTestId('commentary');
  await expect(commentary).toHaveText('0-0-2 · Mika serves from the right to Somchai');
  await expectAt(page, 'replay-player-0', shots[0]);
  await expectAccessible(page);

  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
  await page.getByTestId('replay-play').click();
  await page.clock.runFor(scoredAt + 600);
  await expect(commentary).toContainText(
    ['Third-shot drop by Mika', '3 dinks', 'Winner by Mika', 'Point · Mika / Kenji'].join(''),
  );
  await expect(page.getByTestId('replay-score').getByTestId('result-a')).toContainText('1');
  for (const player of [0, 1, 2, 3])
    await expectAt(
      page,
      `replay-player-${player}`,
      shots.findLast((shot) => shot.kind === 'hit' && shot.player === player),
    );
  for (const marker of ['replay-ball', 'replay-bounce']) await expectAt(page, marker, shots.at(-1));
  await screenshot(page, 'replay');

  await page.getByTestId('replay-pause').click();
  await page.clock.runFor(5000);
  await expectAt(page, 'replay-ball', shots.at(-1));
  await page.clock.resume();

  await seekRally(page, 7);
  await expect(commentary).toContainText('Ends switched6-0-2');
  await expectAt(page, 'replay-player-0', { x: 0.25, y: -0.03 });

  for (const [width, height, button, call] of [
    [390, 844, 'replay-next', '7-0-2'],
    [844, 390, 'replay-previous', '6-0-2'],
  ] as const) {
    await page.setViewportSize({ width, height });
    await page.getByTestId(button).click();
    await expect(commentary).toContainText(call);
    for (const part of ['replay-court', 'commentary', 'replay-score', 'scrubber'])
      await expect(page.getByTestId(part)).toBeInViewport({ ratio: 0.99 });
    const court = await page.getByTestId('replay-court').boundingBox();
    expect((court.width * court.height) / (width * height)).toBeGreaterThan(width < height ? 0.5 : 0.35);
  }
});

test('a score-mode match replays its calls and flow, and the scrubber drags', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await startMatch(page);
  await play(page, 'AB' + 'B'.repeat(11));
  await expect(page.getByTestId('serve-a')).toBeVisible();
  await expect(page.getByTestId('thirdShotDrops-a')).toHaveCount(0);
  await openReplay(page);
  await page.getByTestId('replay-pause').click();

  const scrubber = page.getByTestId('scrubber');
  const { x, y, width, height } = await scrubber.boundingBox();
  await page.mouse.move(x + 11, y + height - 12);
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y - 40, { steps: 4 });
  await expect(scrubber).toHaveAttribute('aria-valuetext', 'Rally 7 of 13');
  await expect(page.getByTestId('commentary')).toHaveText(/^4-1-1 · B1 serves/);
  await expect(page.getByTestId('replay').getByTestId('flow-chart')).toContainText('1–4');
  await page.mouse.move(x + width + 10, y);
  await page.mouse.up();
  await expect(page.getByTestId('commentary')).toContainText('Match point10-1-1');

  // By key, since a click this soon after Pause would be half of a double tap.
  await page.getByTestId('replay-play').press('Enter');
  await expect(page.getByTestId('commentary')).toContainText('Match · B1 / B2');
  await expect(page.getByTestId('replay-play')).toBeVisible();
  await expect(page.getByTestId('replay-score')).toBeInViewport({ ratio: 1 });
  await screenshot(page, 'replay-score-dark');
  await expectAccessible(page);
  await page.getByTestId('replay-play').click();
  await expect(scrubber).not.toHaveAttribute('aria-valuenow', '13');
});
