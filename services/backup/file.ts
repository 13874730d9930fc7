// The backup file: see docs/backup.md.
import { z } from 'zod';

import { nameOf, recordTables, shapeOf } from '@/schema';
import { inTransaction } from '@/services/db/book';
import { FORMAT } from '@/services/db/migrate';
import { quoted } from '@/services/db/rows';
import type { Files } from '@/types/device/files';
import type { SqlQuery } from '@/types/device/storage';
import { Refusal } from '@/utils/refusal';

const MAX_BACKUP_MEGABYTES = 1024;
const PAGE_BYTES = 4096;
/** The part of writing a file that is copying; the rest is checking. */
const COPYING_SHARE = 0.7;

export interface BackupFile {
  path: string;
  /** As `passphraseKey` gives it. */
  key: string;
}

/** A connection that nothing else is using, and the phone's files. */
export interface Workbench {
  query: SqlQuery;
  files: Files;
}

/** Hears how far a job has come, from 0 to 1. */
export type OnProgress = (fraction: number) => void;

const labelRule = z.object({
  format: z.int().min(1),
  madeAt: z.iso.datetime(),
  rowCounts: z.record(z.string().regex(/^\w+$/), z.int()),
});
export type Label = z.infer<typeof labelRule>;

export const cannotOpen = () => new Refusal('backup.cannotOpen');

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
  if (size > MAX_BACKUP_MEGABYTES * 2 ** 20)
    throw new Refusal('backup.tooLarge', { values: { most: MAX_BACKUP_MEGABYTES } });
  await attach(query, file).catch(refuseFile);
  try {
    return await job(await checkedLabel(query, size).catch(refuseFile));
  } finally {
    await detach(query);
  }
}

interface Writing {
  madeAt: string;
  /** For a file that stays on this phone: adds the edits that lost a merge. */
  withLostEdits?: boolean;
  onProgress?: OnProgress;
}

/** Copies the connection's records to a new file, then opens that afresh and checks it. A failure leaves no file. */
export async function writeBackupFile(
  bench: Workbench,
  file: BackupFile,
  { madeAt, withLostEdits, onProgress }: Writing,
) {
  const { query, files } = bench;
  const selects = recordTables
    .map(shapeOf)
    .map(({ name, columns }) => ({ name, select: `select ${quoted(columns)} from main."${name}"` }));
  if (withLostEdits)
    selects.push({ name: 'rowVersions', select: `select * from main.rowVersions where reason = 'conflict'` });

  async function copyTables() {
    const rowCounts: Label['rowCounts'] = {};
    for (const [index, { name, select }] of selects.entries()) {
      await query(`create table backup."${name}" as ${select}`);
      // Counted in the book, so that the check compares the file with its source.
      rowCounts[name] = Number(await valueOf(query, `select count(*) from (${select})`));
      onProgress?.((COPYING_SHARE * (index + 1)) / selects.length);
    }
    await query('create table backup.suvadiBackup (format integer, madeAt text, rowCounts text)');
    await query('insert into backup.suvadiBackup values (?, ?, ?)', [FORMAT, madeAt, JSON.stringify(rowCounts)]);
  }

  await removeDatabase(files, file.path);
  try {
    await attach(query, file);
    await inTransaction(query, copyTables).finally(() => detach(query));
    await readBackupFile(bench, file, async () => onProgress?.(1));
  } catch (error) {
    await removeDatabase(files, file.path);
    throw error;
  }
}

export async function removeDatabase(files: Files, path: string) {
  await files.remove(`${path}-journal`);
  await files.remove(path);
}
