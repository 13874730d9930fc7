import type { SQL } from 'drizzle-orm';
import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { RecordTable, Row } from '@/schema';
import type { Day } from '@/types/calendar';
import type { HeadlessDevice } from '@/types/device';
import type { SqlQuery } from '@/types/device/storage';
import type { Unsubscribe } from '@/types/device/system';

/** What a service needs in order to read. A `Book` and a `Tx` are both readers. */
export interface Reader {
  db: Pick<SqliteRemoteDatabase, 'select' | 'selectDistinct' | 'values' | '$with' | 'with'>;
  device: HeadlessDevice;
  today(): Day;
}

/** One unit of work. Inside it use only this: awaiting the book there would wait for ever. */
export interface Tx extends Reader {
  /** For the tables that belong to this phone. Records are written through `records.ts`, which stamps them. */
  local: Pick<SqliteRemoteDatabase, 'insert' | 'update' | 'delete'>;
  query: SqlQuery;
  /** When the unit began, as a stamp. */
  now: string;
  /** The number of the last write before this unit. */
  readonly after: number;
  /** The number of the latest write. */
  seq: number;
}

/** The writes of one unit of work: those numbered after `after`, up to `upTo`. */
export interface UndoToken {
  after: number;
  upTo: number;
}

export interface Written<Value> {
  value: Value;
  undo: UndoToken;
}

export type Write = <Value>(job: (tx: Tx) => Promise<Value>) => Promise<Written<Value>>;

/** The open database: one connection behind one queue. */
export interface Book extends Reader {
  /** Runs a unit of work in one transaction. Reads never see half of it. */
  write: Write;
  /** Holds the queue for work that cannot all be inside one transaction, such as ATTACH. */
  exclusive<Value>(job: (connection: { query: SqlQuery; write: Write }) => Promise<Value>): Promise<Value>;
  /** Hears which tables each commit touched. */
  onCommit(listener: (tables: string[]) => void): Unsubscribe;
  close(): Promise<void>;
}

/**
 * Keeps something that is worked out from a table in step with it. It runs before the commit, on batches of the rows
 * that changed, deleted ones too, whatever changed them: a form, an undo, an import, a restore or a sync.
 */
export interface RowFollower<Table extends RecordTable = RecordTable> {
  table: Table;
  run(tx: Tx, changed: Row<Table>[]): Promise<unknown>;
}

/** A follower that works in SQL on the rows written after `tx.after`, so that they need not be read for it. */
export interface SqlFollower {
  table: RecordTable;
  runInSql(tx: Tx): Promise<unknown>;
  /** These rows are about to leave the table without tombstones. */
  forget?(tx: Tx, where: SQL): Promise<unknown>;
}

export type Follower = RowFollower | SqlFollower;
