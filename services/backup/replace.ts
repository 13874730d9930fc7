import { bytesToHex } from '@noble/hashes/utils';
import { desc, eq } from 'drizzle-orm';

import { phoneOf } from '@/rules/edits';
import { recordTables, rowVersions, safetyCopies, settings, syncPeers } from '@/schema';
import { seedBook } from '@/services/db/open';
import { emptyDerivedTables } from '@/services/db/rebuild';
import type { Book, Reader, Tx } from '@/services/db/types';
import { overruleTombstones, readTombstones } from '@/services/merge/restored';
import { readSettings } from '@/services/settings';
import { Refusal } from '@/utils/refusal';

import { countRecords } from './counts';
import { readBackupFile, removeDatabase, valueOf, writeBackupFile, type Label, type OnProgress } from './file';
import { inspectBackup, mergeAttached, type Restoring } from './restore';
import { hasChangesAfter } from './status';

/** The part of a replace that goes on keeping the copy. */
const COPY_SHARE = 0.2;

const copyPath = ({ device }: Reader, id: number) => device.files.pathOf('kept', `before-restore-${id}`);

/** Leaves no tombstones, and forgets what was agreed with other phones, so that the next sync exchanges everything. */
export async function emptyBook(tx: Tx) {
  await emptyDerivedTables(tx);
  for (const table of [...recordTables, rowVersions]) await tx.local.delete(table);
  await tx.local.update(syncPeers).set({ token: '' });
  // Under its old name, a new edit would pass for one that the book has forgotten.
  tx.writer = phoneOf(tx.writer) + tx.seq.toString(36);
}

/** The copy is written first and listed in the replace's own transaction, so it is there whenever the replace is. */
async function replaceFrom(
  book: Book,
  { file, onProgress }: Restoring,
  finish: (tx: Tx, label: Label) => Promise<unknown>,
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
        { path: copyPath(book, copy.id), key: copy.passphrase },
        { madeAt: copy.madeAt, withLostEdits: true, onProgress: (done) => onProgress?.(done * COPY_SHARE) },
      );

    const { value } = await readBackupFile(bench, file, (label) =>
      write(async (tx) => {
        const { lastBackupAt } = await readSettings(tx);
        if (worthKeeping) await tx.local.insert(safetyCopies).values({ ...copy, lastBackupAt });
        const tombstones = await readTombstones(tx);
        await emptyBook(tx);
        const tally = await mergeAttached(tx, label, (done) => onProgress?.(COPY_SHARE + done * (1 - COPY_SHARE)));
        await overruleTombstones(tx, tombstones);
        await seedBook(tx);
        await finish(tx, label);
        return tally;
      }).catch(async (error: unknown) => {
        await removeDatabase(files, copyPath(book, copy.id));
        throw error;
      }),
    );
    return value;
  });
}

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
  const { file } = await inspectBackup(book, { path: copyPath(book, id), key: copy.passphrase });
  const tally = await replaceFrom(book, { file, onProgress }, async (tx) => {
    await tx.local.delete(safetyCopies).where(eq(safetyCopies.id, id));
    await tx.local.update(settings).set({ lastBackupAt: copy.lastBackupAt });
  });
  await removeDatabase(book.device.files, copyPath(book, id));
  return tally;
}

export async function deleteSafetyCopy(book: Book, id: number) {
  await removeDatabase(book.device.files, copyPath(book, id));
  return book.write(async (tx) => void (await tx.local.delete(safetyCopies).where(eq(safetyCopies.id, id))));
}
