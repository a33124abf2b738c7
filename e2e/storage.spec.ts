import fs from 'node:fs';
import { storedRallies } from './support/analysis';
import { expect, signIn, test } from './support/members';
import { expectServe, play, startMatch } from './support/scoreboard';
import {
  limitRecordWrites,
  putRecordEntries,
  storedItems,
  storedKeys,
  watchPersistence,
} from './support/storage';
import { expectSyncStates } from './support/sync';

// Never edit this: release 1.0 left it in a browser, beside what its screens then showed.
const RELEASED = JSON.parse(
  fs.readFileSync(new URL('fixtures/browser-format-1.json', import.meta.url), 'utf8'),
);

async function restoreReleasedBrowser(page) {
  await page.goto('/health');
  await page.evaluate((items) => Object.assign(localStorage, items), RELEASED.localStorage);
}

/** Adds copies of its finished match until not a character is left. Resolves to the keys of all matches. */
async function restoreFullBrowser(page) {
  await restoreReleasedBrowser(page);
  return page.evaluate((id) => {
    const entries = Object.entries(localStorage).filter(([key]) => key.endsWith(id));
    // Padded, so that a few hundred fill it.
    for (let padding = 2 ** 13; padding >= 1;) {
      const copy = crypto.randomUUID();
      try {
        for (const [key, text] of entries)
          localStorage.setItem(key.replace(id, copy), text.replace(id, copy) + ' '.repeat(padding));
      } catch {
        padding /= 2;
      }
    }
    try {
      for (let filler = ''; ; filler += 'x') localStorage.setItem('x', filler);
    } catch {
      return Object.keys(localStorage)
        .filter((key) => key.startsWith('guest/match/'))
        .sort();
    }
  }, RELEASED.finished.split('/').at(-1));
}

const looseKeys = (page) =>
  page.evaluate(() => Object.keys(localStorage).filter((key) => /\/(match|session)[/-]/.test(key)));

test('a browser that release 1.0 filled opens whole', async ({ page }) => {
  await restoreReleasedBrowser(page);
  for (const [path, call] of Object.entries(RELEASED.calls.guest)) {
    await page.goto(path);
    await expectServe(page, call);
    if (path === RELEASED.analysis.path) expect(await storedRallies(page)).toEqual(RELEASED.analysis.rallies);
  }
  await page.goto(RELEASED.finished);
  await expect(page.getByTestId('match-summary')).toContainText('สมชาย');
  await page.goto(RELEASED.session);
  await page.getByTestId('score-live').click();
  await expect(page.getByTestId('score-a')).toHaveText('11');
  await page.goto('/match');
  await expectSyncStates(page, Array(5).fill('local'));
  expect(await looseKeys(page)).toEqual([]);

  // The member who had signed out is back, with the guest's matches and one of their own still to upload.
  await page.evaluate((user) => localStorage.setItem('account.user', JSON.stringify(user)), RELEASED.user);
  await page.reload();
  await expectSyncStates(page, ['synced', ...Array(6).fill('pending')]);
  for (const [path, call] of Object.entries(RELEASED.calls.member)) {
    await page.goto(path);
    await expectServe(page, call);
  }
});

test('a full localStorage moves without loss, though the move is cut short and two tabs then finish it', async ({
  page,
  context,
}) => {
  const matchKeys = await restoreFullBrowser(page);
  const cutShort = await context.newPage();
  await cutShort.addInitScript(limitRecordWrites, 300);
  await cutShort.goto(`/match/${matchKeys.at(-1).split('/').at(-1)}`);
  await expect(cutShort.getByTestId(/^(match-summary|call)$/)).toBeVisible();
  expect((await looseKeys(cutShort)).length).toBeGreaterThan(0);
  expect((await looseKeys(cutShort)).length).toBeLessThan(matchKeys.length);
  await cutShort.close();

  const tabs = [page, await context.newPage()];
  await Promise.all(tabs.map((tab) => tab.goto('/')));
  for (const tab of tabs) await expect(tab.getByTestId('match-card')).toHaveCount(7);
  expect(await looseKeys(page)).toEqual([]);
  expect(await storedKeys(page, 'guest/match/')).toEqual(matchKeys);
  expect(await storedKeys(page, 'guest/match-listed/')).toHaveLength(matchKeys.length);
});

test('a rally survives its tab closing before IndexedDB has it', async ({ context }) => {
  const tab = await context.newPage();
  await startMatch(tab);
  await play(tab, 'A');
  await tab.evaluate(() => void (IDBTransaction.prototype.commit = IDBTransaction.prototype.abort));
  await play(tab, 'A');
  await tab.close();
  const next = await context.newPage();
  await next.goto(tab.url());
  await expectServe(next, '2-0-2');
});

test('a damaged record is kept, named and harms no other', async ({ page }) => {
  await startMatch(page);
  const id = page.url().split('/').at(-1);
  await startMatch(page);
  await play(page, 'AA');
  await putRecordEntries(page, [[`guest/match/${id}`, '{"cut']]);
  await page.goto(`/match/${id}`);
  await expect(page.getByTestId('record-damaged')).toBeVisible();
  await page.goto('/');
  await expect(page.getByTestId('damaged-notice')).toContainText('1 saved record');
  await page.getByTestId('match-card').click();
  await expectServe(page, '2-0-2');
  expect((await storedItems(page))[`guest/match/${id}`]).toBe('{"cut');

  await putRecordEntries(page, [[`guest/match/${id}`, '{"format":3}']]);
  await page.goto(`/match/${id}`);
  await expect(page.getByTestId('record-newer')).toContainText('Update the app');
});

test('a full store says so, scoring goes on, and nothing is lost by a reload or once there is room', async ({
  page,
}) => {
  await page.addInitScript(limitRecordWrites, 0);
  await startMatch(page);
  await play(page, 'AA');
  await expect(page.getByTestId('unsaved')).toBeVisible();
  await page.reload();
  await play(page, 'A');
  await expect(page.getByTestId('unsaved')).toBeVisible();
  await page.evaluate('room = Infinity');
  await play(page, 'A');
  await expect(page.getByTestId('unsaved')).toHaveCount(0);
  await page.reload();
  await expectServe(page, '4-0-2');
});

for (const [first, arrive] of Object.entries({
  'the first match': startMatch,
  'the move from localStorage': (page) => restoreReleasedBrowser(page).then(() => page.goto('/')),
}))
  test(`${first} asks the browser to keep its storage`, async ({ page }) => {
    const hasAsked = await watchPersistence(page);
    await arrive(page);
    await expect.poll(hasAsked).toBe(true);
  });

test('a new device whose first sync fails says so, instead of having no matches', async ({ page }) => {
  await page.route('**/api/sync', (route) => route.abort());
  await signIn(page, 'Mika');
  await page.getByTestId('tab-score').click();
  await expect(page.getByTestId('first-sync-failed')).toBeVisible();
  await expect(page.getByTestId('no-matches')).toHaveCount(0);
  await page.unroute('**/api/sync');
  await page.reload();
  await expect(page.getByTestId('no-matches')).toBeVisible();
});
