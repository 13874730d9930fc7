// What can be done to a record of any kind.
import { and, eq, gt, isNull } from 'drizzle-orm';

import {
  accounts,
  categories,
  EPOCH,
  isRecordTable,
  nameOf,
  people,
  shapeOf,
  tableNamed,
  type Field,
  type RecordRef,
  type RecordTable,
  type RecordTableName,
  type Row,
} from '@/schema';
import type { DueRef } from '@/types/feeds';
import { Refusal } from '@/utils/refusal';

import { areas } from './areas';
import { undoWrites } from './db/history';
import { bringBack, remove } from './db/records';
import { findRecord, recordsById } from './db/sql';
import type { Book, Reader, Tx, UndoToken } from './db/types';
import { bringBackUsedAccounts } from './money/accounts';
import { keepUnderLiveCategory } from './money/categories';

/** The rows that can be brought back. A category whose entries were moved is not among them: it must go on pointing there. */
export const inBin = (table: RecordTable) =>
  and(gt(table.deletedAt, EPOCH), table === categories ? isNull(categories.movedToId) : undefined);

export const recordKinds = () => areas.flatMap((area) => area.records ?? []);

export const kindNamed = (name: RecordTableName) => recordKinds().find((kind) => nameOf(kind.table) === name);

/** A live record as a line, or `null` if it is gone. */
export async function describeRecord(reader: Reader, { table, id }: RecordRef) {
  const kind = kindNamed(table);
  const row = kind && (await findRecord(reader, kind.table, id));
  return (row && (await kind.lines(reader, [row]))[0]) ?? null;
}

const anyRow = async (reader: Reader, table: RecordTable, id: string) =>
  (await recordsById(reader, table, [id])).get(id);

/** Into the bin, or out of it. Asking twice does it once. */
async function moveRow(tx: Tx, table: RecordTable, row: Row<RecordTable>, action: 'delete' | 'bringBack') {
  if (!!row.deletedAt === (action === 'delete')) return;
  const kind = kindNamed(nameOf(table));
  await kind?.guard?.(tx, row, action);
  await (action === 'delete' ? remove : bringBack)(tx, table, [row.id as string]);
  await kind?.afterwards?.(tx, row);
}

export const deleteRecord = (book: Book, { table: name, id }: RecordRef) =>
  book.write(async (tx) => {
    const table = tableNamed(name);
    const row = await anyRow(tx, table, id);
    if (!row) throw new Refusal('errors.gone');
    await moveRow(tx, table, row, 'delete');
    return id;
  });

/** A record cannot do without what it is part of, what it must name, its person or its account. */
const isNeeded = ({ owner, column, target }: Field) =>
  owner || column.notNull || target === people || target === accounts;

/** Brings back a row after the deleted records that it needs, and gives those. */
async function bringBackWithNeeds(tx: Tx, table: RecordTable, row: Row<RecordTable>) {
  const others: RecordRef[] = [];
  for (const { name, target } of shapeOf(table).fields.filter(isNeeded)) {
    if (!isRecordTable(target) || !row[name]) continue;
    const id = row[name] as string;
    const [needed] = await tx.db
      .select()
      .from(target)
      .where(and(eq(target.id, id), inBin(target)));
    if (needed) others.push(...(await bringBackWithNeeds(tx, target, needed)), { table: nameOf(target), id });
  }
  await moveRow(tx, table, row, 'bringBack');
  return others;
}

/** Gives the titles of the other records that came back with it. */
export const bringBackRecord = (book: Book, { table: name, id }: RecordRef) =>
  book.write(async (tx) => {
    const table = tableNamed(name);
    const row = await anyRow(tx, table, id);
    if (!row) throw new Refusal('errors.gone');
    if (row.deletedAt === EPOCH) return [];
    const others = await bringBackWithNeeds(tx, table, row);
    await keepUnderLiveCategory(tx, table, row);
    for (const used of await bringBackUsedAccounts(tx)) others.push({ table: 'accounts', id: used });
    return Promise.all(others.map(async (other) => (await describeRecord(tx, other))?.title));
  });

export const answerDue = (book: Book, due: DueRef) =>
  book.write(async (tx) => {
    const row = await findRecord(tx, tableNamed(due.table), due.id);
    if (!row) throw new Refusal('errors.gone');
    return kindNamed(due.table)!.answer!(tx, row, due);
  });

/** A record as a line, even if it has just been deleted. */
export async function describeWritten(reader: Reader, { table, id }: RecordRef) {
  const kind = kindNamed(table);
  const row = kind && (await anyRow(reader, kind.table, id));
  return (row && row.deletedAt !== EPOCH && (await kind?.lines(reader, [row]))?.[0]) || null;
}

export const undo = (book: Book, token: UndoToken) => book.write((tx) => undoWrites(tx, token));
