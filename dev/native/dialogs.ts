// System dialogs, each as it answers when the user says no. A test that wants a yes spies on the method.
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { sandbox, uriOf } from './fileSystem';
import { codedError, onAndroid } from './platform';

const refused = async () => ({ status: 'denied', granted: false, canAskAgain: false });

/** Leaves a file in one of the libraries' own cache folders, and returns its address. */
export function cacheCopy(folder: 'DocumentPicker' | 'ImageManipulator' | 'Print', content: string) {
  const path = join(sandbox, 'cache', folder);
  mkdirSync(path, { recursive: true });
  writeFileSync(join(path, 'copy'), content);
  return uriOf(join(path, 'copy'));
}

export const ExpoDocumentPicker = { getDocumentAsync: async () => ({ canceled: true, assets: null }) };

export const ExpoSharing = { async shareAsync() {} };

export const ExpoPrint = {
  async print() {
    if (!onAndroid) throw codedError('ERR_PRINT_INCOMPLETE');
  },
  printToFileAsync: async ({ html }: { html: string }) => ({ uri: cacheCopy('Print', html) }),
};

export const ExpoLocation = {
  requestForegroundPermissionsAsync: refused,
  getLastKnownPositionAsync: async () => null,
  /** Indoors, no fix ever comes. */
  getCurrentPositionAsync: () => new Promise(() => {}),
};

export const ExpoCamera = { requestCameraPermissionsAsync: refused };
