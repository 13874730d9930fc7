import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';

import type { Day } from './calendar';
import type { Money } from './money';
import type { Phrase } from './phrase';
import type { Link } from './routes';

/** Any record, or fact about one, as one row of a list. */
export interface Line {
  id: string;
  icon: IconName;
  tone: Tone;
  title: Phrase;
  detail?: Phrase;
  date?: Day;
  money?: Money;
  /** Money that came in, or went out. */
  sign?: '+' | '-';
  /** What a tap opens. */
  link?: Link;
}
