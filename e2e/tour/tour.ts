import { LANGUAGES } from '@pickleball/core/common/language';
import { expect, test } from '../support/members';
import { screenshot } from '../support/screenshots';

const SMALL_PHONE = { width: 360, height: 740 };
const VIEWS = [
  ...LANGUAGES.map((locale) => ({ name: locale, locale, viewport: SMALL_PHONE })),
  { name: 'dark', locale: 'en', viewport: SMALL_PHONE, colorScheme: 'dark' },
  { name: 'desktop', locale: 'en', viewport: { width: 1280, height: 800 } },
];

/** Visible text that its box or the window cuts off. */
function clippedTexts() {
  return [...document.querySelectorAll('[dir=auto]')]
    .filter((text) => text.checkVisibility() && !text.closest('[aria-hidden=true], input, textarea'))
    .filter(
      (text) =>
        text.scrollWidth > text.clientWidth + 1 || text.getBoundingClientRect().right > innerWidth + 1,
    )
    .map((text) => text.textContent);
}

/** Runs `visit` in each language, in the dark and on a desktop. `shoot(screen)` saves `screenshots/tour/<screen>/<view>.png`. */
export function tour(title, visit) {
  for (const { name, ...options } of VIEWS)
    test.describe(() => {
      test.use(options);
      test(`${title} [${name}]`, async ({ page, server, newDevice }) => {
        async function shoot(screen, shown = page) {
          await screenshot(shown, `tour/${screen}/${name}`);
          expect.soft(await shown.evaluate(clippedTexts), `text cut off on ${screen}`).toEqual([]);
        }
        await visit({ page, server, newDevice, shoot });
      });
    });
}
