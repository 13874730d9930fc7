import {
  appendFileSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { basename, join } from 'node:path';
import type { Files, Folder } from '@/types/device/files';
import { freeBytesOf, requireDiskSpace } from '../standIns/diskFull';
import type { Script } from '../standIns/script';

interface NamedBytes {
  name: string;
  bytes: Uint8Array;
}

export interface NodeFiles extends Files {
  /** What the user will pick, in order. With none left, the user cancels. */
  toPick: NamedBytes[];
  /** Whether the user cancels the folder picker. */
  cancelsSaving: boolean;
  shared: (NamedBytes & { mimeType: string })[];
  saved: (NamedBytes & { mimeType: string })[];
}

export function createNodeFiles(root: string, script: Script): NodeFiles {
  const read = (path: string) => new Uint8Array(readFileSync(path));
  const copyOf = (path: string, mimeType: string) => ({ name: basename(path), bytes: read(path), mimeType });
  const empty = (folder: Folder) => {
    rmSync(join(root, folder), { recursive: true, force: true });
    mkdirSync(join(root, folder));
  };
  for (const folder of ['kept', 'scratch', 'card']) mkdirSync(join(root, folder), { recursive: true });

  const files: NodeFiles = {
    toPick: [],
    cancelsSaving: false,
    shared: [],
    saved: [],
    pathOf: (folder, name) => join(root, folder, name.replaceAll('/', '-')),
    size: async (path) => statSync(path, { throwIfNoEntry: false })?.size ?? null,
    read: async (path) => read(path),
    async write(path, bytes) {
      requireDiskSpace(script);
      writeFileSync(path, bytes);
    },
    async append(path, bytes) {
      requireDiskSpace(script);
      appendFileSync(path, bytes);
    },
    remove: async (path) => rmSync(path, { force: true }),
    move: async (from, to) => renameSync(from, to),
    list: async (folder) => readdirSync(join(root, folder)),
    empty: async (folder) => empty(folder),
    freeBytes: async () => freeBytesOf(script),
    async pick(mostBytes = Infinity) {
      const picked = files.toPick.shift();
      if (!picked) return null;
      const path = files.pathOf('scratch', crypto.randomUUID());
      if (picked.bytes.length <= mostBytes) await files.write(path, picked.bytes);
      return { name: picked.name, size: picked.bytes.length, path };
    },
    share: async (path, mimeType) => void files.shared.push(copyOf(path, mimeType)),
    async saveToFolder(path, mimeType) {
      if (!files.cancelsSaving) files.saved.push(copyOf(path, mimeType));
      return !files.cancelsSaving;
    },
  };
  return files;
}
