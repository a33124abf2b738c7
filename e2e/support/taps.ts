import { setTimeout as sleep } from 'node:timers/promises';

const DOUBLE_TAP_MS = 520;

/** Runs in the page: how long until a tap on this element would no longer be half of a double tap. */
function timeToWait(element, doubleTapMs) {
  if (!('lastLift' in window)) {
    window.lastLift = null;
    // Unnamed, since tsx rewrites a named function to call a helper that the page lacks.
    window.addEventListener(
      'pointerup',
      (event) => {
        const { clientX: x, clientY: y, timeStamp, target } = event;
        const control = target.closest('button');
        window.lastLift = { x, y, timeStamp, control, testId: control?.dataset.testid };
      },
      true,
    );
  }
  if (!window.lastLift) return 0;
  const { x, y, timeStamp, control, testId } = window.lastLift;
  const isSameKey = control === element && testId === element.dataset.testid && /^(panel|pad)-/.test(testId);
  const { left, top, width, height, bottom } = element.getBoundingClientRect();
  const [centreX, centreY] = [left + width / 2, top + height / 2];
  const isInView = bottom <= innerHeight && element.contains(document.elementFromPoint(centreX, centreY));
  const isElsewhere = isInView && Math.hypot(centreX - x, centreY - y) > 60;
  return isSameKey || isElsewhere ? 0 : Math.min(doubleTapMs, timeStamp + doubleTapMs - performance.now());
}

/** A script clicks faster than a person can read, which the app takes for a double tap. This makes clicks wait. */
export async function clickDeliberately(browser) {
  const context = await browser.newContext();
  const locators = Object.getPrototypeOf((await context.newPage()).locator('body'));
  await context.close();
  for (const name of ['click', 'tap']) {
    const act = locators[name];
    locators[name] = async function (options) {
      const wait = await this.evaluate(timeToWait, DOUBLE_TAP_MS, { timeout: options?.timeout });
      if (wait > 0) await sleep(wait);
      return act.call(this, options);
    };
  }
}

export async function centreOf(locator) {
  await locator.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/**
 * Plays fingers on the touch screen, each as `[point, lands, lifts]` in milliseconds from the start.
 * The events carry those times, as a real screen's do, however busy the machine is.
 */
export async function touch(page, ...fingers) {
  await sleep(DOUBLE_TAP_MS);
  const screen = await page.context().newCDPSession(page);
  const steps = fingers
    .flatMap(([point, lands, lifts], id) => [
      { type: 'touchStart', at: lands, touchPoints: [{ ...point, id }] },
      { type: 'touchEnd', at: lifts, touchPoints: [{ ...point, id }] },
    ])
    .sort((one, another) => one.at - another.at);
  const start = Date.now();
  for (const { at, ...step } of steps) {
    await sleep(Math.max(0, start + at - Date.now()));
    await screen.send('Input.dispatchTouchEvent', { ...step, timestamp: (start + at) / 1000 });
  }
  await sleep(DOUBLE_TAP_MS);
}

export async function doubleTap(locator, gapMs = 250) {
  const point = await centreOf(locator);
  await touch(locator.page(), [point, 0, 40], [{ x: point.x + 3, y: point.y - 2 }, 40 + gapMs, 80 + gapMs]);
}
