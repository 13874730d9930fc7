/** A Tamil character takes three of the 255 bytes that a file's name may have. */
const LONGEST = 70;

/** A name that any file system takes, whatever the user typed: letters, digits, hyphens and spaces only. */
export function fileNameOf(parts: readonly string[], extension: string) {
  const words = parts.join(' ').match(/[\p{L}\p{M}\p{N}-]+/gu) ?? [];
  const name = words.join(' ').slice(0, LONGEST);
  return `${name.replace(/[ \ud800-\udbff]$/, '')}.${extension}`;
}
