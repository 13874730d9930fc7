// The records that two phones changed in two ways, until somebody has chosen.
import { and, count, desc, eq, sql } from 'drizzle-orm';

import { isDeletion, readEdits, rivalsIn, sameValues, type Edit } from '@/rules/edits';
import { isReadable } from '@/rules/merging';
import {
  nameOf,
  openConflicts,
  references,
  shapeOf,
  type Content,
  type RecordTable,
  type Row,
  type StoredRow,
} from '@/schema';
import { kindNamed } from '@/services/anyRecord';
import { fieldsWithoutBytes } from '@/services/db/bytes';
import { offsetPage, PAGE_LIMIT } from '@/services/db/paging';
import { reviseRows } from '@/services/db/records';
import { asRecord, asStored, contentOf } from '@/services/db/rows';
import { live, recordsById } from '@/services/db/sql';
import type { Book, Reader, Tx } from '@/services/db/types';
import { headingOf, listTitle } from '@/services/export/words';
import type { Line } from '@/types/line';
import { groupBy } from '@/utils/collections';
import { Refusal } from '@/utils/refusal';

import { fieldValue } from './fieldValues';
import { mendAreas } from './kinds';
import { linesOf } from './lines';
import { findTable } from './travelling';

/** Of each kind of part. */
const PARTS_SHOWN = 3;

async function recordOf(reader: Reader, { id, tableName }: Row<typeof openConflicts>) {
  const table = findTable(tableName)!;
  return { table, row: asStored(table, (await recordsById(reader, table, [id])).get(id)!) };
}

async function findConflict(reader: Reader, id: string) {
  const [open] = await reader.db.select().from(openConflicts).where(eq(openConflicts.id, id));
  return open && recordOf(reader, open);
}

export async function listConflicts(reader: Reader, _: void, offset: number | null) {
  const found = await reader.db
    .select()
    .from(openConflicts)
    .orderBy(desc(openConflicts.updatedAt), desc(openConflicts.id))
    .limit(PAGE_LIMIT)
    .offset(offset ?? 0);
  const page = offsetPage(found, offset);
  const items = page.items.map(async (open): Promise<Line> => {
    const { table, row } = await recordOf(reader, open);
    const [line] = await linesOf(reader, table, [row]);
    return { ...line!, detail: listTitle(table), link: { screen: 'Conflict', params: { id: row.id } } };
  });
  return { ...page, items: await Promise.all(items) };
}

export const countConflicts = async ({ db }: Reader) =>
  (await db.select({ count: count() }).from(openConflicts))[0]!.count;

/** Each group of fields that is in dispute, as its different versions. The first is the one in the book. */
const disputesIn = (table: RecordTable, row: StoredRow) =>
  readEdits(shapeOf(table), row)
    .groups.filter((group) => rivalsIn(group).length > 0)
    .map((group) => group.filter((edit) => group.find(({ values }) => sameValues(values, edit.values)) === edit));

/** Names a version by what it says, so that a choice never lands on one that came later. */
const keyOf = ({ values }: Edit) => JSON.stringify(values);

/** The latest of what goes out of sight, or loses its name, with a deleted record. */
async function partsOf(reader: Reader, owner: RecordTable, id: string) {
  const parts = { lines: [] as Line[], count: 0 };
  for (const { table, target, column, owned } of references) {
    if (target !== owner || !(owned || shapeOf(owner).namesOthers) || !kindNamed(nameOf(table))) continue;
    const its = and(live(table), eq(sql.identifier(column), id), sql`+${table.seq} > 0`);
    const records = await reader.db
      .select(fieldsWithoutBytes(table))
      .from(table)
      .where(its)
      .orderBy(desc(table.createdAt), table.id)
      .limit(PARTS_SHOWN);
    if (records.length === 0) continue;
    const rows = records.map((record) => asStored(table, record));
    parts.lines.push(...(await linesOf(reader, table, rows)).map((line) => ({ ...line, link: undefined })));
    parts.count += (await reader.db.select({ count: count() }).from(table).where(its))[0]!.count;
  }
  return parts;
}

async function choicesOf(reader: Reader, table: RecordTable, row: StoredRow, versions: Edit[]) {
  const inGroup = shapeOf(table).fields.filter((field) => field.name in versions[0]!.values && isReadable(field));
  const differing = inGroup.filter(({ name }) => new Set(versions.map(({ values }) => values[name])).size > 1);
  const fieldsOf = (values: Content) =>
    (differing.length > 0 ? differing : inGroup).map(async (field) => ({
      label: headingOf(table, field.name),
      value: await fieldValue(reader, table, { ...row, ...values }, field),
    }));
  return Promise.all(
    versions.map(async (edit) => ({
      key: keyOf(edit),
      changedAt: edit.at > 0 ? new Date(edit.at).toISOString() : null,
      deleted: isDeletion(edit),
      /** None where the question is whether the record is deleted. */
      fields: await Promise.all(fieldsOf(edit.values)),
    })),
  );
}

export type ConflictChoice = Awaited<ReturnType<typeof choicesOf>>[number];

/** The record and, for each group of fields in dispute, the versions to choose from. `null` once it is settled. */
export async function readConflict(reader: Reader, id: string) {
  const found = await findConflict(reader, id);
  if (!found) return null;
  const { table, row } = found;
  const disputes = disputesIn(table, row);
  const [line] = await linesOf(reader, table, [row]);
  return {
    kind: listTitle(table),
    record: row.deletedAt ? { ...line!, link: undefined } : line!,
    questions: await Promise.all(disputes.map((versions) => choicesOf(reader, table, row, versions))),
    parts: disputes.flat().some(isDeletion) ? await partsOf(reader, table, id) : null,
  };
}

const settle = (tx: Tx, table: RecordTable, rows: { id: string; chosen?: Content }[]) =>
  reviseRows(tx, table, rows, ({ chosen }, old) => {
    const row = { ...old!, ...chosen };
    return { deletedAt: row.deletedAt, content: contentOf(table, row), always: true, settles: true };
  });

/** Ends a record's conflict. `picks` are the keys of chosen versions; where there is none, the book's stays. */
export const settleConflict = (book: Book, { id, picks }: { id: string; picks: string[] }) =>
  book.write(async (tx) => {
    const found = await findConflict(tx, id);
    if (!found) throw new Refusal('errors.gone');
    const { table, row } = found;
    const picked = disputesIn(table, row).map((versions) => versions.find((edit) => picks.includes(keyOf(edit))));
    const chosen: Content = Object.assign({}, ...picked.map((edit) => edit?.values));
    const kind = 'deletedAt' in chosen && !chosen.deletedAt !== !row.deletedAt ? kindNamed(nameOf(table)) : undefined;
    const record = asRecord(table, { ...row, ...chosen, deletedAt: row.deletedAt });
    await kind?.guard?.(tx, record, chosen.deletedAt ? 'delete' : 'bringBack');
    await settle(tx, table, [{ id, chosen }]);
    await kind?.afterwards?.(tx, record);
    await mendAreas(tx);
    return id;
  });

/** Ends every conflict with what is in the book. */
export const settleAllConflicts = (book: Book) =>
  book.write(async (tx) => {
    for (const [name, rows] of groupBy(await tx.db.select().from(openConflicts), ({ tableName }) => tableName))
      await settle(tx, findTable(name)!, rows);
  });
