import { and, desc, eq, gt, sql } from 'drizzle-orm';

import { EPOCH, nameOf, recordTables, tableNamed, type RecordRef, type RecordTable } from '@/schema';
import { compareText } from '@/utils/collections';

import { recordKinds } from './anyRecord';
import { erase } from './db/history';
import { PAGE_LIMIT, pageOf } from './db/paging';
import type { Book, Reader, Tx } from './db/types';

interface Cursor {
  deletedAt: string;
  id: string;
}

const inBin = (table: RecordTable) => gt(table.deletedAt, EPOCH);

/** Deleted records of every kind, the latest first. They stay until they are deleted for ever. */
export async function listDeleted(reader: Reader, _: void, cursor: Cursor | null) {
  const found = [];
  for (const kind of recordKinds()) {
    const { table, label } = kind;
    const following = cursor ? sql`(${table.deletedAt}, ${table.id}) < (${cursor.deletedAt}, ${cursor.id})` : undefined;
    const rows = await reader.db
      .select()
      .from(table)
      .where(and(inBin(table), following))
      .orderBy(desc(table.deletedAt), desc(table.id))
      .limit(PAGE_LIMIT);
    if (rows.length === 0) continue;
    const deletedAt = new Map(rows.map((row) => [row.id, row.deletedAt as string]));
    const lines = await kind.lines(reader, rows);
    found.push(...lines.map((line) => ({ ...line, label, table: nameOf(table), deletedAt: deletedAt.get(line.id)! })));
  }
  found.sort((a, b) => compareText(b.deletedAt, a.deletedAt) || compareText(b.id, a.id));
  return pageOf(found, ({ deletedAt, id }): Cursor => ({ deletedAt, id }));
}

export type DeletedLine = Awaited<ReturnType<typeof listDeleted>>['items'][number];

async function eraseDeleted(tx: Tx, table: RecordTable, id?: string) {
  const rows = await tx.db
    .select({ id: table.id })
    .from(table)
    .where(and(inBin(table), id ? eq(table.id, id) : undefined));
  await erase(
    tx,
    table,
    rows.map((row) => row.id as string),
  );
}

export const deleteForEver = (book: Book, { table, id }: RecordRef) =>
  book.write((tx) => eraseDeleted(tx, tableNamed(table), id));

export const deleteAllForEver = (book: Book) =>
  book.write(async (tx) => {
    for (const table of recordTables) await eraseDeleted(tx, table);
  });
