import { desc, notInArray } from 'drizzle-orm';

import { dayOf } from '@/rules/dates';
import { appLock, shapeOf, snapshots, writeCounter, type RecordTable } from '@/schema';
import { usedBytes } from '@/services/db/space';
import type { Book, Reader } from '@/services/db/types';
import { travels } from '@/services/merge/travelling';
import { groupBy } from '@/utils/collections';

import { bulkyTables, holdsReplacedRows, updateBulkyRows } from './bulkyRows';
import { countRecords } from './counts';
import { removeDatabase, writeBackupFile } from './file';
import { SNAPSHOT_TABLES, snapshotFile, snapshotIds } from './keptFiles';
import { requireRoom } from './room';
import { hasChangesAfter } from './status';

/** The last snapshot of each of so many days is kept. */
const DAYS_KEPT = 3;
/** A book that has changed gets a new one after so long, or after so many writes. */
const STALE = { ms: 3_600_000, writes: 200 };

export const listSnapshots = ({ db }: Reader) => db.select().from(snapshots).orderBy(desc(snapshots.id)).all();

const pinHashOf = async ({ db }: Reader) => (await db.select().from(appLock))[0]?.pinHash ?? null;

async function isDue(book: Book) {
  const [last] = await listSnapshots(book);
  if (!last) return hasChangesAfter(book, 0);
  if (last.pinHash !== (await pinHashOf(book))) return true;
  const writes = (await book.db.select().from(writeCounter))[0]!.seq - last.seq;
  const age = Math.abs(book.device.clock.now().getTime() - Date.parse(last.madeAt));
  return writes > 0 && (age >= STALE.ms || writes >= STALE.writes);
}

const rowsOf = (table: RecordTable) => (shapeOf(table).bulky ? '0' : travels(table));

/** Older ones are removed only once the new one is checked and listed. */
export const makeSnapshot = (book: Book) =>
  book.aside(async (query) => {
    const { device } = book;
    const { files } = device;
    const [last] = await listSnapshots(book);
    const bulkyBytes = await files.size((await snapshotFile(device, 'bulky')).path);
    await requireRoom(files, (await usedBytes(query)) - (bulkyBytes ?? 0));

    const older = snapshotIds(await files.list('kept'));
    const id = Math.max(last?.id ?? 0, ...older) + 1;
    const pinHash = await pinHashOf(book);
    const madeAt = device.clock.now().toISOString();
    const file = await snapshotFile(device, 'new');
    const seq = await writeBackupFile({ query, files }, file, {
      madeAt,
      localTables: SNAPSHOT_TABLES,
      rowsOf,
    });
    const { total: records } = await countRecords(query, 'main');
    if (await hasChangesAfter(book, bulkyBytes && last ? last.seq : 0, bulkyTables()))
      await updateBulkyRows(book, query).catch(async (error: unknown) => {
        await removeDatabase(files, file.path);
        throw error;
      });
    await files.move(file.path, (await snapshotFile(device, id)).path);

    const heldReplaced = await holdsReplacedRows(book);
    const { value: kept } = await book.write(async (tx) => {
      await tx.local.insert(snapshots).values({ id, madeAt, records, seq, purgedSeq: seq, pinHash });
      const days = groupBy(await listSnapshots(tx), (snapshot) => dayOf(new Date(snapshot.madeAt)));
      const ids = [...days.values()].slice(0, DAYS_KEPT).map(([newest]) => newest.id);
      await tx.local.delete(snapshots).where(notInArray(snapshots.id, ids));
      return ids;
    });
    for (const old of older)
      if (!kept.includes(old)) await removeDatabase(files, (await snapshotFile(device, old)).path);
    if (heldReplaced && !(await holdsReplacedRows(book))) await updateBulkyRows(book, query);
  });

export async function snapshotIfDue(book: Book) {
  if (await isDue(book)) await makeSnapshot(book);
}
