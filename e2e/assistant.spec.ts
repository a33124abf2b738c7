import { expectAccessible } from './support/accessibility';
import {
  doubleTapCourt,
  expectCaption,
  SPOTS,
  startAnalysis,
  storedRallies,
  tapCourt,
  topOf,
} from './support/analysis';
import { closeInvitation, enterCode, joinAsAssistant, openInvitation, signalOf } from './support/assistant';
import { test as base, expect } from './support/fixtures';
import { chooseFromMenu, expectServe, play, startMatch } from './support/scoreboard';
import { screenshot } from './support/screenshots';

/** `page` is the recorder, and `assistant` a second phone that shares nothing with it. */
const test = base.extend({
  assistant: async ({ browser, baseURL }, use) => {
    const context = await browser.newContext({ baseURL, viewport: { width: 360, height: 740 } });
    const page = await context.newPage();
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    await use(page);
    await context.close();
    expect(errors).toEqual([]);
  },
});

const fullWidth = (code) =>
  code.toLowerCase().replace(/./g, (each) => String.fromCharCode(each.charCodeAt(0) + 0xfee0));

test('acceptance 10: a second phone enters the code, joins with its side nearest, and its taps reach the rally', async ({
  page,
  assistant,
}) => {
  await startAnalysis(page);
  const code = await openInvitation(page);
  expect(code).toMatch(/^[A-Z2-9]{6}$/);
  await expect(page.getByTestId('code-clock')).toHaveText(/(10:00|9:\d\d)$/);
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.getByTestId('copy-code').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(code);
  await screenshot(page, 'assistant-invite');
  await expectAccessible(page);

  await assistant.goto('/assist');
  await enterCode(assistant, 'abc');
  await expect(assistant.getByRole('alert')).toHaveText(/6 letters/);
  await screenshot(assistant, 'assistant-join');
  await expectAccessible(assistant);
  await enterCode(assistant, fullWidth(code));
  await expect(page.getByTestId('assistant-at-1')).toHaveText(/Far end.*Browser · Connected/);
  await screenshot(page, 'assistant-joined');
  await closeInvitation(page);

  // B1 is at the top for the recorder, and at the bottom for the assistant.
  expect(await topOf(page, 2)).toBeLessThan(await topOf(page, 0));
  expect(await topOf(assistant, 2)).toBeGreaterThan(await topOf(assistant, 0));
  await tapCourt(assistant, SPOTS.nearRight);
  await tapCourt(assistant, SPOTS.farBaseline);
  await expectCaption(page, 'Shot 2: B1');
  await tapCourt(page, SPOTS.nearLeft);
  await expectCaption(assistant, 'Shot 3: A2');
  await screenshot(assistant, 'assistant-court');
  await expectAccessible(assistant);
  await doubleTapCourt(assistant, SPOTS.farKitchen);
  for (const phone of [page, assistant]) await expectServe(phone, '1-0-2');
  await expect.poll(() => storedRallies(page)).toEqual(['A winner: serve hit* hit land*']);

  // The side is the end, so after the switch it is A who stands nearest the assistant.
  await page.getByTestId('undo').click();
  await play(page, 'AAAAAA');
  await expectServe(assistant, '6-0-2');
  expect(await topOf(assistant, 0)).toBeGreaterThan(await topOf(assistant, 2));

  await page.getByTestId('assistant-connected').click();
  await page.getByTestId('remove-assistant-1').click();
  await expect(assistant.getByRole('alert')).toHaveText(/link has ended/);
  await enterCode(assistant, code);
  await expect(assistant.getByRole('alert')).toHaveText('Code expired');
});

test(`with the assistant's clock five minutes off, drops, reloads and a shared ending lose and double nothing`, async ({
  page,
  assistant,
}) => {
  await assistant.addInitScript((skew) => {
    const now = Date.now;
    Date.now = () => now() + skew;
  }, -5 * 60_000);
  const signals = { recorder: await signalOf(page), assistant: await signalOf(assistant) };
  await startAnalysis(page);
  await joinAsAssistant(assistant, await openInvitation(page));
  await closeInvitation(page);

  // The assistant drops and reloads. Its return arrives after the third shot, and is put before it.
  await signals.assistant.drop();
  await tapCourt(assistant, SPOTS.farBaseline);
  await assistant.reload();
  await expectCaption(assistant, 'Shot 2: B1');
  await expect(assistant.getByTestId('link-down')).toBeVisible();
  await tapCourt(page, SPOTS.nearRight);
  signals.assistant.restore();
  for (const phone of [page, assistant]) await expectCaption(phone, 'Shot 3: A1');

  // The recorder drops and reloads.
  await signals.recorder.drop();
  await tapCourt(assistant, SPOTS.farKitchen);
  await page.reload();
  await tapCourt(page, SPOTS.nearLeft);
  signals.recorder.restore();
  for (const phone of [page, assistant]) await expectCaption(phone, 'Shot 5: A2');

  // Both end the rally, and the assistant's last hit and its landing arrive once it is scored.
  await signals.assistant.drop();
  await tapCourt(assistant, SPOTS.farBox);
  await page.reload();
  await tapCourt(page, SPOTS.nearRight);
  await doubleTapCourt(assistant, SPOTS.tape);
  await doubleTapCourt(page, SPOTS.tape);
  await page.getByTestId('rally-to-b').click();
  await expectServe(page, '0-0-1');
  signals.assistant.restore();
  await expectServe(assistant, '0-0-1');
  await expect
    .poll(() => assistant.evaluate(() => JSON.parse(localStorage.getItem('assistant/link')).outbox))
    .toEqual([]);
  await expect.poll(() => storedRallies(page)).toEqual(['B net: serve hit* hit hit* hit hit* hit land*']);
  await expectCaption(page, 'Last rally: net');
});

