// "Delete for ever" reaches every copy that the app holds.
import { eq } from 'drizzle-orm';

import { EPOCH, nameOf, recordTables, references, safetyCopies, shapeOf, snapshots, type RecordTable } from '@/schema';
import { quoted } from '@/services/db/rows';
import type { Book, Reader } from '@/services/db/types';
import { travels } from '@/services/merge/travelling';
import type { SqlQuery } from '@/types/device/storage';
import { faultOf } from '@/utils/refusal';

import { bulkyTables, holdsReplacedRows, updateBulkyRows } from './bulkyRows';
import { editBackupFile, valueOf } from './file';
import { safetyCopyPath, snapshotFile } from './keptFiles';
import { hasRowsAfter } from './status';
import { upgradeKeptFile } from './upgrade';

const ERASED = `deletedAt = '${EPOCH}'`;

/** Takes out the parts of these rows that the book no longer has, and so could not blank. */
async function dropParts(query: SqlQuery, owner: RecordTable, ids: string) {
  for (const { table, column } of references.filter(({ owned, target }) => owned && target === owner)) {
    const parts = `from backup."${nameOf(table)}" where "${column}" in (${ids}) and id not in (select id from main."${nameOf(table)}")`;
    await dropParts(query, table, `select id ${parts}`);
    await query(`delete ${parts}`);
  }
}

/** Puts the book's blank tombstones in the place of the attached copy's rows. */
async function blankErased(query: SqlQuery, after: number) {
  for (const table of recordTables) {
    const { name, columns } = shapeOf(table);
    // Rows that were worked out from others repeat their words.
    await query(`delete from backup."${name}" where not (${travels(table)})`);
    const ids = `select id from main."${name}" where ${ERASED} and seq > ${after}`;
    if ((await query(`${ids} limit 1`)).length === 0) continue;
    await query(`update backup."${name}" as copy
      set (${quoted(columns)}) = (select ${quoted(columns)} from main."${name}" where id = copy.id) where id in (${ids})`);
    await dropParts(query, table, ids);
  }
}

async function copiesToPurge(reader: Reader) {
  const { db, device } = reader;
  const copies = [];
  for (const { id, purgedSeq } of await db.select().from(snapshots))
    if (await hasRowsAfter(reader, purgedSeq, ERASED))
      copies.push({ list: snapshots, id, purgedSeq, file: await snapshotFile(device, id) });
  for (const { id, purgedSeq, passphrase: key } of await db.select().from(safetyCopies))
    if (await hasRowsAfter(reader, purgedSeq, ERASED))
      copies.push({ list: safetyCopies, id, purgedSeq, file: { path: safetyCopyPath(device, id), key } });
  return copies;
}

/** Runs in the background, and before any copy is restored. A copy that cannot be opened holds up no other. */
export async function purgeCopies(book: Book, { skipUnopened = false } = {}) {
  if ((await copiesToPurge(book)).length === 0) return;
  const { device } = book;
  await book.aside(async (query) => {
    const seq = Number(await valueOf(query, 'select seq from main.writeCounter'));
    const copies = await copiesToPurge(book);
    const since = Math.min(seq, ...copies.filter(({ list }) => list === snapshots).map(({ purgedSeq }) => purgedSeq));
    const watched = (await holdsReplacedRows(book)) ? recordTables : bulkyTables();
    if (await hasRowsAfter(book, since, ERASED, watched)) await updateBulkyRows(book, query);
    let unopened: unknown;
    for (const { list, id, purgedSeq, file } of copies)
      try {
        await upgradeKeptFile(device, query, file);
        await editBackupFile({ query, files: device.files }, file, () => blankErased(query, purgedSeq));
        await book.write(
          async (tx) => void (await tx.local.update(list).set({ purgedSeq: seq }).where(eq(list.id, id))),
        );
      } catch (error) {
        if (faultOf(error).key !== 'backup.cannotOpen') throw error;
        if (!skipUnopened) unopened = error;
      }
    if (unopened) throw unopened;
  });
}
