import { expect, test } from './support/fixtures';
import { expectServe, play, startMatch } from './support/scoreboard';

/** Presses keys with no frame between them, and returns what the next frame will show. */
function pressAtOnce(page, keys) {
  return page.evaluate(async (pressed) => {
    for (const key of pressed) {
      document.body.dispatchEvent(new KeyboardEvent('keydown', { key, bubbles: true }));
      await Promise.resolve();
    }
    await new Promise(requestAnimationFrame);
    const textOf = (id) => document.querySelector(`[data-testid=${id}]`)?.textContent;
    const ids = ['score-a', 'score-b', 'call', 'server-name', 'serve-side', 'server-number', 'ends-banner'];
    return Object.fromEntries(ids.map((id) => [id, textOf(id)]));
  }, keys);
}

test('the first frame after a rally has its score, call and server, and the rest follows', async ({
  page,
}) => {
  await startMatch(page, ['scoring-rally']);
  await play(page, 'AAA');
  expect(await pressAtOnce(page, ['PageDown'])).toMatchObject({
    'score-a': '3',
    'score-b': '1',
    call: '1-3',
    'server-name': 'B2',
    'serve-side': 'R',
  });
  await expect(page.getByTestId('court-diagram')).toHaveAccessibleName(/^B2/);
  await expect(page.getByTestId('panel-b')).toHaveAccessibleDescription(/Points: 1\./);
});

test('a rally undone before it is redrawn leaves no trace', async ({ page }) => {
  await startMatch(page);
  await play(page, 'A');
  await expectServe(page, '1-0-2', 'A1', 'L');
  const before = await pressAtOnce(page, []);
  expect(await pressAtOnce(page, ['PageUp', 'PageDown', 'Backspace', 'Backspace'])).toEqual(before);
  await play(page, 'B');
  await expectServe(page, '0-1-1', 'B1', 'R');
});

test('a switch of ends is in the first frame, so the next tap lands on the right team', async ({ page }) => {
  await startMatch(page);
  await play(page, 'AAAAA');
  expect(await pressAtOnce(page, ['PageUp'])).toMatchObject({
    call: '6-0-2',
    'ends-banner': expect.stringMatching(/ends/i),
  });
});
