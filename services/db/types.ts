import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { RecordRef, RecordTable, Saved } from '@/schema';
import type { Day } from '@/types/calendar';
import type { HeadlessDevice } from '@/types/device';
import type { SqlQuery } from '@/types/device/storage';
import type { Unsubscribe } from '@/types/device/system';

/** What a service needs in order to read. A `Book` and a `Tx` are both readers. */
export interface Reader {
  db: Pick<SqliteRemoteDatabase, 'select' | 'selectDistinct' | 'values' | '$with' | 'with'>;
  device: HeadlessDevice;
  today(): Day;
  share?<Result>(read: Read<Result>): Promise<Result>;
}

export type Read<Result> = (reader: Reader) => Promise<Result>;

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
  /** The name under which this phone edits rows. */
  writer: string;
  /** Work that is done once, after the last follower, however often it is asked for. */
  readonly beforeCommit: Set<(tx: Tx) => Promise<unknown>>;
  readonly areas: readonly BookArea[];
  /** The id last written in each table, the latest table last. */
  readonly written: Map<RecordTable, string>;
  /** What followers have yet to hear, by table and id. */
  readonly changes: Map<SQLiteTable, Map<string, Change>>;
}

/** The writes of one unit of work: those numbered after `after`, up to `upTo`. */
export interface UndoToken {
  after: number;
  upTo: number;
  /** The record that it was about: the one whose id it gave, or else the last that it wrote. */
  record?: RecordRef;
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
  /**
   * Runs a long job on a second connection, which holds up no read or write. It reads the book, and may write attached
   * files. Such jobs run one at a time, and may await the book.
   */
  aside<Value>(job: (query: SqlQuery) => Promise<Value>): Promise<Value>;
  /** Closes the file for a job that may put another in its place, and opens it again. */
  whileClosed<Value>(job: () => Promise<Value>): Promise<Value>;
  /** Hears that a job met a damaged page. If the book's own connection did, it can read no more. */
  onDamage(listener: (fatal: boolean) => void): Unsubscribe;
  /** Hears which tables each commit touched. */
  onCommit(listener: (tables: string[]) => void): Unsubscribe;
  close(): Promise<void>;
}

/** Hears how far a job has come, from 0 to 1. The job waits for a promise, which lets a screen be drawn. */
export type OnProgress = (fraction: number) => unknown;

/** A row that was made, edited or deleted. A tombstone is a row too: only one that left its table has no `after`. */
export interface Change<Table extends SQLiteTable = SQLiteTable> {
  id: string;
  before?: Saved<Table>;
  after?: Saved<Table>;
  /** The rowid that it had when it left its table. */
  freedRowid?: number;
}

/**
 * Keeps something that is worked out from a table in step with it. It runs before the commit, on batches of changes,
 * whatever made them: a form, an undo, an import, a sync, a rebuild or another follower. Followers run in no order, so
 * one must follow every table that it reads.
 */
export interface Follower<Table extends SQLiteTable = SQLiteTable> {
  table: Table;
  run(tx: Tx, changes: Change<Table>[]): Promise<unknown>;
  /** It only redoes rows of another table, which have a follower of their own, so a rebuild leaves it out. */
  indirect?: boolean;
}

/** What the book needs of an area. */
export interface BookArea {
  followers?: Follower[];
  /** Adds built-in rows where they are missing. Runs at every launch, and after a restore. */
  seed?(tx: Tx): Promise<void>;
}
