// Rows that the app assumed from a record, such as a running chit's earlier months. Nobody is asked to choose between those.
import { hasRivals, readEdits, sameValues } from '@/rules/edits';
import { nameOf, shapeOf, type Content, type RecordTable, type StoredRow } from '@/schema';
import { reviseRows } from '@/services/db/records';
import { contentOf, readRows } from '@/services/db/rows';
import type { Tx } from '@/services/db/types';
import { distinct } from '@/utils/collections';

/** The different values of a column in the rows that this unit of work has written. */
export async function writtenValues(tx: Tx, table: RecordTable, column: string, where = '1') {
  const select = `select "${column}" from main."${nameOf(table)}" where seq > ? and ${where}`;
  return tx.written.has(table) ? distinct((await tx.query(select, [tx.after])).flat() as (string | null)[]) : [];
}

/** The versions of a row that this unit of work has replaced, the oldest first. */
export async function replacedInUnit(tx: Tx, id: string) {
  const select = 'select content from main.rowVersions where rowVersions.rowId = ? and +seq > ? order by seq';
  return (await tx.query(select, [id, tx.after])).map(([json]): StoredRow => JSON.parse(String(json)));
}

/** Each version of the group of fields that holds `name`, the book's first. */
const versionsOf = (table: RecordTable, row: StoredRow, name: string) =>
  readEdits(shapeOf(table), row)
    .groups.flat()
    .map(({ values }) => values)
    .filter((values) => name in values);

/** The versions of such a group that are in dispute, or were until this unit of work. */
export async function disputedVersions(tx: Tx, table: RecordTable, id: string, name: string) {
  const rows = [...(await readRows(tx, table, [id])).values(), ...(await replacedInUnit(tx, id))];
  return rows.filter(hasRivals).flatMap((row) => versionsOf(table, row, name));
}

/** Ends this unit's conflicts over the assumed rows that match `where`. What was typed or deleted stands, unless both phones did so. */
export async function settleAssumed(
  tx: Tx,
  table: RecordTable,
  where: Content = {},
  isTyped = ({ assumed }: Content) => !assumed,
) {
  const ids = await writtenValues(tx, table, 'id', `edits like '%"rivals"%'`);
  const rows = [...(await readRows(tx, table, ids)).values()].filter((row) => sameValues(where, row));
  await reviseRows(tx, table, rows, (old) => {
    const versions = versionsOf(table, old, 'assumed');
    const typed = versions.filter(isTyped);
    if (typed.length > 1 || versions.every(({ assumed }) => !assumed)) return null;
    const deleted = versionsOf(table, old, 'deletedAt').find(({ deletedAt }) => deletedAt);
    const row: StoredRow = { ...old, ...typed[0], ...deleted };
    return row.deletedAt && !row.assumed
      ? null
      : { deletedAt: row.deletedAt, content: contentOf(table, row), always: true, settles: true };
  });
}
