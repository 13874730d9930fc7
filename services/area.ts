import type { TextKey } from '@/locales';
import type { RecordTable, Row } from '@/schema';
import type { DayRange } from '@/types/calendar';
import type { AgendaItem, BalanceLine, Dealing, DealingsQuery, DueRef, ReviewItem, Flow, Holding } from '@/types/feeds';
import type { Line } from '@/types/line';
import type { Phrase } from '@/types/phrase';

import type { BookArea, Reader, Tx } from './db/types';
import type { ExportHooks } from './export/hooks';

/** How one table's rows appear outside their own area: in search, in "Recently deleted", and as a link's target. */
export interface RecordKind<Table extends RecordTable = RecordTable> {
  table: Table;
  /** The heading over such records. */
  label: TextKey;
  /** One line for each row, deleted or not, under the row's own id. */
  lines(reader: Reader, rows: Row<Table>[]): Line[] | Promise<Line[]>;
  /** Search looks through the text, amounts and people of these records. */
  searchable?: boolean;
  /** Values of a choice column by whose names search also finds a record, as "wedding" does a function. */
  types?: [value: string, name: TextKey][];
  /** Runs before a row is deleted or brought back, and throws a `Refusal` if that would make a figure wrong. */
  guard?(tx: Tx, row: Row<Table>, action: 'delete' | 'bringBack'): Promise<void>;
  /** Runs once a row has been deleted or brought back, to correct the records that follow from it. */
  afterwards?(tx: Tx, row: Row<Table>): Promise<unknown>;
  /** The records that are deleted with a row though the schema does not make them part of it. */
  takesWith?(reader: Reader, row: Row<Table>): Promise<{ label: TextKey; lines: Line[] }>;
  /** Records the one-tap answer to one of the row's dues. It refuses with `errors.notDue` if that no longer stands. */
  answer?(tx: Tx, row: Row<Table>, due: DueRef): Promise<unknown>;
  /** The id that a row takes from a parent's. When two parents prove to be one, an `old` row that had it gets a new one. */
  idOf?(row: Row<Table>, old: Row<Table>): string | null;
  /** For each id, that of the record which it stands for, as a merged person does for the root of their set. */
  roots?(reader: Reader, ids: string[]): Promise<Map<string, string>>;
  /** Makes one of two records, where that is not done by deleting the other and moving what points at it. */
  join?(tx: Tx, keptId: string, otherId: string): Promise<unknown>;
  exporting?: ExportHooks<Table>;
}

export const recordKind = <Table extends RecordTable>(
  table: Table,
  kind: Omit<RecordKind<Table>, 'table'>,
): RecordKind => ({ table, ...kind });

export interface AgendaRange extends DayRange {
  /** An area may leave out a repeating due unless it is its record's oldest unpaid one. */
  nextOnly?: boolean;
  /** Festivals take astronomy, so they are worked out only where they are shown. */
  withFestivals?: boolean;
}

/** A file in the ZIP of everything. It is read only when its turn comes. */
export interface ExportedFile {
  folders: Phrase[];
  name: Phrase;
  extension: string;
  read(): Promise<Uint8Array>;
}

/** What an area publishes. Home, the person page, the calendar, notifications and search know areas only by this. */
export interface Area extends BookArea {
  records?: RecordKind[];
  /** At least the newest `limit` dealings that follow the cursor, in any order. */
  dealings?(reader: Reader, query: DealingsQuery): Promise<Dealing[]>;
  /** What falls in the range. Paid dues and finished tasks are left out. */
  agenda?(reader: Reader, range: AgendaRange): Promise<AgendaItem[]>;
  /** What fell due before today and still waits. */
  overdue?(reader: Reader): Promise<AgendaItem[]>;
  /** What is owed today: by everyone, or with `personIds` by one merged person. */
  balances?(reader: Reader, personIds?: string[]): Promise<BalanceLine[]>;
  holdings?(reader: Reader): Promise<Holding[]>;
  flows?(reader: Reader, range: DayRange): Promise<Flow[]>;
  reviewItems?(reader: Reader): Promise<ReviewItem[]>;
  files?(reader: Reader): Promise<ExportedFile[]>;
  /** Mends, with ordinary writes, what a merge or an answer to it has left untidy. Both phones must choose alike. */
  afterMerge?(tx: Tx): Promise<unknown>;
}
