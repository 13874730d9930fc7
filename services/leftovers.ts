// A file that went to the share sheet is removed a while later: the other app may still be reading it when the sheet closes.
import type { HeadlessDevice } from '@/types/device';

const KEPT_MS = 2 * 60_000;

/** When the sheet closed, by path. What is here when the app ends goes at the next launch. */
const closedAt = new Map<string, number>();

/** Runs a job that shares the file at this path. */
export async function removedAfter<Value>({ clock }: HeadlessDevice, path: string, share: () => Promise<Value>) {
  closedAt.delete(path);
  return share().finally(() => closedAt.set(path, clock.elapsed()));
}

export async function removeLeftovers({ clock, files }: HeadlessDevice) {
  for (const [path, at] of closedAt) {
    if (clock.elapsed() - at < KEPT_MS) continue;
    await files.remove(path);
    closedAt.delete(path);
  }
}