test('in a cut the recorder is asked, later taps join their own rally, and a wrong answer is mended', async ({
  page,
  assistant,
}) => {
  const signal = await signalOf(assistant);
  await startAnalysis(page);
  await joinAsAssistant(assistant, await openInvitation(page));
  await closeInvitation(page);
  await play(page, 'AA');
  await expectServe(assistant, '2-0-2');
  await expect(page.getByTestId('half-1-covered')).toBeVisible();

  await signal.drop();
  await tapCourt(assistant, SPOTS.farBaseline);
  await tapCourt(page, SPOTS.nearRight);
  await assistant.getByTestId('mark-bounce').click();
  await tapCourt(assistant, SPOTS.farKitchen);
  await tapCourt(assistant, SPOTS.farBox);
  await expectCaption(assistant, 'Taps waiting to be sent: 3');
  await doubleTapCourt(page, SPOTS.beyondNearBaseline);
  await expect(page.getByTestId('rally-question')).toBeVisible();
  await expect(page.getByTestId('assistant-away')).toContainText('Far end');
  await expectServe(page, '2-0-2');
  await expectAccessible(page);
  await page.getByTestId('rally-to-b').click();
  await expectServe(page, '0-2-1');

  await tapCourt(assistant, SPOTS.farBaseline);
  signal.restore();
  await expect(page.getByTestId('dispute')).toContainText('A1 / A2 won the rally at 2-0-2');
  await expectServe(page, '0-2-1');
  await page.reload();
  await page.getByTestId('mend-result').click();
  for (const phone of [page, assistant]) await expectServe(phone, '3-0-2');
  await expectCaption(page, 'Shot 2: B2');
  await expect.poll(() => storedRallies(page)).toContain('A out: serve hit* hit bounce* hit* land');
});

test("late taps that would move a game's end lead to the correction sheet", async ({ page, assistant }) => {
  const signal = await signalOf(assistant);
  await startAnalysis(page, ['games-3']);
  await joinAsAssistant(assistant, await openInvitation(page));
  await closeInvitation(page);
  await play(page, 'A'.repeat(10));
  await expectServe(assistant, '10-0-2');

  await signal.drop();
  await tapCourt(assistant, SPOTS.farBaseline);
  await tapCourt(page, SPOTS.nearRight);
  await doubleTapCourt(page, SPOTS.tape);
  await page.getByTestId('rally-to-a').click();
  await page.getByTestId('next-game').click();
  await play(page, 'BBB');
  signal.restore();
  await expect(page.getByTestId('dispute')).toContainText('changes when a game ended');
  await expect(page.getByTestId('mend-result')).toHaveCount(0);
  await page.getByTestId('correct-result').click();
  await expect(page.getByTestId('correct-preview')).toContainText('11–0 · 3-0-2');
  await page.getByTestId('correct-apply').click();
  await expect(page.getByTestId('dispute')).toHaveCount(0);
});

test('score mode offers to switch, and the QR code is read by the decoder that the app serves itself', async ({
  page,
  assistant,
}) => {
  await startMatch(page);
  await play(page, 'A');
  await chooseFromMenu(page, 'open-invite');
  await page.getByTestId('switch-to-analysis').click();
  await expect(page.getByTestId('qr-code').locator('svg')).toBeVisible();
  const picture = (await page.getByTestId('qr-code').screenshot()).toString('base64');

  const requests = [];
  assistant.on('request', (request) => requests.push(request.url()));
  await assistant.goto('/assist');
  await assistant.getByTestId('scan').click();
  await expect(assistant.getByTestId('no-camera')).toBeVisible();
  await expect(assistant.getByTestId('assist-code')).toBeEditable();
  expect(requests.filter((url) => url.endsWith('.wasm'))).toEqual([]);

  // A camera that is pointed at the recorder's screen.
  await assistant.addInitScript((png) => {
    navigator.mediaDevices.getUserMedia = async () => {
      const image = Object.assign(new Image(), { src: `data:image/png;base64,${png}` });
      await image.decode();
      const canvas = Object.assign(document.createElement('canvas'), { width: 400, height: 400 });
      setInterval(() => canvas.getContext('2d').drawImage(image, 0, 0, 400, 400), 100);
      return canvas.captureStream();
    };
  }, picture);
  await assistant.reload();
  await assistant.getByTestId('scan').click();
  await expectServe(assistant, '1-0-2');
  const { origin } = new URL(page.url());
  expect(requests).toContain(`${origin}/zxing_reader.wasm`);
  expect(requests.filter((url) => url.startsWith('http') && !url.startsWith(origin))).toEqual([]);
  expect(await (await page.request.get('/sw.js')).text()).not.toContain('zxing_reader.wasm');

  await assistant.getByTestId('leave').click();
  await assistant.getByTestId('dialog-confirm').click();
  await expect(assistant.getByTestId('assistant-join')).toBeVisible();
  await expect(page.getByTestId('new-code')).toBeVisible();
});

test('after an outdated link, the code that was typed survives a reload', async ({ page, assistant }) => {
  await startAnalysis(page);
  const outdated = await openInvitation(page);
  await page.getByTestId('new-code').click();
  await expect(page.getByTestId('invite-code')).not.toHaveText(outdated);
  await assistant.goto(`/assist?code=${outdated}`);
  await expect(assistant.getByRole('alert')).toHaveText('Code expired');
  await enterCode(assistant, await page.getByTestId('invite-code').innerText());
  await expectServe(assistant, '0-0-2');
  await assistant.reload();
  await expect(assistant.getByTestId('link-up')).toBeVisible();
});
