// A cheap phone resets its clock, and every figure "as of today" rests on it.
import { and, between, gt } from 'drizzle-orm';

import { FIRST_DAY } from '@/constants/limits';
import { isBelievable } from '@/rules/clock';
import { dayOf, isWithin } from '@/rules/dates';
import { derivedId } from '@/rules/ids';
import { withTimesCorrected } from '@/rules/stamping';
import {
  nameOf,
  recordTables,
  rowVersions,
  settings,
  shapeOf,
  writeCounter,
  type ClockJump,
  type RecordTable,
  type StoredRow,
} from '@/schema';
import type { ReviewItem } from '@/types/feeds';
import { groupBy } from '@/utils/collections';

import { kindNamed } from './anyRecord';
import { fieldsWithoutBytes } from './db/bytes';
import { idsOf } from './db/follow';
import { remove } from './db/records';
import { asStored, writeRows } from './db/rows';
import { live, recordsById } from './db/sql';
import type { Book, Reader, Tx } from './db/types';
import { linesOf } from './merge/lines';
import { findTable } from './merge/travelling';
import { readSettings } from './settings';

const dayAt = (stamp: string) => dayOf(new Date(stamp));

const readCounter = async ({ db }: Reader) => (await db.select().from(writeCounter))[0]!;

/** The day of the book's latest write, if today's date cannot be believed beside it. */
export async function dateInDoubt(reader: Reader) {
  const { writtenAt } = await readCounter(reader);
  return writtenAt && !isBelievable(reader.today(), dayAt(writtenAt)) ? dayAt(writtenAt) : null;
}

/** A row such as a finished reminder holds nothing but a date, which gives it its id and so cannot be corrected. */
function onlyTicksOffDate(table: RecordTable, row: StoredRow) {
  const { fields, date } = shapeOf(table);
  const idOnAnotherDay = kindNamed(nameOf(table))?.idOf?.({ ...row, [date!.name]: FIRST_DAY }, row) ?? row.id;
  return idOnAnotherDay !== row.id && fields.every((field) => field.owner || field === date);
}

/** Moves what was stamped after a jump that has proved wrong to just after the last right time, in the same order. */
async function takeBackJump(tx: Tx, { from, to, seq }: ClockJump, until: string) {
  const [start, end] = [Date.parse(to), Date.parse(until) + 1000];
  const correct = (time: number) => (time >= start && time <= end ? Date.parse(from) + 1 + time - start : time);
  const misdated = (await readSettings(tx)).misdated ?? [];
  for (const table of recordTables) {
    const shape = shapeOf(table);
    const rows = (await tx.db.select(fieldsWithoutBytes(table)).from(table).where(gt(table.seq, seq))).map((record) =>
      asStored(table, record),
    );
    const writes = rows.flatMap((old) => {
      const row = withTimesCorrected(shape, old, tx.writer, correct);
      return row ? [{ row, old }] : [];
    });
    await writeRows(tx, table, writes);

    const dateOf = (row: StoredRow) => String(shape.date && !row.deletedAt ? row[shape.date.name] : '');
    const dated = rows.filter((row) => isWithin(dateOf(row), { from: dayAt(to), to: dayAt(until) }));
    for (const row of dated)
      if (onlyTicksOffDate(table, row)) await remove(tx, table, [row.id], 'undo');
      else misdated.push({ table: shape.name, id: row.id, date: dateOf(row) });
  }
  await tx.local.update(settings).set({ misdated });
  await tx.local
    .update(rowVersions)
    .set({ replacedAt: tx.now })
    .where(between(rowVersions.replacedAt, to, until));
}

/** A clock that ran ahead by too little to be asked about has left records which were made, and dated, in the future. */
async function noteDatedAhead(tx: Tx) {
  const misdated = (await readSettings(tx)).misdated ?? [];
  for (const table of recordTables) {
    const { name, date: field } = shapeOf(table);
    if (!field) continue;
    const ahead = and(live(table), gt(table.seq, 0), gt(field.column, tx.today()));
    for (const record of await tx.db.select(fieldsWithoutBytes(table)).from(table).where(ahead)) {
      const row = asStored(table, record);
      const date = String(row[field.name]);
      if (date <= dayAt(row.createdAt) && !onlyTicksOffDate(table, row) && !idsOf(misdated).includes(row.id))
        misdated.push({ table: name, id: row.id, date });
    }
  }
  await tx.local.update(settings).set({ misdated });
}

/** The user says that today's date is right. That shows an earlier jump to be wrong if the clock has come back from it. */
export const confirmDate = (book: Book) =>
  book.write(async (tx) => {
    const { writtenAt, clockJump: jump } = await readCounter(tx);
    if (!writtenAt || !(await dateInDoubt(tx))) return;
    const cameBack = jump && tx.now >= jump.from && (tx.now < jump.to || writtenAt < jump.from);
    if (cameBack) await takeBackJump(tx, jump, writtenAt);
    else if (isBelievable(dayAt(writtenAt), tx.today())) await noteDatedAhead(tx);
    const clockJump = cameBack ? null : { from: writtenAt, to: tx.now, seq: tx.seq };
    await tx.local.update(writeCounter).set({ writtenAt: tx.now, clockJump });
  });

/** The records that still have the date which a wrong clock gave them. */
export async function misdatedItems(reader: Reader) {
  const items: ReviewItem[] = [];
  for (const [name, entries] of groupBy((await readSettings(reader)).misdated ?? [], ({ table }) => table)) {
    const table = findTable(name)!;
    const records = await recordsById(reader, table, idsOf(entries));
    const rows = entries.flatMap(({ id, date }) => {
      const record = records.get(id);
      return record && !record.deletedAt && record[shapeOf(table).date!.name] === date ? asStored(table, record) : [];
    });
    for (const line of await linesOf(reader, table, rows))
      items.push({ id: derivedId('misdated', line.id), question: { key: 'sync.date_misdated' }, records: [line] });
  }
  return items;
}
