import { and, desc, eq, sql, type SQL } from 'drizzle-orm';

import { nameOf, recordTables, tableNamed, type RecordRef, type RecordTable } from '@/schema';
import { compareText } from '@/utils/collections';
import { Refusal } from '@/utils/refusal';

import { inBin, recordKinds } from './anyRecord';
import { fieldsWithoutBytes } from './db/bytes';
import { erase } from './db/history';
import { PAGE_LIMIT, pageOf } from './db/paging';
import type { Book, Reader, Tx } from './db/types';
import { balances } from './feeds';
import { distinctSets } from './people/identity';

interface Cursor {
  deletedAt: string;
  id: string;
}

/** Deleted records of every kind, the latest first. They stay until they are deleted for ever. */
export async function listDeleted(reader: Reader, _: void, cursor: Cursor | null) {
  const found = [];
  for (const kind of recordKinds()) {
    const { table, label } = kind;
    const following = cursor ? sql`(${table.deletedAt}, ${table.id}) < (${cursor.deletedAt}, ${cursor.id})` : undefined;
    const rows = await reader.db
      .select(fieldsWithoutBytes(table))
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

/** The people and workers who owe or are owed. Without a name, nobody could tell whose debt it is. */
async function peopleInDebt(tx: Tx) {
  const owed = await balances(tx);
  const sets = await distinctSets(
    tx,
    owed.map(({ personId }) => personId),
  );
  const opened = owed.flatMap(({ link }) => Object.values(link?.params ?? {}));
  return new Set([...sets.flatMap(({ ids }) => ids), ...opened]);
}

const deletedIds = async ({ db }: Tx, table: RecordTable, which?: SQL) =>
  (
    await db
      .select({ id: table.id })
      .from(table)
      .where(and(inBin(table), which))
  ).map(({ id }) => id as string);

export const deleteForEver = (book: Book, { table: name, id }: RecordRef) =>
  book.write(async (tx) => {
    if ((name === 'people' || name === 'workers') && (await peopleInDebt(tx)).has(id))
      throw new Refusal('settings.stillOwed');
    const table = tableNamed(name);
    await erase(tx, table, await deletedIds(tx, table, eq(table.id, id)));
  });

export const deleteAllForEver = (book: Book) =>
  book.write(async (tx) => {
    const spared = await peopleInDebt(tx);
    for (const table of recordTables)
      await erase(
        tx,
        table,
        (await deletedIds(tx, table)).filter((id) => !spared.has(id)),
      );
  });
