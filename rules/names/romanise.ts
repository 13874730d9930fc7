const pairs = (letters: string, sounds: string) => {
  const each = sounds.split(' ');
  return [...letters].map((letter, index) => [letter, each[index]!] as const);
};

const VOWELS = 'a a i i u u e e ai o o au';
const SOUNDS = new Map([
  ...pairs('அஆஇஈஉஊஎஏஐஒஓஔ', VOWELS),
  ...pairs('\u0bbe\u0bbf\u0bc0\u0bc1\u0bc2\u0bc6\u0bc7\u0bc8\u0bca\u0bcb\u0bcc', VOWELS.slice(2)),
  ...pairs('கஙசஞடணதநபமயரலவழளறனஜஶஷஸஹ', 'k n s n t n t n p m y r l v l l r n j s s s h'),
]);

/** Tamil letters as plain Latin ones. Vowel length is dropped, since Latin spellings seldom show it. */
export const romanise = (word: string) =>
  word
    .replaceAll('ற்ற', 'ட்ர')
    .replaceAll('ன்ற', 'ன்ட்ர')
    .replace(/[க-ஹ](?![\u0bbe-\u0bcd])/g, '$&அ')
    .replace(/[\u0b80-\u0bff]/g, (letter) => SOUNDS.get(letter) ?? '');
