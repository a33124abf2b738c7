import { expect, signIn } from '../support/members';
import { expectLive, lossySignalOf } from '../support/relay';
import { chooseFromMenu, play, startMatch } from '../support/scoreboard';
import { tour } from './tour';

tour('second screens', async ({ page, newDevice, shoot }) => {
  const member = await signIn(page);
  await startMatch(page, ['games-3'], { a1: 'Aki', a2: 'Ben', b1: 'Cho', b2: 'Dao' });
  await play(page, 'AAAABBBAA');

  for (const role of ['remote', 'display']) {
    const device = await newDevice();
    const loses = await lossySignalOf(device);
    await chooseFromMenu(page, `open-${role}`);
    await expect(page.getByTestId('qr-code').locator('svg')).toBeVisible();
    await shoot(`${role}-sheet`);
    await device.goto(await page.getByTestId(`${role}-link`).innerText());
    await expectLive(device);
    await shoot(role, device);
    await shoot(`${role}-sheet-joined`);
    await page.getByTestId('close-sheet').click();
    loses.received = true;
    await expect(device.getByTestId('link-down')).toBeVisible();
    await shoot(`${role}-down`, device);
  }

  const second = await newDevice();
  await signIn(second, member);
  await second.goto(page.url());
  await expectLive(second);
  await shoot('followed-match', second);
});
