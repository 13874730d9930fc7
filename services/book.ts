import type { HeadlessDevice } from '@/types/device';

import { areas } from './areas';
import { REPAIRED, snapshotIds } from './backup/keptFiles';
import { openDatabase, type OnUpgrade } from './db/open';

export async function openBook(device: HeadlessDevice, onUpgrade?: OnUpgrade) {
  const { files, storage } = device;
  const kept = await files.list('kept');
  if (kept.includes(REPAIRED)) await storage.replaceWith(files.pathOf('kept', REPAIRED));
  return openDatabase(device, areas, { onUpgrade, mustExist: snapshotIds(kept).length > 0 });
}

/** Leaves nothing readable in the app, and no tombstones: the other phone keeps all it has. Close the book first. */
export async function destroyBook({ storage, files, notifier, keystore, passphraseStore }: HeadlessDevice) {
  await notifier.clear();
  await files.empty('scratch');
  await files.empty('kept');
  await storage.remove();
  await passphraseStore.forget();
  await keystore.forget();
}
