import { keysToTry, newBackupCode, passphraseKey } from './passphrase';

test('a code has six groups of four digits, and is the same however it is typed', () => {
  expect(newBackupCode(new Uint8Array(16))).toBe('0000 0000 0000 0000 0000 0000');
  // 2 ** 128 - 1 is 340282366920938463463374607431768211455.
  const code = newBackupCode(new Uint8Array(16).fill(255));
  expect(code).toBe('4634 6337 4607 4317 6821 1455');
  for (const typed of ['463463374607431768211455', ' 4634-6337-4607\n4317 68 21 1455', '௪௬௩௪ 6337 4607 4317 6821 1455'])
    expect(passphraseKey(typed)).toBe(code);
});

test('an iPhone’s marks make the same key as plain ones, and either opens a backup that kept them', () => {
  const [plain, smart] = [`amma's "well" -- 'old'`, 'amma’s “well” — ‘old’'];
  expect(passphraseKey(smart)).toBe(plain);
  expect([keysToTry(plain), keysToTry(smart)]).toEqual([
    [plain, smart],
    [plain, smart],
  ]);
  expect(keysToTry('no marks here')).toHaveLength(1);
});
