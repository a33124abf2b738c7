import { LANGUAGES } from '@pickleball/core/common/language';
import { expect, test } from './support/fixtures';
import { groundOf, lookAt, unlikeness } from './support/ink';
import { chooseFromMenu, playByKeys, startMatch } from './support/scoreboard';

const NOTCHED = [
  { width: 390, height: 844, insets: { top: 47, bottom: 34, left: 0, right: 0 } },
  { width: 844, height: 390, insets: { top: 0, bottom: 21, left: 47, right: 47 } },
];
const THEMES = ['light', 'dark', 'sunlight'];
const LONG_NAMES = { a1: 'W'.repeat(30), a2: '🏓'.repeat(30), b1: 'น้ำผึ้ง', b2: 'Christopher' };
/** In a game to 21 this leaves B serving at 10-10-1, a point before the midpoint. */
const TO_TEN_ALL = 'A'.repeat(10) + 'B'.repeat(11);

async function resize(page, { width, height, insets }) {
  await page.setViewportSize({ width, height });
  if (insets)
    await (await page.context().newCDPSession(page)).send('Emulation.setSafeAreaInsetsOverride', { insets });
  await expect
    .poll(async () => {
      const menu = await page.getByTestId('match-menu').boundingBox();
      return [Math.round(width - menu.x - menu.width), menu.y >= (insets?.top ?? 0)];
    })
    .toEqual([insets?.right || 4, true]);
}

async function expectInk(view, leastHeights) {
  for (const [testId, least] of Object.entries(leastHeights)) {
    const { height, top, isClipped } = await view.ink(testId);
    expect(height, testId).toBeGreaterThanOrEqual(least);
    expect(top, `${testId} is clear of the edge`).toBeGreaterThanOrEqual(6);
    expect(isClipped, `${testId} is clipped`).toBe(false);
  }
}

const middleOf = ({ left, right, top, bottom }) => ({ x: (left + right) / 2, y: (top + bottom) / 2 });
const touch = (one, another) =>
  one.left <= another.right + 1 &&
  one.right >= another.left - 1 &&
  one.top <= another.bottom &&
  one.bottom >= another.top;

async function expectServeFromBaseline(page, theme, team, side) {
  const view = await lookAt(page);
  const { boxes } = view;
  const [serving, receiving] = team === 'a' ? ['panel-a', 'panel-b'] : ['panel-b', 'panel-a'];
  await expectInk(view, {
    'score-a': 250,
    'score-b': 250,
    call: 40,
    'server-number': 100,
    'serve-side': 100,
  });

  const darker = groundOf(await view.fromBaseline(receiving)) - groundOf(await view.fromBaseline(serving));
  expect(theme === 'dark' ? -darker : darker).toBeGreaterThan(128);
  for (const part of ['serve-marker', 'server-name'])
    expect([touch(boxes[part], boxes[serving]), touch(boxes[part], boxes[receiving])]).toEqual([true, false]);
  const frame = boxes[serving].top === boxes[receiving].top ? boxes['serve-marker'] : boxes[serving];
  expect(middleOf(boxes['serve-side']).x > middleOf(frame).x ? 'R' : 'L').toBe(side);
  const nameSize = await page.getByTestId('server-name').evaluate((name) => getComputedStyle(name).fontSize);
  expect(parseFloat(nameSize)).toBeGreaterThanOrEqual(24);
  return view;
}

for (const [index, locale] of LANGUAGES.entries())
  test.describe(() => {
    // A theme changes only colours, so the other languages take one each.
    const themes = locale === 'en' ? THEMES : [THEMES[index % THEMES.length]];
    test.use({ locale });

    test(`the whole call reads from the baseline, upright and sideways [${locale}: ${themes}]`, async ({
      page,
    }) => {
      await startMatch(page, ['target-21'], LONG_NAMES);
      await playByKeys(page, TO_TEN_ALL);
      for (const theme of themes) {
        const colorScheme = theme === 'light' ? theme : 'dark';
        await page.emulateMedia({ colorScheme });
        if (theme === 'sunlight') {
          await chooseFromMenu(page, 'sunlight');
          await page.getByTestId('close-sheet').click();
        }
        await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme);
        for (const phone of NOTCHED) {
          await resize(page, phone);
          const first = await expectServeFromBaseline(page, theme, 'b', 'R');
          await playByKeys(page, 'AAB');
          const second = await expectServeFromBaseline(page, theme, 'a', 'L');
          for (const glyph of ['server-number', 'serve-side'])
            expect(
              unlikeness(await first.fromBaseline(glyph), await second.fromBaseline(glyph)),
              glyph,
            ).toBeGreaterThan(0.2);

          // A's second server wins the point that switches ends: 11-10-2, from the right.
          await playByKeys(page, 'A');
          const midpoint = await expectServeFromBaseline(page, theme, 'a', 'R');
          await expectInk(midpoint, { 'clock-digits': 100 });
          expect(midpoint.boxes['ends-banner'].width).toBeGreaterThanOrEqual(
            phone.width - 2 * (phone.insets.left || 4),
          );
          await playByKeys(page, 'UUUU');
        }
      }
    });
  });

