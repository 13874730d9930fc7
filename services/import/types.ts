import type { Draft, RecordTable } from '@/schema';
import type { Person } from '@/services/people/identity';
import type { Decimal, Money } from '@/types/money';
import type { Phrase } from '@/types/phrase';

import type { Guest } from './guests';

/** A place in the file that needs a person. A name's second line in one event is its seat 1. */
export interface Seat {
  guest: Guest;
  number: number;
}

/** Rows to save in one table. */
export interface Batch {
  table: RecordTable;
  drafts: { id: string }[];
}

export const batch = <Table extends RecordTable>(table: Table, drafts: (Draft<Table> & { id: string })[]): Batch => ({
  table,
  drafts,
});

/** Who sits where, once the user has answered. */
export interface Seating {
  /** The person that the book already has for this seat. */
  known(seat: Seat): Person | undefined;
  /** That person's id, or else the id of one who is made. */
  idOf(seat: Seat): string;
}

export interface ImportTotal extends Money {
  kind: 'income' | 'expense' | 'received' | 'given';
}

/** What a file would add to the book, but for who its doubtful names are. */
export interface Additions {
  seats: Seat[];
  totals: ImportTotal[];
  goldGrams?: Decimal;
  newCategories?: string[];
  newEvents?: Phrase[];
  /** Moi whose event is yet to be chosen. */
  needsEvent?: boolean;
  batches(seating: Seating): Batch[];
}
