import { bytesToHex } from '@noble/hashes/utils';
import { desc, eq, sql } from 'drizzle-orm';

import { phoneOf } from '@/rules/edits';
import {
  recordTables,
  repairReports,
  rowVersions,
  safetyCopies,
  settings,
  snapshots,
  syncPeers,
  type RecordTable,
} from '@/schema';
import { seedBook } from '@/services/db/open';
import { emptyDerivedTables, rebuildDerived } from '@/services/db/rebuild';
import type { Book, OnProgress, Reader, Tx } from '@/services/db/types';
import { overruleTombstones, readTombstones } from '@/services/merge/restored';
import { repairIfDamaged } from '@/services/repair/repair';
import { readSettings } from '@/services/settings';
import { Refusal } from '@/utils/refusal';

import { bulkyTables, holdsReplacedRows, isOwnerless, takeBackBulkyRows } from './bulkyRows';
import { countRecords } from './counts';
import { readBackupFile, removeDatabase, valueOf, writeBackupFile, type Label } from './file';
import { safetyCopyPath, snapshotFile } from './keptFiles';
import { purgeCopies } from './purge';
import { mergeAttached, type Restoring } from './restore';
import { hasChangesAfter } from './status';
import { upgradeKeptFile } from './upgrade';

/** The part of a replace that goes on keeping the copy. */
const COPY_SHARE = 0.2;

/** Leaves no tombstones, and forgets what was agreed with other phones, so that the next sync exchanges everything. */
export async function emptyBook(tx: Tx, spared: RecordTable[] = []) {
  await emptyDerivedTables(tx);
  for (const table of [...recordTables.filter((each) => !spared.includes(each)), rowVersions])
    await tx.local.delete(table);
  await tx.local.update(syncPeers).set({ token: '' });
  // Under its old name, a new edit would pass for one that the book has forgotten.
  tx.writer = phoneOf(tx.writer) + tx.seq.toString(36);
}

/** The copy is written first and listed in the replace's own transaction, so it is there whenever the replace is. */
async function replaceRecords(
  book: Book,
  { file, onProgress }: Restoring,
  finish: (tx: Tx, label: Label) => Promise<unknown>,
  spared: RecordTable[] = [],
) {
  const { files, crypto, clock } = book.device;
  return book.exclusive(async ({ query, write }) => {
    const bench = { query, files };
    const { value: worthKeeping } = await write((tx) => hasChangesAfter(tx, 0));
    const copy = {
      id: Number(await valueOf(query, 'select coalesce(max(id), 0) + 1 from safetyCopies')),
      passphrase: bytesToHex(crypto.randomBytes(32)),
      madeAt: clock.now().toISOString(),
      records: (await countRecords(query, 'main')).total,
    };
    if (worthKeeping)
      await writeBackupFile(
        bench,
        { path: safetyCopyPath(book.device, copy.id), key: copy.passphrase },
        { madeAt: copy.madeAt, onProgress: (done) => onProgress?.(done * COPY_SHARE) },
      );

    const { value } = await readBackupFile(bench, file, (label) =>
      write(async (tx) => {
        const { lastBackupAt } = await readSettings(tx);
        if (worthKeeping) await tx.local.insert(safetyCopies).values({ ...copy, lastBackupAt });
        const tombstones = await readTombstones(tx);
        await emptyBook(tx, spared);
        const tally = await mergeAttached(tx, label, (done) => onProgress?.(COPY_SHARE + done * (1 - COPY_SHARE)));
        await overruleTombstones(tx, tombstones);
        await seedBook(tx);
        for (const table of spared) await tx.local.delete(table).where(sql.raw(isOwnerless(table)));
        if (spared.length > 0) await rebuildDerived(tx);
        // What the backup had deleted for ever stays in this phone's copies, or the replace could not be undone.
        for (const copies of [safetyCopies, snapshots]) await tx.local.update(copies).set({ purgedSeq: tx.seq });
        await tx.local.delete(repairReports);
        await finish(tx, label);
        return tally;
      }).catch(async (error: unknown) => {
        await removeDatabase(files, safetyCopyPath(book.device, copy.id));
        throw error;
      }),
    );
    return value;
  });
}

/** A damaged book is repaired first, so that the copy holds what can be saved of it. */
async function replacing<Value>(book: Book, job: () => Promise<Value>) {
  await repairIfDamaged(book);
  await purgeCopies(book, { skipUnopened: true });
  // No snapshot is made or removed meanwhile.
  return book.aside(job);
}

const replaceFrom: typeof replaceRecords = (book, ...how) => replacing(book, () => replaceRecords(book, ...how));

export const replaceWithBackup = (book: Book, restoring: Restoring) =>
  replaceFrom(book, restoring, (tx, { madeAt }) =>
    tx.local.update(settings).set({ lastBackupAt: madeAt, lastBackupSeq: tx.seq }),
  );

export const listSafetyCopies = ({ db }: Reader) =>
  db
    .select({ id: safetyCopies.id, madeAt: safetyCopies.madeAt, records: safetyCopies.records })
    .from(safetyCopies)
    .orderBy(desc(safetyCopies.id))
    .all();

/** Goes back to a safety copy. That is a replace too, so what the book holds now is kept in its turn. */
export async function undoReplace(book: Book, { id, onProgress }: { id: number; onProgress?: OnProgress }) {
  const [copy] = await book.db.select().from(safetyCopies).where(eq(safetyCopies.id, id));
  if (!copy) throw new Refusal('errors.gone');
  const file = { path: safetyCopyPath(book.device, id), key: copy.passphrase };
  await book.aside((query) => upgradeKeptFile(book.device, query, file));
  const tally = await replaceFrom(book, { file, onProgress }, async (tx) => {
    await tx.local.delete(safetyCopies).where(eq(safetyCopies.id, id));
    await tx.local.update(settings).set({ lastBackupAt: copy.lastBackupAt });
  });
  await removeDatabase(book.device.files, safetyCopyPath(book.device, id));
  return tally;
}

/** A snapshot holds no bulky rows, so the book keeps its own, and gets back those that a replace has since taken away. */
export async function goBackToSnapshot(book: Book, { id, onProgress }: { id: number; onProgress?: OnProgress }) {
  const file = await snapshotFile(book.device, id);
  await book.aside((query) => upgradeKeptFile(book.device, query, file));
  return replacing(book, async () => {
    const lacksSome = await holdsReplacedRows(book, id);
    const tally = await replaceRecords(book, { file, onProgress }, async () => {}, bulkyTables());
    if (lacksSome) await takeBackBulkyRows(book);
    return tally;
  });
}

export async function deleteSafetyCopy(book: Book, id: number) {
  await removeDatabase(book.device.files, safetyCopyPath(book.device, id));
  return book.write(async (tx) => void (await tx.local.delete(safetyCopies).where(eq(safetyCopies.id, id))));
}