for (const phone of NOTCHED)
  test(`clocks and their warning read from the baseline at ${phone.width} px, and hide no game point`, async ({
    page,
  }) => {
    await page.clock.install();
    await startMatch(page, ['games-3']);
    await resize(page, phone);
    await playByKeys(page, 'A'.repeat(10));
    await chooseFromMenu(page, 'timeout-a');
    for (const [clock, seconds] of [
      ['timeout-clock', 60],
      ['break-clock', 120],
    ]) {
      const running = await lookAt(page);
      await page.clock.fastForward((seconds - 15) * 1000);
      await expect(page.getByTestId('clock-digits')).toHaveText(/^(0:)?(1[0-5]|0?\d)$/);
      const warning = await lookAt(page);
      for (const view of [running, warning]) await expectInk(view, { 'clock-digits': 100 });
      expect(
        unlikeness(await running.fromBaseline(clock), await warning.fromBaseline(clock)),
      ).toBeGreaterThan(0.5);
      if (clock === 'break-clock') break;
      await expectInk(warning, { 'score-a': 250, 'score-b': 250, 'server-number': 100, 'serve-side': 100 });
      expect(touch(warning.boxes['stake-a'], warning.boxes[clock])).toBe(false);
      await page.getByTestId('stake-a').click();
    }
  });

test('scores fill any window, at one size for one digit and two', async ({ page }) => {
  await startMatch(page, ['scoring-rally', 'games-3'], LONG_NAMES);
  await playByKeys(page, 'AB'.repeat(9) + 'A');
  for (const [width, height, least, call] of [
    [390, 844, 250, 40],
    [844, 390, 250, 40],
    [320, 568, 150, 40],
    [568, 320, 150, 40],
    [1920, 1080, 680, 80],
  ]) {
    await resize(page, { width, height });
    const view = await lookAt(page);
    await expectInk(view, { 'score-a': least, 'score-b': least, call });
    expect(
      Math.abs((await view.ink('score-a')).height - (await view.ink('score-b')).height),
    ).toBeLessThanOrEqual(2);
  }
});

/** Texts inside the elements that are cut short, with how many ems of each still show. */
function cutTexts(locator) {
  return locator.locator('[dir=auto]').evaluateAll((texts) =>
    texts
      .filter((text) => text.scrollWidth > text.clientWidth + 1)
      .map((text) => ({
        text: text.textContent,
        ems: text.clientWidth / parseFloat(getComputedStyle(text).fontSize),
      })),
  );
}

for (const locale of ['en', 'ja'])
  test.describe(() => {
    test.use({ locale });

    test(`on the smallest phone the banner is whole and no name is cut to a letter [${locale}]`, async ({
      page,
    }) => {
      const names = { a1: 'Christopher', a2: 'Alexandria', b1: 'Bartholomew', b2: 'Maximiliana' };
      await startMatch(page, ['scoring-rally', 'games-3'], names);
      for (const winner of 'AB') {
        await playByKeys(page, winner.repeat(11));
        await page.getByTestId('next-game').click();
      }
      // The midpoint, then match point for the servers, then for the receivers.
      for (const rallies of ['AAAAAA', 'AAAA', 'B']) {
        await playByKeys(page, rallies);
        for (const [width, height] of [
          [320, 568],
          [568, 320],
        ]) {
          await resize(page, { width, height });
          await expect(page.getByTestId(/^(ends-banner|stake-a)$/)).toBeVisible();
          expect(await cutTexts(page.getByTestId(/^(ends-banner|we-stay)$/))).toEqual([]);
          const cutNames = await cutTexts(page.getByTestId(/^panel-/));
          if (width > height) expect(cutNames).not.toEqual([]);
          expect(cutNames.filter(({ ems }) => ems < 2.5)).toEqual([]);
        }
      }
    });
  });
