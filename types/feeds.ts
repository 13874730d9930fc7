import type { TextKey } from '@/locales';
import type { MovementKind, RecordRef } from '@/schema';

import type { Day, Time } from './calendar';
import type { Line } from './line';
import type { Decimal, Money } from './money';
import type { DateCursor } from './paging';
import type { Phrase } from './phrase';
import type { Link } from './routes';

/** One line of a person's timeline. */
export type Dealing = Line & DateCursor;

export interface DealingsQuery {
  /** One person, and everyone merged into them. */
  personIds: string[];
  /** Only dealings older than this. */
  cursor: DateCursor | null;
  limit: number;
}

export interface AgendaItem extends Line {
  /** Unique together with `date`. */
  id: string;
  kind: 'reminder' | 'task' | 'due' | 'birthday' | 'remembrance' | 'holiday' | 'festival' | 'fast';
  date: Day;
  time?: Time;
  /** It comes every day, so the calendar lists it without marking the days. */
  daily?: boolean;
  /** Whom it concerns: the root of a merged set. */
  personId?: string;
  /** Whether `money` is to be collected or to be paid. */
  side?: BalanceLine['side'];
  answer?: Answer;
  /** The title of a notice the evening before, in place of the one on its morning. It names no person or amount. */
  eveNotice?: Phrase;
}

/** Who, what, when and how much, and the action that answers it. Nothing is ever recorded as paid by itself. */
export interface Due extends AgendaItem {
  kind: 'due';
  answer: Answer;
}

/** Names one of a record's dues, and the amount that the user saw. */
export interface DueRef extends RecordRef {
  /** Tells it from the record's other dues, the same on every phone: usually its date or its number. */
  turn: string;
  amount?: Decimal;
}

/** With `due`, one tap records it and `form` takes another amount. Without, the tap opens `form`. */
export type Answer = { /** Such as "Received ₹200". */ label: Phrase } & (
  { due: DueRef; form?: Link } | { due?: undefined; form: Link }
);

/** Money that came in or went out, and is neither income nor expense. No account means cash. */
export interface Movement extends Money {
  kind: MovementKind;
  date: Day;
  sign: '+' | '-';
  accountId?: string | null;
  personId?: string | null;
}

/** One line behind "owed to me" or "I owe", as of today. The amount is above zero and already rounded as shown. */
export interface BalanceLine extends Line {
  side: 'receivable' | 'payable';
  money: Money;
  /** The root of a merged set. */
  personId?: string;
}

/** Something that the family owns, at its worth today. */
export interface Holding extends Line {
  part: 'assets' | 'pledgedGold' | 'accounts' | 'savings';
  money: Money;
}

/** The part of a period’s repayments that was interest, received or paid. */
export interface Flow extends Money {
  label: TextKey;
  sign: '+' | '-';
}

/** Something a merge brought about that only a person can settle. It counts as recorded meanwhile. */
export interface ReviewItem {
  /** Made from the ids of the records involved, the same on both phones. */
  id: string;
  question: Phrase;
  records: Line[];
}
