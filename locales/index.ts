// The Tamil is model-written, and has not been reviewed by a native speaker.
import type { Bilingual } from '@/types/phrase';

import * as sections from './sections';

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
