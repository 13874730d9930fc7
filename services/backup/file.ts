// The backup file: see docs/backup.md.
import { z } from 'zod';

import { nameOf, recordTables, shapeOf, type RecordTable } from '@/schema';
import { inTransaction } from '@/services/db/book';
import { rowsAtATime } from '@/services/db/bytes';
import { damaged, isZeroedRecord } from '@/services/db/damage';
import { FORMAT } from '@/services/db/migrate';
import { quoted } from '@/services/db/rows';
import { PAGE_BYTES } from '@/services/db/space';
import type { OnProgress } from '@/services/db/types';
import type { Files } from '@/types/device/files';
import type { SqlQuery } from '@/types/device/storage';
import { Refusal } from '@/utils/refusal';

const MAX_BACKUP_MEGABYTES = 1024;
const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 2 ** 20;
/** The part of writing a file that is copying; the rest is checking. */
const COPYING_SHARE = 0.7;

export interface BackupFile {
  path: string;
  /** A passphrase as `passphraseKey` gives it, or a raw key as `x'…'`. */
  key: string;
}

/** A connection that nothing else is using, and the phone's files. */
export interface Workbench {
  query: SqlQuery;
  files: Files;
}

const labelRule = z.object({
  format: z.int().min(1),
  madeAt: z.iso.datetime(),
  rowCounts: z.record(z.string().regex(/^\w+$/), z.int()),
});
export type Label = z.infer<typeof labelRule>;

export const cannotOpen = () => new Refusal('backup.cannotOpen');

const tooLarge = () => new Refusal('backup.tooLarge', { values: { most: MAX_BACKUP_MEGABYTES } });

/** `null` when the user cancels. */
export async function pickBackupFile(files: Files) {
  const picked = await files.pick(MAX_BACKUP_BYTES);
  if (picked && picked.size > MAX_BACKUP_BYTES) throw tooLarge();
  return picked;
}

/** Rows that one statement copies. */
export const rowsPerStep = (table: RecordTable) => rowsAtATime(table, 5000);

export function refuseFile(error: unknown): never {
  throw error instanceof Refusal ? error : cannotOpen();
}

export const valueOf = async (query: SqlQuery, sql: string) => (await query(sql))[0]?.[0];

async function attach(query: SqlQuery, { path, key }: BackupFile) {
  // Under an empty key SQLCipher reads and writes plain text.
  if (!key) throw cannotOpen();
  await query('ATTACH DATABASE ? AS backup KEY ?', [path, key]);
}

const detach = (query: SqlQuery) => query('DETACH DATABASE backup');

const countRows = async (query: SqlQuery, name: string) =>
  Number(await valueOf(query, `select count(*) from backup."${name}"`));

async function checkedLabel(query: SqlQuery, size: number) {
  const objects = await query(`select name, type = 'table' and rootpage > 0 from backup.sqlite_master`);
  // Reading a view could run for ever.
  const isTable = (wanted: string) => objects.some(([name, plain]) => name === wanted && plain);
  if (!isTable('suvadiBackup')) throw cannotOpen();
  if (Number(await valueOf(query, 'select format from backup.suvadiBackup limit 1')) > FORMAT)
    throw new Refusal('errors.updateFirst');

  const [format, madeAt, counts] = (
    await query('select format, madeAt, rowCounts from backup.suvadiBackup limit 1')
  )[0]!;
  const label = labelRule.parse({ format, madeAt, rowCounts: JSON.parse(String(counts)) });
  if (format === FORMAT && !recordTables.every((table) => nameOf(table) in label.rowCounts)) throw cannotOpen();

  // Checking, counting and restoring each read the whole file. Up to 32 MB of it is then decrypted only once.
  await query('PRAGMA backup.cache_size = -32000');
  // Every page carries its own seal, and this check reads them all.
  if ((await valueOf(query, 'PRAGMA backup.integrity_check(1)')) !== 'ok') throw cannotOpen();
  if (Number(await valueOf(query, 'PRAGMA backup.page_count')) * PAGE_BYTES !== size) throw cannotOpen();
  for (const [name, count] of Object.entries(label.rowCounts))
    if (!isTable(name) || (await countRows(query, name)) !== count) throw cannotOpen();
  return label;
}

