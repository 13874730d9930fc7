// What can be done to a record of any kind.
import { EPOCH, nameOf, tableNamed, type RecordRef, type RecordTableName } from '@/schema';
import type { DueRef } from '@/types/feeds';
import { Refusal } from '@/utils/refusal';

import { areas } from './areas';
import { undoWrites } from './db/history';
import { bringBack, remove } from './db/records';
import { findRecord, recordsById } from './db/sql';
import type { Book, Reader, UndoToken } from './db/types';

export const recordKinds = () => areas.flatMap((area) => area.records ?? []);

export const kindNamed = (name: RecordTableName) => recordKinds().find((kind) => nameOf(kind.table) === name);

/** A live record as a line, or `null` if it is gone. */
export async function describeRecord(reader: Reader, { table, id }: RecordRef) {
  const kind = kindNamed(table);
  const row = kind && (await findRecord(reader, kind.table, id));
  return (row && (await kind.lines(reader, [row]))[0]) ?? null;
}

const guarded = (action: 'delete' | 'bringBack', act: typeof remove) => (book: Book, ref: RecordRef) =>
  book.write(async (tx) => {
    const table = tableNamed(ref.table);
    const row = (await recordsById(tx, table, [ref.id])).get(ref.id);
    if (!row) throw new Refusal('errors.gone');
    await kindNamed(ref.table)?.guard?.(tx, row, action);
    await act(tx, table, [ref.id]);
  });

export const deleteRecord = guarded('delete', remove);
export const bringBackRecord = guarded('bringBack', bringBack);

export const answerDue = (book: Book, due: DueRef) =>
  book.write(async (tx) => {
    const row = await findRecord(tx, tableNamed(due.table), due.id);
    if (!row) throw new Refusal('errors.gone');
    return kindNamed(due.table)!.answer!(tx, row, due);
  });

/** A record as a line, even if it has just been deleted. */
export async function describeWritten(reader: Reader, { table, id }: RecordRef) {
  const kind = kindNamed(table);
  const rows = kind && (await recordsById(reader, kind.table, [id]));
  const row = rows?.get(id);
  return (row && row.deletedAt !== EPOCH && (await kind?.lines(reader, [row]))?.[0]) || null;
}

export const undo = (book: Book, token: UndoToken) => book.write((tx) => undoWrites(tx, token));
