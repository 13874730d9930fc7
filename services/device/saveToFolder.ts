import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { nullIfCancelled } from './cancelled';
import { removeIfThere } from './paths';

/** Android numbers a second file of the same name by itself. iOS refuses it. */
function freeName(folder: Directory, source: File) {
  if (Platform.OS === 'android') return source.name;
  const { name, ext } = Paths.parse(source);
  let free = source.name;
  for (let copy = 1; new File(folder, free).exists; copy++) free = `${name} (${copy})${ext}`;
  return free;
}

export async function saveToFolder(source: File, mimeType: string) {
  const folder = await Directory.pickDirectoryAsync().catch(
    nullIfCancelled('ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'),
  );
  if (!folder) return false;

  const copy = folder.createFile(freeName(folder, source), mimeType);
  try {
    copy.write(await source.bytes());
    const written = copy.md5;
    if (written === null || written !== source.md5) throw new Error('The saved file differs from its source.');
    return true;
  } catch (error) {
    // A cut file must not pass for a backup.
    removeIfThere(copy);
    throw error;
  }
}
