import type { Files } from '@/types/device/files';
import { Refusal } from '@/utils/refusal';

/** What the app's own copies always leave free. */
const SPARE_BYTES = 200 * 2 ** 20;

/** Keeps a copy that nobody asked for from filling the phone. */
export async function requireRoom(files: Files, bytes: number) {
  if ((await files.freeBytes()) < bytes + SPARE_BYTES) throw new Refusal('errors.diskFull');
}
