import { toVersion } from '@pickleball/core/replica/formats';
import { storedHistory } from '../bench/support/matches';
import { newSession, syncRequest } from '../server/src/replica/testing/records';
import { expectAccessible } from './support/accessibility';
import { signalOf } from './support/assistant';
import { expect, signIn, signOut, test } from './support/members';
import { takeOver } from './support/relay';
import { expectServe, play, startMatch } from './support/scoreboard';
import { enterScore, startSession } from './support/sessions';
import { bringToFront, expectSyncStates } from './support/sync';
import { storedKeys } from './support/storage';

const HOUR_MS = 3_600_000;

test.describe.configure({ timeout: 240_000 });

async function heldByServer(member) {
  const { changes } = (await member.post('/api/sync', syncRequest())).body;
  return changes.filter(({ content }) => content !== null);
}

/** Waits until the server holds matches with exactly these numbers of rallies. */
function expectOnServer(member, rallyCounts: number[]) {
  const counts = async () =>
    (await heldByServer(member)).flatMap(({ content }) => content.log?.length ?? []).sort();
  return expect.poll(counts).toEqual(rallyCounts);
}

test('a guest’s records move to the account, and undo and delete reach a second browser', async ({
  page: phone,
  newDevice,
}) => {
  await startSession(phone, ['Aki', 'Ben', 'Cho', 'Dao']);
  await startMatch(phone);
  await play(phone, 'AAA');
  const matchUrl = phone.url();
  await phone.goto('/');
  await expectSyncStates(phone, ['local']);

  const member = await signIn(phone, 'Mika');
  await phone.getByTestId('tab-score').click();
  await expectSyncStates(phone, ['synced']);
  const laptop = await newDevice();
  await signIn(laptop, member);
  await laptop.getByTestId('tab-sessions').click();
  await expect(laptop.getByTestId('session-card')).toHaveCount(1);

  // Without the relay, so that only sync can carry the changes.
  await (await signalOf(phone)).drop();
  await Promise.all([phone, laptop].map((page) => page.goto(matchUrl)));
  await expectServe(laptop, '3-0-2');
  await takeOver(laptop);
  await laptop.getByTestId('undo').click();
  // Nothing is done on the phone: its poll brings the change.
  await expect(phone.getByTestId('call')).toHaveText('2-0-2', { timeout: 60_000 });
  await takeOver(phone);
  await play(phone, 'B');
  await expectOnServer(member, [3]);
  await bringToFront(laptop);
  await expectServe(laptop, '0-2-1');

  await phone.goto('/match');
  await phone.getByTestId('delete-match').click();
  await expect(phone.getByRole('dialog')).toContainText('A1 / A2 – B1 / B2');
  await phone.getByTestId('dialog-confirm').click();
  await expectOnServer(member, []);
  await bringToFront(laptop);
  await expect(laptop.getByTestId('record-missing')).toBeVisible();
});

test('a board that is only watched on a second browser follows it and changes nothing', async ({
  page: phone,
  newDevice,
}) => {
  const member = await signIn(phone, 'Mika');
  await startSession(phone, ['Aki', 'Ben', 'Cho', 'Dao']);
  const boardUrl = phone.url();
  await phone.getByTestId('score-live').click();
  await expectOnServer(member, [0]);
  const laptop = await newDevice();
  await signIn(laptop, member);
  const uploads = [];
  laptop.on('request', (request) => {
    if (request.url().endsWith('/api/sync')) uploads.push(...request.postDataJSON().uploads);
  });
  await laptop.goto(boardUrl);
  await expect(laptop.getByTestId('session-board')).toBeVisible();

  await play(phone, 'A'.repeat(11));
  await expectOnServer(member, [11]);
  await bringToFront(laptop);
  await expect(laptop.getByTestId('points')).toHaveText(['11', '0']);
  await Promise.all([laptop.waitForResponse('**/api/sync'), bringToFront(laptop)]);
  expect(uploads).toEqual([]);
});

