import { SAME_RALLY_MS } from '@pickleball/core/relay/remote';
import { syncRequest } from '../server/src/replica/testing/records';
import { expectAccessible } from './support/accessibility';
import { enterCode } from './support/assistant';
import { watchDevice } from './support/device';
import { expect, signIn, test } from './support/members';
import { expectLive, lossySignalOf, pair, shareLink } from './support/relay';
import { chooseFromMenu, expectServe, firstPanel, play, startMatch } from './support/scoreboard';
import { doubleTap } from './support/taps';

test.describe.configure({ timeout: 180_000 });

const NAMES = { a1: 'Aki', a2: 'Ben', b1: 'Cho', b2: 'Dao' };

test('a second phone scores a best of three, and a display follows through cuts, reloads and a server restart', async ({
  page: board,
  newDevice,
  server,
}) => {
  const [remote, display] = [await newDevice(), await newDevice()];
  const remoteLoses = await lossySignalOf(remote);
  const displayLoses = await lossySignalOf(display);
  async function expectEverywhere(call) {
    for (const page of [board, remote, display]) await expectLive(page, call);
  }
  await watchDevice(board);
  await startMatch(board, ['games-3'], NAMES);
  await pair(board, remote, 'remote');
  await pair(board, display, 'display');

  await play(remote, 'AAB');
  await remote.getByTestId('undo').click();
  await expectEverywhere('2-0-2');
  await expectServe(display, '2-0-2', 'Aki', 'R');

  await test.step('a tap that is lost is kept through a reload', async () => {
    remoteLoses.sent = true;
    await play(remote, 'A');
    await remote.reload();
    await expect(remote.getByTestId('link-down')).toContainText('Not scoring');
    await expect(remote.getByTestId('unsent')).toContainText('1');
    await remote.getByTestId('panel-b').click({ force: true });
    remoteLoses.sent = false;
    await expectEverywhere('3-0-2');
  });

  await test.step('a tap that is repeated to a reloaded recorder counts once, and a cut display says so', async () => {
    remoteLoses.received = displayLoses.received = true;
    await play(remote, 'A');
    await expectServe(board, '4-0-2');
    await board.reload();
    await expect(display.getByTestId('link-down')).toContainText('Not live');
    remoteLoses.received = displayLoses.received = false;
    await expectEverywhere('4-0-2');
  });

  await test.step('the board scores on while the server is away', async () => {
    await server.halt();
    try {
      for (const page of [remote, display]) await expect(page.getByTestId('link-down')).toBeVisible();
      await board.waitForTimeout(SAME_RALLY_MS);
      await play(board, 'A');
      await expectServe(board, '5-0-2');
      await board.waitForTimeout(SAME_RALLY_MS);
    } finally {
      await server.resume();
    }
    await expectEverywhere('5-0-2');
  });

  await play(remote, 'A'.repeat(6));
  for (const winners of ['B'.repeat(11), 'A'.repeat(11)]) {
    for (const page of [board, display]) await expect(page.getByTestId('game-result')).toBeVisible();
    await remote.getByTestId('next-game').click();
    await play(remote, winners);
  }
  await expect(board.getByTestId('match-summary')).toBeVisible();
  await expect(display.getByTestId('game-result')).toContainText(/Aki.*11-0\s*0-11\s*11-0/);

  expect(await board.evaluate(() => window.device.locks)).toBe(1);
  await doubleTap(remote.getByTestId('rematch'));
  await expectEverywhere('0-0-2');
  await play(remote, 'A');
  await expectEverywhere('1-0-2');
});

