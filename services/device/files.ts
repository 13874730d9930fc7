import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { Files } from '@/types/device/files';

import { saveToFolder } from './folders';
import { directoryOf, fileAt, plainPath, removeIfThere } from './paths';

/** Where the file picker and the printer leave unencrypted copies. */
const LIBRARY_CACHES = ['DocumentPicker', 'Print'];

const entriesOf = (directory: Directory) => (directory.exists ? directory.list() : []);

/** The folder itself stays: on iOS it carries the mark that keeps it out of iCloud. */
const clear = (directory: Directory) => entriesOf(directory).forEach((entry) => entry.delete());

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
  move: async (from, to) => fileAt(from).move(fileAt(to), { overwrite: true }),
  list: async (folder) => entriesOf(directoryOf(folder)).map(({ name }) => name),
  freeBytes: async () => Paths.availableDiskSpace,

  async empty(folder) {
    clear(directoryOf(folder));
    if (folder === 'scratch') LIBRARY_CACHES.forEach((name) => clear(new Directory(Paths.cache, name)));
  },

  async pick(mostBytes = Infinity) {
    // The picker's own copy is made on the main thread, whatever the file's size.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
    const picked = assets?.[0];
    if (!picked) return null;
    const source = new File(picked.uri);
    const path = files.pathOf('scratch', randomUUID());
    try {
      if (picked.size && picked.size > mostBytes) return { name: picked.name, size: picked.size, path };
      await source.copy(fileAt(path));
      return { name: picked.name, size: fileAt(path).size, path };
    } catch (error) {
      removeIfThere(fileAt(path));
      throw error;
    } finally {
      // iOS hands over a copy of its own, and Android the file itself.
      if (Platform.OS === 'ios') removeIfThere(source);
    }
  },

  share: (path, mimeType) => shareAsync(fileAt(path).uri, { mimeType }),
  saveToFolder: (path, mimeType) => saveToFolder(fileAt(path), mimeType),
};
