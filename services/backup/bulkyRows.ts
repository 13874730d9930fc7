// Snapshots leave out large rows, such as photos. One more file holds those once, for all of them.
import { recordTables, shapeOf } from '@/schema';
import { quoted } from '@/services/db/rows';
import type { HeadlessDevice } from '@/types/device';
import type { SqlQuery } from '@/types/device/storage';
import { chunks } from '@/utils/collections';
import { faultOf } from '@/utils/refusal';

import { editBackupFile, rowsPerStep, writeBackupFile } from './file';
import { snapshotFile } from './keptFiles';
import { upgradeKeptFile } from './upgrade';

export const bulkyTables = () => recordTables.filter((table) => shapeOf(table).bulky);

async function copyDifferences(query: SqlQuery) {
  for (const table of bulkyTables()) {
    const { name, columns } = shapeOf(table);
    await query(
      `delete from backup."${name}" where id || updatedAt not in (select id || updatedAt from main."${name}")`,
    );
    const missing = await query(`select rowid from main."${name}" where id not in (select id from backup."${name}")`);
    for (const rowids of chunks(missing.flat(), rowsPerStep(table)))
      await query(
        `insert into backup."${name}" select ${quoted(columns)} from main."${name}" where rowid in (select value from json_each(?))`,
        [JSON.stringify(rowids)],
      );
  }
}

/** Makes that file hold the large rows that the book holds now. */
export async function updateBulkyRows(device: HeadlessDevice, query: SqlQuery) {
  const bench = { query, files: device.files };
  const file = await snapshotFile(device, 'bulky');
  await upgradeKeptFile(device, query, file).catch((error: unknown) => {
    if (faultOf(error).key !== 'backup.cannotOpen') throw error;
    return writeBackupFile(bench, file, { madeAt: device.clock.now().toISOString(), rowsOf: () => '0' });
  });
  await editBackupFile(bench, file, () => copyDifferences(query));
}
