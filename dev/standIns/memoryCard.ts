import type { Files, LastingFolders } from '@/types/device/files';
import type { Script } from './script';

/** The user always picks the memory card, whose files are kept under `root`. */
export function createMemoryCard(files: Files, root: string, script: Script): LastingFolders {
  function requireCard() {
    if (!script.get().cardIn) throw new Error('The folder does not exist');
  }
  return {
    pick: async () => ({ address: root, name: 'SD card' }),
    async create(folder, name) {
      requireCard();
      let address = `${folder}/${name}`;
      for (let copy = 1; (await files.size(address)) !== null; copy++) address = `${folder}/${name} (${copy})`;
      await files.write(address, new Uint8Array());
      return address;
    },
    async fill(address, path) {
      requireCard();
      await files.write(address, await files.read(path));
    },
    async remove(address) {
      if (script.get().cardIn) await files.remove(address);
    },
  };
}
