import { bytesToHex } from '@noble/hashes/utils';

import { inTransaction } from '@/services/db/book';
import { FORMAT, migrate } from '@/services/db/migrate';
import { quoted } from '@/services/db/rows';
import type { HeadlessDevice } from '@/types/device';
import type { SqlQuery } from '@/types/device/storage';
import { faultOf } from '@/utils/refusal';

import {
  readBackupFile,
  refuseFile,
  removeDatabase,
  writeBackupFile,
  type BackupFile,
  type Label,
  type Workbench,
} from './file';
import { SNAPSHOT_TABLES } from './keptFiles';

async function loadOldTables({ query }: Workbench, { rowCounts }: Label) {
  for (const name of Object.keys(rowCounts)) {
    const found = await query(`select name from pragma_table_info(?, 'main')`, [name]);
    const columns = found.map(([column]) => String(column));
    const isRecord = columns.includes('origin');
    const values = columns.map((column) =>
      isRecord && column === 'seq' ? '1' : column === 'origin' ? 'null' : `old."${column}"`,
    );
    await query(`insert into main."${name}" (${quoted(columns)}) select ${values.join()} from backup."${name}" old`);
  }
}

/**
 * Gives a copy of an older backup in today's format. The records are loaded into a scratch book of their own format,
 * which then goes through the same migrations as a phone's book.
 */
export async function upgradeBackup({ storage, files, crypto }: HeadlessDevice, old: BackupFile, label: Label) {
  const path = files.pathOf('scratch', crypto.uuid());
  const upgraded = { ...old, path: files.pathOf('scratch', crypto.uuid()) };
  const driver = await storage.open(bytesToHex(crypto.randomBytes(32)), path);
  const bench: Workbench = { files, query: (sql, params) => driver.query(sql, params) };
  const { query } = bench;
  try {
    await query('PRAGMA temp_store = MEMORY');
    await inTransaction(query, () => migrate(query, label.format));
    await readBackupFile(bench, old, () => loadOldTables(bench, label)).catch((error: unknown) => {
      if (faultOf(error).key === 'errors.diskFull') throw error;
      refuseFile(error);
    });
    await inTransaction(query, () => migrate(query));
    const localTables = SNAPSHOT_TABLES.filter((name) => name in label.rowCounts);
    await writeBackupFile(bench, upgraded, { madeAt: label.madeAt, localTables });
    return upgraded;
  } finally {
    await driver.close();
    await removeDatabase(files, path);
  }
}

/** Checks one of the app's own copies, and brings it to today's format in place. */
export async function upgradeKeptFile(device: HeadlessDevice, query: SqlQuery, file: BackupFile) {
  const label = await readBackupFile({ query, files: device.files }, file, async (found) => found);
  if (label.format < FORMAT) await device.files.move((await upgradeBackup(device, file, label)).path, file.path);
}