/** Runs `job` with the file attached as `backup`, once it has proved whole. */
export async function readBackupFile<Value>(
  { query, files }: Workbench,
  file: BackupFile,
  job: (label: Label) => Promise<Value>,
) {
  // A missing or empty file would attach under any key.
  const size = await files.size(file.path);
  if (!size) throw cannotOpen();
  if (size > MAX_BACKUP_BYTES) throw tooLarge();
  await attach(query, file).catch(refuseFile);
  try {
    return await job(await checkedLabel(query, size).catch(refuseFile));
  } finally {
    await detach(query);
  }
}

/** Changes one of the app's own copies in place, leaving no trace of what the job takes out. */
export const editBackupFile = (bench: Workbench, file: BackupFile, job: (label: Label) => Promise<unknown>) =>
  readBackupFile(bench, file, async (label) => {
    const { query } = bench;
    async function edit() {
      await job(label);
      const rowCounts = { ...label.rowCounts };
      for (const name of Object.keys(rowCounts)) rowCounts[name] = await countRows(query, name);
      await query('update backup.suvadiBackup set rowCounts = ?', [JSON.stringify(rowCounts)]);
    }
    await query('PRAGMA backup.secure_delete = ON');
    await inTransaction(query, edit, 'DEFERRED');
  });

interface Writing {
  madeAt: string;
  /** For a file that stays on this phone: some of the phone's own tables to add. */
  localTables?: readonly string[];
  /** SQL that picks a table's rows. By default, all. */
  rowsOf?(table: RecordTable): string;
  onProgress?: OnProgress;
}

/** Gives the number of the last write that the copy holds. */
async function copyTables(query: SqlQuery, { madeAt, localTables = [], rowsOf, onProgress }: Writing) {
  // Rows are counted in the book, so that the check compares the file with its source.
  const rowCounts: Label['rowCounts'] = {};
  const lastRowids = recordTables.map((table) => `(select coalesce(max(rowid), 0) from main."${nameOf(table)}")`);
  const sizes = (await query(`select ${lastRowids.join()}`))[0] as number[];
  const total = sizes.reduce((sum, size) => sum + size, 0);
  let done = 0;
  for (const [index, table] of recordTables.entries()) {
    const { name, columns } = shapeOf(table);
    const [which, size, step] = [rowsOf?.(table) ?? '1', sizes[index]!, rowsPerStep(table)];
    const select = `select ${quoted(columns)} from main."${name}"`;
    await query(`create table backup."${name}" as ${select} limit 0`);
    const copy = `insert into backup."${name}" ${select}
      where rowid > ? and rowid <= ? and ${which} and not ${isZeroedRecord(table)}`;
    for (let after = 0; after < size; after += step) {
      await query(copy, [after, after + step]);
      onProgress?.((COPYING_SHARE * (done += Math.min(step, size - after))) / total);
    }
    rowCounts[name] = Number(await valueOf(query, `select count(*) from main."${name}" where ${which}`));
    // The copy's rowids count the sound rows.
    if (Number(await valueOf(query, `select max(rowid) from backup."${name}"`)) < rowCounts[name]) throw damaged();
  }

  for (const name of localTables) {
    await query(`create table backup."${name}" as select * from main."${name}"`);
    rowCounts[name] = Number(await valueOf(query, `select count(*) from main."${name}"`));
  }
  await query('create table backup.suvadiBackup (format integer, madeAt text, rowCounts text)');
  await query('insert into backup.suvadiBackup values (?, ?, ?)', [FORMAT, madeAt, JSON.stringify(rowCounts)]);
  return Number(await valueOf(query, 'select seq from main.writeCounter'));
}

/**
 * Copies the connection's records, as they stand at one moment, to a new file, then opens that afresh and checks it.
 * Gives the number of the last write that it holds. A failure leaves no file.
 */
export async function writeBackupFile(bench: Workbench, file: BackupFile, writing: Writing) {
  const { query, files } = bench;
  await removeDatabase(files, file.path);
  try {
    await attach(query, file);
    const seq = await inTransaction(query, () => copyTables(query, writing), 'DEFERRED').finally(() => detach(query));
    await readBackupFile(bench, file, async () => writing.onProgress?.(1));
    return seq;
  } catch (error) {
    await removeDatabase(files, file.path);
    throw error;
  }
}

export async function removeDatabase(files: Files, path: string) {
  await files.remove(`${path}-journal`);
  await files.remove(path);
}
