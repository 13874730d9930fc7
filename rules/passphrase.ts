import { tidyLine, westernDigits } from './text';

export const MIN_PASSPHRASE_LENGTH = 8;

/** About 80 bits. Digits, because they are written and typed alike in both languages. */
const CODE_DIGITS = 24;
const CODE = new RegExp(`^\\d{${CODE_DIGITS}}$`);

const inGroups = (digits: string) => digits.replace(/\d{4}\B/g, '$& ');

/** The last digits of the number that the random bytes spell. */
export function newBackupCode(random: Uint8Array) {
  const number = random.reduce((value, byte) => value * 256n + BigInt(byte), 0n);
  return inGroups(String(number).padStart(CODE_DIGITS, '0').slice(-CODE_DIGITS));
}

/** Keyboards differ in invisible marks, in how they encode கொ, and in the ஸ of ஸ்ரீ. */
const tidied = (typed: string) => tidyLine(typed).replaceAll('\u0bb6்ரீ', 'ஸ்ரீ');

const withPlainMarks = (text: string) =>
  text.replace(/[‘’]/g, "'").replace(/[“”]/g, '"').replaceAll('—', '--').replaceAll('–', '-').replaceAll('…', '...');

/** As an iPhone changes them in a field that shows its text. */
const withSmartMarks = (text: string) =>
  text
    .replace(/(^|[\s(])'/g, '$1‘')
    .replace(/(^|[\s(])"/g, '$1“')
    .replaceAll("'", '’')
    .replaceAll('"', '”')
    .replaceAll('--', '—');

const digitsOf = (text: string) => westernDigits(text).replace(/[ .,-]/g, '');

export const isBackupCode = (text: string) => CODE.test(digitsOf(text));

/** The text that keys a backup. A code is the same code however its groups are parted. */
export function passphraseKey(typed: string) {
  const text = withPlainMarks(tidied(typed));
  return isBackupCode(text) ? inGroups(digitsOf(text)) : text;
}

/** The keys to try on a backup. In format 1, marks and digits stayed as they were typed. */
export const keysToTry = (typed: string) => [
  ...new Set([passphraseKey(typed), tidied(typed), withSmartMarks(tidied(typed))]),
];

export const isLongEnough = (typed: string) => [...passphraseKey(typed)].length >= MIN_PASSPHRASE_LENGTH;
