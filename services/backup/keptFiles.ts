// The copies of the book in the app's own folder.
import { existingKey } from '@/services/db/open';
import type { HeadlessDevice } from '@/types/device';

/** What a snapshot holds of the phone's own tables, for a repair. */
export const SNAPSHOT_TABLES = ['writeCounter', 'settings', 'appLock', 'syncPeers', 'safetyCopies', 'folderBackups'];

/** A repaired and checked book that has yet to take the damaged one's place. */
export const REPAIRED = 'repaired';

export const safetyCopyPath = ({ files }: HeadlessDevice, id: number) => files.pathOf('kept', `before-restore-${id}`);

/** Snapshots are under the book's own key and are found by name, so that they open when the book does not. */
export const snapshotFile = async (device: HeadlessDevice, id: number | 'new' | 'bulky') => ({
  path: device.files.pathOf('kept', `snapshot-${id}`),
  key: `x'${await existingKey(device)}'`,
});

/** The snapshots among these file names, the newest first. */
export const snapshotIds = (names: string[]) =>
  names
    .flatMap((name) => /^snapshot-(\d+)$/.exec(name)?.[1] ?? [])
    .map(Number)
    .sort((a, b) => b - a);
