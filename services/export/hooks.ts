import type { SQL } from 'drizzle-orm';

import type { Field, RecordTable, RecordTableName, Row } from '@/schema';
import type { Reader } from '@/services/db/types';
import type { Phrase } from '@/types/phrase';

/** A list as a screen shows it. Whatever else it has narrows it, and is for its table's `narrowed` to read. */
export type Listed = { table: RecordTableName } & Record<string, unknown>;

/** The columns that one field fills. */
export interface ColumnGroup {
  headings: Phrase[];
  cells(value: string): (Phrase | undefined)[];
}

interface Narrowed {
  where?: SQL;
  /** The narrowing, in words. */
  words?: Phrase;
}

/** What is particular to one table in an export. */
export interface ExportHooks<Table extends RecordTable = RecordTable> {
  /** Which of its live rows a list holds. */
  narrowed?(reader: Reader, list: Listed): Narrowed | Promise<Narrowed>;
  /** The rows as the app shows them, where that is read from other rows too. */
  shown?(reader: Reader, rows: Row<Table>[]): Promise<Row<Table>[]>;
  /** The word for a stored value that is no choice, but stands for one. */
  valueWord?(field: string, value: string): Phrase | undefined;
  /** Many of its records have one title, so their detail is part of their name. */
  sharesTitles?: boolean;
  /** What an empty reference means. */
  noTarget?: Phrase;
  /** Several columns in place of a name, for a field of another table that points at these records. */
  columnsFor?(reader: Reader, field: Field, ids: (string | null)[]): Promise<ColumnGroup | undefined>;
}
