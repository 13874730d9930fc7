// A word is indexed under each of its endings, so that any part of it is the start of one.
import type { Decimal } from '@/types/money';

import { parseAmount } from './amount';
import { soundsOf } from './names/sounds';
import { hasTamil, tidyLine, westernDigits } from './text';

/** Two words that agree for so many characters are not told apart. */
const LONGEST = 20;
/** As in "Rs 1.5 lakh /-". */
const WORDS_IN_AMOUNT = 4;
/** Further parts of a query are ignored. */
const MOST_PARTS = 8;
/** A shorter word sounds like too many others. */
const SOUNDED = /^(?:[a-z]{3,}|[\u0b80-\u0bff]{3,})$/;
/** Lists print an amount with its sign. */
const SIGN = /^[+−–-]/;
const MARK = /\p{M}/u;

/** Runs of letters and digits in lower case. 1,25,000 is one word, and so is 12.50, with a raised dot. */
export const wordsOf = (text: string): string[] =>
  westernDigits(tidyLine(text))
    .toLowerCase()
    .replace(/(\d)([,.])(?=\d)/g, (_, digit: string, mark: string) => (mark === '.' ? `${digit}·` : digit))
    .match(/[\p{L}\p{N}](?:[\p{L}\p{M}\p{N}]|·\d)*/gu) ?? [];

/** The word from each of its letters on. None starts with a vowel sign, as nothing typed does. */
const endingsOf = (word: string) =>
  [...word].flatMap((first, at, all) => (MARK.test(first) ? [] : all.slice(at, at + LONGEST).join('')));

/** A term that is only asked for whole. The index also files each term by its first two letters, so all these share theirs. */
export const wholeTerm = (term: string) => `§§${term}`;

/** Sounds are kept apart by script: within one, the spelling is the better guide. */
const soundTerms = (word: string, inTamil: boolean) =>
  SOUNDED.test(word) ? soundsOf(word).map((sound) => wholeTerm(`${inTamil ? '«' : '»'}${sound}`)) : [];

export const termsOfWord = (word: string) => [...endingsOf(word), ...soundTerms(word, hasTamil(word))];

export interface QueryPart {
  text: string;
  /** Each must be the `start` of a term, or sound like a whole word of the other script: uram finds உரம். */
  words: { start: string; sounds: string[] }[];
  amount: Decimal | null;
}

/** The parts of a query, of which a record must match every one: single words, or several that make one amount. */
export function queryParts(query: string): QueryPart[] {
  const typed = tidyLine(query)
    .split(' ')
    .map((word) => word.replace(SIGN, ''));
  const parts: QueryPart[] = [];
  while (typed.length > 0 && parts.length < MOST_PARTS) {
    let count = Math.min(typed.length, WORDS_IN_AMOUNT);
    while (count > 1 && !parseAmount(typed.slice(0, count).join(' '))) count--;
    const text = typed.splice(0, count).join(' ');
    const words = wordsOf(text).map((word) => ({
      start: endingsOf(word)[0]!,
      sounds: soundTerms(word, !hasTamil(word)),
    }));
    if (words.length > 0) parts.push({ text, words, amount: parseAmount(text) });
  }
  return parts;
}
