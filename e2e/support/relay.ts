import { expect } from '@playwright/test';
import { chooseFromMenu } from './scoreboard';

/** Returns the link from the remote's or the display's sheet, and closes the sheet. */
export async function shareLink(page, role: 'remote' | 'display') {
  await chooseFromMenu(page, `open-${role}`);
  const link = await page.getByTestId(`${role}-link`).innerText();
  const code = await page.getByTestId('invite-code').innerText();
  await page.keyboard.press('Escape');
  await expect(page.getByTestId(`${role}-sheet`)).toBeHidden();
  return { link, code };
}

export async function expectLive(page, call?: string) {
  await expect(page.getByTestId('call')).toHaveText(call ?? /\d/);
  await expect(page.getByTestId('link-down')).toBeHidden();
}

export async function pair(recorder, page, role: 'remote' | 'display') {
  await page.goto((await shareLink(recorder, role)).link);
  await expectLive(page);
}

/** Lets a test lose a device's messages with nobody told, as a poor signal does. Call it before the page loads. */
export async function lossySignalOf(page) {
  const loses = { sent: false, received: false };
  await page.routeWebSocket(/\/api\/assist/, (socket) => {
    const server = socket.connectToServer();
    const isEvent = (message) => String(message).startsWith('42');
    socket.onMessage((message) => (loses.sent && isEvent(message)) || server.send(message));
    server.onMessage((message) => (loses.received && isEvent(message)) || socket.send(message));
  });
  return loses;
}

/** Moves the scoring of a member's match to this device, whether or not the other one answers. */
export async function takeOver(page) {
  await page.getByTestId('take-over').click();
  const [question, menu] = [page.getByTestId('dialog-confirm'), page.getByTestId('match-menu')];
  await expect(question.or(menu)).toBeVisible();
  if (await question.isVisible()) await question.click();
  await expect(menu).toBeVisible();
}
