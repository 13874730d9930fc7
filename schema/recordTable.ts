import { getTableColumns, sql, type BuildColumns } from 'drizzle-orm';
import {
  index,
  integer,
  sqliteTable,
  text,
  type IndexColumn,
  type SQLiteColumn,
  type SQLiteColumnBuilderBase,
  type SQLiteTable,
  type SQLiteTableExtraConfigValue,
} from 'drizzle-orm/sqlite-core';
import { z } from 'zod';

import type { SqlValue } from '@/types/device/storage';

import { idRule, traits, type Trait } from './columns';

/** The oldest possible stamp. Built-in rows carry it, and as `deletedAt` it marks a row deleted for ever. */
export const EPOCH = '1970-01-01T00:00:00.000Z';

const stamps = () => ({
  id: text().primaryKey(),
  createdAt: text().notNull(),
  updatedAt: text().notNull(),
  deletedAt: text(),
  /** This phone's number for the row's last write; 0 on a row that is worked out from others and never travels. */
  seq: integer().notNull(),
  /** The phone that this version came from by sync. */
  origin: text(),
  /** Who made and edited the row, and its open conflicts: see rules/edits.ts. */
  edits: text(),
});
type Stamps = ReturnType<typeof stamps>;

export type RecordTable = SQLiteTable & Record<keyof Stamps, SQLiteColumn>;
export type Row<Table extends SQLiteTable> = Table['$inferSelect'];
/** A row without what SQLite works out and what only a merge reads. */
export type Saved<Table extends SQLiteTable> = Table extends unknown
  ? {
      [
        Name in keyof Row<Table> as Exclude<Name & keyof Table['$inferInsert'], 'seq' | 'origin' | 'edits'>
      ]: Row<Table>[Name];
    }
  : never;
/** What a service saves: without an id, a new row. */
export type Draft<Table extends RecordTable> = Omit<Table['$inferInsert'], keyof Stamps> & { id?: string };

export type DatedRow = { id: string; createdAt: string; updatedAt: string; deletedAt: string | null } & Content;
/** A row as it is stored, kept in versions and carried between phones: its stamps and its fields, as SQL values. */
export type StoredRow = DatedRow & { edits: string | null };
export type Content = Record<string, SqlValue>;

export interface Field extends Trait {
  name: string;
  column: SQLiteColumn;
}

export interface Shape {
  name: string;
  /** The row's content: every column but the stamps and the generated ones. */
  fields: Field[];
  /** The column names of a `StoredRow`. */
  columns: string[];
  /** Each column has its own rule, and none spans two. */
  rule: z.ZodObject<Record<string, z.ZodType>>;
  date?: Field;
  source?: Field;
  /** Every field, in the groups that a merge takes as one. */
  groups: string[][];
  alike?: string[];
  namesOthers?: boolean;
  bulky?: boolean;
}

interface TableOptions<Name, Table> {
  /** The day that a row is listed, searched and exported under. */
  date?: Name;
  /** Fields that make sense only together, such as an amount and its currency. */
  together?: Name[][];
  /** Rows from two phones that agree in these fields may be one event entered twice. */
  alike?: Name[];
  /** A row with a value here is worked out from the record that it names. Each phone makes it, so it never travels. */
  source?: Name;
  /** What points at such a row takes its name from it, and so is harmed if the row is deleted for ever. */
  namesOthers?: boolean;
  /** Its rows are large. They are copied a few at a time, and all snapshots share one copy of them. */
  bulky?: boolean;
  indexes?(table: Table): SQLiteTableExtraConfigValue[];
}

const shapes = new Map<unknown, Shape>();
const stampRule = () => z.iso.datetime({ precision: 3 });

const rowRule = (fields: Field[]) =>
  z.object({
    id: idRule(),
    createdAt: stampRule(),
    updatedAt: stampRule(),
    deletedAt: stampRule().nullable(),
    edits: z.string().nullable(),
    ...Object.fromEntries(fields.map(({ name, column, rule }) => [name, column.notNull ? rule() : rule().nullable()])),
  });

export const isRecordTable = (value: unknown): value is RecordTable => shapes.has(value);
export const shapeOf = (table: RecordTable) => shapes.get(table)!;

/** An index over the rows that are not deleted. A query uses it only if it says `live(table)`. */
export const liveIndex = (name: string, ...columns: [IndexColumn, ...IndexColumn[]]) =>
  index(name)
    .on(...columns)
    .where(sql`"deletedAt" is null`);

/** The same, over those that have a value in the first column. Where most rows have none, it costs them nothing. */
export const sparseIndex = (name: string, first: SQLiteColumn, ...others: IndexColumn[]) =>
  index(name)
    .on(first, ...others)
    .where(sql.raw(`"deletedAt" is null and "${first.name}" is not null`));

/** Defines a table of the household's records. That alone gives it a place in undo, backup, sync and wipe. */
export function recordTable<Name extends string, Columns extends Record<string, SQLiteColumnBuilderBase>>(
  name: Name,
  columns: Columns,
  options: TableOptions<NoInfer<keyof Columns & string>, BuildColumns<Name, Stamps & Columns, 'sqlite'>> = {},
) {
  const table = sqliteTable(name, { ...stamps(), ...columns }, (self) => [
    index(`${name}_seq`).on(self.seq),
    index(`${name}_deleted`)
      .on(self.deletedAt, self.id)
      .where(sql`"deletedAt" is not null`),
    ...(options.indexes?.(self) ?? []),
  ]);
  const built: Record<string, SQLiteColumn> = getTableColumns(table as SQLiteTable);
  const fields = Object.entries(columns).flatMap(([key, builder]) => {
    const trait = traits.get(builder);
    return trait ? [{ ...trait, target: trait.self ? table : trait.target, name: key, column: built[key]! }] : [];
  });
  const { date, source, together = [], alike, namesOthers, bulky } = options;
  const grouped: string[] = together.flat();
  let rule: Shape['rule'] | undefined;
  shapes.set(table, {
    name,
    fields,
    columns: ['id', 'createdAt', 'updatedAt', 'deletedAt', ...fields.map((field) => field.name), 'edits'],
    // Built when the table is first written, so that a launch does not wait for every table's.
    get rule() {
      return (rule ??= rowRule(fields));
    },
    date: fields.find((field) => field.name === date),
    source: fields.find((field) => field.name === source),
    groups: [...together, ...fields.flatMap((field) => (grouped.includes(field.name) ? [] : [[field.name]]))],
    alike,
    namesOthers,
    bulky,
  });
  return table;
}

const derivedTables = new Set<unknown>();
export const isDerivedTable = (value: unknown): value is SQLiteTable => derivedTables.has(value);

/** Marks a look-up table that a follower fills from the records. It never travels, and is emptied with them. */
export function derived<Table extends SQLiteTable>(table: Table) {
  derivedTables.add(table);
  return table;
}
