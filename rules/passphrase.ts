import { tidyLine } from './text';

export const MIN_PASSPHRASE_LENGTH = 8;

/** The text that keys a backup. Keyboards differ in invisible marks, in how they encode கொ, and in the ஸ of ஸ்ரீ. */
export const passphraseKey = (typed: string) => tidyLine(typed).replaceAll('\u0bb6்ரீ', 'ஸ்ரீ');

export const isLongEnough = (typed: string) => [...passphraseKey(typed)].length >= MIN_PASSPHRASE_LENGTH;
