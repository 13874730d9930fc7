// A name is indexed under keys, and a query becomes probes for keys. The database search uses the same two functions.
import { distinct } from '@/utils/collections';

import { hasTamil, tidyLine, westernDigits } from '../text';
import { outlinesOf, soundsOf } from './sounds';

/** Further words of a query are ignored. */
const MOST_WORDS = 8;
/** A shorter outline begins too many unrelated names. */
const OUTLINE_PREFIX = 5;
/** The fewest last digits that find a phone number. */
const LAST_DIGITS = 4;
const NATIONAL_DIGITS = 10;
/** A Tamil letter and its vowel sign. */
const FIRST_SYLLABLE = 2;

/** How well a word matched. Lower is better. */
export const RANK = { spelling: 0, sound: 1, outline: 2, spellingStart: 3, soundStart: 4, outlineStart: 5 };

/** Asks for any key from `from` to `to`, both included, with the ranks of `from` itself and of a longer key. */
export type Probe = [from: string, to: string, rank: number, longerRank: number];

const wordsOf = (text: string): string[] =>
  westernDigits(tidyLine(text))
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .normalize('NFC')
    .match(/[\p{L}\p{M}]+|\d+/gu) ?? [];

/** An English initial spelt out in Tamil sounds as its letter: எஸ் is S. */
const spoken = (word: string) => soundsOf(word.replace(/^(?:எ(?=[ஸமனல]்$)|ஆ(?=ர்$))/, ''));

const isNumber = (word: string) => /^\d/.test(word);
const isInitial = (word: string) => /^(?:\p{L}\p{M}?|எ[ஸமனல]்|ஆர்)$/u.test(word);

/** A word joined to the next, as Senthil Kumar is also Senthilkumar. */
function joined(words: string[], index: number) {
  const pair = index < 0 ? [] : words.slice(index, index + 2);
  return pair.length === 2 && !pair.some((word) => isNumber(word) || word.length === 1) ? [pair.join('')] : [];
}

function keysOfWord(word: string) {
  const sounds = isNumber(word) ? [] : spoken(word);
  return [
    `=${word}`,
    ...sounds.map((sound) => `~${sound}`),
    ...outlinesOf(word, sounds).map((outline) => `#${outline}`),
  ];
}

export function nameKeys(name: string) {
  const words = wordsOf(name);
  return distinct(words.flatMap((word, index) => [word, ...joined(words, index)]).flatMap(keysOfWord));
}

/** A phone number without its spaces, its country code or a leading zero. */
export const phoneDigits = (phone: string) => westernDigits(phone).replace(/\D/g, '').slice(-NATIONAL_DIGITS);

export function phoneKeys(phone: string) {
  const digits = phoneDigits(phone);
  return [...digits].flatMap((_, at) => (at === 0 || digits.length - at >= LAST_DIGITS ? `=${digits.slice(at)}` : []));
}

const whole = (key: string, rank: number): Probe => [key, key, rank, rank];
const start = (key: string, rank: number, longerRank = rank): Probe => [key, `${key}\uffff`, rank, longerRank];

function probesOfWord(word: string): Probe[] {
  const probes = [start(`=${word}`, RANK.spelling, RANK.spellingStart)];
  if (isNumber(word)) return probes;
  const sounds = spoken(word);
  // The vowel sign of a last Tamil consonant may be yet to come.
  const unfinished = /[க-ஹ]$/.test(word);
  for (const sound of sounds) {
    if (unfinished)
      probes.push(whole(`~${sound}`, RANK.sound), start(`~${sound.replace(/(.)a$/, '$1')}`, RANK.soundStart));
    else probes.push(start(`~${sound}`, RANK.sound, RANK.soundStart));
  }
  for (const outline of outlinesOf(word, sounds)) {
    const stem = outline.replace(/[aeiou]$/, '');
    if (stem.length < OUTLINE_PREFIX) probes.push(whole(`#${outline}`, RANK.outline));
    else if (stem === outline) probes.push(start(`#${stem}`, RANK.outline, RANK.outlineStart));
    else probes.push(whole(`#${outline}`, RANK.outline), start(`#${stem}`, RANK.outlineStart));
  }
  return probes;
}

/** For each word of a query, the probes of which one must find a key. */
export function queryProbes(query: string): Probe[][] {
  const typed = wordsOf(query.replace(/\+\s*91/, '')).slice(0, MOST_WORDS);
  const words = typed.length > 0 && typed.every(isNumber) ? [phoneDigits(typed.join(''))] : typed;
  return words.map((word, index) => [word, ...joined(words, index - 1), ...joined(words, index)].flatMap(probesOfWord));
}

/** Whether every word typed is a word of the name or the start of one, in either script and any usual spelling. */
export function matchesName(query: string, name: string) {
  const keys = nameKeys(name);
  const words = queryProbes(query);
  const finds = ([from, to]: Probe) => keys.some((key) => key >= from && key <= to);
  return words.length > 0 && words.every((probes) => probes.some(finds));
}

/** The sounds of a whole name. Two names are the same when they share one, so these can key a map. */
export const wholeNameKeys = (name: string) => soundsOf(wordsOf(name).join(''));

/** Whether two whole names are one name: Lakshmi and லட்சுமி, but not Selvi and Selvam. Two blanks are the same. */
export function sameName(a: string, b: string) {
  const keys = wholeNameKeys(a);
  return tidyLine(a) === tidyLine(b) || wholeNameKeys(b).some((key) => keys.includes(key));
}

/** A spelling without its spaces, or the letter that Tamil may double where two words join: மேல(ப்)பட்டி. */
export const plainSpelling = (name: string) =>
  wordsOf(name)
    .join('')
    .replace(/([கசதப])்(?=\1)/g, (doubled, _, at: number) => (at > FIRST_SYLLABLE ? '' : doubled));

/** Tamil letters tell apart what English ones cannot: வேலூர் from வெள்ளூர், and வள்ளி from வாலி. */
export const differInTamil = (a: string, b: string) =>
  a !== b && hasTamil(a) && hasTamil(b) && plainSpelling(a) !== plainSpelling(b);

/** Whether two initials may stand for one name, as K, க and கே do. */
export function sameInitial(a: string, b: string) {
  const letters = (initial: string) => wordsOf(initial).map((word) => spoken(word)[0]?.[0]);
  return letters(a).join() === letters(b).join();
}

/** Parts "K. Murugan", "க.முருகன்" or "Murugan K" into initial and name. */
export function splitInitial(typed: string) {
  const text = tidyLine(typed);
  const parts = text.match(/[^. ]+[. ]*/g) ?? [];
  const bare = (part: string) => part.replace(/[. ]+$/, '');
  // Without its dot, a Tamil letter with a vowel sign may be a word: பூ, டீ.
  const initials = parts.filter((part) => isInitial(bare(part)) && (part.includes('.') || bare(part).length === 1));
  const name = bare(parts.filter((part) => !initials.includes(part)).join(''));
  return initials.length > 0 && name
    ? { initial: initials.map(bare).join('.').toUpperCase(), name }
    : { initial: '', name: text };
}
