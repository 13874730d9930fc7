// What the app does by itself to keep the book safe.
import { checkPages } from '@/services/db/damage';
import { shrinkBook } from '@/services/db/space';
import type { Book } from '@/services/db/types';
import { removeLeftovers } from '@/services/leftovers';
import { purgeIndexIfDue } from '@/services/search/purge';
import { readSettings, saveSettings } from '@/services/settings';
import { faultOf, type Fault } from '@/utils/refusal';

import { backUpToFolderIfDue } from './folder';
import { purgeCopies } from './purge';
import { snapshotIfDue } from './snapshots';

const RETRY_MS = 10 * 60_000;

async function checkDaily(book: Book) {
  const today = book.today();
  if ((await readSettings(book)).checkedOn === today) return;
  await book.aside(checkPages);
  await saveSettings(book, { checkedOn: today });
}

/** In order. Each first asks, cheaply, whether it has anything to do. A function, so that a launch loads none. */
const jobs = () => ({
  check: checkDaily,
  purge: purgeCopies,
  shrink: shrinkBook,
  snapshot: snapshotIfDue,
  folder: backUpToFolderIfDue,
  index: purgeIndexIfDue,
});
type Job = keyof ReturnType<typeof jobs>;

/** Held in memory, since a full disk is the usual cause. */
export interface Troubles {
  damaged: boolean;
  /** Why each job last failed. */
  failures: Partial<Record<Job, Fault>>;
}

export const NO_TROUBLES: Troubles = { damaged: false, failures: {} };

export function createUpkeep(book: Book, onTroubles: (troubles: Troubles) => void) {
  const { clock, lifecycle } = book.device;
  const failedAt = new Map<Job, number>();
  let troubles = NO_TROUBLES;
  let running: Promise<void> | undefined;
  const tell = (change: Partial<Troubles>) => onTroubles((troubles = { ...troubles, ...change }));

  async function runJobs() {
    await removeLeftovers(book.device).catch(() => {});
    for (const job of Object.keys(jobs()) as Job[]) {
      // The copies must stay as they are until the repair.
      if (troubles.damaged) return;
      if (clock.elapsed() - (failedAt.get(job) ?? -Infinity) < RETRY_MS) continue;
      const fault = await jobs()
        [job](book)
        .then(() => undefined, faultOf);
      if (fault) failedAt.set(job, clock.elapsed());
      if (fault?.key !== troubles.failures[job]?.key) tell({ failures: { ...troubles.failures, [job]: fault } });
    }
  }

  const takeTurn = () => (running ??= runJobs().finally(() => (running = undefined)));

  return {
    /** Gives the way to stop. */
    start() {
      const stops = [
        lifecycle.onIdle(takeTurn),
        book.onDamage(() => tell({ damaged: true })),
        book.onCommit((tables) => troubles.damaged && tables.includes('repairReports') && tell(NO_TROUBLES)),
      ];
      return () => stops.forEach((stop) => stop());
    },
    /** Runs the jobs now, without the usual wait after a failure. */
    async retry() {
      await running;
      failedAt.clear();
      await takeTurn();
    },
  };
}
