import { test as base, expect, type Page } from '@playwright/test';
import { waitWhileBusy, watchActivity } from './activity';
import { watchForFaults } from './faults';
import { goBackAtOnce } from './history';
import { phoneIn, type Phone } from './phone';
import { serveBuild } from './server';
import { holdLongTimers } from './timers';

interface Fixtures {
  phone: Phone;
  /** Another phone in another tab, on the same Wi-Fi. */
  secondPhone: Phone;
  /** Whatever is still in this list when the test ends fails it. */
  faults: string[];
}

async function patientPhone(page: Page, name: string) {
  await waitWhileBusy(page);
  return phoneIn(page, name);
}

export const test = base.extend<Fixtures, { site: string }>({
  site: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const server = await serveBuild(undefined, { 'cache-control': 'max-age=86400, immutable' });
      await provide(server.url);
      server.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ site }, provide) => provide(site),
  context: async ({ context }, provide) => {
    for (const script of [watchActivity, holdLongTimers, goBackAtOnce]) await context.addInitScript(script);
    await provide(context);
  },
  faults: [
    async ({ context }, provide) => {
      const faults = watchForFaults(context);
      await provide(faults);
      expect(faults, 'console errors, page errors and requests that leave localhost').toEqual([]);
    },
    { auto: true },
  ],
  phone: async ({ page }, provide) => provide(await patientPhone(page, 'a')),
  secondPhone: async ({ context }, provide) => provide(await patientPhone(await context.newPage(), 'b')),
});

export { expect, type Phone };
