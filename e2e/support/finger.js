import { expect } from '@playwright/test';

export const TOUCH = { hasTouch: true };

export async function middleOf(control) {
  const { x, y, width, height } = await control.boundingBox();
  return [x + width / 2, y + height / 2];
}

export const untilTappable = (control) => control.click({ trial: true });

/**
 * Waits until `control` takes taps, then stops the page's clock, so that the time between two
 * taps is exact however busy the machine is. `tap` goes to a point and waits for nothing.
 */
export async function fingerOn(page, control) {
  await page.waitForLoadState('networkidle');
  await untilTappable(control);
  const now = new Date();
  await page.clock.setFixedTime(now);
  await page.clock.pauseAt(now);
  const wait = (ms) => page.clock.runFor(ms);
  // A late reply may have moved the control again.
  await wait(1000);
  await untilTappable(control);
  const start = await middleOf(control);
  const touch = await page.evaluate(() => navigator.maxTouchPoints > 0);

  // Lets the clock creep, since the app takes in a reply on a timer.
  async function until(locator) {
    const shows = () => wait(10).then(() => locator.isVisible());
    await expect.poll(shows, { intervals: [50] }).toBe(true);
  }
  return {
    tap: (point = start) => (touch ? page.touchscreen.tap(...point) : page.mouse.click(...point)),
    wait,
    until,
    lift: () => page.clock.resume(),
  };
}
