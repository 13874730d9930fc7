import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Files } from '@/types/device/files';

import { directoryOf, fileAt, plainPath, removeIfThere } from './paths';
import { saveToFolder } from './saveToFolder';

/** Where the file picker and the printer leave unencrypted copies. */
const LIBRARY_CACHES = ['DocumentPicker', 'Print'];

/** The folder itself stays: on iOS it carries the mark that keeps it out of iCloud. */
function clear(directory: Directory) {
  if (directory.exists) directory.list().forEach((entry) => entry.delete());
}

export const files: Files = {
  pathOf(folder, name) {
    const directory = directoryOf(folder);
    // SQLite makes no folders, and the phone may clear its cache at any time.
    directory.create({ idempotent: true, intermediates: true });
    return `${plainPath(directory)}/${name.replaceAll('/', '-')}`;
  },

  async size(path) {
    const file = fileAt(path);
    return file.exists ? file.size : null;
  },

  read: async (path) => fileAt(path).bytes(),
  write: async (path, bytes) => fileAt(path).write(bytes),
  remove: async (path) => removeIfThere(fileAt(path)),

  async empty(folder) {
    clear(directoryOf(folder));
    if (folder === 'scratch') LIBRARY_CACHES.forEach((name) => clear(new Directory(Paths.cache, name)));
  },

  async pick() {
    // Without the copy Android gives a content:// address, which SQLite cannot open.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const picked = assets?.[0];
    if (!picked) return null;
    const path = files.pathOf('scratch', randomUUID());
    await new File(picked.uri).move(fileAt(path));
    return { name: picked.name, size: fileAt(path).size, path };
  },

  share: (path, mimeType) => shareAsync(fileAt(path).uri, { mimeType }),
  saveToFolder: (path, mimeType) => saveToFolder(fileAt(path), mimeType),
};
