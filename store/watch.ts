import type { WatchableBook } from '@/services/db/book';
import type { Read } from '@/services/db/types';

/** The tag of every query that asked for today's date. The other tags are table names. */
export const TODAY = 'today';

interface Watched<Result> {
  result: Promise<Result>;
  /** Complete once the result is there. */
  tags: Set<string>;
}

/**
 * Runs reads and notes the tables that each touched, so that no endpoint lists them and none can forget one. Reads that
 * are under way together, with no commit between them, make a `shared` read once.
 */
export function createWatcher(book: WatchableBook) {
  const sharedReads = new Map<Read<unknown>, Watched<unknown>>();
  let underWay = 0;
  book.onCommit(() => sharedReads.clear());

  return function watch<Result>(read: Read<Result>): Watched<Result> {
    const tags = new Set<string>();
    function today() {
      tags.add(TODAY);
      return book.today();
    }
    function share<Shared>(sharedRead: Read<Shared>) {
      const made = (sharedReads.get(sharedRead) ?? watch(sharedRead)) as Watched<Shared>;
      sharedReads.set(sharedRead, made);
      return made.result.finally(() => made.tags.forEach((tag) => tags.add(tag)));
    }
    async function run() {
      underWay++;
      try {
        return await read({ ...book.watching(tags), today, share });
      } finally {
        if (--underWay === 0) sharedReads.clear();
      }
    }
    return { result: run(), tags };
  };
}
