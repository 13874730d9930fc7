import { loadSampleHousehold } from '@/dev/sample';
import { destroyBook, openBook } from '@/services/book';
import type { Book } from '@/services/db/types';
import { saveSettings } from '@/services/settings';
import { renewIdentity } from '../standIns/identity';
import { createScript } from '../standIns/script';
import type { BrowserDevice } from './device';
import { phoneOfThisTab } from './phones';
import type { Start } from './start';

/** The app must be closed meanwhile: the file takes one connection at a time. */
export async function withBook(device: BrowserDevice, job: (book: Book) => Promise<unknown>): Promise<void> {
  const book = await openBook(device);
  try {
    await job(book);
  } finally {
    await book.close();
  }
}

/** Making a book takes longer than most tests, so it is copied for the next that starts at the same time. */
async function makeBook(device: BrowserDevice, { now, sample }: Start) {
  const { files, storage, script, clock } = device;
  const copies = await caches.open('suvadi.books');
  const name = `/${encodeURIComponent(JSON.stringify([phoneOfThisTab(), now, clock.timeZone(), !!sample]))}`;
  const copy = await copies.match(name);
  if (copy) {
    await files.write(storage.path, new Uint8Array(await copy.arrayBuffer()));
    return script.set({ key: copy.headers.get('key') });
  }
  await withBook(device, async (book) => sample && loadSampleHousehold(book));
  const bytes = (await files.read(storage.path)).slice();
  if (now !== undefined) await copies.put(name, new Response(bytes, { headers: { key: script.get().key! } }));
}

/** Wipes the phone, then brings it to the state that `start` describes. */
export async function setUpPhone(device: BrowserDevice, { now, sample, settings, script = {} }: Start): Promise<void> {
  device.script.set(createScript({ timeZone: script.timeZone ?? device.clock.timeZone() }).get());
  await destroyBook(device);
  if (now !== undefined) device.clock.set(now);
  if (sample || settings) {
    await makeBook(device, { now, sample });
    await withBook(device, async (book) => {
      if (!sample) await renewIdentity(book);
      if (settings) await saveSettings(book, settings);
    });
  }
  const time = device.clock.now();
  device.script.set(script);
  device.clock.set(now ?? time);
}
