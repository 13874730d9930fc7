export type SqlValue = string | number | null;

/** Runs one statement. Rows are arrays, so that same-named columns of a join survive. */
export type SqlQuery = (sql: string, params?: readonly SqlValue[]) => Promise<SqlValue[][]>;

export interface SqlDriver {
  query: SqlQuery;
  close(): Promise<void>;
}

/** The app's one database file. */
export interface Storage {
  /** Whether this build of SQLite encrypts. Answers without touching the file. */
  encrypts(): Promise<boolean>;
  exists(): Promise<boolean>;
  /**
   * Opens or creates the file under a key of 64 hex digits. A wrong key fails only at the first read.
   * With a path from `Files`, it opens that file instead.
   */
  open(key: string, path?: string): Promise<SqlDriver>;
  /** A second connection to the open file, for one long read that holds nothing up. It may write to attached files. */
  openReader(key: string): Promise<SqlDriver>;
  /** Moves a closed database from `Files` into the place of the closed file. */
  replaceWith(path: string): Promise<void>;
  /** Removes the closed file and its journals. A missing file is no error. */
  remove(): Promise<void>;
}
