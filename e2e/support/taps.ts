import type { Locator, Page } from '@playwright/test';

/** Counts every touch of the page from now on. */
export async function countTaps(page: Page) {
  const counter = await page.evaluateHandle(() => {
    const taps = { count: 0 };
    addEventListener('pointerdown', () => taps.count++, true);
    return taps;
  });
  return () => counter.evaluate(({ count }) => count);
}

/** Two taps, or more, on one spot, whatever has come under it meanwhile. */
export async function doubleTap(target: Locator, gapMs = 250, taps = 2) {
  await target.click({ trial: true });
  const { x, y, width, height } = (await target.boundingBox())!;
  const page = target.page();
  const tap = await fingerOn(page);
  const spot = { x: x + width / 2, y: y + height / 2 };
  // However late a tap arrives, the shield's timer has run only for the gap.
  await page.evaluate(() => window.timers.hold());
  const at = Date.now();
  for (let time = at; time < at + taps * gapMs; time += gapMs) {
    await new Promise((resolve) => setTimeout(resolve, Math.max(0, time - Date.now())));
    await page.evaluate((ms) => window.timers.pass(ms), gapMs);
    await tap(spot, time);
  }
  await page.evaluate(() => window.timers.release());
}

/** Raw taps that carry their own time, as a phone's do however busy it is. */
export async function fingerOn(page: Page) {
  const browser = await page.context().newCDPSession(page);
  return (spot: { x: number; y: number }, at: number) =>
    Promise.all(
      (['mousePressed', 'mouseReleased'] as const).map((type) =>
        browser.send('Input.dispatchMouseEvent', {
          type,
          ...spot,
          button: 'left',
          clickCount: 1,
          timestamp: at / 1000,
        }),
      ),
    );
}
