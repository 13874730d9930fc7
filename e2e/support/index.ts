import { test as base, expect } from '@playwright/test';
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

export const test = base.extend<Fixtures, { site: string }>({
  site: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const server = await serveBuild();
      await provide(server.url);
      server.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ site }, provide) => provide(site),
  faults: [
    async ({ context }, provide) => {
      const faults = await watchForFaults(context);
      await provide(faults);
      expect(faults, 'console errors, page errors and requests that leave localhost').toEqual([]);
    },
    { auto: true },
  ],
  phone: ({ page }, provide) => provide(phoneIn(page)),
  secondPhone: async ({ context }, provide) => provide(phoneIn(await context.newPage(), 'b')),
});

export { expect, type Phone };
