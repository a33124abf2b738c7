import { expect } from '@playwright/test';
import { toInches } from '../../core/src/analysis/court';
import { ralliesOf } from '../../core/src/analysis/testing/recordings';
import { matchKind } from '../../core/src/replica/matchKind';
import { startMatch } from './scoreboard';
import { storedItems } from './storage';

export { SPOTS } from '../../core/src/analysis/testing/recordings';

export async function startAnalysis(page, choices = [], names = {}) {
  await startMatch(page, ['mode-analysis', ...choices], names);
  await expect(page.getByTestId('court-ground')).toBeVisible();
}

/** Where a spot is drawn in the window, whichever way the court is turned. */
export function windowPoint(page, spot) {
  return page.locator('[data-testid=court-ground] svg > g').evaluate((court, inches) => {
    const { x, y } = new DOMPoint(inches.x, inches.y).matrixTransform(court.getScreenCTM());
    return { x, y };
  }, toInches(spot));
}

/** Touches carry their own times, a second apart or 100 ms within a double tap, so a slow machine cannot regroup them. */
const touchClocks = new WeakMap();

export async function tapCourt(page, spot, { taps = 1, afterMs = 1000 } = {}) {
  const point = await windowPoint(page, spot);
  const clock = touchClocks.get(page) ?? {
    devTools: await page.context().newCDPSession(page),
    ms: Date.now(),
  };
  touchClocks.set(page, clock);
  for (let tap = 0; tap < taps; tap++) {
    clock.ms += tap === 0 ? afterMs : 100;
    const timestamp = clock.ms / 1000;
    await clock.devTools.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [point],
      timestamp,
    });
    await clock.devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [], timestamp });
  }
}

export function doubleTapCourt(page, spot) {
  return tapCourt(page, spot, { taps: 2 });
}

export function expectCaption(page, text) {
  return expect(page.getByTestId('rally-caption')).toHaveText(text);
}

/** The open match's rallies as stored, such as "B out: serve hit* land", with a star on an assistant's shot. */
export async function storedRallies(page) {
  const id = new URL(page.url()).pathname.split('/').at(-1);
  const stored = (await storedItems(page))[`guest/match/${id}`];
  return ralliesOf(matchKind.open(JSON.parse(stored)));
}

/** How far down the window a player is drawn. */
export async function topOf(page, player) {
  return (await page.getByTestId(`court-player-${player}`).boundingBox()).y;
}
