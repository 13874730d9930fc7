import { and, count, eq, exists, ne } from 'drizzle-orm';

import {
  moiEntries,
  moiEvents,
  nameOf,
  people,
  personLinks,
  personRoots,
  recordTables,
  shapeOf,
  tableNamed,
  type RecordTable,
  type RecordTableName,
  type Row,
} from '@/schema';
import { live, ownersLive } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';
import { countCashBook } from '@/services/money/cashBook';
import { describeFilter } from '@/services/money/describeFilter';
import { matchingTransactions, type TransactionFilter } from '@/services/money/filter';
import { distinctSets } from '@/services/people/identity';
import type { Phrase } from '@/types/phrase';

import { exportedFields } from './columns';
import { recordNames } from './recordNames';
import { listTitle } from './words';

/** A list as a screen shows it. */
export type Listed =
  | { table: RecordTableName }
  | { table: 'moiEntries'; eventId: string }
  | { table: 'transactions'; filter: TransactionFilter }
  | { table: 'transactions'; filter: TransactionFilter; cashBook: true };

async function narrowing(reader: Reader, list: Listed) {
  if ('eventId' in list) return eq(moiEntries.eventId, list.eventId);
  if ('filter' in list) return matchingTransactions(reader, list.filter);
  // Merged people are one person.
  if (list.table === 'personLinks') return ne(personLinks.kind, 'same');
  const listed = and(eq(personRoots.id, people.id), eq(personRoots.listed, true));
  return list.table === 'people' ? exists(reader.db.select().from(personRoots).where(listed)) : undefined;
}

/** The rows that count: live, and not part of something deleted. */
async function inList(reader: Reader, list: Listed) {
  const table = tableNamed(list.table);
  return and(live(table), ownersLive(table), await narrowing(reader, list));
}

/** Oldest first. */
export async function rowsOf(reader: Reader, list: Listed): Promise<Row<RecordTable>[]> {
  const table = tableNamed(list.table);
  const rows = await reader.db
    .select()
    .from(table)
    .where(await inList(reader, list))
    .orderBy(shapeOf(table).date?.column ?? table.createdAt, table.createdAt, table.seq);
  if (list.table !== 'people') return rows;
  const sets = await distinctSets(
    reader,
    rows.map(({ id }) => id as string),
  );
  return sets.map(({ person }) => person);
}

/** What narrows a list, in words. */
async function narrowedTo(reader: Reader, list: Listed): Promise<Phrase> {
  if ('eventId' in list) return [(await recordNames(reader, moiEvents, [list.eventId])).get(list.eventId)];
  return 'filter' in list ? describeFilter(reader, list.filter) : '';
}

export async function describeList(
  reader: Reader,
  list: Listed,
): Promise<{ list: Listed; title: Phrase; count: number }> {
  if ('cashBook' in list) {
    const title: Phrase = [{ key: 'money.cashBook' }, await narrowedTo(reader, list)];
    return { list, title, count: await countCashBook(reader, list.filter) };
  }
  const table = tableNamed(list.table);
  const [row] = await reader.db
    .select({ rows: count() })
    .from(table)
    .where(await inList(reader, list));
  return { list, title: [listTitle(table), await narrowedTo(reader, list)], count: row!.rows };
}

/** Every list that has something in it. */
export async function filledLists(reader: Reader) {
  const lists = [];
  for (const table of recordTables.filter((each) => exportedFields(each).length > 0)) {
    const list = { table: nameOf(table) };
    const [any] = await reader.db
      .select({ id: table.id })
      .from(table)
      .where(await inList(reader, list))
      .limit(1);
    if (any) lists.push({ list, title: listTitle(table) });
  }
  return lists;
}
