import { readFile } from 'node:fs/promises';
import { expectAccessible } from './support/accessibility';
import { enterResult } from './support/corrections';
import { expect, test } from './support/fixtures';
import { play, startMatch } from './support/scoreboard';
import { screenshot } from './support/screenshots';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('a finished match shows its statistics and shares as an image or text', async ({ page }) => {
  await startMatch(page, [], { a1: 'Ann <&>' });
  await play(page, 'AAAA' + 'B'.repeat(12));
  await expect(page.getByTestId('flow-chart')).toContainText('4–11');
  await expect(page.getByTestId('longestRun-b')).toHaveText('11');
  await expect(page.getByTestId('serve-a')).toHaveText('4/5');
  await expect(page.getByTestId('receive-b')).toHaveText('1/5');
  await expect(page.getByTestId('comebacks')).toContainText('Won from 4 points down');
  await expect(page.getByTestId('key-points')).toContainText('Match point won');
  await expectAccessible(page);
  await screenshot(page, 'summary');

  await page.getByTestId('share-result').click();
  const downloading = page.waitForEvent('download');
  await page.getByTestId('share-image').click();
  await (await downloading).saveAs('screenshots/summary-shared.png');
  const png = await readFile('screenshots/summary-shared.png');
  expect([png.toString('ascii', 1, 4), png.readUInt32BE(16)]).toEqual(['PNG', 1080]);
  await expectAccessible(page);
  await screenshot(page, 'summary-share');

  await page.getByTestId('share-text').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain('Ann <&> / A2 – B1 / B2\n4–11');
  await page.getByTestId('close-sheet').click();
  await page.getByTestId('summary-log').click();
  await expect(page.getByTestId('log-row')).toHaveCount(16);
});

test('the shared image wraps long names at full size, and no text touches another', async ({ page }) => {
  const names = {
    a1: 'W'.repeat(30),
    a2: 'เพ็ญศรี ศรีสวัสดิ์วงศ์ไพบูลย์',
    b1: '髙'.repeat(30),
    b2: 'Alexandra Montgomery-Delacroix',
  };
  await enterResult(page, ['games-3', 'target-21'], names, '22-20 28-30 24-22');
  await page.getByTestId('share-result').click();
  const lines = page.getByTestId('share-preview').locator('text');
  await expect(lines.first()).toBeVisible();
  const drawn = await lines.evaluateAll((texts) =>
    texts.map((text) => {
      const { x, width } = text.getBBox();
      const [y, size] = [text.getAttribute('y'), getComputedStyle(text).fontSize].map(parseFloat);
      return { text: text.textContent, size, left: x, right: x + width, top: y - size, bottom: y };
    }),
  );
  const inNameSize = drawn.flatMap(({ text, size }) => (size === 18 ? text : [])).join('');
  for (const name of Object.values(names))
    expect(inNameSize.replaceAll(' ', '')).toContain(name.replaceAll(' ', ''));
  const touch = (one, other) =>
    one !== other &&
    one.left < other.right + 4 &&
    other.left < one.right + 4 &&
    one.top < other.bottom &&
    other.top < one.bottom;
  expect(drawn.filter((one) => one.right > 380 || drawn.some((other) => touch(one, other)))).toEqual([]);
});
