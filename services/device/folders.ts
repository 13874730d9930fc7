// Folders outside the app, which the user picks.
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { Directory, File, FileMode, Paths, type FileHandle } from 'expo-file-system';
import { Platform } from 'react-native';

import type { LastingFolders } from '@/types/device/files';
import { nextFrame } from '@/utils/nextFrame';

import { nullIfCancelled } from './cancelled';
import { fileAt, removeIfThere } from './paths';

/** The library reads and writes on the JavaScript thread, so a file goes a piece at a time. */
const PIECE_BYTES = 2 ** 20;

const onAndroid = Platform.OS === 'android';

const pickFolder = () =>
  Directory.pickDirectoryAsync().catch(nullIfCancelled('ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'));

/** Android numbers a second file of the same name by itself. iOS refuses it. */
function freeName(folder: Directory, source: File) {
  if (onAndroid) return source.name;
  const { name, ext } = Paths.parse(source);
  let free = source.name;
  for (let copy = 1; new File(folder, free).exists; copy++) free = `${name} (${copy})${ext}`;
  return free;
}

/** No handle is kept: Android's garbage collector may close that of a picked file at any time. */
function withHandle<Value>(file: File, mode: FileMode, job: (handle: FileHandle) => Value) {
  const handle = file.open(mode);
  try {
    return job(handle);
  } finally {
    handle.close();
  }
}

export function appendTo(file: File, bytes: Uint8Array) {
  if (onAndroid) file.write(bytes, { append: true });
  // On a full iPhone, `write` with `append` raises an exception that nothing catches.
  else withHandle(file, FileMode.Append, (handle) => handle.writeBytes(bytes));
}

const pieceOf = (file: File, offset: number) =>
  withHandle(file, FileMode.ReadOnly, (handle) => {
    handle.offset = offset;
    return handle.readBytes(PIECE_BYTES);
  });

const digestOf = async (piece: Uint8Array<ArrayBuffer>) =>
  new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, piece)).join();

async function fill(copy: File, source: File) {
  try {
    for (let offset = 0; offset === 0 || offset < source.size; offset += PIECE_BYTES) {
      const piece = pieceOf(source, offset);
      if (onAndroid && offset === 0) copy.write(piece);
      else appendTo(copy, piece);
      if ((await digestOf(pieceOf(copy, offset))) !== (await digestOf(piece)))
        throw new Error('The saved file differs from its source.');
      await nextFrame();
    }
    // The phone may have cleared its cache meanwhile.
    if (!source.exists) throw new Error('The file to save has gone.');
  } catch (error) {
    // A cut file must not pass for a backup.
    removeIfThere(copy);
    throw error;
  }
}

export async function saveToFolder(source: File, mimeType: string) {
  const folder = await pickFolder();
  if (folder) await fill(folder.createFile(freeName(folder, source), mimeType), source);
  return folder !== null;
}

export const lastingFolders: LastingFolders | undefined = onAndroid
  ? {
      async pick() {
        const address = (await pickFolder())?.uri;
        // Such as content://…/tree/1A2B-3C4D%3ABackups/
        return address ? { address, name: decodeURIComponent(address).split(/[/:]/).findLast(Boolean)! } : null;
      },
      create: async (folder, name, mimeType) => new Directory(folder).createFile(name, mimeType).uri,
      fill: async (address, path) => fill(new File(address), fileAt(path)),
      remove: async (address) => removeIfThere(new File(address)),
    }
  : undefined;
