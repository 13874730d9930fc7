// What the app relies on in a `Device`, whether real or a stand-in.
import type { HeadlessDevice } from '@/types/device';

import { Skipped, type User } from './check';
import { dialogChecks } from './dialogs';
import { fileChecks } from './files';
import { peerLinkChecks } from './peerLink';
import { pictureChecks } from './pictures';
import { securityChecks } from './security';
import { storageChecks } from './storage';
import { systemChecks } from './system';

const checks = {
  ...storageChecks,
  ...securityChecks,
  ...fileChecks,
  ...pictureChecks,
  ...peerLinkChecks,
  ...systemChecks,
  ...dialogChecks,
};

export const TITLES = Object.keys(checks);

/** Erases all that the app holds on this device, then runs one check. Throws if that fails. */
export async function runCheck(title: string, device: HeadlessDevice, user: User) {
  const { storage, keystore, passphraseStore, files, notifier } = device;
  await Promise.all([storage.remove(), keystore.forget(), passphraseStore.forget(), notifier.clear()]);
  await Promise.all([files.empty('scratch'), files.empty('kept')]);
  try {
    await checks[title]!(device, user);
    return 'passed';
  } catch (error) {
    if (error instanceof Skipped) return 'skipped';
    throw error;
  }
}
