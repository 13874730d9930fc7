// The workbook parser gives a merged cell's value to its first row only, and does not tell which cells are merged.
import type { Sheet } from '@/types/importing';

/** A is 1. */
export const columnNumber = (letters: string) =>
  [...letters].reduce((column, letter) => column * 26 + parseInt(letter, 36) - 9, 0);

/** A sheet lists its merged cells after its rows. This is room for a merge on every other row of the longest. */
const TAIL_BYTES = 4_000_000;

const textOf = (part?: Uint8Array) => new TextDecoder().decode(part?.subarray(-TAIL_BYTES));

/** The cells that are merged downwards in each sheet, in the workbook's order. */
export function mergedCellsOf(parts: Record<string, Uint8Array>): Sheet['merged'][] {
  const links = textOf(parts['xl/_rels/workbook.xml.rels']).match(/<[^<>]*\/worksheet"[^<>]*>/g) ?? [];
  const ids = [...textOf(parts['xl/workbook.xml']).matchAll(/<(?:\w+:)?sheet [^<]*?:id="([^"]+)"/g)];
  return ids.flatMap(([, id]) => {
    const path = links.find((link) => link.includes(`Id="${id}"`))?.match(/Target="(?:\/xl\/)?([^"]+)"/)?.[1];
    if (!path) return [];
    const ranges = textOf(parts[`xl/${path}`]).matchAll(/mergeCell ref="([A-Z]+)(\d+):[A-Z]+(\d+)"/g);
    return [
      [...ranges].map(([, letters, first, last]) => ({
        column: columnNumber(letters!) - 1,
        first: +first! - 1,
        last: +last! - 1,
      })),
    ];
  });
}
