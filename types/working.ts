import type { TextKey } from '@/locales';

import type { Money } from './money';
import type { Phrase } from './phrase';
import type { Link } from './routes';

/** One line of a sum that is shown in full. */
export interface WorkingLine {
  id: string;
  title: Phrase;
  /** How the figure was reached, each on a line of its own. */
  notes?: Phrase[];
  money: Money;
  /** Whether the figure is added to the sum or taken from it. */
  sign?: '+' | '-';
  /** The line gives the sum so far, and is no part of it. */
  sum?: 'subtotal' | 'total';
  link?: Link;
}

/** A line of one of several sums, under that sum's heading. */
export type HeadedLine = WorkingLine & { heading: Phrase };

/** One of the terms that a sum rests on, such as a loan's rate. */
export interface Fact {
  label: TextKey;
  value: Phrase;
}
