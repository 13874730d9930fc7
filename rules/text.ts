const INVISIBLE = /[\p{Cf}\u0000]/gu;

/** One line as it is stored: one Unicode spelling, no invisible marks, single spaces. */
export const tidyLine = (text: string) => text.replace(INVISIBLE, '').normalize('NFC').replace(/\s+/g, ' ').trim();

/** Longer text as it is stored. Line breaks and joined emoji stay. */
export const tidyText = (text: string) => text.replaceAll('\0', '').normalize('NFC').trim();

export const westernDigits = (text: string) => text.replace(/[௦-௯]/g, (digit) => String(digit.charCodeAt(0) - 0x0be6));

/** The first whole letter: மு, and not ம. */
export const firstLetter = (text: string) => /[\p{L}\p{N}]\p{M}*/u.exec(text)?.[0].toUpperCase() ?? '';

export const hasTamil = (text: string) => /[\u0b80-\u0bff]/.test(text);

/** Whether what was typed in a search box is part of any of the texts, in any case. */
export function containsText(query: string, ...texts: string[]) {
  const wanted = tidyLine(query).toLowerCase();
  return texts.some((text) => text.toLowerCase().includes(wanted));
}

/** About three lines of a row. */
const SHORT = 100;

/** The start of a long text on one line, cut between two letters. */
export function shortened(text: string) {
  const line = text.replace(/\s*\n\s*/g, ' ');
  return line.length > SHORT ? `${line.slice(0, SHORT).replace(/\s*\P{M}\p{M}*$/u, '')}…` : line;
}
