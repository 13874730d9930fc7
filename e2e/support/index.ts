import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import { waitWhileBusy } from './activity';
import { emptyContext, warmContext } from './contexts';
import { watchForFaults } from './faults';
import { phoneIn, type Phone } from './phone';
import { serveBuild } from './server';

interface Fixtures {
  phone: Phone;
  /** Another phone in another tab, on the same Wi-Fi. */
  secondPhone: Phone;
  /** Whatever is still in this list when the test ends fails it. */
  faults: string[];
}

async function patientPhone(page: Page, name: string) {
  await waitWhileBusy(page);
  return phoneIn(page, name, { now: '2027-01-20T09:41+05:30', script: { stretchesKeys: false } });
}

export const test = base.extend<Fixtures, { site: string; contextByZone: Record<string, BrowserContext> }>({
  site: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const server = await serveBuild(undefined, { cached: true });
      await provide(server.url);
      server.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ site }, provide) => provide(site),
  contextByZone: [{}, { scope: 'worker' }],
  context: async ({ browser, contextByZone, timezoneId }, provide) => {
    const context = (contextByZone[timezoneId!] ??= await warmContext(browser));
    await provide(context);
    await emptyContext(context);
  },
  faults: [
    async ({ context }, provide) => {
      const { faults, stop } = watchForFaults(context);
      await provide(faults);
      stop();
      expect(faults, 'console errors, page errors and requests that leave localhost').toEqual([]);
    },
    { auto: true },
  ],
  phone: async ({ page }, provide) => provide(await patientPhone(page, 'a')),
  secondPhone: async ({ context }, provide) => provide(await patientPhone(await context.newPage(), 'b')),
});

export { expect, type Phone };