test('a display joins by code, only shows, mirrors, and stops when the recorder ends its link', async ({
  page: board,
  context,
}) => {
  await startMatch(board, [], NAMES);
  const { code, link } = await shareLink(board, 'display');
  // A second window of the recorder's own browser, as on a laptop with a TV attached.
  const display = await context.newPage();
  await display.goto('/assist');
  await enterCode(display, code.toLowerCase());
  await expect(display).toHaveURL(link);
  await expectLive(display, '0-0-2');
  await expectAccessible(display);

  await display.getByTestId('panel-b').click({ force: true });
  await expect(display.getByTestId('undo')).toBeHidden();
  await play(board, 'A');
  await expectLive(display, '1-0-2');

  await display.getByTestId('mirror').click();
  await expect.poll(() => firstPanel(display)).toBe('B');
  await display.reload();
  await expectLive(display, '1-0-2');
  expect(await firstPanel(display)).toBe('B');

  await chooseFromMenu(board, 'open-display');
  await expect(board.getByTestId('display-sheet')).toContainText("players' names");
  await expect(board.getByTestId('display-link')).toHaveText(link);
  await board.getByTestId('end-display').click();
  await expect(display.getByText('This link has ended')).toBeVisible();
  await expect(display.getByText('Aki')).toHaveCount(0);
});

test('one rally tapped on both phones counts once', async ({ page: board, newDevice }) => {
  const remote = await newDevice();
  const setTime = (time) => Promise.all([board, remote].map((page) => page.clock.setFixedTime(time)));
  const start = Date.now();
  await setTime(start);
  await startMatch(board);
  await pair(board, remote, 'remote');

  await play(remote, 'A');
  await expectServe(board, '1-0-2');
  await play(board, 'A');
  await expect(board.getByText('Already scored on the other phone')).toBeVisible();

  await play(board, 'B');
  await expect(board.getByText('A tap did not count')).toBeVisible();

  await setTime(start + SAME_RALLY_MS);
  await play(board, 'A');
  await expectServe(remote, '2-0-2');
  await play(remote, 'A');
  await expect(remote.getByText('Already scored on the other phone')).toBeVisible();
  for (const page of [remote, board]) await expectServe(page, '2-0-2');

  await setTime(start + 2 * SAME_RALLY_MS);
  await play(board, 'A');
  await expectServe(remote, '3-0-2');
  await play(remote, 'B');
  await expect(remote.getByText('A tap did not count')).toBeVisible();
  for (const page of [remote, board]) await expectServe(page, '3-0-2');
});

test("a member's second device follows live until it takes over, and no copy is made", async ({
  page: phone,
  newDevice,
}) => {
  const member = await signIn(phone, 'Mika');
  const ralliesOnServer = async () =>
    (await member.post('/api/sync', syncRequest())).body.changes.map(({ content }) => content.log.length);
  await startMatch(phone);
  await expect.poll(ralliesOnServer).toEqual([0]);
  const tablet = await newDevice();
  await signIn(tablet, member);
  await tablet.goto(phone.url());
  await expectLive(tablet, '0-0-2');
  await tablet.getByTestId('panel-b').click({ force: true });
  await play(phone, 'AA');
  await expectLive(tablet, '2-0-2');

  await tablet.getByTestId('take-over').click();
  await expect(tablet.getByTestId('match-menu')).toBeVisible();
  await play(tablet, 'A');
  await expect(phone.getByTestId('followed-match')).toBeVisible();
  await expectLive(phone, '3-0-2');
  await expect.poll(ralliesOnServer).toEqual([3]);

  await test.step('a recorder that dies leaves the rally that only its follower saw', async () => {
    await tablet.route('**/api/sync', (route) => route.abort());
    await play(tablet, 'A');
    await expectLive(phone, '4-0-2');
    await tablet.context().setOffline(true);
    await tablet.close();
    await expect(phone.getByTestId('link-down')).toBeVisible();
    await phone.getByTestId('take-over').click();
    await phone.getByTestId('dialog-confirm').click();
    await expect(phone.getByTestId('match-menu')).toBeVisible();
    await play(phone, 'A');
    await expect.poll(ralliesOnServer).toEqual([5]);
  });
});
