import type { HeadlessDevice } from '@/types/device';

import { areas } from './areas';
import { openDatabase, type OnUpgrade } from './db/open';

export const openBook = (device: HeadlessDevice, onUpgrade?: OnUpgrade) => openDatabase(device, areas, onUpgrade);

/** Leaves nothing readable on this phone, and no tombstones: the other phone keeps all it has. Close the book first. */
export async function destroyBook({ storage, files, notifier, keystore }: HeadlessDevice) {
  await notifier.clear();
  await files.empty('scratch');
  await files.empty('kept');
  await storage.remove();
  await keystore.forget();
}
