import { nameOf, recordTables, shapeOf } from '@/schema';
import { rowsAtATime } from '@/services/db/bytes';
import { FORMAT } from '@/services/db/migrate';
import type { Book, OnProgress, Tx } from '@/services/db/types';
import type { SqlValue } from '@/types/device/storage';

import { findDeletedSince, type BackedUp, type DeletedSince } from '@/services/merge/deletedSince';
import { merge, type TakeBatch, type Tally } from '@/services/merge/mergeRows';
import { noteRestore } from '@/services/merge/restored';
import { BATCH_ROWS, MERGE_ORDER, readableRows, travels } from '@/services/merge/travelling';
import { countRecords } from './counts';
import { cannotOpen, readBackupFile, refuseFile, type BackupFile, type Label } from './file';
import { underPassphrase } from './passphrase';
import { upgradeBackup } from './upgrade';

export interface OpenedBackup extends Awaited<ReturnType<typeof countRecords>> {
  /** In today's format. */
  file: BackupFile;
  madeAt: string;
}

export interface Restoring {
  file: BackupFile;
  onProgress?: OnProgress;
}

export type Restored = Tally & { unreadable: number; deletedSince?: DeletedSince };

async function inspectBackup(book: Book, file: BackupFile): Promise<OpenedBackup> {
  const { label, counts } = await book.exclusive(({ query }) =>
    readBackupFile({ query, files: book.device.files }, file, async (label) => ({
      label,
      counts: label.format === FORMAT ? await countRecords(query, 'backup').catch(refuseFile) : null,
    })),
  );
  return counts
    ? { file, madeAt: label.madeAt, ...counts }
    : inspectBackup(book, await upgradeBackup(book.device, file, label));
}

/** Checks a picked file and tells what it holds. It changes nothing. */
export const openBackup = (book: Book, { path, passphrase }: { path: string; passphrase: string }) =>
  underPassphrase(passphrase, (key) => inspectBackup(book, { path, key }));

/** Gives the backup's live rows that stay deleted in the book, and how many could not be read. */
async function takeAttached(tx: Tx, { format, rowCounts }: Label, take: TakeBatch, onProgress?: OnProgress) {
  if (format !== FORMAT) throw cannotOpen();
  const total = recordTables.reduce((sum, table) => sum + rowCounts[nameOf(table)]!, 0);
  const deleted: BackedUp[] = [];
  let [done, unreadable] = [0, 0];
  for (const table of MERGE_ORDER) {
    const { name, columns } = shapeOf(table);
    const most = rowsAtATime(table, BATCH_ROWS);
    // A bare quoted name would be read as text if the file lacked that column.
    const select = `select t.rowid, ${columns.map((column) => `t."${column}"`).join()} from backup."${name}" t
      where t.rowid > ? and ${travels(table)} order by t.rowid limit ${most}`;
    for (let after: SqlValue | undefined = 0; after !== undefined;) {
      const found: SqlValue[][] = await tx.query(select, [after]).catch(refuseFile);
      if (found.length === 0) break;
      const rows = readableRows(
        table,
        found.map((row) => row.slice(1)),
      );
      unreadable += found.length - rows.length;
      for (const row of await take(table, rows)) deleted.push({ table: nameOf(table), row });
      after = found[most - 1]?.[0];
      done += found.length;
      onProgress?.(done / total);
    }
  }
  return { deleted, unreadable };
}

/** Merges the attached backup into the book, a batch at a time. */
export async function mergeAttached(tx: Tx, label: Label, onProgress?: OnProgress): Promise<Restored> {
  let left = { deleted: [] as BackedUp[], unreadable: 0 };
  const file = { deviceId: null, now: Date.parse(tx.now), hasSeen: () => false };
  const tally = await merge(tx, file, async (take) => void (left = await takeAttached(tx, label, take, onProgress)));
  if (tx.seq > tx.after) await noteRestore(tx, label.madeAt);
  return { ...tally, unreadable: left.unreadable, deletedSince: await findDeletedSince(tx, left.deleted) };
}

export const mergeBackup = (book: Book, { file, onProgress }: Restoring) =>
  book.exclusive(({ query, write }) =>
    readBackupFile({ query, files: book.device.files }, file, async (label) => {
      const { value } = await write((tx) => mergeAttached(tx, label, onProgress));
      return value;
    }),
  );
