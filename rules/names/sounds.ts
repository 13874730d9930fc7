import { distinct } from '@/utils/collections';

import { hasTamil } from '../text';
import { romanise } from './romanise';

/** With `either`, the spelling can be read both ways, and both readings are kept. */
type Rule = [spelling: RegExp, sound: string, either?: 'either'];

/** What English letters may stand for. */
const LATIN: Rule[] = [
  [/ee|ea/g, 'i'],
  [/oo/g, 'u'],
  [/ae/g, 'e'],
  [/o[uw](?![aeiou])/g, 'au'],
  [/^([^aeiou]+)y(?=[^aeiou])/, '$1ai', 'either'], // Mythili
  [/([^aeiouy])y(?![aeiouy])/g, '$1i'],
  [/^i(?=[ys])/, 'ai', 'either'], // Iyappan
  [/^e/, 'i', 'either'], // Eswari
  [/(.{3})e$/, '$1u', 'either'], // Tiruchengode
  [/^([dm])o(?=[^aeiou].{3})/, '$1u', 'either'], // Mohamed, Doraiswamy
  [/(.{2}[^aeiou])iah$/, '$1aya', 'either'], // Subbiah
  [/^jy/, 'j'],
  [/hn$/, 'n'],
  [/zh/g, 'l'],
  [/x/g, 'ks'],
  [/ch|c(?=[ei])|z/g, 's'],
  [/[cgq]/g, 'k'],
  [/d/g, 't'],
  [/[bf]/g, 'p'],
  [/w/g, 'v'],
  [/([kstpj])h/g, '$1'],
  [/^(kn|ny|nj)/, 'n'], // Gnanam
];

/** Sounds that pass for one another in either script. */
const SPOKEN: Rule[] = [
  [/^h(?=.)|(.)h$/g, '$1'], // Hari, Karuppiah
  [/(.)h/g, '$1k'], // Mohamed
  [/(.)j/g, '$1s'], // Raja and Rasa
  [/[kt]+s/g, 's'], // Meenakshi and Meenatchi
  [/([a-z])\1+/g, '$1'],
  [/sv(?=am)/g, 's'], // Swamy
  [/^ye/, 'e'],
  [/([aeo])y(?![aeiou])/g, '$1i'],
  [/([^aeiou])y/g, '$1iy'], // Sathya
  [/i(?=[aeou])/g, 'iy'], // Pandian
  [/aiy/g, 'ay'],
  [/o[vy]i/g, 'oi', 'either'], // Kovil and Koil
  [/^i(?=[rl][aeiou].)/, '', 'either'], // இராமன்
  [/^([jlr])e/, '$1a', 'either'], // Jeya, Letchumi
  [/^sri(?=.)/, 'si', 'either'], // Seenivasan
  [/([kstp])[iu](?=[rm][aeiou])/g, '$1', 'either'], // Tamil parts a cluster with a vowel: சந்திரன்
];

function read(word: string, rules: Rule[]) {
  let readings = [word];
  for (const [spelling, sound, either] of rules) {
    const changed = readings.map((reading) => reading.replace(spelling, sound));
    readings = either ? distinct([...readings, ...changed]) : changed;
  }
  return readings.filter(Boolean);
}

const FROM_LATIN = [...LATIN, ...SPOKEN];

/** The ways a lower-case word may sound, the plainest first. */
export const soundsOf = (word: string) => (hasTamil(word) ? read(romanise(word), SPOKEN) : read(word, FROM_LATIN));

/** A sound without its inner vowels, on which spellings agree least. The first and last tell Mani from Meena. */
const outlineOf = (sound: string) =>
  sound.slice(0, 2) +
  sound
    .slice(2)
    .replace(/[aeiou]y?(?!$)/g, '')
    .replace(/(..)u$/, '$1');

/** English reads a first vowel in its own way, in names that end as English ones do: David is டேவிட், Thomas தாமஸ். */
const inEnglish = (outline: string) =>
  outline.replace(/^([^aeiou])([ao])/, (_, first: string, vowel: string) => first + (vowel === 'a' ? 'e' : 'a'));

export function outlinesOf(word: string, sounds: string[]) {
  const outlines = sounds.map(outlineOf);
  return distinct(
    /[b-hj-tv-z]$/.test(word) && !/a[lmnr]$/.test(word) ? [...outlines, ...outlines.map(inEnglish)] : outlines,
  );
}
