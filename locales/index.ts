// The Tamil is model-written, and has not been reviewed by a native speaker.
import type { Bilingual } from '@/types/phrase';

import { almanac } from './almanac';
import { backup } from './backup';
import { bills } from './bills';
import { common } from './common';
import { errors } from './errors';
import { exporting } from './exporting';
import { farm } from './farm';
import { goodDays } from './goodDays';
import { home } from './home';
import { importing } from './importing';
import { loans } from './loans';
import { lock } from './lock';
import { moi } from './moi';
import { money } from './money';
import { people } from './people';
import { photos } from './photos';
import { planner } from './planner';
import { printing } from './printing';
import { repair } from './repair';
import { savings } from './savings';
import { search } from './search';
import { settings } from './settings';
import { sync } from './sync';
import { wages } from './wages';

const sections = {
  almanac,
  backup,
  repair,
  bills,
  common,
  errors,
  exporting,
  farm,
  goodDays,
  home,
  importing,
  loans,
  lock,
  moi,
  money,
  people,
  photos,
  planner,
  printing,
  savings,
  search,
  settings,
  sync,
  wages,
};

/** Every text, in both languages side by side. One that lacks a language fails the type check here. */
export const texts: Record<string, Record<string, Bilingual>> = sections;

type Sections = typeof sections;

/** Texts named `x_one` and `x_other` are asked for as `x`, with a `count`. */
type Asked<Name, All> = Name extends `${infer Stem}_${'one' | 'other'}`
  ? `${Stem}_one` extends All
    ? Stem
    : Name
  : Name;

export type TextKey = {
  [Section in keyof Sections]: `${Section}.${Asked<keyof Sections[Section], keyof Sections[Section]> & string}`;
}[keyof Sections];
