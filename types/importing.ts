import type { Draft, MoiDirection, MoiEventKind, MoneyKind, people } from '@/schema';
import type { Fault } from '@/utils/refusal';

import type { Day } from './calendar';
import type { Decimal, Money } from './money';

export type ImportTarget = 'moi' | 'people' | 'transactions';
export type DateOrder = 'dayFirst' | 'monthFirst';

/** One sheet of a workbook, or a whole CSV file. Empty rows are kept, so that a row's place gives its line. */
export interface Sheet {
  name: string;
  rows: string[][];
  /** Cells that are merged downwards, by their places in `rows`. */
  merged?: { column: number; first: number; last: number }[];
}

/** A person as a file gives them. `initial` is missing when it has no column of its own, and may be in the name. */
export type WrittenPerson = Omit<Draft<typeof people>, 'id'> & { name: string; village: string; kinName: string };

export interface WrittenEvent {
  kind?: MoiEventKind;
  ours: boolean;
  title: string;
  date: Day;
  host?: WrittenPerson;
}

export interface PersonRecord {
  line: number;
  person: WrittenPerson;
}

export interface MoiRecord extends PersonRecord {
  event?: WrittenEvent;
  /** Without one, it follows from whose function it is. */
  kind?: MoiDirection;
  amount: Decimal | null;
  currency: string;
  item: string;
  goldGrams: Decimal | null;
  byUpi: boolean;
  account: string;
  paidOn?: Day;
  note: string;
}

export interface TransactionRecord extends Money {
  line: number;
  person?: WrittenPerson;
  date: Day;
  kind: MoneyKind;
  category: string;
  note: string;
  account: string;
  /** It moved between the owner's own accounts. `other` is empty if the file does not name the second one. */
  transfer?: { other: string; bothLegs?: boolean };
  payLater: boolean;
  /** Records of the book, by the names that an export gives them. */
  crop: string;
  event: string;
  bill: string;
  billDate?: Day;
}

export type FileRecord = PersonRecord | MoiRecord | TransactionRecord;

export type Records =
  | { target: 'moi'; records: MoiRecord[] }
  | { target: 'people'; records: PersonRecord[] }
  | { target: 'transactions'; records: TransactionRecord[]; statement: boolean; namesAccounts: boolean };

/** A row that cannot be read. */
export interface Problem {
  line: number;
  fault: Fault;
}
