import sharp from 'sharp';
import { expect, test } from './support/fixtures';
import { play, startMatch } from './support/scoreboard';
import { screenshot } from './support/screenshots';

const linear = (channel) => (channel <= 10 ? channel / 3294 : ((channel / 255 + 0.055) / 1.055) ** 2.4);

/** The box of the pixels that stand out from the background by 7:1 or more. */
async function measureInk(page, testId) {
  const image = sharp(await page.getByTestId(testId).screenshot())
    .removeAlpha()
    .raw();
  const { data, info } = await image.toBuffer({ resolveWithObject: true });
  const luminance = (pixel) =>
    0.2126 * linear(data[pixel * 3]) +
    0.7152 * linear(data[pixel * 3 + 1]) +
    0.0722 * linear(data[pixel * 3 + 2]) +
    0.05;
  const background = luminance(info.width + 1);
  const rows = new Set();
  const columns = new Set();
  for (let pixel = 0; pixel < info.width * info.height; pixel++) {
    const ratio = luminance(pixel) / background;
    if (ratio < 7 && ratio > 1 / 7) continue;
    rows.add(Math.floor(pixel / info.width));
    columns.add(pixel % info.width);
  }
  return {
    height: rows.size,
    isClipped: rows.has(0) || rows.has(info.height - 1) || columns.has(0) || columns.has(info.width - 1),
  };
}

const WINDOWS = [
  { name: 'portrait', width: 390, height: 844, least: 250 },
  { name: 'landscape', width: 844, height: 390, least: 250 },
  { name: 'notched-portrait', width: 390, height: 844, least: 250, insets: { top: 47, bottom: 34 } },
  {
    name: 'notched-landscape',
    width: 844,
    height: 390,
    least: 250,
    insets: { left: 47, right: 47, bottom: 21 },
  },
  { name: 'small', width: 320, height: 568, least: 150 },
  { name: 'tv', width: 1920, height: 1080, least: 680 },
];

for (const { name, width, height, least, insets = {} } of WINDOWS) {
  test(`numerals stand ${least} px or more in a ${name} window, whatever the names`, async ({ page }) => {
    await page.setViewportSize({ width, height });
    await (await page.context().newCDPSession(page)).send('Emulation.setSafeAreaInsetsOverride', { insets });
    await startMatch(page, ['scoring-rally', 'games-3'], {
      a1: 'W'.repeat(30),
      a2: '🏓'.repeat(30),
      b1: 'น้ำผึ้ง',
      b2: 'น้ำผึ้ง',
    });
    await play(page, 'AB'.repeat(9) + 'A');
    const panel = await page.getByTestId('panel-a').boundingBox();
    expect(panel.x).toBeGreaterThanOrEqual(insets.left ?? 0);
    expect(panel.y).toBeGreaterThanOrEqual((insets.top ?? 0) + 40);

    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme);
      const [ten, nine, call] = [
        await measureInk(page, 'score-a'),
        await measureInk(page, 'score-b'),
        await measureInk(page, 'call'),
      ];
      console.log(`${name}, ${colorScheme}: digits ${ten.height} px, call ${call.height} px`);
      expect(Math.min(ten.height, nine.height)).toBeGreaterThanOrEqual(least);
      expect(Math.abs(ten.height - nine.height)).toBeLessThanOrEqual(2);
      expect(call.height).toBeGreaterThanOrEqual(40);
      expect([ten.isClipped, nine.isClipped, call.isClipped]).toEqual([false, false, false]);
      await screenshot(page, `scoreboard-${name}-${colorScheme}`);
    }
  });
}
