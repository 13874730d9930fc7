import type { Page } from '@playwright/test';

/** Counts every touch of the page from now on. */
export async function countTaps(page: Page) {
  const counter = await page.evaluateHandle(() => {
    const taps = { count: 0 };
    addEventListener('pointerdown', () => taps.count++, true);
    return taps;
  });
  return () => counter.evaluate(({ count }) => count);
}
