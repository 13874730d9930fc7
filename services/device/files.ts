import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { Files } from '@/types/device/files';

import { appendTo, saveToFolder } from './folders';
import { clear, directoryOf, entriesOf, fileAt, plainPath, removeIfThere } from './paths';

/** Where the file picker, the resizer and the printer leave unencrypted copies. */
const LIBRARY_CACHES = ['DocumentPicker', 'ImageManipulator', 'Print'];

/** The picker of iOS puts its copy in `tmp/<app id>-Inbox`, where a crash would leave it. */
const pickerInboxes = () =>
  (Platform.OS === 'ios' ? entriesOf(new Directory(Paths.document.parentDirectory, 'tmp')) : [])
    .filter(({ name }) => name.endsWith('-Inbox'))
    .map(({ uri }) => new Directory(uri));

/** On a nearly full Android phone, the library writes what fits and reports no error. */
function requireSize(file: File, size: number) {
  if (file.size !== size) throw new Error('ENOSPC: No space left on device');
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

  async write(path, bytes) {
    const file = fileAt(path);
    file.write(bytes);
    requireSize(file, bytes.length);
  },

  async append(path, bytes) {
    const file = fileAt(path);
    const before = file.size;
    appendTo(file, bytes);
    requireSize(file, before + bytes.length);
  },

  remove: async (path) => removeIfThere(fileAt(path)),
  move: async (from, to) => fileAt(from).move(fileAt(to), { overwrite: true }),
  list: async (folder) => entriesOf(directoryOf(folder)).map(({ name }) => name),
  freeBytes: async () => Paths.availableDiskSpace,

  async empty(folder) {
    clear(directoryOf(folder));
    if (folder !== 'scratch') return;
    LIBRARY_CACHES.forEach((name) => clear(new Directory(Paths.cache, name)));
    pickerInboxes().forEach(clear);
  },

  async pick(mostBytes = Infinity, type = '*/*') {
    // The picker's own copy is made on the main thread, whatever the file's size.
    const { assets } = await getDocumentAsync({ type, copyToCacheDirectory: false });
    const picked = assets?.[0];
    if (!picked) return null;
    const source = new File(picked.uri);
    const path = files.pathOf('scratch', randomUUID());
    try {
      if (picked.size && picked.size > mostBytes) return { name: picked.name, size: picked.size, path };
      await source.copy(fileAt(path));
      // Android's copy comes out empty when the file's app hands it over as a stream.
      if (fileAt(path).size === 0) await files.write(path, await source.bytes());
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
