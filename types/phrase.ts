import type { TextKey } from '@/locales';

import type { Day, Month, Time } from './calendar';
import type { Money } from './money';

export type Language = 'ta' | 'en';
export type Bilingual = Record<Language, string>;
export type PhraseValues = Record<string, Phrase | number>;

/**
 * Words that are put into the reader's language only when shown, so that services need not know it.
 * A plain string is the user's own text. A list is joined with dots, leaving out what is empty.
 */
export type Phrase =
  | string
  | Bilingual
  | Money
  | { key: TextKey; values?: PhraseValues }
  | { day: Day }
  | { month: Month }
  | { time: Time }
  | (Phrase | null | undefined)[];