test('two courts scored on two browsers both count', async ({ page: phone, newDevice }) => {
  const member = await signIn(phone, 'Mika');
  const courts = [1, 2].map((court) => ({ court, teamA: [`a${court}`], teamB: [`b${court}`] }));
  const roster = ['a1', 'b1', 'a2', 'b2'].map((id) => ({ id, name: id, active: true }));
  const session = newSession({ courts: 2, roster, rounds: [{ number: 1, courts, resting: [] }] });
  await member.post('/api/sync', syncRequest([{ ...toVersion('session', session), base: 0 }]));
  const pages = [phone, await newDevice({ storageState: await phone.context().storageState() })];
  for (const page of pages) {
    await page.goto(`/session/${session.id}`);
    await expect(page.getByTestId('session-board')).toBeVisible();
    await page.route('**/api/sync', (route) => route.abort());
  }

  for (const [index, page] of pages.entries())
    await enterScore(
      page,
      page.getByTestId('current-round').getByTestId(`game-${index + 1}`),
      '11',
      String(index + 1),
    );
  for (const page of pages) await page.unroute('**/api/sync');
  for (const page of [...pages, phone])
    await Promise.all([page.waitForResponse('**/api/sync'), bringToFront(page)]);
  for (const page of pages) await expect(page.getByTestId('points')).toHaveText(['11', '1', '11', '2']);
  expect(await heldByServer(member)).toHaveLength(1);
});

for (const [clock, error, later] of [
  ['fast', HOUR_MS, 'laptop'],
  ['slow', -HOUR_MS, 'phone'],
] as const)
  test(`both edit offline with the phone’s clock an hour ${clock}: the later edit wins and the other is kept`, async ({
    page: phone,
    newDevice,
  }) => {
    await phone.addInitScript((by) => {
      const now = Date.now;
      Date.now = () => now() + by;
    }, error);
    await (await signalOf(phone)).drop();
    const member = await signIn(phone, 'Mika');
    await startMatch(phone);
    await play(phone, 'A');
    await expectOnServer(member, [1]);
    const laptop = await newDevice();
    await signIn(laptop, member);
    await laptop.getByTestId('tab-score').click();
    await laptop.getByTestId('match-card').click();
    await expectServe(laptop, '1-0-2');

    const [first, second] = later === 'phone' ? [laptop, phone] : [phone, laptop];
    for (const page of [first, second]) await page.context().setOffline(true);
    await expect(laptop.getByTestId('link-down')).toBeVisible();
    await takeOver(laptop);
    await play(first, 'A');
    await first.goBack();
    await expectSyncStates(first, ['pending']);
    await play(second, 'AAAAB');
    await second.context().setOffline(false);
    await expectOnServer(member, [6]);
    await first.context().setOffline(false);

    await expectSyncStates(first, ['synced', 'synced', 'copy']);
    await expectAccessible(first);
    const isCopy = first.getByTestId('sync-copy');
    await first.getByTestId('match-card').filter({ hasNot: isCopy }).click();
    await expectServe(first, '0-5-1');
    await bringToFront(second);
    await expectServe(second, '0-5-1');
    await second.goBack();
    await second.getByTestId('match-card').filter({ hasText: 'Conflict copy' }).click();
    await expectServe(second, '2-0-2');
  });

test('the next member sees and uploads nothing of the first, who loses nothing', async ({ page }) => {
  const first = await signIn(page, 'Mika');
  await page.route('**/api/sync', (route) => route.abort());
  await startMatch(page, [], { a1: 'Private name' });
  await play(page, 'AA');
  const matchUrl = page.url();
  await page.goto('/');
  await expectSyncStates(page, ['pending']);
  await signOut(page);
  await page.getByTestId('tab-score').click();
  await expect(page.getByText('No matches yet')).toBeVisible();
  await page.unroute('**/api/sync');

  const second = await signIn(page, 'Noor');
  await startMatch(page);
  await expectOnServer(second, [0]);
  await page.goto(matchUrl);
  await expect(page.getByTestId('record-missing')).toBeVisible();
  await page.goto('/match');
  await expectSyncStates(page, ['synced']);
  await expect(page.getByText('Private name')).toHaveCount(0);
  await signOut(page);

  await expectOnServer(await signIn(page, first), [2]);
  await page.getByTestId('tab-score').click();
  await expectSyncStates(page, ['synced']);
  await expect(page.getByTestId('match-card')).toContainText('Private name');
});

test('with two tabs open, 1,000 guest matches move to the account once', async ({ page, context }) => {
  await page.goto('/health');
  await page.evaluate((items) => {
    for (const { name, value } of items) localStorage.setItem(name, value);
  }, storedHistory(1000));
  const other = await context.newPage();
  await other.goto('/');
  await expectSyncStates(other, ['local', 'local', 'local']);

  const member = await signIn(page, 'Mika');
  const latest = async () => (await member.post('/api/sync', syncRequest())).body.latest;
  await expect.poll(latest, { timeout: 90_000 }).toBe(1000);
  await expectSyncStates(other, ['synced', 'synced', 'synced']);
  const count = async (prefix) => (await storedKeys(page, prefix)).length;
  expect([await count('guest/match/'), await count(`${member.id}/match/`)]).toEqual([0, 1000]);
  expect(await latest()).toBe(1000);
});
