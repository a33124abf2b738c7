import { readFile } from 'node:fs/promises';
import { expectAccessible } from './support/accessibility';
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
