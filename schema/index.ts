import { getTableName, isTable } from 'drizzle-orm';

import { isDerivedTable, isRecordTable, shapeOf, type RecordTable } from './recordTable';
import * as tables from './tables';

export * from './recordTable';
export * from './tables';
export * from './virtual';

type Exported = (typeof tables)[keyof typeof tables];
export type RecordTableName = Extract<Exported, RecordTable>['_']['name'];

/** Names any record in the app. */
export interface RecordRef {
  table: RecordTableName;
  id: string;
}

const exported: unknown[] = Object.values(tables);

/** The household's records: all that a backup or a sync carries. */
export const recordTables = exported.filter(isRecordTable);
export const derivedTables = exported.filter(isDerivedTable);
export const tableNames: string[] = exported.filter(isTable).map(getTableName);

/** A column of `table` that names a row of `target`. */
export interface Reference {
  table: RecordTable;
  target: RecordTable;
  column: string;
  /** The row is a part of its target, as a repayment is of its loan. */
  owned: boolean;
}

export const references = recordTables.flatMap((table) =>
  shapeOf(table).fields.flatMap(({ owner: owned = false, target, name: column }): Reference[] =>
    isRecordTable(target) ? [{ table, target, column, owned }] : [],
  ),
);
export const ownerTables = [...new Set(references.filter(({ owned }) => owned).map(({ target }) => target))];

export const nameOf = (table: RecordTable) => shapeOf(table).name as RecordTableName;
export const tableNamed = (name: RecordTableName) => recordTables.find((table) => nameOf(table) === name)!;
