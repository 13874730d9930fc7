// Snapshots leave out large rows, such as photos. One more file holds those once, for all of them.
import { EPOCH, nameOf, recordTables, references, shapeOf, snapshots, writeCounter, type RecordTable } from '@/schema';
import { damaged, isZeroedRecord } from '@/services/db/damage';
import { quoted, rowFrom, writeRows } from '@/services/db/rows';
import type { Book, Reader } from '@/services/db/types';
import type { SqlQuery } from '@/types/device/storage';
import { chunks } from '@/utils/collections';
import { faultOf } from '@/utils/refusal';

import { editBackupFile, readBackupFile, rowsPerStep, writeBackupFile } from './file';
import { snapshotFile } from './keptFiles';
import { upgradeKeptFile } from './upgrade';

export const bulkyTables = () => recordTables.filter((table) => shapeOf(table).bulky);

/** SQL: the row has an owner whose id passes a test against that owner's table in the book. */
const ownerIs = (part: RecordTable, test: (idsInBook: string) => string) =>
  `(${references
    .filter(({ table, owned }) => owned && table === part)
    .map(
      ({ column, target }) =>
        `"${column}" is not null and "${column}" ${test(`select id from main."${nameOf(target)}"`)}`,
    )
    .concat('0')
    .join(' or ')})`;

/** SQL: the book lacks the row's owner, so nobody could see or delete it. */
export const isOwnerless = (table: RecordTable) => ownerIs(table, (ids) => `not in (${ids})`);

/** Whether the file may hold rows that a replace took out of the book, for this snapshot or for any from before it. */
export async function holdsReplacedRows({ db, device }: Reader, snapshotId?: number) {
  const { restore } = (await db.select().from(writeCounter))[0]!;
  const needed = (await db.select().from(snapshots)).some(
    ({ id, seq }) => id === (snapshotId ?? id) && restore && seq <= restore.after,
  );
  return needed && !!(await device.files.size((await snapshotFile(device, 'bulky')).path));
}

/** The rowids of what one side has and the other lacks, a few at a time. */
async function stepsOfMissing(query: SqlQuery, table: RecordTable, from: string, to: string) {
  const name = nameOf(table);
  const missing = await query(`select rowid from ${from}."${name}" where id not in (select id from ${to}."${name}")`);
  return chunks(missing.flat(), rowsPerStep(table));
}

const WITH_ROWIDS = 'rowid in (select value from json_each(?))';

async function copyDifferences(query: SqlQuery, keepsReplaced: boolean) {
  for (const table of bulkyTables()) {
    const { name, columns } = shapeOf(table);
    const ownerErased = ownerIs(table, (ids) => `in (${ids} where deletedAt = '${EPOCH}')`);
    const unwanted = keepsReplaced ? `id in (select id from main."${name}") or ${ownerErased}` : '1';
    await query(
      `delete from backup."${name}" where id || updatedAt not in (select id || updatedAt from main."${name}") and (${unwanted})`,
    );
    for (const rowids of await stepsOfMissing(query, table, 'main', 'backup')) {
      const copied = await query(
        `insert into backup."${name}" select ${quoted(columns)} from main."${name}"
          where ${WITH_ROWIDS} and not ${isZeroedRecord(table)} returning 1`,
        [JSON.stringify(rowids)],
      );
      if (copied.length < rowids.length) throw damaged();
    }
  }
}

/** The file, in today's format. It is not `sound` if it is missing or damaged. */
async function checkedFile({ device }: Reader, query: SqlQuery) {
  const file = await snapshotFile(device, 'bulky');
  try {
    await upgradeKeptFile(device, query, file);
    return { file, sound: true };
  } catch (error) {
    if (faultOf(error).key !== 'backup.cannotOpen') throw error;
    return { file, sound: false };
  }
}

/** Makes that file hold the large rows that the book holds now, and those that a snapshot still needs. */
export async function updateBulkyRows(book: Book, query: SqlQuery) {
  const { files, clock } = book.device;
  const bench = { query, files };
  const { file, sound } = await checkedFile(book, query);
  if (!sound) await writeBackupFile(bench, file, { madeAt: clock.now().toISOString(), rowsOf: () => '0' });
  const keepsReplaced = await holdsReplacedRows(book);
  await editBackupFile(bench, file, () => copyDifferences(query, keepsReplaced));
}

/** Gives the book's records the large rows that only the file still holds. */
export const takeBackBulkyRows = (book: Book) =>
  book.exclusive(async ({ query, write }) => {
    const { file, sound } = await checkedFile(book, query);
    if (!sound) return;
    await readBackupFile({ query, files: book.device.files }, file, () =>
      write(async (tx) => {
        for (const table of bulkyTables()) {
          const { name, columns } = shapeOf(table);
          const select = `select ${quoted(columns)} from backup."${name}" where ${WITH_ROWIDS} and not ${isOwnerless(table)}`;
          for (const rowids of await stepsOfMissing(query, table, 'backup', 'main')) {
            const found = await query(select, [JSON.stringify(rowids)]);
            await writeRows(
              tx,
              table,
              found.map((values) => ({ row: rowFrom(table, values) })),
            );
          }
        }
      }),
    );
  });
