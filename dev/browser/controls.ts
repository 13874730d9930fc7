import { createNavigationContainerRef } from '@react-navigation/native';
import { loadSampleHousehold } from '@/dev/sample';
import { loadFullSample } from '@/dev/sample/extras';
import type { SqlValue } from '@/types/device/storage';
import type { Routes } from '@/types/routes';
import type { Instant } from '../standIns/clock';
import type { BrowserDevice } from './device';
import { setUpPhone, withBook } from './setUp';
import type { Start } from './start';

export type Controls = ReturnType<typeof createControls>;

declare global {
  interface Window {
    /** Set once the phone has started. */
    suvadi: Controls;
  }
}

const PAGE_BYTES = 4096;

/** Closes the app, does the job, and launches the app again. */
type WhileClosed = <T>(job: () => Promise<T>) => Promise<T>;

/** What a person could do to the phone from outside the app. The panel and the browser tests both use it. */
export function createControls(phone: string, device: BrowserDevice, whileClosed: WhileClosed) {
  const { script, clock, lifecycle, notifier, storage } = device;

  function advance(milliseconds: number) {
    clock.advance(milliseconds);
    notifier.deliverDue();
  }

  return {
    phone,
    device,
    /** The app's navigator, to open a screen without launching the app again. */
    navigation: createNavigationContainerRef<Routes>(),
    state: script.get,
    set: script.set,
    advance,
    setClock(now: Instant) {
      clock.set(now);
      notifier.deliverDue();
    },
    sendPhase: lifecycle.send,
    idle: lifecycle.idle,
    /** Leaves the app for so long, and comes back to it. */
    async background(minutes: number) {
      lifecycle.send('background');
      await new Promise((resolve) => setTimeout(resolve, 50));
      advance(minutes * 60_000);
      lifecycle.send('active');
    },
    /** Android's back button. A press that the app does not take goes to the navigator, here through the history. */
    back() {
      if (!lifecycle.back()) history.back();
    },
    tapNotification: notifier.tap,
    relaunch: () => whileClosed(async () => {}),
    loadSample: () => whileClosed(() => withBook(device, loadSampleHousehold)),
    loadFullSample: () => whileClosed(() => withBook(device, loadFullSample)),
    /** Puts a database that was made elsewhere in place of this phone's. */
    loadBook: (file: Blob, key: string) =>
      whileClosed(async () => {
        await device.files.write(storage.path, new Uint8Array(await file.arrayBuffer()));
        script.set({ key });
      }),
    reset: (start: Start = {}) =>
      whileClosed(async () => {
        history.replaceState(null, '', '/');
        await setUpPhone(device, start);
      }),
    loseKey: () => whileClosed(async () => script.set({ key: null })),
    /** Flips one bit in the first page of a table, or of the file. */
    damage: (table = '') =>
      whileClosed(async () => {
        const driver = await storage.open(script.get().key ?? '');
        const [root] = await driver
          .query('select rootpage from sqlite_master where name = ?', [table])
          .finally(driver.close);
        const bytes = await device.files.read(storage.path);
        bytes[Number(root?.[0] ?? 1) * PAGE_BYTES - PAGE_BYTES / 2]! ^= 1;
        await device.files.write(storage.path, bytes);
      }),
    /** Runs one statement on the file behind the app's back, such as `PRAGMA user_version = 99`. */
    sql: (statement: string, params?: SqlValue[]) =>
      whileClosed(async () => {
        const driver = await storage.open(script.get().key ?? '');
        return driver.query(statement, params).finally(driver.close);
      }),
  };
}
