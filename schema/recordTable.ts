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
});
type Stamps = ReturnType<typeof stamps>;

export type RecordTable = SQLiteTable & Record<keyof Stamps, SQLiteColumn>;
export type Row<Table extends SQLiteTable> = Table['$inferSelect'];
/** What a service saves: without an id, a new row. */
export type Draft<Table extends RecordTable> = Omit<Table['$inferInsert'], keyof Stamps> & { id?: string };

/** A row as it is kept in versions and carried between phones: four stamps, then `Shape.fields` in order. */
export type StoredRow = [id: string, createdAt: string, updatedAt: string, deletedAt: string | null, ...SqlValue[]];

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
  rule: z.ZodType<StoredRow>;
}

const shapes = new Map<unknown, Shape>();
const stampRule = z.iso.datetime({ precision: 3 });

export const isRecordTable = (value: unknown): value is RecordTable => shapes.has(value);
export const shapeOf = (table: RecordTable) => shapes.get(table)!;

/** An index over the rows that are not deleted. A query uses it only if it says `live(table)`. */
export const liveIndex = (name: string, ...columns: [IndexColumn, ...IndexColumn[]]) =>
  index(name)
    .on(...columns)
    .where(sql`"deletedAt" is null`);

/** Defines a table of the household's records. That alone gives it a place in undo, backup, sync and wipe. */
export function recordTable<Name extends string, Columns extends Record<string, SQLiteColumnBuilderBase>>(
  name: Name,
  columns: Columns,
  indexes?: (table: BuildColumns<Name, Stamps & Columns, 'sqlite'>) => SQLiteTableExtraConfigValue[],
) {
  const table = sqliteTable(name, { ...stamps(), ...columns }, (self) => [
    index(`${name}_seq`).on(self.seq),
    index(`${name}_deleted`)
      .on(self.deletedAt, self.id)
      .where(sql`"deletedAt" is not null`),
    ...(indexes?.(self) ?? []),
  ]);
  const built: Record<string, SQLiteColumn> = getTableColumns(table as SQLiteTable);
  const fields = Object.entries(columns).flatMap(([key, builder]) => {
    const trait = traits.get(builder);
    return trait ? [{ ...trait, name: key, column: built[key]! }] : [];
  });
  const rules = fields.map((field) => (field.column.notNull ? field.rule : field.rule.nullable()));
  shapes.set(table, {
    name,
    fields,
    columns: ['id', 'createdAt', 'updatedAt', 'deletedAt', ...fields.map((field) => field.name)],
    rule: z.tuple([idRule, stampRule, stampRule, stampRule.nullable(), ...rules]) as z.ZodType as z.ZodType<StoredRow>,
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
