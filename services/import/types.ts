import type { TextKey } from '@/locales';
import type { TransferHint } from '@/rules/importing/transfers';
import type { Draft, RecordRef, RecordTable } from '@/schema';
import type { Person } from '@/services/people/identity';
import type { FileRecord } from '@/types/importing';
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

/**
 * What the user has said, by question. Of a name: a candidate's id, `true` for one person, or `false`. Of a double: a
 * `Verdict`. Of a row's `markId`: the other account of a transfer, or `false`.
 */
export type Answers = Readonly<Record<string, string | boolean>>;

/** The row is the book's entry, a correction of it, the other leg of one transfer, or an entry of its own. */
export type Verdict = 'same' | 'corrected' | 'transfer' | 'separate';

/** A row that may be an entry which the book already has. */
export interface Double {
  id: string;
  record: FileRecord;
  held: RecordRef;
  /** The likeliest first. */
  verdicts: Verdict[];
  /** What changes in the book if they are one. */
  effect?: TextKey;
}

/** With no answer, a row that would count money twice stays out. The file can be imported again. */
export const isAdded = (double: Double | undefined, answers: Answers) =>
  !double || answers[double.id] === 'separate' || double.verdicts.includes('transfer');

export interface ImportTotal extends Money {
  kind: 'income' | 'expense' | 'transfer' | 'received' | 'given';
}

export interface AddedRow {
  id: string;
  record: FileRecord;
  /** For a transaction: its account, and the other one if it is a transfer. Each is an id, or `CASH`. */
  account?: string;
  otherAccount?: string;
  /** The key of the answer that marks it as a transfer. */
  markId?: string;
}

export interface Changes {
  rows: AddedRow[];
  batches: Batch[];
  /** What the user's answers change in entries that the book has. */
  edits?: (RecordRef & { changes: object })[];
  removed?: RecordRef[];
  /** Known people whose blanks are filled in. */
  completed?: number;
  totals: ImportTotal[];
  goldGrams?: Decimal;
  newCategories?: string[];
  newEvents?: Phrase[];
  newAccounts?: { id: string; name: string }[];
}

/** What a file would add to the book, but for the user's answers. */
export interface Additions {
  seats: Seat[];
  doubles: Double[];
  /** Asks for the function or account that the file goes into, while that must yet be chosen. */
  unchosen?: TextKey;
  /** Another function or account that already has most of the file's rows. */
  heldIn?: { id: string; name: Phrase; rows: number };
  likelyTransfers?: { hint: TransferHint; account: string; markIds: string[] }[];
  cautions?: Phrase[];
  changes(seating: Seating, answers: Answers): Changes;
}
