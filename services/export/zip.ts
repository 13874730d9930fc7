import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';

import type { Files } from '@/types/device/files';

/** Writes a ZIP an entry at a time, so that only one is ever in memory. */
export async function startZip(files: Files, path: string) {
  await files.write(path, new Uint8Array());
  const unwritten: Uint8Array[] = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    unwritten.push(bytes);
  });
  async function flush() {
    for (const bytes of unwritten.splice(0)) await files.append(path, bytes);
  }

  const uses = new Map<string, number>();
  /** Most computers take names that differ only in case for one. */
  function freeName(name: string) {
    const use = (uses.get(name.toLowerCase()) ?? 0) + 1;
    uses.set(name.toLowerCase(), use);
    return use === 1 ? name : name.replace(/\.\w+$/, ` (${use})$&`);
  }

  return {
    add(name: string, bytes: Uint8Array, { compress }: { compress: boolean }) {
      const entry = compress ? new ZipDeflate(freeName(name), { level: 1 }) : new ZipPassThrough(freeName(name));
      zip.add(entry);
      entry.push(bytes, true);
      return flush();
    },
    end() {
      zip.end();
      return flush();
    },
  };
}
