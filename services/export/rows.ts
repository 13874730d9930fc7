import { and, count } from 'drizzle-orm';

import type { Words } from '@/locales/words';
import { nameOf, recordTables, shapeOf, tableNamed } from '@/schema';
import { live, ownersLive } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';
import type { Phrase } from '@/types/phrase';

import { underFilter } from './cashBook';
import { exportedFields, gridOf, hooksOf } from './columns';
import type { Listed } from './hooks';
import { listTitle } from './words';

export type { Listed };

/** The rows that count are live, and not part of something deleted. */
async function resolve(reader: Reader, list: Listed) {
  const table = tableNamed(list.table);
  const narrowed = await hooksOf(table).narrowed?.(reader, list);
  return {
    ...narrowed,
    ...(await underFilter(reader, list)),
    table,
    where: and(live(table), ownersLive(table), narrowed?.where),
  };
}

/** Headings, then the rows, oldest first. */
export async function listGrid(reader: Reader, list: Listed, words: Words) {
  const { table, where, view } = await resolve(reader, list);
  if (view) return view.grid(words);
  const rows = await reader.db
    .select()
    .from(table)
    .where(where)
    .orderBy(shapeOf(table).date?.column ?? table.createdAt, table.createdAt, table.seq);
  return gridOf(reader, table, rows, words);
}

export async function describeList(
  reader: Reader,
  list: Listed,
): Promise<{ list: Listed; title: Phrase; count: number }> {
  const { table, where, words, view } = await resolve(reader, list);
  if (view) return { list, title: [view.title, words], count: await view.count() };
  const [row] = await reader.db.select({ rows: count() }).from(table).where(where);
  return { list, title: [listTitle(table), words], count: row!.rows };
}

/** Every list that has something in it. */
export async function filledLists(reader: Reader) {
  const lists = [];
  for (const table of recordTables.filter((each) => exportedFields(each).length > 0)) {
    const list = { table: nameOf(table) };
    const [any] = await reader.db
      .select({ id: table.id })
      .from(table)
      .where((await resolve(reader, list)).where)
      .limit(1);
    if (any) lists.push({ list, title: listTitle(table) });
  }
  return lists;
}
