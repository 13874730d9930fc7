import { Directory, File, Paths } from 'expo-file-system';

import type { Folder } from '@/types/device/files';

// SQLite takes plain paths, and Expo's libraries take file:// addresses.
export const plainPath = ({ uri }: File | Directory) => decodeURIComponent(uri.replace(/^file:\/\/|\/$/g, ''));

export const fileAt = (path: string) => new File(`file://${path.split('/').map(encodeURIComponent).join('/')}`);

export const directoryOf = (folder: Folder) => new Directory(folder === 'kept' ? Paths.document : Paths.cache, folder);

export function removeIfThere(entry: File | Directory) {
  if (entry.exists) entry.delete();
}

export const entriesOf = (directory: Directory) => (directory.exists ? directory.list() : []);

/** The folder itself stays: on iOS it carries the mark that keeps it out of iCloud. */
export const clear = (directory: Directory) => entriesOf(directory).forEach((entry) => entry.delete());
