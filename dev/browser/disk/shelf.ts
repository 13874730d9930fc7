import { openDB, type DBSchema } from 'idb';
import type { Snapshot } from './MemoryFile';

interface Schema extends DBSchema {
  files: { key: string; value: { path: string; size: number } };
  chunks: { key: [string, number]; value: { path: string; index: number; bytes: Uint8Array } };
}

export interface Change {
  path: string;
  before: Snapshot | undefined;
  /** `undefined` removes the file. */
  after: Snapshot | undefined;
}

/** Where a phone's files outlast the page: IndexedDB, a record for each chunk. */
export async function openShelf(name: string) {
  const db = await openDB<Schema>(name, 1, {
    upgrade(created) {
      created.createObjectStore('files', { keyPath: 'path' });
      created.createObjectStore('chunks', { keyPath: ['path', 'index'] });
    },
  });
  const chunksOf = (path: string, from = 0) => IDBKeyRange.bound([path, from], [path, Infinity]);

  return {
    async load(): Promise<Map<string, Snapshot>> {
      const files = new Map<string, Snapshot>();
      for (const { path, size } of await db.getAll('files')) {
        const chunks: Uint8Array[] = [];
        for (const { index, bytes } of await db.getAll('chunks', chunksOf(path))) chunks[index] = bytes;
        files.set(path, { size, chunks });
      }
      return files;
    },

    /** Writes the chunks that differ, all of them or none. */
    async store(changes: Change[]): Promise<void> {
      const transaction = db.transaction(['files', 'chunks'], 'readwrite');
      const files = transaction.objectStore('files');
      const chunks = transaction.objectStore('chunks');
      const steps: Promise<unknown>[] = [transaction.done];
      try {
        for (const { path, before, after } of changes) {
          steps.push(after ? files.put({ path, size: after.size }) : files.delete(path));
          steps.push(chunks.delete(chunksOf(path, after?.chunks.length)));
          after?.chunks.forEach((bytes, index) => {
            if (bytes === before?.chunks[index]) return;
            steps.push(bytes ? chunks.put({ path, index, bytes }) : chunks.delete([path, index]));
          });
        }
      } catch (error) {
        steps.push(Promise.reject(error));
        transaction.abort();
      }
      await Promise.all(steps);
    },
  };
}
