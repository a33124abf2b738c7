import fs from 'node:fs/promises';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/members';
import { play, startMatch } from './support/scoreboard';
import { startSession } from './support/sessions';
import { storedItems } from './support/storage';

async function download(page, testId) {
  const [file] = await Promise.all([page.waitForEvent('download'), page.getByTestId(testId).click()]);
  return fs.readFile(await file.path(), 'utf8');
}

async function expectImport(page, text, outcome) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByTestId('import-records').click(),
  ]);
  await chooser.setFiles({ name: 'records.json', mimeType: 'application/json', buffer: Buffer.from(text) });
  await expect(page.getByTestId('transfer-outcome')).toContainText(outcome);
}

test('a guest in a Safari tab carries their records to the Home Screen in a file', async ({
  page,
  newDevice,
}) => {
  await page.addInitScript('navigator.standalone = false');
  await page.goto('/');
  await expect(page.getByTestId('no-matches')).toBeVisible();
  await expect(page.getByTestId('safari-advice')).toHaveCount(0);
  await startSession(page, ['Aki', 'Ben', 'Cho', 'Dao']);
  await startMatch(page, [], { a1: '=1+1', b1: '田中' });
  await play(page, 'A'.repeat(11));
  await page.goto('/');
  await page.getByTestId('safari-advice').click();
  await expect(page.getByText(/Add to Home Screen/)).toBeVisible();
  const file = await download(page, 'keep-export');

  const installed = await newDevice();
  await installed.addInitScript('navigator.standalone = true');
  await installed.goto('/me');
  await expectImport(installed, file.slice(0, -40), 'damaged or incomplete');
  await expectImport(installed, file.replace('"seed"', '"ladder":1,"seed"'), 'newer version');
  expect(await storedItems(installed)).toEqual({});
  await expectImport(installed, file, 'Added: 2. Updated: 0. Already here: 0.');
  await expectImport(installed, file, 'Added: 0. Updated: 0. Already here: 2.');
  await expectAccessible(installed);

  const results = await download(installed, 'export-results');
  expect(results.split('\r\n')[1]).toMatch(/^\d{4}-\d\d-\d\d \d\d:\d\d,"'=1\+1","A2","田中","B2",A,11,0,/);
  await expectImport(installed, results, 'not a file made with Export');
  await installed.getByTestId('tab-sessions').click();
  await expect(installed.getByTestId('session-card')).toHaveCount(1);
  await installed.getByTestId('tab-score').click();
  await expect(installed.getByTestId('match-card')).toContainText('田中');
  await expect(installed.getByTestId('safari-advice')).toHaveCount(0);
});
