import fs from 'node:fs/promises';
import { newMatch, syncRequest, uploadOf } from '../server/src/replica/testing/records';
import { expectAccessible } from './support/accessibility';
import { expect, signIn, test } from './support/members';
import { play, startMatch } from './support/scoreboard';
import { startSession } from './support/sessions';
import { storedItems, watchPersistence } from './support/storage';
import { expectSyncStates } from './support/sync';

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
  const hasAsked = await watchPersistence(installed);
  await installed.goto('/me');
  await expectImport(installed, file.slice(0, -40), 'damaged or incomplete');
  await expectImport(installed, file.replace('"seed"', '"ladder":1,"seed"'), 'newer version');
  expect(await storedItems(installed)).toEqual({});
  expect(await hasAsked()).toBe(false);
  await expectImport(installed, file, 'Added: 2. Updated: 0. Already here: 0.');
  expect(await hasAsked()).toBe(true);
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

test('a match that went on in two browsers is imported with one labelled copy', async ({
  page,
  newDevice,
}) => {
  await startMatch(page);
  const matchUrl = page.url();
  const other = await newDevice();
  for (const each of [page, other]) await each.goto('/me');
  await expectImport(other, await download(page, 'export-records'), 'Added: 1.');
  for (const [each, winners] of [
    [other, 'B'],
    [page, 'AA'],
  ]) {
    await each.goto(matchUrl);
    await play(each, winners);
    await each.goto('/me');
  }
  const file = await download(page, 'export-records');
  await expectImport(other, file, 'Updated: 1. Already here: 0. Conflict copies: 1.');
  await expectImport(other, file, /Updated: 0. Already here: 1.$/);
  await other.goto('/match');
  await expectSyncStates(other, ['local', 'local', 'copy']);
});

test('an export before the first sync fetches the account, or says that it could not', async ({ page }) => {
  await page.route('**/api/sync', (route) => route.abort());
  await startMatch(page);
  const member = await signIn(page, 'Mika');
  await member.post('/api/sync', syncRequest([uploadOf(newMatch())]));
  expect(JSON.parse(await download(page, 'export-records')).matches).toHaveLength(1);
  await expect(page.getByTestId('transfer-outcome')).toContainText('may be incomplete');

  await page.unroute('**/api/sync');
  await page.reload();
  expect(JSON.parse(await download(page, 'export-records')).matches).toHaveLength(2);
  await expect(page.getByTestId('transfer-outcome')).toHaveCount(0);
});
