import { createQueue } from '@/utils/queue';
import { measured } from './measured';
import { MemoryFile } from './MemoryFile';
import { openShelf } from './shelf';

export type Disk = Awaited<ReturnType<typeof openDisk>>;

// A file is saved whole between transactions, so its rollback journal need not be.
const lasts = (path: string) => !path.startsWith('/scratch/') && !path.endsWith('-journal');

/** A phone's files. They are held in memory, because SQLite reads and writes without waiting. */
export async function openDisk(name: string) {
  const shelf = await measured('stand-in:load', () => openShelf(name));
  const saved = await measured('stand-in:load', shelf.load);
  const files = new Map([...saved].map(([path, snapshot]) => [path, new MemoryFile().restore(snapshot)]));
  const unsaved = new Set<string>();
  const inTurn = createQueue();

  function revert(path: string) {
    const snapshot = saved.get(path);
    if (snapshot) files.set(path, new MemoryFile().restore(snapshot));
    else files.delete(path);
  }

  async function store(paths: string[]) {
    const changes = paths.map((path) => ({ path, before: saved.get(path), after: files.get(path)?.snapshot() }));
    try {
      await shelf.store(changes);
    } catch (error) {
      paths.forEach(revert);
      throw error;
    }
    changes.forEach(({ path, after }) => (after ? saved.set(path, after) : saved.delete(path)));
  }

  return {
    paths: () => [...files.keys()],
    find: (path: string): Pick<MemoryFile, 'size' | 'read' | 'snapshot'> | undefined => files.get(path),
    /** Creates the file if need be. */
    edit(path: string): MemoryFile {
      const file = files.get(path) ?? new MemoryFile();
      files.set(path, file);
      if (lasts(path)) unsaved.add(path);
      return file;
    },
    remove(path: string): void {
      if (files.delete(path) && lasts(path)) unsaved.add(path);
    },
    /** Makes the changes to these files last. If that fails, it undoes them in memory too, and throws. */
    async save(paths = [...unsaved]): Promise<void> {
      const changed = paths.filter((path) => unsaved.delete(path));
      if (changed.length > 0) await inTurn(() => measured('stand-in:save', () => store(changed)));
    },
  };
}

/** The copy shares the file's chunks until either is written. */
export function copyFile(disk: Disk, from: string, to: string): void {
  const file = disk.find(from);
  if (!file) throw new Error(`No such file: ${from}`);
  disk.remove(to);
  disk.edit(to).restore(file.snapshot());
}

export function moveFile(disk: Disk, from: string, to: string): Promise<void> {
  copyFile(disk, from, to);
  disk.remove(from);
  return disk.save([from, to]);
}

export function erase(disk: Disk, matches: (path: string) => boolean): Promise<void> {
  const paths = disk.paths().filter(matches);
  paths.forEach(disk.remove);
  return disk.save(paths);
}
