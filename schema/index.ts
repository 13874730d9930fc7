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

/** Rows of `part`, such as repayments, belong to a row of `owner`. */
export interface Ownership {
  owner: RecordTable;
  part: RecordTable;
  /** The part's column that names its owner, and the place of that in a `StoredRow`. */
  column: string;
  place: number;
}

export const ownerships = recordTables.flatMap((part) =>
  shapeOf(part).fields.flatMap(({ owner, target, name }): Ownership[] =>
    owner && isRecordTable(target)
      ? [{ owner: target, part, column: name, place: shapeOf(part).columns.indexOf(name) }]
      : [],
  ),
);

export const nameOf = (table: RecordTable) => shapeOf(table).name as RecordTableName;
export const tableNamed = (name: RecordTableName) => recordTables.find((table) => nameOf(table) === name)!;
