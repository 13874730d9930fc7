import { loadSampleHousehold } from '@/dev/sample';
import { destroyBook, openBook } from '@/services/book';
import type { Book } from '@/services/db/types';
import { saveSettings } from '@/services/settings';
import { createScript } from '../standIns/script';
import type { BrowserDevice } from './device';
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

/** Wipes the phone, then brings it to the state that `start` describes. */
export async function setUpPhone(device: BrowserDevice, { now, sample, settings, script = {} }: Start): Promise<void> {
  device.script.set(createScript({ timeZone: script.timeZone ?? device.clock.timeZone() }).get());
  await destroyBook(device);
  if (now !== undefined) device.clock.set(now);
  if (sample || settings) {
    await withBook(device, async (book) => {
      if (sample) await loadSampleHousehold(book);
      if (settings) await saveSettings(book, settings);
    });
  }
  const time = device.clock.now();
  device.script.set(script);
  device.clock.set(now ?? time);
}
