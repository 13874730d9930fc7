import type { Files } from '@/types/device/files';
import { freeBytesOf, requireDiskSpace } from '../standIns/diskFull';
import type { Script } from '../standIns/script';
import { erase, moveFile, type Disk } from './disk';

function chooseFile(accept: string): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true, accept });
  document.body.append(input);
  return new Promise<File | undefined>((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  }).finally(() => input.remove());
}

export function createBrowserFiles(disk: Disk, script: Script): Files {
  function read(path: string) {
    const file = disk.find(path);
    if (!file) throw new Error(`No such file: ${path}`);
    const bytes = new Uint8Array(file.size);
    file.read(bytes, 0);
    return bytes;
  }

  async function write(path: string, bytes: Uint8Array) {
    requireDiskSpace(script);
    disk.remove(path);
    disk.edit(path).write(bytes, 0);
    await disk.save([path]);
  }

  async function download(path: string, type: string) {
    const href = URL.createObjectURL(new Blob([read(path)], { type }));
    Object.assign(document.createElement('a'), { href, download: path.split('/').pop() }).click();
    URL.revokeObjectURL(href);
  }

  return {
    pathOf: (folder, name) => `/${folder}/${name.replaceAll('/', '-')}`,
    size: async (path) => disk.find(path)?.size ?? null,
    read: async (path) => read(path),
    write,
    async append(path, bytes) {
      requireDiskSpace(script);
      const file = disk.edit(path);
      file.write(bytes, file.size);
      await disk.save([path]);
    },
    remove: (path) => erase(disk, (other) => other === path),
    empty: (folder) => erase(disk, (path) => path.startsWith(`/${folder}/`)),
    move: async (from, to) => moveFile(disk, from, to),
    list: async (folder) =>
      disk.paths().flatMap((path) => (path.startsWith(`/${folder}/`) ? path.slice(folder.length + 2) : [])),
    freeBytes: async () => freeBytesOf(script),
    async pick(mostBytes = Infinity, mimeType = '') {
      const file = await chooseFile(mimeType);
      if (!file) return null;
      const path = `/scratch/${crypto.randomUUID()}`;
      if (file.size <= mostBytes) await write(path, new Uint8Array(await file.arrayBuffer()));
      return { name: file.name, size: file.size, path };
    },
    share: download,
    saveToFolder: (path, mimeType) => download(path, mimeType).then(() => true),
  };
}
