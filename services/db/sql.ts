import { and, eq, isNull, or, sql, type SQLWrapper } from 'drizzle-orm';

import { fromThousandths } from '@/rules/decimal';
import { tidyLine } from '@/rules/text';
import { isRecordTable, shapeOf, type RecordTable, type Row } from '@/schema';
import { distinct } from '@/utils/collections';

import { fieldsWithoutBytes } from './bytes';
import type { Reader } from './types';

export const live = (table: Pick<RecordTable, 'deletedAt'>) => isNull(table.deletedAt);

/** Whether a row is not part of something deleted. */
export const ownersLive = (table: RecordTable) =>
  and(
    ...shapeOf(table).fields.map(({ owner, target, column }) =>
      owner && isRecordTable(target)
        ? or(isNull(column), sql`exists (select 1 from ${target} where ${target.id} = ${column} and ${live(target)})`)
        : undefined,
    ),
  );

/** `column IN values`, for any number of values, as one bound parameter. */
export const among = (column: SQLWrapper, values: readonly string[]) =>
  // With one value SQLite can also take the order of rows from the index.
  values.length === 1
    ? sql`${column} = ${values[0]}`
    : sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;

/** The exact sum of a thousandths column, as a decimal. It crosses as text, because a double would round it. */
export const total = (thousandths: SQLWrapper) =>
  sql`cast(coalesce(sum(${thousandths}), 0) as text)`.mapWith(fromThousandths);

/** Whether the column holds what was typed. `%` and `_` stand for themselves. */
export const contains = (column: SQLWrapper, typed: string) =>
  sql`${column} like ${`%${tidyLine(typed).replace(/[\\%_]/g, '\\$&')}%`} escape '\\'`;

/** A live record, or `null`. */
export async function findRecord<Table extends RecordTable>({ db }: Reader, table: Table, id: string) {
  const [row] = await db
    .select(fieldsWithoutBytes(table))
    .from(table as RecordTable)
    .where(and(eq(table.id, id), live(table)));
  return (row ?? null) as Row<Table> | null;
}

/** Records by id, deleted ones too: what points at a deleted record still shows its name. */
export async function recordsById<Table extends RecordTable>(
  { db }: Reader,
  table: Table,
  ids: readonly (string | null | undefined)[],
) {
  const wanted = distinct(ids);
  const rows =
    wanted.length > 0
      ? await db
          .select(fieldsWithoutBytes(table))
          .from(table as RecordTable)
          .where(among(table.id, wanted))
      : [];
  return new Map(rows.map((row) => [row.id as string, row as Row<Table>]));
}
