import { expect } from '@playwright/test';
import { chooseFromMenu } from './scoreboard';

/** Opens the invitation on an Analysis Court and returns its code, which is for the far end. */
export async function openInvitation(page) {
  await chooseFromMenu(page, 'open-invite');
  return page.getByTestId('invite-code').innerText();
}

export async function closeInvitation(page) {
  await page.keyboard.press('Escape');
  await expect(page.getByTestId('invite-sheet')).toBeHidden();
}

export async function enterCode(page, code) {
  await page.getByTestId('assist-code').fill(code);
  await page.getByTestId('join').click();
}

export async function joinAsAssistant(page, code) {
  await page.goto(`/assist?code=${code}`);
  await expect(page.getByTestId('court-ground')).toBeVisible();
}

/** Lets a test cut a phone off from the relay, as a lost signal would. Call it before the page loads. */
export async function signalOf(page) {
  const open = new Set();
  let isUp = true;
  await page.routeWebSocket(/\/api\/assist/, (socket) => {
    // An unreadable greeting fails the attempt at once, where a bare close would be waited out.
    if (!isUp) return socket.send('?');
    open.add(socket).add(socket.connectToServer());
  });
  return {
    async drop() {
      isUp = false;
      await Promise.all([...open].map((socket) => socket.close().catch(() => {})));
      open.clear();
    },
    restore: () => void (isUp = true),
  };
}
