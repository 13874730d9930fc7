import type { TextKey } from '@/locales';

import type { Day, Time } from './calendar';
import type { Line } from './line';
import type { Money } from './money';
import type { DateCursor } from './paging';
import type { Phrase } from './phrase';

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
  kind: 'reminder' | 'task' | 'due' | 'birthday' | 'remembrance' | 'holiday';
  date: Day;
  time?: Time;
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
  part: 'assets' | 'savings';
  money: Money;
}

/** Money that moved in a period but is neither income nor expense, such as interest or chit payments. */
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
