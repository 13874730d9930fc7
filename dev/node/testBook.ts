import { openBook } from '@/services/book';

import { createNodeDevice, type NodeDeviceOptions } from '.';

declare const afterEach: (cleanUp: () => Promise<void>) => void;

const opened: (() => Promise<void>)[] = [];
afterEach(async () => {
  for (const dispose of opened.splice(0)) await dispose();
});

/** For Jest: an empty encrypted book on a phone of its own, stopped at 20 January 2027, and removed after the test. */
export async function testBook(options?: NodeDeviceOptions) {
  const device = createNodeDevice({ now: '2027-01-20T09:41:00', ...options });
  const book = await openBook(device);
  opened.push(() => book.close().finally(device.removeFolder));
  return { ...book, device };
}
