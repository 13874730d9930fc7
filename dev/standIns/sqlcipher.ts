/** Sets SQLite3 Multiple Ciphers to SQLCipher 4's format, for this file and any attached later, and gives the raw key. */
export function keyAsSqlcipher4(key: string): string {
  if (!/^[0-9a-f]{64}$/i.test(key)) throw new Error('A database key is 64 hex digits');
  return `PRAGMA cipher = 'sqlcipher'; PRAGMA legacy = 4; PRAGMA key = 'raw:${key}'`;
}
